import { z } from 'zod';
import type { ChargeOrigin } from '../rules/pricing';
import { defineEndpoints, defineRefusals, STAFF, STAFF_AND_FAMILY } from './endpoint';
import {
  amountKurus,
  computedDate,
  computedMonth,
  count,
  id,
  kurus,
  localDate,
  localMonth,
  moment,
  name,
  pageFields,
  pageOf,
  reason,
  searchText,
} from './fields';
import { reminderState } from './reminders';

export const CHARGE_STATUSES = ['pending', 'overdue', 'paid', 'void'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export const DESK_METHODS = ['cash', 'desk_card', 'transfer'] as const;
export type DeskMethod = (typeof DESK_METHODS)[number];
export const PAYMENT_METHODS = [...DESK_METHODS, 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Only a charge that is void as `not_owed` can come back. */
export const VOID_CAUSES = ['not_owed', 'by_hand', 'student_left', 'plan_removed'] as const;
export type VoidCause = (typeof VOID_CAUSES)[number];

/** Money onto a charge: `paid`, `credit_used`, `retaken`. Off it: `to_credit`, `reversed`. */
export const MONEY_EVENTS = ['paid', 'credit_used', 'retaken', 'to_credit', 'reversed'] as const;
export const CHARGE_EVENTS = ['issued', 'voided', 'revived', 'redated', ...MONEY_EVENTS] as const;

export const chargeOrigin = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('lesson'), lessonId: id, start: moment, durationMin: count }),
  z.object({ kind: z.literal('package'), number: count, size: count }),
  z.object({ kind: z.literal('instalment'), number: count, of: count }),
  z.object({ kind: z.literal('month'), month: computedMonth }),
  /** The description is empty once the student is deleted. */
  z.object({ kind: z.literal('one_off'), description: z.string() }),
]) satisfies z.ZodType<ChargeOrigin>;

/** Enough to name a charge. */
export const chargeTitle = z.object({
  origin: chargeOrigin,
  /** The plan's label, or else its group's name. */
  planLabel: z.string().nullable(),
});
export type ChargeTitle = z.infer<typeof chargeTitle>;

export const charge = chargeTitle.extend({
  id,
  planId: id.nullable(),
  studentId: id,
  studentName: z.string(),
  branchId: id,
  amountKurus: kurus,
  paidKurus: kurus,
  dueDate: computedDate,
  status: z.enum(CHARGE_STATUSES),
  ...reminderState.shape,
  cardPaymentUnderWay: z.boolean(),
});
export type Charge = z.infer<typeof charge>;

export const chargeEvent = z.object({
  kind: z.enum(CHARGE_EVENTS),
  at: moment,
  /** Null when Kursiva did it, and always for parents and students, as is `reason`. */
  by: z.string().nullable(),
  /** Of a void by hand or a reversal. */
  reason: z.string().nullable(),
  voidCause: z.enum(VOID_CAUSES).nullable(),
  /** The money moved, without a sign. */
  amountKurus: kurus.nullable(),
  paymentId: id.nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
});
export type ChargeEvent = z.infer<typeof chargeEvent>;

/** One charge, or one plan's hourly lessons of a month. */
export const collectionLine = z.object({
  /** The line's earliest unpaid charge, or else its earliest. Its `planId` and `dueDate` list the others. */
  charge,
  chargeIds: z.array(id),
  amountKurus: kurus,
  paidKurus: kurus,
  status: z.enum(CHARGE_STATUSES),
});
export type CollectionLine = z.infer<typeof collectionLine>;

/** Counting stops here, and the app writes "99+". */
export const MOST_UNPRICED_COUNTED = 100;

export const balance = z.object({
  /** Everything unpaid, due yet or not. */
  unpaidKurus: kurus,
  overdueKurus: kurus,
  overdueCount: count,
  nextDueDate: computedDate.nullable(),
  creditKurus: kurus,
});
export type Balance = z.infer<typeof balance>;

