import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';

export const answeredRequests = pgTable(
  'answered_requests',
  {
    keyHash: bytes().primaryKey(),
    requestHash: bytes().notNull(),
    sealedAnswer: bytes().notNull(),
    answeredAt: instant().notNull(),
  },
  (table) => [index('answered_requests_by_age').on(table.answeredAt)],
);

/** In the shape that rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
