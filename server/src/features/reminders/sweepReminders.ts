import { DAY_MS } from '@kursiva/core/rules/dates';
import { isSendingTime } from '@kursiva/core/rules/sendingWindow';
import { eq, gt, lt, or, sql, type SQLWrapper } from 'drizzle-orm';
import pMap from 'p-map';
import { inInstitution, localTimeIn, type Services } from '../../context';
import { charges } from '../../db/tables/billing';
import { institutions } from '../../db/tables/institution';
import { givenReminders, reminderSettings } from '../../db/tables/reminders';
import { parents } from '../../db/tables/students';
import { isUnpaid } from '../billing/moneySql';
import { findChargeRecipients } from '../messages/sms/chargeSms';
import { findLessonRecipients } from '../messages/sms/lessonSms';
import { giveReminders } from './giveReminders';
import { chargeAwaitsReminder, horizonOf, lessonAwaitsReminder, type Horizon } from './horizon';
import { USUAL_CHOICES } from './settings';

/** Longer than any choice of days keeps a reminder due. */
const DAYS_REMEMBERED = 45;

async function loadHorizons({ db }: Services, now: Date): Promise<Horizon[]> {
  const running = await db
    .select({ institution: institutions, choices: reminderSettings })
    .from(institutions)
    .leftJoin(reminderSettings, eq(reminderSettings.institutionId, institutions.id))
    .where(or(institutions.activated, gt(institutions.trialEndsAt, now)));
  return running.flatMap(({ institution, choices }) => {
    const local = localTimeIn(institution, now);
    return isSendingTime(now, local.zone) ? horizonOf(local, choices ?? USUAL_CHOICES) : [];
  });
}

/** One query for all institutions, so that an idle sweep takes nobody's lock. */
async function institutionsWithWork({ db, sms }: Services, now: Date, horizons: Horizon[]) {
  const each = {
    institutionId: sql`horizon."institutionId"`,
    today: sql`horizon.today`,
    lastStart: sql`horizon."lastStart"`,
    lastDue: sql`horizon."lastDue"`,
    lastOverdue: sql`horizon."lastOverdue"`,
  };
  // Counted, since for EXISTS PostgreSQL may scan a table in the hope of an early match.
  const any = (query: SQLWrapper) => sql`(select count(*) from ${query} due) > 0`;
  const hasWork = or(
    any(
      sql`(select from charges where ${isUnpaid} and ${chargeAwaitsReminder(each, charges.studentId)})`,
    ),
    sms && any(findChargeRecipients(db, chargeAwaitsReminder(each, parents.id))),
    sms && any(findLessonRecipients(db, lessonAwaitsReminder(each, now))),
  );
  const { rows } = await db.execute<{ id: string }>(sql`
    select ${each.institutionId} as id
    from jsonb_to_recordset(${JSON.stringify(horizons)}::jsonb) as horizon (
      "institutionId" uuid, today date, "lastStart" timestamptz, "lastDue" date, "lastOverdue" date)
    where ${hasWork}`);
  return rows;
}

export async function sweepReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  await services.db
    .delete(givenReminders)
    .where(lt(givenReminders.givenAt, new Date(now.getTime() - DAYS_REMEMBERED * DAY_MS)));
  const busy = await institutionsWithWork(services, now, await loadHorizons(services, now));
  await pMap(busy, ({ id }) => inInstitution(services, id, giveReminders), {
    concurrency: 1,
    stopOnError: false,
  });
}
