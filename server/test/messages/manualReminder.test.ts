import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createFamily, sweepAt } from './family';

const server = sharedServer();

test('a reminder is sent, logged, and then refused for 24 hours', async () => {
  const { owner, parent, charge, texts, log } = await createFamily(server);
  const { id } = await charge('2027-01-03', 125_050);

  await owner.call('sendReminder', { id });
  await server.sweep();

  const text =
    'Moda Sanat Akademisi: İpek Işık için 1.250,50 TL gecikmiş ödemeniz var. Son ödeme tarihi: 3 Ocak 2027.';
  expect(texts()).toEqual([text]);
  const [entry] = await log();
  expect(entry).toMatchObject({ parentId: parent.id, kind: 'overdue', body: text, status: 'sent' });
  expect(await owner.call('getCharge', { id })).toMatchObject({
    lastReminderAt: entry.sentAt,
    reminderBlock: 'reminded_recently',
  });

  server.clock.set('2027-01-05T08:59:00+03:00');
  expect(await owner.refusal('sendReminder', { id })).toMatchObject({ code: 'reminded_recently' });
  server.clock.set('2027-01-05T09:02:00+03:00');
  await owner.call('sendReminder', { id });
  await server.sweep();
  expect(texts()).toHaveLength(2);
});

test('simultaneous taps send one SMS', async () => {
  const { owner, charge, texts } = await createFamily(server);
  const { id } = await charge('2027-01-03');
  const taps = await Promise.all([1, 2, 3, 4].map(() => owner.send('sendReminder', { id })));
  await server.sweep();
  expect(taps.map((tap) => tap.status).sort()).toEqual([200, 409, 409, 409]);
  expect(texts()).toHaveLength(1);
});

test('a manual reminder goes at night too, and covers what is left on a whole line', async () => {
  const { owner, charge, texts } = await createFamily(server);
  const [first, second] = [await charge('2027-01-31'), await charge('2027-01-31')];
  await owner.call('createPayment', { chargeIds: [first.id], amountKurus: 20_000, method: 'cash' });
  server.clock.set('2027-01-04T23:00:00+03:00');

  await owner.call('sendReminder', { id: first.id, otherChargeIds: [second.id] });
  await server.sweep();

  expect(texts()).toEqual([expect.stringContaining('800,00 TL ödemeniz var')]);
  expect((await owner.refusal('sendReminder', { id: second.id })).code).toBe('reminded_recently');
});

test('a failed manual reminder frees the 24 hours and is not retried', async () => {
  const { owner, charge, texts, log } = await createFamily(server);
  const { id } = await charge('2027-01-03');
  server.outbox.smsOutcome = 'rejected';
  await owner.call('sendReminder', { id });
  await server.sweep();
  server.outbox.smsOutcome = 'accepted';
  await sweepAt(server, '2027-01-04T10:00');

  expect(texts()).toEqual([]);
  expect(await log({ status: 'failed' })).toMatchObject([{ failure: 'rejected', nextTryAt: null }]);
  expect(await owner.call('getCharge', { id })).toMatchObject({
    lastReminderAt: null,
    reminderBlock: null,
  });
});

test('the charge and the refusal give the same reason why nobody can be reminded', async () => {
  const { owner, parent, charge, log } = await createFamily(server);
  const { id } = await charge('2027-01-03');
  const reasons = async () => [
    (await owner.call('getCharge', { id })).reminderBlock,
    (await owner.refusal('sendReminder', { id })).code,
  ];

  await owner.call('updateParent', { id: parent.id, smsOptIn: false });
  expect(await reasons()).toEqual(['parent_opted_out', 'parent_opted_out']);
  await owner.call('updateParent', { id: parent.id, smsOptIn: true, phone: null });
  expect(await reasons()).toEqual(['no_parent_phone', 'no_parent_phone']);
  await owner.call('createPayment', { chargeIds: [id], amountKurus: 50_000, method: 'cash' });
  expect(await reasons()).toEqual(['nothing_to_remind', 'nothing_to_remind']);
  expect(await log()).toEqual([]);
});

test('names stay as typed, in the institution’s language', async () => {
  const { owner, student, charge, texts } = await createFamily(server);
  await owner.call('updateStudent', { id: student.id, name: '<b>Ada</b> $& {{x}}' });
  await owner.call('updateInstitution', { language: 'en' });
  await owner.call('sendReminder', await charge('2027-02-01'));
  await server.sweep();
  expect(texts()).toEqual([
    'Moda Sanat Akademisi: 500,00 TL for <b>Ada</b> $& {{x}} is due on 1 February 2027.',
  ]);
});
