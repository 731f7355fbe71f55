import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { Screen, Segmented } from '@/components';
import { Loaded, PagedList } from '@/components/data';
import { AttendanceCard } from '@/features/lessons/AttendanceCard';
import { LessonRow } from '@/features/lessons/LessonRow';
import type { ScreenProps } from '@/navigation/routes';
import { ChildSwitcher } from './ChildSwitcher';
import { NoChildren } from './NoChildren';
import { chooseChild, useChosenChild } from './useChosenChild';

export function FamilyLessonsScreen({ route, navigation }: ScreenProps<'FamilyLessons'>) {
  const { t } = useTranslation();
  const { home, child } = useChosenChild();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  const lessons = usePagedRead('listStudentLessons', child ? { id: child.id, when } : skip);
  const attendance = useRead(
    'listStudentAttendance',
    child && when === 'past' ? { id: child.id, limit: 1 } : skip,
  );

  const linkedChildId = route.params?.studentId;
  useEffect(() => {
    if (!linkedChildId) return;
    chooseChild(linkedChildId);
    navigation.setParams({ studentId: undefined });
  }, [linkedChildId, navigation]);

  const title = t('homes.family.lessons');
  if (!child) {
    return (
      <Screen title={title}>
        <Loaded read={home}>{() => <NoChildren />}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={child.name} scroll={false} flush>
      <PagedList
        read={lessons}
        keyOf={(lesson) => lesson.id}
        renderItem={(lesson) => <LessonRow lesson={lesson} studentId={child.id} />}
        header={
          <>
            <ChildSwitcher />
            <Segmented<typeof when>
              label={title}
              options={(['upcoming', 'past'] as const).map((value) => ({
                value,
                label: t(`homes.family.when.${value}`),
              }))}
              value={when}
              onChange={(chosen) => navigation.setParams({ when: chosen })}
            />
            {attendance.data && attendance.data.items.length > 0 && (
              <AttendanceCard summary={attendance.data.summary} />
            )}
          </>
        }
        empty={
          when === 'past'
            ? { icon: 'time-outline', text: t('homes.family.nothingPast') }
            : {
                icon: 'calendar-clear-outline',
                text: t('homes.family.nothingUpcoming'),
                detail: t('homes.family.nothingUpcomingDetail'),
              }
        }
      />
    </Screen>
  );
}
