import type { LocalDate } from '@kursiva/core/rules/dates';
import type { PlanType } from '@kursiva/core/rules/pricing';
import type { Draft } from '@/components/form';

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
});

/** The form keeps what was typed for every type; only the chosen type's fields are sent. */
export function planDraft(values: Partial<PlanValues>): Draft<'createPlan'> {
  const { groupId, packageSize, instalments, firstMonthKurus, ...common } = values;
  return {
    ...common,
    groupId: groupId || null,
    ...(values.type === 'package' && { packageSize }),
    ...(values.type === 'fixed' && { instalments }),
    ...(values.type === 'monthly' && { firstMonthKurus }),
  };
}
