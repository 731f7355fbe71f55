import type { RefusalCode } from '@kursiva/core/contract';
import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { createHmac } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context, Services } from '../../context';
import { refuse } from '../../http/refuse';

export interface RateLimit {
  name: string;
  limit: number;
  minutes: number;
  refusal: RefusalCode;
}

const LONGEST_WINDOW_SECONDS = 24 * 60 * 60;
const counters = new WeakMap<Services, RateLimiterPostgres>();

function counterOf(services: Services): RateLimiterPostgres {
  const counter =
    counters.get(services) ??
    new RateLimiterPostgres({
      storeClient: services.db.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      points: 1,
      duration: LONGEST_WINDOW_SECONDS,
    });
  counters.set(services, counter);
  return counter;
}

/**
 * Counts one try by `subject`, and refuses past the limit. Call it outside any transaction, so that
 * a refusal cannot roll the count back. Returns a way to take back a try that proved innocent.
 */
export async function countTry(
  { services, now }: Context,
  rule: RateLimit,
  subject: string,
): Promise<() => Promise<unknown>> {
  const minute = now.getTime() / MINUTE_MS;
  const window = Math.floor(minute / rule.minutes);
  const key = createHmac('sha256', services.settings.TOKEN_SECRET)
    .update(`${rule.name} ${window} ${subject}`)
    .digest('base64url');
  const counter = counterOf(services);
  const { consumedPoints } = await counter.penalty(key);
  if (consumedPoints > rule.limit) {
    refuse(rule.refusal, {
      limit: rule.limit,
      minutes: Math.ceil((window + 1) * rule.minutes - minute),
    });
  }
  return () => counter.reward(key);
}
