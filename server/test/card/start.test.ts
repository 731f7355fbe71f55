import { expect, onTestFinished, test, vi } from 'vitest';
import type { CardGateway } from '../../src/ports/cardGateway';
import { cardServer, PAID } from './checkout';

const { server, createDebtor } = cardServer();

function replaceInAdapter(parts: Partial<CardGateway>) {
  const usual = server.services.cardGateway;
  server.services.cardGateway = (institutionId) => ({ ...usual(institutionId), ...parts });
  onTestFinished(() => void (server.services.cardGateway = usual));
}

test('only one’s own unpaid charges can be paid, and only at the total that was shown', async () => {
  const { owner, payer, chargeIds } = await createDebtor();
  const refusal = (fields = {}) => payer.refusal('startCardPayment', { chargeIds, ...fields });
  expect((await refusal({ chargeIds: (await createDebtor()).chargeIds })).code).toBe('not_found');
  await owner.call('createPayment', { chargeIds, amountKurus: 20_000, method: 'cash' });
  expect(await refusal({ expectedKurus: 50_000 })).toMatchObject({
    code: 'card_total_changed',
    remainingKurus: 30_000,
  });
  await owner.call('createPayment', { chargeIds, amountKurus: 30_000, method: 'cash' });
  expect((await refusal()).code).toBe('nothing_owed');
});

test('a repeated request gives the same payment', async () => {
  const { payer, chargeIds } = await createDebtor();
  const start = () => payer.call('startCardPayment', { chargeIds }, { idempotencyKey: 'once' });
  const [first, second] = await Promise.all([start(), start()]);
  expect(second).toEqual(first);
  expect((await payer.call('getCardOptions', {})).awaiting).toHaveLength(1);
});

test('the gateway gets the payer fields that it names, and no others', async () => {
  const { payer, parent, chargeIds, pay } = await createDebtor();
  server.bank.payerFields = ['email', 'nationalId'];
  expect((await payer.call('getCardOptions', {})).payerFields).toEqual(['email', 'nationalId']);
  const refused = await payer.refusal('startCardPayment', { chargeIds, email: 'a@example.com' });
  expect(refused.fields).toEqual({ nationalId: { code: 'required' } });

  const { order } = await pay({
    email: ' AYLIN@Example.com',
    nationalId: '111 111 111 10',
    city: 'İzmir',
  });

  expect(order.payer).toEqual({
    id: parent.id,
    name: 'Aylin Işık',
    phone: parent.phone,
    ip: '127.0.0.1',
    email: 'aylin@example.com',
    nationalId: '11111111110',
  });
});

test('the hand-off page leads to the bank for 30 minutes, and then back to the app', async () => {
  const { url, order, paymentId } = await (await createDebtor()).pay();
  expect((await fetch(url)).url).toBe(`${server.url}/dev/gateway/${order.orderId}`);
  server.clock.advance(31 * 60_000);
  expect(await (await fetch(url)).text()).toContain(`/pay/${paymentId}"`);
  for (const wrong of [`${url}0`, `${url}%00`, url.replace(order.institutionId, 'x')])
    expect((await fetch(wrong)).status).toBe(404);
});

test('a form’s values stay text, and the gateway’s own HTML is sandboxed', async () => {
  const { payer, chargeIds } = await createDebtor();
  const handOff = async () => fetch((await payer.call('startCardPayment', { chargeIds })).url);
  server.bank.handOff = 'html';
  const policy = (await handOff()).headers.get('Content-Security-Policy');
  expect(policy).toMatch(/^sandbox /);
  expect(policy).not.toContain('allow-same-origin');

  const form = { action: `${server.url}/bank`, fields: { name: '"><b>Ada</b>' } };
  replaceInAdapter({ start: async () => ({ page: { form } }) });
  expect(await (await handOff()).text()).toContain('value="&quot;&gt;&lt;b&gt;Ada&lt;/b&gt;"');
});

test('an adapter reads the raw notice, finds the order by its token, and sets the exact reply', async () => {
  const { pay, balance } = await createDebtor();
  replaceInAdapter({
    start: async () => ({ page: { url: `${server.url}/bank` }, token: 'a+b c' }),
    async receive({ body }, findOrderId) {
      const orderId = await findOrderId(new URLSearchParams(body.toString()).get('token'));
      return {
        outcome: { orderId, status: 'succeeded', chargedKurus: 50_000, reference: '1' },
        reply: { status: 202, contentType: 'text/xml', body: '<ok/>' },
      };
    },
  });
  const { order } = await pay();
  const reply = await fetch(order.noticeUrl, {
    method: 'POST',
    body: new URLSearchParams({ token: 'a+b c' }),
  });
  expect([reply.status, reply.headers.get('Content-Type'), await reply.text()]).toEqual([
    202,
    'text/xml',
    '<ok/>',
  ]);
  expect(await balance()).toEqual(PAID);
});

test('a slow gateway holds up no other request, and what changed meanwhile is noticed', async () => {
  const { owner, payer, chargeIds } = await createDebtor();
  const answers = [];
  replaceInAdapter({ start: () => new Promise((resolve) => answers.push(resolve)) });
  const starting = payer.refusal('startCardPayment', { chargeIds });
  await vi.waitFor(() => expect(answers).toHaveLength(1), { timeout: 10_000 });

  await owner.call('createPayment', { chargeIds, amountKurus: 100, method: 'cash' });
  answers[0]({ page: { url: `${server.url}/bank` } });

  expect(await starting).toMatchObject({ code: 'card_total_changed', remainingKurus: 49_900 });
});
