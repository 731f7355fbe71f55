import type { AffectedLesson } from '@kursiva/core/contract/affectedLesson';
import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { at, DAY_MS } from '@kursiva/core/rules/dates';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../../context';
import { refuse } from '../../../http/refuse';
import { loadLessons } from '../loadLessons';
import { isScheduled } from '../storedLessons';

/** The lessons that meet a condition, in the form that a preview lists them. */
export async function loadAffectedLessons(
  context: MemberContext,
  where: SQL | undefined,
): Promise<AffectedLesson[]> {
  const limit = LIMITS.lessonsAtOnce;
  const lessons = await loadLessons(context, where, { limit: limit + 1 });
  if (lessons.length > limit) refuse('too_many_lessons_at_once', { limit });
  return lessons.map((lesson) => ({
    id: lesson.id,
    branchId: lesson.branchId,
    seriesId: lesson.seriesId,
    groupId: lesson.groupId,
    start: lesson.start,
    durationMin: lesson.durationMin,
    title: lesson.title,
    teacherName: lesson.teacherName,
    room: lesson.room,
    students: lesson.roster.length,
    isMakeup: lesson.makeupOfId !== null,
  }));
}

/** Scheduled lessons that touch these periods, except those that a student has already attended. */
export function lessonsDuring({ zone, now }: InstitutionContext, periods: readonly ClosedPeriod[]) {
  const touching = periods.map(({ firstDay, lastDay, fromTime }) => {
    const begins = zone.instantOf(at(firstDay, fromTime ?? '00:00'));
    const dayBefore = new Date(begins.getTime() - DAY_MS);
    return sql`(lessons.start > ${dayBefore} and lessons.start < ${zone.endOf(lastDay)}
      and lessons.start + lessons.duration_min * interval '1 minute' > ${begins})`;
  });
  const wasHeld = sql`(lessons.start < ${now}
    and exists (select from places where lesson_id = lessons.id and mark = 'present'))`;
  return and(isScheduled, or(...touching), sql`not ${wasHeld}`);
}

/** A confirmation touches no lesson that its preview did not show. */
export function requirePreviewed(
  lessons: readonly { id: string }[],
  previewedIds: Iterable<string>,
): void {
  const previewed = new Set(previewedIds);
  if (lessons.some(({ id }) => !previewed.has(id))) refuse('preview_outdated');
}
