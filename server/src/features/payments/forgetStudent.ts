import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { payBacks, paymentParts, payments } from '../../db/tables/payments';

/** Erases what staff typed about a student's payments. The amounts stay. */
export async function forgetStudent(
  { db }: InstitutionContext,
  student: { id: string },
): Promise<void> {
  const theirPayments = db
    .select({ id: paymentParts.paymentId })
    .from(paymentParts)
    .where(eq(paymentParts.studentId, student.id));
  await db
    .update(payments)
    .set({ reversalReason: null })
    .where(and(isNotNull(payments.reversalReason), inArray(payments.id, theirPayments)));
  await db.update(payBacks).set({ note: null }).where(eq(payBacks.studentId, student.id));
}
