import type { Parsed } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import type { PayBack } from '@kursiva/core/contract/payments';
import { fillInOrder } from '@kursiva/core/rules/allocation';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { authorName } from '../../db/lookups';
import { arrayOf, found, totalOf } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { payBacks, payBackSources, paymentParts } from '../../db/tables/payments';
import { readCursor, toPage } from '../../http/paging';
import { refuse } from '../../http/refuse';
import { checkAccount } from '../billing/checkAccount';
import { findCredit } from './credit';
import { timeAndId } from './readPayments';

function selectPayBacks({ db, scope }: MemberContext, where: SQL | undefined, branchId?: string) {
  return db
    .select({
      id: payBacks.id,
      studentId: payBacks.studentId,
      studentName: sql<string>`(select name from students where id = ${payBacks.studentId})`,
      amountKurus: totalOf(payBackSources.amountKurus),
      method: payBacks.method,
      note: payBacks.note,
      paidAt: payBacks.paidAt,
      paidBy: authorName(payBacks.paidBy),
      undoneAt: payBacks.undoneAt,
      undoneBy: authorName(payBacks.undoneBy),
    })
    .from(payBacks)
    .innerJoin(payBackSources, eq(payBackSources.payBackId, payBacks.id))
    .innerJoin(paymentParts, eq(paymentParts.id, payBackSources.partId))
    .where(
      and(
        eq(payBacks.institutionId, scope.institutionId),
        visibleMoney(scope, paymentParts, branchId),
        where,
      ),
    )
    .groupBy(payBacks.id);
}

function toPayBack(
  { zone }: MemberContext,
  { undoneAt, undoneBy, ...row }: Awaited<ReturnType<typeof selectPayBacks>>[number],
): PayBack {
  const undone = undoneAt && { at: zone.momentOf(undoneAt), by: undoneBy };
  return { ...row, paidAt: zone.momentOf(row.paidAt), undone };
}

async function readPayBack(context: MemberContext, id: string): Promise<PayBack> {
  return toPayBack(context, found(await selectPayBacks(context, eq(payBacks.id, id))));
}

/** Takes a pay-back's money from the credit of its sources, or gives it back to them. */
function shiftCredit({ db }: MemberContext, payBackId: string, sign: 1 | -1) {
  return db
    .update(paymentParts)
    .set({
      creditKurus: sql`${paymentParts.creditKurus} + ${sign} * ${payBackSources.amountKurus}`,
    })
    .from(payBackSources)
    .where(and(eq(payBackSources.payBackId, payBackId), eq(payBackSources.partId, paymentParts.id)))
    .returning({ branchId: paymentParts.branchId });
}

export async function createPayBack(
  context: MemberContext,
  { amountKurus, ...payBack }: Parsed<'createPayBack'>,
): Promise<PayBack> {
  const { db, institution, now, today, userId } = context;
  const { parts, creditKurus } = await findCredit(context, payBack.studentId);
  if (amountKurus > creditKurus) refuse('more_than_credit', { field: 'amountKurus', creditKurus });

  const { id } = found(
    await db
      .insert(payBacks)
      .values({
        ...payBack,
        institutionId: institution.id,
        paidOn: today,
        paidAt: now,
        paidBy: userId,
      })
      .returning({ id: payBacks.id }),
  );
  const sources = fillInOrder(amountKurus, parts, (part) => part.creditKurus);
  const partIds = sources.map((source) => source.item.id);
  const amounts = sources.map((source) => source.kurus);
  await db.execute(sql`
    insert into pay_back_sources (pay_back_id, part_id, amount_kurus)
    select ${id}::uuid, * from unnest(${arrayOf('uuid', partIds)}, ${arrayOf('bigint', amounts)})`);
  await shiftCredit(context, id, -1);
  return readPayBack(context, id);
}

export async function undoPayBack(
  context: MemberContext,
  { id }: Parsed<'undoPayBack'>,
): Promise<PayBack> {
  const { db, now, scope, userId } = context;
  const payBack = await readPayBack(context, id);
  if (payBack.undone) refuse('already_reversed');
  const sources = await shiftCredit(context, id, 1);
  if (sources.some((part) => !scope.branchIds.includes(part.branchId))) {
    refuse('money_in_other_branch');
  }
  await db.update(payBacks).set({ undoneAt: now, undoneBy: userId }).where(eq(payBacks.id, id));
  return readPayBack(context, id);
}

export async function listPayBacks(
  context: MemberContext,
  { studentId, paymentId, branchId, date, cursor, limit }: Parsed<'listPayBacks'>,
): Promise<Page<PayBack>> {
  await checkAccount(context, studentId);
  const after = readCursor(cursor, timeAndId);
  const drawsOnPayment = sql`${payBacks.id} in (
    select source.pay_back_id from payment_parts part
    join pay_back_sources source on source.part_id = part.id where part.payment_id = ${paymentId})`;
  const where = and(
    studentId ? eq(payBacks.studentId, studentId) : undefined,
    paymentId ? drawsOnPayment : undefined,
    date ? eq(payBacks.paidOn, date) : undefined,
    after && sql`(${payBacks.paidAt}, ${payBacks.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await selectPayBacks(context, where, branchId)
    .orderBy(desc(payBacks.paidAt), desc(payBacks.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.paidAt, row.id]);
  return { ...page, items: page.items.map((row) => toPayBack(context, row)) };
}
