import type { Answer, EndpointName, Input } from '@kursiva/core/contract';
import type { Charge } from '@kursiva/core/contract/charges';
import { DAY_MS, plusDays } from '@kursiva/core/rules/dates';
import { PLAN_TYPES } from '@kursiva/core/rules/pricing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inInstitution } from '../../src/context';
import { billPlans } from '../../src/features/billing/billPlans';
import { sharedServer } from '../support/sharedServer';
import { START } from '../support/testServer';
import { audit } from './audit';
import { openDesk } from './desk';

const server = sharedServer();

/** A step's random numbers. Each picks from whatever exists by then, so any sequence can be played. */
type Dice = readonly [number, number, number, number];
const pick = <Item>(items: readonly Item[], die: number) => items[die % items.length]!;

/** Lists break ties by random ids, which no seed fixes. */
const contentOf = (charge: Charge) =>
  [charge.dueDate, charge.studentName, charge.amountKurus, charge.paidKurus, charge.status].join();
const byContent = (a: Charge, b: Charge) => contentOf(a).localeCompare(contentOf(b));

async function openSchool() {
  server.clock.set(START);
  const desk = await openDesk(server);
  const studentIds = [desk.studentId, (await desk.school.addStudent('Ada Yılmaz')).id];
  const plans = [
    await desk.plan(),
    await desk.plan({ studentId: studentIds[1], type: 'package', packageSize: 2 }),
  ];
  return {
    desk,
    studentIds,
    plans,
    groupId: (await desk.group(studentIds)).id,
    lessons: [] as { id: string; studentIds: string[] }[],
    books: await audit(desk, studentIds),
    /** The rules may refuse a step; nothing else may. */
    async attempt<Name extends EndpointName>(name: Name, input: Input<Name> | undefined) {
      if (!input) return undefined;
      const response = await desk.owner.send(name, input);
      expect([200, 201, 404, 409]).toContain(response.status);
      return response.ok ? ((await response.json()) as Answer<Name>) : undefined;
    },
  };
}

type School = Awaited<ReturnType<typeof openSchool>>;
type Action = [copies: number, play: (school: School, dice: Dice) => Promise<unknown>];

const ACTIONS: Record<string, Action> = {
  plan: [
    3,
    async (school, [a, b, c, d]) => {
      const type = pick(PLAN_TYPES, a);
      const plan = await school.attempt('createPlan', {
        type,
        studentId: pick(school.studentIds, b),
        groupId: type === 'monthly' || c % 3 > 0 ? school.groupId : null,
        amountKurus: 101 + d,
        firstDue: plusDays('2026-12-01', c % 90),
        packageSize: type === 'package' ? 1 + (d % 3) : null,
        instalments: type === 'fixed' ? 1 + (d % 4) : 1,
      });
      if (plan) school.plans.push(plan);
    },
  ],
  changePlan: [
    3,
    ({ attempt, plans }, [a, b, c]) => {
      const { id, type } = pick(plans, a);
      const change = type === 'package' ? { renews: c % 2 === 0 } : { amountKurus: 101 + c };
      const name = pick(
        ['updatePlan', 'updatePlan', 'endPlan', 'resumePlan', 'removePlan'] as const,
        b,
      );
      return attempt(name, { id, ...change });
    },
  ],
  lesson: [
    6,
    async ({ desk, lessons, groupId, ...school }, [a, b, c]) => {
      const studentIds = a % 3 === 0 ? school.studentIds : [pick(school.studentIds, b)];
      const { id } = await desk.book(`${plusDays('2027-01-05', 4 * lessons.length)}T10:00`, {
        ...(a % 3 === 0 ? { groupId } : { studentId: studentIds[0] }),
        durationMin: 15 + (c % 100),
      });
      for (const studentId of studentIds) await desk.mark({ id }, 'present', studentId);
      lessons.push({ id, studentIds });
    },
  ],
  correct: [
    6,
    async ({ desk, lessons }, [a, b, c, d]) => {
      const lesson = pick(lessons, a);
      const studentId = pick(lesson.studentIds, b);
      await desk.mark(lesson, pick(['excused', null] as const, c), studentId);
      await desk.mark(lesson, pick(['present', 'absent', 'excused', null] as const, d), studentId);
    },
  ],
  price: [
    2,
    async ({ attempt, lessons, plans }, [a, b, c]) => {
      const { id, studentId } = pick(plans, a);
      const pricing = pick(['priced', 'priced', 'free', 'unpriced'] as const, b);
      const planId = pricing === 'priced' ? id : undefined;
      await attempt('priceLessons', {
        studentId,
        lessonIds: [pick(lessons, c).id],
        pricing,
        planId,
      });
    },
  ],
  collect: [
    7,
    async ({ desk, books }, [a, b]) => {
      const unpaid = books.charges.filter((charge) =>
        ['pending', 'overdue'].includes(charge.status),
      );
      const owed = unpaid.reduce(
        (total, charge) => total + charge.amountKurus - charge.paidKurus,
        0,
      );
      if (owed > 0) await desk.collect(unpaid, a % 3 === 0 ? owed : 1 + (b % owed));
    },
  ],
  reverse: [
    2,
    ({ attempt, books }, [a]) => {
      const payment = pick(books.payments, a);
      return attempt('reversePayment', payment && { id: payment.id, reason: 'Yanlış' });
    },
  ],
  void: [
    2,
    ({ attempt, books }, [a]) =>
      attempt('voidCharge', {
        id: pick([...books.charges].sort(byContent), a).id,
        reason: 'Yanlış',
      }),
  ],
  useCredit: [3, ({ attempt, books }, [a]) => attempt('spendCredit', pick(books.credits, a))],
  payBack: [
    2,
    ({ attempt, books }, [a, b]) => {
      const credit = pick(books.credits, a);
      return attempt(
        'createPayBack',
        credit && { ...credit, amountKurus: 1 + (b % credit.creditKurus), method: 'cash' },
      );
    },
  ],
  undoPayBack: [1, ({ attempt, books }, [a]) => attempt('undoPayBack', pick(books.payBacks, a))],
  wait: [3, async (_, [a]) => server.clock.advance((1 + (a % 30)) * DAY_MS)],
};

