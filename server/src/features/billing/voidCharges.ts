import type { VoidCause } from '@kursiva/core/contract/charges';
import { grantMoves } from '@kursiva/core/rules/allocation';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { arrayOf, isAnyOf } from '../../db/queries';
import { chargeEvents, charges } from '../../db/tables/billing';
import { paymentParts } from '../../db/tables/payments';
import { holdsCredit, oldestDueFirst } from './moneySql';
import { moveMoney, takeMoneyOff } from './moveMoney';

export async function recordEvent(
  { db, now, userId }: InstitutionContext,
  chargeIds: readonly string[],
  event: { kind: 'voided' | 'revived' | 'redated'; cause?: VoidCause; reason?: string },
): Promise<void> {
  if (chargeIds.length === 0) return;
  await db.execute(sql`
    insert into charge_events (charge_id, kind, void_cause, reason, at, user_id)
    select unnest(${arrayOf('uuid', chargeIds)}), ${event.kind}::text, ${event.cause ?? null}::text,
      ${event.reason ?? null}::text, ${now}::timestamptz, ${userId}::uuid`);
}

/** What was paid on them becomes credit. */
export async function voidCharges(
  context: InstitutionContext,
  chargeIds: readonly string[],
  cause: VoidCause,
  reason?: string,
): Promise<void> {
  if (chargeIds.length === 0) return;
  await recordEvent(context, chargeIds, { kind: 'voided', cause, reason });
  await takeMoneyOff(context, 'to_credit', isAnyOf(chargeEvents.chargeId, chargeIds));
  await context.db
    .update(charges)
    .set({ voidedAt: context.now, voidCause: cause })
    .where(isAnyOf(charges.id, chargeIds));
}

/** Each comes back at its old amount, and takes back what was paid on it and is still credit. */
export async function reviveCharges(
  context: InstitutionContext,
  chargeIds: readonly string[],
): Promise<void> {
  if (chargeIds.length === 0) return;
  const { db } = context;
  await recordEvent(context, chargeIds, { kind: 'revived' });
  const revived = await db
    .update(charges)
    .set({ voidedAt: null, voidCause: null })
    .where(isAnyOf(charges.id, chargeIds))
    .returning({ id: charges.id, remainingKurus: charges.amountKurus });

  const claims = await db
    .select({
      chargeId: charges.id,
      partId: paymentParts.id,
      creditKurus: paymentParts.creditKurus,
      kurus: sql`-sum(${chargeEvents.amountKurus})`.mapWith(Number),
    })
    .from(chargeEvents)
    .innerJoin(charges, eq(charges.id, chargeEvents.chargeId))
    .innerJoin(paymentParts, eq(paymentParts.id, chargeEvents.partId))
    .where(
      and(
        isAnyOf(chargeEvents.chargeId, chargeIds),
        inArray(chargeEvents.kind, ['to_credit', 'retaken']),
        holdsCredit,
      ),
    )
    .groupBy(charges.id, paymentParts.id)
    .orderBy(...oldestDueFirst, sql`min(${chargeEvents.id})`);
  const parts = claims.map(({ partId, creditKurus }) => ({ id: partId, creditKurus }));
  await moveMoney(context, 'retaken', grantMoves(claims, parts, revived));
}
