import type { LocalDate, LocalDateTime, LocalTime } from './dates';
import { daySpan, overlaps, spanOf, wallMinutes, type Span } from './spans';

export interface ClosedPeriod {
  firstDay: LocalDate;
  lastDay: LocalDate;
  /** Applies to the first day only: a feast closes from the afternoon of its eve. */
  fromTime?: LocalTime | null;
}

export const closedSpan = ({ firstDay, lastDay, fromTime }: ClosedPeriod): Span => ({
  from: wallMinutes(`${firstDay}T${fromTime ?? '00:00'}`),
  to: daySpan(lastDay).to,
});

/** The closed period that a lesson falls on or runs into, if there is one. */
export function closedDayAt<Period extends ClosedPeriod>(
  periods: readonly Period[],
  start: LocalDateTime,
  durationMin: number,
): Period | undefined {
  const lesson = spanOf(start, durationMin);
  return periods.find((period) => overlaps(closedSpan(period), lesson));
}

/** The closed period on a date, and from what time; a whole day wins over half of one. */
export function closureOn<Period extends ClosedPeriod>(
  periods: readonly Period[],
  date: LocalDate,
): { period: Period; from: LocalTime } | undefined {
  return periods
    .filter((period) => period.firstDay <= date && date <= period.lastDay)
    .map((period) => ({ period, from: (period.firstDay === date && period.fromTime) || '00:00' }))
    .sort((a, b) => a.from.localeCompare(b.from))[0];
}

export function isWithin(inner: ClosedPeriod, outer: ClosedPeriod): boolean {
  const [part, whole] = [closedSpan(inner), closedSpan(outer)];
  return whole.from <= part.from && part.to <= whole.to;
}
