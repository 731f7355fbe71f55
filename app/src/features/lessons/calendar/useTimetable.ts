import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { mondayOf, plusDays, type LocalDate } from '@kursiva/core/rules/dates';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead, type Read } from '@/api/useRead';
import { useBranches, useBranchId, useTeachers } from '@/features/institution/useBranches';
import type { Routes } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { useOffline } from '@/store/connection';
import { useMembership } from '@/store/session';
import type { Timetable } from './timetable';

/** What is being looked at. It lives in the route, so a link or a reload shows the same. */
export type CalendarView = NonNullable<Routes['Calendar']>;

export const NO_ROOM: CalendarView = { room: undefined, roomBranchId: undefined };

/** The choices on offer, and those of the view's filters that still hold in the chosen branch. */
export function useFilters({ teacherId, room, roomBranchId }: CalendarView) {
  const { role } = useMembership();
  const chosenBranchId = useBranchId();
  const branchId = isStaff(role) ? chosenBranchId : undefined;
  const allBranches = useBranches();
  const activeTeachers = useTeachers({ active: true });
  const branches = (allBranches ?? []).filter(({ id }) => id === (branchId ?? id));
  const teachers = activeTeachers?.filter(
    ({ branchIds }) => !branchId || branchIds.includes(branchId),
  );
  const roomBranch = branches.find(
    ({ id, rooms }) => id === roomBranchId && rooms.includes(room ?? ''),
  );
  return {
    branchId,
    branches,
    teachers,
    teacher: teachers?.find(({ id }) => id === teacherId),
    room: roomBranch && room,
    roomBranch,
  };
}

export type Filters = ReturnType<typeof useFilters>;

/** Offline, a teacher's current week is in the cached home, even if the calendar was never opened. */
function useOfflineWeek(monday: LocalDate): Lesson[] | undefined {
  const { role } = useMembership();
  const { today } = useNow();
  const isAvailable = useOffline() && role === 'teacher' && monday === mondayOf(today);
  return useRead('getTeacherHome', isAvailable ? {} : skip).data?.lessons;
}

/** One request holds the whole week, so another day, teacher or room shows at once, also offline. */
export function useTimetable(monday: LocalDate, filters: Filters): Read<Timetable> {
  const { branchId, branches, teachers, teacher, room, roomBranch } = filters;
  const sunday = plusDays(monday, 6);
  // From the day before, for a lesson that runs past midnight into this week.
  const read = useRead('listLessons', { from: plusDays(monday, -1), to: sunday, branchId });
  const closedDays = usePagedRead(
    'listClosedDays',
    { from: monday, to: sunday, branchId },
    { all: true },
  ).data?.items;
  const offlineWeek = useOfflineWeek(monday);

  const lessons = (read.data?.items ?? offlineWeek)?.filter(
    (lesson) =>
      (!teacher || lesson.teacherId === teacher.id) &&
      (!roomBranch || (lesson.branchId === roomBranch.id && lesson.room === room)),
  );
  const data = lessons && {
    lessons,
    teachers: teachers ?? [],
    branches: roomBranch
      ? [roomBranch]
      : branches.filter(({ id }) => teacher?.branchIds.includes(id) ?? true),
    closedDays: closedDays ?? [],
  };
  return { ...read, data };
}
