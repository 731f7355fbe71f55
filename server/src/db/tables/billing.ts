import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, kurus, localDate, primaryId } from '../columns';
import { groupId } from './groups';
import { branchId, institutionId } from './institution';
import { studentId } from './students';

export const plans = pgTable(
  'plans',
  {
    id: primaryId(),
    institutionId: institutionId(),
    studentId: studentId().notNull(),
    groupId: groupId(),
    type: text({ enum: ['hourly', 'package', 'fixed', 'monthly'] }).notNull(),
    label: text(),
    amountKurus: kurus().notNull(),
    packageSize: integer(),
    instalments: integer().notNull(),
    firstDue: localDate().notNull(),
    endedOn: localDate(),
    createdAt: instant().notNull(),
  },
  (table) => [index('plans_by_student').on(table.studentId)],
);

export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    studentId: studentId().notNull(),
    planId: uuid().references(() => plans.id, { onDelete: 'cascade' }),
    key: text(),
    amountKurus: kurus().notNull(),
    paidKurus: kurus().notNull().default(0),
    dueDate: localDate().notNull(),
    voidedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_charge_per_key').on(table.planId, table.key),
    index('charges_by_student').on(table.studentId, table.dueDate),
    check('never_overpaid', sql`${table.paidKurus} between 0 and ${table.amountKurus}`),
  ],
);
