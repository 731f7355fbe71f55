import type { Answer, Parsed } from '@kursiva/core/contract';
import type { ClosedDay, RestoreObstacle } from '@kursiva/core/contract/closedDays';
import { closedDayAt } from '@kursiva/core/rules/closedDays';
import { spanOf } from '@kursiva/core/rules/spans';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { closedDays } from '../../../db/tables/closedDays';
import { findClashes } from '../findClashes';
import { slotOf } from '../moveLessons';
import { isRestorable, restoreLessons } from '../restoreLessons';
import { hasRemovedGroup } from '../revalidateFutureLessons';
import { idsOf, selectLessons, type StoredLesson } from '../storedLessons';
import { loadAffectedLessons } from './affectedLessons';
import { linkToClosedDays } from './closedDayLinks';
import { requireSayOver } from './closeDays';
import { visibleClosedDays } from './listClosedDays';
import { closedDayColumns, closedDaysMatching, loadClosedDays } from './loadClosedDays';
import { isOnDuty, loadActiveTeachers } from './loadSurroundings';

const findClosedDay = async (context: MemberContext, id: string) =>
  found(
    await context.db
      .select(closedDayColumns)
      .from(closedDays)
      .where(
        and(
          eq(closedDays.id, id),
          closedDaysMatching(context, {}),
          visibleClosedDays(context.scope),
        ),
      ),
  );

const cancelledBy = (day: ClosedDay) =>
  sql`lessons.id in (select lesson_id from closed_day_lessons where closed_day_id = ${day.id})
    and not ${hasRemovedGroup}`;

interface Verdict {
  lesson: StoredLesson;
  obstacle: RestoreObstacle | null;
  closedBy?: ClosedDay;
}

/** For each lesson that a closed day cancelled, what would keep it from coming back. */
async function judgeLessons(context: MemberContext, day: ClosedDay): Promise<Verdict[]> {
  const cancelled = await selectLessons(context, cancelledBy(day));
  const stillOwed = new Set(
    idsOf(await selectLessons(context, and(cancelledBy(day), isRestorable))),
  );
  const teachers = await loadActiveTeachers(context, day.firstDay);
  const closed = await loadClosedDays(context, { from: day.firstDay, to: day.lastDay });
  const settledItems = new Set<string>();

  const verdicts = cancelled.map((lesson): Verdict => {
    const { id, branchId, durationMin } = lesson;
    const start = context.zone.momentOf(lesson.start);
    const others = closed.filter(
      (other) => other.id !== day.id && (other.branchId ?? branchId) === branchId,
    );
    const closedBy = closedDayAt(others, start, durationMin);
    if (closedBy) return { lesson, obstacle: 'still_closed', closedBy };

    // A lesson and its cancelled make-up stand for the same items, so only one of them can return.
    const items = lesson.studentIds.map((studentId) => (lesson.makeupOfId ?? id) + studentId);
    if (!stillOwed.has(id) || items.some((item) => settledItems.has(item))) {
      return { lesson, obstacle: 'made_up' };
    }
    const teacher = teachers.get(lesson.teacherId);
    if (!teacher || !isOnDuty(teacher, branchId, spanOf(start, durationMin))) {
      return { lesson, obstacle: 'teacher_away' };
    }
    for (const item of items) settledItems.add(item);
    return { lesson, obstacle: null };
  });

  const slots = verdicts.filter(({ obstacle }) => !obstacle).map(({ lesson }) => slotOf(lesson));
  const taken = new Set((await findClashes(context, slots)).map((clash) => clash.forLessonId));
  return verdicts.map((verdict) =>
    taken.has(verdict.lesson.id) ? { ...verdict, obstacle: 'slot_taken' } : verdict,
  );
}

export async function previewReopening(
  context: MemberContext,
  { id }: Parsed<'previewReopening'>,
): Promise<Answer<'previewReopening'>> {
  const closedDay = await findClosedDay(context, id);
  const verdicts = await judgeLessons(context, closedDay);
  const obstacles = new Map(verdicts.map(({ lesson, obstacle }) => [lesson.id, obstacle]));
  const lessons = await loadAffectedLessons(context, cancelledBy(closedDay));
  return {
    closedDay,
    lessons: lessons.map((lesson) => ({ ...lesson, obstacle: obstacles.get(lesson.id) ?? null })),
  };
}

export async function removeClosedDay(
  context: MemberContext,
  input: Parsed<'removeClosedDay'>,
): Promise<Answer<'removeClosedDay'>> {
  const closedDay = await findClosedDay(context, input.id);
  requireSayOver(context.scope, closedDay.branchId);
  const verdicts = await judgeLessons(context, closedDay);

  const returning = verdicts.filter(({ obstacle }) => input.restoreLessons && !obstacle);
  await restoreLessons(
    context,
    returning.map(({ lesson }) => lesson.id),
  );
  await linkToClosedDays(
    context,
    verdicts.flatMap(({ lesson, closedBy }) => (closedBy ? lesson.id : [])),
    verdicts.flatMap(({ closedBy }) => closedBy?.id ?? []),
  );
  await context.db.delete(closedDays).where(eq(closedDays.id, closedDay.id));
  return { restored: returning.length, stillCancelled: verdicts.length - returning.length };
}
