import type { reminderEndpoints } from '@kursiva/core/contract/reminders';
import type { Routes } from '../../http/handler';
import { sendReminder } from './sendReminder';
import { getReminderSettings, updateReminderSettings } from './settings';

export const reminderRoutes: Routes<typeof reminderEndpoints> = {
  sendReminder,
  getReminderSettings,
  updateReminderSettings,
};
