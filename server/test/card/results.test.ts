import { expect, test } from 'vitest';
import { sweepAt } from '../messages/family';
import { cardServer, PAID, UNPAID } from './checkout';

const { server, startPayment, createDebtor } = cardServer();

test('one payment settles two children’s charges, and the desk sees it under way', async () => {
  const { owner, payer, chargeIds, charge, addSibling } = await createDebtor();
  const siblings = await charge('2027-02-01', 30_000, (await addSibling()).id);
  const payment = await startPayment(payer, [...chargeIds, siblings.id]);
  const atDesk = async () => (await owner.call('listCharges', {})).items;
  expect(payment.order).toMatchObject({
    orderId: expect.stringMatching(/^[A-Z\d]{20}$/),
    amountKurus: 80_000,
  });
  expect(await atDesk()).toMatchObject(Array(2).fill({ paidKurus: 0, cardPaymentUnderWay: true }));
  expect((await payer.call('getCardOptions', {})).awaiting).toMatchObject([
    { paymentId: payment.paymentId, amountKurus: 80_000, url: payment.url },
  ]);

  await payment.decide('succeeded');

  expect(await atDesk()).toMatchObject(
    Array(2).fill({ status: 'paid', cardPaymentUnderWay: false }),
  );
  expect((await owner.call('listPayments', {})).items).toMatchObject([
    {
      method: 'online',
      status: 'succeeded',
      amountKurus: 80_000,
      gatewayRef: expect.stringMatching(/^TB-/),
    },
  ]);
  expect((await payer.call('getCardOptions', {})).awaiting).toEqual([]);
});

test('repeated and simultaneous notices, and a sweep among them, post the money once', async () => {
  const { owner, pay, balance } = await createDebtor();
  const { order } = await pay();
  server.bank.decide(order, 'succeeded');
  const notify = () => server.bank.notify(order);

  const [replies] = await Promise.all([
    Promise.all(Array.from({ length: 12 }, notify)),
    server.sweep(),
  ]);

  expect(new Set([...replies, await notify()])).toEqual(new Set(['OK']));
  expect(await balance()).toEqual(PAID);
  expect(await owner.call('getUnreadCount', {})).toEqual({ unreadCount: 1 });
});

test('when the notice is lost, the server asks', async () => {
  const { pay, balance } = await createDebtor();
  const payment = await pay();
  await payment.decide('succeeded', false);
  expect([await payment.status(), await balance()]).toEqual(['initiated', UNPAID]);
  await server.sweep();
  expect([await payment.status(), await balance()]).toEqual(['succeeded', PAID]);
});

test.each([true, false])('a success may follow a failure (notice sent: %s)', async (notify) => {
  const { pay, balance } = await createDebtor();
  const payment = await pay();
  await payment.decide('failed');
  await server.sweep();
  expect([await payment.status(), await balance()]).toEqual(['failed', UNPAID]);
  await payment.decide('succeeded', notify);
  if (!notify) await sweepAt(server, '2027-01-04T09:35');
  expect([await payment.status(), await balance()]).toEqual(['succeeded', PAID]);
});

test('a failure after a success changes nothing, and a repeat does not undo a reversal', async () => {
  const { owner, pay, balance } = await createDebtor();
  const payment = await pay();
  await payment.decide('succeeded');
  await payment.decide('failed');
  expect([await payment.status(), await balance()]).toEqual(['succeeded', PAID]);
  await owner.call('reversePayment', { id: payment.paymentId, reason: 'İade' });
  await payment.decide('succeeded');
  expect(await balance()).toEqual(UNPAID);
});

test('neither a bad signature nor a browser’s claim of success counts', async () => {
  const { pay, balance } = await createDebtor();
  const { order, status, paymentId } = await pay();
  const result = { status: 'succeeded', chargedKurus: 50_000, reference: 'X' } as const;
  const unsigned = {
    ...server.bank.noticeOf({ ...order, result }),
    headers: { 'X-Signature': '0'.repeat(64) },
  };

  const notice = await fetch(order.noticeUrl, unsigned);
  const returns = [
    await fetch(order.returnUrl, unsigned),
    await fetch(`${order.returnUrl}?status=succeeded`),
  ];
  await server.sweep();

  expect([notice.status, await notice.text()]).toEqual([400, 'BAD SIGNATURE']);
  for (const page of returns)
    expect(await page.text()).toContain(`href="${server.url}/pay/${paymentId}"`);
  expect([await status(), await balance()]).toEqual(['initiated', UNPAID]);
});

