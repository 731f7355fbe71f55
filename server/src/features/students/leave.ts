import type { LeavingSummary } from '@kursiva/core/contract/students';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findStudent } from '../../db/lookups';
import { students } from '../../db/tables/students';
import { rehearse } from '../../db/transaction';
import type { Handler } from '../../http/handler';
import { endPlans } from '../billing/endPlans';
import { leaveGroups } from '../groups/leaveGroups';
import { releaseStudent } from '../lessons/releaseStudent';
import { loadStudent } from './listStudents';

export async function leave(
  context: MemberContext,
  studentId: string,
  instalmentsNotDue: 'void' | 'keep',
): Promise<LeavingSummary> {
  await findStudent(context, studentId);
  const money = await endPlans(context, {
    studentId,
    voidInstalmentsNotDue: instalmentsNotDue === 'void',
  });
  const groupsLeft = await leaveGroups(context, studentId);
  const schedule = await releaseStudent(context, studentId);
  await context.db.update(students).set({ active: false }).where(eq(students.id, studentId));
  return { ...money, groupsLeft, ...schedule };
}

export const previewLeaving: Handler<'previewLeaving'> = (context, { id }) =>
  rehearse(context.services.db.$client, context.institution.id, (db) =>
    leave({ ...context, db }, id, 'keep'),
  );

export const letStudentLeave: Handler<'letStudentLeave'> = async (
  context,
  { id, instalmentsNotDue },
) => {
  await leave(context, id, instalmentsNotDue);
  return loadStudent(context, { id });
};
