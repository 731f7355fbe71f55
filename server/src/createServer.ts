import { HEADERS } from '@kursiva/core/contract/endpoint';
import { LIMITS } from '@kursiva/core/rules/limits';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Services } from './context';
import { gatewayRoutes } from './features/payments/card/gatewayRoutes';
import { answerFailure } from './http/answerFailure';
import { logRequests } from './http/logRequests';
import { mountContract } from './http/mount';
import { refuse } from './http/refuse';
import { serveWebBuild } from './http/serveWebBuild';
import { routes } from './routes';

/** The API under `/api`, and beside it the app's web build if its folder is given. */
export function createServer(services: Services, webBuild?: string): Express {
  const { settings, log } = services;
  const server = express();
  server.set('trust proxy', settings.TRUSTED_PROXIES);
  server.set('etag', false);

  server.use(
    logRequests(log),
    helmet({
      // The web app must keep hold of the window in which it opens the 3D Secure page.
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
      contentSecurityPolicy: {
        directives: {
          // The app holds a document in memory, as a blob, to upload it or to show it.
          connectSrc: ["'self'", 'blob:'],
          frameSrc: ['blob:'],
          imgSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
        },
      },
    }),
    compression(),
  );
  server.use(
    '/api',
    // Any origin may ask: callers prove who they are with a bearer token, never with a cookie.
    cors({ exposedHeaders: [HEADERS.time, 'Content-Disposition'], maxAge: 7200 }),
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    },
    gatewayRoutes(services),
    express.json({ limit: LIMITS.jsonBodyBytes }),
    mountContract(services, routes),
    () => refuse('not_found'),
  );
  if (webBuild) server.use(serveWebBuild(webBuild));
  server.use(() => refuse('not_found'), answerFailure(log));
  return server;
}
