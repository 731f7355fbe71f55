import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lastDayOf, mondayOf, plusMonths } from '../src/rules/dates';
import { canonicalTimezone, zoneOf } from '../src/rules/zone';

test('Istanbul’s day turns at 21:00 UTC', () => {
  const istanbul = zoneOf('Europe/Istanbul');
  expect(istanbul.dateOf(new Date('2027-01-31T20:59:59Z'))).toBe('2027-01-31');
  expect(istanbul.dateOf(new Date('2027-01-31T21:00:00Z'))).toBe('2027-02-01');
  expect(istanbul.momentOf(istanbul.instantOf('2027-02-01T00:30'))).toBe(
    '2027-02-01T00:30:00+03:00',
  );
});

test('a skipped time moves forward and a repeated one is the first', () => {
  const berlin = zoneOf('Europe/Berlin');
  expect(berlin.momentOf(berlin.instantOf('2027-03-28T02:30'))).toBe('2027-03-28T03:30:00+02:00');
  expect(berlin.momentOf(berlin.instantOf('2027-10-31T02:30'))).toBe('2027-10-31T02:30:00+02:00');
});

test('remembered offsets agree with asking for each instant', () => {
  const timezones = fc.constantFrom(
    'Europe/Istanbul',
    'Europe/Berlin',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );
  const instants = fc.date({
    min: new Date('2010-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(timezones, instants, (timezone, instant) => {
      expect(zoneOf(timezone).momentOf(instant)).toBe(
        new TZDate(instant, timezone).toISOString().replace(/\.\d+/, ''),
      );
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('a typed zone gets its proper spelling, or is refused', () => {
  expect(canonicalTimezone('europe/istanbul')).toBe('Europe/Istanbul');
  expect(canonicalTimezone('Europe/Ankara')).toBeUndefined();
  expect(canonicalTimezone('+03:00')).toBeUndefined();
});

test('calendar arithmetic keeps to the calendar', () => {
  expect([1, 2].map((months) => plusMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
  ]);
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});
