import type { Answer, Parsed } from '@kursiva/core/contract';
import { id, moment, type Page } from '@kursiva/core/contract/fields';
import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { and, asc, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { studentNameMatches } from '../../../db/lookups';
import { isAnyOf } from '../../../db/queries';
import { makeupItems } from '../../../db/tables/lessons';
import { readCursor, toPage } from '../../../http/paging';
import { loadLessonsById } from '../loadLessons';
import { firstFreeSlots } from '../planning/firstFreeSlots';
import { idsOf, selectLessonsById } from '../storedLessons';
import { loadItems, loadItemsById, visibleItems } from './loadItems';

type Listing = Parsed<'listMakeups'> & Pick<Parsed<'listMakeupPool'>, 'q' | 'proposedOnly'>;

function matching({ scope }: MemberContext, listing: Listing): SQL | undefined {
  const nameMatches = studentNameMatches(listing.q);
  return and(
    visibleItems(scope, listing.branchId),
    listing.status ? eq(makeupItems.status, listing.status) : undefined,
    listing.studentId ? eq(makeupItems.studentId, listing.studentId) : undefined,
    listing.lessonId ? eq(makeupItems.lessonId, listing.lessonId) : undefined,
    listing.proposedOnly ? isNotNull(makeupItems.proposedStart) : undefined,
    nameMatches &&
      sql`exists (select from students where students.id = makeup_items.student_id and ${nameMatches})`,
  );
}

async function pageByAge(
  { db }: MemberContext,
  where: SQL | undefined,
  { cursor, limit }: Listing,
  direction = asc,
) {
  const last = readCursor(cursor, z.tuple([moment, id]));
  const beyond = direction === asc ? sql`>` : sql`<`;
  const rows = await db
    .select({
      id: makeupItems.id,
      lessonId: makeupItems.lessonId,
      createdAt: makeupItems.createdAt,
    })
    .from(makeupItems)
    .where(
      and(
        where,
        last &&
          sql`(created_at, id) ${beyond} (${new Date(last[0])}::timestamptz, ${last[1]}::uuid)`,
      ),
    )
    .orderBy(direction(makeupItems.createdAt), direction(makeupItems.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function listMakeups(
  context: MemberContext,
  listing: Listing,
): Promise<Page<MakeupItem>> {
  const page = await pageByAge(context, matching(context, listing), listing);
  return { ...page, items: await loadItemsById(context, idsOf(page.items)) };
}

async function countWaiting(context: MemberContext, listing: Listing) {
  const totals = await context.db
    .select({ status: makeupItems.status, total: count() })
    .from(makeupItems)
    .where(
      and(
        matching(context, { ...listing, status: undefined }),
        inArray(makeupItems.status, ['open', 'scheduled']),
      ),
    )
    .groupBy(makeupItems.status);
  const totalOf = (wanted: string) => totals.find(({ status }) => status === wanted)?.total ?? 0;
  return { open: totalOf('open'), scheduled: totalOf('scheduled') };
}

/** Splits one lost lesson's items so that each part has a single next step. */
function standingAlike(items: MakeupItem[]): PoolEntry['items'][] {
  const parts = groupBy(items, (item) =>
    JSON.stringify([item.newLessonId, item.proposal, item.closedReason]),
  );
  return [...parts.values()];
}

async function withFreeSlots(context: MemberContext, entries: PoolEntry[]): Promise<PoolEntry[]> {
  const stored = await selectLessonsById(
    context,
    entries.map(({ lostLesson }) => lostLesson.id),
  );
  const needs = entries.flatMap((entry) => {
    const lost = stored.find((lesson) => lesson.id === entry.lostLesson.id);
    return lost
      ? { ...lost, entry, studentIds: entry.items.map(({ studentId }) => studentId) }
      : [];
  });
  const slots = await firstFreeSlots(context, needs);
  return needs.map(({ entry }, index) => ({ ...entry, firstFreeSlot: slots[index] ?? null }));
}

export async function listMakeupPool(
  context: MemberContext,
  listing: Parsed<'listMakeupPool'>,
): Promise<Answer<'listMakeupPool'>> {
  const matches = matching(context, listing);
  // A lost lesson takes the place of its first matching item, so that no page splits it.
  const leadsItsLesson = sql`not exists (
    select from (select id, lesson_id, created_at from makeup_items where ${matches}) sibling
    where sibling.lesson_id = makeup_items.lesson_id
      and (sibling.created_at, sibling.id) < (makeup_items.created_at, makeup_items.id))`;
  const direction = listing.status === 'closed' ? desc : asc;
  const page = await pageByAge(context, and(matches, leadsItsLesson), listing, direction);
  const lessonIds = page.items.map(({ lessonId }) => lessonId);

  const [lostLessons, items, counts] = await Promise.all([
    loadLessonsById(context, lessonIds),
    loadItems(context, and(matches, isAnyOf(makeupItems.lessonId, lessonIds))),
    countWaiting(context, listing),
  ]);
  // The sort is stable, so lessons that were cancelled together keep their timetable order.
  const lostAt = new Map(page.items.map((first) => [first.lessonId, first.createdAt.getTime()]));
  const rankOf = (lesson: { id: string }) =>
    (lostAt.get(lesson.id) ?? 0) * (direction === asc ? 1 : -1);
  const entries = lostLessons
    .sort((a, b) => rankOf(a) - rankOf(b))
    .flatMap((lostLesson) =>
      standingAlike(items.filter(({ lessonId }) => lessonId === lostLesson.id)).map((part) => ({
        id: part[0].id,
        lostLesson,
        items: part,
        firstFreeSlot: null,
      })),
    );
  return {
    items: listing.status === 'open' ? await withFreeSlots(context, entries) : entries,
    nextCursor: page.nextCursor,
    counts,
  };
}
