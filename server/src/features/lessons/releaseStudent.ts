import { and, eq, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { makeupItems } from '../../db/tables/lessons';
import { closeItems, reopenItems, STUDENT_LEFT_REASON } from './makeups/itemChanges';
import { removeLessons } from './removeLessons';
import { dropFromLessons } from './rosters';
import { idsOf, isScheduled, selectLessons } from './storedLessons';

/** Removes a leaving student's future lessons and make-ups, and closes what the pool owes them. */
export async function releaseStudent(
  context: InstitutionContext,
  studentId: string,
): Promise<{ lessonsRemoved: number; makeupsClosed: number }> {
  const ahead = await selectLessons(
    context,
    sql`${isScheduled} and lessons.id in (
      select lesson_id from places where student_id = ${studentId} and lesson_start >= ${context.now})`,
  );
  // A group's regular lessons follow its members.
  const own = ahead.filter((lesson) => !lesson.groupId || lesson.makeupOfId);
  const sharedIds = idsOf(own.filter(({ studentIds }) => studentIds.length > 1));
  const aloneIds = idsOf(own.filter(({ studentIds }) => studentIds.length === 1));
  const theirItems = eq(makeupItems.studentId, studentId);

  await reopenItems(context, and(theirItems, isAnyOf(makeupItems.newLessonId, sharedIds)));
  await dropFromLessons(context, sharedIds, studentId);
  const removedIds = await removeLessons(context, aloneIds);
  return {
    lessonsRemoved: removedIds.length + sharedIds.length,
    makeupsClosed: await closeItems(context, theirItems, STUDENT_LEFT_REASON),
  };
}
