import type { MONEY_EVENTS } from '@kursiva/core/contract/charges';
import type { Move } from '@kursiva/core/rules/allocation';
import { sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { arrayOf } from '../../db/queries';
import { chargeEvents } from '../../db/tables/billing';

/**
 * The only way onto or off a charge. Each kuruş comes from its part's credit or goes back there, in
 * the statement that records it, so none can be lost or counted twice.
 */
export async function moveMoney(
  { db, now, userId }: InstitutionContext,
  kind: (typeof MONEY_EVENTS)[number],
  moves: readonly Move[],
): Promise<void> {
  if (moves.length === 0) return;
  const partIds = moves.map((move) => move.partId);
  const chargeIds = moves.map((move) => move.chargeId);
  const amounts = moves.map((move) => move.kurus);
  await db.execute(sql`
    with moved (part_id, charge_id, kurus) as (
      select * from unnest(${arrayOf('uuid', partIds)}, ${arrayOf('uuid', chargeIds)}, ${arrayOf('bigint', amounts)})
    ), recorded as (
      insert into charge_events (part_id, charge_id, amount_kurus, kind, at, user_id)
      select *, ${kind}::text, ${now}::timestamptz, ${userId}::uuid from moved
    ), paid as (
      update charges set paid_kurus = paid_kurus + total.kurus
      from (select charge_id, sum(kurus) as kurus from moved group by charge_id) total
      where id = total.charge_id
    )
    update payment_parts set credit_kurus = credit_kurus - total.kurus
    from (select part_id, sum(kurus) as kurus from moved group by part_id) total
    where id = total.part_id`);
}

/** Turns money that is on charges into credit. `where` picks events by their charge or their part. */
export async function takeMoneyOff(
  context: InstitutionContext,
  kind: 'to_credit' | 'reversed',
  where: SQL,
): Promise<void> {
  const moves = await context.db
    .select({
      partId: sql<string>`${chargeEvents.partId}`,
      chargeId: chargeEvents.chargeId,
      kurus: sql`-sum(${chargeEvents.amountKurus})`.mapWith(Number),
    })
    .from(chargeEvents)
    .where(where)
    .groupBy(chargeEvents.chargeId, chargeEvents.partId)
    .having(sql`sum(${chargeEvents.amountKurus}) > 0`)
    .orderBy(sql`min(${chargeEvents.id})`);
  await moveMoney(context, kind, moves);
}
