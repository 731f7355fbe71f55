import type { Parsed } from '@kursiva/core/contract';
import type { LessonStatus, Mark } from '@kursiva/core/contract/lessonRecords';
import type { MonthFigures, Report } from '@kursiva/core/contract/reports';
import { attendanceRate } from '@kursiva/core/rules/attendance';
import { firstDayOf, lastDayOf, monthOf, type LocalDate } from '@kursiva/core/rules/dates';
import { sumKurus } from '@kursiva/core/rules/money';
import { monthsOf, type Period } from '@kursiva/core/rules/reportPeriod';
import { and, between, desc, eq, gte, lt, type Column } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { countOf, found, totalOf } from '../../db/queries';
import { visibleLessons, visibleMoney, visiblePlaces } from '../../db/scope';
import { charges } from '../../db/tables/billing';
import { teachers } from '../../db/tables/institution';
import { lessons, places } from '../../db/tables/lessons';
import { takings } from '../../db/tables/payments';
import { collectedTotal, dueTotal } from '../billing/moneySql';
import { hasCountedMark } from '../lessons/studentHistory';

type Filter = Parsed<'getReport'>;

/** Without a period, every day. */
export const dayInPeriod = (day: Column, { from, to }: Partial<Period>) =>
  from && to ? between(day, firstDayOf(from), lastDayOf(to)) : undefined;

async function moneyByMonth({ db, scope }: MemberContext, filter: Filter): Promise<MonthFigures[]> {
  const due = await db
    .select({ day: charges.dueDate, kurus: dueTotal })
    .from(charges)
    .where(and(visibleMoney(scope, charges, filter.branchId), dayInPeriod(charges.dueDate, filter)))
    .groupBy(charges.dueDate);
  const collected = await db
    .select({ day: takings.day, kurus: collectedTotal })
    .from(takings)
    .where(and(visibleMoney(scope, takings, filter.branchId), dayInPeriod(takings.day, filter)))
    .groupBy(takings.day);

  return monthsOf(filter).map((month) => {
    const total = (days: { day: LocalDate; kurus: number }[]) =>
      sumKurus(days, ({ day, kurus }) => (monthOf(day) === month ? kurus : 0));
    return { month, dueKurus: total(due), collectedKurus: total(collected) };
  });
}

const isInstantInPeriod = ({ zone }: MemberContext, instant: Column, { from, to }: Period) =>
  and(gte(instant, zone.startOf(firstDayOf(from))), lt(instant, zone.endOf(lastDayOf(to))));

async function attendanceIn(context: MemberContext, filter: Filter) {
  const marked = (mark: Mark) => countOf(eq(places.mark, mark));
  const marks = found(
    await context.db
      .select({ present: marked('present'), absent: marked('absent'), excused: marked('excused') })
      .from(places)
      .where(
        and(
          visiblePlaces(context.scope, filter.branchId),
          hasCountedMark,
          isInstantInPeriod(context, places.lessonStart, filter),
        ),
      ),
  );
  return { ...marks, rate: attendanceRate(marks) };
}

function lessonsByTeacher(context: MemberContext, filter: Filter) {
  const is = (status: LessonStatus) => eq(lessons.status, status);
  // Counted before the join, which then has one row a teacher to look up.
  const taught = context.db
    .select({
      id: lessons.teacherId,
      done: countOf(is('done')).as('done'),
      minutesDone: totalOf(lessons.durationMin, is('done')).as('minutes_done'),
      scheduled: countOf(is('scheduled')).as('scheduled'),
      cancelled: countOf(is('cancelled')).as('cancelled'),
    })
    .from(lessons)
    .where(
      and(
        visibleLessons(context.scope, filter.branchId),
        isInstantInPeriod(context, lessons.start, filter),
      ),
    )
    .groupBy(lessons.teacherId)
    .as('taught');
  const { id, done, minutesDone, scheduled, cancelled } = taught;
  return context.db
    .select({ id, name: teachers.name, done, minutesDone, scheduled, cancelled })
    .from(taught)
    .innerJoin(teachers, eq(teachers.id, id))
    .orderBy(desc(done), teachers.name, id);
}

export async function loadReport(context: MemberContext, filter: Filter): Promise<Report> {
  const [months, attendance, teacherFigures] = await Promise.all([
    moneyByMonth(context, filter),
    attendanceIn(context, filter),
    lessonsByTeacher(context, filter),
  ]);
  return {
    dueKurus: sumKurus(months, (month) => month.dueKurus),
    collectedKurus: sumKurus(months, (month) => month.collectedKurus),
    months,
    attendance,
    teachers: teacherFigures,
  };
}
