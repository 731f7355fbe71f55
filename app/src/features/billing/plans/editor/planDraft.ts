import type { Plan } from '@kursiva/core/contract/plans';
import type { LocalDate } from '@kursiva/core/rules/dates';
import type { PlanType } from '@kursiva/core/rules/pricing';
import type { Draft } from '@/components/form';

/** What becomes of a private plan that the student already has. */
export const OTHER_PLAN_CHOICES = ['keeps_lessons', 'ends', 'undecided'] as const;

export interface PlanValues {
  studentId: string;
  type: PlanType;
  /** Empty for private lessons. */
  groupId: string;
  amountKurus: string;
  packageSize: number;
  instalments: number;
  firstDue: LocalDate;
  firstMonthKurus: string;
  label: string;
  otherPlan: (typeof OTHER_PLAN_CHOICES)[number];
}

const USUAL_PACKAGE = 8;

export const blankPlan = (studentId: string, groupId = '', today: LocalDate): PlanValues => ({
  studentId,
  type: groupId ? 'monthly' : 'hourly',
  groupId,
  amountKurus: '',
  packageSize: USUAL_PACKAGE,
  instalments: 1,
  firstDue: today,
  firstMonthKurus: '',
  label: '',
  otherPlan: 'keeps_lessons',
});

/** The one live plan that pays for the same lessons as the new one would. */
export function otherPlanAmong(
  plans: readonly Plan[],
  { type, groupId }: Partial<PlanValues>,
): Plan | undefined {
  if (type === 'monthly' && !groupId) return undefined;
  const [only, another] = plans.filter((plan) => plan.live && (plan.groupId ?? '') === groupId);
  return another ? undefined : only;
}

/** The form keeps what was typed for every type; only the chosen type's fields are sent. */
export function planDraft(
  values: Partial<PlanValues>,
  plans: readonly Plan[],
): Draft<'createPlan'> {
  const { groupId, packageSize, instalments, firstMonthKurus, otherPlan, ...common } = values;
  // A group has one plan at a time, so there is nothing to choose.
  const fate = groupId ? 'ends' : otherPlan;
  return {
    ...common,
    groupId: groupId || null,
    otherPlan: otherPlanAmong(plans, values) && fate !== 'undecided' ? fate : undefined,
    ...(values.type === 'package' && { packageSize }),
    ...(values.type === 'fixed' && { instalments }),
    ...(values.type === 'monthly' && { firstMonthKurus }),
  };
}
