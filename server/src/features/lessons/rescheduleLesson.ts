import type { Answer, Parsed } from '@kursiva/core/contract';
import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import { at, dateOf, timeOf, wallClockOf } from '@kursiva/core/rules/dates';
import { plusWeeks } from '@kursiva/core/rules/recurrence';
import type { MemberContext } from '../../context';
import { refuse } from '../../http/refuse';
import { findBookableTeacher, findRoomId, requireEnrolled } from './bookable';
import { closedDaysMet } from './draftLessons';
import { findClashes } from './findClashes';
import { loadLesson, loadLessonsById } from './loadLessons';
import { afterMove, moveLessons, slotOf } from './moveLessons';
import { revalidateFutureLessons } from './revalidateFutureLessons';
import { dropInactiveStudents } from './rosters';
import {
  findLesson,
  idsOf,
  reachedBy,
  requireScheduled,
  selectLessons,
  type StoredLesson,
} from './storedLessons';

type LessonChange = Parsed<'rescheduleLesson'>;

/**
 * The lesson that was edited, and each lesson that the edit reaches as it would be afterwards.
 * `pastLessonIds` are the reached lessons that start before now, prior to the edit.
 */
export async function draftReschedule(
  context: MemberContext,
  change: LessonChange,
): Promise<{ edited: StoredLesson; moved: StoredLesson[]; pastLessonIds: string[] }> {
  const { zone } = context;
  const { start, durationMin, teacherId, room } = change;
  const edited = await findLesson(context, change.id);
  const reached = await selectLessons(context, reachedBy(edited, change.scope));
  if (reached.length === 0) requireScheduled(edited);
  if (teacherId || start)
    await findBookableTeacher(context, teacherId ?? edited.teacherId, edited.branchId);
  const hasFixedRoster = edited.studentId !== null || edited.makeupOfId !== null;
  if (start && hasFixedRoster) await requireEnrolled(context, edited.studentIds);
  const roomId = room === undefined ? undefined : await findRoomId(context, edited.branchId, room);

  function newStartOf({ seriesWeek }: StoredLesson): Date | undefined {
    if (!start) return undefined;
    const weeksLater = (seriesWeek ?? 0) - (edited.seriesWeek ?? 0);
    return zone.instantOf(at(plusWeeks(dateOf(start), weeksLater), timeOf(start)));
  }

  const moved = reached
    .map((lesson) =>
      afterMove(lesson, { start: newStartOf(lesson), durationMin, teacherId, roomId }),
    )
    .filter((lesson) => !change.skipDates.includes(zone.dateOf(lesson.start)));
  const pastLessonIds = idsOf(reached.filter((lesson) => lesson.start < context.now));
  return { edited, moved, pastLessonIds };
}

export async function checkReschedule(
  context: MemberContext,
  change: LessonChange,
): Promise<BookingCheck> {
  const { edited, moved } = await draftReschedule(context, change);
  const times = moved.map(({ start, durationMin }) => ({
    start: wallClockOf(context.zone.momentOf(start)),
    durationMin,
  }));
  const closed = await closedDaysMet(context, edited.branchId, times);
  return {
    clashes: await findClashes(context, moved.map(slotOf)),
    dates: times.map(({ start }) => dateOf(start)),
    closedDays: closed.map((day) => ({ ...day, skipped: false })),
  };
}

export async function rescheduleLesson(
  context: MemberContext,
  change: LessonChange,
): Promise<Answer<'rescheduleLesson'>> {
  const { moved, pastLessonIds } = await draftReschedule(context, change);
  if (moved.length === 0) refuse('no_lesson_dates', { field: 'skipDates' });
  await moveLessons(context, moved);
  if (pastLessonIds.length > 0) {
    await revalidateFutureLessons(context, pastLessonIds);
    await dropInactiveStudents(context, pastLessonIds);
  }
  return {
    ...(await loadLesson(context, change.id)),
    lessons: await loadLessonsById(context, idsOf(moved)),
  };
}
