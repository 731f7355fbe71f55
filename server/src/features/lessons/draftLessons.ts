import type { Parsed } from '@kursiva/core/contract';
import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import { closedDayAt } from '@kursiva/core/rules/closedDays';
import { at, dateOf, timeOf, type LocalDate, type LocalDateTime } from '@kursiva/core/rules/dates';
import { weeklyDates } from '@kursiva/core/rules/recurrence';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context';
import { findEnrolledStudent, findGroup } from '../../db/lookups';
import { groupMembers } from '../../db/tables/groups';
import { refuse } from '../../http/refuse';
import { findBookableTeacher, findRoomId, requireEnrolled } from './bookable';
import { findOpenItemsOfOneLesson } from './makeups/findItems';
import { loadClosedDays } from './planning/loadClosedDays';

type NewLessons = Parsed<'createLessons'>;

interface Roster {
  studentId: string | null;
  groupId: string | null;
  makeupOfId: string | null;
  studentIds: string[];
}

/** Lessons that are ready to be checked or booked: every id is resolved and in scope. */
export interface LessonDraft extends Roster {
  branchId: string;
  teacherId: string;
  roomId: string | null;
  durationMin: number;
  seriesId: string | null;
  occurrences: { start: LocalDateTime; week: number }[];
  closedDays: BookingCheck['closedDays'];
}

async function findRoster(context: MemberContext, input: NewLessons): Promise<Roster> {
  if (input.studentId) {
    const { id } = await findEnrolledStudent(context, input.studentId);
    return { studentId: id, groupId: null, makeupOfId: null, studentIds: [id] };
  }
  const group = await findGroup(context, input.groupId ?? refuse('student_or_group'));
  if (group.branchId !== input.branchId) refuse('group_in_other_branch', { field: 'groupId' });
  const members = await context.db
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.groupId, group.id));
  const studentIds = members.map(({ studentId }) => studentId);
  return { studentId: null, groupId: group.id, makeupOfId: null, studentIds };
}

/** One student's item from a group lesson may be made up as a private lesson. */
async function findMakeupRoster(context: MemberContext, input: NewLessons): Promise<Roster> {
  const { lostLesson, studentIds } = await findOpenItemsOfOneLesson(context, input.makeupItemIds);
  await requireEnrolled(context, studentIds);
  const namesOthers = input.studentId
    ? studentIds.some((id) => id !== input.studentId)
    : input.groupId && input.groupId !== lostLesson.groupId;
  if (namesOthers) refuse('makeup_items_differ', { field: 'makeupItemIds' });
  const studentId = input.studentId ?? lostLesson.studentId;
  return {
    studentId,
    groupId: studentId ? null : lostLesson.groupId,
    makeupOfId: lostLesson.id,
    studentIds,
  };
}

/** The closed days that lessons at these times would fall on. */
export async function closedDaysMet(
  context: MemberContext,
  branchId: string,
  times: readonly { start: LocalDateTime; durationMin: number }[],
): Promise<{ date: LocalDate; name: string }[]> {
  const [from] = times.map(({ start }) => dateOf(start)).sort();
  const periods = await loadClosedDays(context, { branchId, from });
  return times.flatMap(({ start, durationMin }) => {
    const period = closedDayAt(periods, start, durationMin);
    return period ? { date: dateOf(start), name: period.name } : [];
  });
}

/** A single lesson's time, or a series' weeks without the skipped and the closed ones. */
async function planOccurrences(
  context: MemberContext,
  plan: NewLessons,
): Promise<Pick<LessonDraft, 'occurrences' | 'closedDays'>> {
  const { start, durationMin, repeatUntil } = plan;
  const weeks = weeklyDates(dateOf(start), repeatUntil ?? dateOf(start))
    .map((date, week) => ({ date, start: at(date, timeOf(start)), durationMin, week }))
    .filter(({ date }) => !plan.skipDates.includes(date));
  const closed = await closedDaysMet(context, plan.branchId, weeks);
  const skipped = Boolean(repeatUntil);
  return {
    occurrences: weeks.filter(({ date }) => !skipped || closed.every((day) => day.date !== date)),
    closedDays: closed.map((day) => ({ ...day, skipped })),
  };
}

export async function draftLessons(
  context: MemberContext,
  input: NewLessons,
): Promise<LessonDraft> {
  const { branchId, teacherId, durationMin } = input;
  await findBookableTeacher(context, teacherId, branchId);
  const isMakeup = input.makeupItemIds.length > 0;
  return {
    ...(await (isMakeup ? findMakeupRoster(context, input) : findRoster(context, input))),
    ...(await planOccurrences(context, input)),
    branchId,
    teacherId,
    durationMin,
    roomId: await findRoomId(context, branchId, input.room),
    seriesId: input.repeatUntil ? randomUUID() : null,
  };
}
