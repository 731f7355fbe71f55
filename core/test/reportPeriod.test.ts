import { expect, test } from 'vitest';
import { lastMonths, monthsOf, schoolYearSoFar } from '../src/rules/reportPeriod';

test('a period lists its months across a new year', () => {
  expect(monthsOf(lastMonths(4, '2027-01-31'))).toEqual([
    '2026-10',
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

test.each([
  ['2027-01-07', '2026-09', '2027-01'],
  ['2027-08-31', '2026-09', '2027-08'],
  ['2027-09-01', '2027-09', '2027-09'],
])('on %s the school year runs from %s to %s', (today, from, to) => {
  expect(schoolYearSoFar(today)).toEqual({ from, to });
});
