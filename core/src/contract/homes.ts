import { z } from 'zod';
import { balance, collectionLine } from './charges';
import { defineEndpoints, STAFF } from './endpoint';
import { count, id, kurus, localDate, nothing } from './fields';
import { attendanceSummary, lesson } from './lessonRecords';

/** Counting stops here, and the app writes "99+". */
export const MOST_UNMARKED_COUNTED = 100;

const person = z.object({ id, name: z.string() });

export const FIRST_STEPS = ['rooms', 'teacher', 'student', 'lesson'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

export const dashboard = z.object({
  unreadCount: count,
  today: localDate,
  /** This month's, as in Collections. */
  collectedKurus: kurus,
  expectedKurus: kurus,
  overdueKurus: kurus,
  overdueStudents: count,
  pool: z.object({ open: count, oldestDays: count.nullable(), proposals: count }),
  studentCount: count,
  unmarkedCount: count,
  /** Without cancelled ones. Of a long day, `items` are those around the present hour. */
  lessonsToday: z.object({ total: count, items: z.array(lesson) }),
  /** The steps that an owner has taken, until the institution has a lesson. */
  firstSteps: z.array(z.enum(FIRST_STEPS)).nullable(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const teacherHome = z.object({
  unreadCount: count,
  /** From Monday until a week from today, so that a phone has them offline. */
  lessons: z.array(lesson),
  /** `items` are the latest of them. */
  unmarked: z.object({ total: count, items: z.array(lesson) }),
  /** Lost lessons with an open item, by whether a time has been proposed. */
  makeups: z.object({ toPropose: count, proposed: count }),
  /** By name, the first of those whom the teacher sees within a month of today or has in a group. */
  students: z.array(person),
});
export type TeacherHome = z.infer<typeof teacherHome>;

export const studentOverview = person.extend({
  balance,
  upcoming: z.array(lesson),
  attendance: attendanceSummary,
  makeups: z.object({ open: count, scheduled: count }),
});
export type StudentOverview = z.infer<typeof studentOverview>;

export const homeEndpoints = defineEndpoints({
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: 'The staff’s home: this month’s money, the make-up pool and today’s lessons',
    access: STAFF,
    input: z.object({ branchId: id.optional() }),
    answer: dashboard,
  },
  getTeacherHome: {
    method: 'GET',
    path: '/home/teacher',
    summary: 'A teacher’s home: the week with its rosters, and what waits for them',
    access: ['teacher'],
    input: nothing,
    answer: teacherHome,
  },
  getParentHome: {
    method: 'GET',
    path: '/home/parent',
    summary: 'A parent’s home: each child’s balance, upcoming lessons, attendance and make-ups',
    access: ['parent'],
    input: nothing,
    answer: z.object({ unreadCount: count, children: z.array(studentOverview) }),
  },
  getStudentHome: {
    method: 'GET',
    path: '/home/student',
    summary: 'A student’s home: their lessons, attendance and earliest unpaid charges',
    access: ['student'],
    input: nothing,
    answer: studentOverview.extend({ unreadCount: count, unpaid: z.array(collectionLine) }),
  },
});
