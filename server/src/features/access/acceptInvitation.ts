import { institutionStatus } from '@kursiva/core/rules/trial';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { invitations, memberships } from '../../db/tables/access';
import { institutions } from '../../db/tables/institution';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { nameUserIfNameless } from './account';
import { grantMembership, loadMembership, personName } from './memberships';
import { countTry, type RateLimit } from './rateLimit';

const WRONG_CODES: RateLimit = {
  name: 'wrong-invite-codes',
  limit: 10,
  minutes: 60,
  refusal: 'too_many_invite_tries',
};

interface TypedInvitation {
  code: string;
  institutionId: string;
  /** The input that held the code. */
  field: string;
}

/** Counts the try first, so that parallel guesses are all counted. Call it outside any transaction. */
export async function findInvitationByCode(
  context: Context,
  userId: string,
  code: string,
  field: string,
): Promise<TypedInvitation> {
  const takeTryBack = await countTry(context, WRONG_CODES, userId);
  const [invitation] = await context.db
    .select()
    .from(invitations)
    .where(eq(invitations.code, code));
  if (!invitation) refuse('invitation_unknown', { field });
  await takeTryBack();
  return { code, institutionId: invitation.institutionId, field };
}

/** Returns the new membership's id. */
export async function acceptInvitationAs(
  context: Context,
  userId: string,
  { code, field }: TypedInvitation,
): Promise<string> {
  const { db, now } = context;
  // The row's lock settles two users with one code, and a revocation at the same moment.
  const [row] = await db
    .select({
      invitation: invitations,
      institution: institutions,
      name: personName(invitations.personId),
    })
    .from(invitations)
    .innerJoin(institutions, eq(institutions.id, invitations.institutionId))
    .where(eq(invitations.code, code))
    .for('update', { of: invitations });
  if (!row) refuse('invitation_unknown', { field });
  const { id, institutionId, role, branchIds, personId, membershipId, expiresAt } = row.invitation;
  if (membershipId) refuse('invitation_used', { field });
  if (expiresAt <= now) refuse('invitation_expired', { field });
  if (institutionStatus(row.institution, now) === 'expired') refuse('trial_ended', { field });

  const isSameMembership = and(
    eq(memberships.userId, userId),
    eq(memberships.institutionId, institutionId),
    eq(memberships.role, role),
    sql`${memberships.personId} is not distinct from ${personId}`,
  );
  if (await db.$count(memberships, isSameMembership)) refuse('already_member', { field });

  const grantedId = await grantMembership(context, {
    userId,
    institutionId,
    role,
    branchIds,
    personId,
  });
  await db.update(invitations).set({ membershipId: grantedId }).where(eq(invitations.id, id));
  // Staff and teachers sign what they record. A family's names stay in the institution's own rows.
  const name = role === 'teacher' ? row.name : row.invitation.name;
  if (name) await nameUserIfNameless(db, userId, name);
  return grantedId;
}

export const acceptInvitation: Handler<'acceptInvitation'> = {
  async prepare(context, { code }) {
    const invitation = await findInvitationByCode(context, context.userId, code, 'code');
    return async (inner) =>
      loadMembership(inner, await acceptInvitationAs(inner, inner.userId, invitation));
  },
};
