import { trialDaysLeft } from '@kursiva/core/rules/trial';
import { useTick } from './clock';
import { membershipOf, useSession } from './session';

/** 0 once the trial has ended, and undefined where there is no trial. */
export function useTrialDaysLeft(): number | undefined {
  const institution = useSession((session) => membershipOf(session)?.institution);
  return useTick(({ nowMs }) => {
    if (!institution || institution.status === 'active') return undefined;
    if (institution.status === 'expired') return 0;
    return trialDaysLeft(new Date(institution.trialEndsAt), new Date(nowMs));
  });
}

export const useTrialEnded = (): boolean => useTrialDaysLeft() === 0;
