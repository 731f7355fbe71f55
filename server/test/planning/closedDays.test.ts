import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, idsOf } from './timetable';

const server = sharedServer();
const day = (date: string, name = 'Kar tatili') => ({ name, firstDay: date, lastDay: date });

describe('closing', () => {
  test('cancels into the pool the lessons that touch the closed hours, at that branch only', async () => {
    const school = await createTimetable(server);
    const {
      addBranch,
      addGroup,
      addTeacher,
      book,
      branchId,
      close,
      lessons,
      openItems,
      ipek,
      bora,
    } = school;
    const other = await addBranch();
    const ece = await addTeacher('Ece Şahin', [other.id]);
    await book('2027-01-12T12:00');
    await book('2027-01-12T12:30', { teacherId: school.mert.id, studentId: bora.id });
    await book('2027-01-13T09:00', { groupId: (await addGroup([ipek, bora])).id });
    await book('2027-01-13T15:00', { branchId: other.id, teacherId: ece.id });
    await book('2027-01-14T00:00');

    await close('2027-01-12', { lastDay: '2027-01-13', fromTime: '13:00', branchId });

    expect((await lessons()).map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
      'cancelled',
      'scheduled',
      'scheduled',
    ]);
    expect((await openItems()).map(({ reason }) => reason)).toEqual(Array(3).fill('Kar tatili'));
  });

  test('a past day can be closed, and a lesson that someone attended stays', async () => {
    const { owner, addGroup, bookOne, ipek, bora } = await createTimetable(server);
    const attended = await bookOne('2027-01-02T10:00', {
      groupId: (await addGroup([ipek, bora])).id,
    });
    await owner.call('markAttendance', {
      id: attended.id,
      marks: [{ studentId: ipek.id, mark: 'present' }],
    });
    const lost = await bookOne('2027-01-02T15:00');

    const { lessons } = await owner.call('previewClosedDays', { days: [day('2027-01-02')] });
    expect(idsOf(lessons)).toEqual([lost.id]);
  });

  test('a lesson booked since the preview stops the confirmation whole; one moved away does not', async () => {
    const { owner, bookOne, openItems } = await createTimetable(server);
    const shown = [await bookOne('2027-01-12T10:00'), await bookOne('2027-01-12T11:00')];
    const unseen = await bookOne('2027-01-12T15:00');
    const confirmation = { days: [day('2027-01-12')], lessonIds: idsOf(shown) };

    expect(await owner.refusal('createClosedDays', confirmation)).toMatchObject({
      status: 409,
      code: 'preview_outdated',
    });
    expect(await openItems()).toEqual([]);
    expect((await owner.call('listClosedDays', {})).items).toEqual([]);

    await owner.call('removeLesson', { id: unseen.id });
    await owner.call('rescheduleLesson', { id: shown[0]!.id, start: '2027-01-13T10:00' });
    expect((await owner.call('createClosedDays', confirmation)).cancelled).toBe(1);
  });

  test('days that are already closed, run backwards or last over a year are refused', async () => {
    const { owner, branchId, close } = await createTimetable(server);
    await close('2027-01-11', { lastDay: '2027-01-15' });
    const until = async (lastDay: string) =>
      (await owner.refusal('createClosedDays', { days: [{ ...day('2027-02-01'), lastDay }] }))
        .fields;

    expect(
      await owner.refusal('createClosedDays', { branchId, days: [day('2027-01-12')] }),
    ).toMatchObject({ code: 'already_closed', name: 'Kar tatili' });
    expect(await until('2027-01-31')).toMatchObject({
      'days.0.lastDay': { code: 'ends_before_start' },
    });
    expect(await until('2028-02-02')).toMatchObject({
      'days.0.lastDay': { code: 'period_too_long' },
    });
  });

  test('holidays close nothing until the owner accepts them, edited or not, in one step', async () => {
    const { owner, book, openItems } = await createTimetable(server);
    await book('2027-03-12T17:00');
    await book('2027-04-23T17:00');
    const offered = (await owner.call('listHolidays', {})).items;
    expect(offered.filter(({ isClosed }) => !isClosed)).toHaveLength(9);

    const aDayLater = { firstDay: '2027-03-09', lastDay: '2027-03-12' };
    const days = offered
      .filter(({ key }) => key !== 'victoryDay')
      .map((holiday) => ({
        ...holiday,
        name: holiday.key,
        ...(holiday.key === 'ramazanFeast' && aDayLater),
      }));
    const { lessons } = await owner.call('previewClosedDays', { days });
    await owner.call('createClosedDays', { days, lessonIds: idsOf(lessons) });

    expect((await openItems()).map(({ reason }) => reason).sort()).toEqual([
      'childrensDay',
      'ramazanFeast',
    ]);
    const stillOpen = (await owner.call('listHolidays', {})).items.filter(
      ({ isClosed }) => !isClosed,
    );
    expect(stillOpen).toMatchObject([{ key: 'victoryDay' }]);
  });
});

