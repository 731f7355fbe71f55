import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { firstSendingTime } from '@kursiva/core/rules/sendingWindow';
import type { Zone } from '@kursiva/core/rules/zone';
import { eq, lt, lte } from 'drizzle-orm';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import { inInstitution, type Services } from '../../../context';
import { smsMessages } from '../../../db/tables/messages';
import type { SmsOutcome, SmsSender } from '../../../ports/sms';
import { claimDueSms, type ClaimedSms } from './claimSms';

const PATIENCE_MS = 30_000;
/** A run then leaves the rest to the next sweep, so that a slow provider cannot fill the worker. */
const LONGEST_RUN_MS = 45_000;
const RETRY_AFTER_MS = 30 * MINUTE_MS;
/** A claim this old belongs to a server that stopped while sending. */
const ABANDONED_AFTER_MS = 5 * MINUTE_MS;

async function send({ log }: Services, sender: SmsSender, sms: ClaimedSms): Promise<SmsOutcome> {
  try {
    const sending = sender.send({ id: sms.id, to: sms.phone, text: sms.text, isSignInCode: false });
    return await pTimeout(sending, { milliseconds: PATIENCE_MS });
  } catch (error) {
    log.warn({ err: error, smsId: sms.id }, 'the SMS provider gave no answer');
    return 'unknown';
  }
}

/** A manual reminder has no retry: its failure frees the button, and staff send it again. */
function retryTime(sms: ClaimedSms, now: Date, zone: Zone): Date | null {
  if (sms.tries > 1 || sms.topic === 'manual_reminder') return null;
  const time = firstSendingTime(new Date(now.getTime() + RETRY_AFTER_MS), zone);
  return time < sms.expiresAt ? time : null;
}

async function record({ db, clock }: Services, zone: Zone, sms: ClaimedSms, outcome: SmsOutcome) {
  const now = clock.now();
  await db
    .update(smsMessages)
    .set({
      claimedAt: null,
      nextTryAt: outcome === 'rejected' ? retryTime(sms, now, zone) : null,
      ...(outcome === 'accepted'
        ? { status: 'sent', failure: null, sentAt: now }
        : { status: 'failed', failure: outcome }),
    })
    .where(eq(smsMessages.id, sms.id));
}

/** Sends what is due at one institution. No connection is held while the provider works. */
export async function deliverSms(
  services: Services,
  institutionId: string,
  timeUp = AbortSignal.timeout(LONGEST_RUN_MS),
): Promise<void> {
  const sender = services.sms;
  while (sender && !timeUp.aborted) {
    const { zone, batch } = await inInstitution(services, institutionId, async (context) => ({
      zone: context.zone,
      batch: await claimDueSms(context),
    }));
    if (!batch) return;
    await pMap(
      batch,
      async (sms) => record(services, zone, sms, await send(services, sender, sms)),
      {
        stopOnError: false,
      },
    );
  }
}

/** The sweep's last step: retries, messages that waited for the morning, and any the worker missed. */
export async function deliverDueSms(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  await db
    .update(smsMessages)
    .set({ status: 'failed', failure: 'unknown', claimedAt: null })
    .where(lt(smsMessages.claimedAt, new Date(now.getTime() - ABANDONED_AFTER_MS)));
  const waiting = await db
    .selectDistinct({ institutionId: smsMessages.institutionId })
    .from(smsMessages)
    .where(lte(smsMessages.nextTryAt, now));
  const timeUp = AbortSignal.timeout(LONGEST_RUN_MS);
  await pMap(waiting, ({ institutionId }) => deliverSms(services, institutionId, timeUp), {
    concurrency: 3,
    stopOnError: false,
  });
}
