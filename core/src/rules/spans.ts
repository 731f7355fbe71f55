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

/** Days are counted like the minutes: from 1 January 1970. */
export const dayAt = (minutes: number): number => Math.floor(minutes / DAY_MINUTES);
export const dayNumberOf = (date: LocalDate): number => dayAt(daySpan(date).from);

/** Spans filed under each day that they touch. */
export type Diary = ReadonlyMap<number, readonly Span[]>;

export function diaryOf(spans: Iterable<Span>): Diary {
  const diary = new Map<number, Span[]>();
  for (const span of spans) {
    for (let day = dayAt(span.from); day * DAY_MINUTES < span.to; day += 1) {
      const entries = diary.get(day);
      if (entries) entries.push(span);
      else diary.set(day, [span]);
    }
  }
  return diary;
}

/** For a span no longer than a day, such as a lesson. */
export const isFreeIn = (diary: Diary, span: Span): boolean =>
  [dayAt(span.from), dayAt(span.to)].every(
    (day) => !diary.get(day)?.some((entry) => overlaps(entry, span)),
  );
