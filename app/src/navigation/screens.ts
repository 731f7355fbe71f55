// Each screen, exported under its route's name.

// Access
export { AccountScreen as Account } from '@/features/access/account/AccountScreen';
export { InviteScreen as Invite } from '@/features/access/invitations/InviteScreen';
export { NoMembershipScreen as NoMembership } from '@/features/access/signIn/NoMembershipScreen';
export { SignInScreen as SignIn } from '@/features/access/signIn/SignInScreen';

// Homes and reports
export { DashboardScreen as Dashboard } from '@/features/reports/dashboard/DashboardScreen';
export { FamilyLessonsScreen as FamilyLessons } from '@/features/reports/family/FamilyLessonsScreen';
export { ParentHomeScreen as ParentHome } from '@/features/reports/family/ParentHomeScreen';
export { StudentHomeScreen as StudentHome } from '@/features/reports/family/StudentHomeScreen';
export { ReportsScreen as Reports } from '@/features/reports/report/ReportsScreen';
export { TeacherHomeScreen as TeacherHome } from '@/features/reports/teacher/TeacherHomeScreen';

// Calendar and lesson editor
export { CalendarScreen as Calendar } from '@/features/lessons/calendar/CalendarScreen';
export { LessonEditorScreen as LessonEditor } from '@/features/lessons/editor/LessonEditorScreen';

// Lessons and make-ups
export { LessonDetailScreen as LessonDetail } from '@/features/lessons/detail/LessonDetailScreen';
export { MakeupPoolScreen as MakeupPool } from '@/features/lessons/makeups/MakeupPoolScreen';
export { UnmarkedLessonsScreen as UnmarkedLessons } from '@/features/lessons/UnmarkedLessonsScreen';

// Groups and planning
export { GroupDetailScreen as GroupDetail } from '@/features/groups/GroupDetailScreen';
export { GroupEditorScreen as GroupEditor } from '@/features/groups/GroupEditorScreen';
export { GroupsScreen as Groups } from '@/features/groups/GroupsScreen';
export { ClosedDayEditorScreen as ClosedDayEditor } from '@/features/lessons/planning/closedDays/ClosedDayEditorScreen';
export { ClosedDaysScreen as ClosedDays } from '@/features/lessons/planning/closedDays/ClosedDaysScreen';
export { HolidaysScreen as Holidays } from '@/features/lessons/planning/closedDays/HolidaysScreen';
export { TeacherAwayScreen as TeacherAway } from '@/features/lessons/planning/teacherAway/TeacherAwayScreen';

// Plans
export { PlanEditorScreen as PlanEditor } from '@/features/billing/plans/editor/PlanEditorScreen';
export { PlanDetailScreen as PlanDetail } from '@/features/billing/plans/PlanDetailScreen';
export { NotPricedScreen as NotPriced } from '@/features/billing/plans/pricing/NotPricedScreen';
export { StatementScreen as Statement } from '@/features/billing/plans/StatementScreen';

// Charges and payments
export { CollectionsScreen as Collections } from '@/features/billing/CollectionsScreen';
export { ChargeDetailScreen as ChargeDetail } from '@/features/billing/ChargeDetailScreen';
export { LessonChargesScreen as LessonCharges } from '@/features/billing/LessonChargesScreen';
export { ReceivablesScreen as Receivables } from '@/features/billing/receivables/ReceivablesScreen';
export { FamilyPaymentsScreen as FamilyPayments } from '@/features/billing/FamilyPaymentsScreen';
export { CreditsScreen as Credits } from '@/features/payments/CreditsScreen';
export { DayPaymentsScreen as DayPayments } from '@/features/payments/DayPaymentsScreen';
export { PaymentDetailScreen as PaymentDetail } from '@/features/payments/PaymentDetailScreen';

// Messages
export { NotificationsScreen as Notifications } from '@/features/messages/NotificationsScreen';
export { SmsLogScreen as SmsLog } from '@/features/messages/SmsLogScreen';
export { ReminderSettingsScreen as ReminderSettings } from '@/features/reminders/ReminderSettingsScreen';

// Card payment
export { CardPaymentScreen as CardPayment } from '@/features/payments/card/CardPaymentScreen';
export { CardResultScreen as CardResult } from '@/features/payments/card/CardResultScreen';

// Documents
export { DocumentLogScreen as DocumentLog } from '@/features/documents/DocumentLogScreen';
export { DocumentViewerScreen as DocumentViewer } from '@/features/documents/DocumentViewerScreen';

// Students
export { ParentEditorScreen as ParentEditor } from '@/features/students/parents/ParentEditorScreen';
export { StudentEditorScreen as StudentEditor } from '@/features/students/StudentEditorScreen';
export { StudentFileScreen as StudentFile } from '@/features/students/StudentFileScreen';
export { StudentLeavingScreen as StudentLeaving } from '@/features/students/StudentLeavingScreen';
export { StudentsScreen as Students } from '@/features/students/StudentsScreen';

// Institution
export { InstitutionDetailsScreen as InstitutionDetails } from '@/features/institution/InstitutionDetailsScreen';
export { InstitutionSetupScreen as InstitutionSetup } from '@/features/institution/InstitutionSetupScreen';
export { MoreScreen as More } from '@/features/institution/MoreScreen';
export { SettingsScreen as Settings } from '@/features/institution/SettingsScreen';
export { BranchEditorScreen as BranchEditor } from '@/features/institution/staff/BranchEditorScreen';
export { ManagerEditorScreen as ManagerEditor } from '@/features/institution/staff/ManagerEditorScreen';
export { StaffAndBranchesScreen as StaffAndBranches } from '@/features/institution/staff/StaffAndBranchesScreen';
export { TeacherDetailScreen as TeacherDetail } from '@/features/institution/staff/TeacherDetailScreen';
export { TeacherEditorScreen as TeacherEditor } from '@/features/institution/staff/TeacherEditorScreen';
