import { DAY_MS } from '@kursiva/core/rules/dates';
import { groupBy, type NonEmpty } from '@kursiva/core/rules/groupBy';
import { firstSendingTime } from '@kursiva/core/rules/sendingWindow';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import type { Db } from '../../../db/connect';
import { charges } from '../../../db/tables/billing';
import type { ChargeTopic } from '../../../db/tables/messages';
import { parentLinks, parents, students } from '../../../db/tables/students';
import { queueSms, subjectsOf, type SmsDraft } from './queueSms';
import { reachableParent, recipientColumns } from './recipients';
import { debtText } from './texts';

export const isOwed = sql`(charges.voided_at is null and charges.paid_kurus < charges.amount_kurus)`;

/** One row for each unpaid charge and parent who takes SMS, oldest due first. */
export function findChargeRecipients(db: Db, where: SQL | undefined) {
  return db
    .select({
      ...recipientColumns,
      chargeId: charges.id,
      branchId: charges.branchId,
      dueDate: charges.dueDate,
      owedKurus: sql`${charges.amountKurus} - ${charges.paidKurus}`.mapWith(Number),
    })
    .from(charges)
    .innerJoin(students, eq(students.id, charges.studentId))
    .innerJoin(parentLinks, eq(parentLinks.studentId, charges.studentId))
    .innerJoin(parents, reachableParent)
    .where(and(isOwed, where))
    .orderBy(charges.dueDate, students.name);
}

type ChargeRecipient = Awaited<ReturnType<typeof findChargeRecipients>>[number];

/** One parent's text about all these charges. */
export function draftChargeSms(
  { institution, zone, now, today }: InstitutionContext,
  topic: ChargeTopic,
  recipients: NonEmpty<ChargeRecipient>,
): SmsDraft {
  const [{ parentId, phone, dueDate }] = recipients;
  return {
    parentId,
    phone,
    kind: dueDate < today ? 'overdue' : 'payment',
    topic,
    chargeIds: recipients.map((row) => row.chargeId),
    ...subjectsOf(recipients),
    body: debtText(institution, recipients, today),
    nextTryAt: topic === 'manual_reminder' ? now : firstSendingTime(now, zone),
    expiresAt: new Date(now.getTime() + DAY_MS),
  };
}

export function queueChargeSms(
  context: InstitutionContext,
  topic: ChargeTopic,
  recipients: ChargeRecipient[],
): Promise<string[]> {
  const byParent = [...groupBy(recipients, (row) => row.parentId).values()];
  return queueSms(
    context,
    byParent.map((rows) => draftChargeSms(context, topic, rows)),
  );
}
