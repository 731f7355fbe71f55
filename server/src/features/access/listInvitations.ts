import type { Invitation } from '@kursiva/core/contract/access';
import { id, moment } from '@kursiva/core/contract/fields';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { found } from '../../db/queries';
import { hasAllChildrenInScope, visibleStudents, type Scope } from '../../db/scope';
import { invitations, memberships, users } from '../../db/tables/access';
import { students } from '../../db/tables/students';
import type { Handler } from '../../http/handler';
import { readCursor, toPage } from '../../http/paging';
import { branchIdsOf, personName } from './memberships';

/** A code opens all that its person may see, so a manager gets only those wholly in their branches. */
function visibleInvitations(scope: Scope): SQL | undefined {
  const ofOwnFamilies = sql`case ${invitations.role}
    when 'student' then exists (select from ${students} where ${students.id} = ${invitations.personId} and ${visibleStudents(scope)})
    when 'parent' then ${hasAllChildrenInScope(scope, invitations.personId)}
    else false end`;
  return and(
    eq(invitations.institutionId, scope.institutionId),
    scope.role === 'owner' ? undefined : ofOwnFamilies,
  );
}

function selectInvitations({ db, scope }: MemberContext, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(invitations),
      branchIds: branchIdsOf(invitations),
      personName: personName(invitations.personId),
      acceptedBy: users.identifier,
    })
    .from(invitations)
    .leftJoin(memberships, eq(memberships.id, invitations.membershipId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(visibleInvitations(scope), condition));
}

type InvitationRow = Awaited<ReturnType<typeof selectInvitations>>[number];

export const invitationLink = ({ services }: MemberContext, code: string) =>
  `${services.settings.PUBLIC_URL}/invite/${code}`;

function present(context: MemberContext, row: InvitationRow): Invitation {
  const { id, institutionId, role, targetPhone, personId, branchIds, acceptedBy } = row;
  const status = row.membershipId ? 'accepted' : row.expiresAt <= context.now ? 'expired' : 'sent';
  return {
    id,
    institutionId,
    role,
    targetPhone,
    personId,
    branchIds,
    status,
    acceptedBy,
    name: row.personName ?? row.name,
    code: status === 'sent' ? row.code : null,
    link: status === 'sent' ? invitationLink(context, row.code) : null,
    expiresAt: context.zone.momentOf(row.expiresAt),
  };
}

export async function loadInvitation(context: MemberContext, id: string): Promise<Invitation> {
  return present(context, found(await selectInvitations(context, eq(invitations.id, id))));
}

export const listInvitations: Handler<'listInvitations'> = async (
  context,
  { role, personId, studentId, cursor, limit },
) => {
  const after = readCursor(cursor, z.tuple([moment, id]));
  const rows = await selectInvitations(
    context,
    and(
      role && eq(invitations.role, role),
      personId ? eq(invitations.personId, personId) : undefined,
      studentId
        ? sql`${invitations.personId} = any(array(select parent_id from parent_links where student_id = ${studentId}) || ${studentId}::uuid)`
        : undefined,
      after &&
        sql`(${invitations.createdAt}, ${invitations.id}) > (${new Date(after[0])}, ${after[1]})`,
    ),
  )
    .orderBy(invitations.createdAt, invitations.id)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map((row) => present(context, row)) };
};
