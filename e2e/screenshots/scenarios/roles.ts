import type { DemoIds } from '../demoIds';
import { defineScenario, tapEach } from '../scenario';

/** The screens that differ from the owner's. */
export const listManagerScenarios = (ids: DemoIds) => [
  defineScenario('dashboard', 'Dashboard'),
  defineScenario('students', 'Students'),
  defineScenario('settings', 'Settings'),
  defineScenario('reminders', 'ReminderSettings'),
  defineScenario('staff', 'StaffAndBranches'),
  defineScenario('staff-teacher', 'TeacherDetail', { teacherId: ids.groupTeacher }),
];

export const listTeacherScenarios = (ids: DemoIds) => [
  defineScenario('home', 'TeacherHome'),
  defineScenario('calendar', 'Calendar'),
  defineScenario('lesson', 'LessonDetail', { lessonId: ids.upcomingLesson }),
  defineScenario('lesson-cancelled', 'LessonDetail', { lessonId: ids.cancelledLesson }),
  defineScenario('students', 'Students'),
  defineScenario('file', 'StudentFile', { studentId: ids.child, screen: 'StudentLessons' }),
  defineScenario('makeups', 'MakeupPool'),
  defineScenario('propose', 'MakeupPool', {}, tapEach('makeups.change')),
  defineScenario('account', 'Account'),
];

export const listParentScenarios = (ids: DemoIds) => [
  defineScenario('home', 'ParentHome'),
  defineScenario('lessons', 'FamilyLessons'),
  defineScenario('lessons-past', 'FamilyLessons', { when: 'past' }),
  defineScenario('lesson', 'LessonDetail', { lessonId: ids.doneLesson }),
  defineScenario('makeups', 'MakeupPool'),
  defineScenario('payments', 'FamilyPayments'),
  defineScenario(
    'payments-history',
    'FamilyPayments',
    {},
    tapEach('charges.familyPayments.history'),
  ),
  defineScenario('charge', 'ChargeDetail', { chargeId: ids.overdueCharge }),
  defineScenario('payment', 'PaymentDetail', { paymentId: ids.cardPayment }),
  defineScenario('statement', 'Statement', { studentId: ids.child }),
  defineScenario('card', 'CardPayment'),
  defineScenario('card-success', 'CardResult', { paymentId: ids.cardPayment }),
  defineScenario('card-failed', 'CardResult', { paymentId: ids.failedCardPayment }),
  defineScenario('notifications', 'Notifications'),
];

export const listStudentRoleScenarios = (ids: DemoIds) => [
  defineScenario('home', 'StudentHome'),
  defineScenario('lessons', 'FamilyLessons'),
  defineScenario('lesson-cancelled', 'LessonDetail', { lessonId: ids.cancelledLesson }),
  defineScenario('payments', 'FamilyPayments'),
];
