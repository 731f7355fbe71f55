import { beforeEach, describe, expect, test } from 'vitest';
import { inInstitution } from '../../src/context';
import { skipLapsedMonths } from '../../src/features/billing/billMonths';
import { sharedServer } from '../support/sharedServer';
import { openDesk, type Desk } from './desk';

const server = sharedServer();
let desk: Desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

async function sweepAt(time: string) {
  server.clock.set(time);
  await server.sweep();
}

describe('fixed', () => {
  const inThree = {
    type: 'fixed',
    amountKurus: 100_000,
    instalments: 3,
    firstDue: '2027-01-31',
  } as const;

  test('issues the instalments that its preview showed', async () => {
    const preview = await desk.owner.call('previewPlan', { studentId: desk.studentId, ...inThree });
    expect(await desk.ledger()).toEqual([]);
    const plan = await desk.plan(inThree);

    expect(plan).toMatchObject({ ...inThree, live: true, chargedKurus: 100_000, paidKurus: 0 });
    expect(await desk.ledger()).toEqual([
      '2027-01-31 33334 pending',
      '2027-02-28 33333 pending',
      '2027-03-31 33333 pending',
    ]);
    expect(await desk.charges()).toMatchObject(
      preview.charges.map(({ later, ...charge }) => charge),
    );
  });

  test('keeps its instalments when it ends, and cannot be re-priced', async () => {
    const { id } = await desk.plan(inThree);
    const refusal = await desk.owner.refusal('updatePlan', { id, amountKurus: 90_000 });
    await desk.owner.call('endPlan', { id });

    expect(refusal.code).toBe('fixed_price_issued');
    expect((await desk.balance()).unpaidKurus).toBe(100_000);
  });

  test('voiding on leaving turns instalments paid in advance into credit', async () => {
    const id = desk.studentId;
    await desk.plan({ ...inThree, firstDue: '2027-01-04' });
    await desk.collect(await desk.charges(), 100_000);
    const preview = await desk.owner.call('previewLeaving', { id });
    await desk.owner.call('letStudentLeave', { id, instalmentsNotDue: 'void' });

    expect(preview).toMatchObject({ instalmentsNotDue: 2, instalmentsNotDueKurus: 0 });
    expect((await desk.balance()).creditKurus).toBe(66_666);
  });

  test('leaving a group voids only that group’s later instalments, and resuming brings them back', async () => {
    const { id } = await desk.group();
    const member = { id, studentId: desk.studentId };
    const ofGroup = await desk.plan({ ...inThree, groupId: id, firstDue: '2027-01-04' });
    await desk.plan(inThree);

    await desk.owner.call('removeGroupMember', { ...member, voidInstalmentsNotDue: true });
    expect((await desk.balance()).unpaidKurus).toBe(133_334);

    await desk.owner.call('addGroupMember', member);
    await desk.owner.call('resumePlan', { id: ofGroup.id });
    expect((await desk.balance()).unpaidKurus).toBe(200_000);
  });
});

test.each([
  [{ amountKurus: 0 }, 'amountKurus', 'amount_out_of_range'],
  [{ amountKurus: 1_000_000_001 }, 'amountKurus', 'amount_out_of_range'],
  [{ amountKurus: 10.5 }, 'amountKurus', 'invalid_value'],
  [{ amountKurus: 2, instalments: 3 }, 'instalments', 'instalment_too_small'],
  [{ instalments: 13 }, 'instalments', 'too_large'],
  [{ firstDue: '2027-02-30' }, 'firstDue', 'invalid_date'],
  [{ type: 'hourly', instalments: 2 }, 'instalments', 'not_for_plan_type'],
  [{ type: 'package' }, 'packageSize', 'required'],
  [{ type: 'monthly' }, 'groupId', 'monthly_needs_group'],
  [{ type: 'monthly', firstMonthKurus: 100_001 }, 'firstMonthKurus', 'first_month_higher'],
] as const)('a plan with %j is refused beside %s', async (given, field, code) => {
  const refusal = await desk.owner.refusal('createPlan', {
    studentId: desk.studentId,
    type: 'fixed',
    amountKurus: 100_000,
    firstDue: '2027-01-31',
    ...given,
  });
  expect(refusal).toMatchObject({ status: 400, fields: { [field]: { code } } });
  expect(await desk.plans()).toEqual([]);
});

