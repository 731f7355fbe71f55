import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { announceLessons } from '../messages/announceLessons';
import { addBookings } from './bookings';
import { refuseClashes } from './findClashes';
import { getLesson } from './getLesson';
import { scheduleItemsFor, withdrawItemsOf } from './makeups/itemChanges';
import { slotOf } from './moveLessons';
import { unlinkFromClosedDays } from './planning/closedDayLinks';
import { revalidateFutureLessons } from './revalidateFutureLessons';
import { settleLessons } from './settleLessons';
import { findLesson, selectLessons } from './storedLessons';

/** Such an item cannot be reopened, so it must not block the rest of the group. */
const isClosedItemOfInactiveMember = sql`(
  lessons.group_id is not null and lessons.makeup_of_id is null and item.closed_reason is not null
  and not (select active from students where students.id = place.student_id))`;

/** Cancelled, and every item that the cancellation put in the pool is still open. */
export const isRestorable = sql`(lessons.status = 'cancelled' and not exists (
  select from places place
  left join makeup_items item on item.lesson_id = coalesce(lessons.makeup_of_id, lessons.id)
    and item.student_id = place.student_id
  where place.lesson_id = lessons.id and not place.makeup_granted
    and item.status is distinct from 'open' and not ${isClosedItemOfInactiveMember}))`;

/** Removes students who left the group while its future lessons were cancelled. */
async function dropFormerMembers({ db, now }: MemberContext, lessonIds: readonly string[]) {
  await db.execute(sql`
    delete from places using lessons
    where ${isAnyOf(lessons.id, lessonIds)} and lessons.start >= ${now} and places.lesson_id = lessons.id
      and lessons.group_id is not null and lessons.makeup_of_id is null
      and not exists (select from group_members member
        where member.group_id = lessons.group_id and member.student_id = places.student_id)`);
}

/** Undoes these cancellations, all or none. The caller has checked the scope. */
export async function restoreLessons(context: MemberContext, lessonIds: string[]): Promise<void> {
  if (lessonIds.length === 0) return;
  const chosen = isAnyOf(lessons.id, lessonIds);
  const [blocked] = await selectLessons(context, sql`${chosen} and not ${isRestorable}`);
  if (blocked && blocked.status !== 'cancelled') refuse('lesson_not_cancelled');
  if (blocked) refuse(blocked.makeupOfId ? 'makeup_not_owed' : 'makeup_in_use');

  await withdrawItemsOf(context, lessonIds);
  await revalidateFutureLessons(context, lessonIds);
  await dropFormerMembers(context, lessonIds);
  const restored = await selectLessons(context, chosen);
  await refuseClashes(context, restored.map(slotOf));

  await context.db.update(lessons).set({ status: 'scheduled', cancelReason: null }).where(chosen);
  await unlinkFromClosedDays(context, lessonIds);
  await addBookings(context, lessonIds);
  await scheduleItemsFor(context, lessonIds);
  await settleLessons(context, lessonIds);
  await announceLessons(context, 'restored', restored);
}

export async function restoreLesson(context: MemberContext, { id }: { id: string }) {
  await findLesson(context, id);
  await restoreLessons(context, [id]);
  return getLesson(context, { id });
}
