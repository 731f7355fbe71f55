import type { Charge } from '@kursiva/core/contract/charges';
import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { visibleMoney } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { reminderColumns } from '../../messages/reminderState';
import { chargeStatus, planLabel } from '../moneySql';

/** A gateway's payment page lasts about this long. */
const CARD_PAGE_MINUTES = 30;

/** The select list of a Charge, over the `charges` table. */
export function chargeFields(context: MemberContext) {
  const openedAfter = new Date(context.now.getTime() - CARD_PAGE_MINUTES * MINUTE_MS);
  return {
    id: charges.id,
    planId: charges.planId,
    planLabel,
    origin: charges.origin,
    studentId: charges.studentId,
    studentName: sql<string>`(select name from students where students.id = charges.student_id)`,
    branchId: charges.branchId,
    amountKurus: charges.amountKurus,
    paidKurus: charges.paidKurus,
    dueDate: charges.dueDate,
    status: chargeStatus(context.today),
    ...reminderColumns(context),
    cardPaymentUnderWay: sql<boolean>`charges.id in (
      select unnest(part.charge_ids)
      from payments payment join payment_parts part on part.payment_id = payment.id
      where payment.institution_id = ${context.institution.id}
        and payment.status = 'initiated' and payment.created_at > ${openedAfter})`,
  };
}

export async function readCharge(context: MemberContext, id: string): Promise<Charge> {
  const rows = await context.db
    .select(chargeFields(context))
    .from(charges)
    .where(and(eq(charges.id, id), visibleMoney(context.scope, charges)));
  return found(rows);
}
