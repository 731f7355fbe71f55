import { contract } from '@kursiva/core/contract';
import { flag } from '@kursiva/core/contract/fields';
import type { Services } from '@kursiva/server/context';
import { sweep } from '@kursiva/server/sweep';
import express, { Router, type RequestHandler } from 'express';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { MovableClock } from './clock';
import { controlPage } from './controlPage';
import type { TestBank } from './gateway/TestBank';
import type { Outbox } from './outbox';

/** A control takes JSON from a program, or a form from the control page. */
export function control<Input>(
  shape: z.ZodType<Input>,
  act: (input: Input) => Promise<object> | object,
): RequestHandler[] {
  return [
    express.json(),
    express.urlencoded(),
    async (request, response) => {
      const input = shape.safeParse(request.body ?? {});
      if (!input.success) {
        response.status(400).json({ code: 'invalid_input', message: z.prettifyError(input.error) });
        return;
      }
      const answer = await act(input.data);
      if (request.is('urlencoded') && request.accepts('json', 'html') === 'html')
        response.redirect(303, '/dev');
      else response.json(answer);
    },
  ];
}

const DELIVERY_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 10;

/** Waits for SMS that the worker claimed before the sweep. The timeout covers claims left by a crash. */
async function waitForClaimedSms({ db }: Services): Promise<void> {
  const timeout = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
  while (!timeout.aborted) {
    const claimed = await db.execute('select from sms_messages where claimed_at is not null');
    if (claimed.rows.length === 0) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function devControls(
  services: Services,
  clock: MovableClock,
  outbox: Outbox,
  bank: TestBank,
): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    response.send(controlPage(clock, outbox, bank));
  });

  router.get('/messages', (request, response) => {
    const { to } = request.query;
    const identifier = contract.requestCode.input.shape.identifier.safeParse(to).data ?? '';
    const deliveries = to ? outbox.deliveredTo(identifier) : outbox.delivered;
    response.json({ items: deliveries.map(({ to, text }) => ({ to, text })) });
  });

  router.post(
    '/clock',
    control(z.object({ now: z.coerce.date() }), ({ now }) => {
      clock.set(now);
      return { now };
    }),
  );

  router.post(
    '/sweep',
    control(z.object({}), async () => {
      await sweep(services);
      await waitForClaimedSms(services);
      return {};
    }),
  );

  router.post(
    '/sms',
    control(z.object({ fail: flag }), ({ fail }) => {
      outbox.smsOutcome = fail ? 'rejected' : 'accepted';
      return { fail };
    }),
  );

  return router;
}
