import type { Answer, Parsed } from '@kursiva/core/contract';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, eq, gte, lte } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { findTeacher } from '../../../db/lookups';
import { found } from '../../../db/queries';
import { absences } from '../../../db/tables/closedDays';
import { lessons } from '../../../db/tables/lessons';
import { lessonsDuring, loadAffectedLessons } from './affectedLessons';
import { coverLessons, previewCover } from './coverLessons';

type AwayDays = Parsed<'previewAbsence'>;

const absenceColumns = {
  id: absences.id,
  teacherId: absences.teacherId,
  from: absences.firstDay,
  to: absences.lastDay,
};

const lessonsMissed = (context: MemberContext, { id, from, to }: AwayDays) =>
  loadAffectedLessons(
    context,
    and(eq(lessons.teacherId, id), lessonsDuring(context, [{ firstDay: from, lastDay: to }])),
  );

export async function previewAbsence(context: MemberContext, days: AwayDays) {
  const teacher = await findTeacher(context, days.id);
  return previewCover(context, teacher, await lessonsMissed(context, days));
}

export async function createAbsence(
  context: MemberContext,
  input: Parsed<'createAbsence'>,
): Promise<Answer<'createAbsence'>> {
  const { id: teacherId, from: firstDay, to: lastDay } = input;
  await findTeacher(context, teacherId);
  const outcome = await coverLessons(context, await lessonsMissed(context, input), input);

  // Each branch's manager reports the same days, and an illness is reported again as it drags on.
  await context.db
    .delete(absences)
    .where(
      and(
        eq(absences.teacherId, teacherId),
        gte(absences.firstDay, firstDay),
        lte(absences.lastDay, lastDay),
      ),
    );
  const saved = await context.db
    .insert(absences)
    .values({ teacherId, firstDay, lastDay })
    .returning(absenceColumns);
  return { ...found(saved), ...outcome };
}

export async function listAbsences(
  context: MemberContext,
  { id }: Parsed<'listAbsences'>,
): Promise<Answer<'listAbsences'>> {
  await findTeacher(context, id);
  const items = await context.db
    .select(absenceColumns)
    .from(absences)
    .where(and(eq(absences.teacherId, id), gte(absences.lastDay, context.today)))
    .orderBy(absences.firstDay)
    .limit(LIMITS.largestPage);
  return { items, nextCursor: null };
}

export async function removeAbsence(context: MemberContext, { id }: Parsed<'removeAbsence'>) {
  const { teacherId } = found(await context.db.select().from(absences).where(eq(absences.id, id)));
  await findTeacher(context, teacherId);
  await context.db.delete(absences).where(eq(absences.id, id));
  return {};
}
