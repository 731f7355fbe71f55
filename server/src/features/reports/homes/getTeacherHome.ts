import type { TeacherHome } from '@kursiva/core/contract/homes';
import { mondayOf, plusDays } from '@kursiva/core/rules/dates';
import { and, desc, gte, lt, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { lessons, makeupItems } from '../../../db/tables/lessons';
import { students } from '../../../db/tables/students';
import { isUnmarked } from '../../lessons/listLessons';
import { loadLessons } from '../../lessons/loadLessons';
import { visibleItems } from '../../lessons/makeups/loadItems';
import { unreadCount } from '../../messages/unreadCount';
import { unmarkedCount } from './unmarkedCount';

const UNMARKED_SHOWN = 3;
const STUDENTS_SHOWN = 12;
const CURRENT_STUDENT_DAYS = 31;

async function countWaiting(context: MemberContext) {
  const lostLessons = (proposal: 'null' | 'not null') =>
    sql<number>`(count(distinct lesson_id) filter (where proposed_start is ${sql.raw(proposal)}))::int`;
  const rows = await context.db
    .select({
      makeups: { toPropose: lostLessons('null'), proposed: lostLessons('not null') },
      total: unmarkedCount(context),
      unreadCount: unreadCount(context.scope),
    })
    .from(makeupItems)
    .where(and(visibleItems(context.scope), sql`${makeupItems.status} = 'open'`));
  return found(rows);
}

function currentStudents({ db, scope, zone, today }: MemberContext) {
  const daysAway = (days: number) => zone.startOf(plusDays(today, days));
  return db
    .select({ id: students.id, name: students.name })
    .from(students)
    .where(
      sql`${students.active} and ${students.id} = any(array(
        select place.student_id from lessons taught join places place on place.lesson_id = taught.id
        where taught.teacher_id = ${scope.personId}
          and taught.start between ${daysAway(-CURRENT_STUDENT_DAYS)} and ${daysAway(CURRENT_STUDENT_DAYS)}
        union
        select member.student_id from groups led join group_members member on member.group_id = led.id
        where led.teacher_id = ${scope.personId}))`,
    )
    .orderBy(students.name, students.id)
    .limit(STUDENTS_SHOWN);
}

export async function getTeacherHome(context: MemberContext): Promise<TeacherHome> {
  const { zone, today, now } = context;
  const [week, items, { total, ...waiting }, ownStudents] = await Promise.all([
    loadLessons(
      context,
      and(
        gte(lessons.start, zone.startOf(mondayOf(today))),
        lt(lessons.start, zone.endOf(plusDays(today, 7))),
      ),
    ),
    loadLessons(context, isUnmarked(now), { order: [desc(lessons.start)], limit: UNMARKED_SHOWN }),
    countWaiting(context),
    currentStudents(context),
  ]);
  return { ...waiting, lessons: week, unmarked: { total, items }, students: ownStudents };
}
