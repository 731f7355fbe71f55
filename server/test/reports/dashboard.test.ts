import { timeOf } from '@kursiva/core/rules/dates';
import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { withTwoBranches } from './twoBranches';

const server = sharedServer();
const newSchool = async () => withTwoBranches(await createSchool(server));

test('a new owner sees zeros, and the first steps until there is a lesson', async () => {
  const user = await server.signIn();
  const { branch } = await user.call('createInstitution', { name: 'Yeni', branchName: 'Moda' });
  const steps = async () => (await user.call('getDashboard', {})).firstSteps;

  expect(await user.call('getDashboard', {})).toEqual({
    today: '2027-01-04',
    unreadCount: 0,
    collectedKurus: 0,
    expectedKurus: 0,
    overdueKurus: 0,
    overdueStudents: 0,
    pool: { open: 0, oldestDays: null, proposals: 0 },
    studentCount: 0,
    unmarkedCount: 0,
    lessonsToday: { total: 0, items: [] },
    firstSteps: [],
  });

  const student = await user.call('createStudent', { name: 'Ada', branchId: branch.id });
  expect(await steps()).toEqual(['student']);
  await user.call('updateBranch', { id: branch.id, rooms: ['Salon'] });
  const teacher = await user.call('createTeacher', { name: 'Deniz', branchIds: [branch.id] });
  expect(await steps()).toEqual(['rooms', 'teacher', 'student']);

  await user.call('createLessons', {
    branchId: branch.id,
    teacherId: teacher.id,
    studentId: student.id,
    start: '2027-02-01T10:00',
    durationMin: 60,
  });
  expect(await steps()).toBeNull();
});

test('money is this month’s, and agrees with Collections', async () => {
  const { owner, ipek, bora, charge, collect } = await newSchool();
  const late = await charge(ipek, 100_000, '2027-01-10');
  await collect([late], 30_000);
  await charge(ipek, 5_001, '2027-01-31');
  const mistake = await charge(bora, 77_000, '2027-01-15');
  await owner.call('voidCharge', { id: mistake.id, reason: 'Yanlış' });
  const thisMonth = await charge(bora, 40_000, '2027-02-28');
  await charge(bora, 90_000, '2027-03-01');

  server.clock.set('2027-02-01T00:00:00+03:00');
  await collect([thisMonth], 15_000);
  const reversed = await collect([thisMonth], 1_000);
  await owner.call('reversePayment', { id: reversed.id, reason: 'Yanlış' });

  const money = { collectedKurus: 15_000, expectedKurus: 115_001, overdueKurus: 75_001 };
  expect(await owner.call('getDashboard', {})).toMatchObject({ ...money, overdueStudents: 1 });
  expect(await owner.call('getCollectionsSummary', {})).toMatchObject(money);
});

test('the pool counts open items, and a proposal for a group once', async () => {
  const school = await newSchool();
  const { owner, book, cancel } = school;
  const teacher = await school.join('teacher', { personId: school.deniz.id });
  const groupId = await school.addGroup(school.ipek.id, (await school.addStudent('Ada')).id);
  await book('2027-01-20T10:00', { makeupItemIds: await cancel(await book('2027-01-05T10:00')) });

  server.clock.set('2027-01-06T23:30:00+03:00');
  const itemIds = await cancel(await book('2027-01-07T10:00', { groupId }));
  server.clock.set('2027-01-09T00:30:00+03:00');
  await cancel(await book('2027-01-11T10:00'));
  await teacher.call('proposeMakeup', { itemIds, start: '2027-01-15T10:00' });

  expect(await owner.call('getDashboard', {})).toMatchObject({
    pool: { open: 3, oldestDays: 3, proposals: 1 },
    unreadCount: 1,
  });
});

test('today is the institution’s day, and a lesson is unmarked once it has ended', async () => {
  const { owner, book, cancel, mark } = await newSchool();
  await book('2027-01-03T23:00');
  await book('2027-01-04T00:00');
  await mark(await book('2027-01-04T07:00'), 'present');
  await book('2027-01-04T08:30');
  await cancel(await book('2027-01-04T12:00'));
  await book('2027-01-04T23:00');
  await book('2027-01-05T00:00');

  const { lessonsToday, unmarkedCount } = await owner.call('getDashboard', {});
  expect(lessonsToday.total).toBe(4);
  expect(lessonsToday.items.map(({ start }) => timeOf(start))).toEqual([
    '00:00',
    '07:00',
    '08:30',
    '23:00',
  ]);
  expect(unmarkedCount).toBe(2);
  expect((await owner.call('listUnmarkedLessons', {})).items).toHaveLength(2);
});

test('a long day shows the lessons from the present hour on', async () => {
  const { owner, book } = await newSchool();
  for (let hour = 4; hour < 24; hour++) await book(`2027-01-04T${`0${hour}`.slice(-2)}:00`);
  async function shownAt(time: string) {
    server.clock.set(`2027-01-04T${time}:00+03:00`);
    const { items, total } = (await owner.call('getDashboard', {})).lessonsToday;
    return [total, items.length, timeOf(items[0]!.start)];
  }
  expect(await shownAt('09:30')).toEqual([20, 12, '09:00']);
  expect(await shownAt('22:00')).toEqual([20, 12, '12:00']);
});

test('unmarked lessons are counted up to 100', async () => {
  const { owner, book } = await newSchool();
  await book('2025-01-06T10:00', { repeatUntil: '2026-12-31' });
  expect((await owner.call('getDashboard', {})).unmarkedCount).toBe(100);
});

test('a manager and the branch filter see one branch, and no student who left', async () => {
  const school = await newSchool();
  const { owner, besiktas, branchId, ipek, bora, book, bookBora, cancel, charge } = school;
  await school.collect(
    [await charge(ipek, 500, '2027-01-01'), await charge(bora, 900, '2027-01-02')],
    700,
  );
  await charge(ipek, 50, '2027-01-01');
  await book('2027-01-04T07:00');
  await cancel(await book('2027-01-05T07:00'));
  const boras = await bookBora('2027-01-04T15:00');
  const leaver = await school.addStudent('Can', besiktas);
  await owner.call('letStudentLeave', { id: leaver.id, instalmentsNotDue: 'keep' });
  const manager = await school.join('manager', { branchIds: [besiktas] });

  const seen = await manager.call('getDashboard', {});
  expect(seen).toMatchObject({
    collectedKurus: 200,
    expectedKurus: 900,
    overdueKurus: 700,
    overdueStudents: 1,
    pool: { open: 0 },
    studentCount: 1,
    unmarkedCount: 0,
    lessonsToday: { total: 1, items: [{ id: boras.id }] },
  });
  expect(await owner.call('getDashboard', { branchId: besiktas })).toEqual(seen);
  expect(await owner.call('getDashboard', {})).toMatchObject({
    collectedKurus: 700,
    overdueStudents: 2,
    pool: { open: 1 },
    studentCount: 2,
    unmarkedCount: 1,
    lessonsToday: { total: 2 },
  });
  expect(await manager.refusal('getDashboard', { branchId })).toMatchObject({ status: 404 });
});
