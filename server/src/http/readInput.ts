import { hasBody, type Endpoint } from '@kursiva/core/contract/endpoint';
import { checkInput } from '@kursiva/core/contract/refusal';
import type { Request } from 'express';
import { z } from 'zod';
import { refuse } from './refuse';

/**
 * Treats an empty GET parameter, or a POST field that is `null` but not nullable, as omitted.
 * In PATCH and PUT, `null` clears a field, so there it is validated as sent.
 */
function omitUnsetFields(endpoint: Endpoint, fields: Record<string, unknown>) {
  const remainingFields = { ...fields };
  for (const [name, schema] of Object.entries(endpoint.input.shape)) {
    const value = fields[name];
    const isEmptyParameter = endpoint.method === 'GET' && value === '';
    const isUnsupportedNull =
      endpoint.method === 'POST' && value === null && !z.safeParse(schema, null).success;
    if (isEmptyParameter || isUnsupportedNull) delete remainingFields[name];
  }
  return remainingFields;
}

/** Gathers an endpoint's input from the path and from the query or the body, and checks it. */
export function readInput(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const given: unknown = hasBody(endpoint) ? (request.body ?? {}) : request.query;
  if (typeof given !== 'object' || Array.isArray(given)) refuse('malformed_request');
  const fields = omitUnsetFields(endpoint, { ...given, ...request.params });
  const checked = checkInput(endpoint.input, fields);
  if ('value' in checked) return checked.value;
  const pathIsWrong = Object.keys(request.params).some((name) => name in checked.fields);
  return pathIsWrong ? refuse('not_found') : refuse('invalid_input', checked);
}
