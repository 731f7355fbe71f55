import { contract, type EndpointName } from '@kursiva/core/contract';
import type { ActorName } from './fixture/actors';

type ActorList = [ActorName, ...ActorName[]];

const OWNER: ActorList = ['owner'];
const STAFF: ActorList = ['owner', 'manager'];
const STAFF_AND_TEACHER: ActorList = [...STAFF, 'teacher'];
const STAFF_AND_FAMILY: ActorList = [...STAFF, 'parent', 'student'];
const MEMBERS: ActorList = [...STAFF_AND_FAMILY, 'teacher'];
const SIGNED_IN: ActorList = [...MEMBERS, 'nonMember'];
export const ALL_ACTORS: ActorList = [...SIGNED_IN, 'anonymous'];

/** The expected permissions. Never derive them from the contract's `access`, which they verify. */
export const ALLOWED_ACTORS: Record<EndpointName, ActorList> = {
  getHealth: ALL_ACTORS,
  requestCode: ALL_ACTORS,
  verifyCode: ALL_ACTORS,

  // The caller's account, and the two endpoints that create a membership.
  requestConfirmation: SIGNED_IN,
  confirmSignIn: SIGNED_IN,
  signOut: SIGNED_IN,
  getAccount: SIGNED_IN,
  updateAccount: SIGNED_IN,
  deleteAccount: SIGNED_IN,
  withdrawAccountDeletion: SIGNED_IN,
  acceptInvitation: SIGNED_IN,
  createInstitution: SIGNED_IN,

  // The owner sets up the institution, its branches and its staff.
  updateInstitution: OWNER,
  createBranch: OWNER,
  updateBranch: OWNER,
  createTeacher: OWNER,
  updateTeacher: OWNER,
  assignManagerBranches: OWNER,
  listHolidays: OWNER,
  updateReminderSettings: OWNER,

  // Each role has its own home.
  getDashboard: STAFF,
  getTeacherHome: ['teacher'],
  getParentHome: ['parent'],
  getStudentHome: ['student'],

  // Every member follows their own students, lessons and notifications.
  listStudents: MEMBERS,
  getStudent: MEMBERS,
  listLessons: MEMBERS,
  getLesson: MEMBERS,
  listStudentLessons: MEMBERS,
  listStudentAttendance: MEMBERS,
  listMakeups: MEMBERS,
  listClosedDays: MEMBERS,
  listNotifications: MEMBERS,
  getUnreadCount: MEMBERS,
  markNotificationsRead: MEMBERS,

  // A teacher marks and cancels their lessons, proposes make-ups and reads their students' files.
  listBranches: STAFF_AND_TEACHER,
  listParents: STAFF_AND_TEACHER,
  markAttendance: STAFF_AND_TEACHER,
  listUnmarkedLessons: STAFF_AND_TEACHER,
  cancelLesson: STAFF_AND_TEACHER,
  listMakeupPool: STAFF_AND_TEACHER,
  findMakeupSlots: STAFF_AND_TEACHER,
  declineProposal: STAFF_AND_TEACHER,
  proposeMakeup: ['teacher'],

  // A family reads its own money, and a parent pays by card.
  listPlans: STAFF_AND_FAMILY,
  listCharges: STAFF_AND_FAMILY,
  listCollections: STAFF_AND_FAMILY,
  getCharge: STAFF_AND_FAMILY,
  getBalance: STAFF_AND_FAMILY,
  getStatement: STAFF_AND_FAMILY,
  getPayment: STAFF_AND_FAMILY,
  listPayments: STAFF_AND_FAMILY,
  getCardOptions: ['parent'],
  startCardPayment: ['parent'],

  // Staff enrol and invite.
  listTeachers: STAFF,
  getTeacher: STAFF,
  createStudent: STAFF,
  updateStudent: STAFF,
  previewLeaving: STAFF,
  letStudentLeave: STAFF,
  deleteStudent: STAFF,
  createParent: STAFF,
  updateParent: STAFF,
  unlinkParent: STAFF,
  listInvitations: STAFF,
  createInvitation: STAFF,
  resendInvitation: STAFF,
  revokeInvitation: STAFF,

  // Staff plan.
  listGroups: STAFF,
  getGroup: STAFF,
  createGroup: STAFF,
  updateGroup: STAFF,
  removeGroup: STAFF,
  addGroupMember: STAFF,
  removeGroupMember: STAFF,
  previewHandover: STAFF,
  handOver: STAFF,
  createLessons: STAFF,
  checkLessons: STAFF,
  findFreeSlots: STAFF,
  rescheduleLesson: STAFF,
  checkReschedule: STAFF,
  findRescheduleSlots: STAFF,
  extendSeries: STAFF,
  checkExtension: STAFF,
  removeLesson: STAFF,
  restoreLesson: STAFF,
  grantMakeup: STAFF,
  closeMakeups: STAFF,
  reopenMakeups: STAFF,
  approveProposal: STAFF,
  previewClosedDays: STAFF,
  createClosedDays: STAFF,
  previewReopening: STAFF,
  removeClosedDay: STAFF,
  previewAbsence: STAFF,
  createAbsence: STAFF,
  listAbsences: STAFF,
  removeAbsence: STAFF,

  // Staff price, collect, remind and report.
  previewPlan: STAFF,
  createPlan: STAFF,
  updatePlan: STAFF,
  endPlan: STAFF,
  resumePlan: STAFF,
  removePlan: STAFF,
  listLessonPricing: STAFF,
  priceLessons: STAFF,
  createCharge: STAFF,
  voidCharge: STAFF,
  getCollectionsSummary: STAFF,
  getReceivables: STAFF,
  createPayment: STAFF,
  getDayTotals: STAFF,
  reversePayment: STAFF,
  listCredits: STAFF,
  spendCredit: STAFF,
  createPayBack: STAFF,
  listPayBacks: STAFF,
  undoPayBack: STAFF,
  sendReminder: STAFF,
  getReminderSettings: STAFF,
  listSms: STAFF,
  getReport: STAFF,
  exportReport: STAFF,
  exportCharges: STAFF,
  exportPayments: STAFF,

  // Consent and documents are for staff alone.
  getConsent: STAFF,
  recordConsent: STAFF,
  withdrawConsent: STAFF,
  listDocuments: STAFF,
  uploadDocument: STAFF,
  listArchiveEvents: STAFF,
  getDocument: STAFF,
  getDocumentFile: STAFF,
  deleteDocument: STAFF,
};

export const ENDPOINTS = Object.keys(contract) as EndpointName[];

export const MEMBER_ENDPOINTS = ENDPOINTS.filter(
  (endpoint) => !ALLOWED_ACTORS[endpoint]?.includes('nonMember'),
);
