import type { Charge } from '@kursiva/core/contract/charges';
import { joinedLine, lineOf, remainingOf, withOtherLines } from '@/features/billing/lines';
import { roughLira } from '@/features/billing/receivables/receivable';

const charge = (id: string, fields: Partial<Charge> = {}) =>
  ({
    id,
    amountKurus: 70_833,
    paidKurus: 0,
    status: 'pending',
    dueDate: '2027-01-31',
    ...fields,
  }) as Charge;

test('a month of lessons leaves out void ones, and is unpaid while any lesson is', () => {
  const voided = charge('a', { status: 'void' });
  const month = joinedLine([
    voided,
    charge('b', { status: 'paid', paidKurus: 70_833 }),
    charge('c', { paidKurus: 833 }),
  ]);
  expect(month).toMatchObject({
    chargeIds: ['b', 'c'],
    amountKurus: 141_666,
    paidKurus: 71_666,
    status: 'pending',
  });
  expect(remainingOf(voided)).toBe(0);
  expect(joinedLine([voided])).toBeUndefined();
});

test('a lesson being collected is not offered a second time inside its month', () => {
  const lesson = lineOf(charge('b'));
  const itsMonth = { ...lineOf(charge('a')), chargeIds: ['a', 'b'] };
  const book = lineOf(charge('c', { dueDate: '2027-01-10' }));
  expect(withOtherLines([lesson], [itsMonth, book])).toEqual([book, lesson]);
});

test.each([
  [1, '1', 'lira'],
  [99_949, '999', 'lira'],
  [99_950, '1', 'thousands'],
  [333_334, '3,3', 'thousands'],
  [1_250_000, '13', 'thousands'],
  [99_950_000, '1', 'millions'],
])('%d kuruş fits a calendar day as %s %s', (kurus, value, unit) => {
  expect(roughLira(kurus)).toEqual({ value, unit });
});
