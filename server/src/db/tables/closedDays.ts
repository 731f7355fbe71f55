import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { localDate, primaryId } from '../columns';
import { branchId, institutionId, teacherId } from './institution';
import { lessonId } from './lessons';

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

/** The lessons that a closed day cancelled, so that opening it again can bring them back. */
export const closedDayLessons = pgTable(
  'closed_day_lessons',
  {
    lessonId: lessonId().primaryKey(),
    closedDayId: uuid()
      .notNull()
      .references(() => closedDays.id, { onDelete: 'cascade' }),
  },
  (table) => [index('closed_day_lessons_by_day').on(table.closedDayId)],
);

/** Days on which a teacher is offered neither for a free slot nor as a substitute. */
export const absences = pgTable(
  'absences',
  {
    id: primaryId(),
    teacherId: teacherId().notNull(),
    firstDay: localDate().notNull(),
    lastDay: localDate().notNull(),
  },
  (table) => [index('absences_by_teacher').on(table.teacherId, table.lastDay)],
);
