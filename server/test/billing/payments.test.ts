import { beforeEach, describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { everyPage, openDesk, type Desk } from './desk';

const server = sharedServer();
let desk: Desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

const cash = (charge: { id: string }, amountKurus: number) => ({
  chargeIds: [charge.id],
  amountKurus,
  method: 'cash' as const,
});
const paidOnEach = async () => (await desk.charges()).map((charge) => charge.paidKurus);
const collectedOn = async (date: string) =>
  (await desk.owner.call('getDayTotals', { date })).collectedKurus;

async function giveCredit(kurus: number) {
  const charge = await desk.charge(kurus);
  const payment = await desk.collect([charge], kurus);
  await desk.owner.call('voidCharge', { id: charge.id, reason: 'Kitap gelmedi' });
  return payment;
}

describe('collecting', () => {
  test('pays the oldest due first, and records who took how much for which charge', async () => {
    const march = await desk.charge(30_000, { dueDate: '2027-03-01' });
    const january = await desk.charge(10_000, { dueDate: '2027-01-01' });
    const february = await desk.charge(20_000, { dueDate: '2027-02-01' });
    const payment = await desk.collect([march, january, february], 25_000, 'transfer');

    expect(await paidOnEach()).toEqual([10_000, 15_000, 0]);
    expect(payment).toMatchObject({
      status: 'succeeded',
      method: 'transfer',
      amountKurus: 25_000,
      takenBy: 'Selin Aydın',
      chargeIds: [january.id, february.id, march.id],
      allocations: [
        { chargeId: january.id, amountKurus: 10_000 },
        { chargeId: february.id, amountKurus: 15_000 },
      ],
    });
    expect(await desk.ledger({ status: 'paid' })).toEqual(['2027-01-01 10000 paid']);
  });

  test('refuses more than is owed and names the remainder; also a paid or a void charge', async () => {
    const charge = await desk.charge(50_000);
    await desk.collect([charge, charge], 20_000);
    expect(await desk.owner.refusal('createPayment', cash(charge, 30_001))).toMatchObject({
      code: 'more_than_owed',
      field: 'amountKurus',
      message: expect.stringContaining('₺300,00'),
    });

    await desk.collect([charge], 30_000);
    expect((await desk.owner.refusal('createPayment', cash(charge, 1))).code).toBe('nothing_owed');
    await desk.owner.call('voidCharge', { id: charge.id, reason: 'Yanlış' });
    expect((await desk.owner.refusal('createPayment', cash(charge, 1))).code).toBe('charge_void');
  });

  test('"Collect ₺200" on ₺500 that arrives twice pays ₺200', async () => {
    const input = cash(await desk.charge(50_000), 20_000);
    const send = () => desk.owner.call('createPayment', input, { idempotencyKey: 'one tap' });
    const [first, second] = await Promise.all([send(), send()]);

    expect(second).toEqual(first);
    expect(await paidOnEach()).toEqual([20_000]);
  });

  test('of two desks at once, one succeeds and the other sees what is left', async () => {
    const input = cash(await desk.charge(50_000), 30_000);
    const desks = [desk.owner, await desk.school.join('manager')];
    const answers = await Promise.all(desks.map((staff) => staff.send('createPayment', input)));

    expect(answers.map((answer) => answer.status).sort()).toEqual([201, 409]);
    expect(await answers.find((answer) => !answer.ok)!.json()).toMatchObject({
      remainingKurus: 20_000,
    });
    expect(await paidOnEach()).toEqual([30_000]);
  });

  test('PostgreSQL itself refuses an overpaid charge, money on a void one, and negative credit', async () => {
    const { id } = await desk.charge(50_000);
    const payment = await desk.collect([{ id }], 50_000);
    const attempts = [
      ['update charges set paid_kurus = 50001 where id = $1', id, 'never_overpaid'],
      ['update charges set voided_at = created_at where id = $1', id, 'void_holds_no_money'],
      [
        'update payment_parts set credit_kurus = -1 where payment_id = $1',
        payment.id,
        'credit_in_range',
      ],
    ] as const;
    for (const [statement, rowId, constraint] of attempts) {
      await expect(server.query(statement, [rowId])).rejects.toMatchObject({ constraint });
    }
  });

  test('totals beyond 32 bits stay exact', async () => {
    for (let count = 0; count < 10; count++) {
      await desk.collect([await desk.charge(999_999_999, { dueDate: '2027-01-02' })], 500_000_001);
    }
    const [collectedKurus, unpaidKurus] = [5_000_000_010, 4_999_999_980];
    const { owner, studentId } = desk;

    expect(await owner.call('getCollectionsSummary', {})).toMatchObject({
      collectedKurus,
      overdueKurus: unpaidKurus,
      expectedKurus: 9_999_999_990,
    });
    expect(await collectedOn('2027-01-04')).toBe(collectedKurus);
    expect(await desk.balance()).toMatchObject({ unpaidKurus });
    expect((await owner.call('getStatement', { studentId })).items[0]!.balanceKurus).toBe(
      unpaidKurus,
    );
    expect((await owner.call('getReceivables', { month: '2027-01' })).days).toMatchObject([
      { dueKurus: 9_999_999_990, unpaidKurus },
    ]);
  });
});

describe('reversal', () => {
  test('undoes all of a payment, wherever its money has gone, and only once', async () => {
    const { id } = await giveCredit(50_000);
    const later = await desk.charge(20_000);
    await desk.owner.call('spendCredit', { studentId: desk.studentId });

    const reversed = await desk.owner.call('reversePayment', { id, reason: 'Yanlış öğrenci' });
    expect(reversed).toMatchObject({
      amountKurus: 50_000,
      reversal: { by: 'Selin Aydın', reason: 'Yanlış öğrenci' },
    });
    expect(await desk.balance()).toMatchObject({ unpaidKurus: 20_000, creditKurus: 0 });
    expect(await collectedOn('2027-01-04')).toBe(0);
    expect((await desk.owner.call('getCharge', { id: later.id })).events.slice(1)).toMatchObject([
      { kind: 'credit_used', amountKurus: 20_000, paymentId: id },
      { kind: 'reversed', amountKurus: 20_000, reason: 'Yanlış öğrenci' },
    ]);
    expect((await desk.owner.refusal('reversePayment', { id, reason: 'Yine' })).code).toBe(
      'already_reversed',
    );
  });

  test('leaves another payment on the same charge alone', async () => {
    const charge = await desk.charge(50_000);
    const { id } = await desk.collect([charge], 20_000);
    await desk.collect([charge], 30_000);
    await desk.owner.call('reversePayment', { id, reason: 'Yanlış tutar' });
    expect(await paidOnEach()).toEqual([30_000]);
  });

  test('waits until a pay-back from the payment is undone', async () => {
    const reversal = { id: (await giveCredit(50_000)).id, reason: 'Yanlış' };
    const { id } = await desk.owner.call('createPayBack', {
      studentId: desk.studentId,
      amountKurus: 10_000,
      method: 'cash',
    });
    expect(await desk.owner.refusal('reversePayment', reversal)).toMatchObject({
      code: 'payment_paid_back',
      paidBackKurus: 10_000,
    });
    expect((await desk.owner.call('listPayBacks', { paymentId: reversal.id })).items).toMatchObject(
      [{ id }],
    );

    await desk.owner.call('undoPayBack', { id });
    expect((await desk.owner.refusal('undoPayBack', { id })).code).toBe('already_reversed');
    expect((await desk.balance()).creditKurus).toBe(50_000);
    await desk.owner.call('reversePayment', reversal);
    expect((await desk.balance()).creditKurus).toBe(0);
  });
});

describe('credit', () => {
  test('is listed until it is used or paid back; using it collects nothing, paying it back counts on its day', async () => {
    const { owner, studentId } = desk;
    await giveCredit(30_000);
    await giveCredit(20_000);
    expect((await owner.call('listCredits', {})).items).toEqual([
      { studentId, studentName: 'İpek Işık', creditKurus: 50_000 },
    ]);

    server.clock.set('2027-01-05T00:10:00+03:00');
    await desk.charge(15_000);
    expect(await owner.call('spendCredit', { studentId })).toEqual({
      usedKurus: 15_000,
      creditKurus: 35_000,
    });
    const payBack = { studentId, method: 'transfer' as const };
    expect(await owner.refusal('createPayBack', { ...payBack, amountKurus: 35_001 })).toMatchObject(
      {
        code: 'more_than_credit',
        creditKurus: 35_000,
      },
    );
    await owner.call('createPayBack', { ...payBack, amountKurus: 35_000 });

    expect([await collectedOn('2027-01-04'), await collectedOn('2027-01-05')]).toEqual([
      50_000, -35_000,
    ]);
    expect((await owner.call('listCredits', {})).items).toEqual([]);
    expect((await owner.refusal('spendCredit', { studentId })).code).toBe('no_credit');
  });

  test('pays no other student’s charge', async () => {
    await giveCredit(30_000);
    const sibling = await desk.school.addStudent('Defne Işık');
    const chargeIds = [(await desk.charge(10_000, { studentId: sibling.id })).id];
    const refusal = await desk.owner.refusal('spendCredit', {
      studentId: desk.studentId,
      chargeIds,
    });
    expect(refusal.code).toBe('credit_of_another');
  });
});

test('a day’s payments are listed newest first, with totals by method', async () => {
  const charge = await desk.charge(100_000);
  await desk.collect([charge], 1_000);
  server.clock.set('2027-01-04T21:00:00Z');
  await desk.collect([charge], 2_000);
  await desk.collect([charge], 4_000, 'desk_card');
  const { id } = await desk.collect([charge], 8_000);
  await desk.owner.call('reversePayment', { id, reason: 'Yanlış' });

  const date = '2027-01-05';
  const listed = await everyPage((cursor) =>
    desk.owner.call('listPayments', { date, limit: 2, cursor }),
  );
  const { methods } = await desk.owner.call('getDayTotals', { date });
  expect(listed.map((payment) => payment.amountKurus)).toEqual([8_000, 4_000, 2_000]);
  expect(methods.map((total) => [total.method, total.collectedKurus])).toEqual([
    ['cash', 2_000],
    ['desk_card', 4_000],
    ['transfer', 0],
    ['online', 0],
  ]);
});

test('a statement runs its balance across pages, and struck entries do not move it', async () => {
  const { owner, studentId } = desk;
  await giveCredit(30_000);
  await owner.call('createPayBack', { studentId, amountKurus: 10_000, method: 'cash' });
  await desk.charge(50_000);

  const entries = await everyPage((cursor) =>
    owner.call('getStatement', { studentId, limit: 3, cursor }),
  );
  expect(
    entries.map((entry) => [entry.kind, entry.amountKurus, entry.struck, entry.balanceKurus]),
  ).toEqual([
    ['charge', 50_000, false, 30_000],
    ['pay_back', 10_000, false, -20_000],
    ['payment', 30_000, false, -30_000],
    ['charge', 30_000, true, 0],
  ]);
});
