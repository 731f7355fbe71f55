import { contract, type EndpointName } from '@kursiva/core/contract';
import { hasBody } from '@kursiva/core/contract/endpoint';
import type { Page } from '@kursiva/core/contract/fields';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setUpFixture } from '../permissions/fixture/fixture';
import {
  getValue,
  isPathParameter,
  listFields,
  listIdFields,
  replaceValue,
  type AnyInput,
  type InputField,
} from '../permissions/fixture/inputFields';
import { ENDPOINTS } from '../permissions/permissionTable';
import { BOUNDARY_DATE_TIMES, listBoundaryCandidates, replaceAllDates } from './boundaryValues';
import * as invalid from './invalidValues';
import { getActor, hasJsonBody, isUpload, sendAndExpectNoFault } from './sendAndExpectNoFault';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 2027);
/** Multiplies the number of random samples. */
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 1);
const COMBINATIONS_PER_ENDPOINT = 2;

const drawSamples = <Value>(
  endpoint: EndpointName,
  arbitrary: fc.Arbitrary<Value>,
  count: number,
) =>
  fc.sample(arbitrary, {
    seed: SEED + ENDPOINTS.indexOf(endpoint),
    numRuns: RUNS * count,
    unbiased: true,
  });

const fixture = setUpFixture();

const buildInputs = (endpoint: EndpointName) => fixture.buildInputs(getActor(endpoint), endpoint);

const ENDPOINTS_WITH_FIELDS = ENDPOINTS.filter((endpoint) => listFields(endpoint).length > 0);
const PAGED_ENDPOINTS = ENDPOINTS.filter((endpoint) => 'cursor' in contract[endpoint].input.shape);

/** Returns the first valid input that sets `field`, or else the first valid input. */
function findBaseInput(endpoint: EndpointName, { path }: InputField): AnyInput {
  const inputs = buildInputs(endpoint);
  return inputs.find((input) => getValue(input, path) !== undefined) ?? inputs[0];
}

const buildInputWith = (endpoint: EndpointName, field: InputField, value: unknown) =>
  replaceValue(findBaseInput(endpoint, field), field.path, value);

const sendValue = (endpoint: EndpointName, field: InputField, value: unknown) =>
  sendAndExpectNoFault(fixture, endpoint, buildInputWith(endpoint, field, value));

const listSchemaIssues = (endpoint: EndpointName, field: InputField, value: unknown) =>
  contract[endpoint].input.safeParse(buildInputWith(endpoint, field, value)).error?.issues ?? [];

const isAccepted = (endpoint: EndpointName, field: InputField, value: unknown) =>
  listSchemaIssues(endpoint, field, value).length === 0;

/** Lists the unusual values that pass validation, and so reach the handler. */
const listAcceptedMutations = (endpoint: EndpointName) =>
  listFields(endpoint).flatMap((field) => {
    const validValue = getValue(findBaseInput(endpoint, field), field.path);
    return [...new Set([...listBoundaryCandidates(field, validValue), ...invalid.MISTYPED_VALUES])]
      .filter((value) => value !== validValue && field.name !== 'cursor')
      .filter((value) => isAccepted(endpoint, field, value))
      .map((value) => ({ field, value }));
  });

