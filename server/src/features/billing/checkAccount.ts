import { and, eq, exists, or } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { students } from '../../db/tables/students';

/**
 * A 404 unless the caller may ask about this student's money. That outlasts the student's file: a
 * branch keeps the charges and the credit of someone who has moved or has been deleted.
 */
export async function checkAccount(
  { db, scope }: MemberContext,
  studentId: string | undefined,
): Promise<void> {
  if (!studentId) return;
  const { id, institutionId, branchId } = students;
  const visibleCharges = db
    .select({ id: charges.id })
    .from(charges)
    .where(and(eq(charges.studentId, studentId), visibleMoney(scope, charges)));
  const isInScope = visibleMoney(scope, { institutionId, branchId, studentId: id });
  const rows = await db
    .select({ id })
    .from(students)
    .where(and(eq(id, studentId), or(isInScope, exists(visibleCharges))));
  found(rows, 'studentId');
}