describe('monthly', () => {
  let groupId: string;
  beforeEach(async () => {
    groupId = (await desk.group()).id;
  });
  const terms = () => ({
    studentId: desk.studentId,
    groupId,
    type: 'monthly' as const,
    amountKurus: 200_000,
    firstDue: '2027-01-31',
  });
  const monthsCharged = async () =>
    (await desk.charges()).map((charge) => charge.dueDate.slice(0, 7));

  test('charges a month that has begun at once, and the next at local midnight on the 1st', async () => {
    await desk.plan({ ...terms(), firstMonthKurus: 50_000 });
    await sweepAt('2027-01-31T20:59:00Z');
    expect(await desk.ledger()).toEqual(['2027-01-31 50000 pending']);
    await sweepAt('2027-01-31T21:00:00Z');
    expect(await desk.ledger()).toEqual(['2027-01-31 50000 overdue', '2027-02-28 200000 pending']);
  });

  test('waits for its first month, and makes up missed ones once', async () => {
    await desk.plan({ ...terms(), firstDue: '2027-02-15' });
    expect(await monthsCharged()).toEqual([]);
    await sweepAt('2027-04-10T09:00:00+03:00');
    await server.sweep();
    expect(await monthsCharged()).toEqual(['2027-02', '2027-03', '2027-04']);
  });

  test('six runs at once give each member one charge', async () => {
    const second = await desk.school.addStudent('Ada Yılmaz');
    await desk.owner.call('addGroupMember', { id: groupId, studentId: second.id });
    for (const studentId of [desk.studentId, second.id]) {
      await desk.plan({ ...terms(), studentId, firstDue: '2027-02-05' });
    }
    server.clock.set('2027-02-01T00:00:30+03:00');
    await Promise.all(Array.from({ length: 6 }, () => server.sweep()));

    const charged = (await desk.charges()).map((charge) => charge.studentId);
    expect(charged.sort()).toEqual([desk.studentId, second.id].sort());
  });

  test('leaving the group ends it, and rejoining does not charge the month again', async () => {
    const member = { id: groupId, studentId: desk.studentId };
    await desk.plan(terms());
    await desk.owner.call('removeGroupMember', member);
    expect(await desk.plans()).toMatchObject([{ endedOn: '2027-01-04', live: false }]);
    expect((await desk.owner.refusal('createPlan', terms())).code).toBe('plan_needs_membership');

    await desk.owner.call('addGroupMember', member);
    const preview = await desk.owner.call('previewPlan', terms());
    expect(preview.charges[0]).toMatchObject({ dueDate: '2027-02-28', later: true });
    await desk.plan(terms());
    expect((await desk.owner.refusal('createPlan', terms())).code).toBe('group_has_plan');
    await sweepAt('2027-02-01T09:00:00+03:00');
    expect(await monthsCharged()).toEqual(['2027-01', '2027-02']);
  });

  test('a month that began before a new price or the end is owed, sweep or no sweep', async () => {
    const { id } = await desk.plan(terms());
    server.clock.set('2027-02-01T00:00:10+03:00');
    await desk.owner.call('updatePlan', { id, amountKurus: 250_000 });
    server.clock.set('2027-03-01T00:00:10+03:00');
    await desk.owner.call('endPlan', { id });
    await sweepAt('2027-05-01T09:00:00+03:00');

    const amounts = (await desk.charges()).map((charge) => charge.amountKurus);
    expect(amounts).toEqual([200_000, 200_000, 250_000]);
    await desk.owner.call('resumePlan', { id });
    expect(await monthsCharged()).toEqual(['2027-01', '2027-02', '2027-03', '2027-05']);
  });

  test('a plan that replaces the group’s other one starts with the month after it', async () => {
    await desk.plan(terms());
    await desk.plan({ ...terms(), amountKurus: 150_000, otherPlan: 'ends' });
    await sweepAt('2027-02-01T09:00:00+03:00');
    expect(await desk.ledger()).toEqual(['2027-01-31 200000 overdue', '2027-02-28 150000 pending']);
  });

  test('a plan removed as a mistake frees its month for the right one', async () => {
    const { id } = await desk.plan({ ...terms(), amountKurus: 2_000_000 });
    await desk.owner.call('removePlan', { id });
    await desk.plan(terms());
    expect(await desk.ledger({ status: 'unpaid' })).toEqual(['2027-01-31 200000 pending']);
  });

  test('removing a replaced plan lets its successor charge the month', async () => {
    const { id } = await desk.plan({ ...terms(), amountKurus: 2_000_000 });
    await desk.plan({ ...terms(), otherPlan: 'ends' });
    await desk.owner.call('removePlan', { id });
    expect(await desk.ledger({ status: 'unpaid' })).toEqual(['2027-01-31 200000 pending']);
  });

  test('months wholly inside an ended trial are never charged', async () => {
    const { id } = desk.school.institution;
    await server.query('update institutions set activated = false where id = $1', [id]);
    await desk.plan(terms());
    // The trial ends on 5 March, and no sweep has run since January.
    await sweepAt('2027-06-10T09:00:00+03:00');
    expect(await monthsCharged()).toEqual(['2027-01']);

    await inInstitution(server.services, id, skipLapsedMonths);
    await desk.school.activate();
    await server.sweep();
    expect(await monthsCharged()).toEqual(['2027-01', '2027-02', '2027-03', '2027-06']);
  });

  test('the receivables calendar shows what is issued and the fees to come', async () => {
    await desk.plan({ ...terms(), firstDue: '2027-01-15', firstMonthKurus: 90_000 });
    await desk.collect([await desk.charge(30_000, { dueDate: '2027-02-15' })], 10_000);
    const mistake = await desk.charge(5_000, { dueDate: '2027-02-20' });
    await desk.owner.call('voidCharge', { id: mistake.id, reason: 'Yanlış' });

    const january = await desk.owner.call('getReceivables', { month: '2027-01' });
    const february = await desk.owner.call('getReceivables', { month: '2027-02' });
    const figures = { dueKurus: 30_000, unpaidKurus: 20_000, comingKurus: 200_000 };
    expect(february.days).toEqual([{ date: '2027-02-15', ...figures }]);
    expect(january.months.slice(0, 3)).toEqual([
      { month: '2027-01', dueKurus: 90_000, unpaidKurus: 90_000, comingKurus: 0 },
      { month: '2027-02', ...figures },
      { month: '2027-03', dueKurus: 0, unpaidKurus: 0, comingKurus: 200_000 },
    ]);
  });

  test('PostgreSQL itself refuses a second charge for a key, or for a group’s month', async () => {
    await desk.plan(terms());
    const another = await desk.plan();
    const { id, planId } = (await desk.charges())[0]!;
    const copyUnder = (copyPlanId: string | null) =>
      server.query(
        `insert into charges (plan_id, institution_id, branch_id, student_id, key, monthly_group_id, origin, amount_kurus, due_date, created_at)
         select $2, institution_id, branch_id, student_id, key, monthly_group_id, origin, amount_kurus, due_date, created_at
         from charges where id = $1`,
        [id, copyPlanId],
      );

    await expect(copyUnder(planId)).rejects.toMatchObject({ constraint: 'one_charge_per_key' });
    await expect(copyUnder(another.id)).rejects.toMatchObject({
      constraint: 'one_charge_per_group_month',
    });
  });
});