describe('NUL, a lone surrogate, deep nesting and overlong text', () => {
  test('pass the schema of no field but the cursor, which a handler decodes', () => {
    const json = JSON.stringify([...invalid.ALWAYS_INVALID_VALUES, invalid.NON_COERCIBLE_OBJECT]);
    const bodyValues: unknown[] = JSON.parse(invalid.expandBodyPlaceholders(json));
    const queryValues = bodyValues.filter((value) => typeof value === 'string');
    const acceptingFields = ENDPOINTS.flatMap((endpoint) => {
      const values = hasJsonBody(endpoint) ? bodyValues : queryValues;
      return listFields(endpoint)
        .filter((field) => field.name !== 'cursor')
        .filter((field) => values.some((value) => isAccepted(endpoint, field, value)))
        .map((field) => `${endpoint} ${field.name}`);
    });
    expect(acceptingFields).toEqual([]);
  });

  test.each(ENDPOINTS_WITH_FIELDS)('in a random field of %s', async (endpoint) => {
    const values = invalid.ALWAYS_INVALID_VALUES;
    const fields = drawSamples(endpoint, fc.constantFrom(...listFields(endpoint)), values.length);
    for (const [index, field] of fields.entries()) {
      const code = await sendValue(endpoint, field, values[index % values.length]);
      // Outside JSON, a lone surrogate decodes to U+FFFD, which is valid text.
      if (hasJsonBody(endpoint)) expect.soft(code, field.name).not.toBe('ok');
    }
  });
});

describe('a random mistyped value in each field', () => {
  test.each(ENDPOINTS_WITH_FIELDS)('%s', async (endpoint) => {
    const fields = listFields(endpoint);
    const values = drawSamples(
      endpoint,
      fc.constantFrom<unknown>(...invalid.MISTYPED_VALUES),
      fields.length,
    );
    for (const [index, value] of values.entries()) {
      const field = fields[index % fields.length]!;
      // An empty path segment would route to another endpoint.
      if (isPathParameter(endpoint, field.name) && String(value) === '') continue;
      await sendValue(endpoint, field, value);
    }
  });
});

test('an impossible date or time is refused in every field of its format', async () => {
  expect.hasAssertions();
  for (const endpoint of ENDPOINTS) {
    for (const field of listFields(endpoint)) {
      const hasFormatIssue = (value: string) =>
        listSchemaIssues(endpoint, field, value).some(
          ({ path, message }) => path.join('.') === field.name && /invalid/i.test(message),
        );
      if (!hasFormatIssue('free text')) continue;
      const format = invalid.DATE_FORMATS.find(({ valid }) => !hasFormatIssue(valid));
      for (const value of format?.invalid ?? []) {
        const code = await sendValue(endpoint, field, value);
        expect.soft(code, `${endpoint} ${field.name}: ${value}`).toBe('invalid_input');
      }
    }
  }
});

describe('a forged cursor', () => {
  test.each(PAGED_ENDPOINTS)('%s', async (endpoint) => {
    const [input] = buildInputs(endpoint);
    for (const cursor of invalid.FORGED_CURSORS)
      await sendAndExpectNoFault(fixture, endpoint, { ...input, cursor });
  });
});

describe('a malformed header', () => {
  test.each(ENDPOINTS)('%s', async (endpoint) => {
    const [input] = buildInputs(endpoint);
    // All endpoints share the header parsing, except that an upload parses its own body.
    const headerSets = isUpload(endpoint)
      ? invalid.MALFORMED_HEADERS
      : drawSamples(endpoint, fc.constantFrom(...invalid.MALFORMED_HEADERS), 1);
    for (const headers of headerSets)
      await sendAndExpectNoFault(fixture, endpoint, input, { headers });
  });
});

describe.each(ENDPOINTS.filter(hasJsonBody))('%s', (endpoint) => {
  const sendBody = (body: string) =>
    sendAndExpectNoFault(fixture, endpoint, buildInputs(endpoint)[0], { body });

  test('refuses a body that is not a JSON object', async () => {
    for (const body of invalid.MALFORMED_BODIES)
      expect(await sendBody(body), body).toBe('malformed_request');
  });

  test('refuses an oversized body', async () => {
    expect(await sendBody(invalid.OVERSIZED_BODY)).toBe('body_too_large');
  });
});

test('a repeated query parameter is refused', async () => {
  for (const endpoint of ENDPOINTS.filter((name) => !hasBody(contract[name]))) {
    const [input] = buildInputs(endpoint);
    for (const { name } of listFields(endpoint)) {
      if (isPathParameter(endpoint, name)) continue;
      const extraQuery = `${name}=1&${name}=1`;
      const code = await sendAndExpectNoFault(fixture, endpoint, input, { extraQuery });
      expect.soft(code, `${endpoint} ${name}`).toBe('invalid_input');
    }
  }
});

