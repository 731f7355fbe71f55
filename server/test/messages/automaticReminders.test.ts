import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createFamily, sweepAt } from './family';

const server = sharedServer();

/** How many texts the parent has after a sweep at each time. */
async function countsAt(texts: () => string[], times: string[]) {
  const counts = [];
  for (const time of times) {
    await sweepAt(server, `2027-01-${time}`);
    counts.push(texts().length);
  }
  return counts;
}

test('a lesson is announced once, 24 hours before', async () => {
  const { lesson, texts } = await createFamily(server);
  await lesson('2027-01-06T17:00');
  expect(await countsAt(texts, ['05T16:58', '05T17:00', '05T17:01', '06T16:00'])).toEqual([
    0, 1, 1, 1,
  ]);
  expect(texts()).toEqual([
    'Moda Sanat Akademisi: İpek Işık için ders hatırlatması: 6 Ocak Çarşamba 17:00.',
  ]);
});

test('a reminder for 19:59 goes that evening, and one for 20:00 waits for 09:00', async () => {
  const [early, late] = [await createFamily(server), await createFamily(server)];
  await early.lesson('2027-01-06T19:59');
  await late.lesson('2027-01-06T20:00');
  expect(await countsAt(early.texts, ['05T19:59'])).toEqual([1]);
  expect(await countsAt(late.texts, ['05T20:00', '06T08:58', '06T09:00'])).toEqual([0, 0, 1]);
});

test('a reminder goes the evening before if the lesson would have begun by 09:00', async () => {
  const { owner, lesson, texts } = await createFamily(server);
  await owner.call('updateReminderSettings', { hoursBeforeLesson: 2 });
  await lesson('2027-01-06T09:00');
  await lesson('2027-01-06T09:30');
  expect(await countsAt(texts, ['05T18:58', '05T19:00', '06T07:30', '06T09:00'])).toEqual([
    0, 1, 1, 2,
  ]);
});

test('a charge is announced three days before it is due and three days after', async () => {
  const { owner, charge, texts, log } = await createFamily(server);
  const { id } = await charge('2027-01-10');
  const times = [
    '06T19:00',
    '07T08:58',
    '07T09:00',
    '10T12:00',
    '12T12:00',
    '13T09:00',
    '14T09:00',
  ];
  expect(await countsAt(texts, times)).toEqual([0, 0, 1, 1, 1, 2, 2]);
  expect((await log()).map((sms) => sms.kind)).toEqual(['overdue', 'payment']);

  server.clock.set('2027-01-13T10:00:00+03:00');
  expect(await owner.call('getCharge', { id })).toMatchObject({
    lastReminderAt: expect.stringContaining('2027-01-13T09:0'),
    reminderBlock: null,
  });
});

test('a parent’s payment reminders go as one text', async () => {
  const { charge, addSibling, texts } = await createFamily(server);
  await charge('2027-01-07');
  await charge('2027-01-07', 100_000, (await addSibling()).id);
  await charge('2027-01-01', 25_000);
  await server.sweep();
  expect(texts()).toEqual([
    'Moda Sanat Akademisi: İpek Işık için 250,00 TL gecikmiş ödemeniz var. Son ödeme tarihi: 1 Ocak 2027. ' +
      'Can Işık ve İpek Işık için 1.500,00 TL ödemeniz var. Son ödeme tarihi: 7 Ocak 2027.',
  ]);
});

test('a rejected reminder is tried again after 30 minutes', async () => {
  const { charge, texts, log } = await createFamily(server);
  await charge('2027-01-07');
  server.outbox.smsOutcome = 'rejected';
  await sweepAt(server, '2027-01-04T10:00');
  expect(await log()).toMatchObject([
    { status: 'failed', nextTryAt: expect.stringContaining('T10:30') },
  ]);

  server.outbox.smsOutcome = 'accepted';
  expect(await countsAt(texts, ['04T10:29', '04T10:31', '04T11:05'])).toEqual([0, 1, 1]);
  expect(await log()).toMatchObject([{ status: 'sent', failure: null }]);
});

