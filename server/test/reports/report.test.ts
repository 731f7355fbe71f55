import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { withTwoBranches } from './twoBranches';

const server = sharedServer();
const newSchool = async () => withTwoBranches(await createSchool(server));
const JANUARY = { from: '2027-01', to: '2027-01' };

test('due goes by due date and collected by the day received', async () => {
  const { owner, ipek, charge, collect } = await newSchool();
  const studentId = ipek.id;
  await charge(ipek, 11, '2026-11-30');
  const december = await charge(ipek, 100_000, '2026-12-01');
  const january = await charge(ipek, 70_833, '2027-01-31');
  const march = await charge(ipek, 20_000, '2027-03-31');
  await charge(ipek, 13, '2027-05-01');

  server.clock.set('2027-01-31T23:58:00+03:00');
  await collect([january], 70_833);
  const mistake = await collect([december], 5_000);
  server.clock.set('2027-02-01T00:00:00+03:00');
  await collect([december], 60_000);
  await owner.call('reversePayment', { id: mistake.id, reason: 'Yanlış' });
  await owner.call('voidCharge', { id: january.id, reason: 'Mazeretli' });
  await owner.call('spendCredit', { studentId, chargeIds: [march.id] });
  server.clock.set('2027-03-02T10:00:00+03:00');
  await owner.call('createPayBack', { studentId, amountKurus: 50_000, method: 'transfer' });
  const undone = await owner.call('createPayBack', { studentId, amountKurus: 833, method: 'cash' });
  await owner.call('undoPayBack', { id: undone.id });

  expect(await owner.call('getReport', { from: '2026-12', to: '2027-04' })).toMatchObject({
    dueKurus: 120_000,
    collectedKurus: 80_833,
    months: [
      { month: '2026-12', dueKurus: 100_000, collectedKurus: 0 },
      { month: '2027-01', dueKurus: 0, collectedKurus: 70_833 },
      { month: '2027-02', dueKurus: 0, collectedKurus: 60_000 },
      { month: '2027-03', dueKurus: 20_000, collectedKurus: -50_000 },
      { month: '2027-04', dueKurus: 0, collectedKurus: 0 },
    ],
  });
});

test('totals beyond 32 bits stay exact', async () => {
  const { owner, ipek, charge, collect } = await newSchool();
  for (const kurus of [999_999_999, 999_999_999, 999_999_999]) {
    await collect([await charge(ipek, kurus, '2027-01-01')], kurus - 1);
  }
  expect(await owner.call('getReport', JANUARY)).toMatchObject({
    dueKurus: 2_999_999_997,
    collectedKurus: 2_999_999_994,
  });
  expect(await (await owner.send('exportReport', JANUARY)).text()).toContain(
    'Toplam;29999999,97;29999999,94\r\n',
  );
});

test('the attendance rate leaves out excused marks and cancelled lessons', async () => {
  const school = await newSchool();
  const { owner, book, mark, cancel } = school;
  const groupId = await school.addGroup(school.ipek.id, (await school.addStudent('Ada')).id);
  await mark(await book('2026-12-31T23:00'), 'absent');
  await mark(await book('2027-01-01T00:00', { groupId }), 'present', 'present');
  await mark(await book('2027-01-02T10:00', { groupId }), 'excused', 'absent');
  await mark(await book('2027-01-31T23:00'), 'present');
  await mark(await book('2027-02-01T00:00'), 'excused');
  const calledOff = await book('2027-01-03T10:00', { groupId });
  await mark(calledOff, 'absent');
  await cancel(calledOff);

  const attendanceIn = async (month: string) =>
    (await owner.call('getReport', { from: month, to: month })).attendance;
  expect(await attendanceIn('2027-01')).toEqual({ present: 3, absent: 1, excused: 1, rate: 0.75 });
  expect(await attendanceIn('2027-02')).toEqual({ present: 0, absent: 0, excused: 1, rate: null });
});

test('teachers are ranked by the lessons that they gave', async () => {
  const { owner, book, bookBora, mark, cancel } = await newSchool();
  await mark(await book('2027-01-01T10:00', { durationMin: 50 }), 'present');
  await cancel(await book('2027-01-02T10:00'));
  await book('2027-01-11T10:00', { repeatUntil: '2027-03-01' });
  await mark(await bookBora('2027-01-01T10:00'), 'present');
  await mark(await bookBora('2027-01-02T10:00'), 'absent');

  expect((await owner.call('getReport', JANUARY)).teachers).toMatchObject([
    { name: 'Mert Kaya', done: 2, minutesDone: 120, scheduled: 0, cancelled: 0 },
    { name: 'Deniz Aksoy', done: 1, minutesDone: 50, scheduled: 3, cancelled: 1 },
  ]);
});

test('a branch keeps its part of a payment and its charges when the student moves', async () => {
  const school = await newSchool();
  const { owner, besiktas, branchId, ipek, bora, charge, mark } = school;
  await school.collect(
    [await charge(ipek, 500, '2027-01-01'), await charge(bora, 900, '2027-01-02')],
    700,
  );
  await mark(await school.book('2027-01-01T10:00'), 'present');
  await mark(await school.bookBora('2027-01-01T10:00'), 'absent');
  await owner.call('updateStudent', { id: bora.id, branchId });
  const manager = await school.join('manager', { branchIds: [besiktas] });

  const seen = await manager.call('getReport', JANUARY);
  expect(seen).toMatchObject({
    dueKurus: 900,
    collectedKurus: 200,
    attendance: { present: 0, absent: 1, rate: 0 },
    teachers: [{ name: 'Mert Kaya' }],
  });
  expect(await owner.call('getReport', { ...JANUARY, branchId: besiktas })).toEqual(seen);
  expect(await manager.refusal('getReport', { ...JANUARY, branchId })).toMatchObject({
    status: 404,
  });
});

test('a period runs forwards, for at most 36 months', async () => {
  const { owner } = await createSchool(server);
  expect((await owner.call('getReport', { from: '2024-02', to: '2027-01' })).months).toHaveLength(
    36,
  );
  for (const name of ['getReport', 'exportReport', 'exportCharges', 'exportPayments'] as const) {
    const causeOf = async (from: string, to?: string) =>
      (await owner.refusal(name, { from, to })).fields?.to?.code;
    expect(await causeOf('2024-01', '2027-01')).toBe('report_too_long');
    expect(await causeOf('2027-02', '2027-01')).toBe('ends_before_start');
    expect(await causeOf('2027-01', '2027-13')).toBe('invalid_date');
    expect(await causeOf('2027-01')).toBe('required');
  }
});
