import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Caller } from '@core/rules/state';
import { summarize } from '@core/rules/summary';
import type { Envelope } from '@core/schemas/envelope';
import type { Sender } from '@core/schemas/inbox';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { hasEveryWord, searchWords } from '@core/search';
import { api } from './client';
import { useHeldEnvelopes } from './envelopes';
import { listedIn, type HeldSummaries, type InboxList, type ListedPage } from './inbox-list';
import { dropUnlistedSummaries, isOutdated, isScrolledFar, readSummaries } from './inbox-updates';
import { belongsIn, keyOf, latestFirst, savedTextOf, type InboxView } from './inbox-view';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { useServerReachable } from './server-reachability';
import { useHeldSummaries } from './summaries';

export interface Inbox {
  /** Missing until there is something to show. */
  envelopes: EnvelopeSummary[] | undefined;
  toActCount: number | undefined;
  /** The server cannot be asked, so it may hold more than these. */
  savedOnly: boolean;
  pages: UseInfiniteQueryResult<InboxList>;
}

const PAGES_KEPT_AT_TOP = 2;

type ListOptions = UseInfiniteQueryOptions<
  ListedPage,
  Error,
  InboxList,
  readonly unknown[],
  string | undefined
>;

export function listQuery(view: InboxView): ListOptions {
  const { q } = view;
  return {
    queryKey: keyOf(view),
    async queryFn({ pageParam: cursor }) {
      const { items, nextCursor, askedAt } = await readSummaries(view, cursor);
      return { askedAt, nextCursor, ...(q && { search: { q, ids: items.map(({ id }) => id) } }) };
    },
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: query => !isScrolledFar(query.state.data),
    staleTime: query => (isOutdated(query.state.data) ? 0 : Infinity),
    gcTime: q ? 0 : Infinity,
    meta: { searchedIn: JSON.stringify({ ...view, q: undefined }) },
  };
}

/** A whole envelope, such as a write returns, stands in for a summary that has yet to follow it. */
function withWholeCopies(
  held: HeldSummaries,
  whole: ReadonlyMap<string, Envelope>,
  me: Caller,
  reachable: boolean,
): HeldSummaries {
  const byId = { ...held.byId };
  for (const id of reachable ? Object.keys(held.doubts) : whole.keys()) {
    const [summary, envelope] = [byId[id], whole.get(id)];
    if (!envelope || (summary && summary.revision >= envelope.revision)) continue;
    byId[id] = { ...summarize(envelope, me), teamId: envelope.teamId ?? summary?.teamId ?? null };
  }
  return { ...held, byId };
}

/** `view` must keep its identity for as long as it holds the same. */
export function useInbox(account: Caller, view: InboxView): Inbox {
  const summaries = useHeldSummaries();
  const whole = useHeldEnvelopes();
  const reachable = useServerReachable();
  const options = listQuery(view);
  const pages = useInfiniteQuery({
    ...options,
    // The rows stay while a search is typed, but never stand in for another filter's.
    placeholderData: (previous, previousQuery) =>
      reachable && previousQuery?.meta?.searchedIn === options.meta?.searchedIn
        ? previous
        : undefined,
  });
  const list = pages.data;

  const envelopes = useMemo(() => {
    const held = withWholeCopies(summaries, whole, account, reachable);
    const listed = list && listedIn(view, list, held);
    const saved = reachable ? [] : Object.values(held.byId);
    if (saved.length === 0) return listed;
    const words = searchWords(view.q ?? '');
    const selected = saved.filter(
      one =>
        belongsIn(view, one) &&
        (words.length === 0 || hasEveryWord(savedTextOf(one, whole.get(one.id)), words)),
    );
    return latestFirst(view, [...new Set([...(listed ?? []), ...selected])]);
  }, [list, summaries, whole, reachable, view, account]);

  return { envelopes, toActCount: summaries.toActCount, savedOnly: !reachable, pages };
}

/** For a person back at the top of a long list: drops its far pages and brings it up to date. */
export function trimAndRefreshInbox(view: InboxView): void {
  const queryKey = keyOf(view);
  const list = queryClient.getQueryData<InboxList>(queryKey);
  const isFar = isScrolledFar(list);
  if (isFar) {
    queryClient.setQueryData(queryKey, {
      pages: list.pages.slice(0, PAGES_KEPT_AT_TOP),
      pageParams: list.pageParams.slice(0, PAGES_KEPT_AT_TOP),
    });
  }
  dropUnlistedSummaries();
  if (isFar && isOutdated(list)) void queryClient.invalidateQueries({ queryKey, exact: true });
}

export function useSenders(teamId: string | undefined): UseQueryResult<Sender[]> {
  return useQuery({
    queryKey: queryKeys.senders(teamId),
    queryFn: async () => (await api('listSenders', { query: { teamId } })).items,
    // An earlier answer may be from before a change of role.
    gcTime: 0,
  });
}
