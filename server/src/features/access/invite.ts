import type { Parsed } from '@kursiva/core/contract';
import { DAY_MS } from '@kursiva/core/rules/dates';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, eq, isNull } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { MemberContext } from '../../context';
import { findEditableParent, findStudent, findTeacher } from '../../db/lookups';
import { found } from '../../db/queries';
import { invitations, memberships } from '../../db/tables/access';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { queueInvitationSms } from '../messages/queueInvitationSms';
import { invitationLink, loadInvitation } from './listInvitations';

/** Without I, O, 0 and 1, which are misread. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const freshCode = (now: Date) => ({
  code: Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(''),
  expiresAt: new Date(now.getTime() + LIMITS.invitationDays * DAY_MS),
});

async function checkInvitee(
  context: MemberContext,
  { role, personId }: Parsed<'createInvitation'>,
): Promise<void> {
  if ((role === 'manager' || role === 'teacher') && context.scope.role !== 'owner')
    refuse('forbidden');
  if (!personId) return;
  if (role === 'student') await findStudent(context, personId);
  if (role === 'parent') await findEditableParent(context, personId);
  if (role === 'teacher' && !(await findTeacher(context, personId)).active)
    refuse('invited_teacher_inactive');
}

async function send(context: MemberContext, rows: (typeof invitations.$inferSelect)[]) {
  const { id, targetPhone: phone, code, role, personId } = found(rows);
  const link = invitationLink(context, code);
  await queueInvitationSms(context, { invitationId: id, phone, code, link, role, personId });
  return loadInvitation(context, id);
}

export const createInvitation: Handler<'createInvitation'> = async (context, input) => {
  await checkInvitee(context, input);
  const {
    db,
    now,
    scope: { institutionId },
  } = context;
  const { role, targetPhone } = input;
  const invitee =
    role === 'manager'
      ? { name: input.name, branchIds: input.branchIds ?? [] }
      : { personId: input.personId, branchIds: [] };

  // Inviting someone again replaces the code that they have not used.
  await db
    .delete(invitations)
    .where(
      and(
        eq(invitations.institutionId, institutionId),
        eq(invitations.role, role),
        isNull(invitations.membershipId),
        invitee.personId
          ? eq(invitations.personId, invitee.personId)
          : eq(invitations.targetPhone, targetPhone),
      ),
    );
  return send(
    context,
    await db
      .insert(invitations)
      .values({ institutionId, role, targetPhone, ...invitee, ...freshCode(now), createdAt: now })
      .returning(),
  );
};

export const resendInvitation: Handler<'resendInvitation'> = async (context, { id }) => {
  if ((await loadInvitation(context, id)).status === 'accepted') refuse('invitation_used');
  return send(
    context,
    await context.db
      .update(invitations)
      .set(freshCode(context.now))
      .where(eq(invitations.id, id))
      .returning(),
  );
};

export const assignManagerBranches: Handler<'assignManagerBranches'> = async (
  context,
  { id, branchIds },
) => {
  const { db } = context;
  if ((await loadInvitation(context, id)).role !== 'manager') refuse('not_found');
  const { membershipId } = found(
    await db.update(invitations).set({ branchIds }).where(eq(invitations.id, id)).returning(),
  );
  if (membershipId)
    await db.update(memberships).set({ branchIds }).where(eq(memberships.id, membershipId));
  return loadInvitation(context, id);
};

export const revokeInvitation: Handler<'revokeInvitation'> = async (context, { id }) => {
  await loadInvitation(context, id);
  const { membershipId } = found(
    await context.db.delete(invitations).where(eq(invitations.id, id)).returning(),
  );
  if (membershipId) await context.db.delete(memberships).where(eq(memberships.id, membershipId));
  return {};
};

/** For a corrected phone number: the code that went to the old one must not open anything. */
export async function withdrawUnusedInvitation(
  { db }: MemberContext,
  personId: string,
): Promise<void> {
  await db
    .delete(invitations)
    .where(and(eq(invitations.personId, personId), isNull(invitations.membershipId)));
}
