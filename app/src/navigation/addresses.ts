import {
  FAMILY,
  OWNER,
  ROLES,
  STAFF,
  STAFF_AND_FAMILY,
  STAFF_AND_TEACHER,
  type Role,
} from '@kursiva/core/contract/endpoint';
import type { RouteName, StudentFileRoutes } from './routes';

/** A member in a role, a user with no membership, or nobody. */
export type Visitor = Role | 'newcomer' | 'signedOut';

interface Address {
  path: string;
  visitors: readonly Visitor[];
  /** Reads the parameters that are not text back from a URL. */
  parse?: Record<string, (text: string) => unknown>;
  screens?: Record<keyof StudentFileRoutes, string>;
}

const SIGNED_IN = [...ROLES, 'newcomer'] as const;

const list = (text: string) => text.split(',').filter(Boolean);
const flag = (text: string) => text === 'true';

/** Each screen's URL, and who has it. The server decides what they may read there. */
export const ADDRESSES: Record<RouteName, Address> = {
  SignIn: { path: '', visitors: ['signedOut'] },
  NoMembership: { path: '', visitors: ['newcomer'] },
  Invite: { path: 'invite/:code?', visitors: [...SIGNED_IN, 'signedOut'] },
  InstitutionSetup: { path: 'setup', visitors: SIGNED_IN },
  Account: { path: 'account', visitors: SIGNED_IN },

  Dashboard: { path: '', visitors: STAFF },
  TeacherHome: { path: '', visitors: ['teacher'] },
  ParentHome: { path: '', visitors: ['parent'] },
  StudentHome: { path: '', visitors: ['student'] },
  FamilyLessons: { path: 'lessons', visitors: FAMILY },
  Reports: { path: 'reports', visitors: STAFF },

  Calendar: { path: 'calendar', visitors: STAFF_AND_TEACHER },
  LessonEditor: {
    path: 'lessons/edit',
    visitors: STAFF,
    parse: { durationMin: Number, makeupItemIds: list, extend: flag },
  },

  LessonDetail: { path: 'lessons/:lessonId', visitors: ROLES },
  MakeupPool: { path: 'makeups', visitors: ROLES, parse: { proposedOnly: flag } },
  UnmarkedLessons: { path: 'lessons/unmarked', visitors: STAFF_AND_TEACHER },

  Groups: { path: 'groups', visitors: STAFF },
  GroupDetail: { path: 'groups/:groupId', visitors: STAFF },
  GroupEditor: { path: 'groups/edit', visitors: STAFF },
  ClosedDays: { path: 'closed-days', visitors: STAFF },
  ClosedDayEditor: { path: 'closed-days/edit', visitors: STAFF },
  Holidays: { path: 'closed-days/holidays', visitors: OWNER },
  TeacherAway: { path: 'teachers/:teacherId/away', visitors: STAFF, parse: { handover: flag } },

  Collections: { path: 'collections', visitors: STAFF },
  FamilyPayments: { path: 'payments', visitors: FAMILY },
  PlanEditor: { path: 'students/:studentId/plans/new', visitors: STAFF },
  ChargeDetail: { path: 'charges/:chargeId', visitors: STAFF_AND_FAMILY },
  LessonCharges: { path: 'charges/lessons/:planId/:dueDate', visitors: STAFF_AND_FAMILY },
  Credits: { path: 'collections/credit', visitors: STAFF },
  PaymentDetail: { path: 'payments/:paymentId', visitors: STAFF_AND_FAMILY },
  PlanDetail: { path: 'students/:studentId/plans/:planId', visitors: STAFF },
  Statement: { path: 'statements/:studentId', visitors: STAFF_AND_FAMILY },
  NotPriced: { path: 'collections/not-priced', visitors: STAFF },
  Receivables: { path: 'collections/receivables', visitors: STAFF },
  DayPayments: { path: 'collections/day', visitors: STAFF },

  ReminderSettings: { path: 'settings/reminders', visitors: STAFF },
  SmsLog: { path: 'settings/sms', visitors: STAFF },
  Notifications: { path: 'notifications', visitors: ROLES },

  CardPayment: { path: 'pay', visitors: ['parent'], parse: { chargeIds: list } },
  CardResult: { path: 'pay/:paymentId', visitors: ['parent'] },

  DocumentViewer: { path: 'documents/:documentId', visitors: STAFF },
  DocumentLog: { path: 'students/:studentId/document-log', visitors: STAFF },

  Students: { path: 'students', visitors: STAFF_AND_TEACHER },
  StudentFile: {
    path: 'students/:studentId',
    visitors: STAFF_AND_TEACHER,
    screens: {
      StudentLessons: 'lessons',
      StudentAttendance: 'attendance',
      StudentParents: 'parents',
      StudentPlan: 'plan',
      StudentDocuments: 'documents',
      StudentConsent: 'consent',
    },
  },
  StudentEditor: { path: 'students/edit', visitors: STAFF },
  StudentLeaving: { path: 'students/:studentId/leave', visitors: STAFF, parse: { erase: flag } },
  ParentEditor: { path: 'students/:studentId/parents/edit', visitors: STAFF },

  More: { path: 'more', visitors: STAFF },
  Settings: { path: 'settings', visitors: STAFF },
  InstitutionDetails: { path: 'settings/institution', visitors: OWNER },
  StaffAndBranches: { path: 'staff', visitors: STAFF },
  BranchEditor: { path: 'branches/edit', visitors: OWNER },
  TeacherDetail: { path: 'teachers/:teacherId', visitors: STAFF },
  TeacherEditor: { path: 'teachers/edit', visitors: OWNER },
  ManagerEditor: { path: 'managers/edit', visitors: OWNER },
};
