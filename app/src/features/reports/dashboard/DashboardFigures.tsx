import type { Dashboard } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, StatCard, SummaryCard } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { CardPair } from '../layout';
import { UnmarkedCard } from '../UnmarkedCard';

export function DashboardFigures({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { collectedKurus, expectedKurus, overdueKurus, overdueStudents, pool } = dashboard;
  const share = expectedKurus > 0 ? Math.max(0, collectedKurus) / expectedKurus : undefined;
  const isLate = overdueKurus > 0;

  function poolNote() {
    if (pool.oldestDays === null) return t('homes.dashboard.poolEmpty');
    if (pool.oldestDays === 0) return t('homes.dashboard.addedToday');
    return t('homes.dashboard.oldest', { count: pool.oldestDays });
  }

  return (
    <>
      <SummaryCard
        label={t('homes.dashboard.collected')}
        value={format.money(collectedKurus)}
        progress={share}
        note={share === undefined ? t('homes.dashboard.nothingExpected') : format.percent(share)}
        noteRight={
          share === undefined
            ? undefined
            : t('homes.dashboard.expected', { amount: format.money(expectedKurus) })
        }
        onPress={() => navigation.navigate('Collections', { status: 'paid' })}
      />
      <CardPair>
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
      <CardPair>
        <StatCard
          icon="people"
          tone="info"
          label={t('homes.dashboard.students')}
          value={t('common.students', { count: dashboard.studentCount })}
          note={t('homes.dashboard.enrolled')}
          onPress={() => navigation.navigate('Students')}
        />
        <UnmarkedCard count={dashboard.unmarkedCount} />
      </CardPair>
      {pool.proposals > 0 && (
        <Notice
          tone="warning"
          icon="repeat"
          title={t('homes.dashboard.proposals', { count: pool.proposals })}
          onPress={() => navigation.navigate('MakeupPool')}
        />
      )}
    </>
  );
}
