import type { Account, User } from '@kursiva/core/contract/access';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { found } from '../../db/queries';
import { memberships, signIns, users } from '../../db/tables/access';
import { lockInstitutions } from '../../db/transaction';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { loadMemberships } from './memberships';

type AccountContext = Context & { userId: string };

export async function loadUser({ db, userId }: AccountContext): Promise<User> {
  const { id, identifier, name, language, deletionRequestedAt } = found(
    await db.select().from(users).where(eq(users.id, userId)),
  );
  return {
    id,
    identifier: identifier ?? refuse('signed_out'),
    name,
    language,
    deletionRequested: deletionRequestedAt !== null,
  };
}

export async function loadAccount(context: AccountContext): Promise<Account> {
  const { settings, sms } = context.services;
  return {
    user: await loadUser(context),
    memberships: await loadMemberships(context, eq(memberships.userId, context.userId)),
    service: { contactEmail: settings.CONTACT_EMAIL, smsAvailable: sms !== undefined },
  };
}

export const updateAccount: Handler<'updateAccount'> = async (context, changes) => {
  const { db, userId } = context;
  await db
    .update(users)
    .set({ id: userId, ...changes })
    .where(eq(users.id, userId));
  return loadAccount(context);
};

export async function nameUserIfNameless(db: Db, userId: string, name: string): Promise<void> {
  await db
    .update(users)
    .set({ name })
    .where(and(eq(users.id, userId), isNull(users.name)));
}

export async function ownsAnInstitution(db: Db, userId: string): Promise<boolean> {
  return (
    (await db.$count(
      memberships,
      and(eq(memberships.userId, userId), eq(memberships.role, 'owner')),
    )) > 0
  );
}

export async function eraseAccount(db: Db, userId: string): Promise<void> {
  // The update waits for a concurrent verifyCode, so the deletes then see the rows that it inserted.
  await db
    .update(users)
    .set({ identifier: null, name: null, language: null, deletionRequestedAt: null })
    .where(eq(users.id, userId));
  await db.delete(memberships).where(eq(memberships.userId, userId));
  await db.delete(signIns).where(eq(signIns.userId, userId));
}

export const deleteAccount: Handler<'deleteAccount'> = async ({ db, now, userId }) => {
  if (await ownsAnInstitution(db, userId)) {
    await db.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId));
    return { outcome: 'requested' };
  }
  // A concurrent write of an institution may be inserting a notification for one of the memberships.
  const ownMemberships = await db.select().from(memberships).where(eq(memberships.userId, userId));
  await lockInstitutions(
    db,
    ownMemberships.map(({ institutionId }) => institutionId),
  );
  await eraseAccount(db, userId);
  return { outcome: 'deleted' };
};

export const withdrawAccountDeletion: Handler<'withdrawAccountDeletion'> = async (context) => {
  await context.db
    .update(users)
    .set({ deletionRequestedAt: null })
    .where(eq(users.id, context.userId));
  return loadAccount(context);
};
