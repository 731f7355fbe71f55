import type { Holiday } from '../contract/closedDays';
import { closedSpan, isWithin, type ClosedPeriod } from './closedDays';
import { daysBetween, plusDays, plusMonths, type LocalDate } from './dates';
import { overlaps } from './spans';

interface HolidayRule {
  key: Holiday['key'];
  month: number;
  day: number;
  days?: number;
  /** The day before closes in the afternoon. */
  hasEve?: true;
}

const EVE_CLOSES_AT = '13:00';

const GREGORIAN: HolidayRule[] = [
  { key: 'newYear', month: 1, day: 1 },
  { key: 'childrensDay', month: 4, day: 23 },
  { key: 'labourDay', month: 5, day: 1 },
  { key: 'youthDay', month: 5, day: 19 },
  { key: 'democracyDay', month: 7, day: 15 },
  { key: 'victoryDay', month: 8, day: 30 },
  { key: 'republicDay', month: 10, day: 29, hasEve: true },
];

const HIJRI: HolidayRule[] = [
  { key: 'ramazanFeast', month: 10, day: 1, days: 3, hasEve: true },
  { key: 'kurbanFeast', month: 12, day: 10, days: 4, hasEve: true },
];

const holidayOn = (date: LocalDate, { key, days = 1, hasEve }: HolidayRule): Holiday => ({
  key,
  firstDay: hasEve ? plusDays(date, -1) : date,
  lastDay: plusDays(date, days - 1),
  fromTime: hasEve ? EVE_CLOSES_AT : null,
});

/** Slow to construct and needs full Intl, so it is created once, on first use. */
let hijriFormat: Intl.DateTimeFormat | undefined;

/** The first day and the number of the Hijri month that holds a date. */
function hijriMonthAt(date: LocalDate) {
  hijriFormat ??= new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  const parts = hijriFormat.formatToParts(new Date(date));
  const read = (type: 'month' | 'day') => Number(parts.find((part) => part.type === type)?.value);
  return { begins: plusDays(date, 1 - read('day')), month: read('month') };
}

function feastsBetween(from: LocalDate, to: LocalDate): Holiday[] {
  const { begins, month } = hijriMonthAt(from);
  if (begins > to) return [];
  const feasts = HIJRI.filter((rule) => rule.month === month).map((rule) =>
    holidayOn(plusDays(begins, rule.day - 1), rule),
  );
  // A Hijri month has 29 or 30 days.
  return [...feasts, ...feastsBetween(plusDays(begins, 30), to)];
}

/** Turkey's public holidays that are not over and begin within a year, earliest first. */
export function holidaysFrom(today: LocalDate): Holiday[] {
  const inAYear = plusMonths(today, 12);
  const fixed = [today, inAYear].flatMap((date) =>
    GREGORIAN.map((rule) => {
      const firstOfMonth = plusMonths(`${date.slice(0, 4)}-01-01`, rule.month - 1);
      return holidayOn(plusDays(firstOfMonth, rule.day - 1), rule);
    }),
  );
  return [...fixed, ...feastsBetween(today, inAYear)]
    .filter((holiday) => holiday.lastDay >= today && holiday.firstDay < inAYear)
    .sort((a, b) => a.firstDay.localeCompare(b.firstDay));
}

/** Whether closed days cover a holiday, or are that holiday with its dates corrected by a day. */
export function standsFor(closed: ClosedPeriod, holiday: Holiday): boolean {
  const isNear = (end: 'firstDay' | 'lastDay') =>
    Math.abs(daysBetween(closed[end], holiday[end])) <= 1;
  const isCorrected =
    isNear('firstDay') && isNear('lastDay') && overlaps(closedSpan(closed), closedSpan(holiday));
  return isCorrected || isWithin(holiday, closed);
}
