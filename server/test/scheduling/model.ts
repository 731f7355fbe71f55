// The scheduling rules once more, as plainly as they can be written, sharing no code with the
// server. Times are minutes since the midnight before the test clock starts.

export const DAY = 24 * 60;
export const WEEK = 7 * DAY;

export type Mark = 'present' | 'absent' | 'excused';

export interface Lesson {
  id: string;
  teacherId: string;
  room: string | null;
  groupId: string | null;
  start: number;
  durationMin: number;
  series: string | null;
  week: number;
  makeupOfId: string | null;
  cancelled: boolean;
  closedBy?: string;
  roster: { studentId: string; mark: Mark | null; granted?: boolean }[];
}

export interface Item {
  lessonId: string;
  studentId: string;
  newLessonId: string | null;
  closedByHand: boolean;
}

export interface Group {
  id: string;
  teacherId: string;
  capacity: number;
  memberIds: string[];
}

export interface Period {
  id: string;
  start: number;
  durationMin: number;
}

export interface Model {
  now: number;
  lessons: Lesson[];
  items: Item[];
  groups: Group[];
  closedDays: Period[];
  /** Each has its teacher's id. */
  absences: Period[];
}

/** Thrown where the server, too, has to refuse, with the code that it has to give. */
export class Refused extends Error {}

export function refuseIf(condition: unknown, code: string): void {
  if (condition) throw new Refused(code);
}

type Timed = Omit<Period, 'id'>;

export const overlap = (a: Timed, b: Timed) =>
  a.start < b.start + b.durationMin && b.start < a.start + a.durationMin;

export const seat = (studentId: string) => ({ studentId, mark: null });

export const placeOf = (lesson: Lesson, studentId: string) =>
  lesson.roster.find((place) => place.studentId === studentId);

export function statusOf({ cancelled, roster }: Lesson) {
  if (cancelled) return 'cancelled';
  return roster.length > 0 && roster.every(({ mark }) => mark) ? 'done' : 'scheduled';
}

export const isScheduled = (lesson: Lesson) => statusOf(lesson) === 'scheduled';

export const requireScheduled = (lesson: Lesson) =>
  refuseIf(!isScheduled(lesson), `lesson_${statusOf(lesson)}`);

export const lessonOf = (model: Model, id: string) =>
  model.lessons.find((lesson) => lesson.id === id)!;

export function itemStatusOf(model: Model, item: Item) {
  if (item.closedByHand) return 'closed';
  if (!item.newLessonId) return 'open';
  return statusOf(lessonOf(model, item.newLessonId)) === 'done' ? 'closed' : 'scheduled';
}

export const isOpen = (item: Item | undefined) => item && !item.closedByHand && !item.newLessonId;

/** A make-up has no items of its own: it serves those of the lesson that was lost. */
const itemFor = (model: Model, lesson: Lesson, studentId: string) =>
  model.items.find(
    (item) => item.lessonId === (lesson.makeupOfId ?? lesson.id) && item.studentId === studentId,
  );

function owe(model: Model, lesson: Lesson, studentId: string) {
  const item = itemFor(model, lesson, studentId);
  if (!item)
    model.items.push({ lessonId: lesson.id, studentId, newLessonId: null, closedByHand: false });
  else if (item.newLessonId === lesson.id) item.newLessonId = null;
}

function stopOwing(model: Model, lesson: Lesson, studentId: string) {
  const item = itemFor(model, lesson, studentId)!;
  if (lesson.makeupOfId) item.newLessonId = lesson.id;
  else model.items = model.items.filter((other) => other !== item);
}

export function hasDoubleBooking({ lessons }: Model): boolean {
  const needs = (lesson: Lesson) => [
    lesson.teacherId,
    lesson.room,
    ...lesson.roster.map(({ studentId }) => studentId),
  ];
  const live = lessons.filter(({ cancelled }) => !cancelled);
  return live.some((a) =>
    live.some(
      (b) => a !== b && overlap(a, b) && needs(a).some((need) => need && needs(b).includes(need)),
    ),
  );
}

export const closedDayOver = (model: Model, lesson: Timed) =>
  model.closedDays.find((day) => overlap(day, lesson));

/** Copies of a lesson for some weeks of its series, without the closed ones. */
export const weeksOf = (model: Model, lesson: Lesson, weeks: number[]): Lesson[] =>
  weeks
    .map((week) => ({
      ...structuredClone(lesson),
      week,
      start: lesson.start + (week - lesson.week) * WEEK,
    }))
    .filter((copy) => !closedDayOver(model, copy));

export const reachedBy = (model: Model, lesson: Lesson, scope: 'one' | 'following') =>
  model.lessons.filter(
    (other) =>
      isScheduled(other) &&
      (scope === 'following' && lesson.series
        ? other.series === lesson.series && other.week >= lesson.week
        : other === lesson),
  );

export function cancel(model: Model, lesson: Lesson) {
  requireScheduled(lesson);
  lesson.cancelled = true;
  for (const { studentId } of lesson.roster) owe(model, lesson, studentId);
}

const placesOwed = (lesson: Lesson) => lesson.roster.filter(({ granted }) => !granted);

