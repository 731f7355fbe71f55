import { fileURLToPath } from 'node:url';
import type { StudentFileRoutes } from '../../../app/src/navigation/routes';
import type { DemoIds } from '../demoIds';
import { defineScenario, tapEach } from '../scenario';

export const SAMPLE_IMAGE_PATH = fileURLToPath(
  new URL('../../../dev/demo/healthReport.png', import.meta.url),
);

/** Chromium's PDF viewer gives no signal when it has rendered a page. */
const PDF_RENDER_MS = 3000;

export function listStudentFileScenarios(ids: DemoIds) {
  const child = { studentId: ids.child };
  const getFileParams = (screen: keyof StudentFileRoutes, studentId = ids.child) => ({
    studentId,
    screen,
  });
  return [
    defineScenario('students', 'Students'),
    defineScenario('students-no-match', 'Students', undefined, (driver) =>
      driver.fill('students.search', 'qq'),
    ),
    defineScenario('student-new', 'StudentEditor', {}, tapEach('common.save')),
    defineScenario('student-discard', 'StudentEditor', child, async (driver) => {
      await driver.fill('common.fullName', 'Çağrı Ali Öztürk');
      await driver.tap('kit.back');
    }),
    defineScenario('file-lessons', 'StudentFile', getFileParams('StudentLessons')),
    defineScenario('file-attendance', 'StudentFile', getFileParams('StudentAttendance')),
    defineScenario('file-parents', 'StudentFile', getFileParams('StudentParents')),
    defineScenario('file-plan', 'StudentFile', getFileParams('StudentPlan')),
    defineScenario(
      'file-plan-credit',
      'StudentFile',
      getFileParams('StudentPlan', ids.hourlyStudent),
    ),
    defineScenario('file-documents', 'StudentFile', getFileParams('StudentDocuments')),
    defineScenario(
      'file-upload',
      'StudentFile',
      getFileParams('StudentDocuments'),
      async (driver) => {
        const [chooser] = await Promise.all([
          driver.page.waitForEvent('filechooser'),
          driver.tap('documents.chooseFile'),
        ]);
        await chooser.setFiles(SAMPLE_IMAGE_PATH);
        await driver.page.getByRole('dialog').waitFor();
      },
    ),
    defineScenario('file-consent', 'StudentFile', getFileParams('StudentConsent')),
    defineScenario(
      'file-withdraw',
      'StudentFile',
      getFileParams('StudentConsent'),
      tapEach('documents.consent.withdraw'),
    ),
    defineScenario(
      'file-actions',
      'StudentFile',
      getFileParams('StudentLessons'),
      tapEach('common.moreActions'),
    ),
    defineScenario(
      'file-no-parents',
      'StudentFile',
      getFileParams('StudentParents', ids.newStudent),
    ),
    defineScenario(
      'file-invite',
      'StudentFile',
      getFileParams('StudentParents', ids.newStudent),
      tapEach('access.invitation.invite'),
    ),
    defineScenario('file-no-plan', 'StudentFile', getFileParams('StudentPlan', ids.newStudent)),
    defineScenario(
      'file-no-documents',
      'StudentFile',
      getFileParams('StudentDocuments', ids.newStudent),
    ),
    defineScenario(
      'file-record-consent',
      'StudentFile',
      getFileParams('StudentConsent', ids.newStudent),
      tapEach('documents.consent.record'),
    ),
    defineScenario('document-pdf', 'DocumentViewer', { documentId: ids.contract }, (driver) =>
      driver.page.waitForTimeout(PDF_RENDER_MS),
    ),
    defineScenario('document-health', 'DocumentViewer', { documentId: ids.healthReport }),
    defineScenario('document-log', 'DocumentLog', child),
    defineScenario('parent-edit', 'ParentEditor', { ...child, parentId: ids.parent }),
    defineScenario('student-leave', 'StudentLeaving', child),
    defineScenario('student-delete', 'StudentLeaving', { ...child, erase: true }),
  ];
}

export const listInstitutionScenarios = (ids: DemoIds) => [
  defineScenario('more', 'More'),
  defineScenario('settings', 'Settings'),
  defineScenario('institution', 'InstitutionDetails'),
  defineScenario('reminders', 'ReminderSettings'),
  defineScenario('sms-log', 'SmsLog'),
  defineScenario('sms-failed', 'SmsLog', undefined, tapEach('messages.log.statuses.failed')),
  defineScenario('notifications', 'Notifications'),
  defineScenario('staff-teachers', 'StaffAndBranches', { section: 'teachers' }),
  defineScenario('staff-managers', 'StaffAndBranches', { section: 'managers' }),
  defineScenario('staff-branches', 'StaffAndBranches', { section: 'branches' }),
  defineScenario('staff-branch', 'BranchEditor', { branchId: ids.branch }),
  defineScenario('staff-teacher', 'TeacherDetail', { teacherId: ids.teacher }),
  defineScenario('staff-teacher-new', 'TeacherEditor'),
  defineScenario('staff-manager', 'ManagerEditor', { invitationId: ids.managerInvitation }),
  defineScenario('staff-manager-new', 'ManagerEditor'),
  defineScenario('account', 'Account'),
  defineScenario('account-name', 'Account', undefined, tapEach('Selin Aydın')),
  defineScenario('account-sign-out', 'Account', undefined, tapEach('access.signOut')),
  defineScenario('account-delete', 'Account', undefined, tapEach('access.deletion.action')),
];
