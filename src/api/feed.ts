import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { FeedEvent, FeedPage } from '@core/schemas/event';
import { api } from './client';
import type { Delivery } from './notification-channel';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { useWriter } from './writes';

function heldFeed(): FeedPage | undefined {
  return queryClient.getQueryData(queryKeys.feed);
}

function editFeed(edit: (feed: FeedPage) => Partial<FeedPage>): void {
  queryClient.setQueryData<FeedPage>(queryKeys.feed, feed => feed && { ...feed, ...edit(feed) });
}

/** Replies can cross, and every change to the feed moves `changeCursor`. */
function latestOf(held: FeedPage | undefined, page: FeedPage): FeedPage {
  return held && Number(held.changeCursor) > Number(page.changeCursor) ? held : page;
}

/** The feed is held as one growing page: the channel adds to its end, and scrolling to its start. */
const feedQuery = queryOptions({
  queryKey: queryKeys.feed,
  staleTime: Infinity,
  async queryFn(): Promise<FeedPage> {
    const page = await api('listEvents');
    return latestOf(heldFeed(), page);
  },
});

/** What any page tells of the events that are held: how many are unread, and which are read. */
function takeReadMarks(page: FeedPage): void {
  const read = new Set(page.items.filter(event => !event.unread).map(({ id }) => id));
  editFeed(feed => {
    const { unreadCount, changeCursor } = latestOf(feed, page);
    const items = feed.items.map(event =>
      event.unread && (unreadCount === 0 || read.has(event.id))
        ? { ...event, unread: false }
        : event,
    );
    return { unreadCount, changeCursor, items };
  });
}

function joined(earlier: FeedEvent[], later: FeedEvent[]): FeedEvent[] {
  return [...new Map([...earlier, ...later].map(event => [event.id, event])).values()];
}

export function applyEvents({ kind, page }: Delivery): void {
  if (kind === 'latest' || !heldFeed()) queryClient.setQueryData(queryKeys.feed, page);
  else if (page.items.length + page.changes.length > 0) {
    editFeed(feed => ({ cursor: page.cursor, items: joined(feed.items, page.items) }));
    // The count waits for refreshReadMarks, so that it never disagrees with the rows.
    const wasMarked = page.changes.some(({ subject }) => subject === 'feed');
    if (!wasMarked || !heldFeed()?.items.some(event => event.unread)) takeReadMarks(page);
  }
}

/** The server has taken them from the feed of someone who can no longer open the envelope. */
export function forgetEventsOf(envelopeId: string): void {
  editFeed(feed => ({ items: feed.items.filter(event => event.envelopeId !== envelopeId) }));
}

/** Starts again from the latest page, as the server may have withdrawn any number of events. */
export async function reloadFeed(): Promise<void> {
  const { items, cursor, olderCursor } = await api('listEvents');
  editFeed(feed => {
    const arrivedSince = feed.items.filter(event => Number(event.cursor) > Number(cursor));
    return { olderCursor, items: joined(items, arrivedSince) };
  });
}

/** Reads again each page that holds an event which is shown as unread. */
export async function refreshReadMarks(): Promise<void> {
  let checkedUpTo = 0;
  for (;;) {
    const next = heldFeed()?.items.find(
      event => event.unread && Number(event.cursor) > checkedUpTo,
    );
    if (!next) return;
    const page = await api('listEvents', { query: { since: String(Number(next.cursor) - 1) } });
    takeReadMarks(page);
    checkedUpTo = Math.max(Number(page.cursor), Number(next.cursor));
  }
}

export function useFeed(): UseQueryResult<FeedPage> {
  return useQuery(feedQuery);
}

const STARTED_AT = Date.now();

/** Whether it is still the copy that an earlier run saved, which the server's may push aside. */
export function isSavedCopy(feed: UseQueryResult<FeedPage>): boolean {
  return feed.dataUpdatedAt < STARTED_AT;
}

export function useUnreadCount(): number {
  return useQuery({ ...feedQuery, enabled: false, select: feed => feed.unreadCount }).data ?? 0;
}

/** Takes the feed's `olderCursor`. */
export function useOlderEvents(): UseMutationResult<FeedPage, Error, string> {
  return useMutation({
    mutationFn: before => api('listEvents', { query: { before } }),
    onSuccess({ items, olderCursor }, before) {
      editFeed(feed =>
        feed.olderCursor === before ? { olderCursor, items: joined(items, feed.items) } : {},
      );
    },
  });
}

interface EventRange {
  /** Without it, from the first event. */
  from?: string;
  cursor: string;
}

export function useMarkRead(): UseMutationResult<undefined, Error, EventRange> {
  const write = useWriter();
  return useMutation({
    async mutationFn(body) {
      await write('markEventsRead', { body });
      takeReadMarks(await api('listEvents'));
      await refreshReadMarks();
      return undefined;
    },
  });
}
