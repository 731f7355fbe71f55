import type { documentEndpoints } from '@kursiva/core/contract/documents';
import type { Routes } from '../../http/handler';
import { listArchiveEvents } from './archiveEvents';
import { getConsent, recordConsent, requireConsent, withdrawConsent } from './consent';
import { deleteDocument } from './eraseDocuments';
import { getDocument, listDocuments } from './findDocuments';
import { openDocument } from './openDocument';
import { storeDocument } from './storeDocument';

export const documentRoutes: Routes<typeof documentEndpoints> = {
  getConsent,
  recordConsent,
  withdrawConsent,
  listDocuments,
  uploadDocument: { beforeUpload: requireConsent, store: storeDocument },
  listArchiveEvents,
  getDocument,
  getDocumentFile: openDocument,
  deleteDocument,
};
