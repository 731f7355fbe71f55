import { z } from 'zod';
import { defineEndpoints, defineRefusals, ROLES, STAFF } from './endpoint';
import { computedDate, count, id, ids, kurus, moment, nothing, pageFields, pageOf } from './fields';

export const SMS_KINDS = ['lesson', 'payment', 'overdue', 'invite'] as const;
export type SmsKind = (typeof SMS_KINDS)[number];

export const SMS_STATUSES = ['queued', 'sent', 'failed'] as const;
export type SmsStatus = (typeof SMS_STATUSES)[number];

export const SMS_FAILURES = ['rejected', 'unknown', 'daily_cap', 'too_late'] as const;
export type SmsFailure = (typeof SMS_FAILURES)[number];

export const smsLog = z.object({
  id,
  /** Null for an invitation to anyone but a parent. */
  parentId: id.nullable(),
  parentName: z.string().nullable(),
  phone: z.string(),
  kind: z.enum(SMS_KINDS),
  /** An invite code is masked. Empty once a student that it named has been deleted. */
  body: z.string(),
  status: z.enum(SMS_STATUSES),
  failure: z.enum(SMS_FAILURES).nullable(),
  createdAt: moment,
  sentAt: moment.nullable(),
  /** When a queued message goes out, or a failed one is tried again. */
  nextTryAt: moment.nullable(),
});
export type SmsLog = z.infer<typeof smsLog>;

export const NOTIFICATION_KINDS = [
  'lesson_cancelled',
  'lesson_moved',
  'lesson_changed',
  'lesson_handed_over',
  'lesson_restored',
  'makeup_proposed',
  'makeup_declined',
  'makeup_booked',
  'payment_due',
  'payment_overdue',
  'payment_received',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notification = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  /** How many lessons or charges it is about. The other fields describe the earliest. */
  count,
  studentId: id.nullable(),
  /** The student, or for staff and teachers the group of a group lesson. */
  subjectName: z.string(),
  lessonId: id.nullable(),
  start: moment.nullable(),
  chargeId: id.nullable(),
  dueDate: computedDate.nullable(),
  paymentId: id.nullable(),
  amountKurus: kurus.nullable(),
  createdAt: moment,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

const unread = z.object({ unreadCount: count });

export const messageEndpoints = defineEndpoints({
  listSms: {
    method: 'GET',
    path: '/sms',
    summary: 'The SMS log, newest first',
    access: STAFF,
    input: z.object({
      status: z.enum(SMS_STATUSES).optional(),
      kind: z.enum(SMS_KINDS).optional(),
      ...pageFields,
    }),
    answer: pageOf(smsLog).extend({ smsSetUp: z.boolean() }),
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'The member’s notifications, newest first',
    access: ROLES,
    input: z.object(pageFields),
    answer: pageOf(notification).extend(unread.shape),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread, counted up to 100',
    access: ROLES,
    input: nothing,
    answer: unread,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark these notifications as read, or all of them if `ids` is left out',
    access: ROLES,
    afterTrial: true,
    input: z.object({ ids: ids().optional() }),
    answer: unread,
  },
});

export const messageRefusals = defineRefusals({});
