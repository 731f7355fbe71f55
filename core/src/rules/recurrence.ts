import { daysBetween, plusDays, plusMonths, type LocalDate } from './dates';
import { LIMITS } from './limits';

export const plusWeeks = (date: LocalDate, weeks: number): LocalDate => plusDays(date, weeks * 7);

/** `first` and the same weekday of each later week, up to and including `until`. */
export function weeklyDates(first: LocalDate, until: LocalDate): LocalDate[] {
  const weeks = Math.floor(daysBetween(first, until) / 7) + 1;
  return Array.from({ length: Math.max(weeks, 0) }, (_, week) => plusWeeks(first, week));
}

export const latestSeriesEnd = (first: LocalDate): LocalDate =>
  plusMonths(first, LIMITS.seriesYears * 12);
