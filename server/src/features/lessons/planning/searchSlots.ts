import type { SlotOffers } from '@kursiva/core/contract/planning';
import { dateOf, mondayOf, type LocalDate, type LocalDateTime } from '@kursiva/core/rules/dates';
import { bestFreeSlots } from '@kursiva/core/rules/freeSlots';
import {
  dayNumberOf,
  wallClockAt,
  wallMinutes,
  WEEK_MINUTES,
  type Span,
} from '@kursiva/core/rules/spans';
import type { InstitutionContext } from '../../../context';
import { idsOf } from '../storedLessons';
import { loadBusyRoomIds } from './loadBusyRoomIds';
import { loadBookings, loadTeaching, type DiaryPages } from './loadDiaries';
import { loadActiveTeachers, loadPremises, type Premises } from './loadSurroundings';

const NOTICE_MINUTES = 60;

/** How many days are searched, and how many rooms' bookings are read. An unread room looks free. */
interface SearchPass {
  days: number;
  roomCount: number;
}

// A week in the preferred room nearly always holds the best slots, so few searches need more.
const PREFERRED_ROOM_PASS: SearchPass = { days: 7, roomCount: 1 };
const ALL_ROOMS_PASS: SearchPass = { days: 7, roomCount: Infinity };
const SIX_WEEK_PASS: SearchPass = { days: 42, roomCount: Infinity };

/** What a slot is requested for: one lesson, or one in each of several weeks. */
export interface SlotWish {
  branchId: string;
  teacherId: string;
  roomId: string | null;
  requestedStart: LocalDateTime;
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
  const date = dateOf(wish.requestedStart);
  const notPast = (day: LocalDate) => dayNumberOf(day < today ? today : day);
  const firstDay = notPast(wish.until ? date : mondayOf(date));
  return { firstDay, lastDay: isWeekly(wish) ? firstDay + 6 : notPast(date) + days };
}

function roomsToTry({ roomId, premises }: Search) {
  if (!roomId) return [];
  return [...premises.rooms].sort((a, b) => Number(b.id === roomId) - Number(a.id === roomId));
}

function pagesToRead(
  search: Search,
  days: Omit<DiaryPages, 'id'>,
  roomCount: number,
): DiaryPages[] {
  const weeks = Math.max(...search.lessons.map(({ week }) => week));
  const ids = new Set([
    ...search.lessons.flatMap((lesson) => lesson.resourceIds),
    ...idsOf(roomsToTry(search).slice(0, roomCount)),
  ]);
  return [...ids].map((id) => ({ id, ...days, lastDay: days.lastDay + weeks * 7 }));
}

function offersFallbackRoom(search: Search): boolean {
  const preferredRoom = roomsToTry(search)[0]?.name ?? null;
  return search.offers.slots.some(({ room }) => room !== preferredRoom);
}

interface SearchOptions {
  most: number;
  /** Lessons that are about to move, and so keep nobody busy. */
  movingIds?: readonly string[];
  /** Otherwise `freeRooms` is left empty. */
  includeFreeRooms?: boolean;
}

async function fillFreeRooms(
  context: InstitutionContext,
  { branchId, requestedStart, lessons, premises, offers }: Search,
  { movingIds = [] }: SearchOptions,
): Promise<void> {
  if (dateOf(requestedStart) < context.today) return;
  const spans = lessons.map(({ week, durationMin }) => {
    const from = wallMinutes(requestedStart) + week * WEEK_MINUTES;
    return { from, to: from + durationMin };
  });
  const busyIds = await loadBusyRoomIds(context, branchId, spans, movingIds);
  offers.freeRooms = premises.rooms
    .filter(({ id }) => !busyIds.includes(id))
    .map(({ name }) => name);
}

async function fillOffers(
  context: InstitutionContext,
  searches: Search[],
  { days, roomCount, most, movingIds = [] }: SearchOptions & SearchPass,
): Promise<void> {
  if (searches.length === 0) return;
  const rounds = searches.map((search) => ({
    search,
    range: daysToSearch(search, context.today, days),
  }));
  const booked = rounds.flatMap(({ search, range }) => pagesToRead(search, range, roomCount));
  const taught = rounds.map(({ search, range }) => ({ id: search.teacherId, ...range }));
  const [diaryOf, teachingOf] = await Promise.all([
    loadBookings(context, booked, movingIds),
    loadTeaching(context, taught, movingIds),
  ]);
  const notBefore = wallMinutes(context.zone.momentOf(context.now)) + NOTICE_MINUTES;

  for (const { search, range } of rounds) {
    const requestedStart = wallMinutes(search.requestedStart);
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
        requestedStart,
        notBefore,
        openingHours: search.premises.openingHours,
        avoid: [...search.premises.closed, ...search.away, ...(search.avoid ? [search.avoid] : [])],
        teaching: teachingOf(search.teacherId, search.branchId),
        rooms: roomsToTry(search).map(({ id, name }) => ({ name, diary: diaryOf(id) })),
      },
      most,
    );
    search.offers.slots = slots.map(({ start, room }) => ({ start: wallClockAt(start), room }));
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
  await fillOffers(context, searches, { ...options, ...PREFERRED_ROOM_PASS });
  await fillOffers(context, searches.filter(offersFallbackRoom), { ...options, ...ALL_ROOMS_PASS });
  const unserved = searches.filter((search) => !search.offers.slots.length && !isWeekly(search));
  await fillOffers(context, unserved, { ...options, ...SIX_WEEK_PASS });
  if (options.includeFreeRooms) {
    for (const search of searches) await fillFreeRooms(context, search, options);
  }
  return allOffers;
}
