import { and, eq, gte, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { teachers } from '../../db/tables/institution';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { announceLessons } from '../messages/announceLessons';
import { requireTeachingAt } from './bookable';
import { addBookings } from './bookings';
import { refuseClashes } from './findClashes';
import { getLesson } from './getLesson';
import { scheduleItemsFor, withdrawItemsOf } from './makeups/itemChanges';
import { slotOf } from './moveLessons';
import { unlinkFromClosedDays } from './planning/closedDayLinks';
import { settleLessons } from './settleLessons';
import { findLesson, selectLessons } from './storedLessons';

/** Cancelled, and every item that the cancellation put in the pool is still open. */
export const isRestorable = sql`(lessons.status = 'cancelled' and not exists (
  select from places place
  left join makeup_items item on item.lesson_id = coalesce(lessons.makeup_of_id, lessons.id)
    and item.student_id = place.student_id
  where place.lesson_id = lessons.id and not place.makeup_granted
    and item.status is distinct from 'open'))`;

/** While a lesson was cancelled, its teacher, its room or a member of its group may have gone. */
async function catchUpFutureLessons({ db, now }: MemberContext, lessonIds: readonly string[]) {
  const future = and(isAnyOf(lessons.id, lessonIds), gte(lessons.start, now));
  const taught = await db
    .selectDistinct({ teacher: teachers, branchId: lessons.branchId })
    .from(lessons)
    .innerJoin(teachers, eq(teachers.id, lessons.teacherId))
    .where(future);
  for (const { teacher, branchId } of taught) requireTeachingAt(teacher, branchId);

  await db.execute(sql`
    update lessons set room_id = null from rooms
    where ${future} and rooms.id = lessons.room_id and rooms.removed`);
  await db.execute(sql`
    delete from places using lessons
    where ${future} and places.lesson_id = lessons.id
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
  await catchUpFutureLessons(context, lessonIds);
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
