import { z } from 'zod';
import { defineEndpoints, defineRefusals, OWNER, STAFF } from './endpoint';
import { count, id, ids, moment, nothing } from './fields';
import { smsLog } from './messages';

/** Why a manual reminder cannot be sent. Each is also the code of its refusal. */
export const REMINDER_BLOCKS = [
  'nothing_to_remind',
  'reminders_not_set_up',
  'reminded_recently',
  'no_parent_phone',
  'parent_opted_out',
] as const;
export type ReminderBlock = (typeof REMINDER_BLOCKS)[number];

/** The fields that a charge carries about its reminders. */
export const reminderState = z.object({
  lastReminderAt: moment.nullable(),
  /** Null when a manual reminder can be sent. */
  reminderBlock: z.enum(REMINDER_BLOCKS).nullable(),
});
export type ReminderState = z.infer<typeof reminderState>;

export const reminderChoices = z.object({
  lessonReminders: z.boolean(),
  hoursBeforeLesson: z.int().min(1).max(72),
  dueReminders: z.boolean(),
  daysBeforeDue: z.int().min(0).max(30),
  overdueReminders: z.boolean(),
  daysAfterDue: z.int().min(1).max(30),
});
export type ReminderChoices = z.infer<typeof reminderChoices>;

export const reminderSettings = reminderChoices.extend({
  smsSetUp: z.boolean(),
  sentToday: count,
  dailyCap: count,
  /** Each text as a parent would get it today, in the institution's language. */
  previews: z.object({
    lesson: z.string(),
    cancelled: z.string(),
    moved: z.string(),
    due: z.string(),
    overdue: z.string(),
  }),
});
export type ReminderSettings = z.infer<typeof reminderSettings>;

export const reminderEndpoints = defineEndpoints({
  sendReminder: {
    method: 'POST',
    path: '/charges/:id/sms',
    summary: 'Remind the parents of a charge; `otherChargeIds` join it in the same text',
    access: STAFF,
    input: z.object({ id, otherChargeIds: ids().default([]) }),
    answer: z.object({ lastReminderAt: moment, messages: z.array(smsLog) }),
  },
  getReminderSettings: {
    method: 'GET',
    path: '/reminder-settings',
    summary: 'The automatic reminder settings, with a preview of each text',
    access: STAFF,
    input: nothing,
    answer: reminderSettings,
  },
  updateReminderSettings: {
    method: 'PATCH',
    path: '/reminder-settings',
    summary: 'Change the automatic reminder settings of every branch',
    access: OWNER,
    input: reminderChoices.partial(),
    answer: reminderSettings,
  },
});

export const reminderRefusals = defineRefusals({
  nothing_to_remind: {
    status: 409,
    en: 'Nothing is owed on this charge.',
    tr: 'Bu alacağın kalan borcu yok.',
  },
  reminders_not_set_up: {
    status: 409,
    en: 'SMS is not set up.',
    tr: 'SMS gönderimi kurulmamış.',
  },
  reminded_recently: {
    status: 409,
    en: 'A reminder can be sent once in 24 hours.',
    tr: '24 saatte bir hatırlatma gönderilebilir.',
  },
  no_parent_phone: {
    status: 409,
    en: 'No parent has a phone number.',
    tr: 'Telefonu kayıtlı veli yok.',
  },
  parent_opted_out: {
    status: 409,
    en: 'No parent has opted in to SMS.',
    tr: 'SMS izni veren veli yok.',
  },
  reminder_cap_reached: {
    status: 429,
    en: 'Today’s limit of {{limit}} SMS has been reached. Try again tomorrow.',
    tr: 'Günlük {{limit}} SMS sınırına ulaşıldı. Yarın yeniden deneyin.',
  },
});
