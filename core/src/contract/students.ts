import { z } from 'zod';
import { defineEndpoints, defineRefusals, ROLES, STAFF, STAFF_AND_TEACHER } from './endpoint';
import {
  clearable,
  count,
  flag,
  id,
  ids,
  kurus,
  localDate,
  moment,
  name,
  nothing,
  pageFields,
  pageOf,
  phone,
  searchText,
} from './fields';

export const student = z.object({
  id,
  institutionId: id,
  branchId: id,
  branchName: z.string(),
  name: z.string(),
  birthDate: localDate.nullable(),
  active: z.boolean(),
  /** Staff only. */
  kvkkConsentAt: moment.nullable().optional(),
  /** The unpaid part of overdue charges. Not given to teachers. */
  overdueKurus: kurus.optional(),
});
export type Student = z.infer<typeof student>;

export const parent = z.object({
  id,
  institutionId: id,
  name: z.string(),
  phone: z.string().nullable(),
  /** Only the children that the caller may see. */
  studentIds: z.array(id),
  smsOptIn: z.boolean(),
  /** False for teachers, and for a manager when a child of this parent is in another branch. */
  editable: z.boolean(),
});
export type Parent = z.infer<typeof parent>;

export const leavingSummary = z.object({
  lessonsRemoved: count,
  groupsLeft: z.array(z.string()),
  plansEnded: count,
  makeupsClosed: count,
  /** Unpaid, and owed whatever is chosen for the instalments. */
  arrearsKurus: kurus,
  /** Includes instalments that were paid in advance. */
  instalmentsNotDue: count,
  /** The unpaid part of those instalments. */
  instalmentsNotDueKurus: kurus,
});
export type LeavingSummary = z.infer<typeof leavingSummary>;

const studentFields = z.object({ name, branchId: id, birthDate: clearable(localDate) });
const parentFields = z.object({ name, phone: clearable(phone), smsOptIn: z.boolean() });

export const studentEndpoints = defineEndpoints({
  listStudents: {
    method: 'GET',
    path: '/students',
    summary: 'Students by name; `active=false` lists those who have left',
    access: ROLES,
    input: z.object({
      q: searchText.optional(),
      branchId: id.optional(),
      active: flag.default(true),
      ...pageFields,
    }),
    answer: pageOf(student).extend({ total: count }),
  },
  createStudent: {
    method: 'POST',
    path: '/students',
    summary: 'Enrol a student',
    access: STAFF,
    creates: true,
    input: studentFields,
    answer: student,
  },
  getStudent: {
    method: 'GET',
    path: '/students/:id',
    summary: 'One student',
    access: ROLES,
    input: z.object({ id }),
    answer: student,
  },
  updateStudent: {
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Change a student; `active: true` brings back one who left',
    access: STAFF,
    input: studentFields.partial().extend({ id, active: z.literal(true).optional() }),
    answer: student,
  },
  previewLeaving: {
    method: 'GET',
    path: '/students/:id/leaving',
    summary: 'What would happen if the student left today',
    access: STAFF,
    input: z.object({ id }),
    answer: leavingSummary,
  },
  letStudentLeave: {
    method: 'POST',
    path: '/students/:id/leaving',
    summary: 'Remove future lessons, free seats, end plans and close open make-ups',
    access: STAFF,
    input: z.object({ id, instalmentsNotDue: z.enum(['void', 'keep']) }),
    answer: student,
  },
  deleteStudent: {
    method: 'DELETE',
    path: '/students/:id',
    summary: 'Let a student leave, then erase their documents and personal details',
    access: STAFF,
    input: z.object({ id, instalmentsNotDue: z.enum(['void', 'keep']).default('keep') }),
    answer: nothing,
  },
  listParents: {
    method: 'GET',
    path: '/parents',
    summary: 'A student’s parents',
    access: STAFF_AND_TEACHER,
    input: z.object({ studentId: id, ...pageFields }),
    answer: pageOf(parent),
  },
  createParent: {
    method: 'POST',
    path: '/parents',
    summary: 'Add a parent. A known phone is linked only with `linkKnownPhone`',
    access: STAFF,
    creates: true,
    input: parentFields.extend({
      studentIds: ids(20).min(1),
      linkKnownPhone: z.boolean().default(false),
    }),
    answer: parent,
  },
  updateParent: {
    method: 'PATCH',
    path: '/parents/:id',
    summary: 'Change a parent',
    access: STAFF,
    input: parentFields.partial().extend({ id }),
    answer: parent,
  },
  unlinkParent: {
    method: 'DELETE',
    path: '/parents/:id/students/:studentId',
    summary: 'Unlink a parent from a child; one with no child left is erased',
    access: STAFF,
    input: z.object({ id, studentId: id }),
    answer: nothing,
  },
});

export const studentRefusals = defineRefusals({
  born_in_future: {
    status: 400,
    en: 'A birth date cannot be in the future.',
    tr: 'Doğum tarihi gelecekte olamaz.',
  },
  student_left: {
    status: 409,
    en: 'This student has left. Enrol them again first.',
    tr: 'Bu öğrenci ayrılmış. Önce kaydını yeniden açın.',
  },
  phone_known: {
    status: 409,
    en: 'This phone belongs to another parent: {{parentName}}.',
    tr: 'Bu telefon başka bir veliye kayıtlı: {{parentName}}.',
  },
  parent_in_other_branch: {
    status: 403,
    en: 'This parent has a child in another branch, so only the owner can do this.',
    tr: 'Bu velinin başka bir şubede çocuğu var. Bu işlemi yalnızca kurum sahibi yapabilir.',
  },
});
