import { isNonEmpty } from '@kursiva/core/rules/groupBy';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { invitations } from '../../../db/tables/access';
import { charges } from '../../../db/tables/billing';
import { smsCharges, type ChargeTopic, type LessonTopic } from '../../../db/tables/messages';
import { parents } from '../../../db/tables/students';
import { CODE_MASK } from '../queueInvitationSms';
import { draftChargeSms, findChargeRecipients } from './chargeSms';
import { draftLessonSms, findAffectedRecipients } from './lessonSms';
import type { SmsDraft, SmsRow } from './queueSms';

type Redraft = Pick<
  SmsDraft,
  'phone' | 'kind' | 'body' | 'branchIds' | 'studentIds' | 'nextTryAt'
> & {
  /** What is sent, where the log may not show it. */
  secretText?: string;
};

const toSameParent = (sms: SmsRow) => sql`${parents.id} = ${sms.parentId}`;

async function redraftInvitation({ db, now }: InstitutionContext, sms: SmsRow) {
  const [open] = await db
    .select({ code: invitations.code })
    .from(invitations)
    .where(
      and(
        sql`${invitations.id} = ${sms.invitationId}`,
        isNull(invitations.membershipId),
        gt(invitations.expiresAt, now),
      ),
    );
  return open && { ...sms, nextTryAt: now, secretText: sms.body.replaceAll(CODE_MASK, open.code) };
}

async function redraftCharges(context: InstitutionContext, sms: SmsRow, topic: ChargeTopic) {
  const { db, today } = context;
  const named = db
    .select({ id: smsCharges.chargeId })
    .from(smsCharges)
    .where(eq(smsCharges.messageId, sms.id));
  const stillSwitchedOn = sql`not exists (select from reminder_settings chosen
    where chosen.institution_id = ${charges.institutionId}
      and not case when ${charges.dueDate} < ${today} then chosen.overdue_reminders else chosen.due_reminders end)`;
  const recipients = await findChargeRecipients(
    db,
    and(
      inArray(charges.id, named),
      toSameParent(sms),
      topic === 'automatic_reminder' ? stillSwitchedOn : undefined,
    ),
  );
  return isNonEmpty(recipients) ? draftChargeSms(context, topic, recipients) : undefined;
}

async function redraftLessons(context: InstitutionContext, sms: SmsRow, topic: LessonTopic) {
  const known = sms.knownStarts ?? {};
  const recipients = await findAffectedRecipients(context, topic, known, toSameParent(sms));
  return isNonEmpty(recipients) ? draftLessonSms(context, topic, recipients) : undefined;
}

/** A waiting message as the present facts would word it, or nothing if it is no longer called for. */
export function redraftSms(context: InstitutionContext, sms: SmsRow): Promise<Redraft | undefined> {
  switch (sms.topic) {
    case 'invitation':
      return redraftInvitation(context, sms);
    case 'automatic_reminder':
    case 'manual_reminder':
      return redraftCharges(context, sms, sms.topic);
    default:
      return redraftLessons(context, sms, sms.topic);
  }
}
