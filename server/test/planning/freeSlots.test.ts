import type { SlotOffers } from '@kursiva/core/contract/planning';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, idsOf } from './timetable';

const server = sharedServer();
const startsOf = ({ slots }: SlotOffers) => slots.map(({ start }) => start);
const datesOf = (offers: SlotOffers) => [
  ...new Set(startsOf(offers).map((start) => start.slice(0, 10))),
];

describe('for the editor', () => {
  test('the slots around the teacher’s lessons come first, and every offer can be saved', async () => {
    const { owner, book, bookOne, draft, bora } = await createTimetable(server);
    await book('2027-01-12T10:00', { studentId: bora.id, durationMin: 110 });

    const offers = await owner.call('findFreeSlots', draft('2027-01-12T11:00', { room: 'Salon' }));

    expect(startsOf(offers).slice(0, 2)).toEqual(['2027-01-12T12:00', '2027-01-12T09:00']);
    expect(datesOf(offers)).toHaveLength(3);
    for (const slot of offers.slots) {
      expect(await bookOne(slot.start, slot)).toMatchObject({ room: 'Salon' });
    }
  });

  test('a series is offered only times that are free in every week, across a change of clocks', async () => {
    const { owner, branchId, addGroup, book, draft, mert, ipek, bora } = await createTimetable(
      server,
      'Europe/Berlin',
    );
    await owner.call('updateBranch', { id: branchId, opensAt: '10:00', closesAt: '11:00' });
    const { id: groupId } = await addGroup([ipek, bora]);
    await book('2027-04-05T10:00');
    await book('2027-04-13T10:45', { teacherId: mert.id, studentId: bora.id });
    await book('2027-04-14T11:00');
    const series = draft('2027-03-15T10:00', {
      groupId,
      repeatUntil: '2027-04-30',
      skipDates: ['2027-04-05'],
    });

    const offers = await owner.call('findFreeSlots', series);

    expect(datesOf(offers)).toEqual([
      '2027-03-17',
      '2027-03-18',
      '2027-03-19',
      '2027-03-20',
      '2027-03-21',
    ]);
    for (const slot of offers.slots) await owner.call('createLessons', { ...series, ...slot });
  });

  test('a taken room gives way to a free one', async () => {
    const { owner, branchId, book, draft, mert, bora } = await createTimetable(server);
    await owner.call('updateBranch', { id: branchId, opensAt: '10:00', closesAt: '12:00' });
    await book('2027-01-12T11:00');
    await book('2027-01-19T10:00', { teacherId: mert.id, studentId: bora.id, room: 'Stüdyo' });

    const offers = await owner.call(
      'findFreeSlots',
      draft('2027-01-12T10:00', { room: 'Stüdyo', repeatUntil: '2027-01-26' }),
    );

    expect(offers.freeRooms).toEqual(['Piyano 1', 'Salon']);
    expect(offers.slots[0]).toEqual({ start: '2027-01-12T10:00', room: 'Piyano 1' });
  });

  test('a room is not free while a long lesson that began earlier is still running', async () => {
    const { owner, book, draft, mert, bora } = await createTimetable(server);
    const otherLesson = { teacherId: mert.id, studentId: bora.id, room: 'Salon', durationMin: 240 };
    await book('2027-01-12T10:00', otherLesson);

    const offers = await owner.call('findFreeSlots', draft('2027-01-12T13:45'));

    expect(offers.freeRooms.sort()).toEqual(['Piyano 1', 'Stüdyo']);
  });

  test('a fallback room that is taken is not offered', async () => {
    const { owner, branchId, book, draft, mert, bora } = await createTimetable(server);
    await owner.call('updateBranch', { id: branchId, opensAt: '10:00', closesAt: '12:00' });
    await book('2027-01-12T11:00');
    await book('2027-01-12T10:00', { teacherId: mert.id, studentId: bora.id, room: 'Stüdyo' });
    await book('2027-01-19T10:00', { teacherId: mert.id, studentId: bora.id, room: 'Piyano 1' });

    const offers = await owner.call(
      'findFreeSlots',
      draft('2027-01-12T10:00', { room: 'Stüdyo', repeatUntil: '2027-01-26' }),
    );

    expect(offers.slots[0]).toEqual({ start: '2027-01-12T10:00', room: 'Salon' });
  });

  test('nothing is offered in the past, on a closed day or while the teacher is away', async () => {
    const { owner, addBranch, close, draft, deniz } = await createTimetable(server);
    server.clock.set('2027-01-04T18:50:00+03:00');
    await close('2027-01-05', { fromTime: '10:00' });
    await owner.call('createAbsence', {
      id: deniz.id,
      from: '2027-01-06',
      to: '2027-01-10',
      reason: 'İzin',
    });
    await close('2027-01-11', { branchId: (await addBranch()).id });

    const offers = await owner.call('findFreeSlots', draft('2026-12-21T10:00'));

    expect(startsOf(offers)).toEqual(['2027-01-04T20:00', '2027-01-05T09:00', '2027-01-11T10:00']);
  });

  test('the lessons being moved do not count as busy, and those that stay do', async () => {
    const { owner, branchId, book } = await createTimetable(server);
    await owner.call('updateBranch', { id: branchId, opensAt: '10:00', closesAt: '11:30' });
    const { id } = (await book('2027-01-11T10:00', { repeatUntil: '2027-01-25' }))[0]!;
    const longer = { id, start: '2027-01-11T10:30', durationMin: 90 };

    const forAll = await owner.call('findRescheduleSlots', { ...longer, scope: 'following' });
    const forOne = await owner.call('findRescheduleSlots', {
      ...longer,
      start: '2027-01-18T10:00',
    });

    expect(startsOf(forAll)[0]).toBe('2027-01-11T10:00');
    expect(startsOf(forOne)[0]).toBe('2027-01-19T10:00');
    for (const slot of forAll.slots)
      await owner.call('rescheduleLesson', { ...longer, ...slot, scope: 'following' });
  });
});

