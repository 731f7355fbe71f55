import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { chargeEvents, charges, plans } from '../../db/tables/billing';

/** Erases what staff typed about a student. The amounts stay. */
export async function forgetStudent(
  { db }: InstitutionContext,
  student: { id: string },
): Promise<void> {
  const isTheirs = eq(charges.studentId, student.id);
  await db.update(plans).set({ label: null }).where(eq(plans.studentId, student.id));
  await db
    .update(charges)
    .set({ origin: { kind: 'one_off', description: '' } })
    .where(and(isTheirs, isNull(charges.planId)));
  await db
    .update(chargeEvents)
    .set({ reason: null })
    .where(
      and(
        isNotNull(chargeEvents.reason),
        inArray(chargeEvents.chargeId, db.select({ id: charges.id }).from(charges).where(isTheirs)),
      ),
    );
}
