import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import {
  dateOf,
  lastDayOf,
  monthOf,
  plusDays,
  plusMonths,
  type LocalDate,
  type LocalMonth,
  type Moment,
} from './dates';

export const PLAN_TYPES = ['hourly', 'package', 'fixed', 'monthly'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const MOST_INSTALMENTS = 12;
export const LARGEST_PACKAGE = 200;
export const DAYS_TO_PAY_RENEWAL = 7;

export interface PlanTerms {
  type: PlanType;
  amountKurus: number;
  packageSize: number | null;
  instalments: number;
  firstDue: LocalDate;
  firstMonthKurus: number | null;
  /** No package follows this one. */
  lastPackage: number | null;
  endedOn?: LocalDate | null;
}

/** A done lesson at which the student was present or absent. */
export interface CountedLesson {
  lessonId: string;
  start: Moment;
  durationMin: number;
}

/** Why a charge exists. */
export type ChargeOrigin =
  | ({ kind: 'lesson' } & CountedLesson)
  | { kind: 'package'; number: number; size: number }
  | { kind: 'instalment'; number: number; of: number }
  | { kind: 'month'; month: LocalMonth }
  | { kind: 'one_off'; description: string };

export interface OwedCharge {
  /** A plan has one charge per key, for good. */
  key: string;
  origin: ChargeOrigin;
  amountKurus: number;
  dueDate: LocalDate;
}

export interface PlanUse {
  /** Oldest first. */
  lessons: readonly CountedLesson[];
  today: LocalDate;
  /** Earlier months have been dealt with. */
  fromMonth?: LocalMonth;
}

/** Multiplies first, then rounds half up to the kuruş. */
export const lessonFee = (hourlyKurus: number, durationMin: number): number =>
  Math.floor((hourlyKurus * durationMin + 30) / 60);

/** The first package begins with the plan, a later one with its first lesson. */
export const packagesBegun = (countedLessons: number, size: number): number =>
  Math.max(1, Math.ceil(countedLessons / size));

/** The package that is running, and how many of its lessons are used. */
export function packageUse(
  { packageSize, lastPackage }: Pick<PlanTerms, 'packageSize' | 'lastPackage'>,
  countedLessons: number,
): { number: number; used: number } | null {
  if (packageSize === null) return null;
  const number = Math.min(Math.floor(countedLessons / packageSize) + 1, lastPackage ?? Infinity);
  return { number, used: Math.min(countedLessons - (number - 1) * packageSize, packageSize) };
}

/** How many lessons a plan pays for in all: without limit, unless a package does not renew. */
export const lessonsCovered = (terms: Pick<PlanTerms, 'packageSize' | 'lastPackage'>): number =>
  (terms.packageSize ?? Infinity) * (terms.lastPackage ?? Infinity);

function lessonsOwed(terms: PlanTerms, { lessons }: PlanUse): OwedCharge[] {
  return lessons
    .map(({ lessonId, start, durationMin }): OwedCharge => ({
      key: `lesson:${lessonId}:${durationMin}`,
      origin: { kind: 'lesson', lessonId, start, durationMin },
      amountKurus: lessonFee(terms.amountKurus, durationMin),
      dueDate: lastDayOf(monthOf(start)),
    }))
    .filter((charge) => charge.amountKurus > 0);
}

/** An ended plan owes the renewals that were due by its end, and any that a lesson has begun. */
function packagesOwed(terms: PlanTerms, { lessons }: PlanUse): OwedCharge[] {
  const size = terms.packageSize ?? Infinity;
  const renewalsDue = lessons
    .filter((_, index) => (index + 1) % size === 0)
    .map((lastOfPackage) => plusDays(dateOf(lastOfPackage.start), DAYS_TO_PAY_RENEWAL))
    .filter((dueDate, index) => {
      const hasBegun = lessons.length > (index + 1) * size;
      return !terms.endedOn || dueDate <= terms.endedOn || hasBegun;
    });
  return [terms.firstDue, ...renewalsDue]
    .slice(0, terms.lastPackage ?? Infinity)
    .map((dueDate, index) => ({
      key: `package:${index + 1}`,
      origin: { kind: 'package', number: index + 1, size },
      amountKurus: terms.amountKurus,
      dueDate,
    }));
}

function instalmentsOwed({ amountKurus, instalments, firstDue }: PlanTerms): OwedCharge[] {
  return Array.from({ length: instalments }, (_, index) => ({
    key: `instalment:${index + 1}`,
    origin: { kind: 'instalment', number: index + 1, of: instalments },
    amountKurus:
      Math.floor(amountKurus / instalments) + (index === 0 ? amountKurus % instalments : 0),
    dueDate: plusMonths(firstDue, index),
  }));
}

function monthsOwed(terms: PlanTerms, { today, fromMonth }: PlanUse): OwedCharge[] {
  const indexOf = (date: LocalDate) =>
    differenceInCalendarMonths(parseISO(date), parseISO(terms.firstDue));
  const first = Math.max(0, indexOf(fromMonth ?? terms.firstDue));
  return Array.from({ length: indexOf(today) - first + 1 }, (_, offset) => {
    const index = first + offset;
    const dueDate = plusMonths(terms.firstDue, index);
    const month = monthOf(dueDate);
    const amountKurus = (index === 0 ? terms.firstMonthKurus : null) ?? terms.amountKurus;
    return { key: `month:${month}`, origin: { kind: 'month', month }, amountKurus, dueDate };
  });
}

const OWED_BY_TYPE = {
  hourly: lessonsOwed,
  package: packagesOwed,
  fixed: instalmentsOwed,
  monthly: monthsOwed,
};

/** All that a plan owes for its use, at today's price. */
export const chargesOwed = (terms: PlanTerms, use: PlanUse): OwedCharge[] =>
  OWED_BY_TYPE[terms.type](terms, use);