describe('boundary values', () => {
  test.each(ENDPOINTS_WITH_FIELDS)('in each field of %s', async (endpoint) => {
    for (const { field, value } of listAcceptedMutations(endpoint)) {
      await sendValue(endpoint, field, value);
    }
  });

  test.each(BOUNDARY_DATE_TIMES)('with all dates of an input at %s', async (dateTime) => {
    for (const endpoint of ENDPOINTS) {
      for (const input of buildInputs(endpoint)) {
        const movedInput = replaceAllDates(input, dateTime);
        if (JSON.stringify(movedInput) !== JSON.stringify(input))
          await sendAndExpectNoFault(fixture, endpoint, movedInput);
      }
    }
  });

  test('with no field but the path parameters', async () => {
    for (const endpoint of ENDPOINTS.filter(hasJsonBody)) {
      await sendAndExpectNoFault(fixture, endpoint, buildInputs(endpoint)[0], { body: '{}' });
    }
  });
});

describe('a random combination of boundary values and ids of the wrong record type', () => {
  test.each(ENDPOINTS.filter((endpoint) => listIdFields(endpoint).length > 0))(
    '%s',
    async (endpoint) => {
      const ownIds = Object.entries(fixture.own).filter(([key]) => key.endsWith('Id'));
      const idMutations = listIdFields(endpoint).flatMap((field) =>
        ownIds.map(([, value]) => ({ field, value })),
      );
      const mutationLists = [idMutations, listAcceptedMutations(endpoint)].filter(
        (list) => list.length > 0,
      );
      const mutation = fc.oneof(...mutationLists.map((list) => fc.constantFrom(...list)));
      const samples = drawSamples(
        endpoint,
        fc.tuple(
          fc.constantFrom(...buildInputs(endpoint)),
          fc.array(mutation, { minLength: 1, maxLength: 4 }),
        ),
        COMBINATIONS_PER_ENDPOINT,
      );
      for (const [validInput, mutations] of samples) {
        let input = validInput;
        for (const { field, value } of mutations) input = replaceValue(input, field.path, value);
        await sendAndExpectNoFault(fixture, endpoint, input);
      }
    },
  );
});

describe.each(BOUNDARY_DATE_TIMES)('with records stored at %s', (start) => {
  async function storeRecords() {
    const { school, teacherId, studentId, groupId, branchId } = fixture.own;
    const { owner } = school;
    const lesson = { branchId, teacherId, start, durationMin: 15 };
    const bookLesson = async (attendee: object) =>
      (await owner.call('createLessons', { ...lesson, ...attendee })).lessons[0]!.id;
    for (const reason of ['Kar', 'Sel']) {
      await owner.call('cancelLesson', { id: await bookLesson({ groupId }), reason });
    }
    const marks = [{ studentId, mark: 'present' as const }];
    await owner.call('markAttendance', { id: await bookLesson({ studentId }), marks });
    for (const endpoint of ['createPlan', 'createCharge'] as EndpointName[]) {
      for (const input of buildInputs(endpoint))
        await owner.send(endpoint, replaceAllDates(input, start));
    }
    await fixture.server.sweep();
  }

  test('every list pages to its end', async () => {
    await storeRecords();
    for (const endpoint of PAGED_ENDPOINTS) {
      const { caller } = fixture.actors[getActor(endpoint)];
      const input: AnyInput = { ...buildInputs(endpoint)[0], limit: 1 };
      do {
        const { nextCursor } = (await caller.call(endpoint, input)) as Page<unknown>;
        expect(nextCursor, endpoint).not.toBe(input.cursor);
        input.cursor = nextCursor;
      } while (input.cursor);
    }
  });
});
