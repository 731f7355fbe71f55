import type { Parsed } from '@kursiva/core/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { documentParts, documents } from '../../db/tables/documents';
import { recordArchiveEvent } from './archiveEvents';
import { getDocument } from './findDocuments';

/** The name goes with the content, since it often says whose it is and what is in it. */
export async function eraseDocuments(context: InstitutionContext, which: SQL): Promise<void> {
  const { db, now } = context;
  const erased = await db
    .update(documents)
    .set({ name: '', keyId: null, deletedAt: now })
    .where(and(which, isNull(documents.deletedAt)))
    .returning({ documentId: documents.id, studentId: documents.studentId });
  for (const document of erased) {
    await db.delete(documentParts).where(eq(documentParts.documentId, document.documentId));
    await recordArchiveEvent(context, 'deleted', document);
  }
}

export async function deleteDocument(context: MemberContext, input: Parsed<'deleteDocument'>) {
  const { id } = await getDocument(context, input);
  await eraseDocuments(context, eq(documents.id, id));
  return {};
}
