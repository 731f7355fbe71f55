import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allocate, fillInOrder } from '../src/rules/allocation';
import { formatMoney } from '../src/rules/money';
import { settlePlan } from '../src/rules/planChoice';
import { chargesOwed, lessonFee, packageUse, type PlanTerms } from '../src/rules/pricing';

const SEEDED = { seed: 2027 };

const terms = (given: Partial<PlanTerms>): PlanTerms => ({
  type: 'fixed',
  amountKurus: 100_000,
  packageSize: null,
  instalments: 1,
  firstDue: '2027-01-31',
  firstMonthKurus: null,
  lastPackage: null,
  ...given,
});

const lessonsOn = (...dates: string[]) =>
  dates.map((date) => ({ lessonId: date, start: `${date}T00:30:00+03:00`, durationMin: 50 }));

const owed = (given: Partial<PlanTerms>, use = {}) =>
  chargesOwed(terms(given), { lessons: [], today: '2027-01-04', ...use }).map((charge) => [
    charge.dueDate,
    charge.amountKurus,
  ]);

describe('hourly', () => {
  test('₺850 an hour for 50 minutes is ₺708,33, due at the end of the lesson’s own month', () => {
    const lessons = lessonsOn('2027-02-01', '2028-02-10');
    expect(owed({ type: 'hourly', amountKurus: 85_000 }, { lessons })).toEqual([
      ['2027-02-28', 70_833],
      ['2028-02-29', 70_833],
    ]);
  });

  test('is within half a kuruş of the exact fee, and a half goes up', () => {
    const price = fc.integer({ min: 1, max: 1_000_000_000 });
    fc.assert(
      fc.property(price, fc.integer({ min: 15, max: 240 }), (hourly, minutes) => {
        const error = BigInt(lessonFee(hourly, minutes)) * 60n - BigInt(hourly) * BigInt(minutes);
        return error > -30n && error <= 30n;
      }),
      SEEDED,
    );
    expect(lessonFee(101, 30)).toBe(51);
  });

  test('a fee that rounds to nothing is no charge', () => {
    const lessons = [{ ...lessonsOn('2027-01-05')[0], durationMin: 15 }];
    expect(owed({ type: 'hourly', amountKurus: 1 }, { lessons })).toEqual([]);
  });
});

describe('fixed', () => {
  test('₺1.000 in three puts the remainder first, and counts each date from the first', () => {
    expect(owed({ instalments: 3 })).toEqual([
      ['2027-01-31', 33_334],
      ['2027-02-28', 33_333],
      ['2027-03-31', 33_333],
    ]);
    expect(formatMoney(33_334)).toBe('₺333,34');
  });

  test('instalments always add up to the fee', () => {
    const fee = fc.integer({ min: 12, max: 1_000_000_000 });
    fc.assert(
      fc.property(fee, fc.integer({ min: 1, max: 12 }), (amountKurus, instalments) => {
        const amounts = owed({ amountKurus, instalments }).map(([, kurus]) => Number(kurus));
        expect(amounts.reduce((sum, kurus) => sum + kurus)).toBe(amountKurus);
        expect(new Set(amounts.slice(1)).size).toBeLessThan(2);
      }),
      SEEDED,
    );
  });
});

describe('package', () => {
  const ofTwo = { type: 'package', packageSize: 2, firstDue: '2027-01-04' } as const;
  const lessons = lessonsOn('2027-01-05', '2027-01-12', '2027-01-19', '2027-01-26');

  test('renews seven days after each lesson that uses one up, until the last package', () => {
    const dates = (given: object) => owed({ ...ofTwo, ...given }, { lessons }).map(([due]) => due);
    expect(dates({})).toEqual(['2027-01-04', '2027-01-19', '2027-02-02']);
    expect(dates({ lastPackage: 2 })).toEqual(['2027-01-04', '2027-01-19']);
  });

  test.each([
    [6, null, { number: 1, used: 6 }],
    [8, null, { number: 2, used: 0 }],
    [8, 1, { number: 1, used: 8 }],
    [17, 2, { number: 2, used: 8 }],
  ])('%i lessons of 8, with last package %s', (counted, lastPackage, use) => {
    expect(packageUse({ packageSize: 8, lastPackage }, counted)).toEqual(use);
  });
});

describe('monthly', () => {
  const monthly = { type: 'monthly', firstMonthKurus: 40_000 } as const;

  test('owes each month that has begun, on the first due date’s day', () => {
    expect(owed(monthly, { today: '2026-11-30' })).toEqual([]);
    expect(owed(monthly, { today: '2027-03-01' })).toEqual([
      ['2027-01-31', 40_000],
      ['2027-02-28', 100_000],
      ['2027-03-31', 100_000],
    ]);
  });

  test('leaves out the months that have been dealt with', () => {
    expect(owed(monthly, { today: '2027-03-01', fromMonth: '2027-03' })).toEqual([
      ['2027-03-31', 100_000],
    ]);
  });
});

describe('the plan of a place', () => {
  const plan = (id: string, given = {}) => ({
    id,
    groupId: null,
    madeOn: '2027-01-01',
    endedOn: null,
    usedUp: false,
    ...given,
  });
  const place = { date: '2027-01-10', groupId: null, chosenPlanId: null, replacedPlanId: null };
  const [piano, english] = [plan('piano'), plan('english')];
  const choir = plan('choir', { groupId: 'group' });
  const ended = (endedOn: string) => plan('old', { endedOn });
  const made = (madeOn: string) => plan('new', { madeOn });

  test.each([
    ['the only private one', {}, [piano, choir], 'piano'],
    ['the group’s', { groupId: 'group' }, [piano, choir], 'choir'],
    ['none for another group', { groupId: 'other' }, [piano, choir], null],
    ['none of two', {}, [piano, english], null],
    ['the chosen of two', { chosenPlanId: 'english' }, [piano, english], 'english'],
    ['not a chosen one that ended', { chosenPlanId: 'old' }, [ended('2027-01-09'), piano], 'piano'],
    ['not a package that is used up', {}, [plan('old', { usedUp: true }), piano], 'piano'],
    ['one made after the lesson', {}, [made('2027-01-12')], 'new'],
    ['one that ended that day', {}, [ended('2027-01-10')], 'old'],
    ['the one that ran then', {}, [ended('2027-01-12'), made('2027-01-12')], 'old'],
    ['the new one on the day of a change', {}, [ended('2027-01-10'), made('2027-01-10')], 'new'],
    ['none of two that ran then', {}, [ended('2027-01-12'), english], null],
    ['the replaced lesson’s', { replacedPlanId: 'old', chosenPlanId: 'piano' }, [piano], 'old'],
  ])('is %s', (_, given, plans, expected) => {
    expect(settlePlan({ ...place, ...given }, plans)).toBe(expected);
  });
});

describe('allocation', () => {
  test('an amount fills charges in their order', () => {
    expect(fillInOrder(250, [100, 200, 300], (room) => room)).toEqual([
      { item: 100, kurus: 100 },
      { item: 200, kurus: 150 },
    ]);
  });

  test('credit from several parts pays charges in order, and the rest stays', () => {
    const parts = [150, 500].map((creditKurus, index) => ({ id: `p${index}`, creditKurus }));
    const charges = [100, 200].map((remainingKurus, index) => ({
      id: `c${index}`,
      remainingKurus,
    }));
    expect(allocate(parts, charges)).toEqual([
      { partId: 'p0', chargeId: 'c0', kurus: 100 },
      { partId: 'p0', chargeId: 'c1', kurus: 50 },
      { partId: 'p1', chargeId: 'c1', kurus: 150 },
    ]);
  });
});
