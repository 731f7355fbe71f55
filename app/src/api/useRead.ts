import type { Answer, EndpointName, Input } from '@kursiva/core/contract';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConnection } from '@/store/connection';
import { entryAt, useReadCache, watchEntry } from '@/store/readCache';
import { useMembership } from '@/store/session';
import { mayKeep, queryFor, refreshQuery, type Query } from './reads';

/** In place of an input that is not known yet: nothing is asked. */
export const skip = Symbol('skip');
export type Skip = typeof skip;

export interface ReadOptions {
  /** Waits this long after the input changes, as for a search or a check while typing. */
  debounceMs?: number;
  /** Shows the last input's answer until this one's arrives. */
  keepPrevious?: boolean;
  /** False keeps the answer off the device, and in memory only while it is shown. */
  persist?: boolean;
}

export interface Read<Data> {
  data: Data | undefined;
  /** Why the last try failed. Cached data stays beside it unless the record is gone. */
  refusal: Refusal | undefined;
  /** The present input has neither an answer nor a refusal yet. */
  loading: boolean;
  /** Asks again, as for a retry or a pull. */
  refresh: () => void;
  /** True while `refresh` is at work. */
  refreshing: boolean;
}

/** Asks on focus, when the input changes, when reads go stale, and when the server is back. */
function useFreshness(query: Query | undefined, debounceMs: number): void {
  const focused = useIsFocused();
  const key = focused ? query?.key : undefined;
  const generation = useReadCache((cache) => (key ? cache.generation : undefined));
  const lastKey = useRef(key);
  const ask = useEffectEvent(() => {
    if (query && mayKeep(query.key)) void refreshQuery(query);
  });

  useEffect(() => {
    if (!key) return;
    const inputChanged = key !== lastKey.current;
    lastKey.current = key;
    if (!inputChanged || debounceMs === 0) return ask();
    const timer = setTimeout(() => ask(), debounceMs);
    return () => clearTimeout(timer);
  }, [key, generation, debounceMs]);

  useEffect(() => {
    if (!key) return;
    return useConnection.subscribe(({ offline }) => {
      if (!offline && entryAt(key)?.refusal) ask();
    });
  }, [key]);
}

export function useQuery<Data>(query: Query | undefined, options: ReadOptions): Read<Data> {
  const key = query?.key;
  const persist = query?.persist ?? false;
  useEffect(() => (key ? watchEntry(key, persist) : undefined), [key, persist]);
  useFreshness(query, options.debounceMs ?? 0);

  // The key names the endpoint, so what is cached under it is that endpoint's answer.
  const answer = useReadCache(({ entries }) => entries.get(key ?? '')?.answer) as Data | undefined;
  const refusal = useReadCache(({ entries }) => entries.get(key ?? '')?.refusal);
  const loading = key !== undefined && answer === undefined && refusal === undefined;

  const [previous, setPrevious] = useState(answer);
  if (options.keepPrevious && !loading && answer !== previous) setPrevious(answer);

  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    if (!query) return;
    setRefreshing(true);
    void refreshQuery(query).then(() => setRefreshing(false));
  }

  const data = loading && options.keepPrevious ? previous : answer;
  return { data, refusal, loading, refresh, refreshing };
}

/** An endpoint's answer: from the cache at once, and refreshed behind it. */
export function useRead<Name extends EndpointName>(
  name: Name,
  input: Input<Name> | Skip,
  options: ReadOptions = {},
): Read<Answer<Name>> {
  const { id } = useMembership();
  return useQuery(input === skip ? undefined : queryFor(id, name, input, options.persist), options);
}
