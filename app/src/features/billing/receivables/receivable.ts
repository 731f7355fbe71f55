import type { Answer } from '@kursiva/core/contract';
import type { LocalDate } from '@kursiva/core/rules/dates';

export type ReceivableDay = Answer<'getReceivables'>['days'][number];
export type ReceivableMonth = Answer<'getReceivables'>['months'][number];
type Receivable = ReceivableDay | ReceivableMonth;

/** Charges that exist, and monthly fees that will. */
export const expectedOf = (due: Receivable): number => due.dueKurus + due.comingKurus;
export const outstandingOf = (due: Receivable): number => due.unpaidKurus + due.comingKurus;
export const paidOf = (due: Receivable): number => due.dueKurus - due.unpaidKurus;
export const paidShareOf = (due: Receivable): number => paidOf(due) / (expectedOf(due) || 1);

export function standingOf(day: ReceivableDay, today: LocalDate) {
  if (outstandingOf(day) === 0) return 'paid';
  return day.date < today ? 'overdue' : 'pending';
}

/** At most three characters and a unit, for a day of the calendar on a phone: 4,8 thousands. */
export function roughLira(kurus: number) {
  const short = (size: number) =>
    String(size < 10 ? Math.round(size * 10) / 10 : Math.round(size)).replace('.', ',');
  const lira = Math.max(Math.round(kurus / 100), 1);
  if (lira < 1000) return { value: String(lira), unit: 'lira' } as const;
  if (lira < 999_500) return { value: short(lira / 1000), unit: 'thousands' } as const;
  return { value: short(lira / 1_000_000), unit: 'millions' } as const;
}
