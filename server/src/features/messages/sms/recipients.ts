import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { parentLinks, parents, students } from '../../../db/tables/students';

/** Joins `parent_links` to the parents who have a phone and have opted in. */
export const reachableParent: SQL | undefined = and(
  eq(parents.id, parentLinks.parentId),
  isNotNull(parents.phone),
  parents.smsOptIn,
);

export const recipientColumns = {
  parentId: parents.id,
  phone: sql<string>`${parents.phone}`,
  studentId: students.id,
  studentName: students.name,
};
