import type { Parsed } from '@kursiva/core/contract';
import { DOCUMENT_TYPES, type StudentDocument } from '@kursiva/core/contract/documents';
import { name as nameField } from '@kursiva/core/contract/fields';
import { LIMITS } from '@kursiva/core/rules/limits';
import { fileTypeFromBuffer } from 'file-type';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context';
import { documents } from '../../db/tables/documents';
import type { Upload } from '../../http/readUpload';
import { refuse } from '../../http/refuse';
import { recordArchiveEvent } from './archiveEvents';
import { requireConsent } from './consent';
import { getDocument } from './findDocuments';
import { currentKey, keyIdOf, writeParts } from './sealedParts';

/** PDF readers accept whitespace before the header, and some report generators write it. */
const PDF_HEADER = /^[ \t\r\n]*%PDF-/;
const PDF_HEADER_SEARCH_BYTES = 1024;

/** The bytes decide. A file's name and its declared type are only what the sender says. */
async function typeOf(content: Buffer): Promise<StudentDocument['type']> {
  if (content.length === 0) refuse('file_empty', { field: 'file' });
  if (PDF_HEADER.test(content.toString('latin1', 0, PDF_HEADER_SEARCH_BYTES)))
    return 'application/pdf';
  // The reader throws at some damaged archives, which are no documents either.
  const detected = await fileTypeFromBuffer(content).catch(() => undefined);
  const type = DOCUMENT_TYPES.find((allowed) => allowed === detected?.mime);
  return type ?? refuse('file_type_unsupported', { field: 'file' });
}

function nameAfter(file: Upload): string {
  const shortened = file.name.slice(0, LIMITS.nameLength).replace(/\p{Cs}$/u, '');
  return nameField.safeParse(shortened).data ?? refuse('required', { field: 'name' });
}

export async function storeDocument(
  context: MemberContext,
  { id: studentId, kind, name }: Parsed<'uploadDocument'>,
  file: Upload,
): Promise<StudentDocument> {
  // Asked again, since consent may have been withdrawn while the file was on its way.
  await requireConsent(context, { id: studentId });
  const document = {
    id: randomUUID(),
    studentId,
    kind,
    name: name ?? nameAfter(file),
    type: await typeOf(file.content),
    sizeBytes: file.content.length,
    keyId: keyIdOf(currentKey(context.services.settings)),
    uploadedBy: context.userId,
    uploadedAt: context.now,
  };
  await context.db.insert(documents).values(document);
  await writeParts(context, document, file.content);
  await recordArchiveEvent(context, 'uploaded', { studentId, documentId: document.id });
  return getDocument(context, document);
}
