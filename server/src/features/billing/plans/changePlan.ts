import type { Answer, Parsed } from '@kursiva/core/contract';
import type { Plan } from '@kursiva/core/contract/plans';
import { firstDayOf, monthOf } from '@kursiva/core/rules/dates';
import { chargesOwed, packagesBegun } from '@kursiva/core/rules/pricing';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { charges, placePlans, plans } from '../../../db/tables/billing';
import { refuse } from '../../../http/refuse';
import { billPlans } from '../billPlans';
import { endPlansWhere } from '../endPlans';
import { isDue } from '../moneySql';
import { voidCharges } from '../voidCharges';
import { writeDifference } from '../writeDifference';
import { checkPlanMayRun } from './createPlan';
import { findPlan, readPlan, type FoundPlan } from './readPlans';

function lastPackageOf(plan: FoundPlan, renews: boolean | undefined): number | null {
  if (renews === undefined) return plan.lastPackage;
  if (!plan.packageSize) refuse('not_for_plan_type', { field: 'renews' });
  if (renews) return null;
  return plan.lastPackage ?? packagesBegun(plan.countedLessons, plan.packageSize);
}

export async function updatePlan(
  context: MemberContext,
  { id, label, amountKurus, renews }: Parsed<'updatePlan'>,
): Promise<Plan> {
  const plan = await findPlan(context, id);
  const hasNewPrice = amountKurus !== undefined && amountKurus !== plan.amountKurus;
  if (plan.endedOn && (hasNewPrice || renews !== undefined)) refuse('plan_ended');
  if (hasNewPrice && plan.type === 'fixed') refuse('fixed_price_issued', { field: 'amountKurus' });
  const lastPackage = lastPackageOf(plan, renews);
  if (renews) await checkPlanMayRun(context, plan);

  // A month that has begun costs the old price, even if the sweep has not reached it yet.
  await billPlans(context, [id]);
  const firstMonthKurus =
    plan.firstMonthKurus && Math.min(plan.firstMonthKurus, amountKurus ?? plan.amountKurus);
  await context.db
    .update(plans)
    .set({ label, amountKurus, firstMonthKurus, lastPackage })
    .where(eq(plans.id, id));
  await billPlans(context, [id]);
  return readPlan(context, id);
}

export async function endPlan(context: MemberContext, { id }: Parsed<'endPlan'>): Promise<Plan> {
  await findPlan(context, id);
  await endPlansWhere(context, eq(plans.id, id));
  return readPlan(context, id);
}

/** The months in between are not charged. Instalments voided by the student's leaving come back. */
export async function resumePlan(
  context: MemberContext,
  { id }: Parsed<'resumePlan'>,
): Promise<Plan> {
  const { db, today } = context;
  const plan = await findPlan(context, id);
  if (!plan.endedOn) return readPlan(context, id);
  await checkPlanMayRun(context, plan);

  const nextMonthOn = plan.type === 'monthly' ? firstDayOf(monthOf(today)) : null;
  await db.update(plans).set({ endedOn: null, nextMonthOn }).where(eq(plans.id, id));
  await db
    .update(charges)
    .set({ voidCause: 'not_owed' })
    .where(and(eq(charges.planId, id), eq(charges.voidCause, 'student_left')));
  await billPlans(context, [id]);
  return readPlan(context, id);
}

/** Frees the months that `removed` charged, and bills those that a later plan had to skip. */
async function releaseMonths(context: MemberContext, removed: FoundPlan): Promise<void> {
  const { db, today } = context;
  if (removed.type !== 'monthly' || !removed.groupId) return;
  const released = await db
    .update(charges)
    .set({ monthlyGroupId: null })
    .where(eq(charges.planId, removed.id))
    .returning({ key: charges.key });
  const successors = await db
    .select()
    .from(plans)
    .where(
      and(
        eq(plans.studentId, removed.studentId),
        eq(plans.groupId, removed.groupId),
        eq(plans.removed, false),
        gte(plans.createdAt, removed.createdAt),
      ),
    )
    .orderBy(desc(plans.createdAt));
  const owed = successors.flatMap((plan) =>
    chargesOwed(plan, { lessons: [], today: plan.endedOn ?? today })
      .filter((charge) => released.some(({ key }) => key === charge.key))
      .map((charge) => ({ ...charge, planId: plan.id })),
  );
  await writeDifference(context, owed, []);
}

/** Leaves things as if the plan had never been made, and whatever was paid under it as credit. */
export async function removePlan(
  context: MemberContext,
  { id }: Parsed<'removePlan'>,
): Promise<Answer<'removePlan'>> {
  const { db, scope, today } = context;
  const plan = await findPlan(context, id);
  const standing = await db
    .select({ id: charges.id, branchId: charges.branchId })
    .from(charges)
    .where(and(eq(charges.planId, id), isDue));
  if (standing.some((charge) => !scope.branchIds.includes(charge.branchId))) {
    refuse('money_in_other_branch');
  }
  const standingIds = standing.map((charge) => charge.id);
  await voidCharges(context, standingIds, 'plan_removed');
  await db
    .update(placePlans)
    .set({ planId: null, uncovered: false })
    .where(eq(placePlans.planId, id));
  await db
    .update(plans)
    .set({ removed: true, endedOn: today, nextMonthOn: null })
    .where(eq(plans.id, id));
  await releaseMonths(context, plan);
  return {};
}
