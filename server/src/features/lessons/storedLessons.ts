import { and, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';
import type { Context, MemberContext } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { visibleLessons } from '../../db/scope';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';

export type StoredLesson = typeof lessons.$inferSelect & { studentIds: string[] };

/** Rows with their whole rosters, for writes. The condition must keep to the caller's scope. */
export async function selectLessons(
  { db }: Context,
  where: SQL | undefined,
): Promise<StoredLesson[]> {
  return db
    .select({
      ...getTableColumns(lessons),
      studentIds: sql<string[]>`array(select student_id from places where lesson_id = lessons.id)`,
    })
    .from(lessons)
    .where(where)
    .orderBy(lessons.start);
}

export const selectLessonsById = (context: Context, lessonIds: readonly string[]) =>
  selectLessons(context, isAnyOf(lessons.id, lessonIds));

export const findLesson = async (context: MemberContext, id: string) =>
  found(await selectLessons(context, and(eq(lessons.id, id), visibleLessons(context.scope))));

export const isScheduled = sql`${lessons.status} = 'scheduled'`;

/** The scheduled lessons that an edit reaches. "Following" goes by week of the series. */
export function reachedBy(lesson: StoredLesson, scope: 'one' | 'following'): SQL | undefined {
  return scope === 'following' && lesson.seriesId
    ? and(
        isScheduled,
        eq(lessons.seriesId, lesson.seriesId),
        gte(lessons.seriesWeek, lesson.seriesWeek ?? 0),
      )
    : and(isScheduled, eq(lessons.id, lesson.id));
}

export function requireScheduled({ status }: Pick<StoredLesson, 'status'>): void {
  if (status !== 'scheduled') refuse(status === 'done' ? 'lesson_done' : 'lesson_cancelled');
}

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
