import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../db/connect';
import { cardOrders } from '../../../db/tables/cardPayments';
import type { Settings } from '../../../settings';

export type OrderRow = typeof cardOrders.$inferSelect;

/** About how long gateways keep a payment page open. */
export const PAGE_LIFE_MS = 30 * MINUTE_MS;

/** Less than the app waits for an answer. */
export const GATEWAY_PATIENCE = { milliseconds: 15_000 };

export const livePage = (order: OrderRow, now: Date) =>
  now.getTime() - order.createdAt.getTime() < PAGE_LIFE_MS ? order.page : null;

export function addressesOf(settings: Settings, order: Pick<OrderRow, 'id' | 'institutionId'>) {
  const base = `${settings.PUBLIC_URL}/api/gateway/${order.institutionId}`;
  return {
    handOffUrl: `${base}/pay/${order.id}`,
    returnUrl: `${base}/return/${order.id}`,
    noticeUrl: `${base}/notice`,
  };
}

/** Always within one institution, so that no gateway can speak for another's order. */
export async function findOrder(
  db: Db,
  institutionId: string,
  by: 'id' | 'token',
  value: string,
): Promise<OrderRow | undefined> {
  // The value comes from outside unchecked, and PostgreSQL refuses text with this character.
  if (value.includes('\0')) return undefined;
  const [order] = await db
    .select()
    .from(cardOrders)
    .where(and(eq(cardOrders.institutionId, institutionId), eq(cardOrders[by], value)));
  return order;
}
