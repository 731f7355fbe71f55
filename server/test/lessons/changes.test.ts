import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY, startsOf } from './timetable';

const server = sharedServer();

describe('rescheduling', () => {
  test('may overlap the lesson’s own old time, frees that, and makes no make-up', async () => {
    const { owner, book, draft, items } = await createTimetable(server);
    const { id } = await book({ room: 'Salon' });
    expect(await owner.call('rescheduleLesson', { id, start: `${MONDAY}T10:30` })).toMatchObject({
      start: `${MONDAY}T10:30:00+03:00`,
      room: 'Salon',
    });
    await book({ durationMin: 30 });
    expect((await owner.refusal('createLessons', draft({ start: `${MONDAY}T11:15` }))).code).toBe(
      'lesson_clash',
    );
    expect((await owner.call('rescheduleLesson', { id, room: null })).room).toBeNull();
    expect(await items()).toEqual([]);
  });

  test('is checked for a new teacher, room or length', async () => {
    const { owner, book, read, mert, ada } = await createTimetable(server);
    const lesson = await book();
    await book({ teacherId: mert.id, studentId: ada.id, room: 'Salon' });
    await book({ teacherId: mert.id, start: `${MONDAY}T11:00` });
    for (const [change, kind] of [
      [{ teacherId: mert.id }, 'teacher'],
      [{ room: 'Salon' }, 'room'],
      [{ durationMin: 61 }, 'student'],
    ] as const) {
      const input = { id: lesson.id, ...change };
      const { clashes } = await owner.call('checkReschedule', input);
      expect(clashes).toMatchObject([{ kind, forLessonId: lesson.id }]);
      expect(await owner.refusal('rescheduleLesson', input)).toMatchObject({
        status: 409,
        clashes,
      });
    }
    expect(await read(lesson)).toMatchObject(lesson);
  });

  test('week 3 is cancelled and the series changes room: it stays cancelled, with one item', async () => {
    const { owner, bookSeries, cancel, mark, calendar, items } = await createTimetable(server);
    const series = await bookSeries({ room: 'Salon' });
    await mark(series[1], 'present');
    await cancel(series[2]);
    await owner.call('rescheduleLesson', { id: series[0].id, room: 'Stüdyo', scope: 'following' });
    expect((await calendar()).map(({ status, room }) => `${status} ${room}`)).toEqual([
      'scheduled Stüdyo',
      'done Salon',
      'cancelled Salon',
      'scheduled Stüdyo',
    ]);
    expect(await items()).toHaveLength(1);
    expect((await owner.refusal('rescheduleLesson', { id: series[1].id, room: null })).code).toBe(
      'lesson_done',
    );
    expect((await owner.refusal('rescheduleLesson', { id: series[2].id, room: null })).code).toBe(
      'lesson_cancelled',
    );
  });

  test('this and following all land on the new weekday, even one that was moved alone', async () => {
    const { owner, bookSeries, calendar } = await createTimetable(server);
    const [, { id }] = await bookSeries();
    await owner.call('rescheduleLesson', { id, start: '2027-01-20T12:00' });
    await owner.call('rescheduleLesson', { id, start: '2027-01-21T17:00', scope: 'following' });
    expect(startsOf(await calendar())).toEqual([
      '01-11T10:00',
      '01-21T17:00',
      '01-28T17:00',
      '02-04T17:00',
    ]);
  });

  test('a series can slide a week onto its own slots', async () => {
    const { owner, bookSeries, calendar } = await createTimetable(server);
    const [{ id }] = await bookSeries();
    await owner.call('rescheduleLesson', { id, start: '2027-01-18T10:00', scope: 'following' });
    expect(startsOf(await calendar())).toEqual([
      '01-18T10:00',
      '01-25T10:00',
      '02-01T10:00',
      '02-08T10:00',
    ]);
  });

  test('lessons that are changed together cannot run into each other', async () => {
    const { owner, bookSeries } = await createTimetable(server);
    const [first, second] = await bookSeries();
    await owner.call('rescheduleLesson', { id: second.id, start: `${MONDAY}T11:00` });
    const { clashes } = await owner.refusal('rescheduleLesson', {
      id: first.id,
      durationMin: 90,
      scope: 'following',
    });
    const pair = { forLessonId: second.id, lessonId: first.id, durationMin: 90 };
    expect(clashes).toMatchObject([
      { ...pair, kind: 'teacher' },
      { ...pair, kind: 'student' },
    ]);
  });

  test('a skipped date leaves its lesson where it was', async () => {
    const { owner, book, bookSeries, calendar, ada, ipek } = await createTimetable(server);
    const [{ id }] = await bookSeries();
    await book({ studentId: ada.id, start: '2027-01-19T10:00' });
    const change = { id, start: '2027-01-12T10:00', scope: 'following' } as const;
    const { clashes } = await owner.call('checkReschedule', change);
    await owner.call('rescheduleLesson', { ...change, skipDates: clashes.map(({ date }) => date) });
    expect(startsOf(await calendar({ studentId: ipek.id }))).toEqual([
      '01-12T10:00',
      '01-18T10:00',
      '01-26T10:00',
      '02-02T10:00',
    ]);
  });
});

