import { contract, refusals, type EndpointName, type RefusalCode } from '@kursiva/core/contract';

export interface SeenRequest {
  name: EndpointName;
  /** The path's, the query's and the body's fields together. */
  input: Record<string, unknown>;
  headers: Record<string, string>;
}

export const refusal = (code: RefusalCode, details: object = {}) =>
  new Response(JSON.stringify({ code, ...details }), { status: refusals[code].status });

/**
 * Stands in for the network. A handler gives an answer or a whole `Response`; a request with no
 * handler, or whose handler throws, finds the server unreachable. Returns the requests as they come.
 */
export function serve(handlers: Partial<Record<EndpointName, (request: SeenRequest) => unknown>>) {
  const seen: SeenRequest[] = [];
  globalThis.fetch = jest.fn().mockImplementation(async (address, { method, headers, body }) => {
    const url = new URL(address);
    for (const name of Object.keys(handlers) as EndpointName[]) {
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
