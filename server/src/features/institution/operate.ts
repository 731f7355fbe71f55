import { DAY_MS } from '@kursiva/core/rules/dates';
import { and, eq } from 'drizzle-orm';
import {
  inInstitution,
  type InstitutionContext,
  type InstitutionRow,
  type Services,
} from '../../context';
import { found } from '../../db/queries';
import { memberships, users } from '../../db/tables/access';
import { institutions } from '../../db/tables/institution';
import { eraseAccount, ownsAnInstitution } from '../access/account';
import { presentInstitution } from '../access/memberships';
import { skipLapsedMonths } from '../billing/billMonths';

// What the operator can do to an institution. No endpoint leads here.

export async function listInstitutions({ db, clock }: Services) {
  const rows = await db
    .select({ institution: institutions, owner: users })
    .from(institutions)
    .innerJoin(
      memberships,
      and(eq(memberships.institutionId, institutions.id), eq(memberships.role, 'owner')),
    )
    .innerJoin(users, eq(users.id, memberships.userId))
    .orderBy(institutions.name);
  return rows.map(({ institution, owner }) => {
    const { id, name, status, trialEndsAt } = presentInstitution(institution, clock.now());
    return {
      id,
      name,
      status,
      trialEndsAt,
      owner: owner.identifier,
      deletionRequested: owner.deletionRequestedAt !== null,
    };
  });
}

function reopen(
  services: Services,
  id: string,
  changesFor: (context: InstitutionContext) => Partial<InstitutionRow>,
) {
  return inInstitution(services, id, async (context) => {
    await skipLapsedMonths(context);
    const rows = await context.db
      .update(institutions)
      .set(changesFor(context))
      .where(eq(institutions.id, id))
      .returning();
    return presentInstitution(found(rows), context.now);
  });
}

export const activateInstitution = (services: Services, id: string) =>
  reopen(services, id, () => ({ activated: true }));

/** Counts from the trial's end, or from now if that has passed. */
export const extendTrial = (services: Services, id: string, days: number) =>
  reopen(services, id, ({ institution, now }) => ({
    trialEndsAt: new Date(
      Math.max(institution.trialEndsAt.getTime(), now.getTime()) + days * DAY_MS,
    ),
  }));

/** The name guards against a mistyped id. An owner who asked to be deleted goes with their last institution. */
export function eraseInstitution(services: Services, id: string, name: string): Promise<void> {
  return inInstitution(services, id, async ({ db, institution }) => {
    if (institution.name !== name)
      throw new Error(`Nothing was erased: that institution is named "${institution.name}".`);
    const { owner } = found(
      await db
        .select({ owner: users })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.institutionId, id), eq(memberships.role, 'owner'))),
    );
    await db.delete(institutions).where(eq(institutions.id, id));
    if (owner.deletionRequestedAt && !(await ownsAnInstitution(db, owner.id)))
      await eraseAccount(db, owner.id);
  });
}
