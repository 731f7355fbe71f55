import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { lessons, makeupItems, places } from '../../../db/tables/lessons';

export const NO_PROPOSAL = { proposedStart: null, proposedRoomId: null };

/** The `closedReason` of an item whose student has left the institution. */
export const STUDENT_LEFT_REASON = '';

/** An item without a lesson is open, unless its student has left and so cannot be booked. */
function getUnscheduledState(studentId: SQLWrapper) {
  const isEnrolled = sql`(select active from students where students.id = ${studentId})`;
  return {
    status: sql`case when ${isEnrolled} then 'open' else 'closed' end`,
    closedReason: sql`case when ${isEnrolled} then null else ${STUDENT_LEFT_REASON} end`,
  };
}

/** One item for each place of the cancelled ones among these lessons. A make-up owes nothing new. */
export async function openItemsFor(
  { db, now }: Context,
  lessonIds: readonly string[],
): Promise<void> {
  const { status, closedReason } = getUnscheduledState(places.studentId);
  await db.execute(sql`
    insert into makeup_items (institution_id, branch_id, lesson_id, student_id, reason, created_at,
      status, closed_reason)
    select institution_id, branch_id, lessons.id, places.student_id, cancel_reason, ${now},
      ${status}, ${closedReason}
    from lessons join places on places.lesson_id = lessons.id
    where ${isAnyOf(lessons.id, lessonIds)} and status = 'cancelled' and makeup_of_id is null
    on conflict (lesson_id, student_id) do nothing`);
}

/** Takes back the items that cancelling these lessons made. Granted ones stay. */
export async function withdrawItemsOf(
  { db }: Context,
  lessonIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    delete from makeup_items item using places
    where ${isAnyOf(places.lessonId, lessonIds)} and not places.makeup_granted
      and item.lesson_id = places.lesson_id and item.student_id = places.student_id`);
}

/** Ties each make-up among these lessons to its students' items, none of which may be taken. */
export async function scheduleItemsFor(
  { db }: Context,
  lessonIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    update makeup_items item
    set status = 'scheduled', new_lesson_id = lessons.id, proposed_start = null, proposed_room_id = null
    from lessons join places on places.lesson_id = lessons.id
    where ${isAnyOf(lessons.id, lessonIds)} and not places.makeup_granted
      and item.lesson_id = lessons.makeup_of_id and item.student_id = places.student_id`);
}

/** Items return to the pool with the age that they had. */
export async function reopenItems({ db }: Context, where: SQL | undefined): Promise<void> {
  await db
    .update(makeupItems)
    .set({ ...getUnscheduledState(makeupItems.studentId), newLessonId: null })
    .where(where);
}

export const reopenItemsServedBy = (context: Context, lessonIds: readonly string[]) =>
  reopenItems(context, isAnyOf(makeupItems.newLessonId, lessonIds));

/** Closes open items without a lesson, and returns how many. */
export async function closeItems(
  { db }: Context,
  where: SQL,
  closedReason: string,
): Promise<number> {
  const closed = await db
    .update(makeupItems)
    .set({ status: 'closed', closedReason, ...NO_PROPOSAL })
    .where(and(where, eq(makeupItems.status, 'open')));
  return closed.rowCount ?? 0;
}
