import { eq } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { consents, documents } from '../../db/tables/documents';
import { eraseDocuments } from './eraseDocuments';

/** Erases a student's documents and consent. The record of who did what stays: it holds neither. */
export async function forgetStudent(
  context: InstitutionContext,
  student: { id: string },
): Promise<void> {
  await eraseDocuments(context, eq(documents.studentId, student.id));
  await context.db.delete(consents).where(eq(consents.studentId, student.id));
}
