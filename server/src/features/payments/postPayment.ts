import { allocate } from '@kursiva/core/rules/allocation';
import { and, eq, ne } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { charges } from '../../db/tables/billing';
import { paymentParts, payments } from '../../db/tables/payments';
import { isUnpaid } from '../billing/moneySql';
import { moveMoney } from '../billing/moveMoney';
import { announcePayment } from '../messages/announcePayment';
import { selectOwing, type PayableCharge } from './findPayableCharges';
import type { StoredPayment } from './openPayment';

/** Puts each part on the charges that it was made for. What they no longer owe stays credit. */
export async function placeOnCharges(
  context: InstitutionContext,
  payment: StoredPayment,
  owing: readonly PayableCharge[],
): Promise<void> {
  const moves = payment.parts.flatMap((part) =>
    allocate(
      [{ id: part.id, creditKurus: part.amountKurus }],
      owing.filter((charge) => part.chargeIds.includes(charge.id)),
    ),
  );
  await moveMoney(context, 'paid', moves);
  await announcePayment(context, payment);
}

const isUnsettled = ({ institution }: InstitutionContext, paymentId: string) =>
  and(
    eq(payments.id, paymentId),
    eq(payments.institutionId, institution.id),
    ne(payments.status, 'succeeded'),
  );

/** Records that an opened payment's money has arrived. Success is final: a repeat does nothing. */
export async function postPayment(
  context: InstitutionContext,
  paymentId: string,
  gatewayRef?: string,
): Promise<void> {
  const { db, now, today } = context;
  const [payment] = await db
    .update(payments)
    .set({ status: 'succeeded', receivedAt: now, gatewayRef })
    .where(isUnsettled(context, paymentId))
    .returning({ id: payments.id, method: payments.method });
  if (!payment) return;

  const parts = await db
    .update(paymentParts)
    .set({ receivedOn: today, creditKurus: paymentParts.amountKurus })
    .where(eq(paymentParts.paymentId, paymentId))
    .returning();
  const chargeIds = parts.flatMap((part) => part.chargeIds);
  const owing = await selectOwing(context, and(isAnyOf(charges.id, chargeIds), isUnpaid));
  await placeOnCharges(context, { ...payment, parts }, owing);
}

/** Leaves the charges as they are. A success may still follow. */
export async function failPayment(context: InstitutionContext, paymentId: string): Promise<void> {
  await context.db
    .update(payments)
    .set({ status: 'failed' })
    .where(isUnsettled(context, paymentId));
}
