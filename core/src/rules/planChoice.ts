import type { LocalDate } from './dates';

export interface PlanOnOffer {
  id: string;
  groupId: string | null;
  madeOn: LocalDate;
  endedOn: LocalDate | null;
  /** A package that does not renew and has no lesson left. */
  usedUp: boolean;
}

export interface PlaceToSettle {
  date: LocalDate;
  groupId: string | null;
  chosenPlanId: string | null;
  /** For a make-up: the plan of the lesson that it replaces. */
  replacedPlanId: string | null;
}

/** Where one plan has followed another, a lesson belongs to the one that ran on its day. */
function runningOn(date: LocalDate, fitting: PlanOnOffer[]): PlanOnOffer[] {
  const ranThen = fitting.filter((plan) => plan.madeOn <= date && plan.endedOn !== date);
  if (ranThen.some((plan) => plan.endedOn)) return ranThen;
  const running = fitting.filter((plan) => !plan.endedOn);
  return running.length > 0 ? running : fitting;
}

/** The plan that pays for a place: the chosen one if it is live, else the only live one that fits. */
export function settlePlan(place: PlaceToSettle, plans: readonly PlanOnOffer[]): string | null {
  if (place.replacedPlanId) return place.replacedPlanId;
  const fitting = plans.filter(
    (plan) =>
      plan.groupId === place.groupId && !plan.usedUp && place.date <= (plan.endedOn ?? place.date),
  );
  if (fitting.some((plan) => plan.id === place.chosenPlanId)) return place.chosenPlanId;
  const [only, another] = runningOn(place.date, fitting);
  return only && !another ? only.id : null;
}
