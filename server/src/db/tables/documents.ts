import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userId } from './access';
import { studentId } from './students';

export const consents = pgTable('consents', {
  studentId: studentId().primaryKey(),
  givenAt: instant().notNull(),
  givenBy: text().notNull(),
  recordedBy: userId().notNull(),
});
