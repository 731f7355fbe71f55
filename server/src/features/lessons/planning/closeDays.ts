import type { Answer, Parsed } from '@kursiva/core/contract';
import { closedDayAt, isWithin } from '@kursiva/core/rules/closedDays';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import type { Scope } from '../../../db/scope';
import { closedDays } from '../../../db/tables/closedDays';
import { lessons } from '../../../db/tables/lessons';
import { refuse } from '../../../http/refuse';
import { cancelLessons } from '../cancelLessons';
import { idsOf } from '../storedLessons';
import { lessonsDuring, loadAffectedLessons, requirePreviewed } from './affectedLessons';
import { linkToClosedDays } from './closedDayLinks';
import { closedDayColumns, loadClosedDays } from './loadClosedDays';

type Closing = Parsed<'previewClosedDays'>;

export function requireSayOver(scope: Scope, branchId: string | null | undefined): void {
  if (!branchId && scope.role !== 'owner') refuse('only_owner_closes_all', { field: 'branchId' });
}

async function refuseRepeats(context: MemberContext, { branchId, days }: Closing): Promise<void> {
  const [from] = days.map((day) => day.firstDay).sort();
  const covering = (await loadClosedDays(context, { from })).find(
    (closed) =>
      (closed.branchId === null || closed.branchId === branchId) &&
      days.some((day) => isWithin(day, closed)),
  );
  if (covering) refuse('already_closed', { name: covering.name });
}

export async function previewClosedDays(
  context: MemberContext,
  { branchId, days }: Closing,
): Promise<Answer<'previewClosedDays'>> {
  requireSayOver(context.scope, branchId);
  await refuseRepeats(context, { branchId, days });
  const atBranch = branchId ? eq(lessons.branchId, branchId) : undefined;
  return {
    lessons: await loadAffectedLessons(context, and(lessonsDuring(context, days), atBranch)),
  };
}

export async function createClosedDays(
  context: MemberContext,
  { branchId, days, lessonIds }: Parsed<'createClosedDays'>,
): Promise<Answer<'createClosedDays'>> {
  const { lessons: lost } = await previewClosedDays(context, { branchId, days });
  requirePreviewed(lost, lessonIds);

  const saved = await context.db
    .insert(closedDays)
    .values(days.map((day) => ({ ...day, branchId, institutionId: context.institution.id })))
    .returning(closedDayColumns);
  const causes = lost.map(
    ({ start, durationMin }) => closedDayAt(saved, start, durationMin) ?? found(saved),
  );
  const reasons = causes.map(({ name }) => name);
  await cancelLessons(context, idsOf(lost), reasons);
  await linkToClosedDays(context, idsOf(lost), idsOf(causes));
  return { closedDays: saved, cancelled: lost.length };
}
