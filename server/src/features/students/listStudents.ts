import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Student } from '@kursiva/core/contract/students';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { studentNameMatches } from '../../db/lookups';
import { found } from '../../db/queries';
import { visibleMoney, visibleStudents } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { consents } from '../../db/tables/documents';
import { branches } from '../../db/tables/institution';
import { students } from '../../db/tables/students';
import type { Handler } from '../../http/handler';
import { afterName, toPageByName } from '../../http/paging';
import { isOverdue, remainingKurus } from '../billing/moneySql';

function selectStudents({ db, scope, today }: MemberContext) {
  return db
    .select({
      id: students.id,
      institutionId: students.institutionId,
      branchId: students.branchId,
      branchName: branches.name,
      name: students.name,
      birthDate: students.birthDate,
      active: students.active,
      consentAt: consents.givenAt,
      overdueKurus: sql`(select coalesce(sum(${remainingKurus}), 0) from ${charges}
        where ${and(eq(charges.studentId, students.id), isOverdue(today), visibleMoney(scope, charges))})`.mapWith(
        Number,
      ),
    })
    .from(students)
    .innerJoin(branches, eq(branches.id, students.branchId))
    .leftJoin(consents, eq(consents.studentId, students.id));
}

type StudentRow = Awaited<ReturnType<typeof selectStudents>>[number];

function present({ scope, zone }: MemberContext, row: StudentRow): Student {
  const { id, institutionId, branchId, branchName, name, birthDate, active } = row;
  const student: Student = { id, institutionId, branchId, branchName, name, birthDate, active };
  if (scope.role !== 'teacher') student.overdueKurus = row.overdueKurus;
  if (isStaff(scope.role)) student.kvkkConsentAt = row.consentAt && zone.momentOf(row.consentAt);
  return student;
}

export async function loadStudent(
  context: MemberContext,
  { id }: { id: string },
): Promise<Student> {
  return present(
    context,
    found(
      await selectStudents(context).where(and(eq(students.id, id), visibleStudents(context.scope))),
    ),
  );
}

export const listStudents: Handler<'listStudents'> = async (
  context,
  { q, branchId, active, cursor, limit },
) => {
  const matches = and(
    visibleStudents(context.scope, branchId),
    eq(students.active, active),
    studentNameMatches(q),
  );
  const onPage = and(matches, afterName(students, cursor));
  const [rows, total] = await Promise.all([
    selectStudents(context)
      .where(onPage)
      .orderBy(students.name, students.id)
      .limit(limit + 1),
    context.db.$count(students, matches),
  ]);
  return {
    ...toPageByName(
      rows.map((row) => present(context, row)),
      limit,
    ),
    total,
  };
};
