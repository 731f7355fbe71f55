import type { Parsed } from '@kursiva/core/contract';
import type { Group } from '@kursiva/core/contract/groups';
import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { plans } from '../../db/tables/billing';
import { groups } from '../../db/tables/groups';
import { lessons, makeupItems } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { endPlansWhere } from '../billing/endPlans';
import { findBookableTeacher } from '../lessons/bookable';
import { moveLessons } from '../lessons/moveLessons';
import { removeLessons } from '../lessons/removeLessons';
import { idsOf, isScheduled, selectLessons } from '../lessons/storedLessons';
import { loadGroup } from './loadGroups';
import { freeSeat } from './members';

/** The group's own timetable. A make-up was arranged by itself, and stays as it was. */
const lessonsToCome = (context: MemberContext, groupId: string) =>
  selectLessons(
    context,
    and(
      eq(lessons.groupId, groupId),
      gte(lessons.start, context.now),
      isScheduled,
      isNull(lessons.makeupOfId),
    ),
  );

export async function createGroup(
  context: MemberContext,
  input: Parsed<'createGroup'>,
): Promise<Group> {
  await findBookableTeacher(context, input.teacherId, input.branchId);
  const saved = await context.db
    .insert(groups)
    .values({ ...input, institutionId: context.institution.id })
    .returning({ id: groups.id });
  return loadGroup(context, found(saved).id);
}

export async function updateGroup(
  context: MemberContext,
  input: Parsed<'updateGroup'>,
): Promise<Group> {
  const before = await loadGroup(context, input.id);
  const { id, name, branchId, teacherId, capacity } = { ...before, ...input };
  const members = before.memberIds.length;
  if (capacity < members) refuse('capacity_below_members', { field: 'capacity', members });

  if (branchId !== before.branchId || teacherId !== before.teacherId) {
    await findBookableTeacher(context, teacherId, branchId);
    const toCome = await lessonsToCome(context, id);
    if (branchId !== before.branchId && toCome.length > 0) {
      refuse('group_has_lessons', { field: 'branchId' });
    }
    // A week that was given to a substitute stays theirs.
    const moves = toCome
      .filter((lesson) => input.moveLessons && lesson.teacherId === before.teacherId)
      .map((lesson) => ({ id: lesson.id, teacherId }));
    await moveLessons(context, moves);
  }

  await context.db
    .update(groups)
    .set({ name, branchId, teacherId, capacity })
    .where(eq(groups.id, id));
  return loadGroup(context, id);
}

export async function removeGroup(context: MemberContext, { id }: Parsed<'removeGroup'>) {
  const { memberIds } = await loadGroup(context, id);
  const toCome = await lessonsToCome(context, id);
  const removedIds = await removeLessons(context, idsOf(toCome));
  if (removedIds.length < toCome.length) refuse('lesson_has_marks');
  for (const studentId of memberIds) await freeSeat(context, { groupId: id, studentId });
  await endPlansWhere(context, and(eq(plans.groupId, id), isAnyOf(plans.studentId, memberIds)));

  const items = await context.db.$count(
    makeupItems,
    and(
      sql`${makeupItems.lessonId} in (select id from lessons where group_id = ${id})`,
      ne(makeupItems.status, 'closed'),
    ),
  );
  if (items > 0) refuse('group_has_makeups', { items });
  await context.db.update(groups).set({ removed: true }).where(eq(groups.id, id));
  return {};
}
