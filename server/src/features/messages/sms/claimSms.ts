import type { SmsFailure } from '@kursiva/core/contract/messages';
import { institutionStatus } from '@kursiva/core/rules/trial';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { smsMessages } from '../../../db/tables/messages';
import type { SmsRow } from './queueSms';
import { takeFromAllowance } from './dailyCap';
import { redraftSms } from './redraftSms';
import { withdrawSms } from './withdrawSms';

/** Sent side by side. A crash can lose no more than these, and repeats none. */
const BATCH_SIZE = 5;

export interface ClaimedSms extends SmsRow {
  text: string;
}

async function claim(context: InstitutionContext, sms: SmsRow): Promise<ClaimedSms | undefined> {
  const { db, institution, now } = context;
  const thisSms = eq(smsMessages.id, sms.id);
  const store = async (changes: Partial<Omit<SmsRow, 'position'>>) =>
    void (await db.update(smsMessages).set(changes).where(thisSms));
  const giveUp = (failure: SmsFailure) =>
    store({ status: 'failed', failure: sms.failure ?? failure, nextTryAt: null });

  const hasExpired = institutionStatus(institution, now) === 'expired';
  const draft = hasExpired ? undefined : await redraftSms(context, sms);
  if (!draft) return void (await withdrawSms(db, thisSms));
  if (draft.nextTryAt >= sms.expiresAt) return giveUp('too_late');
  if (draft.nextTryAt > now) return store({ nextTryAt: draft.nextTryAt });
  if (!(await takeFromAllowance(context))) return giveUp('daily_cap');

  const { phone, kind, body, branchIds, studentIds, secretText } = draft;
  const changes = { phone, kind, body, branchIds, studentIds, tries: sms.tries + 1 };
  await store({ ...changes, nextTryAt: null, claimedAt: now });
  return { ...sms, ...changes, text: secretText ?? body };
}

/**
 * Checks the next due messages once more, and takes those still worth sending off the queue. The
 * institution's lock gives each to one server only. Nothing comes back once none is due.
 */
export async function claimDueSms(context: InstitutionContext): Promise<ClaimedSms[] | undefined> {
  const { db, institution, now } = context;
  const nobodyIsWaiting = sql`${smsMessages.topic} in ('upcoming', 'automatic_reminder')`;
  const due = await db
    .select()
    .from(smsMessages)
    .where(and(eq(smsMessages.institutionId, institution.id), lte(smsMessages.nextTryAt, now)))
    .orderBy(nobodyIsWaiting, smsMessages.position)
    .limit(BATCH_SIZE);
  if (due.length === 0) return undefined;
  const claimed = [];
  for (const sms of due) claimed.push(await claim(context, sms));
  return claimed.filter((sms) => sms !== undefined);
}
