import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { count, id, ids, moment } from './fields';

/** A lesson as the preview of a closed day, an absence or a handover lists it. */
export const affectedLesson = z.object({
  id,
  branchId: id,
  seriesId: id.nullable(),
  groupId: id.nullable(),
  start: moment,
  durationMin: z.int(),
  /** The group's or the student's name. */
  title: z.string(),
  teacherName: z.string(),
  room: z.string().nullable(),
  students: count,
  isMakeup: z.boolean(),
});
export type AffectedLesson = z.infer<typeof affectedLesson>;

export const previewedLessonIds = ids(LIMITS.lessonsAtOnce);
