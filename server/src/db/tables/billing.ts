import { CHARGE_EVENTS, VOID_CAUSES } from '@kursiva/core/contract/charges';
import { PLAN_TYPES, type ChargeOrigin } from '@kursiva/core/rules/pricing';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kurus, localDate, primaryId } from '../columns';
import { userId } from './access';
import { groupId } from './groups';
import { branchId, institutionId } from './institution';
import { places } from './lessons';
import { partId } from './payments';
import { studentId } from './students';

export const plans = pgTable(
  'plans',
  {
    id: primaryId(),
    institutionId: institutionId(),
    studentId: studentId().notNull(),
    groupId: groupId(),
    type: text({ enum: PLAN_TYPES }).notNull(),
    label: text(),
    amountKurus: kurus().notNull(),
    packageSize: integer(),
    instalments: integer().notNull(),
    firstDue: localDate().notNull(),
    firstMonthKurus: kurus(),
    /** Set by "Do not renew": no package follows this one. */
    lastPackage: integer(),
    /** The 1st of the next month to charge, while a monthly plan runs. */
    nextMonthOn: localDate(),
    endedOn: localDate(),
    /** Made by mistake. It has ended too, and stays only to name its void charges. */
    removed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('plans_by_student').on(table.studentId),
    index('plans_by_next_month').on(table.institutionId, table.nextMonthOn),
  ],
);

const planId = () => uuid().references(() => plans.id, { onDelete: 'cascade' });

/** Which plan pays for a roster place. It has a row once a plan is chosen or settled for it. */
export const placePlans = pgTable(
  'place_plans',
  {
    lessonId: uuid().notNull(),
    studentId: uuid().notNull(),
    institutionId: institutionId(),
    /** The editor's choice, until it is settled. */
    planId: planId(),
    settledAs: text({ enum: ['done', 'cancelled'] }),
    /** The lesson's start, while it is done with the student present or absent. */
    countedAt: instant(),
    free: boolean().notNull().default(false),
    /** Falls after the last package of its plan. */
    uncovered: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'place_plans_key', columns: [table.lessonId, table.studentId] }),
    foreignKey({
      name: 'place_plans_place',
      columns: [table.lessonId, table.studentId],
      foreignColumns: [places.lessonId, places.studentId],
    }).onDelete('cascade'),
    index('place_plans_by_plan').on(table.planId, table.countedAt, table.uncovered),
    index('place_plans_unbilled')
      .on(table.institutionId, table.free, table.countedAt)
      .where(
        sql`${table.countedAt} is not null and (${table.planId} is null or ${table.uncovered})`,
      ),
  ],
);

export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    institutionId: institutionId(),
    /** The student's branch when it was issued. */
    branchId: branchId().notNull(),
    studentId: studentId().notNull(),
    planId: planId(),
    key: text(),
    /** Set for a monthly fee, which is charged once per group across all of a student's plans. */
    monthlyGroupId: uuid(),
    origin: jsonb().$type<ChargeOrigin>().notNull(),
    /** Charges that share this and a due date are one line in Collections. */
    lineId: uuid()
      .notNull()
      .generatedAlwaysAs(
        sql`case when origin ->> 'kind' = 'lesson' and voided_at is null then plan_id else id end`,
      ),
    amountKurus: kurus().notNull(),
    paidKurus: kurus().notNull().default(0),
    dueDate: localDate().notNull(),
    voidedAt: instant(),
    voidCause: text({ enum: VOID_CAUSES }),
    createdAt: instant().notNull(),
    createdBy: userId(),
  },
  (table) => {
    const unpaid = sql`${table.voidedAt} is null and ${table.paidKurus} < ${table.amountKurus}`;
    // Trailing index columns, so that totals use an index-only scan.
    const coveredColumns = [table.branchId, table.amountKurus, table.paidKurus, table.voidedAt];
    return [
      unique('one_charge_per_key').on(table.planId, table.key),
      uniqueIndex('one_charge_per_group_month')
        .on(table.studentId, table.monthlyGroupId, table.key)
        .where(sql`${table.monthlyGroupId} is not null`),
      index('charges_by_lesson').on(table.planId, sql`(${table.origin} ->> 'lessonId')`),
      index('charges_by_student').on(table.studentId, table.dueDate),
      index('charges_by_due_date').on(
        table.institutionId,
        table.dueDate,
        table.lineId,
        ...coveredColumns,
      ),
      index('charges_unpaid')
        .on(table.institutionId, table.dueDate, table.lineId, table.studentId, ...coveredColumns)
        .where(unpaid),
      index('charges_unpaid_by_student').on(table.studentId, table.dueDate).where(unpaid),
      index('charges_void')
        .on(table.institutionId, table.dueDate, table.lineId)
        .where(sql`${table.voidedAt} is not null`),
      check('never_overpaid', sql`${table.paidKurus} between 0 and ${table.amountKurus}`),
      check('void_holds_no_money', sql`${table.voidedAt} is null or ${table.paidKurus} = 0`),
    ];
  },
);

export const chargeId = () => uuid().references(() => charges.id, { onDelete: 'cascade' });

/** All that happened to a charge after it was issued. Its amounts add up to what is paid on it. */
export const chargeEvents = pgTable(
  'charge_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    chargeId: chargeId().notNull(),
    kind: text({ enum: CHARGE_EVENTS }).notNull(),
    /** Whose money moved onto the charge, or off it with a minus sign. */
    partId: partId(),
    amountKurus: kurus(),
    voidCause: text({ enum: VOID_CAUSES }),
    reason: text(),
    at: instant().notNull(),
    userId: userId(),
  },
  (table) => [
    index('charge_events_by_charge').on(table.chargeId),
    index('charge_events_by_part').on(table.partId),
  ],
);
