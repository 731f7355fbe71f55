import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { lessons } from '../../db/tables/lessons';

// The only writer of `bookings`. Rows are derived from the stored lessons, so they cannot disagree.

const bookingsDue = (lessonIds: readonly string[]) => sql`
  select lessons.id, resource.id,
    tstzrange(lessons.start, lessons.start + lessons.duration_min * interval '1 minute')
  from lessons, lateral (
    values (lessons.teacher_id), (lessons.room_id)
    union all select student_id from places where lesson_id = lessons.id
  ) resource (id)
  where ${isAnyOf(lessons.id, lessonIds)} and lessons.status <> 'cancelled' and resource.id is not null`;

/** Books what these lessons need and do not hold yet. */
export async function addBookings({ db }: Context, lessonIds: readonly string[]): Promise<void> {
  await db.execute(sql`
    insert into bookings (lesson_id, resource_id, during) ${bookingsDue(lessonIds)}
    on conflict (lesson_id, resource_id) do nothing`);
}

/** Brings the bookings in line after any change to these lessons' time, status or roster. */
export async function syncBookings(context: Context, lessonIds: readonly string[]): Promise<void> {
  await context.db.execute(sql`
    delete from bookings
    where ${isAnyOf(sql`lesson_id`, lessonIds)}
      and (lesson_id, resource_id, during) not in (${bookingsDue(lessonIds)})`);
  await addBookings(context, lessonIds);
}
