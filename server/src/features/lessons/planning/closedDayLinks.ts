import { sql } from 'drizzle-orm';
import type { Context } from '../../../context';
import { arrayOf, isAnyOf } from '../../../db/queries';
import { closedDayLessons } from '../../../db/tables/closedDays';

/** Records the closed day that keeps each lesson cancelled. The two lists run side by side. */
export async function linkToClosedDays(
  { db }: Context,
  lessonIds: readonly string[],
  closedDayIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    insert into closed_day_lessons (lesson_id, closed_day_id)
    select * from unnest(${arrayOf('uuid', lessonIds)}, ${arrayOf('uuid', closedDayIds)})
    on conflict (lesson_id) do update set closed_day_id = excluded.closed_day_id`);
}

/** A restored lesson is no longer its closed day's: if it is cancelled again, that is for good. */
export async function unlinkFromClosedDays(
  { db }: Context,
  lessonIds: readonly string[],
): Promise<void> {
  await db.delete(closedDayLessons).where(isAnyOf(closedDayLessons.lessonId, lessonIds));
}