test('a browser’s return counts when the adapter can verify it', async () => {
  const { pay, balance } = await createDebtor();
  const { order, paymentId } = await pay({ returnTo: 'app' });
  server.bank.decide(order, 'succeeded');
  const page = await fetch(order.returnUrl, server.bank.noticeOf(order));
  expect(await page.text()).toContain(`href="kursiva://pay/${paymentId}"`);
  expect(await balance()).toEqual(PAID);
});

test.each([
  [49_999, 'failed', UNPAID],
  [53_500, 'succeeded', PAID],
])('%i kuruş charged for an order of 50000 has %s', async (chargedKurus, outcome, books) => {
  const { pay, balance } = await createDebtor();
  const { order, status } = await pay();
  server.bank.decide(order, 'succeeded', chargedKurus);
  await server.bank.notify(order);
  await server.sweep();
  expect([await status(), await balance()]).toEqual([outcome, books]);
});

test('one institution’s gateway cannot speak for another’s order', async () => {
  const { pay, balance } = await createDebtor();
  const [ours, theirs] = [await pay(), await (await createDebtor()).pay()];
  const misdirected = { ...theirs.order, orderId: ours.order.orderId };
  server.bank.decide(misdirected, 'succeeded');
  expect(await server.bank.notify(misdirected)).toBe('OK');
  expect(await server.bank.notify({ ...misdirected, noticeUrl: ours.order.noticeUrl })).toBe(
    'BAD SIGNATURE',
  );
  expect([await ours.status(), await theirs.status(), await balance()]).toEqual([
    'initiated',
    'initiated',
    UNPAID,
  ]);
});

test('what the desk collected meanwhile becomes credit', async () => {
  const { owner, chargeIds, pay, balance } = await createDebtor();
  const payment = await pay();
  await owner.call('createPayment', { chargeIds, amountKurus: 20_000, method: 'cash' });
  await payment.decide('succeeded');
  expect(await balance()).toEqual({ owed: 0, credit: 20_000 });
});

test('when two parents pay at once, the second payment is credit', async () => {
  const { student, addParent, join, chargeIds, pay, balance } = await createDebtor();
  const father = await join('parent', { personId: (await addParent([student.id])).id });
  const first = await pay();
  expect((await father.call('getCardOptions', {})).awaiting).toMatchObject([
    { chargeIds, url: null },
  ]);
  const second = await startPayment(father, chargeIds);
  await Promise.all([first.decide('succeeded'), second.decide('succeeded')]);
  expect(await balance()).toEqual({ owed: 0, credit: 50_000 });
});

test('while the gateway is down nothing starts, and no answer is taken for a failure', async () => {
  const { payer, chargeIds, pay, balance } = await createDebtor();
  const payment = await pay();
  await payment.decide('succeeded', false);
  server.bank.isDown = true;

  expect((await payer.refusal('startCardPayment', { chargeIds })).code).toBe('gateway_unavailable');
  await sweepAt(server, '2027-01-07T10:00');
  expect((await payer.call('getCardOptions', {})).awaiting).toMatchObject([
    { paymentId: payment.paymentId, url: null },
  ]);

  server.bank.isDown = false;
  await sweepAt(server, '2027-01-07T10:15');
  expect(await balance()).toEqual(PAID);
});

test('a payment that the gateway calls pending for a day fails, and a late success still counts', async () => {
  const { pay, balance } = await createDebtor();
  const payment = await pay();
  server.bank.orders.clear();
  await sweepAt(server, '2027-01-05T08:00');
  expect(await payment.status()).toBe('initiated');
  await sweepAt(server, '2027-01-05T10:00');
  expect(await payment.status()).toBe('failed');
  await payment.decide('succeeded');
  expect(await balance()).toEqual(PAID);
});

test.each([true, false])(
  'a success counts after the trial has ended (notice sent: %s)',
  async (notify) => {
    const { payer, chargeIds, pay, balance } = await createDebtor();
    server.clock.set('2027-03-05T08:55:00+03:00');
    const payment = await pay();
    server.clock.set('2027-03-05T09:10:00+03:00');
    expect((await payer.refusal('startCardPayment', { chargeIds })).code).toBe('trial_ended');
    await payment.decide('succeeded', notify);
    if (!notify) await server.sweep();
    expect(await balance()).toEqual(PAID);
  },
);
