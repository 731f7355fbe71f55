import type { Answer, Parsed } from '@kursiva/core/contract';
import { and } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { visibleMoney } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { smsMessages } from '../../db/tables/messages';
import { refuse } from '../../http/refuse';
import { reminderColumns } from '../messages/reminderState';
import { findChargeRecipients, queueChargeSms } from '../messages/sms/chargeSms';
import { loadSmsAllowance } from '../messages/sms/dailyCap';
import { loadSmsLog } from '../messages/sms/listSms';

/** Settled charges are left out of the text. Any other obstacle stops all of it. */
async function refuseIfBlocked(context: MemberContext, chargeIds: string[]): Promise<void> {
  const named = await context.db
    .select({ block: reminderColumns(context).reminderBlock })
    .from(charges)
    .where(and(isAnyOf(charges.id, chargeIds), visibleMoney(context.scope, charges)));
  if (named.length < chargeIds.length) refuse('not_found');
  const owed = named.filter(({ block }) => block !== 'nothing_to_remind');
  if (owed.length === 0) refuse('nothing_to_remind');
  for (const { block } of owed) if (block) refuse(block);
}

export async function sendReminder(
  context: MemberContext,
  { id, otherChargeIds }: Parsed<'sendReminder'>,
): Promise<Answer<'sendReminder'>> {
  const chargeIds = [...new Set([id, ...otherChargeIds])];
  await refuseIfBlocked(context, chargeIds);
  const { sentToday, dailyCap } = await loadSmsAllowance(context);
  if (sentToday >= dailyCap) refuse('reminder_cap_reached', { limit: dailyCap });

  const recipients = await findChargeRecipients(context.db, isAnyOf(charges.id, chargeIds));
  const messageIds = await queueChargeSms(context, 'manual_reminder', recipients);
  const log = await loadSmsLog(context, isAnyOf(smsMessages.id, messageIds), messageIds.length);
  return { lastReminderAt: context.zone.momentOf(context.now), messages: log.items };
}
