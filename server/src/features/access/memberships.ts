import type { Institution, Membership } from '@kursiva/core/contract/membership';
import { institutionStatus } from '@kursiva/core/rules/trial';
import { zoneOf } from '@kursiva/core/rules/zone';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, InstitutionRow } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { invitations, memberships } from '../../db/tables/access';
import { institutions } from '../../db/tables/institution';

export function presentInstitution(row: InstitutionRow, now: Date): Institution {
  const { id, name, timezone, language } = row;
  return {
    id,
    name,
    timezone,
    language,
    trialEndsAt: zoneOf(timezone).momentOf(row.trialEndsAt),
    status: institutionStatus(row, now),
  };
}

export const personName = (personId: SQLWrapper) => sql<string | null>`coalesce(
  (select name from teachers where id = ${personId}),
  (select name from parents where id = ${personId}),
  (select name from students where id = ${personId}))`;

/** A manager's branches are on the membership or invitation, a teacher's on the teacher. */
export const branchIdsOf = (row: { personId: SQLWrapper; branchIds: SQLWrapper }) =>
  sql<
    string[]
  >`coalesce((select branch_ids from teachers where id = ${row.personId}), ${row.branchIds})`;

export async function loadMemberships({ db, now }: Context, condition: SQL): Promise<Membership[]> {
  const rows = await db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      institutionId: memberships.institutionId,
      role: memberships.role,
      branchIds: branchIdsOf(memberships),
      personId: memberships.personId,
      personName: personName(memberships.personId),
      institution: institutions,
    })
    .from(memberships)
    .innerJoin(institutions, eq(institutions.id, memberships.institutionId))
    .where(condition)
    .orderBy(memberships.createdAt);
  return rows.map((row) => ({ ...row, institution: presentInstitution(row.institution, now) }));
}

export async function loadMembership(context: Context, id: string): Promise<Membership> {
  return found(await loadMemberships(context, eq(memberships.id, id)));
}

type Grant = Pick<Membership, 'userId' | 'institutionId' | 'role' | 'branchIds' | 'personId'>;

export async function grantMembership({ db, now }: Context, grant: Grant): Promise<string> {
  return found(
    await db
      .insert(memberships)
      .values({ ...grant, createdAt: now })
      .returning(),
  ).id;
}

/** Ends the memberships and invitations of these teachers, parents or students. */
export async function revokeAccessOf({ db }: Context, personIds: string[]): Promise<void> {
  await db.delete(invitations).where(isAnyOf(invitations.personId, personIds));
  await db.delete(memberships).where(isAnyOf(memberships.personId, personIds));
}
