import { and, eq, gte, isNull, ne, not, sql } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { lessons, makeupItems, places } from '../../db/tables/lessons';
import { students } from '../../db/tables/students';
import { addBookings, syncBookings } from './bookings';
import { refuseClashes } from './findClashes';
import { openItemsFor } from './makeups/itemChanges';
import { slotOf } from './moveLessons';
import { settleLessons } from './settleLessons';
import { idsOf, selectLessons } from './storedLessons';

/** The lessons whose roster follows the group's members. */
const lessonsAhead = (context: InstitutionContext, groupId: string) =>
  selectLessons(
    context,
    and(
      eq(lessons.groupId, groupId),
      gte(lessons.start, context.now),
      ne(lessons.status, 'done'),
      isNull(lessons.makeupOfId),
    ),
  );

/** Seats a newcomer, unless their own lessons clash. A cancelled lesson owes them a make-up. */
export async function addToGroupLessons(
  context: MemberContext,
  groupId: string,
  studentId: string,
): Promise<void> {
  const ahead = await lessonsAhead(context, groupId);
  if (ahead.length === 0) return;
  const lessonIds = idsOf(ahead);
  await refuseClashes(
    context,
    ahead
      .filter(({ status }) => status === 'scheduled')
      .map((lesson) => ({ ...slotOf(lesson), resourceIds: [studentId] })),
  );
  await context.db.execute(sql`
    insert into places
      (lesson_id, lesson_start, lesson_status, lesson_branch_id, lesson_teacher_id, student_id)
    select id, start, status, branch_id, teacher_id, ${studentId}
    from lessons where ${isAnyOf(lessons.id, lessonIds)}
    on conflict do nothing`);
  await addBookings(context, lessonIds);
  // No `settleLessons` here: the student's plan for the group is created only after joining.
  await openItemsFor(context, lessonIds);
}

/** Takes a student off these rosters and withdraws their open items for them. */
export async function dropFromLessons(
  context: InstitutionContext,
  lessonIds: string[],
  studentId: string,
): Promise<void> {
  if (lessonIds.length === 0) return;
  await context.db
    .delete(makeupItems)
    .where(
      and(
        isAnyOf(makeupItems.lessonId, lessonIds),
        eq(makeupItems.studentId, studentId),
        eq(makeupItems.status, 'open'),
      ),
    );
  // A make-up is billed under the plan of the place that it replaces, so that place stays.
  const isMadeUp = sql`exists (
    select from makeup_items item join lessons lost on lost.id = item.lesson_id
    where item.lesson_id = places.lesson_id and item.student_id = places.student_id
      and lost.status = 'cancelled')`;
  await context.db
    .delete(places)
    .where(
      and(
        isAnyOf(places.lessonId, lessonIds),
        eq(places.studentId, studentId),
        sql`not ${isMadeUp}`,
      ),
    );
  await syncBookings(context, lessonIds);
  await settleLessons(context, lessonIds);
}

export async function dropFromGroupLessons(
  context: InstitutionContext,
  groupId: string,
  studentId: string,
): Promise<void> {
  await dropFromLessons(context, idsOf(await lessonsAhead(context, groupId)), studentId);
}

/** Takes students who have left the institution off those of `lessonIds` that are in the future. */
export async function dropInactiveStudents(
  context: InstitutionContext,
  lessonIds: readonly string[],
): Promise<void> {
  const inactivePlaces = await context.db
    .select({ lessonId: places.lessonId, studentId: places.studentId })
    .from(places)
    .innerJoin(students, and(eq(students.id, places.studentId), not(students.active)))
    .where(and(isAnyOf(places.lessonId, lessonIds), gte(places.lessonStart, context.now)));
  for (const { lessonId, studentId } of inactivePlaces) {
    await dropFromLessons(context, [lessonId], studentId);
  }
}
