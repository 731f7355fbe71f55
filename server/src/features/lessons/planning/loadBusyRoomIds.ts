import { LIMITS } from '@kursiva/core/rules/limits';
import { wallClockAt, type Span } from '@kursiva/core/rules/spans';
import { sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { arrayOf } from '../../../db/queries';
import { idsOf } from '../storedLessons';

/**
 * The branch's rooms that hold a lesson during any of `spans`, ignoring `movingIds`. This takes one
 * index probe per span, where `bookings` would take one per span and room.
 */
export async function loadBusyRoomIds(
  { db, institution, zone }: InstitutionContext,
  branchId: string,
  spans: readonly Span[],
  movingIds: readonly string[],
): Promise<string[]> {
  const toInstant = (minutes: number) => zone.instantOf(wallClockAt(minutes)).toISOString();
  const starts = spans.map(({ from }) => toInstant(from));
  const ends = spans.map(({ to }) => toInstant(to));
  const { rows } = await db.execute<{ id: string }>(sql`
    select distinct overlapping.room_id as id
    from unnest(${arrayOf('timestamptz', starts)}, ${arrayOf('timestamptz', ends)}) span (starts, ends),
      lateral (
        select room_id from lessons
        where institution_id = ${institution.id} and branch_id = ${branchId}
          and start > span.starts - ${LIMITS.lessonMinutes} * interval '1 minute' and start < span.ends
          and start + duration_min * interval '1 minute' > span.starts
          and status <> 'cancelled' and room_id is not null and id <> all(${arrayOf('uuid', movingIds)})
        offset 0) overlapping`);
  return idsOf(rows);
}
