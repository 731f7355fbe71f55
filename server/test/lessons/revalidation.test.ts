import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY } from './timetable';

const server = sharedServer();

const PAST_START = '2027-01-02T10:00';
const FUTURE_START = `${MONDAY}T10:00`;

test('a past lesson that is moved into the future loses a removed room', async () => {
  const { owner, branchId, book } = await createTimetable(server);
  await owner.call('updateBranch', { id: branchId, rooms: ['Depo'] });
  const { id } = await book({ start: PAST_START, room: 'Depo' });
  await owner.call('updateBranch', { id: branchId, rooms: [] });

  expect((await owner.call('rescheduleLesson', { id, start: FUTURE_START })).room).toBeNull();
});

test('a removed group’s past lesson cannot be moved into the future', async () => {
  const { owner, addGroup, book } = await createTimetable(server);
  const group = await addGroup();
  const { id } = await book({ groupId: group.id, start: PAST_START });
  await owner.call('removeGroup', { id: group.id });

  const refusal = await owner.refusal('rescheduleLesson', { id, start: FUTURE_START });
  expect(refusal.code).toBe('group_removed');
});

test('a removed group’s cancelled future lesson cannot be restored', async () => {
  const { owner, addGroup, lose } = await createTimetable(server);
  const group = await addGroup();
  const { lost } = await lose({ groupId: group.id, start: FUTURE_START });
  await owner.call('removeGroup', { id: group.id });

  expect((await owner.refusal('restoreLesson', { id: lost.id })).code).toBe('group_removed');
});
