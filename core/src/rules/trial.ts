import { DAY_MS } from './dates';

export const INSTITUTION_STATUSES = ['trial', 'active', 'expired'] as const;
export type InstitutionStatus = (typeof INSTITUTION_STATUSES)[number];

/** Expiry is worked out from the clock, so it needs no job and an extension undoes it. */
export function institutionStatus(
  institution: { activated: boolean; trialEndsAt: Date },
  now: Date,
): InstitutionStatus {
  if (institution.activated) return 'active';
  return now < institution.trialEndsAt ? 'trial' : 'expired';
}

/** A day that has begun counts as a whole one. */
export function trialDaysLeft(trialEndsAt: Date, now: Date): number {
  return Math.max(0, Math.ceil((trialEndsAt.getTime() - now.getTime()) / DAY_MS));
}
