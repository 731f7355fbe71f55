import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { localDate, primaryId } from '../columns';
import { branchId, institutionId } from './institution';

export const closedDays = pgTable(
  'closed_days',
  {
    id: primaryId(),
    institutionId: institutionId(),
    /** Null closes every branch. */
    branchId: branchId(),
    name: text().notNull(),
    firstDay: localDate().notNull(),
    lastDay: localDate().notNull(),
    /** The time of day from which the first day is closed; null closes all of it. */
    fromTime: text(),
  },
  (table) => [index('closed_days_by_date').on(table.institutionId, table.lastDay)],
);
