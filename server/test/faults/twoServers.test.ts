import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { startTestServer } from '../support/testServer';
import { brokenPromises } from './brokenPromises';

const first = sharedServer();
let second;
beforeAll(async () => {
  second = await startTestServer({ databaseUrl: first.databaseUrl });
});
afterAll(() => second.stop());

/** Sends the requests at once, by turns to each server, and counts the answers by status. */
async function race(caller, name, inputs, options) {
  const responses = await Promise.all(
    inputs.map((input, turn) =>
      caller.at([first, second][turn % 2].url).send(name, input, options),
    ),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const sweepBoth = () => Promise.all([first.sweep(), second.sweep(), first.sweep(), second.sweep()]);
const textsTo = ({ phone }) => [
  ...first.outbox.deliveredTo(phone),
  ...second.outbox.deliveredTo(phone),
];

async function schoolWithCharge() {
  const school = await createSchool(first);
  const student = await school.addStudent();
  const charge = await school.owner.call('createCharge', {
    studentId: student.id,
    description: 'Kitap',
    amountKurus: 50_000,
    dueDate: '2027-01-03',
  });
  return { ...school, student, charge, parent: await school.addParent([student.id]) };
}

test('of twenty overlapping lessons, one is saved', async () => {
  const { owner, branchId, addTeacher, addStudent } = await createSchool(first);
  const teacherId = (await addTeacher()).id;
  const students = await Promise.all(
    Array.from({ length: 20 }, (_, index) => addStudent(`Öğrenci ${index}`)),
  );
  const lessons = students.map(({ id }, index) => ({
    branchId,
    teacherId,
    studentId: id,
    start: `2027-01-11T10:${10 + index}`,
    durationMin: 60,
  }));
  expect(await race(owner, 'createLessons', lessons)).toEqual({ 201: 1, 409: 19 });
  expect(await brokenPromises(first.databaseUrl)).toEqual([]);
});

test('a charge is collected once, and a repeated request is paid once', async () => {
  const { owner, charge } = await schoolWithCharge();
  const sixTimes = (amountKurus) =>
    Array(6).fill({ chargeIds: [charge.id], amountKurus, method: 'cash' });
  expect(
    await race(owner, 'createPayment', sixTimes(20_000), { idempotencyKey: 'one tap' }),
  ).toEqual({ 201: 6 });
  expect(await race(owner, 'createPayment', sixTimes(30_000))).toEqual({ 201: 1, 409: 5 });
  expect(await owner.call('getCharge', { id: charge.id })).toMatchObject({
    status: 'paid',
    paidKurus: 50_000,
  });
  expect(await brokenPromises(first.databaseUrl)).toEqual([]);
});

test('a tapped reminder and an automatic one each go out once', async () => {
  const { owner, branchId, charge, student, parent, addTeacher } = await schoolWithCharge();
  expect(await race(owner, 'sendReminder', Array(6).fill({ id: charge.id }))).toEqual({
    200: 1,
    409: 5,
  });
  await sweepBoth();
  expect(textsTo(parent)).toHaveLength(1);

  await owner.call('createLessons', {
    branchId,
    teacherId: (await addTeacher()).id,
    studentId: student.id,
    start: '2027-01-05T12:00',
    durationMin: 60,
  });
  for (const { clock } of [first, second]) clock.set('2027-01-04T12:00:00+03:00');
  await sweepBoth();
  expect(textsTo(parent)).toHaveLength(2);
});
