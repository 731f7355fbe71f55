import type { ClosedDay } from '@kursiva/core/contract/closedDays';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { closedDays } from '../../../db/tables/closedDays';

export const closedDayColumns = {
  id: closedDays.id,
  branchId: closedDays.branchId,
  name: closedDays.name,
  firstDay: closedDays.firstDay,
  lastDay: closedDays.lastDay,
  fromTime: closedDays.fromTime,
};

interface ClosedDayFilter {
  /** Days closed at this branch, or at all of them. */
  branchId?: string;
  from?: LocalDate;
  to?: LocalDate;
}

export const closedDaysMatching = (
  { institution }: InstitutionContext,
  { branchId, from, to }: ClosedDayFilter,
) =>
  and(
    eq(closedDays.institutionId, institution.id),
    branchId ? or(isNull(closedDays.branchId), eq(closedDays.branchId, branchId)) : undefined,
    from ? gte(closedDays.lastDay, from) : undefined,
    to ? lte(closedDays.firstDay, to) : undefined,
  );

export async function loadClosedDays(
  context: InstitutionContext,
  filter: ClosedDayFilter,
): Promise<ClosedDay[]> {
  return context.db
    .select(closedDayColumns)
    .from(closedDays)
    .where(closedDaysMatching(context, filter))
    .orderBy(closedDays.firstDay, sql`${closedDays.fromTime} nulls first`, closedDays.lastDay);
}
