import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { User } from '@core/schemas/account';
import type { Envelope } from '@core/schemas/envelope';
import type { Sender } from '@core/schemas/inbox';
import { api } from './client';
import { storeReadEnvelope, useHeldEnvelopes } from './envelopes';
import { firstPages, idsIn, type InboxList, type ListedPage } from './inbox-list';
import { isUnderFilter, keyOf, latestFirst, selectedBy, type InboxView } from './inbox-view';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { useServerReachable } from './server-reachability';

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

async function readPage(view: InboxView, cursor?: string): Promise<ListedPage> {
  const askedAt = Date.now();
  const { items, ...page } = await api('listEnvelopes', { query: { ...view, cursor } });
  for (const envelope of items) storeReadEnvelope(envelope, askedAt);
  return { ...page, ids: items.map(({ id }) => id) };
}

/** `view` must keep its identity for as long as it holds the same. */
export function useInbox(account: User, view: InboxView): Inbox {
  const held = useHeldEnvelopes();
  const reachable = useServerReachable();
  const searchedIn = JSON.stringify({ ...view, q: undefined });
  const pages = useInfiniteQuery({
    queryKey: keyOf(view),
    queryFn: ({ pageParam: cursor }) => readPage(view, cursor),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: query => !isScrolledFar(query.state.data),
    meta: { searchedIn },
    // The rows stay while a search is typed, but never stand in for another filter's.
    placeholderData: (previous, previousQuery) =>
      reachable && previousQuery?.meta?.searchedIn === searchedIn ? previous : undefined,
  });
  const list = pages.data;
  const top = useQuery({
    queryKey: [...keyOf(view), 'top'],
    queryFn: () => readPage(view),
    enabled: isScrolledFar(list),
  });

  const envelopes = useMemo(() => {
    if (!list && (reachable || held.size === 0)) return undefined;
    const order = latestFirst(view);
    const listed = idsIn(list).flatMap(id => held.get(id) ?? []);
    const oldest = listed.sort(order).at(-1);
    // Where the list itself is not read again, what belongs in it is worked out here.
    const unlisted = [...held.values()].filter(
      envelope => !reachable || (isScrolledFar(list) && (!oldest || order(envelope, oldest) < 0)),
    );
    const stillListed = listed.filter(envelope => isUnderFilter(envelope, view, account));
    return [...new Set([...stillListed, ...selectedBy(view, unlisted, account)])].sort(order);
  }, [list, held, reachable, view, account]);

  const latestPage = top.dataUpdatedAt > pages.dataUpdatedAt ? top.data : list?.pages.at(-1);
  return { envelopes, toActCount: latestPage?.toActCount, savedOnly: !reachable, pages };
}

/** For a person back at the top of a long list: drops its far pages and brings it up to date. */
export function trimAndRefreshInbox(view: InboxView): void {
  const queryKey = keyOf(view);
  const list = queryClient.getQueryData<InboxList>(queryKey);
  if (!isScrolledFar(list)) return;
  queryClient.setQueryData(queryKey, firstPages(list), { updatedAt: 0 });
  void queryClient.invalidateQueries({ queryKey });
}

export function useSenders(teamId: string | undefined): UseQueryResult<Sender[]> {
  return useQuery({
    queryKey: queryKeys.senders(teamId),
    queryFn: async () => (await api('listSenders', { query: { teamId } })).items,
    // An earlier answer may be from before a change of role.
    gcTime: 0,
  });
}
