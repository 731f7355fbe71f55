import type { Parsed } from '@kursiva/core/contract';
import type { ArchiveEvent } from '@kursiva/core/contract/documents';
import type { Page } from '@kursiva/core/contract/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { InstitutionContext, MemberContext } from '../../context';
import { authorName, findStudent } from '../../db/lookups';
import { archiveEvents, documents } from '../../db/tables/documents';
import { readCursor, toPage } from '../../http/paging';

export async function recordArchiveEvent(
  { db, userId, now }: InstitutionContext,
  action: ArchiveEvent['action'],
  subject: { studentId: string; documentId?: string },
): Promise<void> {
  await db.insert(archiveEvents).values({ ...subject, action, userId, at: now });
}

export async function listArchiveEvents(
  context: MemberContext,
  { id, documentId, cursor, limit }: Parsed<'listArchiveEvents'>,
): Promise<Page<ArchiveEvent>> {
  const { db, zone } = context;
  await findStudent(context, id);
  const before = readCursor(cursor, z.int());
  const rows = await db
    .select({
      id: archiveEvents.id,
      action: archiveEvents.action,
      at: archiveEvents.at,
      byName: authorName(archiveEvents.userId),
      document: {
        id: documents.id,
        kind: documents.kind,
        name: documents.name,
        uploadedAt: documents.uploadedAt,
      },
    })
    .from(archiveEvents)
    .leftJoin(documents, eq(documents.id, archiveEvents.documentId))
    .where(
      and(
        eq(archiveEvents.studentId, id),
        documentId ? eq(archiveEvents.documentId, documentId) : undefined,
        before === undefined ? undefined : lt(archiveEvents.id, before),
      ),
    )
    .orderBy(desc(archiveEvents.id))
    .limit(limit + 1);
  const events = rows.map(({ at, document, ...event }) => ({
    ...event,
    at: zone.momentOf(at),
    document: document && { ...document, uploadedAt: zone.momentOf(document.uploadedAt) },
  }));
  return toPage(events, limit, (event) => event.id);
}