export const statementEntry = z.object({
  kind: z.enum(['charge', 'payment', 'pay_back']),
  /** Of that charge, payment or pay-back. */
  id,
  at: moment,
  amountKurus: kurus,
  /** Void, reversed or undone: it no longer moves the balance. */
  struck: z.boolean(),
  /** Unpaid less credit, after this entry. */
  balanceKurus: kurus,
  charge: chargeTitle.extend({ dueDate: computedDate }).nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
});
export type StatementEntry = z.infer<typeof statementEntry>;

const chargeFilter = z.object({
  studentId: id.optional(),
  branchId: id.optional(),
  planId: id.optional(),
  /** `unpaid` is pending or overdue. */
  status: z.enum([...CHARGE_STATUSES, 'unpaid']).optional(),
  q: searchText.optional(),
  dueFrom: localDate.optional(),
  dueTo: localDate.optional(),
  /** By due date. */
  order: z.enum(['oldest', 'newest']).default('oldest'),
  ...pageFields,
});

const receivable = {
  dueKurus: kurus,
  unpaidKurus: kurus,
  /** Monthly fees that will be charged when their month begins. Not part of the other two. */
  comingKurus: kurus,
};

export const chargeEndpoints = defineEndpoints({
  listCharges: {
    method: 'GET',
    path: '/charges',
    summary: 'Charges by due date',
    access: STAFF_AND_FAMILY,
    input: chargeFilter,
    answer: pageOf(charge),
  },
  getCharge: {
    method: 'GET',
    path: '/charges/:id',
    summary: 'A charge and all that happened to it, oldest first',
    access: STAFF_AND_FAMILY,
    input: z.object({ id }),
    answer: charge.extend({ events: z.array(chargeEvent) }),
  },
  createCharge: {
    method: 'POST',
    path: '/charges',
    summary: 'Add a one-off charge, such as books or an opening debt',
    access: STAFF,
    creates: true,
    input: z.object({ studentId: id, description: name, amountKurus, dueDate: localDate }),
    answer: charge,
  },
  voidCharge: {
    method: 'POST',
    path: '/charges/:id/void',
    summary: 'Void a charge for good; what was paid on it becomes credit',
    access: STAFF,
    input: z.object({ id, reason }),
    answer: charge,
  },
  listCollections: {
    method: 'GET',
    path: '/collections',
    summary: 'Charges by due date, with a month of hourly lessons as one line',
    access: STAFF_AND_FAMILY,
    input: chargeFilter,
    answer: pageOf(collectionLine),
  },
  getCollectionsSummary: {
    method: 'GET',
    path: '/collections/summary',
    summary: 'This month’s collected and expected money, and what waits for staff',
    access: STAFF,
    input: z.object({ branchId: id.optional() }),
    answer: z.object({
      month: localMonth,
      collectedKurus: kurus,
      /** Unpaid and due by the month's end, arrears included. */
      remainingKurus: kurus,
      /** Collected plus remaining. */
      expectedKurus: kurus,
      overdueKurus: kurus,
      creditKurus: kurus,
      unpricedCount: count,
    }),
  },
  getReceivables: {
    method: 'GET',
    path: '/receivables',
    summary: 'What falls due on each day of a month, and in it and the eleven after it',
    access: STAFF,
    input: z.object({ month: localMonth, branchId: id.optional() }),
    answer: z.object({
      /** Only the days on which something falls due. */
      days: z.array(z.object({ date: localDate, ...receivable })),
      months: z.array(z.object({ month: z.string(), ...receivable })),
    }),
  },
  getBalance: {
    method: 'GET',
    path: '/students/:studentId/balance',
    summary: 'What a student owes, and their credit',
    access: STAFF_AND_FAMILY,
    input: z.object({ studentId: id }),
    answer: balance,
  },
  getStatement: {
    method: 'GET',
    path: '/students/:studentId/statement',
    summary: 'A student’s charges, payments and pay-backs with a running balance, newest first',
    access: STAFF_AND_FAMILY,
    input: z.object({ studentId: id, ...pageFields }),
    answer: pageOf(statementEntry),
  },
});

export const chargeRefusals = defineRefusals({
  charge_void: {
    status: 409,
    en: 'This charge is void, so nothing is owed on it.',
    tr: 'Bu alacak iptal edilmiş; ödenecek bir tutar yok.',
  },
});
