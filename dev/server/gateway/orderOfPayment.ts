import type { Services } from '@kursiva/server/context';
import { found } from '@kursiva/server/db/queries';
import { addressesOf } from '@kursiva/server/features/payments/card/orders';
import type { BankOrder, TestBank } from './TestBank';

/** The bank's order for one of Kursiva's payments, rebuilt if a restart has made the bank forget it. */
export async function orderOfPayment(
  { db, settings }: Services,
  bank: TestBank,
  paymentId: string,
): Promise<BankOrder> {
  const { rows } = await db.$client.query(
    `select stored.id, institution_id as "institutionId", amount_kurus, stored.created_at, name, language
    from card_orders stored join institutions on institutions.id = institution_id where payment_id = $1`,
    [paymentId],
  );
  const stored = found(rows);
  const order = bank.orders.get(stored.id) ?? {
    ...addressesOf(settings, stored),
    orderId: stored.id,
    institutionId: stored.institutionId,
    institutionName: stored.name,
    language: stored.language,
    amountKurus: Number(stored.amount_kurus),
    placedAt: stored.created_at,
    payer: { id: '', name: '', phone: null, ip: '' },
  };
  bank.orders.set(stored.id, order);
  return order;
}
