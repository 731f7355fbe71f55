import { and, eq, sql } from 'drizzle-orm';
import { placePlans } from '../../db/tables/billing';
import { places } from '../../db/tables/lessons';

export const isPlanOfPlace = and(
  eq(placePlans.lessonId, places.lessonId),
  eq(placePlans.studentId, places.studentId),
);

/** How many lessons count under the row of `plans`. */
export const countedLessons = sql`(
  select count(*) from place_plans counted
  where counted.plan_id = plans.id and counted.counted_at is not null and not counted.uncovered
)`.mapWith(Number);

/** The number of the last package that the row of `plans` owes, or null while it renews. */
export const finalPackage = sql<number | null>`case
  when plans.type = 'package' and plans.ended_on is not null then (
    select max((owed.origin ->> 'number')::int) from charges owed
    where owed.plan_id = plans.id and owed.void_cause is distinct from 'not_owed')
  else plans.last_package end`;

/** A package that does not renew and has no lesson left. */
export const isUsedUp = sql<boolean>`(
  plans.last_package is not null and ${countedLessons} >= plans.last_package * plans.package_size)`;

export const isLive = sql<boolean>`(plans.ended_on is null and not ${isUsedUp})`;

const isCounted = sql`${placePlans.countedAt} is not null`;
const isUnbilled = sql`(${placePlans.planId} is null or ${placePlans.uncovered})`;

export const hasPricing = {
  unpriced: sql`${isCounted} and ${isUnbilled} and not ${placePlans.free}`,
  free: sql`${isCounted} and ${isUnbilled} and ${placePlans.free}`,
  priced: sql`${isCounted} and not ${isUnbilled}`,
};
