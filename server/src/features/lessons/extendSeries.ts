import type { Answer, Parsed } from '@kursiva/core/contract';
import { at, dateOf, timeOf } from '@kursiva/core/rules/dates';
import { latestSeriesEnd, plusWeeks } from '@kursiva/core/rules/recurrence';
import { and, eq, max } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context';
import { placePlans, plans } from '../../db/tables/billing';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { choosePlan } from '../billing/choosePlan';
import { isLive } from '../billing/planSql';
import { bookDraft, checkDraft } from './createLessons';
import { draftLessons, type LessonDraft } from './draftLessons';
import { loadLesson, loadLessonsById } from './loadLessons';
import { findLesson, type StoredLesson } from './storedLessons';

type Extension = Parsed<'extendSeries'>;

async function lastWeekOf({ db }: MemberContext, seriesId: string | null): Promise<number> {
  if (!seriesId) return 0;
  const [last] = await db
    .select({ week: max(lessons.seriesWeek) })
    .from(lessons)
    .where(eq(lessons.seriesId, seriesId));
  return last?.week ?? 0;
}

/** The new weeks copy the given lesson's weekday, time, length, teacher and room. */
async function draftExtension(
  context: MemberContext,
  model: StoredLesson,
  { repeatUntil, skipDates }: Extension,
): Promise<LessonDraft> {
  if (model.makeupOfId) refuse('makeup_repeats');
  const shown = await loadLesson(context, model.id);
  const firstWeek = (await lastWeekOf(context, model.seriesId)) + 1;
  const firstDate = plusWeeks(dateOf(shown.start), firstWeek - (model.seriesWeek ?? 0));
  if (repeatUntil < firstDate) refuse('series_not_longer', { field: 'repeatUntil' });
  if (repeatUntil > latestSeriesEnd(firstDate)) refuse('series_too_long', { field: 'repeatUntil' });

  const start = at(firstDate, timeOf(shown.start));
  const draft = await draftLessons(context, {
    ...shown,
    start,
    repeatUntil,
    skipDates,
    makeupItemIds: [],
  });
  return {
    ...draft,
    seriesId: model.seriesId ?? randomUUID(),
    occurrences: draft.occurrences.map((added) => ({ ...added, week: firstWeek + added.week })),
  };
}

/** The new weeks are billed under the plan of the lesson that they copy, while it is live. */
async function carryPlanOver(
  context: MemberContext,
  { id, studentId }: StoredLesson,
  lessonIds: string[],
) {
  if (!studentId) return;
  const [plan] = await context.db
    .select({ id: plans.id })
    .from(placePlans)
    .innerJoin(plans, eq(plans.id, placePlans.planId))
    .where(and(eq(placePlans.lessonId, id), isLive));
  if (plan) await choosePlan(context, { lessonIds, studentId, planId: plan.id });
}

export async function checkExtension(context: MemberContext, input: Extension) {
  const model = await findLesson(context, input.id);
  return checkDraft(context, await draftExtension(context, model, input));
}

export async function extendSeries(
  context: MemberContext,
  input: Extension,
): Promise<Answer<'extendSeries'>> {
  const model = await findLesson(context, input.id);
  const draft = await draftExtension(context, model, input);
  const lessonIds = await bookDraft(context, draft);
  await carryPlanOver(context, model, lessonIds);
  if (!model.seriesId) {
    await context.db
      .update(lessons)
      .set({ seriesId: draft.seriesId, seriesWeek: 0 })
      .where(eq(lessons.id, model.id));
  }
  return { lessons: await loadLessonsById(context, lessonIds), closedDays: draft.closedDays };
}
