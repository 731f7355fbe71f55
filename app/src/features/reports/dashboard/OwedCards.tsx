import type { Dashboard } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { CardPair } from '../layout';

/** The money that families owe, and the lessons that are owed to them. */
export function OwedCards({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { overdueKurus, overdueStudents, pool } = dashboard;
  const isLate = overdueKurus > 0;

  function poolNote() {
    if (pool.oldestDays === null) return t('homes.dashboard.poolEmpty');
    if (pool.oldestDays === 0) return t('homes.dashboard.addedToday');
    return t('homes.dashboard.oldest', { count: pool.oldestDays });
  }

  return (
    <CardPair fills={!dashboard.firstSteps}>
      <StatCard
        icon={isLate ? 'alert-circle' : 'checkmark-circle'}
        tone={isLate ? 'danger' : 'accent'}
        label={t('homes.dashboard.overdue')}
        value={format.money(overdueKurus)}
        note={
          isLate
            ? t('common.students', { count: overdueStudents })
            : t('homes.dashboard.nobodyOverdue')
        }
        onPress={() => navigation.navigate('Collections', { status: 'overdue' })}
      />
      <StatCard
        icon="repeat"
        tone={pool.open > 0 ? 'warning' : 'accent'}
        label={t('homes.dashboard.pool')}
        value={t('common.lessons', { count: pool.open })}
        note={poolNote()}
        onPress={() => navigation.navigate('MakeupPool')}
      />
    </CardPair>
  );
}
