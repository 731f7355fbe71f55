import type { Parsed } from '@kursiva/core/contract';
import type { Balance, StatementEntry } from '@kursiva/core/contract/charges';
import { count, type Page } from '@kursiva/core/contract/fields';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { visibleMoney } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { takings } from '../../../db/tables/payments';
import { readCursor, toPage } from '../../../http/paging';
import { checkAccount } from '../checkAccount';
import { isDue, planLabel } from '../moneySql';
import { balanceOf } from '../totals';

export async function getBalance(
  context: MemberContext,
  { studentId }: Parsed<'getBalance'>,
): Promise<Balance> {
  await checkAccount(context, studentId);
  return balanceOf(context, studentId);
}

export async function getStatement(
  context: MemberContext,
  { studentId, cursor, limit }: Parsed<'getStatement'>,
): Promise<Page<StatementEntry>> {
  const { db, scope, zone } = context;
  await checkAccount(context, studentId);
  const before = readCursor(cursor, count);

  // `kurus` is what an entry adds to the student's debt.
  const entries = sql`(
    select *, row_number() over so_far as position,
      sum(case when struck then 0 else kurus end) over so_far as balance
    from (
      select 'charge' as kind, id, created_at as at, due_date, amount_kurus as kurus,
        not ${isDue} as struck, null as method,
        jsonb_build_object('origin', origin, 'planLabel', ${planLabel}, 'dueDate', due_date) as charge
      from charges where student_id = ${studentId} and ${visibleMoney(scope, charges)}
      union all
      select kind, id, at, null, -sum(kurus), struck, method, null
      from takings where student_id = ${studentId} and ${visibleMoney(scope, takings)}
      group by kind, id, at, struck, method
    ) entry
    window so_far as (order by at, due_date, kind desc, id)
  ) statement`;
  const rows = await db
    .select({
      kind: sql<StatementEntry['kind']>`kind`,
      id: sql<string>`id`,
      at: sql`at`.mapWith(charges.createdAt),
      amountKurus: sql`abs(kurus)`.mapWith(Number),
      struck: sql<boolean>`struck`,
      balanceKurus: sql`balance`.mapWith(Number),
      charge: sql<StatementEntry['charge']>`charge`,
      method: sql<StatementEntry['method']>`method`,
      position: sql`position`.mapWith(Number),
    })
    .from(entries)
    .where(before === undefined ? undefined : sql`position < ${before}`)
    .orderBy(sql`position desc`)
    .limit(limit + 1);

  const page = toPage(rows, limit, (row) => row.position);
  const items = page.items.map(({ position, at, ...entry }) => ({
    ...entry,
    at: zone.momentOf(at),
  }));
  return { ...page, items };
}
