import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL or the headers, which hold names, codes and tokens. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const route: { path: string } | undefined = request.route;
      const ms = Math.round(performance.now() - started);
      log.info(
        { method: request.method, route: route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
