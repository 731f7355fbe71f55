import { searchKey } from '@kursiva/core/rules/searchKey';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../context';
import { refuse } from '../http/refuse';
import { arrayOf, found } from './queries';
import { hasAllChildrenInScope, inBranches, visibleStudents, visibleTeachers } from './scope';
import { groups } from './tables/groups';
import { teachers } from './tables/institution';
import { parentLinks, parents, students } from './tables/students';

// Records that many features are handed by id. Each is found within the caller's scope, or is a 404.

export async function findStudent({ db, scope }: MemberContext, id: string) {
  return found(
    await db
      .select()
      .from(students)
      .where(and(eq(students.id, id), visibleStudents(scope))),
  );
}

export async function findEnrolledStudent(context: MemberContext, id: string) {
  const student = await findStudent(context, id);
  return student.active ? student : refuse('student_left', { field: 'studentId' });
}

/** A manager links, edits or invites a parent only if all the parent's children are in scope. */
export async function findEditableParent({ db, scope }: MemberContext, id: string) {
  const { parent, editable } = found(
    await db
      .select({ parent: parents, editable: hasAllChildrenInScope(scope, parents.id) })
      .from(parents)
      .innerJoin(parentLinks, eq(parentLinks.parentId, parents.id))
      .innerJoin(students, eq(students.id, parentLinks.studentId))
      .where(and(eq(parents.id, id), visibleStudents(scope))),
  );
  return editable ? parent : refuse('parent_in_other_branch');
}

export async function findTeacher({ db, scope }: MemberContext, id: string) {
  return found(
    await db
      .select()
      .from(teachers)
      .where(and(eq(teachers.id, id), visibleTeachers(scope))),
  );
}

export async function findGroup({ db, scope }: MemberContext, id: string) {
  return found(
    await db
      .select()
      .from(groups)
      .where(and(eq(groups.id, id), eq(groups.removed, false), inBranches(scope, groups))),
  );
}

/** Students whose name holds every typed word, in any order. */
export function studentNameMatches(typed: string | undefined): SQL | undefined {
  if (!typed) return undefined;
  const patterns = searchKey(typed)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${students.searchKey} like all(${arrayOf('text', patterns)})`;
}

/** Who did something, for staff to read. Null for Kursiva itself and for a deleted account. */
export const authorName = (userId: SQLWrapper) =>
  sql<
    string | null
  >`(select coalesce(author.name, author.identifier) from users author where author.id = ${userId})`;
