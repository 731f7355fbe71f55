import type { Answer, Parsed } from '@kursiva/core/contract';
import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import { dateOf } from '@kursiva/core/rules/dates';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { arrayOf } from '../../db/queries';
import { refuse } from '../../http/refuse';
import { choosePlan } from '../billing/choosePlan';
import { announceLessons } from '../messages/announceLessons';
import { addBookings } from './bookings';
import { draftLessons, type LessonDraft } from './draftLessons';
import { findClashes, refuseClashes, resourcesOf, type WantedSlot } from './findClashes';
import { loadLessonsById } from './loadLessons';
import { scheduleItemsFor } from './makeups/itemChanges';
import { idsOf, selectLessonsById } from './storedLessons';

const slotsOf = ({ zone }: MemberContext, draft: LessonDraft): WantedSlot[] =>
  draft.occurrences.map(({ start }) => ({
    lessonId: null,
    start: zone.instantOf(start),
    durationMin: draft.durationMin,
    resourceIds: resourcesOf(draft),
  }));

export async function checkDraft(
  context: MemberContext,
  draft: LessonDraft,
): Promise<BookingCheck> {
  return {
    clashes: await findClashes(context, slotsOf(context, draft)),
    dates: draft.occurrences.map(({ start }) => dateOf(start)),
    closedDays: draft.closedDays,
  };
}

/** Stores all of a draft's lessons, or refuses them all. Returns their ids. */
export async function bookDraft(context: MemberContext, draft: LessonDraft): Promise<string[]> {
  if (draft.occurrences.length === 0) refuse('no_lesson_dates', { field: 'repeatUntil' });
  const slots = slotsOf(context, draft);
  await refuseClashes(context, slots);

  const starts = slots.map(({ start }) => start.toISOString());
  const weeks = draft.occurrences.map(({ week }) => (draft.seriesId ? week : null));
  const { rows } = await context.db.execute<{ id: string }>(sql`
    with saved as (
      insert into lessons (institution_id, branch_id, teacher_id, room_id, student_id, group_id,
        makeup_of_id, duration_min, series_id, start, series_week)
      select ${context.institution.id}, ${draft.branchId}, ${draft.teacherId}, ${draft.roomId},
        ${draft.studentId}, ${draft.groupId}, ${draft.makeupOfId}, ${draft.durationMin},
        ${draft.seriesId}, occurrence.*
      from unnest(${arrayOf('timestamptz', starts)}, ${arrayOf('int', weeks)}) occurrence
      returning id, start, status, branch_id, teacher_id
    ), seated as (
      insert into places
        (lesson_id, lesson_start, lesson_status, lesson_branch_id, lesson_teacher_id, student_id)
      select * from saved, unnest(${arrayOf('uuid', draft.studentIds)})
    )
    select id from saved`);
  const lessonIds = idsOf(rows);
  await addBookings(context, lessonIds);

  if (draft.makeupOfId) {
    await scheduleItemsFor(context, lessonIds);
    await announceLessons(context, 'makeup_booked', await selectLessonsById(context, lessonIds));
  }
  return lessonIds;
}

export const checkLessons = async (context: MemberContext, input: Parsed<'checkLessons'>) =>
  checkDraft(context, await draftLessons(context, input));

export async function createLessons(
  context: MemberContext,
  input: Parsed<'createLessons'>,
): Promise<Answer<'createLessons'>> {
  const draft = await draftLessons(context, input);
  const lessonIds = await bookDraft(context, draft);
  const { planId, studentId } = input;
  if (planId && studentId) await choosePlan(context, { lessonIds, studentId, planId });
  return { lessons: await loadLessonsById(context, lessonIds), closedDays: draft.closedDays };
}
