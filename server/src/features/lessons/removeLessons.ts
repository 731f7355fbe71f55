import type { Answer, Parsed } from '@kursiva/core/contract';
import { and, sql } from 'drizzle-orm';
import type { Context, MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { reopenItemsServedBy } from './makeups/itemChanges';
import {
  findLesson,
  idsOf,
  isScheduled,
  reachedBy,
  requireScheduled,
  selectLessons,
} from './storedLessons';

/** Removing a lesson takes its make-ups with it, so one that was held protects it as a mark does. */
export const isRemovable = sql`(${isScheduled}
  and not exists (select from places where lesson_id = lessons.id and mark is not null)
  and not exists (
    select from lessons makeup where makeup.makeup_of_id = lessons.id and makeup.status <> 'cancelled'))`;

/** Removes those of these lessons that are scheduled and unmarked, and returns their ids. */
export async function removeLessons(
  context: Context,
  lessonIds: readonly string[],
): Promise<string[]> {
  if (lessonIds.length === 0) return [];
  const removedIds = idsOf(
    await context.db
      .select({ id: lessons.id })
      .from(lessons)
      .where(and(isAnyOf(lessons.id, lessonIds), isRemovable)),
  );
  await reopenItemsServedBy(context, removedIds);
  await context.db.delete(lessons).where(isAnyOf(lessons.id, removedIds));
  return removedIds;
}

export async function removeLesson(
  context: MemberContext,
  { id, scope }: Parsed<'removeLesson'>,
): Promise<Answer<'removeLesson'>> {
  const lesson = await findLesson(context, id);
  const reached = await selectLessons(context, reachedBy(lesson, scope));
  const removedIds = await removeLessons(context, idsOf(reached));
  if (removedIds.length === 0) requireScheduled(lesson);
  if (lesson.status === 'scheduled' && !removedIds.includes(id)) refuse('lesson_has_marks');
  return { removed: removedIds.length };
}
