import { contract, refusals, type EndpointName, type RefusalCode } from '@kursiva/core/contract';

export interface SeenRequest {
  name: EndpointName;
  /** The path's, the query's and the body's fields together. */
  input: Record<string, unknown>;
  headers: Record<string, string>;
}

export type Handlers = Partial<Record<EndpointName, (request: SeenRequest) => unknown>>;

export const refusal = (code: RefusalCode, details: object = {}) =>
  new Response(JSON.stringify({ code, ...details }), { status: refusals[code].status });

const countPathParameters = (name: EndpointName) => contract[name].path.split(':').length - 1;

/**
 * Stands in for the network. A handler gives an answer or a whole `Response`; a request with no
 * handler, or whose handler throws, finds the server unreachable. Returns the requests as they come.
 */
export function serve(handlers: Handlers) {
  const seen: SeenRequest[] = [];
  // Literal paths come first, so that `/payments/:id` does not capture `/payments/day`.
  const names = (Object.keys(handlers) as EndpointName[]).sort(
    (a, b) => countPathParameters(a) - countPathParameters(b),
  );
  globalThis.fetch = jest.fn().mockImplementation(async (address, { method, headers, body }) => {
    const url = new URL(address);
    for (const name of names) {
      const pattern = `^/api${contract[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`;
      const match = contract[name].method === method && new RegExp(pattern).exec(url.pathname);
      if (!match) continue;
      const sent = typeof body === 'string' ? JSON.parse(body) : body && { form: body };
      const input = { ...match.groups, ...Object.fromEntries(url.searchParams), ...sent };
      const request = { name, input, headers };
      seen.push(request);
      const answer = await handlers[name]?.(request);
      return answer instanceof Response ? answer : new Response(JSON.stringify(answer));
    }
    throw new TypeError('Network request failed');
  });
  return seen;
}
