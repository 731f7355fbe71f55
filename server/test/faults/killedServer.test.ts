import { plusDays } from '@kursiva/core/rules/dates';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { queryOnce } from '../../../dev/server/databases';
import { prepareDeployment } from '../support/productionServer';
import { createSchool } from '../support/school';
import { brokenPromises } from './brokenPromises';

const KILLS = 20;
const DESKS = 5;

/** One desk's endless work: plan three weeks, hold one, lose one, and collect for the first. */
function* deskWork({ branchId, teacherId, studentId }, firstDay) {
  for (let round = 0; ; round++) {
    const day = plusDays(firstDay, round * 21);
    const { lessons } = yield [
      'createLessons',
      {
        branchId,
        teacherId,
        studentId,
        start: `${day}T10:00`,
        durationMin: 60,
        repeatUntil: plusDays(day, 14),
      },
    ];
    yield ['markAttendance', { id: lessons[0].id, marks: [{ studentId, mark: 'present' }] }];
    yield ['cancelLesson', { id: lessons[1].id, reason: 'Hasta' }];
    const { items } = yield ['listCharges', { studentId, status: 'unpaid' }];
    yield ['createPayment', { chargeIds: [items[0].id], amountKurus: 85_000, method: 'cash' }];
  }
}

const STORED = `select
  (select count(*) / 3.0 from lessons)::float as "createLessons",
  (select count(*) from charges)::int as "markAttendance",
  (select count(*) from makeup_items)::int as "cancelLesson",
  (select count(*) from payments)::int as "createPayment",
  (select count(*) from lessons where status = 'done')::int as done`;

test(
  `a server killed ${KILLS} times amid writes loses none that it acknowledged, and leaves none half done`,
  { timeout: 300_000 },
  async () => {
    const { start, databaseUrl } = await prepareDeployment();
    let server = await start();
    const { owner, branchId, institution, addTeacher, addStudent } = await createSchool(server);
    const firstDay = institution.trialEndsAt.slice(0, 10);

    const desks = [];
    for (let desk = 0; desk < DESKS; desk++) {
      const people = {
        branchId,
        teacherId: (await addTeacher()).id,
        studentId: (await addStudent()).id,
      };
      await owner.call('createPlan', {
        studentId: people.studentId,
        type: 'hourly',
        amountKurus: 85_000,
        firstDue: firstDay,
      });
      const work = deskWork(people, firstDay);
      desks.push({ work, step: work.next().value, idempotencyKey: randomUUID() });
    }

    const acknowledged = { createLessons: 0, markAttendance: 0, cancelLesson: 0, createPayment: 0 };
    async function takeStep(desk) {
      const [name, input] = desk.step;
      const answer = await owner.at(server.url).call(name, input, desk);
      if (name in acknowledged) acknowledged[name]++;
      Object.assign(desk, { step: desk.work.next(answer).value, idempotencyKey: randomUUID() });
    }

    for (let kill = 0; kill < KILLS; kill++) {
      let stepsLeft = 3 + kill;
      const cutOff = await Promise.allSettled(
        desks.map(async (desk) => {
          for (;;) {
            await takeStep(desk);
            // A few milliseconds later the next desk's transaction is under way.
            if (--stepsLeft === 0) setTimeout(() => server.end('SIGKILL'), kill);
          }
        }),
      );
      for (const { reason } of cutOff) expect(reason.message).toMatch(/fetch failed|terminated/);

      const { done, ...stored } = (await queryOnce(databaseUrl, STORED)).rows[0];
      expect(done).toBe(stored.markAttendance);
      for (const [name, count] of Object.entries(stored)) {
        expect(Number.isInteger(count) && count >= acknowledged[name], name).toBe(true);
      }
      expect(await brokenPromises(databaseUrl)).toEqual([]);
      server = await start();
    }

    // Each desk repeats its unanswered request, as the app would; then nothing is stored twice.
    await Promise.all(desks.map(takeStep));
    expect((await queryOnce(databaseUrl, STORED)).rows[0]).toMatchObject(acknowledged);
  },
);
