import type { Parsed } from '@kursiva/core/contract';
import type { StudentDocument } from '@kursiva/core/contract/documents';
import { id as idField, type Page } from '@kursiva/core/contract/fields';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { authorName, findStudent } from '../../db/lookups';
import { found } from '../../db/queries';
import { visibleStudents } from '../../db/scope';
import { documents } from '../../db/tables/documents';
import { students } from '../../db/tables/students';
import { readCursor, toPage } from '../../http/paging';

/** A document follows its student: whoever manages their branch today may reach it. */
async function findDocuments(
  { db, scope, zone }: MemberContext,
  which: SQL | undefined,
  limit: number,
): Promise<StudentDocument[]> {
  const rows = await db
    .select({
      id: documents.id,
      studentId: documents.studentId,
      kind: documents.kind,
      name: documents.name,
      type: documents.type,
      sizeBytes: documents.sizeBytes,
      uploadedBy: documents.uploadedBy,
      uploadedByName: authorName(documents.uploadedBy),
      uploadedAt: documents.uploadedAt,
    })
    .from(documents)
    .innerJoin(students, eq(students.id, documents.studentId))
    .where(and(which, isNull(documents.deletedAt), visibleStudents(scope)))
    .orderBy(desc(documents.uploadedAt), desc(documents.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, fileId: row.id, uploadedAt: zone.momentOf(row.uploadedAt) }));
}

export async function getDocument(
  context: MemberContext,
  { id }: Parsed<'getDocument'>,
): Promise<StudentDocument> {
  return found(await findDocuments(context, eq(documents.id, id), 1));
}

export async function listDocuments(
  context: MemberContext,
  { id, cursor, limit }: Parsed<'listDocuments'>,
): Promise<Page<StudentDocument>> {
  await findStudent(context, id);
  const lastId = readCursor(cursor, idField);
  const older = lastId
    ? sql`(${documents.uploadedAt}, ${documents.id})
        < (select shown.uploaded_at, shown.id from documents shown where shown.id = ${lastId})`
    : undefined;
  const rows = await findDocuments(context, and(eq(documents.studentId, id), older), limit + 1);
  return toPage(rows, limit, (document) => document.id);
}
