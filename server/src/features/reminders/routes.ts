import type { reminderEndpoints } from '@kursiva/core/contract/reminders';
import type { Routes } from '../../http/handler';

export const reminderRoutes: Routes<typeof reminderEndpoints> = {};
