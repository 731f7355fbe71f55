import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { localDate, primaryId, sortedName } from '../columns';
import { branchId, institutionId } from './institution';

export const students = pgTable(
  'students',
  {
    id: primaryId(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    /** Empty once deleted. Answers pass that on, and readers show "Deleted student". */
    name: sortedName().notNull(),
    searchKey: text().notNull(),
    birthDate: localDate(),
    active: boolean().notNull().default(true),
    /** The emptied row stays, so that marks, charges and payments still add up. */
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    index('students_by_name').on(table.institutionId, table.active, table.name, table.id),
  ],
);

export const studentId = () => uuid().references(() => students.id, { onDelete: 'cascade' });

export const parents = pgTable(
  'parents',
  {
    id: primaryId(),
    institutionId: institutionId(),
    name: sortedName().notNull(),
    phone: text(),
    smsOptIn: boolean().notNull(),
  },
  (table) => [unique('one_parent_per_phone').on(table.institutionId, table.phone)],
);

export const parentLinks = pgTable(
  'parent_links',
  {
    parentId: uuid()
      .notNull()
      .references(() => parents.id, { onDelete: 'cascade' }),
    studentId: studentId().notNull(),
  },
  (table) => [
    primaryKey({ name: 'parent_links_key', columns: [table.parentId, table.studentId] }),
    index('parent_links_by_student').on(table.studentId),
  ],
);
