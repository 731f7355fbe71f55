import { DAY_MINUTES, diaryOf, wallClockAt, type Diary } from '@kursiva/core/rules/spans';
import { sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { arrayOf } from '../../../db/queries';

/** Whose diary is requested, and for which day numbers. */
export interface DiaryPages {
  id: string;
  firstDay: number;
  lastDay: number;
}

/** Pages of one diary that overlap or touch are read as one. */
function merged(requestedRanges: readonly DiaryPages[]): DiaryPages[] {
  const latest = new Map<string, DiaryPages>();
  const result: DiaryPages[] = [];
  for (const pages of [...requestedRanges].sort((a, b) => a.firstDay - b.firstDay)) {
    const earlier = latest.get(pages.id);
    if (earlier && pages.firstDay <= earlier.lastDay + 1) {
      earlier.lastDay = Math.max(earlier.lastDay, pages.lastDay);
    } else {
      const copy = { ...pages };
      latest.set(pages.id, copy);
      result.push(copy);
    }
  }
  return result;
}

function pagesTable({ zone }: InstitutionContext, requestedRanges: readonly DiaryPages[]): SQL {
  const pages = merged(requestedRanges);
  const midnight = (day: number) => zone.instantOf(wallClockAt(day * DAY_MINUTES)).toISOString();
  const ids = pages.map(({ id }) => id);
  const starts = pages.map(({ firstDay }) => midnight(firstDay));
  const ends = pages.map(({ lastDay }) => midnight(lastDay + 1));
  return sql`unnest(${arrayOf('uuid', ids)}, ${arrayOf('timestamptz', starts)}, ${arrayOf('timestamptz', ends)})
    as pages(id, starts, ends)`;
}

const NOTHING_BOOKED: Diary = new Map();

/** `entries` selects `key`, `starts` and `ends`. Each key's entries come back as a single row. */
async function readDiaries({ db, institution }: InstitutionContext, entries: SQL) {
  const wallMinutes = (instant: SQL) =>
    sql`json_agg((date_part('epoch', ${instant} at time zone ${institution.timezone}) / 60)::int)`;
  const { rows } = await db.execute<{ key: string; starts: number[]; ends: number[] }>(sql`
    select key, ${wallMinutes(sql`starts`)} as starts, ${wallMinutes(sql`ends`)} as ends
    from (${entries}) entry group by key`);
  const diaries = new Map(
    rows.map(({ key, starts, ends }) => [
      key,
      diaryOf(starts.map((from, position) => ({ from, to: ends[position] ?? from }))),
    ]),
  );
  return (key: string) => diaries.get(key) ?? NOTHING_BOOKED;
}

/** When each teacher, student or room is booked, leaving out the lessons that are being moved. */
export function loadBookings(
  context: InstitutionContext,
  requestedRanges: readonly DiaryPages[],
  movingIds: readonly string[] = [],
): Promise<(id: string) => Diary> {
  // `offset 0` keeps this one index probe per page: the planner cannot know how few pages there are.
  return readDiaries(
    context,
    sql`select pages.id as key, lower(booked.during) as starts, upper(booked.during) as ends
      from ${pagesTable(context, requestedRanges)}, lateral (
        select during from bookings
        where resource_id = pages.id and during && tstzrange(pages.starts, pages.ends)
          and lesson_id <> all(${arrayOf('uuid', movingIds)})
        offset 0) booked`,
  );
}

/** When each teacher teaches at each branch. */
export async function loadTeaching(
  context: InstitutionContext,
  requestedRanges: readonly DiaryPages[],
  movingIds: readonly string[],
): Promise<(teacherId: string, branchId: string) => Diary> {
  const diaryAt = await readDiaries(
    context,
    sql`select pages.id::text || taught.branch_id as key, taught.start as starts,
        taught.start + taught.duration_min * interval '1 minute' as ends
      from ${pagesTable(context, requestedRanges)}, lateral (
        select branch_id, start, duration_min from lessons
        where teacher_id = pages.id and start >= pages.starts and start < pages.ends
          and status <> 'cancelled' and id <> all(${arrayOf('uuid', movingIds)})
        offset 0) taught`,
  );
  return (teacherId, branchId) => diaryAt(teacherId + branchId);
}
