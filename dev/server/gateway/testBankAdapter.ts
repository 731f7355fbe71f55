import type { CardGateway, PaymentPage } from '@kursiva/server/ports/cardGateway';
import { timingSafeEqual } from 'node:crypto';
import type { TestBank } from './TestBank';

const PAGES: Record<TestBank['handOff'], (url: string) => PaymentPage> = {
  url: (url) => ({ url }),
  form: (action) => ({ form: { action, fields: { storeType: '3d_pay' } } }),
  html: (url) => ({
    html: `<form method="post" action="${url}"></form><script>document.forms[0].submit()</script>`,
  }),
};

const reply = (status: number, body: string) => ({ status, contentType: 'text/plain', body });

/** What an operator would write for the test bank: one institution's adapter. */
export const testBankAdapter = (bank: TestBank, institutionId: string): CardGateway => ({
  payerFields: bank.payerFields,

  async start(order) {
    bank.place(institutionId, order);
    const url = new URL(`/dev/gateway/${order.orderId}`, order.returnUrl).href;
    return { page: PAGES[bank.handOff](url) };
  },

  async receive({ headers, body }) {
    const given = Buffer.from(String(headers['x-signature']));
    const expected = Buffer.from(bank.sign(institutionId, body));
    if (given.length !== expected.length || !timingSafeEqual(given, expected))
      return { reply: reply(400, 'BAD SIGNATURE') };
    return { outcome: JSON.parse(body.toString()), reply: reply(200, 'OK') };
  },

  query: async ({ orderId }) => bank.resultOf(orderId) ?? { status: 'pending' },
});
