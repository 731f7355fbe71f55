import { z } from 'zod';
import { computedDate, count, id, moment } from './fields';

export const MARKS = ['present', 'absent', 'excused'] as const;
export const mark = z.enum(MARKS);
export type Mark = z.infer<typeof mark>;

export const LESSON_STATUSES = ['scheduled', 'done', 'cancelled'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

export const MAKEUP_STATUSES = ['open', 'scheduled', 'closed'] as const;
export type MakeupStatus = (typeof MAKEUP_STATUSES)[number];

export const rosterPlace = z.object({
  studentId: id,
  name: z.string(),
  mark: mark.nullable(),
  /** Counts the changes to the mark. Sent back with a new mark as `seenRevision`. */
  revision: count,
});
export type RosterPlace = z.infer<typeof rosterPlace>;

export const lesson = z.object({
  id,
  branchId: id,
  teacherId: id,
  teacherName: z.string(),
  room: z.string().nullable(),
  studentId: id.nullable(),
  groupId: id.nullable(),
  /** The student's or the group's name; empty for a deleted student. */
  title: z.string(),
  groupCapacity: count.nullable(),
  start: moment,
  durationMin: count,
  seriesId: id.nullable(),
  /** The lost lesson whose items this one serves. */
  makeupOfId: id.nullable(),
  status: z.enum(LESSON_STATUSES),
  cancelReason: z.string().nullable(),
  /** A parent or a student gets only their own places. */
  roster: z.array(rosterPlace),
});
export type Lesson = z.infer<typeof lesson>;

export const makeupItem = z.object({
  id,
  lessonId: id,
  studentId: id,
  studentName: z.string(),
  reason: z.string(),
  status: z.enum(MAKEUP_STATUSES),
  newLessonId: id.nullable(),
  /** When the lost lesson was to be. */
  lessonStart: moment,
  newLessonStart: moment.nullable(),
  /** Why it was closed without a lesson. Staff only; empty when the student left. */
  closedReason: z.string().nullable(),
  createdAt: moment,
  ageDays: count,
  proposal: z.object({ start: moment, room: z.string().nullable() }).nullable(),
});
export type MakeupItem = z.infer<typeof makeupItem>;

export const lessonDetail = lesson.extend({
  branchName: z.string(),
  /** `removable` counts what removing this lesson and the following would take. */
  series: z.object({ lastDate: computedDate, removable: count }).nullable(),
  /** The items that this lesson caused or, for a make-up, those that it was booked for. */
  makeups: z.array(makeupItem),
  /** Of the lessons that `makeups` name, those that the caller may open. */
  linkedLessonIds: z.array(id),
});
export type LessonDetail = z.infer<typeof lessonDetail>;

export const clash = z.object({
  /** The date of the lesson that cannot be booked, as `skipDates` takes it. */
  date: computedDate,
  /** That lesson, if it is already stored. */
  forLessonId: id.nullable(),
  /** Who or what is busy. */
  kind: z.enum(['teacher', 'room', 'student']),
  resourceId: id,
  name: z.string(),
  /** When the other lesson is. */
  start: moment,
  durationMin: count,
  /** The other lesson and whom it is with. Both are null for a caller who may not see it. */
  lessonId: id.nullable(),
  withName: z.string().nullable(),
});
export type Clash = z.infer<typeof clash>;

/** The clashes that a `lesson_clash` refusal lists; none for any other refusal. */
export const clashesOf = (refusal: Record<string, unknown>): Clash[] =>
  z.array(clash).safeParse(refusal.clashes).data ?? [];

export const bookingCheck = z.object({
  clashes: z.array(clash),
  /** The date of each lesson that saving would book, clashing ones too. */
  dates: z.array(computedDate),
  /** New weeks of a series are `skipped`; any other lesson is only warned of. */
  closedDays: z.array(z.object({ date: computedDate, name: z.string(), skipped: z.boolean() })),
});
export type BookingCheck = z.infer<typeof bookingCheck>;

export const attendance = z.object({
  id,
  lessonId: id,
  studentId: id,
  mark,
  markedBy: id.nullable(),
  markedAt: moment.nullable(),
  lesson,
});

export const attendanceSummary = z.object({
  present: count,
  absent: count,
  excused: count,
  /** Present ÷ (present + absent), from 0 to 1; null where there is neither. */
  rate: z.number().nullable(),
  /** The latest marks, oldest first. */
  recent: z.array(mark),
});
export type AttendanceSummary = z.infer<typeof attendanceSummary>;
