import { ARCHIVE_ACTIONS, DOCUMENT_KINDS, DOCUMENT_TYPES } from '@kursiva/core/contract/documents';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, primaryId } from '../columns';
import { userId } from './access';
import { studentId } from './students';

export const consents = pgTable('consents', {
  studentId: studentId().primaryKey(),
  givenAt: instant().notNull(),
  givenBy: text().notNull(),
  recordedBy: userId().notNull(),
  recordedAt: instant().notNull(),
});

/** A deleted document keeps a row without name, key or parts, for its events to point at. */
export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    studentId: studentId().notNull(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    name: text().notNull(),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    /** The fingerprint of the key that its parts are sealed under. */
    keyId: text(),
    uploadedBy: userId().notNull(),
    uploadedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index('documents_by_student').on(table.studentId, table.uploadedAt, table.id),
    index('documents_by_key').on(table.keyId),
  ],
);

const documentId = () => uuid().references(() => documents.id, { onDelete: 'cascade' });

/** A file is sealed in parts, so that it can be sent without holding all of it in memory. */
export const documentParts = pgTable(
  'document_parts',
  {
    documentId: documentId().notNull(),
    /** Of its first byte in the file. */
    position: integer().notNull(),
    sealed: bytes().notNull(),
  },
  (table) => [
    primaryKey({ name: 'document_parts_key', columns: [table.documentId, table.position] }),
  ],
);

export const archiveEvents = pgTable(
  'archive_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    studentId: studentId().notNull(),
    documentId: documentId(),
    action: text({ enum: ARCHIVE_ACTIONS }).notNull(),
    userId: userId(),
    at: instant().notNull(),
  },
  (table) => [
    index('archive_events_by_student').on(table.studentId, table.id),
    index('archive_events_by_document').on(table.documentId, table.id),
  ],
);
