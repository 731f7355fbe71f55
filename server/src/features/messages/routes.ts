import type { messageEndpoints } from '@kursiva/core/contract/messages';
import type { Routes } from '../../http/handler';
import { listNotifications } from './notifications/listNotifications';
import { markNotificationsRead } from './notifications/markNotificationsRead';
import { listSms } from './sms/listSms';
import { getUnreadCount } from './unreadCount';

export const messageRoutes: Routes<typeof messageEndpoints> = {
  listSms,
  listNotifications,
  getUnreadCount,
  markNotificationsRead,
};