/** Each plan's standing charges are as many as its counted lessons call for. */
async function checkChargesFollowLessons({ desk, studentIds, books }: School) {
  for (const studentId of studentIds) {
    for (const plan of (await desk.owner.call('listPlans', { studentId })).items) {
      if (plan.type !== 'hourly' && plan.type !== 'package') continue;
      const standing = books.charges.filter(
        (charge) => charge.planId === plan.id && charge.status !== 'void',
      );
      const byHand = await server.query(
        `select from charges where plan_id = $1 and void_cause = 'by_hand'`,
        [plan.id],
      );
      const calledFor = plan.packageUse?.number ?? plan.countedLessons;
      expect(standing.length).toBeLessThanOrEqual(calledFor);
      expect(standing.length + byHand.length).toBeGreaterThanOrEqual(calledFor);
    }
  }
}

/** Gives the first random steps lessons, debts and credit to work on. */
const OPENING: [string, Dice][] = [
  ['lesson', [1, 0, 35, 0]],
  ['lesson', [1, 1, 45, 0]],
  ['collect', [0, 0, 0, 0]],
  ['correct', [0, 0, 0, 0]],
  ['lesson', [1, 0, 20, 0]],
  ['lesson', [1, 1, 45, 0]],
  ['correct', [0, 0, 0, 2]],
  ['useCredit', [0, 0, 0, 0]],
];

const die = fc.noBias(fc.nat(500_000));
const deck = Object.entries(ACTIONS).flatMap(([name, [copies]]) =>
  Array<string>(copies).fill(name),
);
/** The whole deck in a random order, so that every run plays every action. */
const randomSteps = fc
  .shuffledSubarray(deck, { minLength: deck.length })
  .chain((names) =>
    fc.tuple(...names.map((name) => fc.tuple(fc.constant(name), fc.tuple(die, die, die, die)))),
  );

test('after any sequence of steps the books are whole, and billing again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(randomSteps, async (steps) => {
      const school = await openSchool();
      const { desk, plans, lessons, studentIds } = school;
      for (const [name, dice] of [...OPENING, ...steps]) {
        await ACTIONS[name]![1](school, dice);
        await server.sweep();
        school.books = await audit(desk, studentIds);
        await checkChargesFollowLessons(school);

        await server.sweep();
        const [planIds, lessonIds] = [plans.map(({ id }) => id), lessons.map(({ id }) => id)];
        await inInstitution(server.services, desk.school.institution.id, (context) =>
          billPlans(context, planIds, lessonIds),
        );
        expect(await desk.charges()).toEqual(school.books.charges);
      }
    }),
    { seed: 2027, numRuns: 2, endOnFailure: true },
  );

  const played = await server.query('select distinct kind from charge_events');
  expect(played.map((event) => event.kind)).toEqual(
    expect.arrayContaining(['paid', 'to_credit', 'retaken', 'credit_used', 'reversed']),
  );
});
