import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { defineEndpoints, defineRefusals, STAFF } from './endpoint';
import {
  count,
  flag,
  id,
  localDate,
  moment,
  name,
  nothing,
  pageFields,
  pageOf,
  reason,
} from './fields';
import { plan } from './plans';
import { coverChoices, coverPreview, coverResult } from './teacherAway';

export const group = z.object({
  id,
  branchId: id,
  name: z.string(),
  teacherId: id,
  teacherName: z.string(),
  capacity: z.int(),
  memberIds: z.array(id),
  nextLessonAt: moment.nullable(),
});
export type Group = z.infer<typeof group>;

const member = z.object({
  id,
  name: z.string(),
  /** False for a student of a branch that is not the manager's, whose file and plan are closed to them. */
  inScope: z.boolean(),
  /** The member's live plan for this group. */
  plan: plan
    .pick({ id: true, type: true, amountKurus: true, packageSize: true, instalments: true })
    .nullable(),
});
export type GroupMember = z.infer<typeof member>;

/** What is still to come of one series, or a single lesson, told by its next lesson. */
const scheduleEntry = z.object({
  lessonId: id,
  start: moment,
  lastStart: moment,
  lessons: count,
  durationMin: z.int(),
  room: z.string().nullable(),
  teacherName: z.string(),
  isMakeup: z.boolean(),
});
export type GroupScheduleEntry = z.infer<typeof scheduleEntry>;

const groupDetail = group.extend({ members: z.array(member), schedule: z.array(scheduleEntry) });
export type GroupDetail = z.infer<typeof groupDetail>;

const groupFields = z.object({
  name,
  branchId: id,
  teacherId: id,
  capacity: z.int().min(1).max(LIMITS.groupSize),
});

/** Lessons are handed over from `from` on; without it, from now. */
const handoverStart = z.object({ id, from: localDate.optional() });

export const groupEndpoints = defineEndpoints({
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'Groups by name',
    access: STAFF,
    input: z.object({
      branchId: id.optional(),
      teacherId: id.optional(),
      studentId: id.optional(),
      ...pageFields,
    }),
    answer: pageOf(group),
  },
  getGroup: {
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group with its members, their plans and its coming lessons',
    access: STAFF,
    input: z.object({ id }),
    answer: groupDetail,
  },
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Add a group',
    access: STAFF,
    creates: true,
    input: groupFields,
    answer: group,
  },
  updateGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary:
      'Change a group. A new teacher takes its future lessons, unless `moveLessons` is false',
    access: STAFF,
    input: groupFields.partial().extend({ id, moveLessons: z.boolean().default(true) }),
    answer: group,
  },
  removeGroup: {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Remove a group: its members leave and its future lessons go. Its history stays',
    access: STAFF,
    input: z.object({ id }),
    answer: nothing,
  },
  addGroupMember: {
    method: 'POST',
    path: '/groups/:id/members',
    summary: 'Give a student a seat, and a place in the group’s future lessons',
    access: STAFF,
    creates: true,
    input: z.object({ id, studentId: id }),
    answer: group,
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:studentId',
    summary: 'Free a member’s seat and future places, and end their plan for the group',
    access: STAFF,
    input: z.object({ id, studentId: id, voidInstalmentsNotDue: flag.default(false) }),
    answer: group,
  },
  previewHandover: {
    method: 'GET',
    path: '/teachers/:id/handover',
    summary: 'A leaving teacher’s future lessons and groups, with the colleagues who are free',
    access: STAFF,
    input: handoverStart,
    answer: coverPreview.extend({ groups: z.array(group) }),
  },
  handOver: {
    method: 'POST',
    path: '/teachers/:id/handover',
    summary: 'Give each of a teacher’s groups and future lessons to a colleague, or to the pool',
    access: STAFF,
    input: handoverStart.extend({
      reason,
      choices: coverChoices.default([]),
      groups: z
        .array(z.object({ groupId: id, teacherId: id }))
        .max(LIMITS.largestPage)
        .default([]),
    }),
    answer: coverResult.extend({ groups: count, canDeactivate: z.boolean() }),
  },
});

export const groupRefusals = defineRefusals({
  group_full: {
    status: 409,
    en: 'This group is full: its capacity is {{capacity}}. Raise the capacity or free a seat first.',
    tr: 'Kontenjan dolu: bu grup {{capacity}} kişilik. Önce kontenjanı artırın veya bir yer boşaltın.',
  },
  capacity_below_members: {
    status: 409,
    en: 'The group has {{members}} members, so its capacity cannot be lower.',
    tr: 'Grupta {{members}} öğrenci var; kontenjan bundan az olamaz.',
  },
  already_in_group: {
    status: 409,
    en: 'This student is already in the group.',
    tr: 'Bu öğrenci zaten grupta.',
  },
  group_has_lessons: {
    status: 409,
    en: 'The group has future lessons at its present branch. Remove them before you move it.',
    tr: 'Grubun şimdiki şubesinde planlı dersleri var. Taşımadan önce bu dersleri kaldırın.',
  },
  successor_is_same_teacher: {
    status: 400,
    en: 'Choose another teacher to take over the group.',
    tr: 'Grubu devralması için başka bir öğretmen seçin.',
  },
  group_has_makeups: {
    status: 409,
    en: 'Make-ups still owed for this group’s lessons: {{items}}. Hold or close them first.',
    tr: 'Bu grubun tamamlanmamış {{items}} telafisi var. Önce bunları yapın veya kapatın.',
  },
});
