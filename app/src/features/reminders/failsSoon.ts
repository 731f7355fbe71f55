import type { SmsLog } from '@kursiva/core/contract/messages';
import { call } from '@/api/client';

const WAITS_MS = [1_000, 2_000, 5_000];

/** Follows messages that were just queued for a few seconds, and tells whether one has failed. */
export async function failsSoon(queued: SmsLog[]): Promise<boolean> {
  for (const waitMs of WAITS_MS) {
    await new Promise((resolve) => setTimeout(resolve, waitMs));
    const log = await call('listSms', {});
    if (!log.ok) return false;
    const statuses = log.answer.items
      .filter((sms) => queued.some(({ id }) => id === sms.id))
      .map((sms) => sms.status);
    if (!statuses.includes('queued')) return statuses.includes('failed');
  }
  return false;
}
