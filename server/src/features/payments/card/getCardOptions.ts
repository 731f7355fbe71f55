import type { Answer } from '@kursiva/core/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { totalOf } from '../../../db/queries';
import { visibleMoney } from '../../../db/scope';
import { cardOrders } from '../../../db/tables/cardPayments';
import { paymentParts, payments } from '../../../db/tables/payments';
import { addressesOf, livePage } from './orders';

/** The other parent's payments are listed too, so that nobody pays twice unawares. */
export async function getCardOptions(context: MemberContext): Promise<Answer<'getCardOptions'>> {
  const { db, services, scope, userId, zone, now } = context;
  const gateway = services.cardGateway?.(scope.institutionId);
  const unanswered = await db
    .select({
      order: cardOrders,
      startedBy: payments.createdBy,
      amountKurus: totalOf(paymentParts.amountKurus),
      chargeIds: sql<string[][]>`json_agg(${paymentParts.chargeIds})`,
    })
    .from(payments)
    .innerJoin(cardOrders, eq(cardOrders.paymentId, payments.id))
    .innerJoin(paymentParts, eq(paymentParts.paymentId, payments.id))
    .where(
      and(
        eq(payments.institutionId, scope.institutionId),
        sql`${payments.status} = 'initiated'`,
        visibleMoney(scope, paymentParts),
      ),
    )
    .groupBy(payments.id, cardOrders.id)
    .orderBy(desc(payments.createdAt));

  return {
    cardSetUp: !!gateway,
    payerFields: [...(gateway?.payerFields ?? [])],
    awaiting: unanswered.map(({ order, startedBy, amountKurus, chargeIds }) => ({
      paymentId: order.paymentId,
      amountKurus,
      chargeIds: chargeIds.flat(),
      createdAt: zone.momentOf(order.createdAt),
      url:
        startedBy === userId && livePage(order, now)
          ? addressesOf(services.settings, order).handOffUrl
          : null,
    })),
  };
}
