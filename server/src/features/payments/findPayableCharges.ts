import { sumKurus } from '@kursiva/core/rules/money';
import { and, type SQL } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { refuse } from '../../http/refuse';
import { oldestDueFirst, remainingKurus } from '../billing/moneySql';

/** Charges in the order in which money goes to them. */
export function selectOwing({ db }: InstitutionContext, where: SQL | undefined) {
  return db
    .select({
      id: charges.id,
      studentId: charges.studentId,
      branchId: charges.branchId,
      voidCause: charges.voidCause,
      remainingKurus,
    })
    .from(charges)
    .where(where)
    .orderBy(...oldestDueFirst);
}

export type PayableCharge = Awaited<ReturnType<typeof selectOwing>>[number];

/** Those of the chosen charges that are still owed, and their total. */
export async function findPayableCharges(
  context: MemberContext,
  chargeIds: readonly string[],
): Promise<{ charges: PayableCharge[]; remainingKurus: number }> {
  const chosen = await selectOwing(
    context,
    and(isAnyOf(charges.id, chargeIds), visibleMoney(context.scope, charges)),
  );
  if (chosen.length < chargeIds.length) refuse('not_found');
  if (chosen.some((charge) => charge.voidCause)) refuse('charge_void');
  const owing = chosen.filter((charge) => charge.remainingKurus > 0);
  if (owing.length === 0) refuse('nothing_owed', { remainingKurus: 0 });
  return { charges: owing, remainingKurus: sumKurus(owing, (charge) => charge.remainingKurus) };
}
