import { LESSON_STATUSES, MAKEUP_STATUSES, MARKS } from '@kursiva/core/contract/lessonRecords';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, timeRange } from '../columns';
import { userId } from './access';
import { groupId } from './groups';
import { branchId, institutionId, rooms, teacherId } from './institution';
import { studentId } from './students';

export const lessonId = () =>
  uuid().references((): AnyPgColumn => lessons.id, { onDelete: 'cascade' });

export const lessons = pgTable(
  'lessons',
  {
    id: primaryId(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    teacherId: teacherId().notNull(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'cascade' }),
    studentId: studentId(),
    groupId: groupId(),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    seriesId: uuid(),
    /** Which week of its series the lesson stands for, wherever it has been moved. */
    seriesWeek: integer(),
    /** The lost lesson that this one makes up for. */
    makeupOfId: lessonId(),
    status: text({ enum: LESSON_STATUSES }).notNull().default('scheduled'),
    cancelReason: text(),
    /** When `start` last changed. */
    movedAt: instant(),
  },
  (table) => [
    unique('lessons_mirrored_columns').on(
      table.id,
      table.start,
      table.status,
      table.branchId,
      table.teacherId,
    ),
    // The trailing columns let the report and the dashboard use an index-only scan.
    index('lessons_by_start').on(
      table.institutionId,
      table.start,
      table.id,
      table.branchId,
      table.teacherId,
      table.status,
      table.durationMin,
    ),
    index('lessons_by_teacher').on(table.teacherId, table.start),
    index('lessons_still_scheduled')
      .on(table.institutionId, table.start, table.id, table.branchId, table.durationMin)
      .where(sql`${table.status} = 'scheduled'`),
    index('lessons_still_scheduled_by_teacher')
      .on(table.teacherId, table.start)
      .where(sql`${table.status} = 'scheduled'`),
    index('lessons_by_reason')
      .on(table.institutionId, table.cancelReason)
      .where(sql`${table.cancelReason} <> ''`),
    index('lessons_with_reason_by_student')
      .on(table.studentId)
      .where(sql`${table.cancelReason} <> ''`),
    index('lessons_by_series')
      .on(table.seriesId, table.seriesWeek)
      .where(sql`${table.seriesId} is not null`),
    index('lessons_by_group')
      .on(table.groupId, table.start)
      .where(sql`${table.groupId} is not null`),
    index('lessons_by_lost_lesson')
      .on(table.makeupOfId)
      .where(sql`${table.makeupOfId} is not null`),
    check('week_with_series', sql`(${table.seriesId} is null) = (${table.seriesWeek} is null)`),
    check('duration_in_range', sql`${table.durationMin} between 15 and 240`),
    check('student_or_group', sql`(${table.studentId} is null) <> (${table.groupId} is null)`),
  ],
);

/**
 * A student's place on a lesson's roster, with their attendance mark. A cancelled lesson keeps its
 * marks in case the cancellation is undone; until then they count for nothing.
 */
export const places = pgTable(
  'places',
  {
    id: uuid().notNull().defaultRandom(),
    lessonId: uuid().notNull(),
    // The `places_lesson` key keeps these four columns equal to the lesson's, so that a student's
    // history and the attendance totals need no join.
    lessonStart: instant().notNull(),
    lessonStatus: text({ enum: LESSON_STATUSES }).notNull(),
    lessonBranchId: uuid().notNull(),
    lessonTeacherId: uuid().notNull(),
    studentId: studentId().notNull(),
    mark: text({ enum: MARKS }),
    markedBy: userId(),
    /** Also set by clearing, so that an older mark cannot come back. */
    markedAt: instant(),
    /** `markedAt` as the client sent it, not clamped to the server clock. */
    clientMarkedAt: instant(),
    /** Counts the changes to the mark. */
    revision: integer().notNull().default(0),
    /** Staff granted a make-up for this excused absence. */
    makeupGranted: boolean().notNull().default(false),
  },
  (table) => {
    const hasCountedMark = sql`${table.mark} is not null and ${table.lessonStatus} <> 'cancelled'`;
    return [
      primaryKey({ name: 'places_key', columns: [table.lessonId, table.studentId] }),
      foreignKey({
        name: 'places_lesson',
        columns: [
          table.lessonId,
          table.lessonStart,
          table.lessonStatus,
          table.lessonBranchId,
          table.lessonTeacherId,
        ],
        foreignColumns: [
          lessons.id,
          lessons.start,
          lessons.status,
          lessons.branchId,
          lessons.teacherId,
        ],
      })
        .onUpdate('cascade')
        .onDelete('cascade'),
      index('places_by_student').on(table.studentId, table.lessonStart, table.lessonId),
      index('places_by_teacher').on(table.lessonTeacherId, table.studentId),
      index('marks_by_student')
        .on(table.studentId, table.lessonStart, table.lessonBranchId, table.mark)
        .where(hasCountedMark),
      index('marks_by_branch')
        .on(table.lessonBranchId, table.lessonStart, table.mark)
        .where(hasCountedMark),
    ];
  },
);

/**
 * One row for each teacher, room and student that a live lesson holds. The `no_double_booking`
 * constraint, which Drizzle cannot express, is in the guards migration.
 */
export const bookings = pgTable(
  'bookings',
  {
    lessonId: lessonId().notNull(),
    resourceId: uuid().notNull(),
    during: timeRange().notNull(),
  },
  (table) => [primaryKey({ name: 'bookings_key', columns: [table.lessonId, table.resourceId] })],
);

export const makeupItems = pgTable(
  'makeup_items',
  {
    id: primaryId(),
    institutionId: institutionId(),
    branchId: branchId().notNull(),
    lessonId: lessonId().notNull(),
    studentId: studentId().notNull(),
    reason: text().notNull(),
    status: text({ enum: MAKEUP_STATUSES }).notNull().default('open'),
    newLessonId: uuid().references(() => lessons.id, { onDelete: 'set null' }),
    /** Set while it is closed without a lesson; empty when the student left. */
    closedReason: text(),
    /** What the lost lesson's teacher proposes for an open item. */
    proposedStart: instant(),
    proposedRoomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_item_per_lost_place').on(table.lessonId, table.studentId),
    index('makeup_items_by_age').on(table.institutionId, table.status, table.createdAt, table.id),
    index('makeup_items_of_any_status').on(table.institutionId, table.createdAt, table.id),
    index('makeup_items_by_student').on(table.studentId),
    index('makeup_items_by_new_lesson').on(table.newLessonId),
    index('makeup_items_by_reason')
      .on(table.institutionId, table.reason)
      .where(sql`${table.reason} <> ''`),
    index('makeup_items_by_closed_reason')
      .on(table.institutionId, table.closedReason)
      .where(sql`${table.closedReason} <> ''`),
  ],
);
