import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { placePlans, plans } from '../../db/tables/billing';
import { lessons, places } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { isLive, isPlanOfPlace } from './planSql';

interface Choice {
  lessonIds: readonly string[];
  studentId: string;
  planId: string;
}

/** Refuses a plan that is someone else's, or is for another group than these lessons. */
export async function findFittingPlan(
  { db, institution }: InstitutionContext,
  { lessonIds, studentId, planId }: Choice,
) {
  const rows = await db
    .select({
      ...getTableColumns(plans),
      live: isLive,
      fits: sql<boolean>`not exists (
        select from lessons
        where ${isAnyOf(lessons.id, lessonIds)} and lessons.group_id is distinct from plans.group_id)`,
    })
    .from(plans)
    .where(
      and(
        eq(plans.id, planId),
        eq(plans.institutionId, institution.id),
        eq(plans.studentId, studentId),
        eq(plans.removed, false),
      ),
    );
  const plan = found(rows, 'planId');
  return plan.fits ? plan : refuse('plan_does_not_fit', { field: 'planId' });
}

/** Records the editor's choice of plan for those of the lessons that are still scheduled. */
export async function choosePlan(context: InstitutionContext, choice: Choice): Promise<void> {
  const plan = await findFittingPlan(context, choice);
  if (!plan.live) refuse('plan_ended', { field: 'planId' });
  await context.db.execute(sql`
    insert into place_plans (lesson_id, student_id, institution_id, plan_id)
    select lessons.id, place.student_id, lessons.institution_id, ${plan.id}::uuid
    from lessons join places place on place.lesson_id = lessons.id
    where ${isAnyOf(lessons.id, choice.lessonIds)} and lessons.status = 'scheduled'
      and place.student_id = ${choice.studentId}
    on conflict (lesson_id, student_id) do update
    set plan_id = excluded.plan_id, settled_as = null, free = false, uncovered = false`);
}

/** Writes down what was understood while this was the student's only plan for private lessons. */
export async function keepPlannedLessons(
  context: InstitutionContext,
  { id: planId, studentId }: { id: string; studentId: string },
): Promise<void> {
  const planned = await context.db
    .select({ id: lessons.id })
    .from(places)
    .innerJoin(lessons, eq(lessons.id, places.lessonId))
    .leftJoin(placePlans, isPlanOfPlace)
    .where(
      and(
        eq(places.studentId, studentId),
        eq(lessons.status, 'scheduled'),
        isNull(lessons.groupId),
        isNull(placePlans.settledAs),
      ),
    );
  await choosePlan(context, { lessonIds: planned.map((lesson) => lesson.id), studentId, planId });
}
