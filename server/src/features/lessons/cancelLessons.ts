import type { Parsed } from '@kursiva/core/contract';
import { and, sql } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { arrayOf } from '../../db/queries';
import { lessons } from '../../db/tables/lessons';
import { billLessons } from '../billing/billLessons';
import { announceLessons } from '../messages/announceLessons';
import { syncBookings } from './bookings';
import { getLesson } from './getLesson';
import { openItemsFor, reopenItemsServedBy } from './makeups/itemChanges';
import { findLesson, idsOf, isScheduled, requireScheduled } from './storedLessons';

/**
 * Cancels the scheduled ones among these lessons into the pool, with one reason for all or one for
 * each. The caller has checked the scope.
 */
export async function cancelLessons(
  context: InstitutionContext,
  lessonIds: readonly string[],
  reason: string | readonly string[],
): Promise<void> {
  const reasons = typeof reason === 'string' ? lessonIds.map(() => reason) : reason;
  const cancelled = await context.db
    .update(lessons)
    .set({ status: 'cancelled', cancelReason: sql`lost.reason` })
    .from(
      sql`unnest(${arrayOf('uuid', lessonIds)}, ${arrayOf('text', reasons)}) lost (lesson_id, reason)`,
    )
    .where(and(sql`lessons.id = lost.lesson_id`, isScheduled))
    .returning({ id: lessons.id, start: lessons.start, teacherId: lessons.teacherId });
  const cancelledIds = idsOf(cancelled);
  if (cancelledIds.length === 0) return;
  await syncBookings(context, cancelledIds);
  await openItemsFor(context, cancelledIds);
  await reopenItemsServedBy(context, cancelledIds);
  await billLessons(context, cancelledIds);
  await announceLessons(context, 'cancelled', cancelled);
}

export async function cancelLesson(context: MemberContext, { id, reason }: Parsed<'cancelLesson'>) {
  requireScheduled(await findLesson(context, id));
  await cancelLessons(context, [id], reason);
  return getLesson(context, { id });
}
