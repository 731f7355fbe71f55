// Each screen, exported under its route's name.

// Access

// Homes and reports

// Calendar and lesson editor

// Lessons and make-ups

// Groups and planning

// Plans

// Charges and payments

// Messages
export { NotificationsScreen as Notifications } from '@/features/messages/NotificationsScreen';
export { SmsLogScreen as SmsLog } from '@/features/messages/SmsLogScreen';
export { ReminderSettingsScreen as ReminderSettings } from '@/features/reminders/ReminderSettingsScreen';

// Card payment

// Documents

// Students

// Institution
export {};
