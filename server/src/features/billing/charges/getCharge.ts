import type { Answer, Parsed } from '@kursiva/core/contract';
import type { ChargeEvent } from '@kursiva/core/contract/charges';
import { isStaff } from '@kursiva/core/contract/endpoint';
import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { authorName } from '../../../db/lookups';
import { found } from '../../../db/queries';
import { chargeEvents, charges } from '../../../db/tables/billing';
import { paymentParts, payments } from '../../../db/tables/payments';
import { readCharge } from './chargeRecord';

const ISSUED = {
  kind: 'issued',
  reason: null,
  voidCause: null,
  amountKurus: null,
  paymentId: null,
  method: null,
} as const;

export async function getCharge(
  context: MemberContext,
  { id }: Parsed<'getCharge'>,
): Promise<Answer<'getCharge'>> {
  const { db, scope, zone } = context;
  const charge = await readCharge(context, id);
  const issuing = await db
    .select({ at: charges.createdAt, by: authorName(sql`charges.created_by`) })
    .from(charges)
    .where(eq(charges.id, id));
  const since = await db
    .select({
      kind: chargeEvents.kind,
      at: chargeEvents.at,
      by: authorName(chargeEvents.userId),
      reason: sql<string | null>`case ${chargeEvents.kind}
        when 'reversed' then ${payments.reversalReason} else ${chargeEvents.reason} end`,
      voidCause: chargeEvents.voidCause,
      amountKurus: chargeEvents.amountKurus,
      paymentId: payments.id,
      method: payments.method,
    })
    .from(chargeEvents)
    .leftJoin(paymentParts, eq(paymentParts.id, chargeEvents.partId))
    .leftJoin(payments, eq(payments.id, paymentParts.paymentId))
    .where(eq(chargeEvents.chargeId, id))
    .orderBy(chargeEvents.id);

  const events = [{ ...ISSUED, ...found(issuing) }, ...since].map((event): ChargeEvent => ({
    ...event,
    at: zone.momentOf(event.at),
    amountKurus: event.amountKurus && Math.abs(event.amountKurus),
    ...(!isStaff(scope.role) && { by: null, reason: null }),
  }));
  return { ...charge, events };
}
