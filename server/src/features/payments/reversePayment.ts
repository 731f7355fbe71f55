import type { Parsed } from '@kursiva/core/contract';
import type { Payment } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { chargeEvents } from '../../db/tables/billing';
import { paymentParts, payments } from '../../db/tables/payments';
import { refuse } from '../../http/refuse';
import { takeMoneyOff } from '../billing/moveMoney';
import { retractPayment } from '../messages/announcePayment';
import { getPayment } from './readPayments';

/** Undoes all of a payment: what is on charges, wherever it has gone since, and what is credit. */
export async function reversePayment(
  context: MemberContext,
  { id, reason }: Parsed<'reversePayment'>,
): Promise<Payment> {
  const { db, now, userId } = context;
  const payment = await getPayment(context, { id });
  if (payment.status !== 'succeeded') refuse('payment_not_received');
  if (payment.reversal) refuse('already_reversed');

  const itsParts = eq(paymentParts.paymentId, id);
  const parts = await db.select({ id: paymentParts.id }).from(paymentParts).where(itsParts);
  if (parts.length > payment.parts.length) refuse('money_in_other_branch');
  const paidBackKurus = sumKurus(payment.parts, (part) => part.paidBackKurus);
  if (paidBackKurus > 0) refuse('payment_paid_back', { paidBackKurus });

  const partIds = parts.map((part) => part.id);
  await takeMoneyOff(context, 'reversed', isAnyOf(chargeEvents.partId, partIds));
  await db.update(paymentParts).set({ creditKurus: 0, reversed: true }).where(itsParts);
  await db
    .update(payments)
    .set({ reversedAt: now, reversedBy: userId, reversalReason: reason })
    .where(eq(payments.id, id));
  await retractPayment(context, id);
  return getPayment(context, { id });
}
