// Each screen, exported under its route's name.

// Access

// Homes and reports
export { DashboardScreen as Dashboard } from '@/features/reports/dashboard/DashboardScreen';
export { ReportsScreen as Reports } from '@/features/reports/report/ReportsScreen';
export { TeacherHomeScreen as TeacherHome } from '@/features/reports/teacher/TeacherHomeScreen';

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
