import { z } from 'zod';
import { daysBetween } from '../rules/dates';
import { LIMITS } from '../rules/limits';
import { affectedLesson, previewedLessonIds } from './affectedLesson';
import { defineEndpoints, OWNER, ROLES, STAFF } from './endpoint';
import {
  clearable,
  count,
  flag,
  id,
  localDate,
  localTime,
  name,
  nothing,
  pageFields,
  pageOf,
} from './fields';

const period = z.object({
  firstDay: localDate,
  lastDay: localDate,
  /** The time from which the first day is closed; null closes all of it. */
  fromTime: localTime.nullable(),
});

export const closedDay = period.extend({
  id,
  /** Null closes every branch. */
  branchId: id.nullable(),
  name: z.string(),
});
export type ClosedDay = z.infer<typeof closedDay>;

export const closedPeriod = period
  .extend({ fromTime: clearable(localTime) })
  .refine((days) => days.firstDay <= days.lastDay, {
    path: ['lastDay'],
    error: 'ends_before_start',
  })
  .refine((days) => daysBetween(days.firstDay, days.lastDay) < LIMITS.periodDays, {
    path: ['lastDay'],
    error: 'period_too_long',
  });

const closingOf = <Days extends z.ZodType>(days: Days) =>
  z.object({ branchId: id.nullish(), days: z.array(days).min(1).max(LIMITS.closedDaysAtOnce) });

export const holiday = period.extend({
  key: z.enum([
    'newYear',
    'childrensDay',
    'labourDay',
    'youthDay',
    'democracyDay',
    'victoryDay',
    'republicDay',
    'ramazanFeast',
    'kurbanFeast',
  ]),
});
export type Holiday = z.infer<typeof holiday>;

/** Why a lesson that a closed day cancelled cannot come back. */
export const restoreObstacle = z.enum(['made_up', 'slot_taken', 'still_closed', 'teacher_away']);
export type RestoreObstacle = z.infer<typeof restoreObstacle>;

export const closedDayEndpoints = defineEndpoints({
  listClosedDays: {
    method: 'GET',
    path: '/closed-days',
    summary: 'Closed days that touch a range of dates, earliest first',
    access: ROLES,
    input: z.object({
      from: localDate.optional(),
      to: localDate.optional(),
      branchId: id.optional(),
      ...pageFields,
    }),
    answer: pageOf(closedDay),
  },
  previewClosedDays: {
    method: 'POST',
    path: '/closed-days/preview',
    summary: 'The lessons that closing these days would cancel',
    access: STAFF,
    readOnly: true,
    input: closingOf(closedPeriod),
    answer: z.object({ lessons: z.array(affectedLesson) }),
  },
  createClosedDays: {
    method: 'POST',
    path: '/closed-days',
    summary: 'Close days and cancel their lessons into the pool. `lessonIds` are the preview’s',
    access: STAFF,
    creates: true,
    input: closingOf(closedPeriod.safeExtend({ name })).extend({
      lessonIds: previewedLessonIds.default([]),
    }),
    answer: z.object({ closedDays: z.array(closedDay), cancelled: count }),
  },
  previewReopening: {
    method: 'GET',
    path: '/closed-days/:id/lessons',
    summary: 'The lessons that a closed day cancelled, and what keeps any from coming back',
    access: STAFF,
    input: z.object({ id }),
    answer: z.object({
      closedDay,
      lessons: z.array(affectedLesson.extend({ obstacle: restoreObstacle.nullable() })),
    }),
  },
  removeClosedDay: {
    method: 'DELETE',
    path: '/closed-days/:id',
    summary: 'Open the days again and, if asked, bring back the lessons that still can come back',
    access: STAFF,
    input: z.object({ id, restoreLessons: flag.default(false) }),
    answer: z.object({ restored: count, stillCancelled: count }),
  },
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'Turkey’s public holidays in the next twelve months, to accept as closed days',
    access: OWNER,
    input: nothing,
    answer: pageOf(holiday.extend({ isClosed: z.boolean() })),
  },
});
