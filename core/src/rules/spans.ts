import { MINUTE_MS, type LocalDate, type LocalDateTime } from './dates';

// Searching compares many times, so it counts them as minutes on the institution's wall clock,
// where every day is equally long.

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Includes `from` and not `to`. */
export interface Span {
  from: number;
  to: number;
}

export const wallMinutes = (local: LocalDateTime): number =>
  Date.parse(`${local.slice(0, 16)}Z`) / MINUTE_MS;

export const wallClockAt = (minutes: number): LocalDateTime =>
  new Date(minutes * MINUTE_MS).toISOString().slice(0, 16);

export function spanOf(start: LocalDateTime, durationMin: number): Span {
  const from = wallMinutes(start);
  return { from, to: from + durationMin };
}

export const daySpan = (date: LocalDate): Span => spanOf(`${date}T00:00`, DAY_MINUTES);

export const overlaps = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;
