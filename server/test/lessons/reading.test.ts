import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY, startsOf } from './timetable';

const server = sharedServer();

test('the calendar takes local dates inclusively, filters, and shows cancelled lessons', async () => {
  const { owner, book, lose, calendar, addBranch, mert, ada } = await createTimetable(server);
  await book({ start: '2027-01-10T23:00' });
  await lose({ start: `${MONDAY}T00:00`, room: 'Stüdyo' });
  await book({ start: `${MONDAY}T23:45`, teacherId: mert.id, studentId: ada.id });
  await book({ start: '2027-01-12T00:00' });

  expect(startsOf(await calendar({ to: MONDAY }))).toEqual(['01-11T00:00', '01-11T23:45']);
  expect(startsOf(await calendar({ teacherId: mert.id }))).toEqual(['01-11T23:45']);
  expect(await calendar({ room: 'studyo' })).toMatchObject([{ status: 'cancelled' }]);
  expect(await calendar({ branchId: (await addBranch()).id })).toEqual([]);
  const { fields } = await owner.refusal('listLessons', { from: MONDAY, to: '2027-02-22' });
  expect(fields).toEqual({ to: { code: 'calendar_range_too_long' } });
});

test('a parent reading a group lesson learns nothing of the other children', async () => {
  const school = await createTimetable(server);
  const { ipek, ada, bora } = school;
  const { lost, itemIds } = await school.lose({ groupId: (await school.addGroup()).id });
  const adasMakeup = await school.bookMakeup(itemIds.slice(0, 1));
  const parent = await school.join('parent', { personId: (await school.addParent([ipek.id])).id });

  const detail = await parent.call('getLesson', { id: lost.id });
  expect(detail).toMatchObject({
    title: 'Gitar B',
    roster: [{ studentId: ipek.id }],
    makeups: [{ studentId: ipek.id }],
  });
  const everything = JSON.stringify([
    detail,
    await school.calendar({}, parent),
    await parent.call('listMakeups', {}),
    await parent.call('listStudentLessons', { id: ipek.id, when: 'upcoming' }),
  ]);
  expect(everything).not.toMatch(
    new RegExp(['Ada', 'Bora', ada.id, bora.id, adasMakeup.id].join('|')),
  );
  expect((await parent.refusal('getLesson', { id: adasMakeup.id })).status).toBe(404);
  expect(
    (await parent.refusal('listLessons', { from: MONDAY, to: MONDAY, studentId: ada.id })).status,
  ).toBe(404);
});

test('a teacher sees, marks and cancels only their own lessons', async () => {
  const school = await createTimetable(server);
  const { ipek } = school;
  await school.mark(await school.book(), 'present');
  const others = await school.bookSeries({ teacherId: school.mert.id, start: `${MONDAY}T12:00` });
  await school.mark(others[0], 'absent');
  await school.cancel(others[1]);
  const teacher = await school.join('teacher', { personId: school.deniz.id });

  expect(await school.calendar({}, teacher)).toHaveLength(1);
  expect((await teacher.call('listMakeupPool', {})).items).toEqual([]);
  expect((await teacher.call('listStudentAttendance', { id: ipek.id })).summary).toMatchObject({
    present: 1,
    absent: 0,
  });
  const { id } = others[2];
  expect((await teacher.refusal('cancelLesson', { id, reason: 'Kar' })).status).toBe(404);
  expect(
    (await teacher.refusal('markAttendance', { id, marks: [{ studentId: ipek.id, mark: null }] }))
      .status,
  ).toBe(404);
});

test('a student’s lessons come in pages; one that is running or was moved ahead is still to come', async () => {
  const { owner, bookSeries, ipek } = await createTimetable(server);
  const series = await bookSeries({ repeatUntil: '2027-02-08' });
  await owner.call('rescheduleLesson', { id: series[0].id, start: '2027-02-10T10:00' });
  server.clock.set('2027-02-08T10:30:00+03:00');

  const first = await owner.call('listStudentLessons', { id: ipek.id, limit: 2 });
  const second = await owner.call('listStudentLessons', {
    id: ipek.id,
    limit: 2,
    cursor: first.nextCursor!,
  });
  expect(startsOf([...first.items, ...second.items])).toEqual([
    '02-01T10:00',
    '01-25T10:00',
    '01-18T10:00',
  ]);
  expect(second.nextCursor).toBeNull();
  const upcoming = await owner.call('listStudentLessons', { id: ipek.id, when: 'upcoming' });
  expect(startsOf(upcoming.items)).toEqual(['02-08T10:00', '02-10T10:00']);
});

test('the attendance rate leaves out excused marks and cancelled lessons', async () => {
  const { owner, book, bookSeries, addGroup, mark, cancel, ipek } = await createTimetable(server);
  const series = await bookSeries();
  const attendance = () => owner.call('listStudentAttendance', { id: ipek.id, limit: 3 });
  await cancel(
    await mark(await book({ groupId: (await addGroup()).id, start: `${MONDAY}T15:00` }), 'absent'),
  );
  await mark(series[0], 'excused');
  expect((await attendance()).summary.rate).toBeNull();

  await mark(series[1], 'present');
  await mark(series[2], 'present');
  await mark(series[3], 'absent');
  const { items, summary } = await attendance();
  expect(summary).toEqual({
    present: 2,
    absent: 1,
    excused: 1,
    rate: 2 / 3,
    recent: ['excused', 'present', 'present', 'absent'],
  });
  expect(items.map((item) => item.mark)).toEqual(['absent', 'present', 'present']);
  expect(items[0]).toMatchObject({
    lessonId: series[3].id,
    markedBy: (await owner.call('getAccount', {})).user.id,
  });
});

test('unmarked lessons are those that have ended with somebody still to mark', async () => {
  const { owner, book, bookSeries, addGroup, mark, cancel } = await createTimetable(server);
  const series = await bookSeries({ repeatUntil: '2027-02-08' });
  await mark(series[1], 'present');
  await cancel(series[2]);
  await book({ groupId: (await addGroup([])).id, start: `${MONDAY}T15:00` });
  server.clock.set('2027-02-08T10:30:00+03:00');

  const first = await owner.call('listUnmarkedLessons', { limit: 1 });
  const rest = await owner.call('listUnmarkedLessons', { cursor: first.nextCursor! });
  expect(startsOf([...first.items, ...rest.items])).toEqual(['01-11T10:00', '02-01T10:00']);
});
