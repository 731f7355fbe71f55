import type { Refusal } from '@kursiva/core/contract/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** Well inside what a browser (5 MB) and Android (6 MB) let an app store. */
export const CACHE_BOUNDS = { entries: 200, characters: 2_000_000 };

/** On Android, one value larger than SQLite's 2 MiB cursor window makes `multiGet` fail. */
export const MAX_STORED_BYTES = 2_000_000;

const STORED = 'kursiva.read ';

export interface CacheEntry {
  answer?: unknown;
  /** The answer as JSON, to weigh it and to notice that a refresh changed nothing. */
  json?: string;
  /** When the answer came, by the device's clock. */
  savedAt?: number;
  /** Why the last try failed. */
  refusal?: Refusal;
}

interface ReadCache {
  /** Least recently answered first. */
  entries: ReadonlyMap<string, CacheEntry>;
  /** Rises whenever every answer may have become stale. */
  generation: number;
}

export const useReadCache = create<ReadCache>(() => ({ entries: new Map(), generation: 0 }));

/** How many mounted components show each entry. Those are never evicted. */
const watchers = new Map<string, number>();

export const cacheKey = (readerId: string, request: string) => `${readerId} ${request}`;
export const readerOf = (key: string) => key.slice(0, key.indexOf(' '));
export const entryAt = (key: string) => useReadCache.getState().entries.get(key);
export const isWatched = (key: string) => watchers.has(key);

export function markReadsStale(): void {
  useReadCache.setState(({ generation }) => ({ generation: generation + 1 }));
}

/** A full or failing disk costs only the offline copy, so the app carries on. */
const ignoreFailure = (storing: Promise<void>) => void storing.catch(() => undefined);

function forget(keys: string[]): void {
  if (keys.length === 0) return;
  const entries = new Map(useReadCache.getState().entries);
  for (const key of keys) entries.delete(key);
  useReadCache.setState({ entries });
  ignoreFailure(AsyncStorage.multiRemove(keys.map((key) => STORED + key)));
}

export function forgetReadsWhere(matches: (key: string) => boolean): void {
  forget([...useReadCache.getState().entries.keys()].filter(matches));
}

function put(key: string, entry: CacheEntry): void {
  const entries = new Map(useReadCache.getState().entries);
  entries.delete(key);
  useReadCache.setState({ entries: entries.set(key, entry) });

  let characters = 0;
  const beyondBounds = [...entries].reverse().filter(([, { json = '' }], newer) => {
    characters += json.length;
    return newer >= CACHE_BOUNDS.entries || characters > CACHE_BOUNDS.characters;
  });
  forget(beyondBounds.map(([oldKey]) => oldKey).filter((oldKey) => !isWatched(oldKey)));
}

/** An oversized `value` is not stored, and its outdated predecessor is removed. */
function storeValue(storageKey: string, value: string): Promise<void> {
  return new TextEncoder().encode(value).length > MAX_STORED_BYTES
    ? AsyncStorage.removeItem(storageKey)
    : AsyncStorage.setItem(storageKey, value);
}

/** Each answer is stored under a key of its own, so saving one never rewrites the others. */
export function cacheAnswer(key: string, answer: unknown, persist: boolean): void {
  const json = JSON.stringify(answer);
  const cached = entryAt(key);
  const savedAt = Date.now();
  put(key, { json, savedAt, answer: cached?.json === json ? cached.answer : answer });
  if (!persist || !entryAt(key)) return;
  ignoreFailure(storeValue(STORED + key, `{"savedAt":${savedAt},"answer":${json}}`));
}

export function cacheRefusal(key: string, refusal: Refusal, keepAnswer: boolean): void {
  if (!keepAnswer) forget([key]);
  put(key, { ...entryAt(key), refusal });
}

/** Holds an entry while it is shown. One that is not persisted goes with its last watcher. */
export function watchEntry(key: string, persist: boolean): () => void {
  watchers.set(key, (watchers.get(key) ?? 0) + 1);
  return () => {
    const others = (watchers.get(key) ?? 1) - 1;
    if (others > 0) return void watchers.set(key, others);
    watchers.delete(key);
    if (!persist || entryAt(key)?.answer === undefined) forget([key]);
  };
}

export async function restoreReadCache(): Promise<void> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(STORED));
  const saved = (await AsyncStorage.multiGet(names)).flatMap(([name, text]) => {
    if (!text) return [];
    const { savedAt, answer }: { savedAt: number; answer: unknown } = JSON.parse(text);
    return { key: name.slice(STORED.length), savedAt, answer, json: JSON.stringify(answer) };
  });
  saved.sort((one, other) => one.savedAt - other.savedAt);
  useReadCache.setState({
    entries: new Map(saved.map(({ key, ...entry }) => [key, entry])),
  });
}
