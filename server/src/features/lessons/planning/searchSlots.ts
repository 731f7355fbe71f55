import type { SlotOffers } from '@kursiva/core/contract/planning';
import { dateOf, mondayOf, type LocalDate, type LocalDateTime } from '@kursiva/core/rules/dates';
import { bestFreeSlots } from '@kursiva/core/rules/freeSlots';
import {
  dayAt,
  dayNumberOf,
  isFreeIn,
  wallClockAt,
  wallMinutes,
  WEEK_MINUTES,
  type Diary,
  type Span,
} from '@kursiva/core/rules/spans';
import type { InstitutionContext } from '../../../context';
import { loadBookings, loadTeaching, type DiaryPages } from './loadDiaries';
import { loadActiveTeachers, loadPremises, type Premises } from './loadSurroundings';

const NOTICE_MINUTES = 60;
/** A week nearly always holds a slot, so further days are read only where it does not. */
const DAYS_SEARCHED = { first: 7, most: 42 };

/** What a slot is wanted for: one lesson, or one in each of several weeks. */
export interface SlotWish {
  branchId: string;
  teacherId: string;
  roomId: string | null;
  wanted: LocalDateTime;
  /** `week` counts from the first lesson; `resourceIds` must all be free, as well as a room. */
  lessons: { week: number; durationMin: number; resourceIds: readonly string[] }[];
  /** The end of a new series, which a later start does not push back. */
  until?: LocalDate | null;
  avoid?: Span;
}

interface Search extends SlotWish {
  premises: Premises;
  away: Span[];
  offers: SlotOffers;
}

const isWeekly = ({ lessons }: SlotWish) => lessons.length > 1;

/**
 * A lesson may move earlier in its week, but a new series begins no sooner than asked. A series is
 * tried on each weekday once: putting it off any further would lose it weeks.
 */
function daysToSearch(wish: SlotWish, today: LocalDate, days: number) {
  const date = dateOf(wish.wanted);
  const notPast = (day: LocalDate) => dayNumberOf(day < today ? today : day);
  const firstDay = notPast(wish.until ? date : mondayOf(date));
  return { firstDay, lastDay: isWeekly(wish) ? firstDay + 6 : notPast(date) + days };
}

function pagesToRead(search: Search, days: Omit<DiaryPages, 'id'>): DiaryPages[] {
  const weeks = Math.max(...search.lessons.map(({ week }) => week));
  const ids = new Set([
    ...search.lessons.flatMap((lesson) => lesson.resourceIds),
    ...search.premises.rooms.map((room) => room.id),
  ]);
  return [...ids].map((id) => ({ id, ...days, lastDay: days.lastDay + weeks * 7 }));
}

function roomsFreeAsWanted(search: Search, diaryOf: (id: string) => Diary): string[] {
  const spans = search.lessons.map(({ week, durationMin }) => {
    const from = wallMinutes(search.wanted) + week * WEEK_MINUTES;
    return { from, to: from + durationMin };
  });
  return search.premises.rooms
    .filter((room) => spans.every((span) => isFreeIn(diaryOf(room.id), span)))
    .map((room) => room.name);
}

function roomsToTry({ roomId, premises }: Search) {
  if (!roomId) return [];
  return [...premises.rooms].sort((a, b) => Number(b.id === roomId) - Number(a.id === roomId));
}

interface SearchOptions {
  most: number;
  /** Lessons that are about to move, and so keep nobody busy. */
  movingIds?: readonly string[];
}

async function fillOffers(
  context: InstitutionContext,
  searches: Search[],
  { days, most, movingIds = [] }: SearchOptions & { days: number },
): Promise<void> {
  if (searches.length === 0) return;
  const rounds = searches.map((search) => ({
    search,
    range: daysToSearch(search, context.today, days),
  }));
  const booked = rounds.flatMap(({ search, range }) => pagesToRead(search, range));
  const taught = rounds.map(({ search, range }) => ({ id: search.teacherId, ...range }));
  const [diaryOf, teachingOf] = await Promise.all([
    loadBookings(context, booked, movingIds),
    loadTeaching(context, taught, movingIds),
  ]);
  const notBefore = wallMinutes(context.zone.momentOf(context.now)) + NOTICE_MINUTES;

  for (const { search, range } of rounds) {
    const wanted = wallMinutes(search.wanted);
    const finalDay = search.until ? dayNumberOf(search.until) : Infinity;
    const lessons = search.lessons.map(({ week, durationMin, resourceIds }) => ({
      week,
      durationMin,
      people: resourceIds.map(diaryOf),
    }));
    const slots = bestFreeSlots(
      {
        ...range,
        finalDay,
        lessons,
        wanted,
        notBefore,
        openingHours: search.premises.openingHours,
        avoid: [...search.premises.closed, ...search.away, ...(search.avoid ? [search.avoid] : [])],
        teaching: teachingOf(search.teacherId, search.branchId),
        rooms: roomsToTry(search).map(({ id, name }) => ({ name, diary: diaryOf(id) })),
      },
      most,
    );
    search.offers.slots = slots.map(({ start, room }) => ({ start: wallClockAt(start), room }));
    // The past was not read, so nothing can be said of its rooms.
    if (dayAt(wanted) >= range.firstDay)
      search.offers.freeRooms = roomsFreeAsWanted(search, diaryOf);
  }
}

/** The offers for each wish, in a few queries however many wishes there are. */
export async function searchSlots(
  context: InstitutionContext,
  wishes: readonly SlotWish[],
  options: SearchOptions,
): Promise<SlotOffers[]> {
  if (wishes.length === 0) return [];
  const [teachers, premisesById] = await Promise.all([
    loadActiveTeachers(context, context.today),
    loadPremises(context),
  ]);
  const searches: Search[] = [];
  const allOffers = wishes.map((wish) => {
    const offers: SlotOffers = { slots: [], freeRooms: [] };
    const teacher = teachers.get(wish.teacherId);
    const premises = premisesById.get(wish.branchId);
    if (premises && teacher?.branchIds.includes(wish.branchId)) {
      searches.push({ ...wish, premises, away: teacher.away, offers });
    }
    return offers;
  });
  await fillOffers(context, searches, { ...options, days: DAYS_SEARCHED.first });
  const unserved = searches.filter((search) => !search.offers.slots.length && !isWeekly(search));
  await fillOffers(context, unserved, { ...options, days: DAYS_SEARCHED.most });
  return allOffers;
}
