import {
  queryOptions,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { FeedEvent, FeedPage } from '@core/schemas/event';
import { api } from './client';
import type { Delivery } from './notification-channel';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** The feed is held as one growing page: the channel adds to its end, and scrolling to its start. */
const feedQuery = queryOptions({
  queryKey: queryKeys.feed,
  staleTime: Infinity,
  async queryFn(): Promise<FeedPage> {
    const page = await api('listEvents', { query: {} });
    const known = queryClient.getQueryData<FeedPage>(queryKeys.feed);
    return known && Number(known.cursor) > Number(page.cursor) ? known : page;
  },
});

function joined(earlier: FeedEvent[], later: FeedEvent[]): FeedEvent[] {
  return [...new Map([...earlier, ...later].map(event => [event.id, event])).values()];
}

async function readAgain(queryKey: QueryKey): Promise<void> {
  // Invalidating leaves a first load running, and its answer may predate the event.
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

function refreshWhatChanged(events: FeedEvent[]): void {
  if (events.length > 0) void readAgain(queryKeys.inbox);
  for (const id of new Set(events.map(event => event.envelopeId))) {
    void readAgain(queryKeys.envelope(id));
  }
  for (const id of new Set(events.flatMap(event => event.documentId ?? []))) {
    void readAgain(queryKeys.comments(id));
  }
}

export function applyDelivery({ kind, page }: Delivery): void {
  const known = queryClient.getQueryData(feedQuery.queryKey);
  queryClient.setQueryData(
    feedQuery.queryKey,
    known && kind === 'news'
      ? { ...page, olderCursor: known.olderCursor, items: joined(known.items, page.items) }
      : page,
  );
  if (kind === 'news' || (known && known.cursor !== page.cursor)) refreshWhatChanged(page.items);
}

export function useFeed(): UseQueryResult<FeedPage> {
  return useQuery(feedQuery);
}

export function useUnreadCount(): number {
  return useQuery({ ...feedQuery, enabled: false, select: feed => feed.unreadCount }).data ?? 0;
}

/** Takes the feed's `olderCursor`. */
export function useOlderEvents(): UseMutationResult<FeedPage, Error, string> {
  return useMutation({
    mutationFn: before => api('listEvents', { query: { before } }),
    onSuccess({ items, olderCursor }, before) {
      queryClient.setQueryData(feedQuery.queryKey, feed =>
        feed?.olderCursor === before
          ? { ...feed, olderCursor, items: joined(items, feed.items) }
          : feed,
      );
    },
  });
}

/** Takes the feed as the person saw it. What has come since stays unread. */
export function useMarkRead(): UseMutationResult<undefined, Error, FeedPage> {
  return useMutation({
    mutationFn: ({ cursor }) => api('markEventsRead', { body: { cursor } }),
    onSuccess(_, seen) {
      queryClient.setQueryData(feedQuery.queryKey, feed => {
        if (!feed) return feed;
        const last = feed.items.findIndex(event => event.id === seen.items.at(-1)?.id);
        const items = feed.items.map((event, index) =>
          index <= last ? { ...event, unread: false } : event,
        );
        return { ...feed, items, unreadCount: items.filter(event => event.unread).length };
      });
    },
  });
}
