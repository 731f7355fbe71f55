import { DAY_MS, MINUTE_MS } from '@kursiva/core/rules/dates';
import { eq, lte } from 'drizzle-orm';
import type { Services } from '../../context';
import { found } from '../../db/queries';
import { oneTimeCodes, signIns, users } from '../../db/tables/access';
import { inUnlockedTransaction } from '../../db/transaction';
import type { Handler } from '../../http/handler';
import { issueToken } from '../../http/token';
import { acceptInvitationAs, checkInviteCode } from './acceptInvitation';
import { loadAccount, loadUser } from './account';
import { checkCode } from './oneTimeCodes';
import { sendCode } from './sendCode';

const SIGN_IN_DAYS = 400;
const CONFIRMED_MINUTES = 15;

export const requestCode: Handler<'requestCode'> = (context, { identifier, language }) =>
  sendCode(context, 'sign_in', identifier, language);

/** A refused invite code leaves the sign-in code unused, so that the user can correct it and go on. */
export const verifyCode: Handler<'verifyCode'> = async (
  context,
  { identifier, code, inviteCode },
) => {
  const { services, now } = context;
  const spendCode = await checkCode(context, 'sign_in', identifier, code);
  const invitation = inviteCode ? { code: inviteCode, field: 'inviteCode' } : undefined;
  if (invitation) await checkInviteCode(context, identifier, invitation);

  return inUnlockedTransaction(services.db.$client, async (db) => {
    await spendCode(db);
    const { userId } = found(
      await db
        .insert(users)
        .values({ identifier, createdAt: now })
        .onConflictDoUpdate({ target: users.identifier, set: { identifier } })
        .returning({ userId: users.id }),
    );
    const joinedMembershipId = invitation
      ? await acceptInvitationAs({ ...context, db }, userId, invitation)
      : null;
    const expiresAt = new Date(now.getTime() + SIGN_IN_DAYS * DAY_MS);
    const signIn = found(await db.insert(signIns).values({ userId, expiresAt }).returning());
    return {
      token: issueToken(services.settings, signIn.id),
      joinedMembershipId,
      ...(await loadAccount({ ...context, db, userId })),
    };
  });
};

export const signOut: Handler<'signOut'> = async ({ db, signIn }) => {
  await db.delete(signIns).where(eq(signIns.id, signIn.id));
  return {};
};

export const requestConfirmation: Handler<'requestConfirmation'> = {
  async prepare(context, { language }) {
    const { identifier } = await loadUser(context);
    const sent = await sendCode(context, 'confirmation', identifier, language);
    return async () => sent;
  },
};

export const confirmSignIn: Handler<'confirmSignIn'> = {
  async prepare(context, { code }) {
    const { identifier } = await loadUser(context);
    const spendCode = await checkCode(context, 'confirmation', identifier, code);
    return async ({ db, now, signIn }) => {
      await spendCode(db);
      const confirmedUntil = new Date(now.getTime() + CONFIRMED_MINUTES * MINUTE_MS);
      await db.update(signIns).set({ confirmedUntil }).where(eq(signIns.id, signIn.id));
      return {};
    };
  },
};

export async function forgetExpiredSignIns({ db, clock }: Services): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
}
