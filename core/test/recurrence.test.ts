import { expect, test } from 'vitest';
import { latestSeriesEnd, weeklyDates } from '../src/rules/recurrence';

test.each([
  ['2027-12-27', '2028-01-10', ['2027-12-27', '2028-01-03', '2028-01-10']],
  ['2028-02-22', '2028-03-06', ['2028-02-22', '2028-02-29']],
  ['2027-01-11', '2027-01-11', ['2027-01-11']],
  ['2027-01-11', '2026-12-01', []],
])('weekly from %s until %s', (first, until, dates) => {
  expect(weeklyDates(first, until)).toEqual(dates);
});

test('a series that starts on a leap day may run to the end of February two years on', () => {
  expect(latestSeriesEnd('2028-02-29')).toBe('2030-02-28');
});
