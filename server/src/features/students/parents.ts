import type { Parent } from '@kursiva/core/contract/students';
import { and, eq, getTableColumns, notExists, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findEditableParent, findStudent } from '../../db/lookups';
import { found, isAnyOf } from '../../db/queries';
import { hasAllChildrenInScope, visibleStudents } from '../../db/scope';
import { parentLinks, parents, students } from '../../db/tables/students';
import type { Handler } from '../../http/handler';
import { afterName, toPageByName } from '../../http/paging';
import { refuse } from '../../http/refuse';
import { revokeAccessOf } from '../access/memberships';
import { withdrawUnusedInvitation } from '../access/invite';

function selectParents({ db, scope }: MemberContext) {
  const children = db
    .select({ id: students.id })
    .from(parentLinks)
    .innerJoin(students, eq(students.id, parentLinks.studentId))
    .where(and(eq(parentLinks.parentId, parents.id), visibleStudents(scope)))
    .orderBy(students.name);
  return db
    .select({
      ...getTableColumns(parents),
      studentIds: sql<string[]>`array${children}`,
      editable:
        scope.role === 'teacher'
          ? sql<boolean>`false`
          : hasAllChildrenInScope(scope, sql`parents.id`),
    })
    .from(parents);
}

async function loadParent(context: MemberContext, id: string): Promise<Parent> {
  return found(await selectParents(context).where(eq(parents.id, id)));
}

/** One phone is one parent, so that siblings share theirs. */
async function findParentByPhone(context: MemberContext, phone: string | null | undefined) {
  if (!phone) return undefined;
  const [known] = await context.db
    .select()
    .from(parents)
    .where(and(eq(parents.institutionId, context.institution.id), eq(parents.phone, phone)));
  if (known && !(await loadParent(context, known.id)).editable)
    refuse('parent_in_other_branch', { field: 'phone' });
  return known;
}

export const listParents: Handler<'listParents'> = async (
  context,
  { studentId, cursor, limit },
) => {
  await findStudent(context, studentId);
  const rows = await selectParents(context)
    .where(
      and(
        sql`${parents.id} in (select parent_id from parent_links where student_id = ${studentId})`,
        afterName(parents, cursor),
      ),
    )
    .orderBy(parents.name, parents.id)
    .limit(limit + 1);
  return toPageByName(rows, limit);
};

export const createParent: Handler<'createParent'> = async (
  context,
  { studentIds, linkKnownPhone, ...fields },
) => {
  const { db, institution } = context;
  for (const studentId of studentIds) await findStudent(context, studentId);
  const known = await findParentByPhone(context, fields.phone);
  if (known && !linkKnownPhone) refuse('phone_known', { field: 'phone', parentName: known.name });

  const { id } =
    known ??
    found(
      await db
        .insert(parents)
        .values({ ...fields, institutionId: institution.id })
        .returning(),
    );
  await db
    .insert(parentLinks)
    .values(studentIds.map((studentId) => ({ parentId: id, studentId })))
    .onConflictDoNothing();
  return loadParent(context, id);
};

export const updateParent: Handler<'updateParent'> = async (context, changes) => {
  const { id, phone } = await findEditableParent(context, changes.id);
  if (changes.phone !== undefined && changes.phone !== phone) {
    const known = await findParentByPhone(context, changes.phone);
    if (known) refuse('phone_known', { field: 'phone', parentName: known.name });
    await withdrawUnusedInvitation(context, id);
  }
  await context.db.update(parents).set(changes).where(eq(parents.id, id));
  return loadParent(context, id);
};

export const unlinkParent: Handler<'unlinkParent'> = async (context, { id, studentId }) => {
  await findStudent(context, studentId);
  await findEditableParent(context, id);
  if (!(await loadParent(context, id)).studentIds.includes(studentId)) refuse('not_found');
  await unlinkParents(context, studentId, id);
  return {};
};

/** Unlinks one parent of a child, or all of them. A parent with no child left is erased. */
export async function unlinkParents(
  context: MemberContext,
  studentId: string,
  parentId?: string,
): Promise<void> {
  const { db } = context;
  const unlinked = await db
    .delete(parentLinks)
    .where(
      and(
        eq(parentLinks.studentId, studentId),
        parentId ? eq(parentLinks.parentId, parentId) : undefined,
      ),
    )
    .returning();
  const erased = await db
    .delete(parents)
    .where(
      and(
        isAnyOf(
          parents.id,
          unlinked.map((link) => link.parentId),
        ),
        notExists(db.select().from(parentLinks).where(eq(parentLinks.parentId, parents.id))),
      ),
    )
    .returning();
  await revokeAccessOf(
    context,
    erased.map(({ id }) => id),
  );
}
