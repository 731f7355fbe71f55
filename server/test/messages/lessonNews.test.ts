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

test.each([
  ['2027-01-12 cancel', ['8 Ocak Cuma 15:00 dersi iptal edildi']],
  ['2027-01-09 2027-01-10', ['8 Ocak Cuma 15:00 yerine 10 Ocak Pazar 15:00']],
  ['2027-01-09 2027-01-08', []],
  ['cancel restore', []],
  ['cancel restore cancel', ['8 Ocak Cuma 15:00 dersi iptal edildi']],
  ['2027-01-09 cancel restore', ['8 Ocak Cuma 15:00 yerine 9 Ocak Cumartesi 15:00']],
])('queued changes (%s) are merged into their net change', async (steps, expectedTexts) => {
  const { owner, lesson, texts } = await createFamily(server);
  const { id } = await lesson('2027-01-08T15:00');
  server.clock.set('2027-01-04T21:30:00+03:00');
  for (const step of steps.split(' ')) {
    if (step === 'cancel') await owner.call('cancelLesson', { id, reason: 'Kar' });
    else if (step === 'restore') await owner.call('restoreLesson', { id });
    else await owner.call('rescheduleLesson', { id, start: `${step}T15:00` });
  }
  await sweepAt(server, '2027-01-05T09:00');
  expect(texts()).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
});

test('a student who has left is not texted about an old group lesson that is moved ahead', async () => {
  const { owner, branchId, teacher, student, lesson, texts } = await createFamily(server);
  const group = { name: 'Koro', branchId, teacherId: teacher.id, capacity: 4 };
  const { id: groupId } = await owner.call('createGroup', group);
  await owner.call('addGroupMember', { id: groupId, studentId: student.id });
  const { id } = await lesson('2027-01-02T15:00', { groupId, studentId: null });
  await owner.call('letStudentLeave', { id: student.id, instalmentsNotDue: 'keep' });
  await owner.call('rescheduleLesson', { id, start: '2027-01-06T15:00' });
  await sweepAt(server, '2027-01-05T16:00');
  expect(texts()).toEqual([]);
});