test('there is no second retry, and none after an unknown outcome', async () => {
  const { charge, lesson, texts, log } = await createFamily(server);
  await charge('2027-01-07');
  server.outbox.smsOutcome = 'rejected';
  await countsAt(texts, ['04T10:00', '04T10:31']);
  await lesson('2027-01-05T10:00');
  server.outbox.smsOutcome = 'unknown';
  await server.sweep();

  server.outbox.smsOutcome = 'accepted';
  expect(await countsAt(texts, ['04T11:05', '05T09:00'])).toEqual([0, 0]);
  expect((await log()).map((sms) => sms.failure)).toEqual(['unknown', 'rejected']);
});

test.each(['19:45', '19:15'])('the retry of a failure at %s keeps to the window', async (time) => {
  const { charge, texts } = await createFamily(server);
  await charge('2027-01-07');
  server.outbox.smsOutcome = 'rejected';
  await sweepAt(server, `2027-01-04T${time}`);
  server.outbox.smsOutcome = 'accepted';
  expect(await countsAt(texts, ['04T20:16', '05T08:58', '05T09:00'])).toEqual([0, 0, 1]);
});

test('nothing goes out that stopped being true while it waited', async () => {
  const { owner, charge, lesson, texts } = await createFamily(server);
  const optingOut = await createFamily(server);
  const switchingOff = await createFamily(server);
  const { id } = await charge('2027-01-07');
  const [cancelled, moved] = [await lesson('2027-01-04T17:00'), await lesson('2027-01-04T18:00')];
  await optingOut.charge('2027-01-07');
  await switchingOff.charge('2027-01-07');
  server.outbox.smsOutcome = 'rejected';
  await server.sweep();

  await owner.call('createPayment', { chargeIds: [id], amountKurus: 50_000, method: 'cash' });
  await owner.call('cancelLesson', { id: cancelled.id, reason: 'Hasta' });
  await owner.call('rescheduleLesson', { id: moved.id, start: '2027-01-20T18:00' });
  await optingOut.owner.call('updateParent', { id: optingOut.parent.id, smsOptIn: false });
  await switchingOff.owner.call('updateReminderSettings', { dueReminders: false });
  server.outbox.smsOutcome = 'accepted';
  await sweepAt(server, '2027-01-04T09:40');

  expect(texts().sort()).toEqual([
    'Moda Sanat Akademisi: İpek Işık için 4 Ocak Pazartesi 17:00 dersi iptal edildi.',
    'Moda Sanat Akademisi: İpek Işık için ders zamanı değişti: 4 Ocak Pazartesi 18:00 yerine 20 Ocak Çarşamba 18:00.',
  ]);
  expect([optingOut.texts(), switchingOff.texts()]).toEqual([[], []]);
  await sweepAt(server, '2027-01-19T18:00');
  expect(texts().at(-1)).toContain('ders hatırlatması: 20 Ocak');
});

test('after downtime only what is still of use goes out', async () => {
  const { owner, charge, lesson, texts, log } = await createFamily(server);
  await lesson('2027-01-05T17:00', { repeatUntil: '2027-02-23' });
  await charge('2027-01-08');
  await owner.call('sendReminder', await charge('2027-01-12'));

  await sweepAt(server, '2027-01-26T10:00');

  expect(texts()).toEqual([expect.stringContaining('26 Ocak Salı 17:00')]);
  expect(await log({ status: 'failed' })).toMatchObject([{ failure: 'too_late' }]);
});

test('each kind can be switched off and retimed', async () => {
  const { owner, charge, lesson, texts } = await createFamily(server);
  await owner.call('updateReminderSettings', { lessonReminders: false, dueReminders: false });
  const settings = await owner.call('updateReminderSettings', { daysAfterDue: 1 });
  expect(settings).toMatchObject({
    lessonReminders: false,
    hoursBeforeLesson: 24,
    daysAfterDue: 1,
  });
  expect(settings.previews.overdue).toContain('Son ödeme tarihi: 3 Ocak 2027');
  await lesson('2027-01-05T10:00');
  await charge('2027-01-05');
  expect(await countsAt(texts, ['04T12:00', '05T09:00', '06T09:00'])).toEqual([0, 0, 1]);
});

test('nothing is sent once the trial has ended, not even what was queued', async () => {
  const { owner, charge, lesson, texts } = await createFamily(server);
  await lesson('2027-03-06T10:00');
  await charge('2027-03-08');
  server.clock.set('2027-03-05T08:00:00+03:00');
  await owner.call('sendReminder', await charge('2027-02-01'));
  await sweepAt(server, '2027-03-05T12:00');
  expect(texts()).toEqual([]);
});
