import type { Parsed } from '@kursiva/core/contract';
import type { Payment } from '@kursiva/core/contract/payments';
import type { MemberContext } from '../../context';
import { refuse } from '../../http/refuse';
import { findPayableCharges } from './findPayableCharges';
import { storePayment } from './openPayment';
import { placeOnCharges } from './postPayment';
import { getPayment } from './readPayments';

export async function createPayment(
  context: MemberContext,
  { chargeIds, amountKurus, method }: Parsed<'createPayment'>,
): Promise<Payment> {
  const { charges, remainingKurus } = await findPayableCharges(context, chargeIds);
  if (amountKurus > remainingKurus) {
    refuse('more_than_owed', { field: 'amountKurus', remainingKurus });
  }
  const payment = await storePayment(context, { charges, amountKurus, method }, 'succeeded');
  await placeOnCharges(context, payment, charges);
  return getPayment(context, payment);
}
