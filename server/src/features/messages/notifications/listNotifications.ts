import type { Answer, Parsed } from '@kursiva/core/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { groups } from '../../../db/tables/groups';
import { lessons } from '../../../db/tables/lessons';
import { notifications } from '../../../db/tables/messages';
import { students } from '../../../db/tables/students';
import { readCursor, toPage } from '../../../http/paging';
import { getUnreadCount, ownNotifications } from '../unreadCount';

export async function listNotifications(
  context: MemberContext,
  { cursor, limit }: Parsed<'listNotifications'>,
): Promise<Answer<'listNotifications'>> {
  const { db, scope, zone } = context;
  const before = readCursor(cursor, z.int().positive());
  const rows = await db
    .select({
      stored: notifications,
      subjectName: sql<string>`coalesce(${students.name}, ${groups.name}, '')`,
    })
    .from(notifications)
    .leftJoin(students, eq(students.id, notifications.studentId))
    .leftJoin(lessons, eq(lessons.id, notifications.lessonId))
    .leftJoin(groups, eq(groups.id, lessons.groupId))
    .where(and(ownNotifications(scope), before ? lt(notifications.position, before) : undefined))
    .orderBy(desc(notifications.position))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => row.stored.position);
  const items = page.items.map(({ stored, subjectName }) => {
    const { position, membershipId, branchId, readAt, start, createdAt, ...fields } = stored;
    return {
      ...fields,
      subjectName,
      start: start && zone.momentOf(start),
      createdAt: zone.momentOf(createdAt),
      read: readAt !== null,
    };
  });
  return { ...page, items, ...(await getUnreadCount(context)) };
}
