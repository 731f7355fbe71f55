import { beforeEach, describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { everyPage, openDesk, type Desk } from './desk';

const server = sharedServer();
let desk: Desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

describe('lists', () => {
  test('a charge due 31 January is pending at 20:59 UTC and overdue at 21:00, with no job', async () => {
    await desk.collect([await desk.charge(50_000)], 20_000);
    server.clock.set('2027-01-31T20:59:00Z');
    expect(await desk.ledger({ status: 'pending' })).toEqual(['2027-01-31 50000 pending']);
    expect(await desk.balance()).toMatchObject({ overdueKurus: 0, nextDueDate: '2027-01-31' });

    server.clock.set('2027-01-31T21:00:00Z');
    expect(await desk.ledger({ status: 'pending' })).toEqual([]);
    expect(await desk.ledger({ status: 'overdue' })).toEqual(['2027-01-31 50000 overdue']);
    expect(await desk.balance()).toMatchObject({ overdueKurus: 30_000, overdueCount: 1 });
  });

  test('are searched as people type, and narrowed by due date', async () => {
    await desk.charge(100);
    await desk.charge(200, {
      studentId: (await desk.school.addStudent('Ada %')).id,
      dueDate: '2027-02-01',
    });
    const amounts = async (filter: object) =>
      (await desk.charges(filter)).map((charge) => charge.amountKurus);

    expect(await amounts({ q: ' ISIK ipek' })).toEqual([100]);
    expect(await amounts({ q: '%' })).toEqual([200]);
    expect(await amounts({ dueFrom: '2027-02-01' })).toEqual([200]);
    expect(await amounts({ dueTo: '2027-01-31' })).toEqual([100]);
  });

  test('a month of hourly lessons is one line, which is collected at once', async () => {
    await desk.plan();
    for (const day of ['01-19', '01-05', '01-12', '02-02']) await desk.hold(`2027-${day}T10:00`);
    const [first] = await desk.charges();
    await desk.collect([first!], 85_000);
    const lines = async (filter = {}) => (await desk.owner.call('listCollections', filter)).items;

    expect(await lines()).toMatchObject([
      { amountKurus: 255_000, paidKurus: 85_000, status: 'pending' },
      { amountKurus: 85_000, paidKurus: 0 },
    ]);
    const { chargeIds, amountKurus } = (await lines({ status: 'unpaid' }))[0]!;
    await desk.owner.call('createPayment', { chargeIds, amountKurus, method: 'cash' });
    expect(await lines({ status: 'paid' })).toMatchObject([
      { amountKurus: 255_000, status: 'paid' },
    ]);
    expect(await desk.owner.call('getCollectionsSummary', {})).toMatchObject({
      month: '2027-01',
      collectedKurus: 255_000,
      remainingKurus: 0,
    });
  });

  test.each(['oldest', 'newest'] as const)(
    'page without a gap or a repeat, %s first',
    async (order) => {
      await desk.plan();
      await desk.plan({
        type: 'fixed',
        instalments: 3,
        firstDue: '2027-01-31',
        groupId: (await desk.group()).id,
      });
      for (const day of ['01-05', '01-12', '01-19', '02-02']) await desk.hold(`2027-${day}T10:00`);
      const lines = (limit: number) =>
        everyPage((cursor) => desk.owner.call('listCollections', { order, limit, cursor }));

      expect(await desk.charges({ order, limit: 2 })).toEqual(await desk.charges({ order }));
      expect(await lines(1)).toEqual(await lines(50));
      expect([(await desk.charges()).length, (await lines(50)).length]).toEqual([7, 5]);
      expect((await lines(50))[0]!.charge.dueDate).toBe(
        order === 'oldest' ? '2027-01-31' : '2027-03-31',
      );
    },
  );
});

describe('who sees what', () => {
  test('a charge keeps its branch when the student moves, and a manager sees only their part of a payment', async () => {
    const { school, owner, studentId } = desk;
    const other = await school.addBranch();
    const manager = await school.join('manager');
    const before = await desk.charge(10_000);
    await owner.call('updateStudent', { id: studentId, branchId: other.id });
    const after = await desk.charge(20_000);
    const { id } = await desk.collect([before, after], 30_000);

    expect((await manager.call('listCharges', { studentId })).items).toMatchObject([
      { id: before.id },
    ]);
    expect(await manager.call('getPayment', { id })).toMatchObject({
      amountKurus: 10_000,
      chargeIds: [before.id],
      allocations: [{ chargeId: before.id }],
    });
    expect((await manager.call('getCollectionsSummary', {})).collectedKurus).toBe(10_000);
    expect((await owner.call('getCollectionsSummary', { branchId: other.id })).collectedKurus).toBe(
      20_000,
    );
    expect((await manager.refusal('voidCharge', { id: after.id, reason: 'Yanlış' })).status).toBe(
      404,
    );
    expect((await manager.refusal('reversePayment', { id, reason: 'Yanlış' })).code).toBe(
      'money_in_other_branch',
    );
  });

  test.each(['parent', 'student'] as const)(
    'a %s reads their own money, without staff’s names or notes',
    async (role) => {
      const { school, owner, studentId } = desk;
      const personId = role === 'parent' ? (await school.addParent([studentId])).id : studentId;
      const reader = await school.join(role, { personId });
      const stranger = await school.addStudent('Ada Yılmaz');
      const [own, strangers] = [
        await desk.charge(10_000),
        await desk.charge(20_000, { studentId: stranger.id }),
      ];
      const payment = await desk.collect([own, strangers], 30_000);
      await owner.call('reversePayment', { id: payment.id, reason: 'Gizli not' });
      await owner.call('voidCharge', { id: own.id, reason: 'Gizli not' });

      const answers = await Promise.all([
        reader.call('getPayment', { id: payment.id }),
        reader.call('getCharge', { id: own.id }),
        reader.call('listCharges', {}),
        reader.call('listCollections', {}),
        reader.call('listPayments', {}),
        reader.call('getStatement', { studentId }),
      ]);
      expect(answers[0].amountKurus).toBe(10_000);
      for (const answer of answers) {
        expect(JSON.stringify(answer)).toContain(own.id);
        expect(JSON.stringify(answer)).not.toMatch(
          new RegExp(`Selin|Gizli|Ada |${stranger.id}|${strangers.id}`),
        );
      }
      for (const name of [
        'listCharges',
        'listPlans',
        'listPayments',
        'getBalance',
        'getStatement',
      ] as const) {
        expect((await reader.refusal(name, { studentId: stranger.id })).status).toBe(404);
      }
    },
  );

  test('another institution reaches nothing by its ids', async () => {
    const { studentId } = desk;
    const plan = await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00');
    const charge = await desk.charge(10_000);
    const payment = await desk.collect([charge], 5_000);
    const { owner: outsider } = await openDesk(server);

    const refusals = await Promise.all([
      outsider.refusal('createPayment', { chargeIds: [charge.id], amountKurus: 1, method: 'cash' }),
      outsider.refusal('reversePayment', { id: payment.id, reason: 'Yanlış' }),
      outsider.refusal('voidCharge', { id: charge.id, reason: 'Yanlış' }),
      outsider.refusal('updatePlan', { id: plan.id, amountKurus: 1 }),
      outsider.refusal('removePlan', { id: plan.id }),
      outsider.refusal('spendCredit', { studentId }),
      outsider.refusal('priceLessons', { studentId, lessonIds: [lesson.id], pricing: 'free' }),
    ]);
    expect(new Set(refusals.map((refusal) => refusal.status))).toEqual(new Set([404]));
  });

  test('a deleted student’s money stays, without a word that staff typed, and can be paid back', async () => {
    const { owner, studentId } = desk;
    await desk.plan({ type: 'fixed', label: 'İpek için' });
    const charge = await desk.charge(30_000, { description: 'İpek’in kitabı' });
    const mistake = await desk.collect([charge], 1_000);
    await owner.call('reversePayment', { id: mistake.id, reason: 'İpek ödemedi' });
    await desk.collect([charge], 30_000);
    await owner.call('voidCharge', { id: charge.id, reason: 'İpek almadı' });
    await owner.call('createPayBack', {
      studentId,
      amountKurus: 10_000,
      method: 'cash',
      note: 'İpek aldı',
    });
    await owner.call('deleteStudent', { id: studentId });

    const answers = await Promise.all([
      desk.charges(),
      owner.call('getCharge', { id: charge.id }),
      owner.call('listPayments', {}),
      owner.call('listPayBacks', {}),
    ]);
    expect(JSON.stringify(answers)).not.toContain('İpek');
    expect(await desk.balance()).toMatchObject({ unpaidKurus: 85_000, creditKurus: 20_000 });
    await owner.call('createPayBack', { studentId, amountKurus: 20_000, method: 'cash' });
  });
});
