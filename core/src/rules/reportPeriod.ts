import { firstDayOf, monthOf, plusMonths, type LocalDate, type LocalMonth } from './dates';

/** Whole months, both ends included. */
export interface Period {
  from: LocalMonth;
  to: LocalMonth;
}

const SEPTEMBER = 9;

const monthNumber = (month: LocalMonth) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
const monthAfter = (month: LocalMonth, months: number) =>
  monthOf(plusMonths(firstDayOf(month), months));

export const lengthOf = ({ from, to }: Period): number => monthNumber(to) - monthNumber(from) + 1;

export const monthsOf = (period: Period): LocalMonth[] =>
  Array.from({ length: lengthOf(period) }, (_, index) => monthAfter(period.from, index));

/** The period of that many months which ends with the current one. */
export const lastMonths = (months: number, today: LocalDate): Period => ({
  from: monthAfter(monthOf(today), 1 - months),
  to: monthOf(today),
});

export const schoolYearSoFar = (today: LocalDate): Period =>
  lastMonths(((monthNumber(monthOf(today)) - SEPTEMBER) % 12) + 1, today);
