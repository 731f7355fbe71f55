import { contract, type EndpointName } from '@kursiva/core/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { ActorName } from './fixture/actors';
import { findLeaks } from './fixture/findLeaks';
import { setUpFixture } from './fixture/fixture';
import {
  getValue,
  isPathParameter,
  listIdFields,
  replaceValue,
  type AnyInput,
  type InputField,
} from './fixture/inputFields';
import { ALLOWED_ACTORS, ENDPOINTS } from './permissionTable';

const fixture = setUpFixture();

const ENDPOINTS_WITH_IDS = ENDPOINTS.filter((endpoint) => listIdFields(endpoint).length > 0);

/** By `endpoint field`, the cases in which a foreign id does not give `not_found`. */
const EXCEPTIONAL_CODES: Record<string, string> = {
  // These ids are compared with the server's own result and never looked up.
  'createClosedDays lessonIds.0': 'preview_outdated',
  'createAbsence choices.0.lessonIds.0': 'preview_outdated',
  'handOver choices.0.lessonIds.0': 'preview_outdated',
  'handOver groups.0.groupId': 'preview_outdated',
  'markAttendance marks.0.studentId': 'not_on_roster',
  // These ids are ignored: the caller has no such notification, and a plan affects no clash.
  'markNotificationsRead ids.0': 'ok',
  'checkLessons planId': 'ok',
  'findFreeSlots planId': 'ok',
};

interface TestCase {
  actor: ActorName;
  endpoint: EndpointName;
  ownInput: AnyInput;
  /** The same input, built from each dataset outside the actor's scope. */
  foreignInputs: { dataset: string; input: AnyInput }[];
}

const listTestCases = (endpoint: EndpointName): TestCase[] =>
  ALLOWED_ACTORS[endpoint].flatMap((actor) =>
    fixture.buildInputs(actor, endpoint).map((ownInput, index) => ({
      actor,
      endpoint,
      ownInput,
      foreignInputs: fixture.actors[actor].foreignDatasets.map((dataset) => ({
        dataset,
        input: fixture.buildInputs(actor, endpoint, dataset)[index]!,
      })),
    })),
  );

const listUsedIdFields = ({ endpoint, ownInput }: TestCase) =>
  listIdFields(endpoint).filter(({ path }) => getValue(ownInput, path));

/** Leaves out the ids that a dataset shares with `own`, such as the id of their branch. */
const listForeignIds = ({ ownInput, foreignInputs }: TestCase, { path }: InputField) =>
  foreignInputs
    .map(({ dataset, input }) => ({ dataset, id: getValue(input, path) }))
    .filter(({ id }) => id !== getValue(ownInput, path));

/** Asserts that the request stores and leaks nothing. Returns its code, or `empty_list`. */
async function sendAndExpectNoEffect(
  { actor, endpoint }: TestCase,
  input: AnyInput,
  label: string,
) {
  const { code, body, changedTables } = await fixture.sendRequest(actor, endpoint, input);
  const leaks = findLeaks(fixture, actor, input, body);
  expect.soft({ changedTables, leaks }, label).toEqual({ changedTables: [], leaks: [] });
  return body.includes('"items":[]') ? 'empty_list' : code;
}

function getExpectedCodes({ endpoint, ownInput }: TestCase, field: InputField): string[] {
  const isFilter = contract[endpoint].method === 'GET' && !isPathParameter(endpoint, field.name);
  if (isFilter) return ['not_found', 'empty_list'];
  if (field.name === 'groupId' && 'makeupItemIds' in ownInput) return ['makeup_items_differ'];
  return [EXCEPTIONAL_CODES[`${endpoint} ${field.name}`] ?? 'not_found'];
}

test('listIdFields finds nested and nullable id fields', () => {
  expect(listIdFields('handOver').map(({ name }) => name)).toContain('choices.0.lessonIds.0');
  expect(listIdFields('createLessons').map(({ name }) => name)).toContain('planId');
});

test('the valid inputs set every id field of the contract', () => {
  const unsetFields = ENDPOINTS.flatMap((endpoint) => {
    const inputs = fixture.buildInputs('owner', endpoint);
    return listIdFields(endpoint)
      .filter(({ path }) => !inputs.some((input) => getValue(input, path)))
      .map(({ name }) => `${endpoint} ${name}`);
  });
  expect(unsetFields).toEqual([]);
});

describe('a foreign id in one field gets the response of an unknown id', () => {
  async function checkField(testCase: TestCase, field: InputField) {
    const { actor, ownInput } = testCase;
    const sendId = (id: unknown, label: string) =>
      sendAndExpectNoEffect(testCase, replaceValue(ownInput, field.path, id), label);
    const unknownIdCode = await sendId(randomUUID(), `${actor}, unknown ${field.name}`);
    // A family's children may attend any branch, so every branch is a valid filter for them.
    const canFilterByAnyBranch = field.name === 'branchId' && ['parent', 'student'].includes(actor);

    for (const { dataset, id } of listForeignIds(testCase, field)) {
      const label = `${actor}, ${field.name} of ${dataset}`;
      const code = await sendId(id, label);
      expect.soft(code, label).toBeOneOf(getExpectedCodes(testCase, field));
      const isValidFilter = canFilterByAnyBranch && dataset === 'otherBranch';
      expect.soft(code, label).toBe(isValidFilter ? 'empty_list' : unknownIdCode);
    }
  }

  test.each(ENDPOINTS_WITH_IDS)('%s', async (endpoint) => {
    for (const testCase of listTestCases(endpoint)) {
      for (const field of listUsedIdFields(testCase)) await checkField(testCase, field);
    }
  });
});

test('a foreign id after an own id in an array is not found', async () => {
  expect.hasAssertions();
  for (const testCase of ENDPOINTS_WITH_IDS.flatMap(listTestCases)) {
    const { actor, endpoint, ownInput } = testCase;
    const elementFields = listUsedIdFields(testCase).filter(
      ({ name }) => name.endsWith('.0') && !EXCEPTIONAL_CODES[`${endpoint} ${name}`],
    );
    for (const field of elementFields) {
      for (const { dataset, id } of listForeignIds(testCase, field)) {
        const label = `${endpoint} as ${actor}, ${field.name} of ${dataset}`;
        const mixedIds = [getValue(ownInput, field.path), id];
        const input = replaceValue(ownInput, field.path.slice(0, -1), mixedIds);
        expect.soft(await sendAndExpectNoEffect(testCase, input, label), label).toBe('not_found');
      }
    }
  }
});

// These ids are consistent with each other, so a handler that only compares them would accept them.
test('foreign ids in all fields at once are not found', async () => {
  expect.hasAssertions();
  for (const testCase of ENDPOINTS_WITH_IDS.flatMap(listTestCases)) {
    if (listUsedIdFields(testCase).length < 2) continue;
    for (const { dataset, input } of testCase.foreignInputs) {
      const label = `${testCase.endpoint} as ${testCase.actor}, ids of ${dataset}`;
      expect.soft(await sendAndExpectNoEffect(testCase, input, label), label).toBe('not_found');
    }
  }
});
