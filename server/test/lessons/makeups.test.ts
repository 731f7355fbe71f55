import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable } from './timetable';

const server = sharedServer();

test('cancelling makes one open item per student, and cancelling twice adds nothing', async () => {
  const { owner, lose, addGroup, items } = await createTimetable(server);
  const { lost } = await lose({ groupId: (await addGroup()).id });
  expect((await owner.refusal('cancelLesson', { id: lost.id, reason: 'Kar' })).code).toBe(
    'lesson_cancelled',
  );
  const open = { lessonId: lost.id, status: 'open', reason: 'Öğretmen hasta', newLessonId: null };
  expect(await items()).toMatchObject([open, open, open]);
});

test('an item follows its make-up: scheduled, closed when done, scheduled when cleared', async () => {
  const { lose, bookMakeup, mark, read, items } = await createTimetable(server);
  const { lost, itemIds } = await lose();
  const makeup = await bookMakeup(itemIds);
  expect(await items()).toMatchObject([
    { status: 'scheduled', newLessonId: makeup.id, newLessonStart: makeup.start },
  ]);
  expect(await read(makeup)).toMatchObject({
    makeupOfId: lost.id,
    linkedLessonIds: [lost.id],
    makeups: [{ id: itemIds[0] }],
  });
  expect((await read(lost)).linkedLessonIds).toEqual([makeup.id]);

  await mark(makeup, 'absent');
  expect(await items()).toMatchObject([{ status: 'closed', newLessonId: makeup.id }]);
  await mark(makeup, null);
  expect(await items()).toMatchObject([{ status: 'scheduled' }]);
});

test.each(['cancelLesson', 'removeLesson'] as const)(
  '%s on a make-up leaves one open item, with its first age',
  async (action) => {
    const { owner, lose, bookMakeup, items } = await createTimetable(server);
    const { itemIds } = await lose();
    const { id } = await bookMakeup(itemIds);
    server.clock.set('2027-01-10T00:05:00+03:00');
    await owner.call(action, { id, reason: 'Kar tatili' });
    expect(await items()).toMatchObject([
      { id: itemIds[0], status: 'open', newLessonId: null, ageDays: 6, reason: 'Öğretmen hasta' },
    ]);
  },
);

test('a cancelled make-up comes back only while its item is still owed', async () => {
  const { owner, lose, bookMakeup, cancel, items } = await createTimetable(server);
  const { lost, itemIds } = await lose();
  const makeup = await cancel(await bookMakeup(itemIds));
  await owner.call('restoreLesson', { id: makeup.id });
  expect(await items()).toMatchObject([{ status: 'scheduled', newLessonId: makeup.id }]);

  await cancel(makeup);
  await owner.call('restoreLesson', { id: lost.id });
  expect((await owner.refusal('restoreLesson', { id: makeup.id })).code).toBe('makeup_not_owed');
});

test('one lesson serves some of a group’s items, and its roster is just those students', async () => {
  const { lose, addGroup, bookMakeup, items, ipek } = await createTimetable(server);
  const group = await addGroup();
  const { itemIds } = await lose({ groupId: group.id });
  expect(await bookMakeup(itemIds.slice(0, 2), { groupId: group.id })).toMatchObject({
    title: 'Gitar B',
    roster: [{ name: 'Ada Yılmaz' }, { name: 'Bora Tan' }],
  });
  expect((await items()).map(({ status }) => status)).toEqual(['scheduled', 'scheduled', 'open']);
  expect(
    await bookMakeup(itemIds.slice(2), { studentId: ipek.id, start: '2027-01-14T15:00' }),
  ).toMatchObject({ title: 'İpek Işık', groupId: null });
});

test('a make-up is checked, does not repeat, and serves one lesson’s own students', async () => {
  const { owner, book, bookMakeup, draft, lose, ada } = await createTimetable(server);
  const { itemIds: makeupItemIds } = await lose();
  const another = await lose();
  await book();
  const refusalOf = (fields: object) =>
    owner.refusal('createLessons', draft({ makeupItemIds, ...fields }));

  expect((await refusalOf({})).code).toBe('lesson_clash');
  expect((await refusalOf({ repeatUntil: '2027-02-01' })).fields).toEqual({
    repeatUntil: { code: 'makeup_repeats' },
  });
  expect((await refusalOf({ studentId: ada.id })).code).toBe('makeup_items_differ');
  expect((await refusalOf({ makeupItemIds: [...makeupItemIds, ...another.itemIds] })).code).toBe(
    'makeup_items_differ',
  );
  const { id } = await bookMakeup(makeupItemIds);
  expect((await owner.refusal('extendSeries', { id, repeatUntil: '2027-02-01' })).code).toBe(
    'makeup_repeats',
  );
});

