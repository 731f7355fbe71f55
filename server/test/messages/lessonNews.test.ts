import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createFamily, sweepAt } from './family';

const server = sharedServer();

test('moving a whole series is one text', async () => {
  const { owner, lesson, texts } = await createFamily(server);
  const { id } = await lesson('2027-01-06T17:00', { repeatUntil: '2027-01-27' });
  await owner.call('rescheduleLesson', { id, start: '2027-01-07T18:00', scope: 'following' });
  await server.sweep();
  expect(texts()).toEqual([
    'Moda Sanat Akademisi: İpek Işık için 4 dersin zamanı değişti. İlki: 6 Ocak Çarşamba 17:00 yerine 7 Ocak Perşembe 18:00.',
  ]);
});

test('no text for a far or past lesson, a new room, or while lesson reminders are off', async () => {
  const { owner, lesson, log } = await createFamily(server);
  const cancel = async (start: string) =>
    owner.call('cancelLesson', { id: (await lesson(start)).id, reason: 'Kar' });
  await cancel('2027-01-11T10:00');
  await cancel('2027-01-03T10:00');
  await owner.call('rescheduleLesson', {
    id: (await lesson('2027-01-06T10:00')).id,
    room: 'Salon',
  });
  await owner.call('updateReminderSettings', { lessonReminders: false });
  await cancel('2027-01-07T10:00');
  expect(await log()).toEqual([]);
});

test('news at night waits for the morning, unless the lesson would have begun', async () => {
  const { owner, lesson, texts } = await createFamily(server);
  const lessons = [await lesson('2027-01-05T09:00'), await lesson('2027-01-05T15:00')];
  server.clock.set('2027-01-04T21:30:00+03:00');
  for (const { id } of lessons) await owner.call('cancelLesson', { id, reason: 'Kar' });
  await server.sweep();
  expect(texts()).toEqual([expect.stringContaining('09:00 dersi iptal edildi')]);
  await sweepAt(server, '2027-01-05T09:00');
  expect(texts().slice(1)).toEqual([expect.stringContaining('15:00 dersi iptal edildi')]);
});

test('a parent who heard of a cancellation hears that it was undone', async () => {
  const { owner, lesson, texts } = await createFamily(server);
  const { id } = await lesson('2027-01-08T15:00');
  await owner.call('cancelLesson', { id, reason: 'Kar' });
  await server.sweep();
  await owner.call('restoreLesson', { id });
  await server.sweep();
  expect(texts()).toEqual([
    expect.stringContaining('iptal edildi'),
    expect.stringContaining('ders yapılacak'),
  ]);
});
