import { MINUTE_MS, type LocalDate } from '@kursiva/core/rules/dates';
import { sweep } from '@kursiva/server/sweep';
import type { Caller } from '../caller';
import { orderOfPayment } from '../server/gateway/orderOfPayment';
import type { DevServer } from '../server/startDevServer';

/** Adds a charge with one declined and one successful card payment. */
export async function addRetriedCardPayment(
  { services, clock, bank }: DevServer,
  { owner, parent }: Record<'owner' | 'parent', Caller>,
  studentId: string,
  dueDate: LocalDate,
): Promise<void> {
  const charge = await owner.call('createCharge', {
    studentId,
    description: 'Konser katılımı',
    amountKurus: 75_000,
    dueDate,
  });
  for (const result of ['failed', 'succeeded'] as const) {
    const { paymentId } = await parent.call('startCardPayment', { chargeIds: [charge.id] });
    bank.decide(await orderOfPayment(services, bank, paymentId), result);
    clock.advance(2 * MINUTE_MS);
  }
}

/** Sends a reminder that the SMS provider rejects on both attempts. */
export async function addFailedReminder(
  { services, clock, outbox }: DevServer,
  owner: Caller,
): Promise<void> {
  const overdue = await owner.call('listCharges', { status: 'overdue' });
  const charge = overdue.items.findLast(({ reminderBlock }) => !reminderBlock);
  if (!charge) return;
  outbox.smsOutcome = 'rejected';
  await owner.call('sendReminder', { id: charge.id });
  await sweep(services);
  // A rejected message is retried once, after 30 minutes.
  clock.advance(31 * MINUTE_MS);
  await sweep(services);
  outbox.smsOutcome = 'accepted';
}
