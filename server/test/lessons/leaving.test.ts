import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY } from './timetable';

const server = sharedServer();

test('a student who leaves loses their future lessons and make-ups, and nobody else does', async () => {
  const { owner, book, bookSeries, bookMakeup, lose, addGroup, read, items, ipek } =
    await createTimetable(server);
  const past = await book({ start: '2027-01-02T10:00' });
  const shared = await bookMakeup((await lose({ groupId: (await addGroup()).id })).itemIds);
  await bookMakeup((await lose()).itemIds, { start: '2027-01-14T15:00' });
  await bookSeries();

  expect(await owner.call('previewLeaving', { id: ipek.id })).toMatchObject({
    lessonsRemoved: 6,
    makeupsClosed: 2,
  });
  await owner.call('letStudentLeave', { id: ipek.id, instalmentsNotDue: 'keep' });

  expect((await read(shared)).roster.map(({ name }) => name)).toEqual(['Ada Yılmaz', 'Bora Tan']);
  expect((await items()).map(({ status }) => status)).toEqual([
    'scheduled',
    'scheduled',
    'closed',
    'closed',
  ]);
  expect(
    await server.query('select lesson_id from bookings where resource_id = $1', [ipek.id]),
  ).toEqual([{ lesson_id: past.id }]);
  const itemIds = (await items()).slice(2).map(({ id }) => id);
  expect((await owner.refusal('reopenMakeups', { itemIds })).code).toBe('student_left');
  const moveAhead = { id: past.id, start: `${MONDAY}T18:00` };
  expect((await owner.refusal('rescheduleLesson', moveAhead)).code).toBe('student_left');
});

test('undoing a cancellation does not seat someone who left the group meanwhile', async () => {
  const { owner, lose, addGroup, bookMakeup, cancel, ada } = await createTimetable(server);
  const group = await addGroup();
  const { lost, itemIds } = await lose({ groupId: group.id });
  const makeup = await bookMakeup(itemIds);
  await owner.call('removeGroupMember', { id: group.id, studentId: ada.id });
  expect((await cancel(makeup)).roster).toHaveLength(3);

  const { roster } = await owner.call('restoreLesson', { id: lost.id });
  expect(roster.map(({ name }) => name)).toEqual(['Bora Tan', 'İpek Işık']);
});

describe('a past lesson with a student who has left', () => {
  const PAST_START = '2027-01-02T10:00';

  async function createPastGroupLesson() {
    const school = await createTimetable(server);
    const { owner, ipek, ada } = school;
    const group = await school.addGroup([ipek, ada]);
    return {
      ...school,
      lesson: await school.book({ groupId: group.id, start: PAST_START }),
      endEnrolment: () => owner.call('letStudentLeave', { id: ipek.id, instalmentsNotDue: 'keep' }),
    };
  }

  async function createPastMakeup() {
    const school = await createPastGroupLesson();
    const itemIds = (await school.cancel(school.lesson)).makeups.map(({ id }) => id);
    return { ...school, makeup: await school.bookMakeup(itemIds, { start: PAST_START }) };
  }

  const expectedItems = [
    { studentName: 'Ada Yılmaz', status: 'open', closedReason: null },
    { studentName: 'İpek Işık', status: 'closed', closedReason: '' },
  ];

  test('gives them a closed item when it is cancelled', async () => {
    const { lesson, endEnrolment, cancel } = await createPastGroupLesson();
    await endEnrolment();
    expect((await cancel(lesson)).makeups).toMatchObject(expectedItems);
  });

  test('closes their item if it is a make-up that is removed', async () => {
    const { owner, makeup, endEnrolment, items } = await createPastMakeup();
    await endEnrolment();
    await owner.call('removeLesson', { id: makeup.id });
    expect(await items()).toMatchObject(expectedItems);
  });

  test('can be restored for the group although their item is closed', async () => {
    const { owner, lesson, endEnrolment, cancel } = await createPastGroupLesson();
    await cancel(lesson);
    await endEnrolment();
    const restored = await owner.call('restoreLesson', { id: lesson.id });
    expect(restored).toMatchObject({ status: 'scheduled', makeups: [] });
  });

  test('drops them when it is moved into the future', async () => {
    const { owner, lesson, endEnrolment } = await createPastGroupLesson();
    await endEnrolment();
    const moved = await owner.call('rescheduleLesson', { id: lesson.id, start: `${MONDAY}T10:00` });
    expect(moved.roster).toMatchObject([{ name: 'Ada Yılmaz' }]);
  });

  test('cannot be moved if it is a make-up', async () => {
    const { owner, makeup, endEnrolment } = await createPastMakeup();
    await endEnrolment();
    const change = { id: makeup.id, start: `${MONDAY}T10:00` };
    expect((await owner.refusal('rescheduleLesson', change)).code).toBe('student_left');
  });
});

test('deleting a student erases the reasons that concern or name them, and no others', async () => {
  const { owner, book, cancel, addGroup, calendar, items, ipek, ada } =
    await createTimetable(server);
  const groupId = (await addGroup()).id;
  const reasons = [
    [{}, 'Ateşi çıktı'],
    [{ groupId }, 'IPEK’in konseri'],
    [{ studentId: ada.id }, 'İpek Işık ile yer değiştirdi'],
    [{ groupId }, 'Kar tatili'],
    [{ studentId: ada.id }, 'Işık arızası'],
  ] as const;
  for (const [index, [fields, reason]] of reasons.entries()) {
    await cancel(await book({ ...fields, start: `${MONDAY}T1${index}:00` }), reason);
  }
  server.clock.set('2027-01-12T09:00:00+03:00');
  await owner.call('deleteStudent', { id: ipek.id });

  const lessons = await calendar();
  expect(lessons.map(({ cancelReason }) => cancelReason)).toEqual([
    '',
    '',
    '',
    'Kar tatili',
    'Işık arızası',
  ]);
  expect(JSON.stringify([lessons, await items()])).not.toMatch(/pek|Ateş/i);
});
