import { eq } from 'drizzle-orm';
import { inInstitution, type Services } from '../../../context';
import { cardOrders } from '../../../db/tables/cardPayments';
import type { CardResult } from '../../../ports/cardGateway';
import { failPayment, postPayment } from '../postPayment';
import type { OrderRow } from './orders';

/** Takes a verified result, however often and in whatever order it comes. Only success is final. */
export async function recordResult(
  services: Services,
  order: OrderRow,
  result: CardResult,
): Promise<void> {
  const isPaid = result.status === 'succeeded' && result.chargedKurus >= order.amountKurus;
  if (result.status === 'succeeded' && !isPaid) {
    services.log.error(
      { orderId: order.id, amountKurus: order.amountKurus, chargedKurus: result.chargedKurus },
      'the gateway charged less than the order, so the payment does not count',
    );
  }
  await inInstitution(services, order.institutionId, async (context) => {
    if (isPaid) await postPayment(context, order.paymentId, result.reference);
    else await failPayment(context, order.paymentId);
    await context.db
      .update(cardOrders)
      .set({ page: null, ...(isPaid && { askAt: null }) })
      .where(eq(cardOrders.id, order.id));
  });
}
