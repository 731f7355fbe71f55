import { and, eq } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { smsUsage } from '../../../db/tables/messages';

export async function loadSmsAllowance({ db, services, institution, today }: InstitutionContext) {
  const { SMS_DAILY_CAP, SMS_TRIAL_DAILY_CAP } = services.settings;
  const [usage] = await db
    .select()
    .from(smsUsage)
    .where(and(eq(smsUsage.institutionId, institution.id), eq(smsUsage.day, today)));
  return {
    sentToday: usage?.sent ?? 0,
    dailyCap: institution.activated ? SMS_DAILY_CAP : SMS_TRIAL_DAILY_CAP,
  };
}

/** Counts one message against today's cap, if there is room. The institution's lock keeps it exact. */
export async function takeFromAllowance(context: InstitutionContext): Promise<boolean> {
  const { sentToday, dailyCap } = await loadSmsAllowance(context);
  if (sentToday >= dailyCap) return false;
  const usage = { day: context.today, sent: sentToday + 1 };
  await context.db
    .insert(smsUsage)
    .values({ institutionId: context.institution.id, ...usage })
    .onConflictDoUpdate({ target: smsUsage.institutionId, set: usage });
  return true;
}
