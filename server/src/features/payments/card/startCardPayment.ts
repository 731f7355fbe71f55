import type { Answer, Parsed } from '@kursiva/core/contract';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import pTimeout from 'p-timeout';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { cardOrders } from '../../../db/tables/cardPayments';
import { parents } from '../../../db/tables/students';
import { refuse } from '../../../http/refuse';
import type { CardGateway, CardOrder } from '../../../ports/cardGateway';
import { findPayableCharges } from '../findPayableCharges';
import { openPayment } from '../openPayment';
import { addressesOf, GATEWAY_PATIENCE } from './orders';

type Request = Parsed<'startCardPayment'>;

async function findOwed(context: MemberContext, chargeIds: string[], expectedKurus?: number) {
  const owed = await findPayableCharges(context, chargeIds);
  const { remainingKurus } = owed;
  if (remainingKurus !== (expectedKurus ?? remainingKurus))
    refuse('card_total_changed', { remainingKurus });
  return owed;
}

async function describePayer(
  { db, scope, address }: MemberContext,
  { payerFields }: CardGateway,
  request: Request,
): Promise<CardOrder['payer']> {
  const missing = payerFields.filter((field) => !request[field]);
  if (missing.length > 0) {
    refuse('invalid_input', {
      fields: Object.fromEntries(missing.map((field) => [field, { code: 'required' }])),
    });
  }
  const parent = found(
    await db
      .select({ id: parents.id, name: parents.name, phone: parents.phone })
      .from(parents)
      .where(sql`${parents.id} = ${scope.personId}`),
  );
  const details = Object.fromEntries(payerFields.map((field) => [field, request[field]]));
  return { ...details, ...parent, ip: address };
}

async function placeOrder({ services }: MemberContext, gateway: CardGateway, order: CardOrder) {
  try {
    return await pTimeout(gateway.start(order), GATEWAY_PATIENCE);
  } catch (error) {
    services.log.warn({ err: error, orderId: order.orderId }, 'the card gateway took no order');
    return refuse('gateway_unavailable');
  }
}

/**
 * The gateway is called before the transaction. An order that then fails to be stored is harmless:
 * nobody has been given its page.
 */
export async function prepareCardPayment(context: MemberContext, request: Request) {
  const { services, institution } = context;
  const { chargeIds, expectedKurus, returnTo } = request;
  const { remainingKurus: amountKurus } = await findOwed(context, chargeIds, expectedKurus);
  const gateway = services.cardGateway?.(institution.id) ?? refuse('card_not_set_up');

  const order = {
    id: randomBytes(10).toString('hex').toUpperCase(),
    institutionId: institution.id,
  };
  const { handOffUrl, ...callbacks } = addressesOf(services.settings, order);
  const { page, token } = await placeOrder(context, gateway, {
    orderId: order.id,
    amountKurus,
    institutionName: institution.name,
    language: institution.language,
    payer: await describePayer(context, gateway, request),
    ...callbacks,
  });

  return async (locked: MemberContext): Promise<Answer<'startCardPayment'>> => {
    const { db, now } = locked;
    const { charges } = await findOwed(locked, chargeIds, amountKurus);
    const paymentId = await openPayment(locked, { charges, amountKurus, method: 'online' });
    await db.insert(cardOrders).values({
      ...order,
      paymentId,
      amountKurus,
      token,
      page,
      returnTo,
      askAt: now,
      createdAt: now,
    });
    return { paymentId, url: handOffUrl, amountKurus };
  };
}
