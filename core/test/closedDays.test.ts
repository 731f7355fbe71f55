import { expect, test } from 'vitest';
import { closedDayAt, closureOn } from '../src/rules/closedDays';
import { holidaysFrom } from '../src/rules/holidays';

const feast = { firstDay: '2027-03-08', lastDay: '2027-03-11', fromTime: '13:00' };

test.each([
  ['2027-03-08T12:00', false],
  ['2027-03-08T12:15', true],
  ['2027-03-09T09:00', true],
  ['2027-03-11T23:45', true],
  ['2027-03-12T00:00', false],
])('an hour from %s falls on the feast: %s', (start, isClosed) => {
  expect(closedDayAt([feast], start, 60)).toBe(isClosed ? feast : undefined);
});

test('only the first day is half a day, and a whole closed day wins over it', () => {
  const snow = { firstDay: '2027-03-08', lastDay: '2027-03-08', fromTime: null };
  expect(closureOn([feast], '2027-03-08')?.from).toBe('13:00');
  expect(closureOn([feast], '2027-03-09')?.from).toBe('00:00');
  expect(closureOn([feast, snow], '2027-03-08')?.period).toBe(snow);
  expect(closureOn([feast], '2027-03-12')).toBeUndefined();
});

test('the holidays of the twelve months from January 2027', () => {
  expect(holidaysFrom('2027-01-04').map(Object.values)).toEqual([
    ['ramazanFeast', '2027-03-08', '2027-03-11', '13:00'],
    ['childrensDay', '2027-04-23', '2027-04-23', null],
    ['labourDay', '2027-05-01', '2027-05-01', null],
    ['kurbanFeast', '2027-05-15', '2027-05-19', '13:00'],
    ['youthDay', '2027-05-19', '2027-05-19', null],
    ['democracyDay', '2027-07-15', '2027-07-15', null],
    ['victoryDay', '2027-08-30', '2027-08-30', null],
    ['republicDay', '2027-10-28', '2027-10-29', '13:00'],
    ['newYear', '2028-01-01', '2028-01-01', null],
  ]);
});

test('a feast is offered until it is over, and twice where it comes twice in twelve months', () => {
  const feasts = holidaysFrom('2027-03-11').filter(({ key }) => key === 'ramazanFeast');
  expect(feasts.map(({ lastDay }) => lastDay)).toEqual(['2027-03-11', '2028-02-28']);
});
