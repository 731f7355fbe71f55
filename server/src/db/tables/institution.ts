import { LANGUAGES } from '@kursiva/core/rules/language';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sortedName } from '../columns';

export const institutions = pgTable('institutions', {
  id: primaryId(),
  name: sortedName().notNull(),
  timezone: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull().default('tr'),
  trialEndsAt: instant().notNull(),
  activated: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** Erasing an institution erases every row that hangs from it. */
export const institutionId = () =>
  uuid()
    .notNull()
    .references(() => institutions.id, { onDelete: 'cascade' });

export const branches = pgTable(
  'branches',
  {
    id: primaryId(),
    institutionId: institutionId(),
    name: sortedName().notNull(),
    opensAt: text().notNull(),
    closesAt: text().notNull(),
  },
  (table) => [index('branches_by_institution').on(table.institutionId)],
);

export const branchId = () => uuid().references(() => branches.id, { onDelete: 'cascade' });

export const rooms = pgTable(
  'rooms',
  {
    id: primaryId(),
    branchId: branchId().notNull(),
    name: text().notNull(),
    position: integer().notNull(),
    /** A removed room stays, to name the lessons that were held in it. */
    removed: boolean().notNull().default(false),
  },
  (table) => [index('rooms_by_branch').on(table.branchId)],
);

export const teachers = pgTable(
  'teachers',
  {
    id: primaryId(),
    institutionId: institutionId(),
    name: sortedName().notNull(),
    phone: text(),
    branchIds: uuid().array().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index('teachers_by_name').on(table.institutionId, table.name)],
);

export const teacherId = () => uuid().references(() => teachers.id, { onDelete: 'cascade' });