describe('opening again', () => {
  test('brings back the lessons that are still free and owed, and says what stops the others', async () => {
    const { owner, book, bookOne, close, openItems, mert, bora } = await createTimetable(server);
    const returning = await bookOne('2027-01-12T09:00');
    const madeUp = await bookOne('2027-01-12T11:00');
    await book('2027-01-12T13:00');
    await book('2027-01-12T15:00', { teacherId: mert.id });
    const { id } = await close('2027-01-12');
    const items = (await openItems()).filter(({ lessonId }) => lessonId === madeUp.id);
    await book('2027-01-14T11:00', { makeupItemIds: idsOf(items) });
    await book('2027-01-12T13:30', { studentId: bora.id });
    await owner.call('createAbsence', {
      id: mert.id,
      from: '2027-01-12',
      to: '2027-01-12',
      reason: 'İzin',
    });

    const { lessons } = await owner.call('previewReopening', { id });
    expect(lessons.map(({ obstacle }) => obstacle)).toEqual([
      null,
      'made_up',
      'slot_taken',
      'teacher_away',
    ]);

    expect(await owner.call('removeClosedDay', { id, restoreLessons: true })).toEqual({
      restored: 1,
      stillCancelled: 3,
    });
    expect((await owner.call('getLesson', { id: returning.id })).status).toBe('scheduled');
    expect(await openItems()).toHaveLength(2);
  });

  test('leaves the lessons in the pool unless asked, and those cancelled for another reason anyway', async () => {
    const { owner, book, bookOne, cancel, close, openItems } = await createTimetable(server);
    await book('2027-01-12T09:00');
    const recancelled = await bookOne('2027-01-12T11:00');
    await cancel((await bookOne('2027-01-12T13:00')).id);
    const { id } = await close('2027-01-12');
    await owner.call('restoreLesson', { id: recancelled.id });
    await cancel(recancelled.id);

    expect(await owner.call('removeClosedDay', { id })).toEqual({ restored: 0, stillCancelled: 1 });
    expect(await openItems()).toHaveLength(3);
  });

  test('a lesson under two closed days comes back with the second', async () => {
    const { owner, book, close } = await createTimetable(server);
    await book('2027-01-12T09:00');
    const oneDay = await close('2027-01-12');
    const week = await close('2027-01-11', { lastDay: '2027-01-17' });

    expect(
      (await owner.call('removeClosedDay', { id: oneDay.id, restoreLessons: true })).restored,
    ).toBe(0);
    expect(
      (await owner.call('removeClosedDay', { id: week.id, restoreLessons: true })).restored,
    ).toBe(1);
  });
});

describe('roles', () => {
  test('everyone reads the closed days of their own branches for a range', async () => {
    const { owner, addBranch, addParent, branchId, close, join, deniz, ipek } =
      await createTimetable(server);
    const everywhere = await close('2027-01-08', { lastDay: '2027-01-11' });
    const here = await close('2027-01-17', { branchId });
    const elsewhere = await close('2027-01-13', { branchId: (await addBranch()).id });
    await close('2027-01-18');
    const week = { from: '2027-01-11', to: '2027-01-17' };

    const first = await owner.call('listClosedDays', { ...week, limit: 2 });
    expect(first.items).toEqual([everywhere, elsewhere]);
    expect(
      (await owner.call('listClosedDays', { ...week, cursor: first.nextCursor! })).items,
    ).toEqual([here]);
    for (const member of [
      await join('manager'),
      await join('teacher', { personId: deniz.id }),
      await join('parent', { personId: (await addParent([ipek.id])).id }),
      await join('student', { personId: ipek.id }),
    ]) {
      expect((await member.call('listClosedDays', week)).items).toEqual([everywhere, here]);
    }
  });

  test('a manager closes and opens only their own branches', async () => {
    const { addBranch, branchId, close, join } = await createTimetable(server);
    const other = await addBranch();
    const everywhere = await close('2027-01-11');
    const elsewhere = await close('2027-01-12', { branchId: other.id });
    const manager = await join('manager');
    const stranger = (await createTimetable(server)).owner;
    const days = [day('2027-01-13')];

    expect((await manager.refusal('createClosedDays', { days })).code).toBe(
      'only_owner_closes_all',
    );
    expect((await manager.refusal('createClosedDays', { days, branchId: other.id })).status).toBe(
      404,
    );
    expect((await manager.refusal('removeClosedDay', { id: everywhere.id })).code).toBe(
      'only_owner_closes_all',
    );
    expect((await manager.refusal('removeClosedDay', { id: elsewhere.id })).status).toBe(404);
    expect((await stranger.refusal('removeClosedDay', { id: everywhere.id })).status).toBe(404);
    const { closedDays } = await manager.call('createClosedDays', { days, branchId });
    expect(await manager.call('removeClosedDay', { id: closedDays[0]!.id })).toMatchObject({
      restored: 0,
    });
  });
});
