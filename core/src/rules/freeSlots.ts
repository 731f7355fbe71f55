import { DAY_MINUTES, dayAt, type Diary, type Span } from './spans';

export const GRID_MINUTES = 15;
const STARTS_A_DAY = DAY_MINUTES / GRID_MINUTES;
const MOST_OFFERS_A_DAY = 2;
const LEAST_MINUTES_APART = 120;

/** One of the lessons that a slot has to hold; `week` counts from the first. */
interface WeeklyLesson {
  week: number;
  durationMin: number;
  people: readonly Diary[];
}

type Occurrence = WeeklyLesson & { day: number };

/** Times are wall-clock minutes and days are day numbers, as in `spans`. */
export interface SlotSearch {
  /** The days on which the lesson, or the first of a series, may be. */
  firstDay: number;
  lastDay: number;
  lessons: readonly WeeklyLesson[];
  /** Lessons that would land after this day are not held. */
  finalDay: number;
  requestedStart: number;
  notBefore: number;
  /** Minutes since midnight. */
  openingHours: Span;
  /** Closed days and the like. They bind the first lesson only, since a series skips them. */
  avoid: readonly Span[];
  /** The teacher's lessons at this branch. */
  teaching: Diary;
  /** The preferred room first. Empty for a lesson that needs none. */
  rooms: readonly { name: string; diary: Diary }[];
}

export interface Slot {
  start: number;
  room: string | null;
}

/** For each start on the grid, whether it is clear of these spans in every occurrence. */
function clearStarts(
  occurrences: readonly Occurrence[],
  spansFor: (occurrence: Occurrence) => readonly Span[],
): boolean[] {
  const clear = new Array<boolean>(STARTS_A_DAY).fill(true);
  for (const occurrence of occurrences) {
    const midnight = occurrence.day * DAY_MINUTES;
    for (const { from, to } of spansFor(occurrence)) {
      const first = Math.floor((from - midnight - occurrence.durationMin) / GRID_MINUTES) + 1;
      const end = Math.ceil((to - midnight) / GRID_MINUTES);
      clear.fill(false, Math.max(first, 0), Math.max(end, 0));
    }
  }
  return clear;
}

const follows = (earlier: Span, later: Span) =>
  later.from >= earlier.to && later.from - earlier.to < GRID_MINUTES;

/** By time of day alone. */
const minutesApart = (a: number, b: number) => Math.abs((a % DAY_MINUTES) - (b % DAY_MINUTES));

/** A lower rank is a better slot; its parts count from the left. */
type RankedSlot = Slot & { rank: number[] };

function slotsOn(day: number, search: SlotSearch): RankedSlot[] {
  const occurrences = search.lessons
    .map((lesson) => ({ ...lesson, day: day + lesson.week * 7 }))
    .filter((lesson) => lesson.day <= search.finalDay);
  const [first] = occurrences;
  if (!first) return [];

  const isOpen = clearStarts([first], () => search.avoid);
  const arePeopleFree = clearStarts(occurrences, (each) =>
    each.people.flatMap((diary) => diary.get(each.day) ?? []),
  );
  const roomStarts: boolean[][] = [];
  const firstFreeRoom = (step: number) =>
    search.rooms.find(({ diary }, position) => {
      roomStarts[position] ??= clearStarts(occurrences, (each) => diary.get(each.day) ?? []);
      return roomStarts[position][step];
    });
  const taught = search.teaching.get(day) ?? [];

  const slots: RankedSlot[] = [];
  const lastStep = (search.openingHours.to - first.durationMin) / GRID_MINUTES;
  for (let step = Math.ceil(search.openingHours.from / GRID_MINUTES); step <= lastStep; step += 1) {
    const start = day * DAY_MINUTES + step * GRID_MINUTES;
    if (start < search.notBefore || !isOpen[step] || !arePeopleFree[step]) continue;
    const room = firstFreeRoom(step);
    if (!room && search.rooms.length > 0) continue;

    const span = { from: start, to: start + first.durationMin };
    const rank = [
      taught.length > 0 ? 0 : 1,
      taught.some((lesson) => follows(lesson, span) || follows(span, lesson)) ? 0 : 1,
      room === search.rooms[0] ? 0 : 1,
      Math.abs(day - dayAt(search.requestedStart)),
      minutesApart(start, search.requestedStart),
    ];
    slots.push({ start, room: room?.name ?? null, rank });
  }
  return slots;
}

function byRank(a: RankedSlot, b: RankedSlot): number {
  const part = a.rank.findIndex((value, position) => value !== b.rank[position]);
  return (a.rank[part] ?? a.start) - (b.rank[part] ?? b.start);
}

/**
 * The best free slots: the teacher's days at the branch first, then next to their lessons, then in
 * the preferred room and near the requested time. Offers are spread out, so that each is a real choice.
 */
export function bestFreeSlots(search: SlotSearch, most: number): Slot[] {
  const slots: RankedSlot[] = [];
  for (let day = search.firstDay; day <= search.lastDay; day += 1)
    slots.push(...slotsOn(day, search));

  // The same weekday and hour a week later is no new choice.
  const offers: Slot[] = [];
  for (const { start, room } of slots.sort(byRank)) {
    if (offers.length === most) break;
    const sameWeekday = offers.filter((offer) => (dayAt(offer.start) - dayAt(start)) % 7 === 0);
    const standsApart = sameWeekday.every(
      (offer) => minutesApart(offer.start, start) >= LEAST_MINUTES_APART,
    );
    if (sameWeekday.length < MOST_OFFERS_A_DAY && standsApart) offers.push({ start, room });
  }
  return offers;
}
