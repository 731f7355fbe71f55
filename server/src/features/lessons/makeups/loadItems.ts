import { isStaff } from '@kursiva/core/contract/endpoint';
import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { daysBetween } from '@kursiva/core/rules/dates';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { inBranches, isOwnStudent, type Scope } from '../../../db/scope';
import { rooms } from '../../../db/tables/institution';
import { lessons, makeupItems } from '../../../db/tables/lessons';
import { students } from '../../../db/tables/students';

/** An item belongs to its lost lesson's branch and teacher, and to its student's family. */
export function visibleItems(scope: Scope, branchId?: string): SQL | undefined {
  const inScope = inBranches(scope, makeupItems, branchId);
  if (isStaff(scope.role)) return inScope;
  return and(
    inScope,
    scope.role === 'teacher'
      ? sql`exists (select from lessons taught
          where taught.id = makeup_items.lesson_id and taught.teacher_id = ${scope.personId})`
      : isOwnStudent(scope, makeupItems.studentId),
  );
}

const newLessons = alias(lessons, 'new_lessons');

/** The items that meet a condition, as far as the caller may see them, oldest first. */
export async function loadItems(
  { db, scope, zone, today }: MemberContext,
  where: SQL | undefined,
): Promise<MakeupItem[]> {
  const rows = await db
    .select({
      item: makeupItems,
      studentName: students.name,
      lessonStart: lessons.start,
      newLessonStart: newLessons.start,
      proposedRoom: rooms.name,
    })
    .from(makeupItems)
    .innerJoin(students, eq(students.id, makeupItems.studentId))
    .innerJoin(lessons, eq(lessons.id, makeupItems.lessonId))
    .leftJoin(newLessons, eq(newLessons.id, makeupItems.newLessonId))
    .leftJoin(rooms, eq(rooms.id, makeupItems.proposedRoomId))
    .where(and(where, visibleItems(scope)))
    .orderBy(makeupItems.createdAt, students.name, makeupItems.id);

  return rows.map(({ item, studentName, lessonStart, newLessonStart, proposedRoom }) => ({
    id: item.id,
    lessonId: item.lessonId,
    studentId: item.studentId,
    studentName,
    reason: item.reason,
    status: item.status,
    newLessonId: item.newLessonId,
    lessonStart: zone.momentOf(lessonStart),
    newLessonStart: newLessonStart && zone.momentOf(newLessonStart),
    closedReason: isStaff(scope.role) ? item.closedReason : null,
    createdAt: zone.momentOf(item.createdAt),
    ageDays: Math.max(0, daysBetween(zone.dateOf(item.createdAt), today)),
    // A family hears of a time only once it is booked.
    proposal:
      item.proposedStart && (isStaff(scope.role) || scope.role === 'teacher')
        ? { start: zone.momentOf(item.proposedStart), room: proposedRoom }
        : null,
  }));
}

export const loadItemsById = (context: MemberContext, itemIds: readonly string[]) =>
  loadItems(context, isAnyOf(makeupItems.id, itemIds));
