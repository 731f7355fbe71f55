import type { Branch } from '@kursiva/core/contract/institution';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import {
  at,
  dateOf,
  minutesOf,
  plusDays,
  timeAt,
  timeOf,
  wallClockOf,
  type LocalDate,
  type LocalDateTime,
} from '@kursiva/core/rules/dates';

/** What the editor holds, in every mode. */
export interface LessonValues {
  kind: 'private' | 'group';
  branchId: string | null;
  teacherId: string | null;
  studentId: string | null;
  groupId: string | null;
  planId: string | null;
  room: string | null;
  start: LocalDateTime;
  durationMin: number;
  repeatUntil: LocalDate | null;
  scope: 'one' | 'following';
  makeupItemIds: string[];
  /** Clashing dates that the user chose to leave out, and the choices under which they clashed. */
  skipped: { under: string; dates: LocalDate[] };
}

export const BLANK: Omit<LessonValues, 'start'> = {
  kind: 'private',
  branchId: null,
  teacherId: null,
  studentId: null,
  groupId: null,
  planId: null,
  room: null,
  durationMin: 60,
  repeatUntil: null,
  scope: 'one',
  makeupItemIds: [],
  skipped: { under: '', dates: [] },
};

export function valuesOf({ branchId, teacherId, room, start, durationMin }: Lesson): LessonValues {
  return { ...BLANK, branchId, teacherId, room, durationMin, start: wallClockOf(start) };
}

const choicesOf = ({
  kind,
  branchId,
  teacherId,
  studentId,
  groupId,
  room,
  start,
  durationMin,
  scope,
}: LessonValues) =>
  JSON.stringify([kind, branchId, teacherId, studentId, groupId, room, start, durationMin, scope]);

export const isSeries = ({ repeatUntil, scope }: LessonValues): boolean =>
  repeatUntil !== null || scope === 'following';

/** Skips lapse when the time, people or room change, so that no free week is left out unseen. */
export const skipDatesOf = (values: LessonValues): LocalDate[] =>
  isSeries(values) && values.skipped.under === choicesOf(values) ? values.skipped.dates : [];

export const skipping = (values: LessonValues, dates: LocalDate[]): LessonValues['skipped'] => ({
  under: choicesOf(values),
  dates: [...new Set([...skipDatesOf(values), ...dates])].sort(),
});

export function bookingOf(values: LessonValues) {
  const { kind, studentId, planId, groupId, scope, skipped, ...booking } = values;
  const attendees = kind === 'group' ? { groupId } : { studentId, planId };
  return { ...booking, ...attendees, skipDates: skipDatesOf(values) };
}

/** Only what differs is sent, so that later weeks keep a room or a teacher of their own. */
export function changesTo(lesson: Lesson, values: LessonValues) {
  const before = valuesOf(lesson);
  const fields = ['start', 'durationMin', 'teacherId', 'room'] as const;
  return Object.fromEntries(
    fields
      .filter((field) => values[field] !== before[field])
      .map((field) => [field, values[field]]),
  );
}

/** The next whole hour at which the branch is open: on `date`, or else as soon as may be. */
export function usualStart(
  now: LocalDateTime,
  { opensAt, closesAt }: Pick<Branch, 'opensAt' | 'closesAt'>,
  date?: LocalDate,
): LocalDateTime {
  const today = dateOf(now);
  if (date && date !== today) return at(date, opensAt);
  const nextHour = (Math.floor(minutesOf(timeOf(now)) / 60) + 1) * 60;
  if (nextHour < minutesOf(closesAt)) {
    return at(today, timeAt(Math.max(nextHour, minutesOf(opensAt))));
  }
  return at(plusDays(today, 1), opensAt);
}
