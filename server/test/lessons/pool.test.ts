import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable } from './timetable';

const server = sharedServer();

describe('the pool', () => {
  async function arrange() {
    const school = await createTimetable(server);
    const group = await school.lose({ groupId: (await school.addGroup()).id });
    server.clock.set('2027-01-06T09:00:00+03:00');
    await school.lose({ room: 'Salon' });
    const pool = (filter = {}) => school.owner.call('listMakeupPool', filter);
    const namesIn = async (filter = {}) =>
      (await pool(filter)).items.map((entry) =>
        entry.items.map((item) => item.studentName.split(' ')[0]).join(),
      );
    return { ...school, groupItemIds: group.itemIds, pool, namesIn };
  }

  test('lists each lost lesson once, oldest first, and no page splits one', async () => {
    const { pool, namesIn } = await arrange();
    expect(await namesIn()).toEqual(['Ada,Bora,İpek', 'İpek']);
    const first = await pool({ limit: 1 });
    expect(first.counts).toEqual({ open: 4, scheduled: 0 });
    expect(first.items.map((entry) => entry.items.map(({ ageDays }) => ageDays))).toEqual([
      [2, 2, 2],
    ]);
    expect(await namesIn({ cursor: first.nextCursor })).toEqual(['İpek']);
  });

  test.each([
    ['isik', ['İpek', 'İpek']],
    ['tan BORA', ['Bora']],
    ['%', []],
  ])('is searched by student: %s', async (q, names) => {
    const { namesIn } = await arrange();
    expect(await namesIn({ q })).toEqual(names);
  });

  test('offers a first free slot that can be saved', async () => {
    const { pool, bookMakeup, groupItemIds } = await arrange();
    const [entry] = (await pool()).items;
    const makeup = await bookMakeup(groupItemIds, entry!.firstFreeSlot!);
    expect(makeup.start).toContain(entry?.firstFreeSlot?.start);
    expect((await pool()).counts).toEqual({ open: 1, scheduled: 3 });
  });

  test('sets apart the students who have different make-ups', async () => {
    const { namesIn, bookMakeup, groupItemIds } = await arrange();
    await bookMakeup(groupItemIds.slice(0, 2));
    await bookMakeup(groupItemIds.slice(2), { start: '2027-01-14T15:00' });
    expect(await namesIn({ status: 'scheduled' })).toEqual(['Ada,Bora', 'İpek']);
  });

  test('pages its plain items without a gap or a repeat', async () => {
    const { owner } = await arrange();
    const first = await owner.call('listMakeups', { limit: 2 });
    const second = await owner.call('listMakeups', { limit: 2, cursor: first.nextCursor! });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(4);
    expect(second.nextCursor).toBeNull();
  });
});

describe('a teacher’s proposal', () => {
  const start = '2027-01-13T15:00';

  async function arrange() {
    const school = await createTimetable(server);
    const { lost, itemIds } = await school.lose({ durationMin: 45 });
    const teacher = await school.join('teacher', { personId: school.deniz.id });
    await teacher.call('proposeMakeup', { itemIds, start, room: 'Salon' });
    return { ...school, lost, itemIds, teacher };
  }

  test('is approved in one step', async () => {
    const { owner, lost, itemIds, items } = await arrange();
    expect(await items()).toMatchObject([
      { status: 'open', proposal: { start: `${start}:00+03:00`, room: 'Salon' } },
    ]);
    const makeup = await owner.call('approveProposal', { itemIds, start });
    expect(makeup).toMatchObject({
      makeupOfId: lost.id,
      start: `${start}:00+03:00`,
      room: 'Salon',
      durationMin: 45,
    });
    expect(await items()).toMatchObject([
      { status: 'scheduled', newLessonId: makeup.id, proposal: null },
    ]);
  });

  test('is the only entry of the pool filtered by proposedOnly', async () => {
    const { owner, lose, itemIds } = await arrange();
    await lose({});
    const pool = await owner.call('listMakeupPool', { proposedOnly: true });
    expect(pool.items.map(({ id }) => id)).toEqual(itemIds);
  });

  test('holds no slot', async () => {
    const { owner, teacher, book, itemIds, ada } = await arrange();
    await book({ studentId: ada.id, start });
    expect((await owner.refusal('approveProposal', { itemIds })).code).toBe('lesson_clash');
    expect((await teacher.refusal('proposeMakeup', { itemIds, start })).code).toBe('lesson_clash');
  });

  test('is not approved at a time that staff did not see', async () => {
    const { owner, teacher, itemIds } = await arrange();
    await teacher.call('proposeMakeup', { itemIds, start: '2027-01-14T15:00' });
    expect((await owner.refusal('approveProposal', { itemIds, start })).code).toBe(
      'proposal_changed',
    );
  });

  test('when declined, leaves the item open and tells the teacher', async () => {
    const { owner, teacher, itemIds } = await arrange();
    expect((await owner.call('declineProposal', { itemIds })).items).toMatchObject([
      { status: 'open', proposal: null },
    ]);
    expect((await owner.refusal('approveProposal', { itemIds })).code).toBe('proposal_changed');
    expect((await teacher.call('listNotifications', {})).items).toMatchObject([
      { kind: 'makeup_declined' },
    ]);
  });

  test('must be for a time to come, and for the teacher’s own lesson', async () => {
    const { teacher, join, mert, itemIds } = await arrange();
    expect(
      (await teacher.refusal('proposeMakeup', { itemIds, start: '2027-01-03T15:00' })).code,
    ).toBe('proposal_in_past');
    const other = await join('teacher', { personId: mert.id });
    expect((await other.refusal('proposeMakeup', { itemIds, start })).status).toBe(404);
  });
});
