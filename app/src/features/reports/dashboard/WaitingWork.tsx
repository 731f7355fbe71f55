import type { Dashboard } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Columns, Notice } from '@/components';
import { space } from '@/constants/theme';
import { unmarkedLessons } from '../unmarkedLessons';

/** What waits for staff. It draws nothing when they are up to date. */
export function WaitingWork({ dashboard: { unmarkedCount, pool } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (unmarkedCount + pool.proposals === 0) return null;
  return (
    <Columns least={270} gap={space.gap}>
      {unmarkedCount > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('homes.dashboard.unmarked', { lessons: unmarkedLessons(t, unmarkedCount) })}
          onPress={() => navigation.navigate('UnmarkedLessons')}
        />
      )}
      {pool.proposals > 0 && (
        <Notice
          tone="warning"
          icon="repeat"
          title={t('homes.dashboard.proposals', { count: pool.proposals })}
          onPress={() => navigation.navigate('MakeupPool', { proposedOnly: true })}
        />
      )}
    </Columns>
  );
}
