import { HEADERS } from '@kursiva/core/contract/endpoint';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Request } from 'express';
import {
  localTimeIn,
  type MemberContext,
  type RequestContext,
  type Services,
  type UserContext,
} from '../context';
import { memberships, signIns } from '../db/tables/access';
import { institutions } from '../db/tables/institution';
import { refuse } from './refuse';
import { signInIdOf } from './token';

/** Finds the caller in one query on every request, so that revoking takes effect at once. */
export function createAuthenticator({ db, settings }: Services) {
  const signInWithMemberships = db
    .select({
      userId: signIns.userId,
      signIn: { id: signIns.id, confirmedUntil: signIns.confirmedUntil },
      member: {
        membershipId: memberships.id,
        institutionId: memberships.institutionId,
        role: memberships.role,
        personId: memberships.personId,
      },
      institution: institutions,
      branchIds: sql<string[]>`case ${memberships.role}
        when 'manager' then ${memberships.branchIds}
        when 'teacher' then (select branch_ids from teachers where id = ${memberships.personId})
        else array(select id from branches where institution_id = ${memberships.institutionId}) end`,
      studentIds: sql<string[]>`case ${memberships.role}
        when 'student' then array[${memberships.personId}]
        when 'parent' then array(select student_id from parent_links where parent_id = ${memberships.personId})
        else '{}' end`,
    })
    .from(signIns)
    .leftJoin(memberships, eq(memberships.userId, signIns.userId))
    .leftJoin(institutions, eq(institutions.id, memberships.institutionId))
    .where(
      and(
        eq(signIns.id, sql.placeholder('signInId')),
        gt(signIns.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('sign_in_with_memberships');

  async function findCaller({ now }: RequestContext, request: Request) {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    const signInId = signInIdOf(settings, token) ?? refuse('signed_out');
    const rows = await signInWithMemberships.execute({ signInId, now });
    const { userId, signIn } = rows[0] ?? refuse('signed_out');
    return { user: { userId, signIn }, rows };
  }

  return {
    async asUser(context: RequestContext, request: Request): Promise<UserContext> {
      return { ...context, ...(await findCaller(context, request)).user };
    },

    async asMember(context: RequestContext, request: Request): Promise<MemberContext> {
      const { user, rows } = await findCaller(context, request);
      const chosenId = request.get(HEADERS.membership)?.toLowerCase();
      if (!chosenId && rows.length > 1) refuse('membership_required');
      const chosen = rows.find((row) => !chosenId || row.member?.membershipId === chosenId);
      if (!chosen?.member || !chosen.institution) refuse('no_membership');
      const { member, institution, branchIds, studentIds } = chosen;
      return {
        ...context,
        ...user,
        ...localTimeIn(institution, context.now),
        scope: { ...member, branchIds, studentIds },
      };
    },
  };
}
