import { refusalText, type Refusal } from '@kursiva/core/contract/refusal';
import {
  dateOf,
  daysBetween,
  minutesOf,
  monthOf,
  timeAt,
  timeOf,
  type LocalDate,
  type LocalDateTime,
  type LocalMonth,
} from '@kursiva/core/rules/dates';
import type { Language } from '@kursiva/core/rules/language';
import { formatMoney } from '@kursiva/core/rules/money';
import { formatPhone } from '@kursiva/core/rules/phone';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import { i18n, useLanguage } from './index';

const LOCALES = { en: enUS, tr };
const THOUSANDS = { en: ',', tr: '.' };
const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

const yearOf = (date: LocalDate) => date.slice(0, 4);

/** Whatever takes a date also takes a date with a time, and reads it as it is written. */
function formatsIn(language: Language) {
  const t = i18n.getFixedT(language);
  const written = (pattern: string) => (value: LocalDate | LocalMonth) =>
    format(parseISO(dateOf(value)), pattern, { locale: LOCALES[language] });

  const dayMonth = written('d MMM');
  const date = written('d MMM yyyy');
  const dayMonthLong = written('d MMMM');
  const dateLong = written('d MMMM yyyy');
  const day = written(language === 'tr' ? 'd MMMM EEEE' : 'EEEE, d MMMM');
  const dayWithYear = written(language === 'tr' ? 'd MMMM yyyy EEEE' : 'EEEE, d MMMM yyyy');
  const dayNumber = written('d');
  // Turkish calendars print Saturday as Cmt, where date-fns has Cts.
  const weekdayShort = (value: LocalDate) => written('EEE')(value).replace('Cts', 'Cmt');
  const month = written('LLLL yyyy');
  const shortDate = (value: LocalDate, today: LocalDate) =>
    Math.abs(daysBetween(today, dateOf(value))) < 180 ? dayMonth(value) : date(value);
  const shortDay = (value: LocalDate, today: LocalDate) =>
    language === 'tr'
      ? `${shortDate(value, today)} ${weekdayShort(value)}`
      : `${weekdayShort(value)} ${shortDate(value, today)}`;
  const nearDay = (value: LocalDate, today: LocalDate) => {
    const key = NEAR_DAYS[daysBetween(today, dateOf(value)) + 1];
    return key && t(key);
  };
  const count = (value: number) => String(value).replace(/\B(?=(\d{3})+$)/g, THOUSANDS[language]);
  const duration = (minutes: number) => t('common.minutes', { minutes });

  return {
    language,
    /** 11 Oca */
    dayMonth,
    /** 1 Şubat */
    dayMonthLong,
    /** 7 Haz 2027 */
    date,
    /** 7 Haziran 2027 */
    dateLong,
    /** 22 Ara, with the year once it is half a year from today. */
    shortDate,
    /** 12 Oca Sal, with the year as in `shortDate`. */
    shortDay,
    /** 7 Ocak Perşembe */
    day,
    /** 7 Ocak 2027 Perşembe */
    dayWithYear,
    /** 7 */
    dayNumber,
    /** Perşembe */
    weekday: written('EEEE'),
    /** Per */
    weekdayShort,
    /** Ocak 2027 */
    month,
    /** Ocak */
    monthName: written('LLLL'),
    /** Oca */
    monthShort: written('LLL'),
    /** Eylül 2026 – Ocak 2027 */
    monthRange: (from: LocalMonth, to: LocalMonth) =>
      monthOf(from) === monthOf(to) ? month(to) : `${month(from)} – ${month(to)}`,
    /** 4 – 10 Ocak 2027; 25 Oca – 7 Şub 2027 */
    dateRange(from: LocalDate, to: LocalDate) {
      if (dateOf(from) === dateOf(to)) return dateLong(to);
      if (monthOf(from) === monthOf(to)) return `${dayNumber(from)} – ${dateLong(to)}`;
      return `${yearOf(from) === yearOf(to) ? dayMonth(from) : date(from)} – ${date(to)}`;
    },
    /** Bugün, Yarın, Dün; otherwise 12 Ocak Salı, with the year if it is another. */
    relativeDay: (value: LocalDate, today: LocalDate) =>
      nearDay(value, today) ?? (yearOf(value) === yearOf(today) ? day : dayWithYear)(value),
    /** Bugün, Yarın, Dün; otherwise as `shortDay`. */
    relativeShortDay: (value: LocalDate, today: LocalDate) =>
      nearDay(value, today) ?? shortDay(value, today),
    /** Yarın 17:00; 9 Oca 11:00 */
    relativeDateTime: (value: LocalDateTime, today: LocalDate) =>
      `${nearDay(value, today) ?? shortDate(value, today)} ${timeOf(value)}`,
    /** 11 Oca, 10:30 */
    dateTime: (value: LocalDateTime) => `${dayMonth(value)}, ${timeOf(value)}`,
    /** 10:30 */
    time: timeOf,
    /** 11:00 – 12:00 */
    timeRange: (start: LocalDateTime, durationMin: number) =>
      `${timeOf(start)} – ${timeAt(minutesOf(timeOf(start)) + durationMin)}`,
    /** 90 dk */
    duration,
    /** 12 sa 30 dk */
    hours(minutes: number) {
      if (minutes < 60) return duration(minutes);
      const hours = t('common.hours', { hours: count(Math.floor(minutes / 60)) });
      return minutes % 60 ? `${hours} ${duration(minutes % 60)}` : hours;
    },
    /** 1.204 */
    count,
    /** 0.64 → %64 */
    percent: (share: number) => t('common.percent', { value: Math.round(share * 100) }),
    /** A deleted student's name is empty. */
    studentName: (name: string) => name || t('common.deletedStudent'),
    money: formatMoney,
    phone: formatPhone,
    refusal: (refusal: Refusal) => refusalText(refusal, language),
  };
}

const FORMATS = { en: formatsIn('en'), tr: formatsIn('tr') };

export type Format = ReturnType<typeof formatsIn>;

/** Each language has its own object, so whatever was memoised on it is drawn again on a switch. */
export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
