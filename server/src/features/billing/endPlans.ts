import type { LeavingSummary } from '@kursiva/core/contract/students';
import { sumKurus } from '@kursiva/core/rules/money';
import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { charges, plans } from '../../db/tables/billing';
import { billPlans } from './billPlans';
import { isDue, isUnpaid, remainingKurus } from './moneySql';
import { voidCharges } from './voidCharges';

/** Ends plans today. A renewal that is not yet due, and that no lesson has begun, becomes void. */
export async function endPlansWhere(
  context: InstitutionContext,
  where: SQL | undefined,
): Promise<number> {
  const { db, today } = context;
  const running = await db
    .select({ id: plans.id, type: plans.type })
    .from(plans)
    .where(and(eq(plans.institutionId, context.institution.id), isNull(plans.endedOn), where));
  if (running.length === 0) return 0;
  const planIds = running.map((plan) => plan.id);
  const monthlyIds = running.filter((plan) => plan.type === 'monthly').map((plan) => plan.id);

  // A month that has begun is owed even if the sweep has not reached it yet.
  await billPlans(context, monthlyIds);
  await db
    .update(plans)
    .set({ endedOn: today, nextMonthOn: null })
    .where(isAnyOf(plans.id, planIds));
  await billPlans(context, planIds);
  return running.length;
}

interface Leaving {
  studentId: string;
  /** Leaves only this group, which ends only its plan. */
  groupId?: string;
  voidInstalmentsNotDue?: boolean;
}

type LeavingMoney = Pick<
  LeavingSummary,
  'plansEnded' | 'arrearsKurus' | 'instalmentsNotDue' | 'instalmentsNotDueKurus'
>;

export async function endPlans(
  context: MemberContext,
  { studentId, groupId, voidInstalmentsNotDue }: Leaving,
): Promise<LeavingMoney> {
  const { db, scope } = context;
  const areEnding = and(
    eq(plans.studentId, studentId),
    groupId ? eq(plans.groupId, groupId) : undefined,
  );
  const plansEnded = await endPlansWhere(context, areEnding);
  const endingIds = db.select({ id: plans.id }).from(plans).where(areEnding);
  const isFutureInstalment = sql<boolean>`(
    ${charges.origin} ->> 'kind' = 'instalment' and ${charges.dueDate} > ${context.today})`;
  // An instalment paid in advance is included: voiding it turns its money into credit.
  const affected = await db
    .select({ id: charges.id, remainingKurus, isFutureInstalment })
    .from(charges)
    .where(
      and(
        visibleMoney(scope, charges),
        groupId ? inArray(charges.planId, endingIds) : eq(charges.studentId, studentId),
        or(isUnpaid, and(isDue, isFutureInstalment)),
      ),
    );
  const notDue = affected.filter((charge) => charge.isFutureInstalment);
  const notDueIds = notDue.map((charge) => charge.id);
  if (voidInstalmentsNotDue) await voidCharges(context, notDueIds, 'student_left');

  const instalmentsNotDueKurus = sumKurus(notDue, (charge) => charge.remainingKurus);
  return {
    plansEnded,
    arrearsKurus: sumKurus(affected, (charge) => charge.remainingKurus) - instalmentsNotDueKurus,
    instalmentsNotDue: notDue.length,
    instalmentsNotDueKurus,
  };
}
