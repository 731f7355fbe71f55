import { DAY_MS, firstDayOf, monthOf, type LocalDate } from '@kursiva/core/rules/dates';
import { institutionStatus } from '@kursiva/core/rules/trial';
import { zoneOf } from '@kursiva/core/rules/zone';
import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import pMap from 'p-map';
import { inInstitution, type InstitutionContext, type Services } from '../../context';
import { plans } from '../../db/tables/billing';
import { institutions } from '../../db/tables/institution';
import { billPlans } from './billPlans';

async function billMonthsBegun(context: InstitutionContext): Promise<void> {
  const due = await context.db
    .select({ id: plans.id })
    .from(plans)
    .where(
      and(eq(plans.institutionId, context.institution.id), lte(plans.nextMonthOn, context.today)),
    );
  await billPlans(
    context,
    due.map((plan) => plan.id),
  );
}

/** The sweep's step: charges each month that has begun and has not been charged. */
export async function billMonths(services: Services): Promise<void> {
  const now = services.clock.now();
  const nextMonthOn = sql<LocalDate>`(
    select min(plan.next_month_on) from plans plan where plan.institution_id = institutions.id)`;
  const latestDateOnEarth = zoneOf('UTC').dateOf(new Date(now.getTime() + DAY_MS));
  const nearlyDue = await services.db
    .select({ id: institutions.id, timezone: institutions.timezone, nextMonthOn })
    .from(institutions)
    .where(
      and(
        or(eq(institutions.activated, true), gt(institutions.trialEndsAt, now)),
        lte(nextMonthOn, latestDateOnEarth),
      ),
    );

  const due = nearlyDue.filter((row) => row.nextMonthOn <= zoneOf(row.timezone).dateOf(now));
  await pMap(due, ({ id }) => inInstitution(services, id, billMonthsBegun), {
    concurrency: 2,
    stopOnError: false,
  });
}

/**
 * Call before an ended trial is extended or activated, while its end is still known. Months that
 * began before that end are charged; those that lay wholly after it never are.
 */
export async function skipLapsedMonths(context: InstitutionContext): Promise<void> {
  const { db, institution, now, today, zone } = context;
  if (institutionStatus(institution, now) !== 'expired') return;
  const lastDayOfTrial = zone.dateOf(new Date(institution.trialEndsAt.getTime() - 1));
  await billMonthsBegun({ ...context, today: lastDayOfTrial });
  const thisMonthOn = firstDayOf(monthOf(today));
  await db
    .update(plans)
    .set({ nextMonthOn: thisMonthOn })
    .where(and(eq(plans.institutionId, institution.id), lt(plans.nextMonthOn, thisMonthOn)));
}
