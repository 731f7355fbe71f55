import type { ReminderChoices } from '@kursiva/core/contract/reminders';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { lessonReminderTime } from '@kursiva/core/rules/sendingWindow';
import { and, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { charges } from '../../db/tables/billing';
import { parents } from '../../db/tables/students';
import { isUnpaid } from '../billing/moneySql';
import { announceDues } from '../messages/announceDues';
import { findChargeRecipients, queueChargeSms } from '../messages/sms/chargeSms';
import { draftLessonSms, findLessonRecipients } from '../messages/sms/lessonSms';
import { queueSms } from '../messages/sms/queueSms';
import { chargeAwaitsReminder, horizonOf, lessonAwaitsReminder, type Horizon } from './horizon';
import { loadChoices } from './settings';

interface Given {
  subjectId: string;
  recipientId: string;
  occasion: string;
}

const stageOf = (dueDate: LocalDate, { today }: Horizon) => (dueDate < today ? 'overdue' : 'due');

async function textAboutLessons(
  context: InstitutionContext,
  horizon: Horizon,
  { hoursBeforeLesson }: ReminderChoices,
): Promise<Given[]> {
  const { db, now, zone } = context;
  const near = await findLessonRecipients(db, lessonAwaitsReminder(horizon, now));
  const due = near.filter(({ start }) => lessonReminderTime(start, hoursBeforeLesson, zone) <= now);
  const texts = [...groupBy(due, (row) => row.lessonId + row.parentId).values()];
  await queueSms(
    context,
    texts.map((rows) => draftLessonSms(context, 'upcoming', rows)),
  );
  return due.map((row) => ({
    subjectId: row.lessonId,
    recipientId: row.parentId,
    occasion: String(row.start.getTime()),
  }));
}

async function textAboutCharges(context: InstitutionContext, horizon: Horizon): Promise<Given[]> {
  const due = await findChargeRecipients(context.db, chargeAwaitsReminder(horizon, parents.id));
  await queueChargeSms(context, 'automatic_reminder', due);
  return due.map((row) => ({
    subjectId: row.chargeId,
    recipientId: row.parentId,
    occasion: stageOf(row.dueDate, horizon),
  }));
}

async function notifyAboutCharges(context: InstitutionContext, horizon: Horizon): Promise<Given[]> {
  const due = await context.db
    .select({ id: charges.id, studentId: charges.studentId, dueDate: charges.dueDate })
    .from(charges)
    .where(and(isUnpaid, chargeAwaitsReminder(horizon, charges.studentId)));
  await announceDues(
    context,
    due.map((charge) => charge.id),
  );
  return due.map((charge) => ({
    subjectId: charge.id,
    recipientId: charge.studentId,
    occasion: stageOf(charge.dueDate, horizon),
  }));
}

/** Queues each reminder that is due, and records it in the same transaction. */
export async function giveReminders(context: InstitutionContext): Promise<void> {
  const { db, services, institution, now } = context;
  const choices = await loadChoices(context);
  const horizon = horizonOf(context, choices);
  const given = [await notifyAboutCharges(context, horizon)];
  if (services.sms) {
    given.push(await textAboutLessons(context, horizon, choices));
    given.push(await textAboutCharges(context, horizon));
  }
  // Siblings in one lesson give their parent the same row twice.
  await db.execute(sql`
    insert into given_reminders (institution_id, subject_id, recipient_id, occasion, given_at)
    select ${institution.id}, "subjectId", "recipientId", occasion, ${now}
    from jsonb_to_recordset(${JSON.stringify(given.flat())}::jsonb)
      as given ("subjectId" uuid, "recipientId" uuid, occasion text)
    on conflict do nothing`);
}
