import type { Parsed } from '@kursiva/core/contract';
import { FIRST_STEPS, type Dashboard, type FirstStep } from '@kursiva/core/contract/homes';
import { daysBetween } from '@kursiva/core/rules/dates';
import { and, count, gte, lt, min, ne, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { visibleLessons, visibleMoney, visibleStudents, visibleTeachers } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { lessons, makeupItems } from '../../../db/tables/lessons';
import { monthsMoney } from '../../billing/charges/summary';
import { isOverdue } from '../../billing/moneySql';
import { hasEnded } from '../../lessons/listLessons';
import { loadLessons } from '../../lessons/loadLessons';
import { visibleItems } from '../../lessons/makeups/loadItems';
import { unreadCount } from '../../messages/unreadCount';
import { unmarkedCount } from './unmarkedCount';

const LESSONS_SHOWN = sql.raw('12');

async function countEverything(context: MemberContext, heldToday?: SQL, branchId?: string) {
  const { db, scope, today } = context;
  const rows = await db
    .select({
      open: count(),
      oldest: min(makeupItems.createdAt),
      // One proposal can serve several items of a group lesson.
      proposals: sql<number>`(count(distinct (lesson_id, proposed_start, proposed_room_id))
        filter (where proposed_start is not null))::int`,
      total: sql<number>`(select count(*)::int from lessons where ${heldToday})`,
      hasLessons: sql<boolean>`(select max(start) is not null from lessons
        where institution_id = ${scope.institutionId})`,
      studentCount: sql<number>`(select count(*)::int from students
        where ${visibleStudents(scope, branchId)} and active)`,
      overdueStudents: sql<number>`(select count(distinct student_id)::int from charges
        where ${visibleMoney(scope, charges, branchId)} and ${isOverdue(today)})`,
      unmarkedCount: unmarkedCount(context, branchId),
      unreadCount: unreadCount(scope),
    })
    .from(makeupItems)
    .where(and(visibleItems(scope, branchId), sql`${makeupItems.status} = 'open'`));
  return found(rows);
}

/** Those that have not ended, and in what room is left, those that ended last. */
function lessonsAroundNow(context: MemberContext, heldToday?: SQL) {
  return loadLessons(
    context,
    sql`lessons.id = any(array(select id from lessons where ${heldToday}
      order by case when not ${hasEnded(context.now)} then start end nulls last, start desc, id
      limit ${LESSONS_SHOWN}))`,
  );
}

async function firstStepsTaken({ db, scope }: MemberContext): Promise<FirstStep[]> {
  const { rows } = await db.execute<Partial<Record<FirstStep, boolean>>>(sql`select
    exists (select from rooms join branches on branches.id = rooms.branch_id
      where branches.institution_id = ${scope.institutionId} and not rooms.removed) as rooms,
    exists (select from teachers where ${visibleTeachers(scope)} and active) as teacher,
    exists (select from students where ${visibleStudents(scope)} and active) as student`);
  return FIRST_STEPS.filter((step) => found(rows)[step]);
}

export async function getDashboard(
  context: MemberContext,
  { branchId }: Parsed<'getDashboard'>,
): Promise<Dashboard> {
  const { scope, zone, today } = context;
  const heldToday = and(
    visibleLessons(scope, branchId),
    gte(lessons.start, zone.startOf(today)),
    lt(lessons.start, zone.endOf(today)),
    ne(lessons.status, 'cancelled'),
  );
  const [{ open, oldest, proposals, total, hasLessons, ...counts }, items, money] =
    await Promise.all([
      countEverything(context, heldToday, branchId),
      lessonsAroundNow(context, heldToday),
      monthsMoney(context, branchId),
    ]);
  const oldestDays = oldest && Math.max(0, daysBetween(zone.dateOf(oldest), today));
  return {
    ...counts,
    today,
    collectedKurus: money.collectedKurus,
    expectedKurus: money.expectedKurus,
    overdueKurus: money.overdueKurus,
    pool: { open, oldestDays, proposals },
    lessonsToday: { total, items },
    firstSteps: scope.role === 'owner' && !hasLessons ? await firstStepsTaken(context) : null,
  };
}
