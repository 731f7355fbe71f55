import type { ReminderChoices } from '@kursiva/core/contract/reminders';
import { plusDays } from '@kursiva/core/rules/dates';
import { latestStartToRemind } from '@kursiva/core/rules/sendingWindow';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { localTimeIn } from '../../context';

/** After downtime, an overdue reminder that is more days late than this is left out. */
const MOST_DAYS_LATE = 3;

/** How far an institution's reminders reach at present. One that is switched off reaches to null. */
export function horizonOf(
  { institution, now, zone, today }: ReturnType<typeof localTimeIn>,
  choices: ReminderChoices,
) {
  return {
    institutionId: institution.id,
    today,
    lastStart: choices.lessonReminders
      ? latestStartToRemind(now, choices.hoursBeforeLesson, zone)
      : null,
    lastDue: choices.dueReminders ? plusDays(today, choices.daysBeforeDue) : null,
    lastOverdue: choices.overdueReminders ? plusDays(today, -choices.daysAfterDue) : null,
  };
}

export type Horizon = ReturnType<typeof horizonOf>;

/** One institution's values, or the columns of a table of many. */
type HorizonTerms = Horizon | Record<keyof Horizon, SQL>;

const notGiven = (subjectId: SQL, recipientId: SQLWrapper, occasion: SQL) => sql`(
  select given.given_at from given_reminders given where given.subject_id = ${subjectId}
    and given.recipient_id = ${recipientId} and given.occasion = ${occasion}) is null`;

export const lessonAwaitsReminder = (horizon: HorizonTerms, now: Date): SQL => sql`
  lessons.institution_id = ${horizon.institutionId} and lessons.status = 'scheduled'
  and lessons.start > ${now} and lessons.start <= ${horizon.lastStart}
  and ${notGiven(sql`lessons.id`, sql`parents.id`, sql`(extract(epoch from lessons.start) * 1000)::bigint::text`)}`;

export const chargeAwaitsReminder = (horizon: HorizonTerms, recipientId: SQLWrapper): SQL => sql`
  charges.institution_id = ${horizon.institutionId}
  and (charges.due_date between ${horizon.today} and ${horizon.lastDue}
    or charges.due_date between ${horizon.lastOverdue}::date - ${MOST_DAYS_LATE}::int and ${horizon.lastOverdue})
  and ${notGiven(sql`charges.id`, recipientId, sql`case when charges.due_date < ${horizon.today} then 'overdue' else 'due' end`)}`;
