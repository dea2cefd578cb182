import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { inboxFilterFor } from '@core/rules/turn';
import type { User } from '@core/schemas/account';
import type { Envelope, InboxFilter, InboxPage } from '@core/schemas/envelope';
import { api } from './client';
import { firstPages } from './offline-reads';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { useOnline } from './use-online';

export type InboxTab = InboxFilter | 'all';

export interface Inbox {
  envelopes: Envelope[];
  toActCount: number;
}

type InboxList = InfiniteData<InboxPage, string | undefined>;

const MAX_LIVE_PAGES = 4;

/** A refresh reads every loaded page again, so a list scrolled this far waits for `trimAndRefreshInbox`. */
function isScrolledFar(list: InboxList | undefined): list is InboxList {
  return (list?.pages.length ?? 0) > MAX_LIVE_PAGES;
}

function inboxOf({ pages }: InboxList, tab: InboxTab, account: User): Inbox {
  // An envelope that moves while the list is read can come in two pages.
  const unique = new Map(pages.flatMap(page => page.items.map(item => [item.id, item] as const)));
  return {
    envelopes: [...unique.values()].filter(
      item => tab === 'all' || inboxFilterFor(item, account) === tab,
    ),
    toActCount: pages[0]?.toActCount ?? 0,
  };
}

export function useInbox(
  account: User,
  tab: InboxTab,
  search: string,
): UseInfiniteQueryResult<Inbox> {
  const online = useOnline();
  return useInfiniteQuery({
    queryKey: queryKeys.inboxList(tab, search),
    queryFn: ({ pageParam: cursor }) =>
      api('listEnvelopes', {
        query: { filter: tab === 'all' ? undefined : tab, q: search || undefined, cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: query => !isScrolledFar(query.state.data),
    select: useCallback((list: InboxList) => inboxOf(list, tab, account), [tab, account]),
    placeholderData(previous, previousQuery) {
      if (online) return previousQuery?.queryKey[1] === tab ? previous : undefined;
      // Offline, a filter that was never opened is worked out from the saved Inbox.
      return search
        ? undefined
        : queryClient.getQueryData<InboxList>(queryKeys.inboxList('all', ''));
    },
  });
}

/** For a person back at the top of a long list: drops its far pages and brings it up to date. */
export function trimAndRefreshInbox(tab: InboxTab, search: string): void {
  const queryKey = queryKeys.inboxList(tab, search);
  const list = queryClient.getQueryData<InboxList>(queryKey);
  if (!isScrolledFar(list)) return;
  queryClient.setQueryData(queryKey, firstPages(list));
  void queryClient.invalidateQueries({ queryKey });
}