test('two managers race for one item: one books it and the other is told why', async () => {
  const { join, draft, lose, calendar } = await createTimetable(server);
  const { itemIds: makeupItemIds } = await lose();
  const managers = [await join('manager'), await join('manager')];
  const answers = await Promise.all(
    managers.map((manager, index) =>
      manager.send('createLessons', draft({ makeupItemIds, start: `2027-01-2${index}T15:00` })),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await answers.find(({ ok }) => !ok)?.json()).toMatchObject({ code: 'makeup_not_open' });
  expect((await calendar()).filter(({ makeupOfId }) => makeupOfId)).toHaveLength(1);
});

test('an item is closed with a reason that only staff read, and can be reopened', async () => {
  const { owner, join, lose, bookMakeup, mark, items, ipek } = await createTimetable(server);
  const { itemIds } = await lose();
  await owner.call('closeMakeups', { itemIds, reason: 'Veli istemedi' });
  expect(await items()).toMatchObject([{ status: 'closed', closedReason: 'Veli istemedi' }]);
  const student = await join('student', { personId: ipek.id });
  expect((await student.call('listMakeups', { status: 'closed' })).items).toMatchObject([
    { closedReason: null },
  ]);

  expect((await owner.call('reopenMakeups', { itemIds })).items).toMatchObject([
    { status: 'open', closedReason: null },
  ]);
  await mark(await bookMakeup(itemIds), 'present');
  expect((await owner.refusal('closeMakeups', { itemIds, reason: 'Geç' })).code).toBe(
    'makeup_not_open',
  );
  expect((await owner.refusal('reopenMakeups', { itemIds })).code).toBe('makeup_not_reopenable');
});

describe('a granted make-up', () => {
  async function arrange() {
    const school = await createTimetable(server);
    const grantAt = (lesson: { id: string }) => ({
      lessonId: lesson.id,
      studentId: school.ipek.id,
      reason: 'Raporlu',
    });
    return { ...school, grantAt };
  }

  test('needs an excused absence, is given once, and goes when the mark changes', async () => {
    const { owner, book, mark, grantAt, items } = await arrange();
    const lesson = await mark(await book(), 'absent');
    expect((await owner.refusal('grantMakeup', grantAt(lesson))).code).toBe('makeup_needs_excuse');
    await mark(lesson, 'excused');
    await owner.call('grantMakeup', grantAt(lesson));
    expect((await owner.refusal('grantMakeup', grantAt(lesson))).code).toBe(
      'makeup_already_granted',
    );
    await mark(lesson, 'excused');
    expect(await items()).toMatchObject([{ status: 'open', reason: 'Raporlu' }]);
    await mark(lesson, 'present');
    expect(await items()).toEqual([]);
  });

  test('holds the mark once it is booked', async () => {
    const { owner, book, bookMakeup, mark, grantAt, ipek } = await arrange();
    const lesson = await mark(await book(), 'excused');
    await bookMakeup([(await owner.call('grantMakeup', grantAt(lesson))).id]);
    const refusal = await owner.refusal('markAttendance', {
      id: lesson.id,
      marks: [{ studentId: ipek.id, mark: null }],
    });
    expect(refusal.code).toBe('makeup_in_use');
  });

  test('at a make-up reopens its item, until that mark is corrected', async () => {
    const { owner, lose, bookMakeup, mark, grantAt, items } = await arrange();
    const { itemIds } = await lose();
    const makeup = await mark(await bookMakeup(itemIds), 'excused');
    await owner.call('grantMakeup', grantAt(makeup));
    expect(await items()).toMatchObject([{ id: itemIds[0], status: 'open', newLessonId: null }]);
    await mark(makeup, 'present');
    expect(await items()).toMatchObject([
      { id: itemIds[0], status: 'closed', newLessonId: makeup.id },
    ]);
  });

  test('is not doubled by cancelling its lesson, nor lost by undoing that', async () => {
    const { owner, book, addGroup, mark, cancel, grantAt, items, ipek } = await arrange();
    const lesson = await mark(await book({ groupId: (await addGroup()).id }), 'excused');
    await owner.call('grantMakeup', grantAt(lesson));
    await cancel(lesson);
    expect(await items()).toHaveLength(3);
    await owner.call('restoreLesson', { id: lesson.id });
    expect(await items()).toMatchObject([{ studentId: ipek.id, reason: 'Raporlu' }]);
  });
});

test('an excused make-up cannot be marked present once its lost lesson is restored', async () => {
  const { owner, lose, bookMakeup, mark, ipek } = await createTimetable(server);
  const { lost, itemIds } = await lose();
  const makeup = await bookMakeup(itemIds);
  await mark(makeup, 'excused');
  await owner.call('grantMakeup', { lessonId: makeup.id, studentId: ipek.id, reason: 'Sınav' });
  await owner.call('restoreLesson', { id: lost.id });

  const refusal = await owner.refusal('markAttendance', {
    id: makeup.id,
    marks: [{ studentId: ipek.id, mark: 'present' }],
  });
  expect(refusal.code).toBe('makeup_not_owed');
});
