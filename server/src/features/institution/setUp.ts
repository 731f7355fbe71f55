import { DEFAULT_HOURS } from '@kursiva/core/contract/institution';
import { DAY_MS } from '@kursiva/core/rules/dates';
import { LIMITS } from '@kursiva/core/rules/limits';
import { canonicalTimezone } from '@kursiva/core/rules/zone';
import { eq } from 'drizzle-orm';
import { found } from '../../db/queries';
import { branches, institutions } from '../../db/tables/institution';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { nameUserIfNameless } from '../access/account';
import { grantMembership, loadMembership, presentInstitution } from '../access/memberships';

export const createInstitution: Handler<'createInstitution'> = async (context, input) => {
  const { db, now, userId } = context;
  const { id: institutionId } = found(
    await db
      .insert(institutions)
      .values({
        name: input.name,
        timezone:
          canonicalTimezone(input.timezone) ?? refuse('unknown_timezone', { field: 'timezone' }),
        trialEndsAt: new Date(now.getTime() + LIMITS.trialDays * DAY_MS),
        createdAt: now,
      })
      .returning(),
  );
  const branch = found(
    await db
      .insert(branches)
      .values({ institutionId, name: input.branchName, ...DEFAULT_HOURS })
      .returning(),
  );
  if (input.ownerName) await nameUserIfNameless(db, userId, input.ownerName);
  const membershipId = await grantMembership(context, {
    userId,
    institutionId,
    role: 'owner',
    branchIds: [],
    personId: null,
  });
  const membership = await loadMembership(context, membershipId);
  return { institution: membership.institution, branch: { ...branch, rooms: [] }, membership };
};

export const updateInstitution: Handler<'updateInstitution'> = async (
  { db, now, institution },
  { name = institution.name, language },
) => {
  const rows = await db
    .update(institutions)
    .set({ name, language })
    .where(eq(institutions.id, institution.id))
    .returning();
  return presentInstitution(found(rows), now);
};
