import type { Balance } from '@kursiva/core/contract/charges';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { paymentParts, takings } from '../../db/tables/payments';
import {
  collectedTotal,
  creditTotal,
  holdsCredit,
  isOverdue,
  isPending,
  isUnpaid,
  overdueTotal,
  unpaidTotal,
} from './moneySql';

export async function collectedBetween(
  { db, scope }: MemberContext,
  { from, to, branchId }: { from: LocalDate; to: LocalDate; branchId?: string },
): Promise<number> {
  const rows = await db
    .select({ kurus: collectedTotal })
    .from(takings)
    .where(and(visibleMoney(scope, takings, branchId), between(takings.day, from, to)));
  return found(rows).kurus;
}

export async function creditHeld({ db, scope }: MemberContext, where?: SQL): Promise<number> {
  const rows = await db
    .select({ kurus: creditTotal })
    .from(paymentParts)
    .where(and(visibleMoney(scope, paymentParts), holdsCredit, where));
  return found(rows).kurus;
}

export async function balanceOf(context: MemberContext, studentId: string): Promise<Balance> {
  const { db, scope, today } = context;
  const owed = await db
    .select({
      unpaidKurus: unpaidTotal,
      overdueKurus: overdueTotal(today),
      overdueCount: sql`count(*) filter (where ${isOverdue(today)})`.mapWith(Number),
      nextDueDate: sql<LocalDate | null>`min(${charges.dueDate}) filter (where ${isPending(today)})`,
    })
    .from(charges)
    .where(and(visibleMoney(scope, charges), eq(charges.studentId, studentId), isUnpaid));
  const creditKurus = await creditHeld(context, eq(paymentParts.studentId, studentId));
  return { ...found(owed), creditKurus };
}
