import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, readTypedAmount } from '../src/rules/money';

test.each([
  [0, '₺0,00'],
  [5, '₺0,05'],
  [33334, '₺333,34'],
  [125050, '₺1.250,50'],
  [-70833, '-₺708,33'],
  [2147483648, '₺21.474.836,48'],
])('%i kuruş is shown as %s', (kurus, shown) => {
  expect(formatMoney(kurus)).toBe(shown);
});

test.each([
  ['1500', 150000],
  ['1.500', 150000],
  ['1.500,50', 150050],
  ['1500,5', 150050],
  ['1500.50', 150050],
  ['1,500.50', 150050],
  ['₺1.500', 150000],
  [' 1 500 TL ', 150000],
  ['1500tl', 150000],
  ['1\u00a0500,00 ₺', 150000],
  ['1.000.000', 100000000],
  ['1,000,000', 100000000],
  ['0,29', 29],
  ['19.99', 1999],
  ['1500,', 150000],
])('"%s" is read as %i kuruş', (typed, kurus) => {
  expect(readTypedAmount(typed)).toEqual({ kurus });
});

test.each(['1,500', '₺12,345'])('"%s" is ambiguous', (typed) => {
  expect(readTypedAmount(typed)).toEqual({ problem: 'ambiguous_amount' });
});

test.each(['', 'bin', '-5', '1e3', '1.50.0', '1500,505', '0.500', '15TL00'])(
  '"%s" is no amount',
  (typed) => {
    expect(readTypedAmount(typed)).toEqual({ problem: 'invalid_amount' });
  },
);

test('whatever is shown reads back as the same amount', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (kurus) => {
      expect(readTypedAmount(formatMoney(kurus))).toEqual({ kurus });
    }),
    { seed: 7 },
  );
});
