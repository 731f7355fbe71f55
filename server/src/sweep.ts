import type { Services } from './context';
import { forgetExpiredSignIns } from './features/access/signIn';
import { billMonths } from './features/billing/billMonths';
import { resealDocuments } from './features/documents/resealDocuments';
import { deliverDueSms } from './features/messages/sms/deliverSms';
import { askAboutOpenOrders } from './features/payments/card/askAboutOpenOrders';
import { sweepReminders } from './features/reminders/sweepReminders';
import { forgetOldAnswers } from './http/idempotency';

const STEPS: ((services: Services) => Promise<void>)[] = [
  billMonths,
  forgetOldAnswers,
  forgetExpiredSignIns,
  resealDocuments,
  askAboutOpenOrders,
  sweepReminders,
  deliverDueSms,
];

/**
 * Does whatever the clock says is due. Running it again, or on several servers at once, does
 * nothing twice. A step that fails holds up no other.
 */
export async function sweep(services: Services): Promise<void> {
  const failures: unknown[] = [];
  for (const step of STEPS) await step(services).catch((error: unknown) => failures.push(error));
  if (failures.length > 0)
    throw new AggregateError(failures, 'The sweep failed', { cause: failures[0] });
}