describe('for make-ups', () => {
  test('each pool entry has the first slot of its own search, on another day than it was lost', async () => {
    const { owner, bookOne, cancel, mert, bora } = await createTimetable(server);
    await cancel((await bookOne('2027-01-04T17:00', { room: 'Salon' })).id);
    await cancel(
      (await bookOne('2027-02-01T14:00', { teacherId: mert.id, studentId: bora.id })).id,
    );

    const pool = await owner.call('listMakeupPool', {});

    expect(pool.items.map(({ firstFreeSlot }) => firstFreeSlot)).toEqual([
      { start: '2027-01-05T17:00', room: 'Salon' },
      { start: '2027-02-02T14:00', room: null },
    ]);
    for (const { items, firstFreeSlot } of pool.items) {
      const { slots } = await owner.call('findMakeupSlots', { makeupItemIds: idsOf(items) });
      expect(slots[0]).toEqual(firstFreeSlot);
    }
  });

  test('the search goes past a long break, and finds nothing for a teacher who has left', async () => {
    const { owner, book, close, openItems, deniz } = await createTimetable(server);
    await book('2027-01-05T17:00');
    await close('2027-01-04', { lastDay: '2027-01-24' });
    const search = { makeupItemIds: idsOf(await openItems()) };

    expect(startsOf(await owner.call('findMakeupSlots', search))[0]).toBe('2027-01-25T17:00');
    await owner.call('updateTeacher', { id: deniz.id, active: false });
    expect(startsOf(await owner.call('findMakeupSlots', search))).toEqual([]);
  });

  test('a teacher is offered times around lessons they cannot see, for their own items only', async () => {
    const { book, bookOne, cancel, draft, join, deniz, mert } = await createTimetable(server);
    const makeupItemIds = idsOf(await cancel((await bookOne('2027-01-04T17:00')).id));
    await book('2027-01-05T16:45', { teacherId: mert.id });
    const teacher = await join('teacher', { personId: deniz.id });
    const colleague = await join('teacher', { personId: mert.id });

    const { slots } = await teacher.call('findMakeupSlots', { makeupItemIds });

    expect(slots[0]).toEqual({ start: '2027-01-05T17:45', room: null });
    for (const slot of slots)
      await teacher.call('proposeMakeup', { itemIds: makeupItemIds, ...slot });
    expect((await colleague.refusal('findMakeupSlots', { makeupItemIds })).status).toBe(404);
    expect((await teacher.refusal('findFreeSlots', draft('2027-01-05T10:00'))).status).toBe(403);
  });
});
