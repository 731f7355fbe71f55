import { institutionStatus } from '@kursiva/core/rules/trial';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { invitations, memberships } from '../../db/tables/access';
import { institutions } from '../../db/tables/institution';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { loadUser, nameUserIfNameless } from './account';
import { grantMembership, loadMembership, personName } from './memberships';
import { countAttempt, type RateLimit } from './rateLimit';

const WRONG_CODES: RateLimit = {
  name: 'wrong-invite-codes',
  limit: 10,
  windowMinutes: 60,
  refusal: 'too_many_invite_tries',
};

interface TypedInvitation {
  code: string;
  /** The input that held the code. */
  field: string;
}

/** Counts the attempt first, so that parallel guesses are all counted. Call it outside any transaction. */
export async function checkInviteCode(
  context: Context,
  identifier: string,
  { code, field }: TypedInvitation,
): Promise<void> {
  // Keyed by identifier, so that deleting and recreating the account does not reset the count.
  const refundAttempt = await countAttempt(context, WRONG_CODES, identifier);
  const isKnown = await context.db.$count(invitations, eq(invitations.code, code));
  if (!isKnown) refuse('invitation_unknown', { field });
  await refundAttempt();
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
    const invitation = { code, field: 'code' };
    await checkInviteCode(context, (await loadUser(context)).identifier, invitation);
    return async (inner) =>
      loadMembership(inner, await acceptInvitationAs(inner, inner.userId, invitation));
  },
};
