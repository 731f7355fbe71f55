import type { Answer, Parsed } from '@kursiva/core/contract';
import { id, searchText } from '@kursiva/core/contract/fields';
import { allocate, type Holding } from '@kursiva/core/rules/allocation';
import { sumKurus } from '@kursiva/core/rules/money';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { visibleMoney } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { paymentParts } from '../../db/tables/payments';
import { students } from '../../db/tables/students';
import { readCursor, toPage } from '../../http/paging';
import { refuse } from '../../http/refuse';
import { checkAccount } from '../billing/checkAccount';
import { creditTotal, holdsCredit, isUnpaid } from '../billing/moneySql';
import { moveMoney } from '../billing/moveMoney';
import { findPayableCharges, selectOwing } from './findPayableCharges';

/** The parts that hold a student's credit, oldest first, and their total. Refuses if there is none. */
export async function findCredit(
  context: MemberContext,
  studentId: string,
): Promise<{ parts: Holding[]; creditKurus: number }> {
  await checkAccount(context, studentId);
  const parts = await context.db
    .select({ id: paymentParts.id, creditKurus: paymentParts.creditKurus })
    .from(paymentParts)
    .where(
      and(
        visibleMoney(context.scope, paymentParts),
        eq(paymentParts.studentId, studentId),
        holdsCredit,
      ),
    )
    .orderBy(
      sql`(select received_at from payments where payments.id = payment_id)`,
      paymentParts.id,
    );
  if (parts.length === 0) refuse('no_credit');
  return { parts, creditKurus: sumKurus(parts, (part) => part.creditKurus) };
}

export async function spendCredit(
  context: MemberContext,
  { studentId, chargeIds }: Parsed<'spendCredit'>,
): Promise<Answer<'spendCredit'>> {
  const { parts, creditKurus } = await findCredit(context, studentId);
  const owing = chargeIds
    ? (await findPayableCharges(context, chargeIds)).charges
    : await selectOwing(
        context,
        and(visibleMoney(context.scope, charges), eq(charges.studentId, studentId), isUnpaid),
      );
  if (owing.some((charge) => charge.studentId !== studentId)) refuse('credit_of_another');
  if (owing.length === 0) refuse('nothing_owed', { remainingKurus: 0 });

  const moves = allocate(parts, owing);
  await moveMoney(context, 'credit_used', moves);
  const usedKurus = sumKurus(moves, (move) => move.kurus);
  return { usedKurus, creditKurus: creditKurus - usedKurus };
}

const sortKey = z.tuple([searchText, id]);

export async function listCredits(
  { db, scope }: MemberContext,
  { branchId, cursor, limit }: Parsed<'listCredits'>,
): Promise<Answer<'listCredits'>> {
  const after = readCursor(cursor, sortKey);
  const rows = await db
    .select({ studentId: students.id, studentName: students.name, creditKurus: creditTotal })
    .from(paymentParts)
    .innerJoin(students, eq(students.id, paymentParts.studentId))
    .where(
      and(
        visibleMoney(scope, paymentParts, branchId),
        holdsCredit,
        after && sql`(${students.name}, ${students.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .groupBy(students.id)
    .orderBy(students.name, students.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.studentName, row.studentId]);
}
