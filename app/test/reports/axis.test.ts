import { monthsOf } from '@kursiva/core/rules/reportPeriod';
import { axisTopKurus, inLargeUnits, monthsToName } from '@/features/reports/report/axis';

test.each([
  [-500, { value: 100 }],
  [70_833, { value: 800 }],
  [15_000_000, { value: 150, unit: 'thousands' }],
  [15_000_001, { value: 200, unit: 'thousands' }],
  [99_999_999, { value: 1, unit: 'millions' }],
  [2_999_999_997, { value: 30, unit: 'millions' }],
])('the axis over %d kuruş ends at a round amount', (highestKurus, top) => {
  expect(inLargeUnits(axisTopKurus(highestKurus))).toEqual(top);
});

test('narrow months are named at even steps that include January', () => {
  const months = monthsOf({ from: '2026-02', to: '2027-01' });
  expect(monthsToName(months, 40)).toEqual(months);
  expect(monthsToName(months, 11)).toEqual(['2026-04', '2026-07', '2026-10', '2027-01']);
  expect(monthsToName(months, 4)).toEqual(['2027-01']);
});
