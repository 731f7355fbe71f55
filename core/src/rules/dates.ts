import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// Calendar values are text on the institution's wall clock. They compare with `<`, and no
// device's zone can shift them.

/** `2027-01-31` */
export type LocalDate = string;
/** `2027-01` */
export type LocalMonth = string;
/** `17:00` */
export type LocalTime = string;
/** `2027-01-31T17:00`. A `Moment` starts the same way, so it can stand wherever this is read. */
export type LocalDateTime = string;
/** `2027-01-31T17:00:00+03:00`: an instant, written with the institution's offset. */
export type Moment = string;

const toLocalDate = (date: Date): LocalDate => formatISO(date, { representation: 'date' });

export const dateOf = (value: LocalDateTime): LocalDate => value.slice(0, 10);
export const timeOf = (value: LocalDateTime): LocalTime => value.slice(11, 16);
export const monthOf = (value: LocalDate): LocalMonth => value.slice(0, 7);
export const at = (date: LocalDate, time: LocalTime): LocalDateTime => `${date}T${time}`;
export const wallClockOf = (moment: Moment): LocalDateTime => moment.slice(0, 16);

export const plusDays = (date: LocalDate, days: number): LocalDate =>
  toLocalDate(addDays(parseISO(date), days));

/** Keeps the day of the month, or takes the last day of a shorter month. */
export const plusMonths = (date: LocalDate, months: number): LocalDate =>
  toLocalDate(addMonths(parseISO(date), months));

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** Monday is 1, Sunday 7. */
export const weekdayOf = (date: LocalDate): number => getISODay(parseISO(date));
export const mondayOf = (date: LocalDate): LocalDate => plusDays(date, 1 - weekdayOf(date));
export const firstDayOf = (month: LocalMonth): LocalDate => `${month}-01`;
export const lastDayOf = (month: LocalMonth): LocalDate =>
  toLocalDate(lastDayOfMonth(parseISO(month)));

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const minutesOf = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Minutes since midnight as a time of day; past midnight the clock starts again. */
export function timeAt(minutes: number): LocalTime {
  const twoDigits = (part: number) => String(part).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}
