import { z } from 'zod';
import { chargeTitle, DESK_METHODS, PAYMENT_METHODS } from './charges';
import { defineEndpoints, defineRefusals, STAFF, STAFF_AND_FAMILY } from './endpoint';
import {
  amountKurus,
  clearable,
  computedDate,
  id,
  ids,
  kurus,
  localDate,
  moment,
  pageFields,
  pageOf,
  reason,
} from './fields';

export const PAYMENT_STATUSES = ['initiated', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** What a payment brought in for one student at one branch, and where that money is now. */
export const paymentPart = z.object({
  studentId: id,
  studentName: z.string(),
  branchId: id,
  amountKurus: kurus,
  creditKurus: kurus,
  paidBackKurus: kurus,
});

/** A reader gets only the parts in their scope, and `amountKurus` is the sum of those. */
export const payment = z.object({
  id,
  /** The charges that it was made for. */
  chargeIds: z.array(id),
  amountKurus: kurus,
  method: z.enum(PAYMENT_METHODS),
  gatewayRef: z.string().nullable(),
  /** Stays `succeeded` after a reversal. */
  status: z.enum(PAYMENT_STATUSES),
  createdAt: moment,
  receivedAt: moment.nullable(),
  /** Null for parents and students, as are a reversal's `by` and `reason`. */
  takenBy: z.string().nullable(),
  reversal: z
    .object({ at: moment, by: z.string().nullable(), reason: z.string().nullable() })
    .nullable(),
  parts: z.array(paymentPart),
  /** Each charge that its money has been on, with how much of it is there now. */
  allocations: z.array(
    chargeTitle.extend({ chargeId: id, studentId: id, dueDate: computedDate, amountKurus: kurus }),
  ),
});
export type Payment = z.infer<typeof payment>;

export const payBack = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  amountKurus: kurus,
  method: z.enum(PAYMENT_METHODS),
  note: z.string().nullable(),
  paidAt: moment,
  paidBy: z.string().nullable(),
  undone: z.object({ at: moment, by: z.string().nullable() }).nullable(),
});
export type PayBack = z.infer<typeof payBack>;

export const credit = z.object({ studentId: id, studentName: z.string(), creditKurus: kurus });
export type Credit = z.infer<typeof credit>;

const moneyFilter = z.object({
  studentId: id.optional(),
  branchId: id.optional(),
  /** The day on which the money changed hands. */
  date: localDate.optional(),
  ...pageFields,
});

export const paymentEndpoints = defineEndpoints({
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Collect money at the desk; it goes to the charges, oldest due first',
    access: STAFF,
    creates: true,
    input: z.object({ chargeIds: ids().min(1), amountKurus, method: z.enum(DESK_METHODS) }),
    answer: payment,
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'One payment',
    access: STAFF_AND_FAMILY,
    input: z.object({ id }),
    answer: payment,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'Payments received, reversed ones too, newest first',
    access: STAFF_AND_FAMILY,
    input: moneyFilter,
    answer: pageOf(payment),
  },
  getDayTotals: {
    method: 'GET',
    path: '/payments/totals',
    summary: 'A day’s money by method, for closing the desk',
    access: STAFF,
    input: z.object({ date: localDate, branchId: id.optional() }),
    answer: z.object({
      /** Received, without reversed payments, less what was paid back. */
      collectedKurus: kurus,
      methods: z.array(
        z.object({
          method: z.enum(PAYMENT_METHODS),
          receivedKurus: kurus,
          paidBackKurus: kurus,
          collectedKurus: kurus,
        }),
      ),
    }),
  },
  reversePayment: {
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Undo all of a payment',
    access: STAFF,
    input: z.object({ id, reason }),
    answer: payment,
  },
  listCredits: {
    method: 'GET',
    path: '/credits',
    summary: 'Students who hold credit, by name',
    access: STAFF,
    input: z.object({ branchId: id.optional(), ...pageFields }),
    answer: pageOf(credit),
  },
  spendCredit: {
    method: 'POST',
    path: '/students/:studentId/credit/use',
    summary: 'Put as much credit as fits toward these charges, or all unpaid ones, oldest first',
    access: STAFF,
    input: z.object({ studentId: id, chargeIds: ids().min(1).optional() }),
    answer: z.object({ usedKurus: kurus, creditKurus: kurus }),
  },
  createPayBack: {
    method: 'POST',
    path: '/pay-backs',
    summary: 'Record that credit was paid back',
    access: STAFF,
    creates: true,
    input: z.object({
      studentId: id,
      amountKurus,
      method: z.enum(PAYMENT_METHODS),
      note: clearable(reason),
    }),
    answer: payBack,
  },
  listPayBacks: {
    method: 'GET',
    path: '/pay-backs',
    summary: 'Pay-backs, undone ones too, newest first',
    access: STAFF,
    input: moneyFilter.extend({ paymentId: id.optional() }),
    answer: pageOf(payBack),
  },
  undoPayBack: {
    method: 'POST',
    path: '/pay-backs/:id/undo',
    summary: 'Undo a pay-back, so that its money is credit again',
    access: STAFF,
    input: z.object({ id }),
    answer: payBack,
  },
});

export const paymentRefusals = defineRefusals({
  more_than_owed: {
    status: 409,
    en: 'This is more than is owed. What is left: {{remainingKurus}}.',
    tr: 'Bu tutar borçtan fazla. Kalan borç: {{remainingKurus}}.',
  },
  nothing_owed: {
    status: 409,
    en: 'This has been paid already. Nothing is left to pay.',
    tr: 'Ödeme zaten yapılmış. Kalan borç yok.',
  },
  payment_not_received: {
    status: 409,
    en: 'No money was received with this payment, so there is nothing to reverse.',
    tr: 'Bu ödemeyle para alınmadı; geri alınacak bir şey yok.',
  },
  already_reversed: {
    status: 409,
    en: 'This has been undone already.',
    tr: 'Bu işlem zaten geri alınmış.',
  },
  payment_paid_back: {
    status: 409,
    en: '{{paidBackKurus}} of this payment was paid back. Undo that pay-back first.',
    tr: 'Bu ödemeden {{paidBackKurus}} iade edilmiş. Önce iadeyi geri alın.',
  },
  money_in_other_branch: {
    status: 403,
    en: 'Part of this money belongs to another branch, so only the owner can undo it.',
    tr: 'Bu tutarın bir kısmı başka bir şubeye ait. Yalnızca kurum sahibi geri alabilir.',
  },
  no_credit: {
    status: 409,
    en: 'This student has no credit.',
    tr: 'Bu öğrencinin fazla ödemesi yok.',
  },
  credit_of_another: {
    status: 409,
    en: 'Credit can pay only its own student’s charges.',
    tr: 'Fazla ödeme yalnızca aynı öğrencinin borçlarında kullanılabilir.',
  },
  more_than_credit: {
    status: 409,
    en: 'This is more than the student’s credit: {{creditKurus}}.',
    tr: 'Bu tutar öğrencinin fazla ödemesini aşıyor: {{creditKurus}}.',
  },
});
