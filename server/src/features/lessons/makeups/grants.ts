import type { Parsed } from '@kursiva/core/contract';
import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found, isAnyOf } from '../../../db/queries';
import { makeupItems, places } from '../../../db/tables/lessons';
import { refuse } from '../../../http/refuse';
import { requireEnrolled } from '../bookable';
import { findLesson, type StoredLesson } from '../storedLessons';
import { NO_PROPOSAL, reopenItems } from './itemChanges';
import { loadItems } from './loadItems';

const placesIn = (lesson: StoredLesson, studentIds: string[]) =>
  and(eq(places.lessonId, lesson.id), isAnyOf(places.studentId, studentIds));

/** A make-up has no items of its own: its students' items are those of the lost lesson. */
const itemsFor = (lesson: StoredLesson, studentIds: string[]) =>
  and(
    eq(makeupItems.lessonId, lesson.makeupOfId ?? lesson.id),
    isAnyOf(makeupItems.studentId, studentIds),
  );

export async function grantMakeup(
  context: MemberContext,
  { lessonId, studentId, reason }: Parsed<'grantMakeup'>,
): Promise<MakeupItem> {
  const { db, now } = context;
  const lesson = await findLesson(context, lessonId);
  const place = found(
    await db
      .select()
      .from(places)
      .where(placesIn(lesson, [studentId])),
    'studentId',
  );
  if (lesson.status === 'cancelled') refuse('lesson_cancelled');
  if (place.mark !== 'excused') refuse('makeup_needs_excuse');
  if (place.makeupGranted) refuse('makeup_already_granted');
  await requireEnrolled(context, [studentId]);

  await db
    .update(places)
    .set({ makeupGranted: true })
    .where(placesIn(lesson, [studentId]));
  if (lesson.makeupOfId) {
    await reopenItems(context, itemsFor(lesson, [studentId]));
  } else {
    const { institutionId, branchId } = lesson;
    await db
      .insert(makeupItems)
      .values({ institutionId, branchId, lessonId, studentId, reason, createdAt: now })
      .onConflictDoNothing();
  }
  return found(await loadItems(context, itemsFor(lesson, [studentId])));
}

/** Undoes the grants of students whose excused mark is about to change. */
export async function withdrawGrants(
  { db }: MemberContext,
  lesson: StoredLesson,
  studentIds: string[],
): Promise<void> {
  if (studentIds.length === 0) return;
  const granted = itemsFor(lesson, studentIds);
  const items = await db.select({ status: makeupItems.status }).from(makeupItems).where(granted);
  if (items.some(({ status }) => status !== 'open')) refuse('makeup_in_use');
  // A make-up's item is deleted when its lost lesson is restored; counting both would bill twice.
  if (items.length < studentIds.length) refuse('makeup_not_owed');

  await db.update(places).set({ makeupGranted: false }).where(placesIn(lesson, studentIds));
  if (lesson.makeupOfId) {
    const status = lesson.status === 'done' ? 'closed' : 'scheduled';
    await db
      .update(makeupItems)
      .set({ status, newLessonId: lesson.id, ...NO_PROPOSAL })
      .where(granted);
  } else {
    await db.delete(makeupItems).where(granted);
  }
}
