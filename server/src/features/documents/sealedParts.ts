import { and, eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Context } from '../../context';
import { found } from '../../db/queries';
import { documentParts, documents } from '../../db/tables/documents';
import { refuse } from '../../http/refuse';
import { seal, unseal } from '../../sealing';
import type { Settings } from '../../settings';

const PART_BYTES = 256 * 1024;

interface SealedFile {
  id: string;
  sizeBytes: number;
}

/** Tells keys apart without giving one away. */
export const keyIdOf = (key: Buffer): string =>
  createHash('sha256').update(key).digest('hex').slice(0, 16);

export const currentKey = (settings: Settings): Buffer => settings.DOCUMENT_KEYS[0];

/** Ties a part to its place, so that a file that was reordered, cut short or swapped will not open. */
const labelOf = (file: SealedFile, position: number) => `${file.id}/${file.sizeBytes}/${position}`;

export async function writeParts(
  { db, services }: Context,
  file: SealedFile,
  content: Buffer,
): Promise<void> {
  for (let position = 0; position < content.length; position += PART_BYTES) {
    const part = content.subarray(position, position + PART_BYTES);
    const sealed = seal(currentKey(services.settings), part, labelOf(file, position));
    await db.insert(documentParts).values({ documentId: file.id, position, sealed });
  }
}

/** Reads the key's id with each part, since the file may move to a new key between two of them. */
export async function readPart(
  { db, services }: Context,
  file: SealedFile,
  position: number,
): Promise<Buffer> {
  const { sealed, keyId } = found(
    await db
      .select({ sealed: documentParts.sealed, keyId: documents.keyId })
      .from(documentParts)
      .innerJoin(documents, eq(documents.id, documentParts.documentId))
      .where(and(eq(documentParts.documentId, file.id), eq(documentParts.position, position))),
  );
  const key = services.settings.DOCUMENT_KEYS.find((known) => keyIdOf(known) === keyId);
  return unseal(key ?? refuse('document_key_missing'), sealed, labelOf(file, position));
}

export async function* readParts(context: Context, file: SealedFile): AsyncGenerator<Buffer> {
  for (let position = 0; position < file.sizeBytes;) {
    const part = await readPart(context, file, position);
    position += part.length;
    yield part;
  }
}
