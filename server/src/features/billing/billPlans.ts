import { firstDayOf, monthOf, plusMonths } from '@kursiva/core/rules/dates';
import { chargesOwed, lessonsCovered } from '@kursiva/core/rules/pricing';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { arrayOf, isAnyOf } from '../../db/queries';
import { charges, placePlans, plans } from '../../db/tables/billing';
import { writeDifference } from './writeDifference';

export type PlanRow = typeof plans.$inferSelect;

const idsOf = (rows: readonly PlanRow[]) => rows.map((plan) => plan.id);

/**
 * Brings the charges of these plans in line with what they owe. An hourly charge hangs on its own
 * lesson alone, so of those only the ones for `changedLessonIds` are looked at.
 */
export async function billPlans(
  context: InstitutionContext,
  planIds: readonly string[],
  changedLessonIds: readonly string[] = [],
): Promise<void> {
  if (planIds.length === 0) return;
  const { db, today } = context;
  const rows = await db.select().from(plans).where(isAnyOf(plans.id, planIds));
  const hasMonthDue = (plan: PlanRow) => plan.nextMonthOn !== null && plan.nextMonthOn <= today;
  const billed = rows.filter((plan) => plan.type !== 'monthly' || hasMonthDue(plan));
  if (billed.length === 0) return;

  const counted = await loadCountedLessons(context, billed, changedLessonIds);
  const uses = billed.map((plan) => ({
    plan,
    lessons: counted.filter((lesson) => lesson.planId === plan.id),
  }));
  const owed = uses.flatMap(({ plan, lessons }) => {
    const fromMonth = monthOf(plan.nextMonthOn ?? plan.firstDue);
    return chargesOwed(plan, { lessons, today, fromMonth }).map((charge) => ({
      ...charge,
      planId: plan.id,
    }));
  });
  await writeDifference(context, owed, await loadIssued(context, billed, changedLessonIds));
  for (const use of uses) await flagUncovered(context, use.plan, use.lessons);

  const monthly = billed.filter(hasMonthDue);
  if (monthly.length === 0) return;
  await db
    .update(plans)
    .set({ nextMonthOn: plusMonths(firstDayOf(monthOf(today)), 1) })
    .where(isAnyOf(plans.id, idsOf(monthly)));
}

type CountedLessonRow = {
  planId: string | null;
  uncovered: boolean;
  lessonId: string;
  start: number;
  durationMin: number;
};

async function loadCountedLessons(
  { db, zone }: InstitutionContext,
  billed: readonly PlanRow[],
  changedLessonIds: readonly string[],
) {
  const packageIds = idsOf(billed.filter((plan) => plan.type === 'package'));
  if (packageIds.length + changedLessonIds.length === 0) return [];
  const isChanged = isAnyOf(placePlans.lessonId, changedLessonIds);
  // A package's history runs to hundreds of lessons, and only an hourly fee needs the duration.
  const { rows } = await db.execute<CountedLessonRow>(sql`
    select plan_id as "planId", uncovered, lesson_id as "lessonId",
      date_part('epoch', counted_at) * 1000 as start,
      case when ${isChanged} then (select duration_min from lessons where id = lesson_id) else 0 end
        as "durationMin"
    from place_plans
    where (${isAnyOf(placePlans.planId, packageIds)} or ${isChanged}) and counted_at is not null
    order by counted_at`);
  return rows.map((row) => ({ ...row, start: zone.momentOf(new Date(row.start)) }));
}

/** Leaves out monthly fees: a month that has been charged stays owed. */
function loadIssued(
  { db }: InstitutionContext,
  billed: readonly PlanRow[],
  changedLessonIds: readonly string[],
) {
  const lessonId = sql`${charges.origin} ->> 'lessonId'`;
  return db
    .select({
      id: charges.id,
      planId: charges.planId,
      key: charges.key,
      origin: charges.origin,
      dueDate: charges.dueDate,
      voidCause: charges.voidCause,
    })
    .from(charges)
    .where(
      and(
        isAnyOf(charges.planId, idsOf(billed)),
        isNull(charges.monthlyGroupId),
        or(isNull(lessonId), sql`${lessonId} = any(${arrayOf('text', changedLessonIds)})`),
      ),
    );
}

/** Lessons beyond the last package are "Not priced", until a correction makes room for them. */
async function flagUncovered(
  { db }: InstitutionContext,
  plan: PlanRow,
  counted: readonly { lessonId: string; uncovered: boolean }[],
): Promise<void> {
  const flipped = counted
    .filter((lesson, index) => lesson.uncovered !== index >= lessonsCovered(plan))
    .map((lesson) => lesson.lessonId);
  if (flipped.length === 0) return;
  await db
    .update(placePlans)
    .set({ uncovered: sql`not ${placePlans.uncovered}` })
    .where(and(eq(placePlans.planId, plan.id), isAnyOf(placePlans.lessonId, flipped)));
}
