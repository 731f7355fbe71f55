import type { Dashboard } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, EmptyState, SectionHeader } from '@/components';
import { useBranchId } from '@/features/institution/useBranches';
import { LessonRow } from '@/features/lessons/LessonRow';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { TwoPanes } from '../layout';

export function TodaysLessons({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const branchId = useBranchId();
  const cannotPlan = useDisabledReason('createLessons');
  const { items, total } = dashboard.lessonsToday;
  const rows = items.map((lesson) => <LessonRow key={lesson.id} lesson={lesson} />);
  const half = Math.ceil(rows.length / 2);
  const openCalendar = () => navigation.navigate('Calendar', { date: dashboard.today });

  return (
    <>
      <SectionHeader
        // Offline, the cached answer may be of an earlier day.
        title={dashboard.today < today ? format.day(dashboard.today) : t('homes.todaysLessons')}
        action={{
          label: t('homes.dashboard.planLesson'),
          icon: 'add',
          disabled: Boolean(cannotPlan),
          onPress: () => navigation.navigate('LessonEditor', branchId ? { branchId } : undefined),
        }}
      />
      {total > 0 && <TwoPanes first={rows.slice(0, half)} second={rows.slice(half)} />}
      {total > items.length && (
        <Button
          small
          variant="secondary"
          icon="calendar-outline"
          label={t('homes.dashboard.wholeDay', { total: format.count(total) })}
          onPress={openCalendar}
        />
      )}
      {total === 0 && (
        <EmptyState
          icon="calendar-clear-outline"
          text={t('homes.noLessonsToday')}
          action={{
            label: t('homes.dashboard.openCalendar'),
            variant: 'secondary',
            onPress: openCalendar,
          }}
        />
      )}
    </>
  );
}
