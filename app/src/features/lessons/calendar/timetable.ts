import type { ClosedDay } from '@kursiva/core/contract/closedDays';
import { DEFAULT_HOURS, type Branch, type Teacher } from '@kursiva/core/contract/institution';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { closureOn } from '@kursiva/core/rules/closedDays';
import { minutesOf, type LocalDate } from '@kursiva/core/rules/dates';
import { DAY_MINUTES, daySpan, overlaps, spanOf, type Span } from '@kursiva/core/rules/spans';

// Spans here count minutes from the midnight that starts their column's day.

export const SLOT_MINUTES = 30;

/** What the calendar is drawn from, already narrowed to its filters. */
export interface Timetable {
  lessons: Lesson[];
  teachers: Teacher[];
  branches: Branch[];
  closedDays: ClosedDay[];
}

/** The part of a lesson that falls on one day. */
export interface Block extends Span {
  lesson: Lesson;
}

export interface Column {
  key: string;
  date: LocalDate;
  /** Left out where the column is a whole day. */
  teacher?: { id: string; name: string };
  live: Block[];
  cancelled: Block[];
  closure?: { name: string; from: number };
}

/** A day counts as closed from the time at which the last of these branches closes. */
function closureOf(closedDays: ClosedDay[], branchIds: string[], date: LocalDate) {
  const closures = branchIds.flatMap(
    (id) =>
      closureOn(
        closedDays.filter(({ branchId }) => (branchId ?? id) === id),
        date,
      ) ?? [],
  );
  const [latest] = closures.sort((a, b) => b.from.localeCompare(a.from));
  if (!latest || closures.length < branchIds.length) return undefined;
  return { name: latest.period.name, from: minutesOf(latest.from) };
}

export function dayColumns(
  { lessons, branches, closedDays }: Timetable,
  dates: LocalDate[],
): Column[] {
  const spans = lessons
    .map((lesson) => ({ lesson, ...spanOf(lesson.start, lesson.durationMin) }))
    .sort((a, b) => a.from - b.from);
  return dates.map((date) => {
    const day = daySpan(date);
    const blocks = spans
      .filter((span) => overlaps(span, day))
      .map(({ lesson, from, to }) => ({
        lesson,
        from: Math.max(from - day.from, 0),
        to: Math.min(to - day.from, DAY_MINUTES),
      }));
    return {
      key: date,
      date,
      live: blocks.filter(({ lesson }) => lesson.status !== 'cancelled'),
      cancelled: blocks.filter(({ lesson }) => lesson.status === 'cancelled'),
      closure: closureOf(
        closedDays,
        branches.map(({ id }) => id),
        date,
      ),
    };
  });
}

/** Splits a day by teacher. Those who teach that day come first, even if they have left since. */
export function teacherColumns(
  { teachers, branches, closedDays }: Timetable,
  day: Column,
): Column[] {
  const names = new Map(teachers.map(({ id, name }) => [id, name]));
  for (const { lesson } of [...day.live, ...day.cancelled])
    names.set(lesson.teacherId, lesson.teacherName);

  const columns = [...names].map(([id, name]) => {
    const isTheirs = ({ lesson }: Block) => lesson.teacherId === id;
    const worksAt = teachers.find((teacher) => teacher.id === id)?.branchIds;
    const branchIds = branches
      .map((branch) => branch.id)
      .filter((branchId) => worksAt?.includes(branchId) ?? true);
    return {
      key: id,
      date: day.date,
      teacher: { id, name },
      live: day.live.filter(isTheirs),
      cancelled: day.cancelled.filter(isTheirs),
      closure: closureOf(closedDays, branchIds, day.date),
    };
  });
  const isIdle = ({ live, cancelled }: Column) => live.length + cancelled.length === 0;
  return [...columns.filter((column) => !isIdle(column)), ...columns.filter(isIdle)];
}

/** The whole hours that cover the opening hours and every lesson. */
export function hoursShown(branches: Branch[], days: Column[]): Span {
  const opening = (branches.length > 0 ? branches : [DEFAULT_HOURS]).map(
    ({ opensAt, closesAt }) => ({
      from: minutesOf(opensAt),
      to: minutesOf(closesAt),
    }),
  );
  const spans = [...opening, ...days.flatMap(({ live }) => live)];
  return {
    from: Math.floor(Math.min(...spans.map(({ from }) => from)) / 60) * 60,
    to: Math.ceil(Math.max(...spans.map(({ to }) => to)) / 60) * 60,
  };
}

export const stepsOf = ({ from, to }: Span, minutes: number): number[] =>
  Array.from({ length: (to - from) / minutes }, (_, step) => from + step * minutes);

/** What is free of each half hour, so that a tap after a lesson plans from the minute it ends. */
export function emptySlots(live: Block[], hours: Span): Span[] {
  return stepsOf(hours, SLOT_MINUTES).flatMap((start) => {
    const from = live.reduce(
      (free, block) => (block.from <= free && free < block.to ? block.to : free),
      start,
    );
    const nextLesson = live.find((block) => block.from > from);
    const to = Math.min(start + SLOT_MINUTES, nextLesson?.from ?? Infinity);
    return from < to ? { from, to } : [];
  });
}

/** The cancelled lessons whose time nothing else has taken, which leave a trace in the grid. */
export function tracesIn({ live, cancelled }: Column): Block[] {
  return cancelled.filter(
    (block, index) =>
      ![...live, ...cancelled.slice(0, index)].some((other) => overlaps(block, other)),
  );
}

/** Where the grid opens: at the lesson just saved, else at the present, else at the day's first. */
export function focusIn(
  columns: Column[],
  wanted: { date: LocalDate; lessonId?: string },
  nowMinute?: number,
) {
  const blocks = columns
    .flatMap(({ date, live }, position) => live.map((block) => ({ ...block, date, position })))
    .sort((a, b) => a.from - b.from);
  const onTheDay = blocks.filter(({ date }) => date === wanted.date);
  const saved = onTheDay.find(({ lesson }) => lesson.id === wanted.lessonId);
  return {
    isLesson: saved !== undefined,
    position: saved?.position ?? columns.findIndex(({ date }) => date === wanted.date),
    minute: saved?.from ?? nowMinute ?? (onTheDay[0] ?? blocks[0])?.from ?? 0,
  };
}
