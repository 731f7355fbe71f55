import type { Answer, Parsed } from '@kursiva/core/contract';
import type { Plan } from '@kursiva/core/contract/plans';
import { firstDayOf, monthOf, plusMonths } from '@kursiva/core/rules/dates';
import { chargesOwed, type PlanTerms } from '@kursiva/core/rules/pricing';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { findEnrolledStudent, findGroup } from '../../../db/lookups';
import { found } from '../../../db/queries';
import { charges, plans } from '../../../db/tables/billing';
import { groupMembers } from '../../../db/tables/groups';
import { refuse } from '../../../http/refuse';
import { billPlans } from '../billPlans';
import { keepPlannedLessons } from '../choosePlan';
import { endPlansWhere } from '../endPlans';
import { isLive } from '../planSql';
import { readPlan } from './readPlans';

const MOST_MONTHS_BACK = 36;
const LATER_MONTHS_PREVIEWED = 2;

const areLiveFor = (studentId: string, groupId?: string | null) =>
  and(
    eq(plans.studentId, studentId),
    groupId ? eq(plans.groupId, groupId) : isNull(plans.groupId),
    isLive,
  );

/** A plan runs only for an enrolled student, and a group's only for a member who has no other. */
export async function checkPlanMayRun(
  context: MemberContext,
  {
    id,
    studentId,
    groupId,
    otherPlan,
  }: Pick<Parsed<'createPlan'>, 'studentId' | 'groupId' | 'otherPlan'> & { id?: string },
): Promise<void> {
  const { db } = context;
  await findEnrolledStudent(context, studentId);
  if (!groupId) return;
  await findGroup(context, groupId);
  const seats = await db.$count(
    groupMembers,
    and(eq(groupMembers.groupId, groupId), eq(groupMembers.studentId, studentId)),
  );
  if (seats === 0) refuse('plan_needs_membership', { field: 'groupId' });
  if (otherPlan === 'ends') return;
  const others = await db.$count(
    plans,
    and(areLiveFor(studentId, groupId), id ? ne(plans.id, id) : undefined),
  );
  if (others > 0) refuse('group_has_plan', { field: 'groupId' });
}

async function checkTerms(context: MemberContext, input: Parsed<'createPlan'>): Promise<PlanTerms> {
  await checkPlanMayRun(context, input);
  if (input.type === 'monthly' && input.firstDue < plusMonths(context.today, -MOST_MONTHS_BACK)) {
    refuse('first_due_too_old', { field: 'firstDue', limit: MOST_MONTHS_BACK });
  }
  const { packageSize = null, firstMonthKurus = null } = input;
  return { ...input, packageSize, firstMonthKurus, lastPackage: null };
}

export async function previewPlan(
  context: MemberContext,
  input: Parsed<'previewPlan'>,
): Promise<Answer<'previewPlan'>> {
  const { db, today } = context;
  const terms = await checkTerms(context, input);
  const chargedMonths = input.groupId
    ? await db
        .select({ key: charges.key })
        .from(charges)
        .where(
          and(eq(charges.studentId, input.studentId), eq(charges.monthlyGroupId, input.groupId)),
        )
    : [];
  const until = plusMonths(terms.firstDue > today ? terms.firstDue : today, LATER_MONTHS_PREVIEWED);
  return {
    charges: chargesOwed(terms, { lessons: [], today: until })
      .filter((charge) => !chargedMonths.some(({ key }) => key === charge.key))
      .map(({ key, ...charge }) => ({
        ...charge,
        later: charge.origin.kind === 'month' && charge.origin.month > monthOf(today),
      })),
  };
}

async function makeRoom(
  context: MemberContext,
  { studentId, groupId, otherPlan }: Parsed<'createPlan'>,
): Promise<void> {
  const areOthers = areLiveFor(studentId, groupId);
  if (otherPlan === 'ends') await endPlansWhere(context, areOthers);
  if (otherPlan !== 'keeps_lessons') return;
  const [only, another] = await context.db.select().from(plans).where(areOthers);
  if (only && !another) await keepPlannedLessons(context, only);
}

export async function createPlan(
  context: MemberContext,
  input: Parsed<'createPlan'>,
): Promise<Plan> {
  await checkTerms(context, input);
  await makeRoom(context, input);
  const created = await context.db
    .insert(plans)
    .values({
      ...input,
      institutionId: context.institution.id,
      nextMonthOn: input.type === 'monthly' ? firstDayOf(monthOf(input.firstDue)) : null,
      createdAt: context.now,
    })
    .returning({ id: plans.id });
  const { id } = found(created);
  await billPlans(context, [id]);
  return readPlan(context, id);
}
