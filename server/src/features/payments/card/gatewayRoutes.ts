import { cardResultAppLink, cardResultPath } from '@kursiva/core/contract/cardPayments';
import { id } from '@kursiva/core/contract/fields';
import { LIMITS } from '@kursiva/core/rules/limits';
import { raw, Router, type Request } from 'express';
import pTimeout from 'p-timeout';
import type { Services } from '../../../context';
import { refuse } from '../../../http/refuse';
import type { GatewayRequest } from '../../../ports/cardGateway';
import { sendBackToApp, sendToGateway } from './browserPages';
import { findOrder, GATEWAY_PATIENCE, livePage, type OrderRow } from './orders';
import { recordResult } from './recordResult';

const institutionIdIn = (request: Request) =>
  id.safeParse(request.params.institutionId).data ?? refuse('not_found');

async function orderIn({ db }: Services, request: Request): Promise<OrderRow> {
  const orderId = String(request.params.orderId);
  return (await findOrder(db, institutionIdIn(request), 'id', orderId)) ?? refuse('not_found');
}

const resultLink = ({ settings }: Services, { returnTo, paymentId }: OrderRow) =>
  returnTo === 'app'
    ? cardResultAppLink(paymentId)
    : settings.PUBLIC_URL + cardResultPath(paymentId);

/** Hands a request to the institution's adapter, and commits what it has verified. */
async function receive(services: Services, request: Request, from: GatewayRequest['from']) {
  const { db, settings } = services;
  const institutionId = institutionIdIn(request);
  const gateway = services.cardGateway?.(institutionId) ?? refuse('not_found');
  const receiving = gateway.receive(
    {
      from,
      method: request.method,
      headers: request.headers,
      query: new URL(request.originalUrl, settings.PUBLIC_URL).searchParams,
      body: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
      ip: request.ip ?? '',
    },
    async (token) => (await findOrder(db, institutionId, 'token', token))?.id,
  );
  const { outcome, reply } = await pTimeout(receiving, GATEWAY_PATIENCE);
  const order = outcome && (await findOrder(db, institutionId, 'id', outcome.orderId));
  if (order) await recordResult(services, order, outcome);
  return reply;
}

/** What gateways and payers' browsers call. None of it has a sign-in, so none is in the contract. */
export function gatewayRoutes(services: Services): Router {
  const router = Router();

  router.use(
    '/gateway',
    raw({ type: () => true, limit: LIMITS.jsonBodyBytes }),
    (_request, response, next) => {
      // The web app keeps hold of the window that it opened, and a bank may check where a payer comes from.
      response.set({
        'Cross-Origin-Opener-Policy': 'unsafe-none',
        'Referrer-Policy': 'strict-origin',
      });
      next();
    },
  );

  router.get('/gateway/:institutionId/pay/:orderId', async (request, response) => {
    const order = await orderIn(services, request);
    const page = livePage(order, services.clock.now());
    if (page) sendToGateway(response, page);
    else sendBackToApp(response, resultLink(services, order));
  });

  router.all('/gateway/:institutionId/return/:orderId', async (request, response) => {
    const order = await orderIn(services, request);
    // Whatever goes wrong here, the payer gets back to the app, and the sweep asks the gateway.
    await receive(services, request, 'browser').catch((error: unknown) =>
      services.log.warn(
        { err: error, orderId: order.id },
        'a payer’s return could not be verified',
      ),
    );
    sendBackToApp(response, resultLink(services, order));
  });

  router.all('/gateway/:institutionId/notice', async (request, response) => {
    const { status, contentType, body } = await receive(services, request, 'gateway');
    response.status(status).setHeader('Content-Type', contentType).end(body);
  });

  return router;
}
