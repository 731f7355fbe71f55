import type { Answer, Parsed } from '@kursiva/core/contract';
import { id, name } from '@kursiva/core/contract/fields';
import type { Group } from '@kursiva/core/contract/groups';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { found } from '../../db/queries';
import { inBranches } from '../../db/scope';
import { groups } from '../../db/tables/groups';
import { teachers } from '../../db/tables/institution';
import { readCursor, toPage } from '../../http/paging';

/** The caller's groups that meet a condition, by name. */
export async function loadGroups(
  { db, scope, zone, now }: MemberContext,
  where: SQL | undefined,
  limit: number = LIMITS.largestPage,
): Promise<Group[]> {
  const rows = await db
    .select({
      id: groups.id,
      branchId: groups.branchId,
      name: groups.name,
      teacherId: groups.teacherId,
      teacherName: teachers.name,
      capacity: groups.capacity,
      memberIds: sql<
        string[]
      >`array(select student_id from group_members where group_id = groups.id)`,
      nextLessonAt: sql<string | null>`(select min(start) from lessons
        where group_id = groups.id and start >= ${now} and status = 'scheduled')`,
    })
    .from(groups)
    .innerJoin(teachers, eq(teachers.id, groups.teacherId))
    .where(and(where, not(groups.removed), inBranches(scope, groups)))
    .orderBy(groups.name, groups.id)
    .limit(limit);
  return rows.map(({ nextLessonAt, ...group }) => ({
    ...group,
    nextLessonAt: nextLessonAt && zone.momentOf(new Date(nextLessonAt)),
  }));
}

export const loadGroup = async (context: MemberContext, groupId: string) =>
  found(await loadGroups(context, eq(groups.id, groupId)));

export const hasMember = (studentId: string) =>
  sql`groups.id in (select group_id from group_members where student_id = ${studentId})`;

export async function listGroups(
  context: MemberContext,
  { branchId, teacherId, studentId, cursor, limit }: Parsed<'listGroups'>,
): Promise<Answer<'listGroups'>> {
  const after = readCursor(cursor, z.tuple([name, id]));
  const where = and(
    branchId ? eq(groups.branchId, branchId) : undefined,
    teacherId ? eq(groups.teacherId, teacherId) : undefined,
    studentId ? hasMember(studentId) : undefined,
    after && sql`(${groups.name}, ${groups.id}) > (${after[0]}, ${after[1]})`,
  );
  return toPage(await loadGroups(context, where, limit + 1), limit, (group) => [
    group.name,
    group.id,
  ]);
}
