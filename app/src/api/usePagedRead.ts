import type { Answer, EndpointName, Input } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import { LIMITS } from '@kursiva/core/rules/limits';
import { useState } from 'react';
import { cacheAnswer, entryAt } from '@/store/readCache';
import { useMembership } from '@/store/session';
import { call, type Outcome } from './client';
import { isWorthPersisting, queryKey } from './reads';
import { skip, useQuery, type Read, type ReadOptions, type Skip } from './useRead';

export type PagedEndpointName = {
  [Name in EndpointName]: Answer<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

interface PagedOptions extends ReadOptions {
  /** Loads every page, for a short list that a picker needs whole. */
  all?: boolean;
}

/** `data` is the first page's answer, with the items of every page loaded so far. */
export interface PagedRead<Data> extends Read<Data> {
  /** Changes with the input, and so tells one list from another. */
  listKey: string | undefined;
  loadMore: () => void;
  loadingMore: boolean;
}

type AnyPage = Page<unknown>;

const joined = (pages: AnyPage, next: AnyPage): AnyPage => ({
  ...pages,
  items: [...pages.items, ...next.items],
  nextCursor: next.nextCursor,
});

function pagedQuery<Name extends PagedEndpointName>(
  membershipId: string,
  name: Name,
  input: Input<Name>,
  { all = false, persist = isWorthPersisting(name, input) }: PagedOptions,
) {
  const key = `${queryKey(membershipId, name, input)} ${all ? 'all' : 'pages'}`;
  const shown = () => entryAt(key)?.answer as AnyPage | undefined;
  const wanted = () => (all ? Infinity : (shown()?.items.length ?? 0));
  const askPage = (paging: { cursor?: string; limit?: number }) =>
    call(name, { ...input, ...paging }, { membershipId }) as Promise<Outcome<AnyPage>>;

  /** Reads as far as the user has scrolled, so that a refresh keeps their place. */
  async function ask(): Promise<Outcome<AnyPage>> {
    const first = await askPage(all ? { limit: LIMITS.largestPage } : {});
    if (!first.ok) return first;
    let pages = first.answer;
    while (pages.nextCursor && pages.items.length < wanted()) {
      const limit = Math.min(wanted() - pages.items.length, LIMITS.largestPage);
      const next = await askPage({ cursor: pages.nextCursor, limit });
      if (!next.ok) return next;
      pages = joined(pages, next.answer);
    }
    return { ok: true, answer: pages };
  }

  async function askMore(cursor: string): Promise<void> {
    const next = await askPage({ cursor });
    const pages = shown();
    if (next.ok && pages?.nextCursor === cursor)
      cacheAnswer(key, joined(pages, next.answer), persist);
  }

  return { key, persist, ask, askMore };
}

/** `useRead` for a list that comes in pages. */
export function usePagedRead<Name extends PagedEndpointName>(
  name: Name,
  input: Input<Name> | Skip,
  options: PagedOptions = {},
): PagedRead<Answer<Name>> {
  const { id } = useMembership();
  const query = input === skip ? undefined : pagedQuery(id, name, input, options);
  const read = useQuery<Answer<Name> & AnyPage>(query, options);
  const [loadingMore, setLoadingMore] = useState(false);

  function loadMore() {
    const cursor = read.data?.nextCursor;
    if (!query || !cursor || read.loading || loadingMore) return;
    setLoadingMore(true);
    void query.askMore(cursor).then(() => setLoadingMore(false));
  }

  return { ...read, listKey: query?.key, loadMore, loadingMore };
}
