import { contract, type EndpointName } from '@kursiva/core/contract';
import { hasBody, type Endpoint } from '@kursiva/core/contract/endpoint';
import { isRefusalCode } from '@kursiva/core/contract/refusal';
import { requestParts } from '@kursiva/core/contract/request';
import { expect } from 'vitest';
import { readAndRevert, type Fixture, type RequestResult } from '../permissions/fixture/fixture';
import type { AnyInput } from '../permissions/fixture/inputFields';
import { ALLOWED_ACTORS } from '../permissions/permissionTable';
import { expandBodyPlaceholders, expandUrlPlaceholders } from './invalidValues';

export const getActor = (endpoint: EndpointName) => ALLOWED_ACTORS[endpoint][0];

export const isUpload = (endpoint: EndpointName) => 'upload' in contract[endpoint];
export const hasJsonBody = (endpoint: EndpointName) =>
  hasBody(contract[endpoint]) && !isUpload(endpoint);

interface RequestOverrides {
  extraQuery?: string;
  body?: string;
  headers?: Record<string, string>;
}

async function sendRawRequest(
  fixture: Fixture,
  endpoint: EndpointName,
  input: AnyInput,
  overrides: RequestOverrides,
) {
  const { caller } = fixture.actors[getActor(endpoint)];
  const parts = requestParts(contract[endpoint], input);
  const url = new URL(expandUrlPlaceholders(parts.url), caller.url);
  if (overrides.extraQuery) url.search += `&${overrides.extraQuery}`;
  const body = parts.body && expandBodyPlaceholders(JSON.stringify(parts.body));
  const response = await fetch(url, {
    method: contract[endpoint].method,
    headers: { ...caller.headers, 'Content-Type': 'application/json', ...overrides.headers },
    body: overrides.body ?? body,
  });
  return readAndRevert(fixture.server, response);
}

function findFault({ answer }: Endpoint, { status, code, body, changedTables }: RequestResult) {
  if (code === 'ok')
    return answer === 'file' ? undefined : answer.safeParse(JSON.parse(body)).error?.message;
  if (status >= 500 || !isRefusalCode(code)) return `status ${status}, code ${code}`;
  if (/undefined|NaN|\[object/.test(JSON.parse(body).message)) return `broken message in ${body}`;
  // A wrong one-time code increments its `tries` column.
  const dataTables = changedTables.filter((table) => table !== 'one_time_codes');
  return dataTables.length > 0 ? `refusal ${code} changed ${dataTables.join(', ')}` : undefined;
}

/** Asserts a response that matches the contract, or a 4xx that stored nothing. Returns its code. */
export async function sendAndExpectNoFault(
  fixture: Fixture,
  endpoint: EndpointName,
  input: AnyInput,
  overrides: RequestOverrides = {},
) {
  const result = isUpload(endpoint)
    ? await fixture.sendRequest(getActor(endpoint), endpoint, input, overrides)
    : await sendRawRequest(fixture, endpoint, input, overrides);
  const label = `${endpoint} ${JSON.stringify({ ...input, ...overrides }).slice(0, 500)}`;
  expect.soft(findFault(contract[endpoint], result), label).toBeUndefined();
  return result.code;
}
