import { sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { lessons } from '../../db/tables/lessons';
import { billLessons } from '../billing/billLessons';

/**
 * Follows a change to marks or rosters through: a lesson is done while all of its places are
 * marked, a make-up's items are closed while it is done, and the charges follow both.
 */
export async function settleLessons(
  context: InstitutionContext,
  lessonIds: string[],
): Promise<void> {
  if (lessonIds.length === 0) return;
  await context.db.execute(sql`
    with due as (
      select id, case when (select bool_and(mark is not null) from places where lesson_id = lessons.id)
        then 'done' else 'scheduled' end as status
      from lessons where ${isAnyOf(lessons.id, lessonIds)} and status <> 'cancelled'
    ), changed as (
      update lessons set status = due.status from due
      where lessons.id = due.id and lessons.status <> due.status
      returning lessons.id, lessons.status
    )
    update makeup_items set status = case changed.status when 'done' then 'closed' else 'scheduled' end
    from changed where new_lesson_id = changed.id`);
  await billLessons(context, lessonIds);
}
