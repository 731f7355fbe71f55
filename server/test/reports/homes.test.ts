import { wallClockOf } from '@kursiva/core/rules/dates';
import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { withTwoBranches } from './twoBranches';

const server = sharedServer();
const newSchool = async () => withTwoBranches(await createSchool(server));
const startsOf = (lessons: { start: string }[]) => lessons.map(({ start }) => wallClockOf(start));

test('a teacher’s home holds their own week with rosters, and no colleague’s', async () => {
  const school = await newSchool();
  const { book, bookBora, ipek } = school;
  const teacher = await school.join('teacher', { personId: school.deniz.id });
  const ada = await school.addStudent('Ada Yılmaz');
  const groupId = await school.addGroup(ipek.id, ada.id);
  const longAgo = await school.addStudent('Eski Öğrenci');
  await school.mark(await book('2026-06-01T10:00', { studentId: longAgo.id }), 'present');
  await book('2027-01-03T23:00');
  await book('2027-01-04T00:00', { groupId });
  await book('2027-01-17T23:00');
  await book('2027-01-18T00:00');
  await bookBora('2027-01-05T10:00');

  server.clock.set('2027-01-10T20:00:00+03:00');
  const home = await teacher.call('getTeacherHome', {});
  expect(startsOf(home.lessons)).toEqual(['2027-01-04T00:00', '2027-01-17T23:00']);
  expect(home.lessons[0]?.roster.map(({ name }) => name)).toEqual(['Ada Yılmaz', 'İpek Işık']);
  expect(home.unmarked.total).toBe(2);
  expect(startsOf(home.unmarked.items)).toEqual(['2027-01-04T00:00', '2027-01-03T23:00']);
  expect(home.students).toEqual([
    { id: ada.id, name: 'Ada Yılmaz' },
    { id: ipek.id, name: 'İpek Işık' },
  ]);
});

test('a teacher’s make-ups are counted by lost lesson', async () => {
  const school = await newSchool();
  const { book, bookBora, cancel } = school;
  const teacher = await school.join('teacher', { personId: school.deniz.id });
  const groupId = await school.addGroup(school.ipek.id, (await school.addStudent('Ada')).id);
  await cancel(await book('2027-01-05T10:00', { groupId }));
  await cancel(await bookBora('2027-01-05T10:00'));
  const itemIds = await cancel(await book('2027-01-06T10:00'));

  expect(await teacher.call('getTeacherHome', {})).toMatchObject({
    makeups: { toPropose: 2, proposed: 0 },
    unreadCount: 2,
  });
  await teacher.call('proposeMakeup', { itemIds, start: '2027-01-08T10:00' });
  expect((await teacher.call('getTeacherHome', {})).makeups).toEqual({ toPropose: 1, proposed: 1 });
});

async function schoolWithFamily() {
  const school = await newSchool();
  const { book, mark, cancel, charge, ipek } = school;
  const classmate = await school.addStudent('Zeynep Gizli');
  const groupId = await school.addGroup(ipek.id, classmate.id);
  await mark(await book('2026-12-07T10:00'), 'present');
  await mark(await book('2026-12-14T10:00', { groupId }), 'absent', 'present');
  await mark(await book('2026-12-21T10:00'), 'excused');
  await cancel(await book('2026-12-22T10:00', { groupId }));
  await book('2027-01-06T10:00', { makeupItemIds: await cancel(await book('2026-12-28T10:00')) });
  await book('2027-01-04T08:30', { groupId, repeatUntil: '2027-03-01' });
  await school.collect([await charge(ipek, 50_000, '2027-01-03', 'Aralık')], 10_000);
  await charge(ipek, 60_000, '2027-02-01', 'Şubat');
  await charge(classmate, 99_999, '2027-01-01');
  return { ...school, classmate };
}

const IPEKS_OVERVIEW = {
  name: 'İpek Işık',
  balance: {
    unpaidKurus: 100_000,
    overdueKurus: 40_000,
    overdueCount: 1,
    nextDueDate: '2027-02-01',
  },
  upcoming: [
    { start: '2027-01-04T08:30:00+03:00', title: 'Gitar A' },
    { start: '2027-01-06T10:00:00+03:00' },
    { start: '2027-01-11T08:30:00+03:00' },
  ],
  attendance: { present: 1, absent: 1, excused: 1, rate: 0.5 },
  makeups: { open: 1, scheduled: 1 },
};

test('a parent’s home holds each child, and nothing of their classmates', async () => {
  const { ipek, bora, classmate, addParent, join } = await schoolWithFamily();
  const parent = await join('parent', { personId: (await addParent([ipek.id, bora.id])).id });

  const home = await parent.call('getParentHome', {});
  expect(home.children).toMatchObject([
    {
      name: 'Bora Tan',
      balance: { unpaidKurus: 0 },
      upcoming: [],
      attendance: { rate: null },
      makeups: { open: 0, scheduled: 0 },
    },
    IPEKS_OVERVIEW,
  ]);
  expect(JSON.stringify(home)).not.toMatch(new RegExp(`${classmate.id}|Gizli`));
});

test('a student’s home holds their own lessons and unpaid charges', async () => {
  const { ipek, classmate, join } = await schoolWithFamily();
  const student = await join('student', { personId: ipek.id });

  const home = await student.call('getStudentHome', {});
  expect(home).toMatchObject({
    ...IPEKS_OVERVIEW,
    unpaid: [
      { amountKurus: 50_000, paidKurus: 10_000, status: 'overdue' },
      { amountKurus: 60_000, status: 'pending' },
    ],
  });
  expect(JSON.stringify(home)).not.toMatch(new RegExp(`${classmate.id}|Gizli`));
});
