import { settlePlan, type PlanOnOffer } from '@kursiva/core/rules/planChoice';
import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { placePlans, plans } from '../../db/tables/billing';
import { lessons, places } from '../../db/tables/lessons';
import { billPlans } from './billPlans';
import { isPlanOfPlace, isUsedUp } from './planSql';

type Place = Awaited<ReturnType<typeof loadPlaces>>[number];

/** The student's roster place in the lesson that a make-up replaces. */
interface ReplacedPlace {
  start: string;
  groupId: string | null;
  planId: string | null;
  settledAs: string | null;
}

/**
 * Follows any change to these lessons' marks, status, roster or time: settles each place's plan, and
 * writes the difference in charges.
 */
export async function billLessons(
  context: InstitutionContext,
  lessonIds: readonly string[],
): Promise<void> {
  const before = await loadPlaces(context, lessonIds);
  if (before.length === 0) return;
  const planFor = await loadPlanChoice(
    context,
    before.filter((place) => !place.settledAs),
  );
  const after = before.map((place) => ({
    ...place,
    planId: place.settledAs ? place.planId : planFor(place),
    settledAs: settlementOf(place),
    countedAt: place.status === 'done' && place.mark !== 'excused' ? place.start : null,
    wasCounted: place.countedAt !== null,
  }));

  await context.db.execute(sql`
    insert into place_plans (lesson_id, student_id, plan_id, settled_as, counted_at, institution_id)
    select *, ${context.institution.id}::uuid from jsonb_to_recordset(${JSON.stringify(after)}::jsonb)
      as place ("lessonId" uuid, "studentId" uuid, "planId" uuid, "settledAs" text, "countedAt" timestamptz)
    on conflict (lesson_id, student_id) do update
    set plan_id = excluded.plan_id, settled_as = excluded.settled_as, counted_at = excluded.counted_at`);

  const planIds = after.flatMap(({ planId, countedAt, wasCounted }) =>
    planId && (countedAt || wasCounted) ? [planId] : [],
  );
  await billPlans(context, planIds, lessonIds);
}

/** Being done settles a plan for good; being cancelled does so until the cancellation is undone. */
function settlementOf({ settledAs, status }: Place): Place['settledAs'] {
  if (settledAs === 'done') return 'done';
  return status === 'scheduled' ? null : status;
}

function loadPlaces({ db }: InstitutionContext, lessonIds: readonly string[]) {
  return db
    .select({
      lessonId: places.lessonId,
      studentId: places.studentId,
      mark: places.mark,
      status: lessons.status,
      start: lessons.start,
      groupId: lessons.groupId,
      planId: placePlans.planId,
      settledAs: placePlans.settledAs,
      countedAt: placePlans.countedAt,
      replaced: sql<ReplacedPlace | null>`(
        select json_build_object('start', lost.start, 'groupId', lost.group_id,
          'planId', lost_plan.plan_id, 'settledAs', lost_plan.settled_as)
        from lessons lost
        left join place_plans lost_plan
          on lost_plan.lesson_id = lost.id and lost_plan.student_id = ${places.studentId}
        where lost.id = ${lessons.makeupOfId})`,
    })
    .from(places)
    .innerJoin(lessons, eq(lessons.id, places.lessonId))
    .leftJoin(placePlans, isPlanOfPlace)
    .where(
      and(
        isAnyOf(lessons.id, lessonIds),
        or(ne(lessons.status, 'scheduled'), isNotNull(placePlans.settledAs)),
      ),
    );
}

async function loadPlanChoice({ db, zone }: InstitutionContext, unsettled: readonly Place[]) {
  const studentIds = unsettled.map((place) => place.studentId);
  const rows = await db
    .select({
      id: plans.id,
      studentId: plans.studentId,
      groupId: plans.groupId,
      createdAt: plans.createdAt,
      endedOn: plans.endedOn,
      usedUp: isUsedUp,
    })
    .from(plans)
    .where(and(isAnyOf(plans.studentId, studentIds), eq(plans.removed, false)));
  const onOffer = rows.map((plan) => ({ ...plan, madeOn: zone.dateOf(plan.createdAt) }));

  /** The replaced place is unsettled if its lesson is not done yet, or was cancelled before the student joined. */
  function findReplacedPlanId({ replaced }: Place, studentPlans: PlanOnOffer[]): string | null {
    if (!replaced) return null;
    if (replaced.settledAs) return replaced.planId;
    const date = zone.dateOf(new Date(replaced.start));
    return settlePlan(
      { date, groupId: replaced.groupId, chosenPlanId: replaced.planId, replacedPlanId: null },
      studentPlans,
    );
  }

  return (place: Place) => {
    const studentPlans = onOffer.filter((plan) => plan.studentId === place.studentId);
    return settlePlan(
      {
        date: zone.dateOf(place.start),
        groupId: place.groupId,
        chosenPlanId: place.planId,
        replacedPlanId: findReplacedPlanId(place, studentPlans),
      },
      studentPlans,
    );
  };
}
