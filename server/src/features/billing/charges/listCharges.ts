import type { Parsed } from '@kursiva/core/contract';
import type { Charge, CollectionLine } from '@kursiva/core/contract/charges';
import { id, moment, type Page } from '@kursiva/core/contract/fields';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, asc, desc, eq, gte, inArray, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { studentNameMatches } from '../../../db/lookups';
import { visibleMoney } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { students } from '../../../db/tables/students';
import { readCursor, toPage } from '../../../http/paging';
import { checkAccount } from '../checkAccount';
import { hasStatus, isUnpaid, lessonStart } from '../moneySql';
import { chargeFields } from './chargeRecord';

type Filter = Parsed<'listCharges'>;

const MAX_ROW_COUNT = sql.raw(String(LIMITS.largestPage + 1));

function matches({ db, scope, today }: MemberContext, filter: Filter): SQL | undefined {
  const { studentId, planId, status, dueFrom, dueTo, q } = filter;
  const studentsNamed = () =>
    db
      .select({ id: students.id })
      .from(students)
      .where(and(eq(students.institutionId, scope.institutionId), studentNameMatches(q)));
  return and(
    visibleMoney(scope, charges, filter.branchId),
    studentId ? eq(charges.studentId, studentId) : undefined,
    planId ? eq(charges.planId, planId) : undefined,
    status && hasStatus(status, today),
    dueFrom ? gte(charges.dueDate, dueFrom) : undefined,
    dueTo ? lte(charges.dueDate, dueTo) : undefined,
    q ? inArray(charges.studentId, studentsNamed()) : undefined,
  );
}

const toSortOrder = (columns: SQLWrapper[], { order }: Filter): SQL[] =>
  columns.map((column) => (order === 'oldest' ? asc(column) : desc(column)));

function keyset(columns: SQLWrapper[], shape: z.ZodType<string[]>, filter: Filter) {
  const last = readCursor(filter.cursor, shape);
  const isBeyond = filter.order === 'oldest' ? sql`>` : sql`<`;
  return {
    afterCursor: last && sql`${columns} ${isBeyond} ${last}`,
    sorted: toSortOrder(columns, filter),
  };
}

const dueDate = z.iso.date().refine((date) => date > '1');
const lineKey = z.tuple([dueDate, id]);
const chargeKey = z.tuple([dueDate, id, moment.or(z.literal('')), id]);

export async function listCharges(context: MemberContext, filter: Filter): Promise<Page<Charge>> {
  const { afterCursor, sorted } = keyset(
    [charges.dueDate, charges.lineId, lessonStart, charges.id],
    chargeKey,
    filter,
  );
  const rows = await context.db
    .select({ charge: chargeFields(context), lineId: charges.lineId, start: lessonStart })
    .from(charges)
    .where(and(matches(context, filter), afterCursor))
    .orderBy(...sorted)
    .limit(filter.limit + 1);
  if (rows.length === 0) await checkAccount(context, filter.studentId);

  const page = toPage(rows, filter.limit, ({ charge, lineId, start }) => [
    charge.dueDate,
    lineId,
    start,
    charge.id,
  ]);
  return { ...page, items: page.items.map((row) => row.charge) };
}

export async function listCollections(
  context: MemberContext,
  filter: Filter,
): Promise<Page<CollectionLine>> {
  const { afterCursor, sorted } = keyset([charges.dueDate, charges.lineId], lineKey, filter);
  // Unpaid lessons come first, so the first charge has the status of the whole line. The constant
  // limit bounds the planner's estimate; with only a parameter it would replan on every call.
  const lines = sql`(
    select due_date, line_id,
      array_agg(id order by ${isUnpaid} desc, ${lessonStart}) as charge_ids,
      sum(amount_kurus) as amount_kurus, sum(paid_kurus) as paid_kurus
    from charges where ${and(matches(context, filter), afterCursor)}
    group by due_date, line_id order by ${sql.join(sorted, sql`, `)} limit ${MAX_ROW_COUNT}) line`;
  const rows = await context.db
    .select({
      charge: chargeFields(context),
      lineId: charges.lineId,
      chargeIds: sql<string[]>`to_json(line.charge_ids)`,
      amountKurus: sql`line.amount_kurus`.mapWith(Number),
      paidKurus: sql`line.paid_kurus`.mapWith(Number),
    })
    .from(lines)
    .innerJoin(charges, sql`${charges.id} = line.charge_ids[1]`)
    .orderBy(...toSortOrder([sql`line.due_date`, sql`line.line_id`], filter))
    .limit(filter.limit + 1);
  if (rows.length === 0) await checkAccount(context, filter.studentId);

  const page = toPage(rows, filter.limit, (row) => [row.charge.dueDate, row.lineId]);
  const items = page.items.map(({ charge, chargeIds, amountKurus, paidKurus }) => ({
    charge,
    chargeIds,
    amountKurus,
    paidKurus,
    status: charge.status,
  }));
  return { ...page, items };
}
