import { refusals } from '@kursiva/core/contract';
import { refusalText, type Refusal } from '@kursiva/core/contract/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { RefusalError } from './refuse';

/** Node's network errors, and PostgreSQL's classes for connections, resources and shutdown. */
const OUTAGE_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|NETUNREACH|AI_AGAIN)|08|53|55000|57P)/;
/** What pg raises itself has no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  // Express and its body parser mark the caller's mistakes with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return { code: 'body_too_large' };
  if (status === 404) return { code: 'not_found' };
  if (status < 500) return { code: 'malformed_request' };
  return { code: isOutage(error) ? 'unavailable' : 'server_error' };
}

function messageOf(refusal: Refusal): string {
  if (!refusal.fields) return refusalText(refusal, 'en');
  return Object.entries(refusal.fields)
    .map(([field, cause]) => `${field}: ${refusalText(cause, 'en')}`)
    .join(' ');
}

export function answerFailure(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(error);
    const { status } = refusals[refusal.code];
    if (status >= 500) log.error({ err: error }, 'request failed');
    // Half a file has gone out: breaking the connection tells the caller that it is not whole.
    if (response.headersSent) response.destroy();
    else response.status(status).json({ ...refusal, message: messageOf(refusal) });
  };
}
