import type { GroupDetail, GroupMember, GroupScheduleEntry } from '@kursiva/core/contract/groups';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { visibleStudents } from '../../db/scope';
import { plans } from '../../db/tables/billing';
import { groupMembers } from '../../db/tables/groups';
import { students } from '../../db/tables/students';
import { loadGroup } from './loadGroups';

async function loadMembers({ db, scope }: MemberContext, groupId: string): Promise<GroupMember[]> {
  return db
    .selectDistinctOn([students.name, students.id], {
      id: students.id,
      name: students.name,
      inScope: sql<boolean>`${visibleStudents(scope)}`,
      plan: {
        id: plans.id,
        type: plans.type,
        amountKurus: plans.amountKurus,
        packageSize: plans.packageSize,
        instalments: plans.instalments,
      },
    })
    .from(groupMembers)
    .innerJoin(students, eq(students.id, groupMembers.studentId))
    .leftJoin(
      plans,
      and(
        eq(plans.studentId, students.id),
        eq(plans.groupId, groupId),
        isNull(plans.endedOn),
        visibleStudents(scope),
      ),
    )
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(students.name, students.id, desc(plans.createdAt));
}

/** Weeks of a series are told together for as long as they share a weekday, a time and a teacher. */
async function loadSchedule(
  { db, zone, now, institution }: MemberContext,
  groupId: string,
): Promise<GroupScheduleEntry[]> {
  const { rows } = await db.execute<GroupScheduleEntry>(sql`
    select (array_agg(lessons.id order by start))[1] as "lessonId", min(start) as start,
      max(start) as "lastStart", count(*)::int as lessons, duration_min as "durationMin",
      (array_agg(rooms.name order by start))[1] as room, teachers.name as "teacherName",
      bool_or(makeup_of_id is not null) as "isMakeup"
    from lessons
    join teachers on teachers.id = lessons.teacher_id
    left join rooms on rooms.id = lessons.room_id
    where group_id = ${groupId} and start >= ${now} and status = 'scheduled'
    group by coalesce(series_id, lessons.id), duration_min, teachers.id,
      to_char(start at time zone ${institution.timezone}, 'ID HH24:MI')
    order by min(start)`);
  return rows.map((entry) => ({
    ...entry,
    start: zone.momentOf(new Date(entry.start)),
    lastStart: zone.momentOf(new Date(entry.lastStart)),
  }));
}

export async function getGroup(
  context: MemberContext,
  { id }: { id: string },
): Promise<GroupDetail> {
  const group = await loadGroup(context, id);
  const [members, schedule] = await Promise.all([
    loadMembers(context, id),
    loadSchedule(context, id),
  ]);
  return { ...group, members, schedule };
}
