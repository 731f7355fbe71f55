import type { Parsed } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { searchKey } from '@kursiva/core/rules/searchKey';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findStudent } from '../../db/lookups';
import { isAnyOf } from '../../db/queries';
import { rooms } from '../../db/tables/institution';
import { lessons } from '../../db/tables/lessons';
import { lessonCursor, loadLessons, toLessonPage } from './loadLessons';
import { idsOf, isScheduled } from './storedLessons';

export const hasEnded = (now: Date): SQL =>
  sql`lessons.start + lessons.duration_min * interval '1 minute' <= ${now}`;

/** Ended and still scheduled. A group without members has nobody to mark. */
export const isUnmarked = (now: Date): SQL => sql`(${isScheduled} and lessons.start < ${now}
  and ${hasEnded(now)} and exists (select from places where lesson_id = lessons.id))`;

async function inRoomNamed({ db, scope }: MemberContext, name: string): Promise<SQL> {
  const known = await db
    .select({ id: rooms.id, name: rooms.name })
    .from(rooms)
    .where(isAnyOf(rooms.branchId, scope.branchIds));
  return isAnyOf(
    lessons.roomId,
    idsOf(known.filter((room) => searchKey(room.name) === searchKey(name))),
  );
}

export async function listLessons(
  context: MemberContext,
  input: Parsed<'listLessons'>,
): Promise<Page<Lesson>> {
  const [from, until] = [context.zone.startOf(input.from), context.zone.endOf(input.to)];
  // Filtering by another family's child would tell who shares a group.
  const student = input.studentId && (await findStudent(context, input.studentId));
  const studentIds = student ? [student.id] : context.scope.studentIds;
  const items = await loadLessons(
    context,
    and(
      gte(lessons.start, from),
      lt(lessons.start, until),
      input.teacherId ? eq(lessons.teacherId, input.teacherId) : undefined,
      input.branchId ? eq(lessons.branchId, input.branchId) : undefined,
      input.groupId ? eq(lessons.groupId, input.groupId) : undefined,
      input.room ? await inRoomNamed(context, input.room) : undefined,
      studentIds.length > 0
        ? sql`lessons.id = any(array(select lesson_id from places
            where student_id in ${studentIds} and lesson_start >= ${from} and lesson_start < ${until}))`
        : undefined,
    ),
  );
  return { items, nextCursor: null };
}

export async function listUnmarkedLessons(
  context: MemberContext,
  { branchId, cursor, limit }: Parsed<'listUnmarkedLessons'>,
): Promise<Page<Lesson>> {
  const after = lessonCursor(cursor);
  const where = and(
    isUnmarked(context.now),
    branchId ? eq(lessons.branchId, branchId) : undefined,
    after && sql`(lessons.start, lessons.id) > ${after}`,
  );
  return toLessonPage(await loadLessons(context, where, { limit: limit + 1 }), limit);
}
