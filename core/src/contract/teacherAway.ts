import { z } from 'zod';
import { daysBetween } from '../rules/dates';
import { LIMITS } from '../rules/limits';
import { affectedLesson, previewedLessonIds } from './affectedLesson';
import { defineEndpoints, STAFF } from './endpoint';
import { count, id, localDate, nothing, pageOf, reason } from './fields';

export const coverPreview = z.object({
  teacherId: id,
  /** The active colleagues who work at the branches concerned, by name. */
  substitutes: z.array(z.object({ id, name: z.string(), branchIds: z.array(id) })),
  /** `free` holds positions in `substitutes`, which keeps a year of lessons small. */
  lessons: z.array(affectedLesson.extend({ free: z.array(count) })),
});
export type CoverPreview = z.infer<typeof coverPreview>;

/**
 * Where each lesson of the preview goes: to a substitute, or with null into the make-up pool.
 * The teacher's own id keeps it with them, as for the half of a day that they do work.
 */
export const coverChoices = z
  .array(z.object({ substituteId: id.nullable(), lessonIds: previewedLessonIds }))
  .max(LIMITS.largestPage)
  .refine((choices) => {
    const named = choices.flatMap((choice) => choice.lessonIds);
    return new Set(named).size === named.length;
  }, 'lesson_named_twice');
export type CoverChoices = z.infer<typeof coverChoices>;

export const coverResult = z.object({ covered: count, pooled: count });

export const absence = z.object({ id, teacherId: id, from: localDate, to: localDate });

const awayDays = z
  .object({ id, from: localDate, to: localDate })
  .refine((days) => days.from <= days.to, { path: ['to'], error: 'ends_before_start' })
  .refine((days) => daysBetween(days.from, days.to) < LIMITS.periodDays, {
    path: ['to'],
    error: 'period_too_long',
  });

export const teacherAwayEndpoints = defineEndpoints({
  previewAbsence: {
    method: 'GET',
    path: '/teachers/:id/absences/preview',
    summary: 'A teacher’s lessons on some days, with the substitutes who are free for each',
    access: STAFF,
    input: awayDays,
    answer: coverPreview,
  },
  createAbsence: {
    method: 'POST',
    path: '/teachers/:id/absences',
    summary: 'Record that a teacher is away, and send each lesson to a substitute or the pool',
    access: STAFF,
    creates: true,
    input: awayDays.safeExtend({ reason, choices: coverChoices.default([]) }),
    answer: absence.extend(coverResult.shape),
  },
  listAbsences: {
    method: 'GET',
    path: '/teachers/:id/absences',
    summary: 'A teacher’s present and coming absences',
    access: STAFF,
    input: z.object({ id }),
    answer: pageOf(absence),
  },
  removeAbsence: {
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Offer the teacher’s free slots on those days again. Lessons stay as they are',
    access: STAFF,
    input: z.object({ id }),
    answer: nothing,
  },
});
