import type { Parsed } from '@kursiva/core/contract';
import { documentFileName } from '@kursiva/core/rules/documents';
import { Readable } from 'node:stream';
import type { MemberContext } from '../../context';
import type { FileAnswer } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { recordArchiveEvent } from './archiveEvents';
import { getDocument } from './findDocuments';
import { readPart, readParts } from './sealedParts';

export async function openDocument(
  context: MemberContext,
  input: Parsed<'getDocumentFile'>,
): Promise<FileAnswer> {
  const document = await getDocument(context, input);
  const { confirmedUntil } = context.signIn;
  const isConfirmed = confirmedUntil !== null && confirmedUntil > context.now;
  if (document.kind === 'health' && !isConfirmed) refuse('fresh_code_required');

  // A missing key must show now, while there is still time to answer with a refusal.
  await readPart(context, document, 0);
  await recordArchiveEvent(context, 'opened', {
    studentId: document.studentId,
    documentId: document.id,
  });
  return {
    name: documentFileName(document),
    type: document.type,
    content: Readable.from(readParts(context, document), { objectMode: false }),
  };
}
