import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { inboxFilterFor } from '@core/rules/turn';
import type { User } from '@core/schemas/account';
import type { Envelope, InboxFilter } from '@core/schemas/envelope';
import { searchTextOf, searchWords } from '@core/search';
import { api } from './client';
import { storeReadEnvelope, useHeldEnvelopes } from './envelopes';
import { firstPages, idsIn, type InboxList, type ListedPage } from './inbox-list';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { useServerReachable } from './server-reachability';

export type InboxTab = InboxFilter | 'all';

export interface Inbox {
  /** Missing until there is something to show. */
  envelopes: Envelope[] | undefined;
  toActCount: number | undefined;
  /** The server cannot be asked, so it may hold more than these. */
  savedOnly: boolean;
  pages: UseInfiniteQueryResult<InfiniteData<ListedPage>>;
}

const MAX_LIVE_PAGES = 4;

/** A refresh reads every loaded page again, so a list scrolled this far refreshes only its top. */
function isScrolledFar(list: InboxList | undefined): list is InboxList {
  return (list?.pages.length ?? 0) > MAX_LIVE_PAGES;
}

async function readPage(tab: InboxTab, search: string, cursor?: string): Promise<ListedPage> {
  const askedAt = Date.now();
  const { items, ...page } = await api('listEnvelopes', {
    query: { filter: tab === 'all' ? undefined : tab, q: search || undefined, cursor },
  });
  for (const envelope of items) storeReadEnvelope(envelope, askedAt);
  return { ...page, ids: items.map(({ id }) => id) };
}

function matching(envelopes: Envelope[], search: string): Envelope[] {
  const words = searchWords(search);
  if (words.length === 0) return envelopes;
  return envelopes.filter(envelope => {
    const text = searchTextOf(envelope);
    return words.every(word => text.includes(word));
  });
}

/** The server's order. */
function lastChangedFirst(a: Envelope, b: Envelope): number {
  return a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1;
}

export function useInbox(account: User, tab: InboxTab, search: string): Inbox {
  const held = useHeldEnvelopes();
  const reachable = useServerReachable();
  const pages = useInfiniteQuery({
    queryKey: queryKeys.inboxList(tab, search),
    queryFn: ({ pageParam: cursor }) => readPage(tab, search, cursor),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: query => !isScrolledFar(query.state.data),
    placeholderData: (previous, previousQuery) =>
      reachable && previousQuery?.queryKey[1] === tab ? previous : undefined,
  });
  const list = pages.data;
  const top = useQuery({
    queryKey: queryKeys.inboxTop(tab, search),
    queryFn: () => readPage(tab, search),
    enabled: isScrolledFar(list),
  });

  const envelopes = useMemo(() => {
    if (!list && (reachable || held.size === 0)) return undefined;
    const listed = idsIn(list).flatMap(id => held.get(id) ?? []);
    const oldest = listed.map(({ updatedAt }) => updatedAt).sort()[0] ?? '';
    // Where the list itself is not read again, what belongs in it is worked out here.
    const unlisted = [...held.values()].filter(
      ({ updatedAt }) => !reachable || (isScrolledFar(list) && updatedAt > oldest),
    );
    return [...new Set([...listed, ...matching(unlisted, search)])]
      .filter(envelope => tab === 'all' || inboxFilterFor(envelope, account) === tab)
      .sort(lastChangedFirst);
  }, [list, held, reachable, tab, search, account]);

  const latestPage = top.dataUpdatedAt > pages.dataUpdatedAt ? top.data : list?.pages.at(-1);
  return { envelopes, toActCount: latestPage?.toActCount, savedOnly: !reachable, pages };
}

/** For a person back at the top of a long list: drops its far pages and brings it up to date. */
export function trimAndRefreshInbox(tab: InboxTab, search: string): void {
  const queryKey = queryKeys.inboxList(tab, search);
  const list = queryClient.getQueryData<InboxList>(queryKey);
  if (!isScrolledFar(list)) return;
  queryClient.setQueryData(queryKey, firstPages(list), { updatedAt: 0 });
  void queryClient.invalidateQueries({ queryKey });
}
