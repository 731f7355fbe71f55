import { eq, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { notifications } from '../../db/tables/messages';
import { familyOf, staffOf } from './notifications/audience';

interface ReceivedPayment {
  id: string;
  method: string;
  parts: readonly { studentId: string; branchId: string; amountKurus: number }[];
}

/** Each family hears what was received for their student. Staff hear of what came in online. */
export async function announcePayment(
  context: InstitutionContext,
  { id, method, parts }: ReceivedPayment,
): Promise<void> {
  const family = familyOf(sql`part."studentId"`);
  const audience =
    method === 'online'
      ? sql`${family} union all ${staffOf(context, sql`part."branchId"`)}`
      : family;
  await context.db.execute(sql`
    insert into notifications (membership_id, kind, branch_id, student_id, payment_id, amount_kurus, created_at)
    select told.id, 'payment_received', part."branchId", part."studentId", ${id}::uuid,
      sum(part."amountKurus"), ${context.now}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(parts)}::jsonb)
        as part ("studentId" uuid, "branchId" uuid, "amountKurus" bigint),
      lateral (${audience}) told
    group by told.id, part."branchId", part."studentId"`);
}

/** A reversed payment was a mistake, so nobody should go on reading that it was received. */
export async function retractPayment({ db }: InstitutionContext, paymentId: string): Promise<void> {
  await db.delete(notifications).where(eq(notifications.paymentId, paymentId));
}
