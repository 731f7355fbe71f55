import { expect, test } from 'vitest';
import type { Caller } from '../../../dev/caller';
import { sharedServer } from '../support/sharedServer';
import { createFamily, sweepAt } from './family';

const server = sharedServer();

const inbox = async (member: Caller) => (await member.call('listNotifications', {})).items;
const kinds = async (member: Caller) => (await inbox(member)).map(({ kind }) => kind).reverse();

test('each role hears what concerns it, and nobody what they did themselves', async () => {
  const school = await createFamily(server);
  const { owner, student } = school;
  const teacher = await school.join('teacher', { personId: school.teacher.id });
  const manager = await school.join('manager');
  const otherManager = await school.join('manager', { branchIds: [(await school.addBranch()).id] });
  const parent = await school.signInParent();
  const pupil = await school.join('student', { personId: student.id });
  const { id } = await school.lesson('2027-01-06T17:00');

  await teacher.call('cancelLesson', { id, reason: 'Hasta' });
  const itemIds = (await owner.call('listMakeups', {})).items.map((item) => item.id);
  await teacher.call('proposeMakeup', { itemIds, start: '2027-01-07T17:00' });
  await owner.call('declineProposal', { itemIds });
  await school.lesson('2027-01-08T17:00', { makeupItemIds: itemIds });

  expect(await kinds(owner)).toEqual(['lesson_cancelled', 'makeup_proposed']);
  expect(await kinds(manager)).toEqual(['lesson_cancelled', 'makeup_proposed', 'makeup_booked']);
  expect(await kinds(otherManager)).toEqual([]);
  expect(await kinds(teacher)).toEqual(['makeup_declined', 'makeup_booked']);
  expect(await kinds(pupil)).toEqual(['lesson_cancelled', 'makeup_booked']);
  expect(await inbox(parent)).toMatchObject([
    { kind: 'makeup_booked', start: '2027-01-08T17:00:00+03:00' },
    { kind: 'lesson_cancelled', lessonId: id, subjectName: 'İpek Işık', read: false },
  ]);
});

test('a series given to another teacher is one notification for each of the two', async () => {
  const school = await createFamily(server);
  const substitute = await school.addTeacher('Mert Kaya');
  const former = await school.join('teacher', { personId: school.teacher.id });
  const next = await school.join('teacher', { personId: substitute.id });
  const { id } = await school.lesson('2027-01-06T17:00', { repeatUntil: '2027-01-20' });
  await school.owner.call('rescheduleLesson', { id, teacherId: substitute.id, scope: 'following' });
  expect(await inbox(former)).toMatchObject([{ kind: 'lesson_handed_over', count: 3 }]);
  expect(await inbox(next)).toMatchObject([{ kind: 'lesson_changed', count: 3, lessonId: id }]);
});

test('of a group lesson, a family reads only its own child’s name', async () => {
  const school = await createFamily(server);
  const { owner, branchId, teacher, student } = school;
  const group = await owner.call('createGroup', {
    name: 'Koro',
    branchId,
    teacherId: teacher.id,
    capacity: 4,
  });
  for (const member of [await school.addStudent('Ada Yılmaz'), student])
    await owner.call('addGroupMember', { id: group.id, studentId: member.id });
  const [parent, manager] = [await school.signInParent(), await school.join('manager')];
  const { id } = await school.lesson('2027-01-06T17:00', {
    studentId: undefined,
    groupId: group.id,
  });

  await owner.call('cancelLesson', { id, reason: 'Kar' });
  await server.sweep();

  expect(await inbox(manager)).toMatchObject([{ subjectName: 'Koro', studentId: null, count: 1 }]);
  expect(await inbox(parent)).toMatchObject([{ subjectName: 'İpek Işık', studentId: student.id }]);
  expect(school.texts()).toEqual([expect.not.stringContaining('Ada')]);
});

test('a family hears of payments due, overdue and received, without SMS opt-in too', async () => {
  const school = await createFamily(server);
  const { owner } = school;
  await owner.call('updateParent', { id: school.parent.id, smsOptIn: false });
  const parent = await school.signInParent();
  const { id } = await school.charge('2027-01-07');
  await school.charge('2027-01-07');
  for (const day of ['04', '05', '10', '11']) await sweepAt(server, `2027-01-${day}T10:00`);
  const payment = await owner.call('createPayment', {
    chargeIds: [id],
    amountKurus: 20_000,
    method: 'cash',
  });

  expect(await inbox(parent)).toMatchObject([
    { kind: 'payment_received', paymentId: payment.id, amountKurus: 20_000 },
    { kind: 'payment_overdue', count: 2, amountKurus: 100_000 },
    { kind: 'payment_due', count: 2, dueDate: '2027-01-07' },
  ]);
  await owner.call('reversePayment', { id: payment.id, reason: 'Yanlış öğrenci' });
  expect(await kinds(parent)).toEqual(['payment_due', 'payment_overdue']);
});

test('notifications page, and are marked read by their reader alone, after the trial too', async () => {
  const { owner, lesson, signInParent } = await createFamily(server);
  const parent = await signInParent();
  for (const hour of [10, 11, 12])
    await owner.call('cancelLesson', {
      id: (await lesson(`2027-02-01T${hour}:00`)).id,
      reason: 'Kar',
    });
  const first = await parent.call('listNotifications', { limit: 2 });
  const rest = await parent.call('listNotifications', { cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toEqual(await inbox(parent));
  server.clock.set('2027-03-06T09:00:00+03:00');

  await owner.call('markNotificationsRead', { ids: first.items.map(({ id }) => id) });
  expect(await parent.call('markNotificationsRead', { ids: [rest.items[0].id] })).toEqual({
    unreadCount: 2,
  });
  expect(await parent.call('markNotificationsRead', {})).toEqual({ unreadCount: 0 });
});

test('a parent who is unlinked from a child stops reading about that child', async () => {
  const school = await createFamily(server);
  const studentId = (await school.addSibling()).id;
  const parent = await school.signInParent();
  await school.charge('2027-01-07', 100, studentId);
  await server.sweep();
  expect(await kinds(parent)).toEqual(['payment_due']);
  await school.owner.call('unlinkParent', { id: school.parent.id, studentId });
  expect(await parent.call('listNotifications', {})).toMatchObject({ items: [], unreadCount: 0 });
});
