import type { StudentOverview } from '@kursiva/core/contract/homes';
import { and, desc, eq } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { countOf, found } from '../../../db/queries';
import { visibleStudents } from '../../../db/scope';
import { makeupItems } from '../../../db/tables/lessons';
import { students } from '../../../db/tables/students';
import type { Handler } from '../../../http/handler';
import { listCollections } from '../../billing/charges/listCharges';
import { balanceOf } from '../../billing/totals';
import { visibleItems } from '../../lessons/makeups/loadItems';
import { listStudentLessons, summariseAttendance } from '../../lessons/studentHistory';
import { getUnreadCount } from '../../messages/unreadCount';

const LESSONS_SHOWN = 3;
const CHARGES_SHOWN = 3;

const makeupsOwedTo = ({ db, scope }: MemberContext, studentId: string) =>
  db
    .select({
      open: countOf(eq(makeupItems.status, 'open')),
      scheduled: countOf(eq(makeupItems.status, 'scheduled')),
    })
    .from(makeupItems)
    .where(and(visibleItems(scope), eq(makeupItems.studentId, studentId)))
    .then(found);

/** A parent's children, those still enrolled first; or the student themself. */
async function overviews(context: MemberContext): Promise<StudentOverview[]> {
  const own = await context.db
    .select({ id: students.id, name: students.name })
    .from(students)
    .where(visibleStudents(context.scope))
    .orderBy(desc(students.active), students.name, students.id);
  return Promise.all(
    own.map(async ({ id, name }) => {
      const [balance, upcoming, attendance, makeups] = await Promise.all([
        balanceOf(context, id),
        listStudentLessons(context, { id, when: 'upcoming', limit: LESSONS_SHOWN }),
        summariseAttendance(context, id),
        makeupsOwedTo(context, id),
      ]);
      return { id, name, balance, upcoming: upcoming.items, attendance, makeups };
    }),
  );
}

export const getParentHome: Handler<'getParentHome'> = async (context) => {
  const [children, unread] = await Promise.all([overviews(context), getUnreadCount(context)]);
  return { ...unread, children };
};

export const getStudentHome: Handler<'getStudentHome'> = async (context) => {
  const [own, unread, unpaid] = await Promise.all([
    overviews(context),
    getUnreadCount(context),
    listCollections(context, { status: 'unpaid', order: 'oldest', limit: CHARGES_SHOWN }),
  ]);
  return { ...found(own), ...unread, unpaid: unpaid.items };
};
