import { and, eq, inArray } from 'drizzle-orm';
import { buffer } from 'node:stream/consumers';
import { inInstitution, type Services } from '../../context';
import { documentParts, documents } from '../../db/tables/documents';
import { students } from '../../db/tables/students';
import { currentKey, keyIdOf, readParts, writeParts } from './sealedParts';

const DOCUMENTS_PER_SWEEP = 25;

/** Moves documents from the older keys to the current one, so that those can be retired. */
export async function resealDocuments(services: Services): Promise<void> {
  const { db, settings, log } = services;
  const keyId = keyIdOf(currentKey(settings));
  const olderKeyIds = settings.DOCUMENT_KEYS.map(keyIdOf).filter((id) => id !== keyId);
  if (olderKeyIds.length === 0) return;

  const underOlderKey = inArray(documents.keyId, olderKeyIds);
  const files = await db
    .select({
      id: documents.id,
      sizeBytes: documents.sizeBytes,
      institutionId: students.institutionId,
    })
    .from(documents)
    .innerJoin(students, eq(students.id, documents.studentId))
    .where(underOlderKey)
    .limit(DOCUMENTS_PER_SWEEP);

  for (const file of files) {
    await inInstitution(services, file.institutionId, async (context) => {
      const stillWaiting = and(eq(documents.id, file.id), underOlderKey);
      if ((await context.db.$count(documents, stillWaiting)) === 0) return;
      const content = await buffer(readParts(context, file));
      await context.db.delete(documentParts).where(eq(documentParts.documentId, file.id));
      await writeParts(context, file, content);
      await context.db.update(documents).set({ keyId }).where(stillWaiting);
    }).catch((error: unknown) =>
      log.error({ err: error, documentId: file.id }, 'resealing failed'),
    );
  }
}
