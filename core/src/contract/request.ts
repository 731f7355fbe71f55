import { hasBody, type Endpoint } from './endpoint';

/** Spreads an endpoint's input over the path, the query and the body of its request. */
export function requestParts(
  endpoint: Endpoint,
  input: object,
): { url: string; body?: Record<string, unknown> } {
  const fields = new Map<string, unknown>(Object.entries(input));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  if (hasBody(endpoint)) return { url: `/api${path}`, body: Object.fromEntries(fields) };
  const query = [...fields]
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return { url: `/api${path}${query && `?${query}`}` };
}
