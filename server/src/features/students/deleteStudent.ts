import { eq } from 'drizzle-orm';
import { findStudent } from '../../db/lookups';
import { students } from '../../db/tables/students';
import type { Handler } from '../../http/handler';
import { revokeAccessOf } from '../access/memberships';
import { forgetStudent as forgetInBilling } from '../billing/forgetStudent';
import { forgetStudent as forgetInDocuments } from '../documents/forgetStudent';
import { forgetStudent as forgetInLessons } from '../lessons/forgetStudent';
import { forgetStudent as forgetInMessages } from '../messages/forgetStudent';
import { forgetStudent as forgetInPayments } from '../payments/forgetStudent';
import { leave } from './leave';
import { unlinkParents } from './parents';

const ERASURES = [
  forgetInDocuments,
  forgetInLessons,
  forgetInBilling,
  forgetInPayments,
  forgetInMessages,
];

export const deleteStudent: Handler<'deleteStudent'> = async (
  context,
  { id, instalmentsNotDue },
) => {
  const student = await findStudent(context, id);
  await leave(context, id, instalmentsNotDue);
  for (const forget of ERASURES) await forget(context, student);
  await revokeAccessOf(context, [id]);
  await unlinkParents(context, id);
  await context.db
    .update(students)
    .set({ name: '', searchKey: '', birthDate: null, deleted: true })
    .where(eq(students.id, id));
  return {};
};
