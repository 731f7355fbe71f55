import { hasBody, type Endpoint } from '@kursiva/core/contract/endpoint';
import { checkInput } from '@kursiva/core/contract/refusal';
import type { Request } from 'express';
import { refuse } from './refuse';

/** Gathers an endpoint's input from the path and from the query or the body, and checks it. */
export function readInput(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const given: unknown = hasBody(endpoint) ? (request.body ?? {}) : request.query;
  if (typeof given !== 'object' || Array.isArray(given)) refuse('malformed_request');
  const checked = checkInput(endpoint.input, { ...given, ...request.params });
  if ('value' in checked) return checked.value;
  const pathIsWrong = Object.keys(request.params).some((name) => name in checked.fields);
  return pathIsWrong ? refuse('not_found') : refuse('invalid_input', checked);
}
