import type { LessonDetail } from '@kursiva/core/contract/lessonRecords';
import { and, eq, max, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { visibleLessons } from '../../db/scope';
import { branches } from '../../db/tables/institution';
import { lessons, makeupItems } from '../../db/tables/lessons';
import { loadLesson } from './loadLessons';
import { loadItems } from './makeups/loadItems';
import { isRemovable } from './removeLessons';
import { idsOf } from './storedLessons';

async function describeSeries(
  { db, scope, zone }: MemberContext,
  seriesId: string,
  lessonId: string,
): Promise<LessonDetail['series']> {
  const follows = sql`lessons.series_week >= (select own.series_week from lessons own where own.id = ${lessonId})`;
  const [series] = await db
    .select({
      lastStart: max(lessons.start),
      removable: sql`count(*) filter (where ${follows} and ${isRemovable})`.mapWith(Number),
    })
    .from(lessons)
    .where(and(eq(lessons.seriesId, seriesId), visibleLessons(scope)));
  return series?.lastStart
    ? { lastDate: zone.dateOf(series.lastStart), removable: series.removable }
    : null;
}

async function keepVisible({ db, scope }: MemberContext, lessonIds: string[]): Promise<string[]> {
  if (lessonIds.length === 0) return [];
  return idsOf(
    await db
      .select({ id: lessons.id })
      .from(lessons)
      .where(and(isAnyOf(lessons.id, lessonIds), visibleLessons(scope))),
  );
}

export async function getLesson(
  context: MemberContext,
  { id }: { id: string },
): Promise<LessonDetail> {
  const lesson = await loadLesson(context, id);
  const [branch] = await context.db
    .select({ name: branches.name })
    .from(branches)
    .where(eq(branches.id, lesson.branchId));
  const studentIds = lesson.roster.map(({ studentId }) => studentId);
  const makeups = await loadItems(
    context,
    and(
      eq(makeupItems.lessonId, lesson.makeupOfId ?? id),
      isAnyOf(makeupItems.studentId, studentIds),
    ),
  );
  const linkedIds = makeups.flatMap(({ lessonId, newLessonId }) => [
    lessonId,
    newLessonId ?? lessonId,
  ]);
  return {
    ...lesson,
    branchName: branch?.name ?? '',
    series: lesson.seriesId ? await describeSeries(context, lesson.seriesId, id) : null,
    makeups,
    linkedLessonIds: await keepVisible(
      context,
      linkedIds.filter((linkedId) => linkedId !== id),
    ),
  };
}
