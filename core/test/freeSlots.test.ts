import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestFreeSlots, type SlotSearch } from '../src/rules/freeSlots';
import {
  DAY_MINUTES,
  dayNumberOf,
  diaryOf,
  overlaps,
  spanOf,
  wallClockAt,
  wallMinutes,
  WEEK_MINUTES,
  type Span,
} from '../src/rules/spans';

const MONDAY = dayNumberOf('2027-01-11');

const search = (fields: Partial<SlotSearch>): SlotSearch => ({
  firstDay: MONDAY,
  lastDay: MONDAY + 6,
  finalDay: Infinity,
  lessons: [{ week: 0, durationMin: 60, people: [] }],
  requestedStart: wallMinutes('2027-01-11T17:00'),
  notBefore: 0,
  openingHours: { from: 9 * 60, to: 21 * 60 },
  avoid: [],
  teaching: diaryOf([]),
  rooms: [],
  ...fields,
});

const offered = (fields: Partial<SlotSearch>, most: number) =>
  bestFreeSlots(search(fields), most).map(({ start }) => wallClockAt(start));

test('offers lie near the requested time, two hours apart and two a day at most', () => {
  expect(offered({}, 5)).toEqual([
    '2027-01-11T17:00',
    '2027-01-11T15:00',
    '2027-01-12T17:00',
    '2027-01-12T15:00',
    '2027-01-13T17:00',
  ]);
});

test('the teacher’s days come first, and on them the slots next to their lessons', () => {
  const teaching = diaryOf([spanOf('2027-01-14T09:00', 50)]);
  const lessons = [{ week: 0, durationMin: 60, people: [teaching] }];
  expect(offered({ teaching, lessons }, 3)).toEqual([
    '2027-01-14T10:00',
    '2027-01-14T17:00',
    '2027-01-11T17:00',
  ]);
});

test('the preferred room at another hour comes before another room', () => {
  const rooms = [
    { name: 'Piyano 1', diary: diaryOf([spanOf('2027-01-11T09:00', 11 * 60)]) },
    { name: 'Salon', diary: diaryOf([]) },
  ];
  expect(bestFreeSlots(search({ rooms, lastDay: MONDAY }), 2)).toEqual([
    { start: wallMinutes('2027-01-11T20:00'), room: 'Piyano 1' },
    { start: wallMinutes('2027-01-11T17:00'), room: 'Salon' },
  ]);
});

test('a week that would land after the end of the series is in nobody’s way', () => {
  const people = [diaryOf([spanOf('2027-01-18T00:00', WEEK_MINUTES)])];
  const lessons = [0, 1].map((week) => ({ week, durationMin: 60, people }));
  expect(offered({ lessons, finalDay: MONDAY + 8 }, 1)).toEqual(['2027-01-13T17:00']);
});

test('every offer is free in every week, and there is one whenever any start is free', () => {
  const midnight = MONDAY * DAY_MINUTES;
  const spans = fc.array(
    fc
      .tuple(fc.nat(1), fc.integer({ min: -200, max: 400 }), fc.integer({ min: 15, max: 240 }))
      .map(([week, minute, length]) => {
        const from = midnight + week * WEEK_MINUTES + minute;
        return { from, to: from + length };
      }),
    { maxLength: 3 },
  );
  const property = fc.property(
    spans,
    spans,
    spans,
    fc.integer({ min: 15, max: 120 }),
    fc.nat(50),
    (busy, hall, studio, durationMin, opens) => {
      const rooms: Record<string, Span[]> = { hall, studio };
      const fits = (start: number, room: string) =>
        start >= midnight + opens &&
        start + durationMin <= midnight + 400 &&
        [start, start + WEEK_MINUTES].every((from) =>
          [...busy, ...rooms[room]!].every(
            (span) => !overlaps(span, { from, to: from + durationMin }),
          ),
        );
      const grid = Array.from({ length: 96 }, (_, step) => midnight + step * 15);

      const offers = bestFreeSlots(
        search({
          lastDay: MONDAY,
          openingHours: { from: opens, to: 400 },
          lessons: [0, 1].map((week) => ({ week, durationMin, people: [diaryOf(busy)] })),
          rooms: Object.entries(rooms).map(([name, taken]) => ({ name, diary: diaryOf(taken) })),
        }),
        6,
      );

      expect(
        offers.filter(({ start, room }) => !grid.includes(start) || !fits(start, room!)),
      ).toEqual([]);
      expect(offers.length > 0).toBe(
        grid.some((start) => fits(start, 'hall') || fits(start, 'studio')),
      );
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
