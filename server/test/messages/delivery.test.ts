import { expect, onTestFinished, test, vi } from 'vitest';
import type { Services } from '../../src/context';
import type { SmsOutcome } from '../../src/ports/sms';
import { startWorker } from '../../src/worker';
import { startTestServer } from '../support/testServer';
import { createFamily, sweepAt } from './family';

async function start(options: Parameters<typeof startTestServer>[0] = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });

/** A provider that takes each message and answers only when told to. */
function stalledProvider(services: Services) {
  const answers: ((outcome: SmsOutcome) => void)[] = [];
  services.sms = { send: () => new Promise((resolve) => answers.push(resolve)) };
  return answers;
}

test('two servers sweeping together, and one that starts later, send each reminder once', async () => {
  const first = await start();
  const second = await start({ databaseUrl: first.databaseUrl });
  const { charge, lesson } = await createFamily(first);
  await charge('2027-01-07');
  for (let hour = 10; hour < 20; hour++) await lesson(`2027-01-04T${hour}:00`);

  await Promise.all([first, second, first, second].map((server) => server.sweep()));
  const restarted = await start({ databaseUrl: first.databaseUrl });
  await sweepAt(restarted, '2027-01-04T09:45');

  const texts = [first, second, restarted]
    .flatMap((server) => server.outbox.delivered)
    .filter((sms) => !sms.isSignInCode)
    .map((sms) => sms.text);
  expect(texts).toHaveLength(11);
  expect(new Set(texts).size).toBe(11);
});

test('a slow provider holds no connection and no request, and nobody resends what it has', async () => {
  const server = await start();
  const other = await start({ databaseUrl: server.databaseUrl });
  const { charge, lesson, log } = await createFamily(server);
  await charge('2027-01-07');
  const answers = stalledProvider(server.services);
  const sweeping = server.sweep();
  await soon(() => expect(answers).toHaveLength(1));

  const pool = server.services.db.$client;
  expect(pool.idleCount).toBe(pool.totalCount);
  expect((await lesson('2027-02-01T10:00')).status).toBe('scheduled');

  // To another server, one that never hears back looks just like one that crashed while sending.
  await sweepAt(other, '2027-01-04T09:10');
  await sweepAt(other, '2027-01-04T10:00');
  expect(other.outbox.delivered).toEqual([]);
  expect(await log()).toMatchObject([{ status: 'failed', failure: 'unknown', nextTryAt: null }]);

  answers[0]('accepted');
  await sweeping;
  expect(await log()).toMatchObject([{ status: 'sent', failure: null }]);
});

test('the worker sends a message without waiting for a sweep', async () => {
  const server = await start();
  const worker = await startWorker(server.services);
  onTestFinished(() => worker.stop());
  const finished: string[] = [];
  worker.events.on('job:success', ({ job }) => finished.push(job.task_identifier));
  const { owner, charge, texts } = await createFamily(server);

  await owner.call('sendReminder', await charge('2027-02-01'));

  await soon(() => expect([finished.includes('deliver_sms'), texts().length]).toEqual([true, 1]));
});

test('the daily cap is lower during the trial, and starts afresh each day', async () => {
  const server = await start({ environment: { SMS_TRIAL_DAILY_CAP: '2', SMS_DAILY_CAP: '3' } });
  const { owner, activate, charge, lesson, texts, log } = await createFamily(server);
  for (const hour of [10, 11, 12]) await lesson(`2027-01-04T${hour}:00`);
  await server.sweep();
  expect(texts()).toHaveLength(2);
  expect(await log({ status: 'failed' })).toMatchObject([{ failure: 'daily_cap' }]);
  const later = await charge('2027-02-01');
  expect(await owner.refusal('sendReminder', later)).toMatchObject({
    code: 'reminder_cap_reached',
    limit: 2,
  });

  await activate();
  expect(await owner.call('getReminderSettings', {})).toMatchObject({ sentToday: 2, dailyCap: 3 });
  server.clock.set('2027-01-05T00:00:00+03:00');
  expect(await owner.call('getReminderSettings', {})).toMatchObject({ sentToday: 0 });
});

test('with no providers handed in, nothing pretends, and notifications still come', async () => {
  const server = await start({ services: { sms: undefined, cardGateway: undefined } });
  const { owner, charge, lesson, signInParent } = await createFamily(server);
  const parent = await signInParent();
  const { id } = await charge('2027-01-07');
  await owner.call('cancelLesson', { id: (await lesson('2027-01-05T10:00')).id, reason: 'Kar' });
  await server.sweep();

  expect((await owner.refusal('sendReminder', { id })).code).toBe('reminders_not_set_up');
  expect(await owner.call('listSms', {})).toMatchObject({ items: [], smsSetUp: false });
  expect((await parent.call('getCardOptions', {})).cardSetUp).toBe(false);
  expect((await parent.refusal('startCardPayment', { chargeIds: [id] })).code).toBe(
    'card_not_set_up',
  );
  expect(await parent.call('getUnreadCount', {})).toEqual({ unreadCount: 2 });
});
