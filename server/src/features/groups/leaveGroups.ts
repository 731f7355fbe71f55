import type { InstitutionContext } from '../../context';
import { groups } from '../../db/tables/groups';
import { hasMember } from './loadGroups';
import { freeSeat } from './members';

/** Frees every seat of a leaving student and returns the groups' names. The caller ends the plans. */
export async function leaveGroups(
  context: InstitutionContext,
  studentId: string,
): Promise<string[]> {
  const joined = await context.db
    .select({ id: groups.id, name: groups.name })
    .from(groups)
    .where(hasMember(studentId))
    .orderBy(groups.name);
  for (const group of joined) await freeSeat(context, { groupId: group.id, studentId });
  return joined.map((group) => group.name);
}
