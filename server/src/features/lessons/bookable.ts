import { searchKey } from '@kursiva/core/rules/searchKey';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Context, MemberContext } from '../../context';
import { findTeacher } from '../../db/lookups';
import { isAnyOf, prepareOnce } from '../../db/queries';
import { rooms } from '../../db/tables/institution';
import { students } from '../../db/tables/students';
import { refuse } from '../../http/refuse';

interface TeacherRow {
  name: string;
  active: boolean;
  branchIds: string[];
}

export function requireTeachingAt(teacher: TeacherRow, branchId: string): void {
  const details = { field: 'teacherId', teacherName: teacher.name };
  if (!teacher.active) refuse('teacher_inactive', details);
  if (!teacher.branchIds.includes(branchId)) refuse('teacher_not_in_branch', details);
}

export async function findBookableTeacher(
  context: MemberContext,
  teacherId: string,
  branchId: string,
) {
  const teacher = await findTeacher(context, teacherId);
  requireTeachingAt(teacher, branchId);
  return teacher;
}

const selectBranchRooms = prepareOnce('select_branch_rooms', (db) =>
  db
    .select({ id: rooms.id, name: rooms.name })
    .from(rooms)
    .where(and(eq(rooms.branchId, sql.placeholder('branchId')), not(rooms.removed))),
);

/** The id of a branch's room, however its name is cased or accented; null for no room. */
export async function findRoomId(
  { db }: Context,
  branchId: string,
  name: string | null | undefined,
): Promise<string | null> {
  if (!name) return null;
  const branchRooms = await selectBranchRooms(db).execute({ branchId });
  const key = searchKey(name);
  const room = branchRooms.find((candidate) => searchKey(candidate.name) === key);
  return room?.id ?? refuse('unknown_room', { field: 'room', room: name });
}

export async function requireEnrolled(
  { db }: Context,
  studentIds: readonly string[],
): Promise<void> {
  const leavers = await db.$count(
    students,
    and(isAnyOf(students.id, studentIds), not(students.active)),
  );
  if (leavers > 0) refuse('student_left');
}
