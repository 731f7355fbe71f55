import { PAYER_FIELDS } from '@kursiva/core/contract/cardPayments';
import { flag } from '@kursiva/core/contract/fields';
import type { Services } from '@kursiva/server/context';
import { answerFailure } from '@kursiva/server/http/answerFailure';
import { refuse } from '@kursiva/server/http/refuse';
import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { control } from '../controls';
import { orderOfPayment } from './orderOfPayment';
import { DELAY_SECONDS, NOTICE_FATES, securePage } from './securePage';
import type { BankOrder, TestBank } from './TestBank';

const result = z.enum(['succeeded', 'failed']);
const decision = z.object({ result, notice: z.enum(NOTICE_FATES).default('send') });

/** The test bank's 3D Secure page, and the control that decides a payment without it. */
export function bankRoutes(services: Services, bank: TestBank): Router {
  const router = Router();
  const orderNamed = (orderId: string) => bank.orders.get(orderId) ?? refuse('not_found');

  const fates: Record<(typeof NOTICE_FATES)[number], (order: BankOrder) => unknown> = {
    send: (order) => bank.notify(order),
    repeat: (order) => Promise.all([1, 2, 3].map(() => bank.notify(order))),
    delay: (order) =>
      setTimeout(() => bank.notify(order).catch(console.error), DELAY_SECONDS * 1000).unref(),
    lose: () => undefined,
  };

  router.post(
    '/',
    control(
      z.object({ paymentId: z.guid(), result, notify: flag.default(true) }),
      async (input) => {
        const order = await orderOfPayment(services, bank, input.paymentId);
        bank.decide(order, input.result);
        if (input.notify) await bank.notify(order);
        return input;
      },
    ),
  );

  router.post(
    '/settings',
    control(z.object({ down: flag.optional(), asksPayer: flag.optional() }), (input) => {
      bank.isDown = input.down ?? bank.isDown;
      if (input.asksPayer !== undefined)
        bank.payerFields = input.asksPayer ? [...PAYER_FIELDS] : [];
      return input;
    }),
  );

  router.all('/:orderId', (request, response) => {
    const language = request.acceptsLanguages('en', 'tr') === 'tr' ? 'tr' : 'en';
    response.send(securePage(orderNamed(request.params.orderId), language));
  });

  router.post('/:orderId/decision', urlencoded(), async (request, response) => {
    const order = orderNamed(request.params.orderId);
    const chosen = decision.safeParse(request.body).data ?? refuse('malformed_request');
    bank.decide(order, chosen.result);
    await fates[chosen.notice](order);
    // Unsigned, as many banks' returns are: Kursiva must not believe it.
    response.redirect(303, `${order.returnUrl}?status=${chosen.result}`);
  });

  return router.use(answerFailure(services.log));
}
