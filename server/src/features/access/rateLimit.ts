import type { RefusalCode } from '@kursiva/core/contract';
import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { and, gt, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context, Services } from '../../context';
import { arrayOf } from '../../db/queries';
import { rateLimits } from '../../db/tables/requests';
import { refuse } from '../../http/refuse';

export interface RateLimit {
  name: string;
  limit: number;
  windowMinutes: number;
  /** The step by which the window slides, 1 by default. `windowMinutes` makes it a fixed window. */
  bucketMinutes?: number;
  refusal: RefusalCode;
}

const LONGEST_WINDOW_SECONDS = 24 * 60 * 60;
const counters = new WeakMap<Services, RateLimiterPostgres>();

function getCounter(services: Services): RateLimiterPostgres {
  const counter =
    counters.get(services) ??
    new RateLimiterPostgres({
      storeClient: services.db.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: '',
      points: 1,
      duration: LONGEST_WINDOW_SECONDS,
    });
  counters.set(services, counter);
  return counter;
}

/**
 * Counts one attempt by `subject`, and refuses above `limit`. Call it outside any transaction,
 * so that a later rollback cannot undo the count. Returns a function that refunds the attempt.
 */
export async function countAttempt(
  { services, db, now }: Context,
  { name, limit, windowMinutes, bucketMinutes = 1, refusal }: RateLimit,
  subject: string,
): Promise<() => Promise<unknown>> {
  const subjectHash = createHmac('sha256', services.settings.TOKEN_SECRET)
    .update(`${name} ${subject}`)
    .digest('base64url');
  const getKey = (bucket: number) => `${subjectHash}:${bucket}`;
  const nowMinutes = now.getTime() / MINUTE_MS;
  const currentBucket = Math.floor(nowMinutes / bucketMinutes);
  const earlierBuckets = Array.from(
    { length: windowMinutes / bucketMinutes - 1 },
    (_, index) => currentBucket - index - 1,
  );

  const earlierRows = await db
    .select()
    .from(rateLimits)
    .where(
      and(
        sql`${rateLimits.key} = any(${arrayOf('text', earlierBuckets.map(getKey))})`,
        gt(rateLimits.points, 0),
      ),
    );
  const earlierCount = earlierRows.reduce((total, row) => total + row.points, 0);
  const counter = getCounter(services);
  const { consumedPoints } = await counter.penalty(getKey(currentBucket));
  const refundAttempt = () => counter.reward(getKey(currentBucket));
  if (earlierCount + consumedPoints <= limit) return refundAttempt;

  // A refused attempt must not extend the wait that the refusal reports.
  await refundAttempt();
  const usedKeys = new Set(earlierRows.map((row) => row.key));
  const oldestBucket =
    earlierBuckets.findLast((bucket) => usedKeys.has(getKey(bucket))) ?? currentBucket;
  const minutes = Math.ceil(oldestBucket * bucketMinutes + windowMinutes - nowMinutes);
  return refuse(refusal, { limit, minutes });
}
