import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { teachers } from '../../db/tables/institution';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { requireTeachingAt } from './bookable';

export const hasRemovedGroup = sql`exists (
  select from groups where groups.id = lessons.group_id and groups.removed)`;

/**
 * For lessons that re-enter the future timetable, by a restore or by a move out of the past. Their
 * teacher, group or room may have been removed since: the first two are refused, a room is cleared.
 */
export async function revalidateFutureLessons(
  { db, now }: Context,
  lessonIds: readonly string[],
): Promise<void> {
  const isFuture = and(isAnyOf(lessons.id, lessonIds), gte(lessons.start, now));
  const assignments = await db
    .selectDistinct({ teacher: teachers, branchId: lessons.branchId })
    .from(lessons)
    .innerJoin(teachers, eq(teachers.id, lessons.teacherId))
    .where(isFuture);
  for (const { teacher, branchId } of assignments) requireTeachingAt(teacher, branchId);

  if ((await db.$count(lessons, and(isFuture, hasRemovedGroup))) > 0) refuse('group_removed');

  await db.execute(sql`
    update lessons set room_id = null from rooms
    where ${isFuture} and rooms.id = lessons.room_id and rooms.removed`);
}
