import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { searchKey } from '../rules/searchKey';
import { defineEndpoints, defineRefusals, OWNER, STAFF, STAFF_AND_TEACHER } from './endpoint';
import {
  clearable,
  flag,
  id,
  ids,
  language,
  localTime,
  name,
  pageFields,
  pageOf,
  phone,
} from './fields';
import { institution, membership } from './membership';

export const DEFAULT_TIMEZONE = 'Europe/Istanbul';
export const DEFAULT_HOURS = { opensAt: '09:00', closesAt: '21:00' } as const;

export const branch = z.object({
  id,
  institutionId: id,
  name: z.string(),
  rooms: z.array(z.string()),
  opensAt: localTime,
  closesAt: localTime,
});
export type Branch = z.infer<typeof branch>;

export const teacher = z.object({
  id,
  institutionId: id,
  name: z.string(),
  phone: z.string().nullable(),
  branchIds: z.array(id),
  active: z.boolean(),
});
export type Teacher = z.infer<typeof teacher>;

const rooms = z
  .array(name)
  .max(LIMITS.roomsPerBranch)
  .refine((names) => new Set(names.map(searchKey)).size === names.length, 'room_name_repeated');

const teacherFields = z.object({ name, phone: clearable(phone), branchIds: ids().min(1) });

export const institutionEndpoints = defineEndpoints({
  createInstitution: {
    method: 'POST',
    path: '/institutions',
    summary: 'Set up an institution with its first branch, and start its trial',
    access: 'user',
    creates: true,
    input: z.object({
      name,
      branchName: name,
      timezone: name.default(DEFAULT_TIMEZONE),
      ownerName: clearable(name),
    }),
    answer: z.object({ institution, branch, membership }),
  },
  updateInstitution: {
    method: 'PATCH',
    path: '/institution',
    summary: 'Change the institution’s name or the language of its SMS',
    access: OWNER,
    input: z.object({ name: name.optional(), language: language.optional() }),
    answer: institution,
  },
  listBranches: {
    method: 'GET',
    path: '/branches',
    summary: 'The caller’s branches with their rooms',
    access: STAFF_AND_TEACHER,
    input: z.object(pageFields),
    answer: pageOf(branch),
  },
  createBranch: {
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    access: OWNER,
    creates: true,
    input: z.object({
      name,
      rooms: rooms.default([]),
      opensAt: localTime.default(DEFAULT_HOURS.opensAt),
      closesAt: localTime.default(DEFAULT_HOURS.closesAt),
    }),
    answer: branch,
  },
  updateBranch: {
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Change a branch. `rooms` is the whole new list; a renamed room keeps its lessons',
    access: OWNER,
    input: z.object({
      id,
      name: name.optional(),
      rooms: rooms.optional(),
      renamedRooms: z
        .array(z.object({ from: name, to: name }))
        .max(LIMITS.roomsPerBranch)
        .default([]),
      opensAt: localTime.optional(),
      closesAt: localTime.optional(),
    }),
    answer: branch,
  },
  listTeachers: {
    method: 'GET',
    path: '/teachers',
    summary: 'Teachers by name',
    access: STAFF,
    input: z.object({ branchId: id.optional(), active: flag.optional(), ...pageFields }),
    answer: pageOf(teacher),
  },
  getTeacher: {
    method: 'GET',
    path: '/teachers/:id',
    summary: 'One teacher',
    access: STAFF,
    input: z.object({ id }),
    answer: teacher,
  },
  createTeacher: {
    method: 'POST',
    path: '/teachers',
    summary: 'Add a teacher',
    access: OWNER,
    creates: true,
    input: teacherFields,
    answer: teacher,
  },
  updateTeacher: {
    method: 'PATCH',
    path: '/teachers/:id',
    summary: 'Change, deactivate or reactivate a teacher',
    access: OWNER,
    input: teacherFields.partial().extend({ id, active: z.boolean().optional() }),
    answer: teacher,
  },
});

export const institutionRefusals = defineRefusals({
  unknown_timezone: {
    status: 400,
    en: 'Choose a time zone such as Europe/Istanbul.',
    tr: 'Europe/Istanbul gibi bir saat dilimi seçin.',
  },
  room_name_repeated: {
    status: 400,
    en: 'Two rooms have the same name.',
    tr: 'İki dersliğin adı aynı.',
  },
  branch_name_taken: {
    status: 409,
    en: 'Another branch has this name.',
    tr: 'Bu adda başka bir şube var.',
  },
  room_in_use: {
    status: 409,
    en: 'Lessons still planned in {{room}}: {{lessons}}. Move them before you remove the room.',
    tr: '{{room}} dersliğinde planlı {{lessons}} ders var. Dersliği kaldırmadan önce bu dersleri taşıyın.',
  },
  teacher_has_work: {
    status: 409,
    en: 'Hand over this teacher’s work first. Future lessons: {{lessons}}. Groups: {{groups}}.',
    tr: 'Önce bu öğretmenin ders ve gruplarını devredin. Planlı ders: {{lessons}}. Grup: {{groups}}.',
  },
});
