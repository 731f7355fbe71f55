import { contract, refusals, type EndpointName, type Input } from '@kursiva/core/contract';
import type { Endpoint } from '@kursiva/core/contract/endpoint';
import { requestParts } from '@kursiva/core/contract/request';
import {
  cacheAnswer,
  cacheKey,
  cacheRefusal,
  isWatched,
  readerOf,
  useReadCache,
} from '@/store/readCache';
import { membershipOf, useSession } from '@/store/session';
import { call, type Outcome } from './client';

/** A request whose answer the cache holds. */
export interface Query {
  key: string;
  persist: boolean;
  ask: () => Promise<Outcome<unknown>>;
}

export function queryKey(membershipId: string, name: EndpointName, input: object): string {
  const { url, body } = requestParts(contract[name], input);
  return cacheKey(membershipId, body ? `${url} ${JSON.stringify(body)}` : url);
}

/** Checks, previews and searches are of no use later, and would push out what is. */
export function isWorthPersisting(name: EndpointName, input: object): boolean {
  const endpoint: Endpoint = contract[name];
  return endpoint.method === 'GET' && !('q' in input && input.q);
}

export function queryFor<Name extends EndpointName>(
  membershipId: string,
  name: Name,
  input: Input<Name>,
  persist = isWorthPersisting(name, input),
): Query {
  return {
    key: queryKey(membershipId, name, input),
    persist,
    ask: () => call(name, input, { membershipId }),
  };
}

/** Whether the signed-in user still holds the membership that this entry was read for. */
export const mayKeep = (key: string): boolean =>
  useSession.getState().account?.memberships.some(({ id }) => id === readerOf(key)) ?? false;

/** The newest request under way for each key. An older one's answer is dropped. */
const underWay = new Map<string, { generation: number; done: Promise<void> }>();

export function refreshQuery({ key, persist, ask }: Query): Promise<void> {
  const { generation } = useReadCache.getState();
  const running = underWay.get(key);
  if (running?.generation === generation) return running.done;

  const done: Promise<void> = ask().then((outcome) => {
    if (underWay.get(key)?.done !== done) return;
    underWay.delete(key);
    if (!mayKeep(key)) return;
    if (outcome.ok) {
      if (persist || isWatched(key)) cacheAnswer(key, outcome.answer, persist);
      return;
    }
    const { status } = refusals[outcome.refusal.code];
    cacheRefusal(key, outcome.refusal, status >= 500 || status === 429);
  });
  underWay.set(key, { generation, done });
  return done;
}

/** Fetches an answer that no screen shows yet, so that it is there offline. */
export async function prefetch<Name extends EndpointName>(name: Name, input: Input<Name>) {
  const membership = membershipOf(useSession.getState());
  if (membership) await refreshQuery(queryFor(membership.id, name, input));
}
