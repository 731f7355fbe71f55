import type { Parsed } from '@kursiva/core/contract';
import type { Consent } from '@kursiva/core/contract/documents';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { authorName, findStudent } from '../../db/lookups';
import { found } from '../../db/queries';
import { visibleStudents } from '../../db/scope';
import { consents, documents } from '../../db/tables/documents';
import { students } from '../../db/tables/students';
import { refuse } from '../../http/refuse';
import { recordArchiveEvent } from './archiveEvents';
import { forgetStudent } from './forgetStudent';

export async function getConsent(
  { db, scope, zone }: MemberContext,
  { id }: Parsed<'getConsent'>,
): Promise<Consent> {
  const { givenAt, recordedAt, ...consent } = found(
    await db
      .select({
        studentId: students.id,
        givenAt: consents.givenAt,
        givenBy: consents.givenBy,
        recordedAt: consents.recordedAt,
        recordedByName: authorName(consents.recordedBy),
        documentCount: db.$count(
          documents,
          and(eq(documents.studentId, id), isNull(documents.deletedAt)),
        ),
      })
      .from(students)
      .leftJoin(consents, eq(consents.studentId, students.id))
      .where(and(eq(students.id, id), visibleStudents(scope))),
  );
  return {
    ...consent,
    kvkkConsentAt: givenAt && zone.momentOf(givenAt),
    recordedAt: recordedAt && zone.momentOf(recordedAt),
  };
}

export async function requireConsent(context: MemberContext, student: { id: string }) {
  if (!(await getConsent(context, student)).kvkkConsentAt) refuse('consent_required');
}

export async function recordConsent(
  context: MemberContext,
  { id, givenBy, givenOn }: Parsed<'recordConsent'>,
): Promise<Consent> {
  const { db, now, today, zone, userId } = context;
  await findStudent(context, id);
  if (givenOn && givenOn > today) refuse('consent_in_future', { field: 'givenOn' });

  const givenAt = givenOn && givenOn < today ? zone.startOf(givenOn) : now;
  const consent = { givenAt, givenBy, recordedBy: userId, recordedAt: now };
  await db
    .insert(consents)
    .values({ studentId: id, ...consent })
    .onConflictDoUpdate({ target: consents.studentId, set: consent });
  await recordArchiveEvent(context, 'consent_recorded', { studentId: id });
  return getConsent(context, { id });
}

export async function withdrawConsent(
  context: MemberContext,
  student: Parsed<'withdrawConsent'>,
): Promise<Consent> {
  const consent = await getConsent(context, student);
  if (!consent.kvkkConsentAt) return consent;
  await recordArchiveEvent(context, 'consent_withdrawn', { studentId: student.id });
  await forgetStudent(context, student);
  return getConsent(context, student);
}
