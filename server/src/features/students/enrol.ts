import { searchKey } from '@kursiva/core/rules/searchKey';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findStudent } from '../../db/lookups';
import { found } from '../../db/queries';
import { students } from '../../db/tables/students';
import type { Handler } from '../../http/handler';
import { refuse } from '../../http/refuse';
import { loadStudent } from './listStudents';

function checkBirthDate({ today }: MemberContext, birthDate: string | null | undefined): void {
  if (birthDate && birthDate > today) refuse('born_in_future', { field: 'birthDate' });
}

export const createStudent: Handler<'createStudent'> = async (context, fields) => {
  checkBirthDate(context, fields.birthDate);
  const created = await context.db
    .insert(students)
    .values({ ...fields, institutionId: context.institution.id, searchKey: searchKey(fields.name) })
    .returning();
  return loadStudent(context, found(created));
};

export const updateStudent: Handler<'updateStudent'> = async (context, { id, ...changes }) => {
  const student = await findStudent(context, id);
  checkBirthDate(context, changes.birthDate);
  await context.db
    .update(students)
    .set({ ...changes, searchKey: searchKey(changes.name ?? student.name) })
    .where(eq(students.id, id));
  return loadStudent(context, student);
};
