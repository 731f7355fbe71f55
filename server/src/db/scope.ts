import type { Role } from '@kursiva/core/contract/endpoint';
import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isAnyOf } from './queries';
import { teachers } from './tables/institution';
import { lessons, places } from './tables/lessons';
import { students } from './tables/students';

/** What one membership may reach. Every query on behalf of a member goes through it. */
export interface Scope {
  membershipId: string;
  institutionId: string;
  role: Role;
  /** A manager's or a teacher's own branches; all of them for the other roles. */
  branchIds: string[];
  /** The teacher, parent or student that the member is. */
  personId: string | null;
  /** A parent's children, or the student themself. */
  studentIds: string[];
}

interface BranchColumns {
  institutionId: Column;
  branchId: Column;
}

/** Rows of the caller's institution, for a manager of their branches, narrowed by a filter. */
export function inBranches(scope: Scope, table: BranchColumns, branchId?: string): SQL | undefined {
  return and(
    eq(table.institutionId, scope.institutionId),
    scope.role === 'manager' ? isAnyOf(table.branchId, scope.branchIds) : undefined,
    branchId ? eq(table.branchId, branchId) : undefined,
  );
}

export const isFamilyScope = ({ role }: Scope): boolean => role === 'parent' || role === 'student';

/**
 * One parameter per student. The planner assumes that an array holds ten, and would then scan the
 * institution's rows in list order rather than use the student's index.
 */
export const isOwnStudent = (scope: Scope, studentId: SQLWrapper): SQL =>
  inArray(studentId, scope.studentIds);

function byRole(scope: Scope, conditions: { teacher: SQL; family: SQL }): SQL | undefined {
  if (scope.role === 'owner' || scope.role === 'manager') return undefined;
  return scope.role === 'teacher' ? conditions.teacher : conditions.family;
}

export function visibleStudents(scope: Scope, branchId?: string): SQL | undefined {
  return and(
    inBranches(scope, students, branchId),
    sql`not ${students.deleted}`,
    byRole(scope, {
      teacher: sql`${students.id} in (
        select place.student_id from places place where place.lesson_teacher_id = ${scope.personId}
        union all
        select member.student_id from groups led join group_members member on member.group_id = led.id
        where led.teacher_id = ${scope.personId})`,
      family: isOwnStudent(scope, students.id),
    }),
  );
}

export function visibleLessons(scope: Scope, branchId?: string): SQL | undefined {
  return and(
    inBranches(scope, lessons, branchId),
    byRole(scope, {
      teacher: sql`${lessons.teacherId} = ${scope.personId}`,
      family: sql`${lessons.id} in (select own.lesson_id from places own where ${isOwnStudent(scope, sql`own.student_id`)})`,
    }),
  );
}

/** Roster rows of visible lessons, without a join to `lessons`. A family sees only its own. */
export function visiblePlaces(scope: Scope, branchId?: string): SQL | undefined {
  const ownRows = byRole(scope, {
    teacher: sql`${places.lessonTeacherId} = ${scope.personId}`,
    family: isOwnStudent(scope, places.studentId),
  });
  return and(
    ownRows ?? isAnyOf(places.lessonBranchId, scope.branchIds),
    branchId ? eq(places.lessonBranchId, branchId) : undefined,
  );
}

/** Charges and parts of payments: by their own branch for staff, by student for a family. */
export function visibleMoney(
  scope: Scope,
  table: BranchColumns & { studentId: Column },
  branchId?: string,
): SQL | undefined {
  return and(
    inBranches(scope, table, branchId),
    byRole(scope, { teacher: sql`false`, family: isOwnStudent(scope, table.studentId) }),
  );
}

export function visibleTeachers(scope: Scope, branchId?: string): SQL | undefined {
  return and(
    eq(teachers.institutionId, scope.institutionId),
    arrayOverlaps(teachers.branchIds, branchId ? [branchId] : scope.branchIds),
    byRole(scope, { teacher: sql`${teachers.id} = ${scope.personId}`, family: sql`false` }),
  );
}

export function hasAllChildrenInScope(scope: Scope, parentId: SQLWrapper): SQL<boolean> {
  return sql`not exists (
    select from parent_links link join students child on child.id = link.student_id
    where link.parent_id = ${parentId} and not ${isAnyOf(sql`child.branch_id`, scope.branchIds)})`;
}
