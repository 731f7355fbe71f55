import { contract, type EndpointName } from '@kursiva/core/contract';
import { describe, expect, test } from 'vitest';
import type { ActorName } from './fixture/actors';
import { MARKERS } from './fixture/dataset';
import { findLeaks } from './fixture/findLeaks';
import { setUpFixture } from './fixture/fixture';
import { CROSS_BRANCH_LESSON_START } from './fixture/institutions';
import { ALLOWED_ACTORS, ENDPOINTS } from './permissionTable';

const fixture = setUpFixture();

/** Returns the GET endpoints whose response to `actor` contains one of `values`. */
async function findReadsContaining(actor: ActorName, values: string[]): Promise<EndpointName[]> {
  const readEndpoints = ENDPOINTS.filter(
    (endpoint) => contract[endpoint].method === 'GET' && ALLOWED_ACTORS[endpoint].includes(actor),
  );
  const matches = new Set<EndpointName>();
  for (const endpoint of readEndpoints) {
    for (const input of fixture.buildInputs(actor, endpoint)) {
      const response = await fixture.actors[actor].caller.send(endpoint, input);
      const body = await response.text();
      if (values.some((value) => body.includes(value))) matches.add(endpoint);
    }
  }
  return [...matches];
}

describe('no response contains a value or key that is hidden from its actor', () => {
  test.each(ENDPOINTS)('%s', async (endpoint) => {
    for (const actor of ALLOWED_ACTORS[endpoint]) {
      for (const input of fixture.buildInputs(actor, endpoint)) {
        const { code, body } = await fixture.sendRequest(actor, endpoint, input);
        const leaks = findLeaks(fixture, actor, input, body);
        const label = `${actor}, ${JSON.stringify(input)}`;
        expect.soft({ code, leaks }, label).toEqual({ code: 'ok', leaks: [] });
      }
    }
  });
});

describe('findLeaks, applied to a response for the owner', () => {
  test('reports the keys hidden from a teacher', async () => {
    const input = { id: fixture.own.studentId };
    const { body } = await fixture.sendRequest('owner', 'getStudent', input);
    expect(findLeaks(fixture, 'teacher', input, body).sort()).toEqual([
      'kvkkConsentAt',
      'overdueKurus',
    ]);
  });

  test('reports the values hidden from a parent', async () => {
    const input = { id: fixture.own.groupLessonId };
    const { body } = await fixture.sendRequest('owner', 'getLesson', input);
    expect(findLeaks(fixture, 'parent', input, body)).toEqual([
      MARKERS.classmate,
      fixture.own.classmateId,
    ]);
  });
});

describe.each(['parent', 'student'] as const)('a %s, about a classmate', (actor) => {
  test('gets only the own student in a group lesson’s roster', async () => {
    const { groupLessonId: id, studentId } = fixture.own;
    const { roster } = await fixture.actors[actor].caller.call('getLesson', { id });
    expect(roster).toMatchObject([{ studentId }]);
  });

  test('gets only the own student’s amount of a shared payment', async () => {
    const { paymentId: id, studentId } = fixture.own;
    const payment = await fixture.actors[actor].caller.call('getPayment', { id });
    expect(payment).toMatchObject({ amountKurus: 50_000, parts: [{ studentId }] });
  });

  test('cannot read a record by its id', async () => {
    const { classmateId, classmateChargeId } = fixture.own;
    const requests = [
      ['getStudent', { id: classmateId }],
      ['listStudentLessons', { id: classmateId }],
      ['listStudentAttendance', { id: classmateId }],
      ['getBalance', { studentId: classmateId }],
      ['getStatement', { studentId: classmateId }],
      ['getCharge', { id: classmateChargeId }],
    ] as const;
    for (const [endpoint, input] of requests) {
      expect((await fixture.sendRequest(actor, endpoint, input)).code, endpoint).toBe('not_found');
    }
  });

  test('finds no shared record with a studentId filter', async () => {
    for (const endpoint of ['listLessons', 'listMakeups', 'listPayments'] as const) {
      const [unfilteredInput] = fixture.buildInputs(actor, endpoint);
      const input = { ...unfilteredInput, studentId: fixture.own.classmateId };
      const { body } = await fixture.sendRequest(actor, endpoint, input);
      expect(body, endpoint).toMatch(/"items":\[\]|"code":"not_found"/);
    }
  });
});

test.each(['createLessons', 'checkLessons', 'rescheduleLesson', 'checkReschedule'] as const)(
  '%s hides from a manager whom a teacher is busy with at another branch',
  async (endpoint) => {
    const [validInput] = fixture.buildInputs('manager', endpoint);
    const input = {
      ...validInput,
      teacherId: fixture.own.substituteId,
      start: CROSS_BRANCH_LESSON_START,
    };
    const getClashes = async (actor: ActorName) =>
      JSON.parse((await fixture.sendRequest(actor, endpoint, input)).body).clashes;
    expect(await getClashes('owner')).toMatchObject([{ withName: 'Öğrenci OtherBranch' }]);
    expect(await getClashes('manager')).toMatchObject([{ withName: null, lessonId: null }]);
  },
);

test('a manager reads nothing of a branch after being assigned to another', async () => {
  const { school, studentId, teacherId, groupId, lessonId, chargeId, branchId } = fixture.own;
  const { items } = await school.owner.call('listInvitations', { role: 'manager' });
  const branchIds = [fixture.otherBranch.branchId];
  for (const { id } of items) await school.owner.call('assignManagerBranches', { id, branchIds });

  const ownIds = [studentId, teacherId, groupId, lessonId, chargeId, branchId];
  const branchValues = ['Öğrenci OwnDataset', ...ownIds, ...fixture.sameBranch.uniqueValues];
  expect(await findReadsContaining('manager', branchValues)).toEqual([]);
});

test('a parent reads nothing of a child after being unlinked', async () => {
  const { school, parentId, parentPhone, studentId, lessonId, chargeId } = fixture.own;
  const childValues = ['Öğrenci OwnDataset', studentId, lessonId, chargeId];
  expect(await findReadsContaining('parent', childValues)).toContain('listNotifications');

  // A second child keeps the parent's membership after the unlinking.
  const knownParent = { phone: parentPhone, linkKnownPhone: true };
  await school.addParent([fixture.own.unscheduledStudentId], knownParent);
  await school.owner.call('unlinkParent', { id: parentId, studentId });
  expect(await findReadsContaining('parent', childValues)).toEqual([]);
});
