import { PAYMENT_METHODS } from '@kursiva/core/contract/charges';
import { PAYMENT_STATUSES } from '@kursiva/core/contract/payments';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  pgView,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kurus, localDate, primaryId } from '../columns';
import { userId } from './access';
import { branchId, institutionId } from './institution';
import { studentId } from './students';

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    institutionId: institutionId(),
    amountKurus: kurus().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    gatewayRef: text(),
    createdAt: instant().notNull(),
    /** Who took it at the desk, or who paid by card. */
    createdBy: userId(),
    receivedAt: instant(),
    reversedAt: instant(),
    reversedBy: userId(),
    reversalReason: text(),
  },
  (table) => [
    index('payments_by_time').on(table.institutionId, table.receivedAt, table.id),
    index('payments_under_way')
      .on(table.institutionId, table.createdAt)
      .where(sql`${table.status} = 'initiated'`),
  ],
);

export const paymentId = () => uuid().references(() => payments.id, { onDelete: 'cascade' });

/** A payment's share for one student at one branch. */
export const paymentParts = pgTable(
  'payment_parts',
  {
    id: primaryId(),
    paymentId: paymentId().notNull(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    studentId: studentId().notNull(),
    /** The charges that it was made for. */
    chargeIds: uuid().array().notNull(),
    amountKurus: kurus().notNull(),
    /** What is on no charge and has not been paid back. */
    creditKurus: kurus().notNull().default(0),
    /** This and `reversed` repeat the payment's, so that totals need no join. */
    receivedOn: localDate(),
    reversed: boolean().notNull().default(false),
  },
  (table) => [
    index('payment_parts_by_payment').on(table.paymentId),
    // The trailing columns let totals use an index-only scan.
    index('payment_parts_by_day').on(
      table.institutionId,
      table.receivedOn,
      table.branchId,
      table.amountKurus,
      table.reversed,
      table.paymentId,
    ),
    index('payment_parts_by_student').on(table.studentId),
    index('payment_parts_with_credit')
      .on(table.institutionId, table.studentId)
      .where(sql`${table.creditKurus} > 0`),
    check('credit_in_range', sql`${table.creditKurus} between 0 and ${table.amountKurus}`),
  ],
);

export const partId = () => uuid().references(() => paymentParts.id, { onDelete: 'cascade' });

export const payBacks = pgTable(
  'pay_backs',
  {
    id: primaryId(),
    institutionId: institutionId(),
    studentId: studentId().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    note: text(),
    paidOn: localDate().notNull(),
    paidAt: instant().notNull(),
    paidBy: userId(),
    undoneAt: instant(),
    undoneBy: userId(),
  },
  (table) => [
    index('pay_backs_by_day').on(table.institutionId, table.paidOn),
    index('pay_backs_by_student').on(table.studentId),
  ],
);

/** The credit that a pay-back was taken from. */
export const payBackSources = pgTable(
  'pay_back_sources',
  {
    payBackId: uuid()
      .notNull()
      .references(() => payBacks.id, { onDelete: 'cascade' }),
    partId: partId().notNull(),
    amountKurus: kurus().notNull(),
  },
  (table) => [
    primaryKey({ name: 'pay_back_sources_key', columns: [table.payBackId, table.partId] }),
    index('pay_back_sources_by_part').on(table.partId),
  ],
);

/** Money that changed hands: each part received and, with a minus sign, each part paid back. */
export const takings = pgView('takings', {
  kind: text('kind', { enum: ['payment', 'pay_back'] }).notNull(),
  /** The payment or the pay-back. With `partId` it names one row. */
  id: uuid('id').notNull(),
  partId: uuid('part_id').notNull(),
  institutionId: uuid('institution_id').notNull(),
  branchId: uuid('branch_id').notNull(),
  studentId: uuid('student_id').notNull(),
  day: localDate().notNull(),
  at: instant().notNull(),
  userId: uuid('user_id'),
  method: text('method', { enum: PAYMENT_METHODS }).notNull(),
  kurus: kurus().notNull(),
  /** Reversed or undone. */
  struck: boolean('struck').notNull(),
}).as(sql`
  select 'payment' as kind, part.payment_id as id, part.id as part_id, part.institution_id,
    part.branch_id, part.student_id, part.received_on as day, payment.received_at as at,
    payment.created_by as user_id, payment.method, part.amount_kurus as kurus, part.reversed as struck
  from payment_parts part left join payments payment on payment.id = part.payment_id
  where part.received_on is not null
  union all
  select 'pay_back', back.id, part.id, back.institution_id,
    part.branch_id, back.student_id, back.paid_on, back.paid_at,
    back.paid_by, back.method, -source.amount_kurus, back.undone_at is not null
  from pay_backs back
  join pay_back_sources source on source.pay_back_id = back.id
  join payment_parts part on part.id = source.part_id
`);
