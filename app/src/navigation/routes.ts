import type { LocalDate, LocalDateTime, LocalMonth } from '@kursiva/core/rules/dates';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StudentFileRoutes = {
  StudentLessons: undefined;
  StudentAttendance: undefined;
  StudentParents: undefined;
  StudentPlan: undefined;
  StudentDocuments: undefined;
  StudentConsent: undefined;
};

/** Every screen with its parameters. Any of them, a tab too, is opened by `navigate(name)`. */
export type Routes = {
  SignIn: undefined;
  Invite: { code?: string } | undefined;
  NoMembership: undefined;
  InstitutionSetup: undefined;
  Account: undefined;

  Dashboard: undefined;
  TeacherHome: undefined;
  ParentHome: undefined;
  StudentHome: undefined;
  FamilyLessons: { studentId?: string; when?: 'upcoming' | 'past' } | undefined;
  Reports: undefined;

  Calendar:
    | {
        date?: LocalDate;
        /** Scrolled into view. */
        lessonId?: string;
        teacherId?: string;
        room?: string;
        roomBranchId?: string;
      }
    | undefined;
  LessonEditor:
    | {
        branchId?: string;
        teacherId?: string;
        studentId?: string;
        groupId?: string;
        room?: string;
        start?: LocalDateTime;
        /** The day to start on, where no time was tapped. */
        date?: LocalDate;
        /** Books a make-up of this lost lesson: for these of its items, or all the open ones. */
        makeupOf?: string;
        makeupItemIds?: string[];
        /** Reschedules this lesson or, with `extend`, extends its series. */
        lessonId?: string;
        extend?: boolean;
      }
    | undefined;

  LessonDetail: { lessonId: string };
  MakeupPool: { studentId?: string; lessonId?: string; proposedOnly?: boolean } | undefined;
  UnmarkedLessons: undefined;

  Groups: undefined;
  GroupDetail: { groupId: string };
  GroupEditor: { groupId?: string } | undefined;
  ClosedDays: undefined;
  ClosedDayEditor: undefined;
  Holidays: undefined;
  TeacherAway: { teacherId: string; date?: LocalDate; handover?: boolean };

  Collections: { status?: string } | undefined;
  FamilyPayments: { studentId?: string } | undefined;
  PlanEditor: { studentId: string; groupId?: string };
  ChargeDetail: { chargeId: string };
  LessonCharges: { planId: string; dueDate: LocalDate };
  Credits: undefined;
  PaymentDetail: { paymentId: string };
  PlanDetail: { studentId: string; planId: string };
  Statement: { studentId: string };
  NotPriced: { studentId?: string; pricing?: 'unpriced' | 'free' } | undefined;
  Receivables: { month?: LocalMonth } | undefined;
  DayPayments: { date?: LocalDate } | undefined;

  ReminderSettings: undefined;
  SmsLog: undefined;
  Notifications: undefined;

  CardPayment: { studentId?: string; chargeIds?: string[] } | undefined;
  CardResult: { paymentId: string };

  DocumentViewer: { documentId: string };
  DocumentLog: { studentId: string; documentId?: string };

  Students: undefined;
  StudentFile: { studentId: string } & Partial<NavigatorScreenParams<StudentFileRoutes>>;
  StudentEditor: { studentId?: string } | undefined;
  StudentLeaving: { studentId: string; erase?: boolean };
  ParentEditor: { studentId: string; parentId?: string };

  More: undefined;
  Settings: undefined;
  InstitutionDetails: undefined;
  StaffAndBranches: { section?: 'branches' | 'teachers' | 'managers' } | undefined;
  BranchEditor: { branchId?: string } | undefined;
  TeacherDetail: { teacherId: string };
  TeacherEditor: { teacherId?: string } | undefined;
  ManagerEditor: { invitationId?: string } | undefined;
};

export type RouteName = keyof Routes;

/** The stack holds the role's tabs, and every other screen above them. */
export type StackRoutes = Routes & { Tabs: { screen: string; params?: object } | undefined };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackRoutes, Name>;
