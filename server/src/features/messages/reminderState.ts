import type { ReminderBlock } from '@kursiva/core/contract/reminders';
import { DAY_MS, type Moment } from '@kursiva/core/rules/dates';
import { sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isOwed } from './sms/chargeSms';

const remindersNotFailed = sql`sms_charges link join sms_messages sms on sms.id = link.message_id
  where link.charge_id = charges.id and sms.status <> 'failed'`;

/** A charge's reminder fields, ready for an answer. Spread them into a select from `charges`. */
export function reminderColumns({ services, now, zone }: InstitutionContext): {
  lastReminderAt: SQL<Moment | null>;
  reminderBlock: SQL<ReminderBlock | null>;
} {
  const dayAgo = new Date(now.getTime() - DAY_MS);
  // Aggregates, since PostgreSQL may answer an EXISTS in a select list by hashing the whole table.
  const block = sql`case
    when (select max(sms.created_at) from ${remindersNotFailed} and sms.topic = 'manual_reminder') > ${dayAgo}
      then 'reminded_recently'
    else (
      select case when count(*) = 0 then 'no_parent_phone' when not bool_or(parent.sms_opt_in) then 'parent_opted_out' end
      from parent_links family join parents parent on parent.id = family.parent_id
      where family.student_id = charges.student_id and parent.phone is not null) end`;
  return {
    lastReminderAt:
      sql`(select max(coalesce(sms.sent_at, sms.created_at)) from ${remindersNotFailed})`.mapWith(
        (time: string) => zone.momentOf(new Date(time)),
      ),
    reminderBlock: sql`case when not ${isOwed} then 'nothing_to_remind'
      else ${services.sms ? block : sql`'reminders_not_set_up'`} end`,
  };
}
