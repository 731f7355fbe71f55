import type { Parsed } from '@kursiva/core/contract';
import { id, moment, type Page } from '@kursiva/core/contract/fields';
import type { Plan } from '@kursiva/core/contract/plans';
import { packageUse } from '@kursiva/core/rules/pricing';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { findStudent } from '../../../db/lookups';
import { found, totalOf } from '../../../db/queries';
import { visibleMoney, visibleStudents } from '../../../db/scope';
import { charges, plans } from '../../../db/tables/billing';
import { groups } from '../../../db/tables/groups';
import { students } from '../../../db/tables/students';
import { readCursor, toPage } from '../../../http/paging';
import { dueTotal } from '../moneySql';
import { countedLessons, finalPackage, isLive } from '../planSql';

function selectPlans({ db, scope }: MemberContext, where: SQL | undefined) {
  const overCharges = (total: SQL) =>
    sql`(select ${total} from charges
      where charges.plan_id = plans.id and ${visibleMoney(scope, charges)})`.mapWith(Number);
  return db
    .select({
      id: plans.id,
      studentId: plans.studentId,
      groupId: plans.groupId,
      groupName: groups.name,
      type: plans.type,
      label: plans.label,
      amountKurus: plans.amountKurus,
      packageSize: plans.packageSize,
      instalments: plans.instalments,
      firstDue: plans.firstDue,
      firstMonthKurus: plans.firstMonthKurus,
      endedOn: plans.endedOn,
      lastPackage: plans.lastPackage,
      finalPackage,
      createdAt: plans.createdAt,
      live: isLive,
      countedLessons,
      chargedKurus: overCharges(dueTotal),
      paidKurus: overCharges(totalOf(charges.paidKurus)),
    })
    .from(plans)
    .innerJoin(students, eq(students.id, plans.studentId))
    .leftJoin(groups, eq(groups.id, plans.groupId))
    .where(and(visibleStudents(scope), eq(plans.removed, false), where));
}

export type FoundPlan = Awaited<ReturnType<typeof selectPlans>>[number];

function toPlan(row: FoundPlan): Plan {
  const { lastPackage, finalPackage, createdAt, ...plan } = row;
  const use = packageUse({ ...plan, lastPackage: finalPackage }, plan.countedLessons);
  return { ...plan, packageUse: use && { ...use, renews: finalPackage === null } };
}

export async function findPlan(context: MemberContext, planId: string): Promise<FoundPlan> {
  return found(await selectPlans(context, eq(plans.id, planId)));
}

export async function readPlan(context: MemberContext, planId: string): Promise<Plan> {
  return toPlan(await findPlan(context, planId));
}

const sortKey = z.tuple([moment, id]);

export async function listPlans(
  context: MemberContext,
  { studentId, cursor, limit }: Parsed<'listPlans'>,
): Promise<Page<Plan>> {
  await findStudent(context, studentId);
  const after = readCursor(cursor, sortKey);
  const rows = await selectPlans(
    context,
    and(
      eq(plans.studentId, studentId),
      after && sql`(${plans.createdAt}, ${plans.id}) < (${after[0]}, ${after[1]})`,
    ),
  )
    .orderBy(desc(plans.createdAt), desc(plans.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toPlan) };
}
