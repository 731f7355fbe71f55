import { z } from 'zod';
import { defineEndpoints, defineRefusals, STAFF } from './endpoint';
import {
  clearable,
  count,
  id,
  localDate,
  moment,
  name,
  nothing,
  pageFields,
  pageOf,
} from './fields';

export const DOCUMENT_KINDS = ['health', 'contract', 'id', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;

export const ARCHIVE_ACTIONS = [
  'uploaded',
  'opened',
  'deleted',
  'consent_recorded',
  'consent_withdrawn',
] as const;

/** Without consent, everything but the student and the count is null. */
export const consent = z.object({
  studentId: id,
  kvkkConsentAt: moment.nullable(),
  givenBy: z.string().nullable(),
  recordedByName: z.string().nullable(),
  recordedAt: moment.nullable(),
  /** How many documents withdrawing it would erase. */
  documentCount: count,
});
export type Consent = z.infer<typeof consent>;

export const studentDocument = z.object({
  id,
  studentId: id,
  kind: z.enum(DOCUMENT_KINDS),
  fileId: id,
  name: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  sizeBytes: count,
  uploadedBy: id,
  uploadedByName: z.string().nullable(),
  uploadedAt: moment,
});
export type StudentDocument = z.infer<typeof studentDocument>;

export const archiveEvent = z.object({
  id: z.int(),
  action: z.enum(ARCHIVE_ACTIONS),
  at: moment,
  byName: z.string().nullable(),
  /** Null for a change of consent. A deleted document has lost its name. */
  document: studentDocument.pick({ id: true, kind: true, name: true, uploadedAt: true }).nullable(),
});
export type ArchiveEvent = z.infer<typeof archiveEvent>;

export const documentEndpoints = defineEndpoints({
  getConsent: {
    method: 'GET',
    path: '/students/:id/consent',
    summary: 'A student’s KVKK consent',
    access: STAFF,
    input: z.object({ id }),
    answer: consent,
  },
  recordConsent: {
    method: 'PUT',
    path: '/students/:id/consent',
    summary: 'Record or correct who gave consent and on which day; today if no day is given',
    access: STAFF,
    input: z.object({ id, givenBy: name, givenOn: clearable(localDate) }),
    answer: consent,
  },
  withdrawConsent: {
    method: 'DELETE',
    path: '/students/:id/consent',
    summary: 'Withdraw consent, which erases the student’s documents',
    access: STAFF,
    input: z.object({ id }),
    answer: consent,
  },
  listDocuments: {
    method: 'GET',
    path: '/students/:id/documents',
    summary: 'A student’s documents, newest first',
    access: STAFF,
    input: z.object({ id, ...pageFields }),
    answer: pageOf(studentDocument),
  },
  uploadDocument: {
    method: 'POST',
    path: '/students/:id/documents',
    summary: 'Add a PDF, JPG or PNG of up to 10 MB, named after its file if no name is given',
    access: STAFF,
    creates: true,
    upload: true,
    input: z.object({ id, kind: z.enum(DOCUMENT_KINDS), name: clearable(name) }),
    answer: studentDocument,
  },
  listArchiveEvents: {
    method: 'GET',
    path: '/students/:id/document-log',
    summary: 'Who uploaded, opened and deleted a student’s documents, newest first',
    access: STAFF,
    input: z.object({ id, documentId: id.optional(), ...pageFields }),
    answer: pageOf(archiveEvent),
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'One document, without its content',
    access: STAFF,
    input: z.object({ id }),
    answer: studentDocument,
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    summary: 'A document’s content. Each opening is recorded; a health document needs a fresh code',
    access: STAFF,
    input: z.object({ id }),
    answer: 'file',
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Erase a document',
    access: STAFF,
    input: z.object({ id }),
    answer: nothing,
  },
});

export const documentRefusals = defineRefusals({
  consent_required: {
    status: 409,
    en: 'Record KVKK consent before you upload a document.',
    tr: 'Belge yüklemeden önce KVKK açık rızasını kaydedin.',
  },
  consent_in_future: {
    status: 400,
    en: 'The consent date cannot be in the future.',
    tr: 'Açık rıza tarihi gelecekte olamaz.',
  },
  file_missing: { status: 400, en: 'Attach one file.', tr: 'Bir dosya ekleyin.' },
  file_empty: {
    status: 400,
    en: 'This file is empty. Choose another one.',
    tr: 'Bu dosya boş. Başka bir dosya seçin.',
  },
  file_too_large: {
    status: 413,
    en: 'A document can be at most 10 MB.',
    tr: 'Bir belge en fazla 10 MB olabilir.',
  },
  file_type_unsupported: {
    status: 415,
    en: 'This file is not a PDF, JPG or PNG.',
    tr: 'Bu dosya PDF, JPG veya PNG değil.',
  },
  fresh_code_required: {
    status: 403,
    en: 'A health document opens only with a fresh one-time code.',
    tr: 'Sağlık raporu yalnızca yeni bir doğrulama koduyla açılır.',
  },
  document_key_missing: {
    status: 500,
    en: 'The server lacks the key of this document. Tell whoever runs Kursiva for you.',
    tr: 'Bu belgenin anahtarı sunucuda yok. Kursiva’yı sizin için işleten kişiye bildirin.',
  },
});
