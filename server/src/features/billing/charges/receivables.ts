import type { Answer, Parsed } from '@kursiva/core/contract';
import {
  firstDayOf,
  lastDayOf,
  monthOf,
  plusMonths,
  type LocalDate,
} from '@kursiva/core/rules/dates';
import { sumKurus } from '@kursiva/core/rules/money';
import { chargesOwed } from '@kursiva/core/rules/pricing';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { totalOf } from '../../../db/queries';
import { visibleMoney, visibleStudents } from '../../../db/scope';
import { charges, plans } from '../../../db/tables/billing';
import { students } from '../../../db/tables/students';
import { dueTotal, isDue, unpaidTotal } from '../moneySql';

const MONTHS_SHOWN = 12;
const MONTHLY = { type: 'monthly', packageSize: null, instalments: 1, lastPackage: null } as const;

interface Period {
  from: LocalDate;
  to: LocalDate;
  branchId?: string;
}

type Receivable = Answer<'getReceivables'>['days'][number];

async function issuedByDay({ db, scope }: MemberContext, period: Period): Promise<Receivable[]> {
  const rows = await db
    .select({ date: charges.dueDate, dueKurus: dueTotal, unpaidKurus: unpaidTotal })
    .from(charges)
    .where(
      and(
        visibleMoney(scope, charges, period.branchId),
        isDue,
        between(charges.dueDate, period.from, period.to),
      ),
    )
    .groupBy(charges.dueDate);
  return rows.map((row) => ({ ...row, comingKurus: 0 }));
}

/** Monthly plans with the same dates are priced together, as one large plan. */
async function comingFees({ db, scope }: MemberContext, period: Period): Promise<Receivable[]> {
  const rows = await db
    .select({
      firstDue: plans.firstDue,
      from: sql<LocalDate>`greatest(${plans.nextMonthOn}, ${period.from})`,
      amountKurus: totalOf(plans.amountKurus),
      firstMonthKurus: totalOf(sql`coalesce(${plans.firstMonthKurus}, ${plans.amountKurus})`),
    })
    .from(plans)
    .innerJoin(students, eq(students.id, plans.studentId))
    .where(
      and(
        eq(plans.institutionId, scope.institutionId),
        isNotNull(plans.nextMonthOn),
        visibleStudents(scope, period.branchId),
      ),
    )
    .groupBy(plans.firstDue, plans.nextMonthOn);
  return rows
    .flatMap(({ from, ...terms }) =>
      chargesOwed(
        { ...MONTHLY, ...terms },
        { lessons: [], today: period.to, fromMonth: monthOf(from) },
      ),
    )
    .map((fee) => ({
      date: fee.dueDate,
      dueKurus: 0,
      unpaidKurus: 0,
      comingKurus: fee.amountKurus,
    }));
}

export async function getReceivables(
  context: MemberContext,
  { month, branchId }: Parsed<'getReceivables'>,
): Promise<Answer<'getReceivables'>> {
  const from = firstDayOf(month);
  const monthAt = (offset: number) => monthOf(plusMonths(from, offset));
  const period = { from, to: lastDayOf(monthAt(MONTHS_SHOWN - 1)), branchId };
  const rows = (
    await Promise.all([issuedByDay(context, period), comingFees(context, period)])
  ).flat();

  const within = (dayOrMonth: string) => rows.filter((row) => row.date.startsWith(dayOrMonth));
  const totalsOf = (some: Receivable[]) => ({
    dueKurus: sumKurus(some, (row) => row.dueKurus),
    unpaidKurus: sumKurus(some, (row) => row.unpaidKurus),
    comingKurus: sumKurus(some, (row) => row.comingKurus),
  });
  const dates = [...new Set(within(month).map((row) => row.date))].sort();
  return {
    days: dates.map((date) => ({ date, ...totalsOf(within(date)) })),
    months: Array.from({ length: MONTHS_SHOWN }, (_, offset) => monthAt(offset)).map((shown) => ({
      month: shown,
      ...totalsOf(within(shown)),
    })),
  };
}