describe('extending', () => {
  test('adds checked weeks after the series’ last, even a cancelled one', async () => {
    const { owner, book, bookSeries, cancel, read, ada } = await createTimetable(server);
    const series = await bookSeries({ room: 'Salon' });
    await cancel(series[3]);
    await book({ studentId: ada.id, start: '2027-02-15T10:00' });
    const input = { id: series[1].id, repeatUntil: '2027-02-22' };

    expect(await owner.call('checkExtension', input)).toMatchObject({
      dates: ['2027-02-08', '2027-02-15', '2027-02-22'],
      clashes: [{ date: '2027-02-15' }],
    });
    expect((await owner.refusal('extendSeries', input)).code).toBe('lesson_clash');
    const { lessons } = await owner.call('extendSeries', { ...input, skipDates: ['2027-02-15'] });
    expect(startsOf(lessons)).toEqual(['02-08T10:00', '02-22T10:00']);
    expect(lessons[0]).toMatchObject({ seriesId: series[0].seriesId, room: 'Salon' });
    expect((await read(series[1])).series).toEqual({ lastDate: '2027-02-22', removable: 4 });
    expect((await owner.refusal('extendSeries', input)).code).toBe('series_not_longer');
  });

  test('keeps the plan that was chosen for the series', async () => {
    const { owner, book, mark, ipek } = await createTimetable(server);
    const hourly = (amountKurus: number) =>
      owner.call('createPlan', {
        studentId: ipek.id,
        type: 'hourly',
        amountKurus,
        firstDue: MONDAY,
      });
    await hourly(50_000);
    const { id } = await book({ planId: (await hourly(85_000)).id, durationMin: 50 });
    const { lessons } = await owner.call('extendSeries', { id, repeatUntil: '2027-01-18' });
    await mark(lessons[0]!, 'present');
    expect((await owner.call('listCharges', {})).items).toMatchObject([{ amountKurus: 70_833 }]);
  });

  test('makes a series of a single lesson', async () => {
    const { owner, book, read } = await createTimetable(server);
    const lesson = await book();
    await owner.call('extendSeries', { id: lesson.id, repeatUntil: '2027-01-25' });
    expect((await read(lesson)).series).toEqual({ lastDate: '2027-01-25', removable: 3 });
  });
});

describe('removing', () => {
  test('frees the slot and owes no make-up', async () => {
    const { owner, book, bookSeries, calendar, items } = await createTimetable(server);
    const [{ id }] = await bookSeries();
    expect(await owner.call('removeLesson', { id })).toEqual({ removed: 1 });
    await book();
    expect(await calendar()).toHaveLength(4);
    expect(await items()).toEqual([]);
  });

  test('this and following leaves done and cancelled lessons', async () => {
    const { owner, bookSeries, cancel, mark, calendar } = await createTimetable(server);
    const series = await bookSeries();
    await mark(series[1], 'absent');
    await cancel(series[2]);
    expect(await owner.call('removeLesson', { id: series[0].id, scope: 'following' })).toEqual({
      removed: 2,
    });
    expect((await calendar()).map(({ status }) => status)).toEqual(['done', 'cancelled']);
    expect((await owner.refusal('removeLesson', { id: series[2].id })).code).toBe(
      'lesson_cancelled',
    );
  });

  test('is refused for a lesson with a mark', async () => {
    const { owner, bookSeries, addGroup, mark, calendar } = await createTimetable(server);
    const [first] = await bookSeries({ groupId: (await addGroup()).id });
    await mark(first, 'excused');
    expect((await owner.refusal('removeLesson', { id: first.id, scope: 'following' })).code).toBe(
      'lesson_has_marks',
    );
    expect(await calendar()).toHaveLength(4);
  });
});

describe('undoing a cancellation', () => {
  test('takes the items back, holds the slot again and returns the marks', async () => {
    const { owner, book, draft, addGroup, mark, cancel, items } = await createTimetable(server);
    const lesson = await book({ groupId: (await addGroup()).id });
    await mark(lesson, 'absent');
    expect((await cancel(lesson)).roster.map((place) => place.mark)).toEqual([null, null, null]);

    const restored = await owner.call('restoreLesson', { id: lesson.id });
    expect(restored).toMatchObject({ status: 'scheduled', cancelReason: null });
    expect(restored.roster.map((place) => place.mark)).toEqual([null, null, 'absent']);
    expect(await items()).toEqual([]);
    expect((await owner.refusal('createLessons', draft())).code).toBe('lesson_clash');
    expect((await owner.refusal('restoreLesson', { id: lesson.id })).code).toBe(
      'lesson_not_cancelled',
    );
  });

  test('is refused when the slot has been taken or a make-up is booked', async () => {
    const { owner, book, bookMakeup, lose, items, ada } = await createTimetable(server);
    const { lost, itemIds } = await lose();
    await book({ studentId: ada.id });
    expect((await owner.refusal('restoreLesson', { id: lost.id })).clashes).toMatchObject([
      { withName: 'Ada Yılmaz' },
    ]);
    expect(await items()).toMatchObject([{ status: 'open' }]);
    await bookMakeup(itemIds);
    expect((await owner.refusal('restoreLesson', { id: lost.id })).code).toBe('makeup_in_use');
  });

  test('books neither a teacher nor a room that has gone since', async () => {
    const { owner, lose, deniz, branchId } = await createTimetable(server);
    const { lost } = await lose({ room: 'Salon' });
    await owner.call('updateBranch', { id: branchId, rooms: [] });
    await owner.call('updateTeacher', { id: deniz.id, active: false });
    expect((await owner.refusal('restoreLesson', { id: lost.id })).code).toBe('teacher_inactive');
    await owner.call('updateTeacher', { id: deniz.id, active: true });
    expect((await owner.call('restoreLesson', { id: lost.id })).room).toBeNull();
  });
});
