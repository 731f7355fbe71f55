import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { lengthOf, type Period } from '../rules/reportPeriod';
import { defineEndpoints, defineRefusals, STAFF } from './endpoint';
import { count, id, kurus, language, localMonth } from './fields';
import { homeEndpoints } from './homes';
import { attendanceSummary } from './lessonRecords';

const money = z.object({
  /** By due date, without void charges. */
  dueKurus: kurus,
  /** By the day received, without reversed payments, less pay-backs: it can be below zero. */
  collectedKurus: kurus,
});

const monthFigures = money.extend({ month: localMonth });
export type MonthFigures = z.infer<typeof monthFigures>;

const teacherFigures = z.object({
  id,
  name: z.string(),
  done: count,
  minutesDone: count,
  scheduled: count,
  cancelled: count,
});

export const report = money.extend({
  months: z.array(monthFigures),
  attendance: attendanceSummary.omit({ recent: true }),
  /** Those with a lesson in the period, most done lessons first. */
  teachers: z.array(teacherFigures),
});
export type Report = z.infer<typeof report>;

function checkPeriod({ from, to }: Partial<Period>, context: z.RefinementCtx) {
  const reject = (field: keyof Period, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (!from && !to) return;
  if (!from || !to) reject(from ? 'to' : 'from', 'required');
  else if (to < from) reject('to', 'ends_before_start');
  else if (lengthOf({ from, to }) > LIMITS.reportMonths) reject('to', 'report_too_long');
}

const filter = z.object({ from: localMonth, to: localMonth, branchId: id.optional() });

/** Left out, a file is in the user's language, or else in the institution's. */
const fileFilter = filter.extend({ language: language.optional() });

export const reportEndpoints = defineEndpoints({
  ...homeEndpoints,
  getReport: {
    method: 'GET',
    path: '/reports',
    summary: 'Collected against due by month, the attendance rate and lessons per teacher',
    access: STAFF,
    input: filter.superRefine(checkPeriod),
    answer: report,
  },
  exportReport: {
    method: 'GET',
    path: '/reports/summary.csv',
    summary: 'The report as a CSV file',
    access: STAFF,
    input: fileFilter.superRefine(checkPeriod),
    answer: 'file',
  },
  exportCharges: {
    method: 'GET',
    path: '/reports/charges.csv',
    summary: 'The charges due in a period as a CSV file; without a period, all of them',
    access: STAFF,
    input: fileFilter.partial().superRefine(checkPeriod),
    answer: 'file',
  },
  exportPayments: {
    method: 'GET',
    path: '/reports/payments.csv',
    summary: 'A period’s payments and pay-backs as a CSV file; without a period, all of them',
    access: STAFF,
    input: fileFilter.partial().superRefine(checkPeriod),
    answer: 'file',
  },
});

export const reportRefusals = defineRefusals({
  report_too_long: {
    status: 400,
    en: `A report covers at most ${LIMITS.reportMonths} months.`,
    tr: `Bir rapor en fazla ${LIMITS.reportMonths} ayı kapsayabilir.`,
  },
});
