import type { Parsed } from '@kursiva/core/contract';
import type { Group } from '@kursiva/core/contract/groups';
import { and, eq } from 'drizzle-orm';
import type { InstitutionContext, MemberContext } from '../../context';
import { findEnrolledStudent, findStudent } from '../../db/lookups';
import { groupMembers } from '../../db/tables/groups';
import { refuse } from '../../http/refuse';
import { endPlans } from '../billing/endPlans';
import { addToGroupLessons, dropFromGroupLessons } from '../lessons/rosters';
import { loadGroup } from './loadGroups';

interface Seat {
  groupId: string;
  studentId: string;
}

export async function addGroupMember(
  context: MemberContext,
  { id, studentId }: Parsed<'addGroupMember'>,
): Promise<Group> {
  const group = await loadGroup(context, id);
  const { memberIds, capacity } = group;
  await findEnrolledStudent(context, studentId);
  if (memberIds.includes(studentId)) refuse('already_in_group', { field: 'studentId' });
  if (memberIds.length >= capacity) refuse('group_full', { capacity });

  await context.db.insert(groupMembers).values({ groupId: id, studentId });
  await addToGroupLessons(context, id, studentId);
  return { ...group, memberIds: [...memberIds, studentId] };
}

export async function freeSeat(context: InstitutionContext, { groupId, studentId }: Seat) {
  await context.db
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.studentId, studentId)));
  await dropFromGroupLessons(context, groupId, studentId);
}

export async function leaveGroup(
  context: MemberContext,
  leaving: Seat & { voidInstalmentsNotDue?: boolean },
): Promise<void> {
  await freeSeat(context, leaving);
  await endPlans(context, leaving);
}

export async function removeGroupMember(
  context: MemberContext,
  { id, studentId, voidInstalmentsNotDue }: Parsed<'removeGroupMember'>,
): Promise<Group> {
  const { memberIds } = await loadGroup(context, id);
  if (!memberIds.includes(studentId)) refuse('not_found');
  // The seat is the group's to free, but a debt is forgiven only by the student's own branch.
  if (voidInstalmentsNotDue) await findStudent(context, studentId);
  await leaveGroup(context, { groupId: id, studentId, voidInstalmentsNotDue });
  return loadGroup(context, id);
}
