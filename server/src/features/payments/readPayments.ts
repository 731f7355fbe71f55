import type { Answer, Parsed } from '@kursiva/core/contract';
import { PAYMENT_METHODS } from '@kursiva/core/contract/charges';
import { isStaff } from '@kursiva/core/contract/endpoint';
import { id, moment, type Page } from '@kursiva/core/contract/fields';
import type { Payment } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { and, desc, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { authorName } from '../../db/lookups';
import { found } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { paymentParts, payments, takings } from '../../db/tables/payments';
import { readCursor, toPage } from '../../http/paging';
import { checkAccount } from '../billing/checkAccount';
import { collectedTotal, planLabel } from '../billing/moneySql';

/** `shown` picks the parts that the reader gets. A payment with no such part is left out. */
function selectPayments({ db, scope }: MemberContext, shown: SQL | undefined, where?: SQL) {
  const itsParts = sql`payment_parts.payment_id = payments.id and ${shown}`;
  return db
    .select({
      id: payments.id,
      method: payments.method,
      gatewayRef: payments.gatewayRef,
      status: payments.status,
      createdAt: payments.createdAt,
      receivedAt: payments.receivedAt,
      createdBy: authorName(sql`payments.created_by`),
      reversedAt: payments.reversedAt,
      reversedBy: authorName(sql`payments.reversed_by`),
      reversalReason: payments.reversalReason,
      parts: sql<(Payment['parts'][number] & { chargeIds: string[] })[]>`(
        select json_agg(json_build_object(
          'studentId', student_id, 'branchId', branch_id, 'chargeIds', charge_ids,
          'studentName', (select name from students where students.id = student_id),
          'amountKurus', amount_kurus, 'creditKurus', credit_kurus,
          'paidBackKurus', (
            select coalesce(sum(source.amount_kurus), 0)
            from pay_back_sources source join pay_backs back on back.id = source.pay_back_id
            where source.part_id = payment_parts.id and back.undone_at is null)
        ) order by student_id, branch_id)
        from payment_parts where ${itsParts})`,
      allocations: sql<Payment['allocations']>`(
        select coalesce(json_agg(allocation), '[]') from (
          select charges.id as "chargeId", charges.student_id as "studentId", charges.origin,
            ${planLabel} as "planLabel", charges.due_date as "dueDate",
            sum(event.amount_kurus) as "amountKurus"
          from payment_parts
          join charge_events event on event.part_id = payment_parts.id
          join charges on charges.id = event.charge_id
          where ${itsParts} group by charges.id order by min(event.id)
        ) allocation)`,
    })
    .from(payments)
    .where(
      and(
        eq(payments.institutionId, scope.institutionId),
        sql`exists (select from payment_parts where ${itsParts})`,
        where,
      ),
    );
}

function toPayment(
  { scope, zone }: MemberContext,
  row: Awaited<ReturnType<typeof selectPayments>>[number],
): Payment {
  const { createdBy, reversedAt, reversedBy, reversalReason, ...payment } = row;
  const forStaff = (text: string | null) => (isStaff(scope.role) ? text : null);
  return {
    ...payment,
    chargeIds: row.parts.flatMap((part) => part.chargeIds),
    amountKurus: sumKurus(row.parts, (part) => part.amountKurus),
    createdAt: zone.momentOf(row.createdAt),
    receivedAt: row.receivedAt && zone.momentOf(row.receivedAt),
    takenBy: row.method === 'online' ? null : forStaff(createdBy),
    reversal: reversedAt && {
      at: zone.momentOf(reversedAt),
      by: forStaff(reversedBy),
      reason: forStaff(reversalReason),
    },
    parts: row.parts.map(({ chargeIds, ...part }) => part),
  };
}

export async function getPayment(
  context: MemberContext,
  payment: { id: string },
): Promise<Payment> {
  const shown = visibleMoney(context.scope, paymentParts);
  return toPayment(
    context,
    found(await selectPayments(context, shown, eq(payments.id, payment.id))),
  );
}

export const timeAndId = z.tuple([moment, id]);

export async function listPayments(
  context: MemberContext,
  { studentId, branchId, date, cursor, limit }: Parsed<'listPayments'>,
): Promise<Page<Payment>> {
  const { scope, zone } = context;
  const { receivedAt } = payments;
  await checkAccount(context, studentId);
  const after = readCursor(cursor, timeAndId);
  const shown = and(
    visibleMoney(scope, paymentParts, branchId),
    studentId ? eq(paymentParts.studentId, studentId) : undefined,
  );
  const when = and(
    date
      ? and(gte(receivedAt, zone.startOf(date)), lt(receivedAt, zone.endOf(date)))
      : isNotNull(receivedAt),
    after && sql`(${receivedAt}, ${payments.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await selectPayments(context, shown, when)
    .orderBy(desc(receivedAt), desc(payments.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.receivedAt, row.id]);
  return { ...page, items: page.items.map((row) => toPayment(context, row)) };
}

export async function getDayTotals(
  { db, scope }: MemberContext,
  { date, branchId }: Parsed<'getDayTotals'>,
): Promise<Answer<'getDayTotals'>> {
  const rows = await db
    .select({ method: takings.method, kind: takings.kind, kurus: collectedTotal })
    .from(takings)
    .where(and(visibleMoney(scope, takings, branchId), eq(takings.day, date)))
    .groupBy(takings.method, takings.kind);
  const methods = PAYMENT_METHODS.map((method) => {
    const sizeOf = (kind: 'payment' | 'pay_back') =>
      Math.abs(rows.find((row) => row.method === method && row.kind === kind)?.kurus ?? 0);
    const [receivedKurus, paidBackKurus] = [sizeOf('payment'), sizeOf('pay_back')];
    return { method, receivedKurus, paidBackKurus, collectedKurus: receivedKurus - paidBackKurus };
  });
  return { collectedKurus: sumKurus(rows, (row) => row.kurus), methods };
}
