import { id, moment, type Page } from '@kursiva/core/contract/fields';
import type { Lesson, Mark } from '@kursiva/core/contract/lessonRecords';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { isFamilyScope, isOwnStudent, visibleLessons } from '../../db/scope';
import { lessons } from '../../db/tables/lessons';
import { readCursor, toPage } from '../../http/paging';

type PlaceRow = [studentId: string, name: string, mark: Mark | null, revision: number];
type LessonRow = Omit<Lesson, 'start' | 'title' | 'roster'> & {
  start: number;
  title: string | null;
  roster: PlaceRow[] | null;
};

interface LoadOptions {
  order?: SQLWrapper[];
  limit?: number;
}

const compareNames = new Intl.Collator('tr').compare;

/** The lessons that meet a condition, as far as the caller may see them, earliest first. */
export async function loadLessons(
  { db, scope, zone }: MemberContext,
  where: SQL | undefined,
  { order = [lessons.start, lessons.id], limit }: LoadOptions = {},
): Promise<Lesson[]> {
  // Plain SQL: mapping a week's thousand rows through the query builder takes longer than reading them.
  const { rows } = await db.execute<LessonRow>(sql`
    select lessons.id, lessons.branch_id as "branchId", lessons.teacher_id as "teacherId",
      teachers.name as "teacherName", rooms.name as room, lessons.student_id as "studentId",
      lessons.group_id as "groupId", groups.name as title, groups.capacity as "groupCapacity",
      date_part('epoch', lessons.start) * 1000 as start, lessons.duration_min as "durationMin",
      lessons.series_id as "seriesId", lessons.makeup_of_id as "makeupOfId", lessons.status,
      lessons.cancel_reason as "cancelReason",
      (select json_agg(json_build_array(place.student_id, student.name, place.mark, place.revision))
        from places place join students student on student.id = place.student_id
        where place.lesson_id = lessons.id
          and ${isFamilyScope(scope) ? isOwnStudent(scope, sql`place.student_id`) : sql`true`}) as roster
    from lessons
    join teachers on teachers.id = lessons.teacher_id
    left join rooms on rooms.id = lessons.room_id
    left join groups on groups.id = lessons.group_id
    where ${and(where, visibleLessons(scope))}
    order by ${sql.join(order, sql`, `)}
    ${limit === undefined ? sql`` : sql`limit ${limit}`}`);

  return rows.map((row) => {
    const roster = (row.roster ?? [])
      .map(([studentId, name, mark, revision]) => ({
        studentId,
        name,
        mark: row.status === 'cancelled' ? null : mark,
        revision,
      }))
      .sort((a, b) => compareNames(a.name, b.name));
    return {
      ...row,
      start: zone.momentOf(new Date(row.start)),
      title: row.title ?? roster[0]?.name ?? '',
      roster,
    };
  });
}

export const loadLessonsById = (context: MemberContext, lessonIds: readonly string[]) =>
  loadLessons(context, isAnyOf(lessons.id, lessonIds));

export const loadLesson = async (context: MemberContext, lessonId: string) =>
  found(await loadLessons(context, eq(lessons.id, lessonId)));

/** The `(start, id)` at which the previous page of lessons ended. */
export function lessonCursor(cursor: string | undefined): SQL | undefined {
  const key = readCursor(cursor, z.tuple([moment, id]));
  return key && sql`(${new Date(key[0])}::timestamptz, ${key[1]}::uuid)`;
}

export const toLessonPage = (loaded: Lesson[], limit: number): Page<Lesson> =>
  toPage(loaded, limit, (lesson) => [lesson.start, lesson.id]);
