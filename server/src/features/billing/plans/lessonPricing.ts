import type { Answer, Parsed } from '@kursiva/core/contract';
import { MOST_UNPRICED_COUNTED } from '@kursiva/core/contract/charges';
import { id, moment } from '@kursiva/core/contract/fields';
import { lessonsCovered } from '@kursiva/core/rules/pricing';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { findStudent } from '../../../db/lookups';
import { isAnyOf } from '../../../db/queries';
import { visibleLessons, visibleStudents } from '../../../db/scope';
import { placePlans } from '../../../db/tables/billing';
import { lessons } from '../../../db/tables/lessons';
import { students } from '../../../db/tables/students';
import { readCursor, toPage } from '../../../http/paging';
import { refuse } from '../../../http/refuse';
import { billPlans } from '../billPlans';
import { findFittingPlan } from '../choosePlan';
import { hasPricing } from '../planSql';
import { findPlan } from './readPlans';

/** A branch filter goes by the student, as the charge for the lesson would. */
function selectPlaces({ db, scope }: MemberContext, where: SQL | undefined, branchId?: string) {
  return db
    .select({
      lessonId: placePlans.lessonId,
      studentId: placePlans.studentId,
      planId: placePlans.planId,
      studentName: students.name,
      start: lessons.start,
      durationMin: lessons.durationMin,
      teacherName: sql<string>`(select name from teachers where id = ${lessons.teacherId})`,
      groupId: lessons.groupId,
      groupName: sql<string | null>`(select name from groups where id = ${lessons.groupId})`,
    })
    .from(placePlans)
    .innerJoin(lessons, eq(lessons.id, placePlans.lessonId))
    .innerJoin(students, eq(students.id, placePlans.studentId))
    .where(
      and(
        eq(placePlans.institutionId, scope.institutionId),
        visibleStudents(scope, branchId),
        visibleLessons(scope),
        where,
      ),
    );
}

export async function countUnpriced(context: MemberContext, branchId?: string): Promise<number> {
  const first = selectPlaces(context, hasPricing.unpriced, branchId).limit(MOST_UNPRICED_COUNTED);
  return context.db.$count(sql`${first} as unpriced`);
}

const sortKey = z.tuple([moment, id]);

export async function listLessonPricing(
  context: MemberContext,
  { pricing, studentId, planId, branchId, cursor, limit }: Parsed<'listLessonPricing'>,
): Promise<Answer<'listLessonPricing'>> {
  if (studentId) await findStudent(context, studentId);
  const after = readCursor(cursor, sortKey);
  const where = and(
    hasPricing[pricing],
    studentId ? eq(placePlans.studentId, studentId) : undefined,
    planId ? eq(placePlans.planId, planId) : undefined,
    after && sql`(${placePlans.countedAt}, ${placePlans.studentId}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await selectPlaces(context, where, branchId)
    .orderBy(desc(placePlans.countedAt), desc(placePlans.studentId))
    .limit(limit + 1);
  const items = rows.map(({ planId, ...row }) => ({
    ...row,
    start: context.zone.momentOf(row.start),
  }));
  return toPage(items, limit, (item) => [item.start, item.studentId]);
}

/** Staff may name an ended plan here: the lessons may have been held while it ran. */
export async function priceLessons(
  context: MemberContext,
  { studentId, lessonIds, pricing, planId }: Parsed<'priceLessons'>,
): Promise<Answer<'priceLessons'>> {
  const arePicked = and(
    eq(placePlans.studentId, studentId),
    isAnyOf(placePlans.lessonId, lessonIds),
  );
  const picked = await selectPlaces(context, and(arePicked, eq(lessons.status, 'done')));
  if (picked.length < lessonIds.length) refuse('not_found', { field: 'lessonIds' });

  if (planId) {
    await findFittingPlan(context, { lessonIds, studentId, planId });
    const plan = await findPlan(context, planId);
    const left = lessonsCovered({ ...plan, lastPackage: plan.finalPackage }) - plan.countedLessons;
    const covered = await selectPlaces(
      context,
      and(arePicked, hasPricing.priced, eq(placePlans.planId, planId)),
    );
    if (picked.length - covered.length > left)
      refuse('package_has_no_room', { field: 'planId', left });
  }

  await context.db
    .update(placePlans)
    .set({ planId: planId ?? null, free: pricing === 'free', uncovered: false })
    .where(arePicked);
  const planIds = [...picked, { planId }].flatMap((place) => place.planId ?? []);
  await billPlans(context, planIds, lessonIds);
  return {};
}
