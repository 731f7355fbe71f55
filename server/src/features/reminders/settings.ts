import type { Parsed } from '@kursiva/core/contract';
import {
  reminderChoices,
  type ReminderChoices,
  type ReminderSettings,
} from '@kursiva/core/contract/reminders';
import { at, plusDays } from '@kursiva/core/rules/dates';
import { eq } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { reminderSettings } from '../../db/tables/reminders';
import { loadSmsAllowance } from '../messages/sms/dailyCap';
import { debtText, lessonText } from '../messages/sms/texts';

export const USUAL_CHOICES: ReminderChoices = {
  lessonReminders: true,
  hoursBeforeLesson: 24,
  dueReminders: true,
  daysBeforeDue: 3,
  overdueReminders: true,
  daysAfterDue: 3,
};

const PLACEHOLDER_NAME = { tr: '[Öğrenci adı]', en: '[Student name]' };

function previews(
  { institution, today }: InstitutionContext,
  choices: ReminderChoices,
): ReminderSettings['previews'] {
  const studentName = PLACEHOLDER_NAME[institution.language];
  const start = at(plusDays(today, 1), '17:00');
  const lesson = { studentNames: [studentName], start, formerStart: start, count: 1 };
  const debtDueIn = (days: number) =>
    debtText(
      institution,
      [{ studentName, owedKurus: 150_000, dueDate: plusDays(today, days) }],
      today,
    );
  return {
    lesson: lessonText(institution, 'upcoming', lesson),
    cancelled: lessonText(institution, 'cancelled', lesson),
    moved: lessonText(institution, 'moved', { ...lesson, start: at(plusDays(today, 2), '18:00') }),
    due: debtDueIn(choices.daysBeforeDue),
    overdue: debtDueIn(-choices.daysAfterDue),
  };
}

export async function loadChoices(context: InstitutionContext): Promise<ReminderChoices> {
  const [stored] = await context.db
    .select()
    .from(reminderSettings)
    .where(eq(reminderSettings.institutionId, context.institution.id));
  return stored ? reminderChoices.parse(stored) : USUAL_CHOICES;
}

export async function getReminderSettings(context: InstitutionContext): Promise<ReminderSettings> {
  const choices = await loadChoices(context);
  return {
    ...choices,
    ...(await loadSmsAllowance(context)),
    smsSetUp: !!context.services.sms,
    previews: previews(context, choices),
  };
}

export async function updateReminderSettings(
  context: InstitutionContext,
  changes: Parsed<'updateReminderSettings'>,
): Promise<ReminderSettings> {
  const changed = { institutionId: context.institution.id, ...changes };
  await context.db
    .insert(reminderSettings)
    .values({ ...USUAL_CHOICES, ...changed })
    .onConflictDoUpdate({ target: reminderSettings.institutionId, set: changed });
  return getReminderSettings(context);
}
