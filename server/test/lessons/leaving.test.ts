import { expect, test } from 'vitest';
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
