import type { Clash } from '@kursiva/core/contract/lessonRecords';
import { endOf, overlapsAmong, type Claim } from '@kursiva/core/rules/overlap';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { visibleLessons } from '../../db/scope';
import { refuse } from '../../http/refuse';

export interface WantedSlot extends Claim {
  /** The stored lesson that wants the slot. What it holds now is not in anyone's way. */
  lessonId: string | null;
}

type ClashRow = Omit<Clash, 'date'> & { wantedStart: string };

export const resourcesOf = (lesson: {
  teacherId: string;
  roomId: string | null;
  studentIds: readonly string[];
}): string[] => [lesson.teacherId, ...(lesson.roomId ? [lesson.roomId] : []), ...lesson.studentIds];

/** Everything in the way of these slots, in the timetable or among themselves, in one query. */
export async function findClashes(
  { db, scope, zone }: MemberContext,
  slots: readonly WantedSlot[],
): Promise<Clash[]> {
  if (slots.length === 0) return [];
  const wanted = slots.map((slot) => ({
    wanted_id: slot.lessonId,
    wanted_start: slot.start,
    wanted_end: endOf(slot),
    resource_ids: slot.resourceIds,
  }));
  const mutual = overlapsAmong(slots).map(({ earlier, later, resourceId }) => ({
    wanted_id: later.lessonId,
    wanted_start: later.start,
    resource_id: resourceId,
    lesson_id: earlier.lessonId,
    busy_from: earlier.start,
    busy_until: endOf(earlier),
  }));
  const movingIds = slots.flatMap(({ lessonId }) => lessonId ?? []);

  const { rows } = await db.execute<ClashRow>(sql`
    with requested as (
      select wanted_id, wanted_start, unnest(resource_ids) as resource_id,
        tstzrange(wanted_start, wanted_end) as during
      from json_to_recordset(${JSON.stringify(wanted)}) as wanted
        (wanted_id uuid, wanted_start timestamptz, wanted_end timestamptz, resource_ids uuid[])
    ), held as materialized (
      select booking.*
      from (select resource_id as id, range_agg(during) as spans from requested group by resource_id) resource,
        lateral (
          select resource_id, lesson_id, during from bookings
          where resource_id = resource.id and during && resource.spans
          offset 0 -- keeps this one index probe per resource, whatever the planner guesses of the JSON
        ) booking
      where not ${isAnyOf(sql`booking.lesson_id`, movingIds)}
    ), hit as materialized (
      select wanted_id, wanted_start, resource_id, lesson_id,
        lower(held.during) as busy_from, upper(held.during) as busy_until
      from held join requested using (resource_id)
      where held.during && requested.during
      union all
      select * from json_to_recordset(${JSON.stringify(mutual)}) as mutual (wanted_id uuid,
        wanted_start timestamptz, resource_id uuid, lesson_id uuid, busy_from timestamptz, busy_until timestamptz)
    )
    select wanted_start as "wantedStart", wanted_id as "forLessonId", busy.kind, busy.name,
      resource_id as "resourceId", busy_from as start,
      date_part('epoch', busy_until - busy_from) / 60 as "durationMin",
      other.id as "lessonId", other.with_name as "withName"
    from hit
    cross join lateral (
      select 1, 'teacher', name from teachers where id = resource_id
      union all select 2, 'room', name from rooms where id = resource_id
      union all select 3, 'student', name from students where id = resource_id
      limit 1
    ) busy (rank, kind, name)
    left join lateral (
      select lessons.id, coalesce(
        (select name from groups where id = lessons.group_id),
        (select name from students where id = lessons.student_id and busy.kind <> 'student'),
        (select name from teachers where id = lessons.teacher_id)) as with_name
      from lessons where lessons.id = hit.lesson_id and ${visibleLessons(scope)} limit 1
    ) other on true
    order by wanted_start, busy_from, busy.rank, busy.name`);

  return rows.map(({ wantedStart, start, ...clash }) => ({
    ...clash,
    date: zone.dateOf(new Date(wantedStart)),
    start: zone.momentOf(new Date(start)),
  }));
}

export async function refuseClashes(
  context: MemberContext,
  slots: readonly WantedSlot[],
): Promise<void> {
  const clashes = await findClashes(context, slots);
  if (clashes.length > 0) refuse('lesson_clash', { clashes });
}
