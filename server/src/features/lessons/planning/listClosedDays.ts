import type { Answer, Parsed } from '@kursiva/core/contract';
import { id, localDate } from '@kursiva/core/contract/fields';
import { holidaysFrom, standsFor } from '@kursiva/core/rules/holidays';
import { and, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { isFamilyScope, isOwnStudent, type Scope } from '../../../db/scope';
import { closedDays } from '../../../db/tables/closedDays';
import { readCursor, toPage } from '../../../http/paging';
import { closedDayColumns, closedDaysMatching, loadClosedDays } from './loadClosedDays';

/** Days closed everywhere, or at a branch where the caller works or their student learns. */
export function visibleClosedDays(scope: Scope) {
  return or(
    isNull(closedDays.branchId),
    isFamilyScope(scope)
      ? sql`${closedDays.branchId} in (
          select branch_id from students where ${isOwnStudent(scope, sql`students.id`)})`
      : isAnyOf(closedDays.branchId, scope.branchIds),
  );
}

export async function listClosedDays(
  context: MemberContext,
  { cursor, limit, ...filter }: Parsed<'listClosedDays'>,
): Promise<Answer<'listClosedDays'>> {
  const after = readCursor(cursor, z.tuple([localDate, id]));
  const rows = await context.db
    .select(closedDayColumns)
    .from(closedDays)
    .where(
      and(
        closedDaysMatching(context, filter),
        visibleClosedDays(context.scope),
        after && sql`(${closedDays.firstDay}, ${closedDays.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(closedDays.firstDay, closedDays.id)
    .limit(limit + 1);
  return toPage(rows, limit, (day) => [day.firstDay, day.id]);
}

export async function listHolidays(context: MemberContext): Promise<Answer<'listHolidays'>> {
  const closed = await loadClosedDays(context, { from: context.today });
  const everywhere = closed.filter((day) => day.branchId === null);
  const items = holidaysFrom(context.today).map((holiday) => ({
    ...holiday,
    isClosed: everywhere.some((day) => standsFor(day, holiday)),
  }));
  return { items, nextCursor: null };
}
