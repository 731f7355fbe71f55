import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable } from './timetable';

const server = sharedServer();
const DAYS = ['05', '06', '07', '08', '09', '10'];

/** Sends two requests at once, taking turns at which leaves first. Gives each one's outcome. */
async function race(day: string, ...requests: (() => Promise<Response>)[]) {
  const inTurn = <Item>(items: Item[]) => (Number(day) % 2 ? items : [...items].reverse());
  const responses = inTurn(await Promise.all(inTurn(requests).map((send) => send())));
  return Promise.all(
    responses.map(async (response) =>
      response.ok ? 'saved' : ((await response.json()) as { code: string }).code,
    ),
  );
}

test('of two managers who want the last seat, one gets it and the other is told why', async () => {
  const { owner, addGroup, join, ipek, bora, nil } = await createTimetable(server);
  const [first, second] = [await join('manager'), await join('manager')];
  for (const day of DAYS) {
    const { id } = await addGroup([ipek], { capacity: 2 });
    const outcomes = await race(
      day,
      () => first.send('addGroupMember', { id, studentId: bora.id }),
      () => second.send('addGroupMember', { id, studentId: nil.id }),
    );
    expect(outcomes.sort()).toEqual(['group_full', 'saved']);
    expect((await owner.call('getGroup', { id })).memberIds).toHaveLength(2);
  }
});

test('a join and a lower capacity never both succeed', async () => {
  const { owner, addGroup, join, ipek, bora } = await createTimetable(server);
  const manager = await join('manager');
  for (const day of DAYS) {
    const { id } = await addGroup([ipek], { capacity: 2 });
    const outcomes = await race(
      day,
      () => manager.send('addGroupMember', { id, studentId: bora.id }),
      () => owner.send('updateGroup', { id, capacity: 1 }),
    );
    expect([
      ['saved', 'capacity_below_members'],
      ['group_full', 'saved'],
    ]).toContainEqual(outcomes);
  }
});

test('of a join and a booking for the same hour, one wins and the other is told of the clash', async () => {
  const { owner, addGroup, book, draft, join, lessons, mert, ipek } = await createTimetable(server);
  const manager = await join('manager');
  for (const day of DAYS) {
    const { id } = await addGroup([]);
    await book(`2027-01-${day}T17:00`, { groupId: id });
    const outcomes = await race(
      day,
      () => manager.send('addGroupMember', { id, studentId: ipek.id }),
      () => owner.send('createLessons', draft(`2027-01-${day}T17:30`, { teacherId: mert.id })),
    );
    expect(outcomes.sort()).toEqual(['lesson_clash', 'saved']);
  }
  expect((await lessons()).flatMap(({ roster }) => roster)).toHaveLength(DAYS.length);
});

test('a substitute who is wanted for two lessons at once gets one', async () => {
  const { owner, addTeacher, bookOne, deniz, mert, bora } = await createTimetable(server);
  const { id: substituteId } = await addTeacher('Ece Şahin');
  for (const day of DAYS) {
    const date = `2027-01-${day}`;
    const away = (id: string, lesson: { id: string }) => () =>
      owner.send('createAbsence', {
        id,
        from: date,
        to: date,
        reason: 'Hasta',
        choices: [{ substituteId, lessonIds: [lesson.id] }],
      });
    const outcomes = await race(
      day,
      away(deniz.id, await bookOne(`${date}T17:00`)),
      away(mert.id, await bookOne(`${date}T17:00`, { teacherId: mert.id, studentId: bora.id })),
    );
    expect(outcomes.sort()).toEqual(['lesson_clash', 'saved']);
  }
});
