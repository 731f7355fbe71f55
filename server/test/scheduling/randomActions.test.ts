import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { START } from '../support/testServer';
import { localDate, localTime, type Action, type Game, type Move } from './game';
import { lessonActions } from './lessonActions';
import { makeupActions } from './makeupActions';
import {
  DAY,
  hasDoubleBooking,
  itemStatusOf,
  Refused,
  refuseIf,
  seat,
  statusOf,
  WEEK,
} from './model';
import { planningActions } from './planningActions';

const SEED = Number(process.env.SCHEDULING_SEED ?? 2027);
const RUNS = Number(process.env.SCHEDULING_RUNS ?? 4);
const STEPS = 120;
/** Between two lesson times, so that the seconds a run takes decide nothing. */
const FIRST_MINUTE = 9 * 60 + 2;
const MINUTES_A_STEP = 30;

const actions: Record<string, Action> = { ...lessonActions, ...makeupActions, ...planningActions };
/** Everything else has a weight of 2. Building up has to outweigh clearing away. */
const WEIGHTS: Record<string, number> = {
  book: 6,
  bookSeries: 8,
  join: 6,
  cancel: 4,
  bookMakeup: 5,
  mark: 6,
  reschedule: 4,
  closeDays: 1,
  leaveSchoolAndReturn: 1,
};

const server = sharedServer();

class NothingToPick extends Error {}

type Table = Omit<Game, 'pick'>;

async function setUp(): Promise<Table> {
  server.clock.set(START);
  await server.query('delete from rate_limits');
  const { owner, branchId, addStudent, addTeacher, join } = await createSchool(server);
  const idsFor = (add: (name: string) => Promise<{ id: string }>, names: string[]) =>
    Promise.all(names.map(async (name) => (await add(name)).id));
  const teacherIds = await idsFor(addTeacher, ['Deniz', 'Mert', 'Ece']);
  const studentIds = await idsFor(addStudent, ['İpek', 'Bora', 'Nil', 'Kerem', 'Ada']);
  const teachers: Game['teachers'] = new Map();
  for (const personId of teacherIds) teachers.set(personId, await join('teacher', { personId }));
  const groups = [];
  for (const [position, teacherId] of teacherIds.slice(0, 2).entries()) {
    const { id } = await owner.call('createGroup', {
      name: 'Koro',
      branchId,
      teacherId,
      capacity: 4,
    });
    const memberIds = studentIds.slice(position, position + 2);
    for (const studentId of memberIds) await owner.call('addGroupMember', { id, studentId });
    groups.push({ id, teacherId, capacity: 4, memberIds });
  }
  const model = { now: FIRST_MINUTE, groups, lessons: [], items: [], closedDays: [], absences: [] };
  return { owner, branchId, teacherIds, teachers, studentIds, model, items: [] };
}

/** Makes a move on both sides. They have to accept it together, or refuse it for the same reason. */
async function play(table: Table, { name, input, apply }: Move): Promise<string> {
  const response = await table.owner.send(name, input as never);
  const body = (await response.json()) as { code: string };
  const before = structuredClone(table.model);
  let expected = 'saved';
  try {
    apply((response.ok ? body : undefined) as never);
    refuseIf(hasDoubleBooking(table.model), 'lesson_clash');
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    expected = error.message;
    table.model = before;
  }
  expect(response.ok ? 'saved' : body.code).toBe(expected);
  return expected;
}

const lines = (rows: unknown[][]) => rows.map((row) => row.join(' ')).sort();

async function expectSameState(table: Table) {
  const { owner, model } = table;
  const [{ items: lessons }, { items }] = await Promise.all([
    owner.call('listLessons', { from: localDate(0), to: localDate(6 * WEEK - DAY) }),
    owner.call('listMakeups', { limit: 200 }),
  ]);
  const modelled = model.lessons
    .filter(({ start }) => start < 6 * WEEK)
    .map((lesson) => ({
      ...lesson,
      start: `${localTime(lesson.start)}:00+03:00`,
      status: statusOf(lesson),
      roster: lesson.roster.map((place) => (lesson.cancelled ? seat(place.studentId) : place)),
    }));
  const lessonRow = (lesson: (typeof lessons | typeof modelled)[number]) => [
    lesson.id,
    lesson.start,
    lesson.durationMin,
    lesson.status,
    lesson.room,
    lesson.teacherId,
    lesson.makeupOfId,
    ...lines(lesson.roster.map(({ studentId, mark }) => [studentId, mark])),
  ];
  expect(lines(lessons.map(lessonRow))).toEqual(lines(modelled.map(lessonRow)));
  expect(
    lines(items.map((item) => [item.lessonId, item.studentId, item.status, item.newLessonId])),
  ).toEqual(
    lines(
      model.items.map((item) => [
        item.lessonId,
        item.studentId,
        itemStatusOf(model, item),
        item.newLessonId,
      ]),
    ),
  );

  for (const lost of lessons.filter(
    (lesson) => lesson.status === 'cancelled' && !lesson.makeupOfId,
  )) {
    for (const { studentId } of lost.roster) {
      const owed = items.filter(
        (item) => item.lessonId === lost.id && item.studentId === studentId,
      );
      expect(owed, 'a lost lesson has one item for each student').toHaveLength(1);
    }
  }
  for (const { id, createdAt } of items) {
    const earlier = table.items.find((item) => item.id === id);
    if (earlier) expect(createdAt, 'an item keeps its age').toBe(earlier.createdAt);
  }
  table.items = items;
}

test(
  'the server and a plain model agree after each of many random scheduling actions',
  { timeout: RUNS * 60_000 },
  async () => {
    const outcomes = new Set<string>();
    const step = fc.record({
      action: fc.oneof(
        ...Object.keys(actions).map((name) => ({
          arbitrary: fc.constant(name),
          weight: WEIGHTS[name] ?? 2,
        })),
      ),
      dice: fc.array(fc.nat(100_000), { minLength: 16, maxLength: 16 }),
    });

    const property = fc.asyncProperty(
      fc.array(step, { minLength: STEPS, maxLength: STEPS }),
      async (steps) => {
        const table = await setUp();
        const history: string[] = [];
        for (const { action, dice } of steps) {
          let throws = 0;
          const pick = <Option>(options: readonly Option[]) => {
            if (options.length === 0) throw new NothingToPick();
            return options[dice[throws++ % dice.length]! % options.length]!;
          };
          table.model.now += MINUTES_A_STEP;
          server.clock.set(`${localTime(table.model.now)}:00+03:00`);
          try {
            const next = await actions[action]!({ ...table, pick });
            history.push(
              `${localTime(table.model.now)} ${next.name} ${JSON.stringify(next.input)}`,
            );
            const outcome = await play(table, next);
            history.push(`  → ${outcome}`);
            outcomes.add(`${action} ${outcome}`);
            await expectSameState(table);
          } catch (cause) {
            if (cause instanceof NothingToPick) continue;
            throw new Error(`${history.join('\n')}\nThey disagree at: ${action}`, { cause });
          }
        }
      },
    );
    const { errorInstance } = await fc.check(property, {
      seed: SEED,
      numRuns: RUNS,
      unbiased: true,
      endOnFailure: true,
    });
    if (errorInstance) throw errorInstance;

    const wanted = [
      ...Object.keys(actions).map((action) => `${action} saved`),
      ...['book', 'bookSeries', 'bookMakeup', 'reschedule', 'join', 'handOver'].map(
        (action) => `${action} lesson_clash`,
      ),
    ];
    expect(
      wanted.filter((outcome) => !outcomes.has(outcome)),
      'outcomes that were never met',
    ).toEqual([]);
  },
);
