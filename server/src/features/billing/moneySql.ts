import type { ChargeStatus } from '@kursiva/core/contract/charges';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { sql, type SQL } from 'drizzle-orm';
import { totalOf } from '../../db/queries';
import { charges } from '../../db/tables/billing';
import { paymentParts, takings } from '../../db/tables/payments';

// The one definition of each money word, for every list, total, report and export.

/** Counts as "due" on its due date, paid or not. */
export const isDue = sql`${charges.voidedAt} is null`;

/** Spelled as the partial indexes are, so that a query with it reads unpaid charges only. */
export const isUnpaid = sql`(${isDue} and ${charges.paidKurus} < ${charges.amountKurus})`;

export const isOverdue = (today: LocalDate): SQL =>
  sql`(${isUnpaid} and ${charges.dueDate} < ${today})`;

export const isPending = (today: LocalDate): SQL =>
  sql`(${isUnpaid} and ${charges.dueDate} >= ${today})`;

export const hasStatus = (status: ChargeStatus | 'unpaid', today: LocalDate): SQL =>
  ({
    unpaid: isUnpaid,
    pending: isPending(today),
    overdue: isOverdue(today),
    paid: sql`${charges.paidKurus} >= ${charges.amountKurus}`,
    void: sql`${charges.voidedAt} is not null`,
  })[status];

export const chargeStatus = (today: LocalDate) => sql<ChargeStatus>`case
  when ${isOverdue(today)} then 'overdue' when ${isUnpaid} then 'pending'
  when ${isDue} then 'paid' else 'void' end`;

/** Of a charge that `isUnpaid`. */
export const remainingKurus = sql`(${charges.amountKurus} - ${charges.paidKurus})`.mapWith(Number);

export const dueTotal = totalOf(charges.amountKurus, isDue);
export const unpaidTotal = totalOf(remainingKurus, isUnpaid);
export const overdueTotal = (today: LocalDate) => totalOf(remainingKurus, isOverdue(today));

/** Over `takings`: received, without reversed payments, less pay-backs. */
export const collectedTotal = totalOf(takings.kurus, sql`not ${takings.struck}`);

export const holdsCredit = sql`${paymentParts.creditKurus} > 0`;
export const creditTotal = totalOf(paymentParts.creditKurus);

/** The label of a charge's plan, or else the name of that plan's group. */
export const planLabel = sql<string | null>`(
  select coalesce(plan.label,
    case when plan.group_id is not null then (select name from groups where id = plan.group_id) end)
  from plans plan where plan.id = charges.plan_id)`;

/** Orders the lessons of one line; empty for other charges. */
export const lessonStart = sql<string>`coalesce(${charges.origin} ->> 'start', '')`;

/** The order in which money goes to charges. */
export const oldestDueFirst = [charges.dueDate, lessonStart, charges.createdAt, charges.id];
