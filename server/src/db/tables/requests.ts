import { index, pgTable } from 'drizzle-orm/pg-core';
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
