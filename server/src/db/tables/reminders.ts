import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { institutionId } from './institution';

/** An institution has a row once its owner has changed the defaults. */
export const reminderSettings = pgTable('reminder_settings', {
  institutionId: institutionId().primaryKey(),
  lessonReminders: boolean().notNull(),
  hoursBeforeLesson: integer().notNull(),
  dueReminders: boolean().notNull(),
  daysBeforeDue: integer().notNull(),
  overdueReminders: boolean().notNull(),
  daysAfterDue: integer().notNull(),
});

/** What makes each automatic reminder happen once. */
export const givenReminders = pgTable(
  'given_reminders',
  {
    institutionId: institutionId(),
    /** A lesson or a charge. */
    subjectId: uuid().notNull(),
    /** The parent who got an SMS, or the student whose family was notified in the app. */
    recipientId: uuid().notNull(),
    /** `due`, `overdue`, or the lesson's start in milliseconds, so that a move is a new occasion. */
    occasion: text().notNull(),
    givenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'given_reminders_key',
      columns: [table.subjectId, table.recipientId, table.occasion],
    }),
    index('given_reminders_by_age').on(table.givenAt),
  ],
);
