import type { Answer, Parsed } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import type { AttendanceSummary, Lesson, Mark } from '@kursiva/core/contract/lessonRecords';
import { attendanceRate } from '@kursiva/core/rules/attendance';
import { DAY_MS } from '@kursiva/core/rules/dates';
import { and, asc, desc, eq, gt, lt, not, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findStudent } from '../../db/lookups';
import { found, isAnyOf } from '../../db/queries';
import { visiblePlaces } from '../../db/scope';
import { lessons, places } from '../../db/tables/lessons';
import { hasEnded } from './listLessons';
import { lessonCursor, loadLessons, toLessonPage } from './loadLessons';
import { toAttendanceRecord } from './toAttendanceRecord';

const RECENT_MARKS = 14;

/** Spelled as the partial indexes on `places` are. */
export const hasCountedMark = sql`(${places.mark} is not null and ${places.lessonStatus} <> 'cancelled')`;

/** Walks the student's own index, so that a page costs the same however long the history is. */
async function pageOfLessons(
  context: MemberContext,
  { id, cursor, limit }: Parsed<'listStudentAttendance'>,
  where: SQL | undefined,
  direction: typeof asc,
): Promise<Page<Lesson>> {
  await findStudent(context, id);
  const last = lessonCursor(cursor);
  const beyond = direction === asc ? sql`>` : sql`<`;
  const pageIds = context.db
    .select({ id: places.lessonId })
    .from(places)
    .innerJoin(lessons, eq(lessons.id, places.lessonId))
    .where(
      and(
        eq(places.studentId, id),
        visiblePlaces(context.scope),
        where,
        last && sql`(${places.lessonStart}, ${places.lessonId}) ${beyond} ${last}`,
      ),
    )
    .orderBy(direction(places.lessonStart), direction(places.lessonId))
    .limit(limit + 1);
  const order = [direction(lessons.start), direction(lessons.id)];
  return toLessonPage(
    await loadLessons(context, sql`lessons.id = any(array${pageIds})`, { order }),
    limit,
  );
}

export function listStudentLessons(context: MemberContext, input: Parsed<'listStudentLessons'>) {
  const { now } = context;
  if (input.when === 'past') {
    return pageOfLessons(context, input, and(lt(places.lessonStart, now), hasEnded(now)), desc);
  }
  const mayBeRunning = gt(places.lessonStart, new Date(now.getTime() - DAY_MS));
  return pageOfLessons(context, input, and(mayBeRunning, not(hasEnded(now))), asc);
}

/** Over the lessons that the caller may see. The caller has checked that the student is in scope. */
export async function summariseAttendance(
  { db, scope }: MemberContext,
  studentId: string,
): Promise<AttendanceSummary> {
  const { marks } = found(
    await db
      .select({
        marks: sql<Mark[]>`coalesce(json_agg(${places.mark} order by ${places.lessonStart}), '[]')`,
      })
      .from(places)
      .where(and(eq(places.studentId, studentId), hasCountedMark, visiblePlaces(scope))),
  );
  const counts = { present: 0, absent: 0, excused: 0 };
  for (const mark of marks) counts[mark] += 1;
  return { ...counts, rate: attendanceRate(counts), recent: marks.slice(-RECENT_MARKS) };
}

export async function listStudentAttendance(
  context: MemberContext,
  input: Parsed<'listStudentAttendance'>,
): Promise<Answer<'listStudentAttendance'>> {
  const page = await pageOfLessons(context, input, hasCountedMark, desc);
  const marked = await context.db
    .select()
    .from(places)
    .where(
      and(
        eq(places.studentId, input.id),
        isAnyOf(
          places.lessonId,
          page.items.map(({ id }) => id),
        ),
      ),
    );
  const placeIn = new Map(marked.map((place) => [place.lessonId, place]));
  const items = page.items.flatMap((lesson) => {
    const record = toAttendanceRecord(placeIn.get(lesson.id), context.zone);
    return record ? { ...record, lesson } : [];
  });
  return { ...page, items, summary: await summariseAttendance(context, input.id) };
}
