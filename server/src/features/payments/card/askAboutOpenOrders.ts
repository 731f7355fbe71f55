import { DAY_MS, MINUTE_MS } from '@kursiva/core/rules/dates';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import type { Services } from '../../../context';
import { cardOrders } from '../../../db/tables/cardPayments';
import { GATEWAY_PATIENCE, PAGE_LIFE_MS, type OrderRow } from './orders';
import { recordResult } from './recordResult';

const ASK_AGAIN_MS = 10 * MINUTE_MS;
/** The sweep then moves on. Orders are taken in random order, so each gets its turn. */
const LONGEST_RUN_MS = 20_000;

/** Nothing if the gateway is down, or is no longer handed in. */
async function query({ cardGateway, log }: Services, order: OrderRow) {
  try {
    const asking = cardGateway?.(order.institutionId)?.query({
      orderId: order.id,
      token: order.token,
    });
    return asking && (await pTimeout(asking, GATEWAY_PATIENCE));
  } catch (error) {
    log.warn({ err: error, orderId: order.id }, 'the card gateway gave no answer');
    return undefined;
  }
}

async function askAbout(services: Services, order: OrderRow): Promise<void> {
  const now = services.clock.now().getTime();
  const age = now - order.createdAt.getTime();
  const answer = await query(services, order);
  const isAbandoned = answer?.status === 'pending' && age > DAY_MS;
  const result = isAbandoned ? ({ status: 'failed' } as const) : answer;
  const isDecided = result && result.status !== 'pending';
  if (isDecided) await recordResult(services, order, result);

  // While the page lasts every sweep asks, even after a failure: the payer may try another card.
  if (age < PAGE_LIFE_MS) return;
  await services.db
    .update(cardOrders)
    .set({ page: null, askAt: isDecided ? null : new Date(now + ASK_AGAIN_MS) })
    .where(and(eq(cardOrders.id, order.id), isNotNull(cardOrders.askAt)));
}

/** A step of the sweep, for the results whose notice never came. */
export async function askAboutOpenOrders(services: Services): Promise<void> {
  const open = await services.db
    .select()
    .from(cardOrders)
    .where(lte(cardOrders.askAt, services.clock.now()))
    .orderBy(sql`random()`);
  const timeUp = AbortSignal.timeout(LONGEST_RUN_MS);
  // By institution, so that one slow gateway does not keep the others' payments waiting.
  const lanes = { concurrency: 3, stopOnError: false };
  await pMap(
    groupBy(open, (order) => order.institutionId).values(),
    (orders) =>
      pMap(orders, (order) => (timeUp.aborted ? undefined : askAbout(services, order)), lanes),
    lanes,
  );
}
