import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { primaryId, sortedName } from '../columns';
import { branchId, institutionId, teacherId } from './institution';
import { studentId } from './students';

export const groups = pgTable(
  'groups',
  {
    id: primaryId(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    teacherId: teacherId().notNull(),
    name: sortedName().notNull(),
    capacity: integer().notNull(),
    /** A removed group stays, to name its past lessons and charges. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    index('groups_by_name').on(table.institutionId, table.name),
    index('groups_by_teacher').on(table.teacherId),
    check('capacity_in_range', sql`${table.capacity} between 1 and 50`),
  ],
);

export const groupId = () => uuid().references(() => groups.id, { onDelete: 'cascade' });

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: groupId().notNull(),
    studentId: studentId().notNull(),
  },
  (table) => [
    primaryKey({ name: 'group_members_key', columns: [table.groupId, table.studentId] }),
    index('group_members_by_student').on(table.studentId),
  ],
);