export const isStillOwed = (model: Model, lesson: Lesson) =>
  placesOwed(lesson).every(({ studentId }) => isOpen(itemFor(model, lesson, studentId)));

const followsGroup = (model: Model, lesson: Lesson, group: Group) =>
  lesson.groupId === group.id &&
  !lesson.makeupOfId &&
  lesson.start >= model.now &&
  statusOf(lesson) !== 'done';

export function restore(model: Model, lesson: Lesson) {
  refuseIf(!isStillOwed(model, lesson), lesson.makeupOfId ? 'makeup_not_owed' : 'makeup_in_use');
  for (const { studentId } of placesOwed(lesson)) stopOwing(model, lesson, studentId);
  const group = model.groups.find((each) => followsGroup(model, lesson, each));
  if (group)
    lesson.roster = lesson.roster.filter(({ studentId }) => group.memberIds.includes(studentId));
  Object.assign(lesson, { cancelled: false, closedBy: undefined });
}

export const isRemovable = (model: Model, lesson: Lesson) =>
  lesson.roster.every(({ mark }) => !mark) &&
  model.lessons.every((other) => other.makeupOfId !== lesson.id || other.cancelled);

export function remove(model: Model, { id }: Lesson) {
  model.lessons = model.lessons.filter((lesson) => lesson.id !== id && lesson.makeupOfId !== id);
  model.items = model.items.filter((item) => item.lessonId !== id);
  for (const item of model.items) if (item.newLessonId === id) item.newLessonId = null;
}

export function setMark(model: Model, lesson: Lesson, studentId: string, mark: Mark | null) {
  refuseIf(lesson.cancelled, 'lesson_cancelled');
  const place = placeOf(lesson, studentId)!;
  if (place.granted && mark !== place.mark) {
    refuseIf(!itemFor(model, lesson, studentId), 'makeup_not_owed');
    refuseIf(!isOpen(itemFor(model, lesson, studentId)), 'makeup_in_use');
    stopOwing(model, lesson, studentId);
    place.granted = false;
  }
  place.mark = mark;
}

export function grant(model: Model, lesson: Lesson, studentId: string) {
  const place = placeOf(lesson, studentId)!;
  refuseIf(lesson.cancelled, 'lesson_cancelled');
  refuseIf(place.granted, 'makeup_already_granted');
  place.granted = true;
  owe(model, lesson, studentId);
}

export const lessonsFollowing = (model: Model, group: Group) =>
  model.lessons.filter((lesson) => followsGroup(model, lesson, group));

export function join(model: Model, group: Group, studentId: string) {
  refuseIf(group.memberIds.includes(studentId), 'already_in_group');
  refuseIf(group.memberIds.length === group.capacity, 'group_full');
  group.memberIds.push(studentId);
  for (const lesson of lessonsFollowing(model, group)) {
    if (!placeOf(lesson, studentId)) lesson.roster.push(seat(studentId));
    if (lesson.cancelled) owe(model, lesson, studentId);
  }
}

export function leave(model: Model, group: Group, studentId: string) {
  group.memberIds = group.memberIds.filter((id) => id !== studentId);
  for (const lesson of lessonsFollowing(model, group)) {
    if (isOpen(itemFor(model, lesson, studentId))) stopOwing(model, lesson, studentId);
    const isMadeUp = lesson.cancelled && itemFor(model, lesson, studentId);
    if (!isMadeUp) lesson.roster = lesson.roster.filter((place) => place.studentId !== studentId);
  }
}

export function leaveSchool(model: Model, studentId: string) {
  for (const group of model.groups)
    if (group.memberIds.includes(studentId)) leave(model, group, studentId);
  const own = model.lessons.filter(
    (lesson) =>
      isScheduled(lesson) &&
      lesson.start >= model.now &&
      placeOf(lesson, studentId) &&
      (!lesson.groupId || lesson.makeupOfId),
  );
  const alone = own.filter((lesson) => lesson.roster.length === 1 && isRemovable(model, lesson));
  for (const shared of own.filter(({ roster }) => roster.length > 1)) {
    owe(model, shared, studentId);
    shared.roster = shared.roster.filter((place) => place.studentId !== studentId);
  }
  for (const lesson of alone) remove(model, lesson);
  for (const item of model.items)
    if (item.studentId === studentId && isOpen(item)) item.closedByHand = true;
}

/** What a closed day or an absence takes: not a lesson that has begun and that someone attended. */
export const lessonsLostTo = (model: Model, period: Timed) =>
  model.lessons.filter(
    (lesson) =>
      isScheduled(lesson) &&
      overlap(lesson, period) &&
      !(lesson.start < model.now && lesson.roster.some(({ mark }) => mark === 'present')),
  );

export function couldReturn(model: Model, lesson: Lesson): boolean {
  const isAway = model.absences.some(
    (days) => days.id === lesson.teacherId && overlap(days, lesson),
  );
  if (isAway || closedDayOver(model, lesson) || !isStillOwed(model, lesson)) return false;
  const tried = structuredClone(model);
  restore(tried, lessonOf(tried, lesson.id));
  return !hasDoubleBooking(tried);
}
