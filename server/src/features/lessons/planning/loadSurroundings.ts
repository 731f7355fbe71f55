import { closedSpan } from '@kursiva/core/rules/closedDays';
import { minutesOf, type LocalDate } from '@kursiva/core/rules/dates';
import { overlaps, type Span } from '@kursiva/core/rules/spans';
import { and, eq, gte, not } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { absences } from '../../../db/tables/closedDays';
import { branches, rooms, teachers } from '../../../db/tables/institution';
import { loadClosedDays } from './loadClosedDays';

export interface ActiveTeacher {
  id: string;
  name: string;
  branchIds: string[];
  away: Span[];
}

export const isOnDuty = (teacher: ActiveTeacher, branchId: string, lesson: Span): boolean =>
  teacher.branchIds.includes(branchId) && !teacher.away.some((days) => overlaps(days, lesson));

/** The institution's active teachers by name, with their absences from a date on. */
export async function loadActiveTeachers({ db, institution }: InstitutionContext, from: LocalDate) {
  const rows = await db
    .select({
      teacher: { id: teachers.id, name: teachers.name, branchIds: teachers.branchIds },
      absence: { firstDay: absences.firstDay, lastDay: absences.lastDay },
    })
    .from(teachers)
    .leftJoin(absences, and(eq(absences.teacherId, teachers.id), gte(absences.lastDay, from)))
    .where(and(eq(teachers.institutionId, institution.id), teachers.active))
    .orderBy(teachers.name, teachers.id);
  const byId = new Map<string, ActiveTeacher>();
  for (const { teacher, absence } of rows) {
    const entry = byId.get(teacher.id) ?? { ...teacher, away: [] };
    if (absence) entry.away.push(closedSpan(absence));
    byId.set(teacher.id, entry);
  }
  return byId;
}

export interface Premises {
  openingHours: Span;
  rooms: { id: string; name: string }[];
  closed: Span[];
}

/** Each branch's opening hours, rooms and coming closed days. */
export async function loadPremises(context: InstitutionContext) {
  const [closedDays, rows] = await Promise.all([
    loadClosedDays(context, { from: context.today }),
    context.db
      .select({ branch: branches, room: { id: rooms.id, name: rooms.name } })
      .from(branches)
      .leftJoin(rooms, and(eq(rooms.branchId, branches.id), not(rooms.removed)))
      .where(eq(branches.institutionId, context.institution.id))
      .orderBy(rooms.position),
  ]);
  const byId = new Map<string, Premises>();
  for (const { branch, room } of rows) {
    const entry = byId.get(branch.id) ?? {
      openingHours: { from: minutesOf(branch.opensAt), to: minutesOf(branch.closesAt) },
      rooms: [],
      closed: closedDays.filter((day) => (day.branchId ?? branch.id) === branch.id).map(closedSpan),
    };
    if (room) entry.rooms.push(room);
    byId.set(branch.id, entry);
  }
  return byId;
}
