import { and, eq, gte } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findTeacher } from '../../db/lookups';
import { found, isAnyOf } from '../../db/queries';
import { visibleTeachers, type Scope } from '../../db/scope';
import { groups } from '../../db/tables/groups';
import { teachers } from '../../db/tables/institution';
import { lessons } from '../../db/tables/lessons';
import type { Handler } from '../../http/handler';
import { afterName, toPageByName } from '../../http/paging';
import { refuse } from '../../http/refuse';
import { withdrawUnusedInvitation } from '../access/invite';
import { revokeAccessOf } from '../access/memberships';

const withinScope = (scope: Scope, teacher: typeof teachers.$inferSelect) => ({
  ...teacher,
  branchIds: teacher.branchIds.filter((id) => scope.branchIds.includes(id)),
});

export const listTeachers: Handler<'listTeachers'> = async (
  { db, scope },
  { branchId, active, cursor, limit },
) => {
  const rows = await db
    .select()
    .from(teachers)
    .where(
      and(
        visibleTeachers(scope, branchId),
        active === undefined ? undefined : eq(teachers.active, active),
        afterName(teachers, cursor),
      ),
    )
    .orderBy(teachers.name, teachers.id)
    .limit(limit + 1);
  return toPageByName(
    rows.map((row) => withinScope(scope, row)),
    limit,
  );
};

export const getTeacher: Handler<'getTeacher'> = async (context, { id }) =>
  withinScope(context.scope, await findTeacher(context, id));

export const createTeacher: Handler<'createTeacher'> = async ({ db, institution }, fields) =>
  found(
    await db
      .insert(teachers)
      .values({ ...fields, institutionId: institution.id })
      .returning(),
  );

export const updateTeacher: Handler<'updateTeacher'> = async (context, changes) => {
  const teacher = await findTeacher(context, changes.id);
  const kept = changes.active === false ? [] : (changes.branchIds ?? teacher.branchIds);
  const left = teacher.branchIds.filter((id) => !kept.includes(id));
  if (left.length > 0) await refuseUnlessHandedOver(context, teacher.id, left);
  if (changes.active === false) await revokeAccessOf(context, [teacher.id]);
  if (teacher.phone && changes.phone !== undefined && changes.phone !== teacher.phone) {
    await withdrawUnusedInvitation(context, teacher.id);
  }
  return found(
    await context.db.update(teachers).set(changes).where(eq(teachers.id, teacher.id)).returning(),
  );
};

async function refuseUnlessHandedOver(
  { db, now }: MemberContext,
  teacherId: string,
  branchIds: string[],
): Promise<void> {
  const work = {
    lessons: await db.$count(
      lessons,
      and(
        eq(lessons.teacherId, teacherId),
        gte(lessons.start, now),
        eq(lessons.status, 'scheduled'),
        isAnyOf(lessons.branchId, branchIds),
      ),
    ),
    groups: await db.$count(
      groups,
      and(
        eq(groups.teacherId, teacherId),
        eq(groups.removed, false),
        isAnyOf(groups.branchId, branchIds),
      ),
    ),
  };
  if (work.lessons + work.groups > 0) refuse('teacher_has_work', work);
}
