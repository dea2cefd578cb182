import { applyChanges, changeCursor } from '@/api/changes';
import { updateRequestContext } from '@/api/client';
import { listQuery, trimAndRefreshInbox } from '@/api/inbox';
import { listedIn } from '@/api/inbox-list';
import type { InboxView } from '@/api/inbox-view';
import { isKeptOffline, serializeReads } from '@/api/offline-reads';
import { queryClient } from '@/api/query-client';
import { heldSummaries } from '@/api/summaries';
import { dehydrate, hydrate, InfiniteQueryObserver } from '@tanstack/react-query';
import { setTimeout as pause } from 'node:timers/promises';
import { vi } from 'vitest';
import { clientOf } from './client';

const ADDRESS = 'https://firma.example.com';
const realFetch = fetch;

/**
 * The app's reads without its screens, over a network that holds each request and each reply until
 * `deliver` lets it through.
 */
export function startAppReads(place: { url: string }, token: string) {
  const inTransit: ((isLost: boolean) => unknown)[] = [];
  let view: InboxView = {};
  let list: InfiniteQueryObserver;
  let hide = () => {};
  let applying = 0;
  const requests: string[] = [];

  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', ADDRESS);
  vi.stubGlobal('fetch', (url: string, init) => {
    if (!String(url).startsWith(ADDRESS)) return realFetch(url, init);
    requests.push(new URL(url).pathname);
    return new Promise((resolve, reject) => {
      const lose = () => reject(new TypeError('Lost'));
      inTransit.push(async isLost => {
        if (isLost) return lose();
        const reply = await realFetch(url.replace(ADDRESS, place.url), init);
        const arrived = new Response(reply.status === 204 ? null : await reply.text(), reply);
        inTransit.push(isReplyLost => (isReplyLost ? lose() : resolve(arrived)));
      });
    });
  });
  updateRequestContext({ token });
  queryClient.clear();
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, retryDelay: 0 },
  });

  function show(next: InboxView) {
    hide();
    view = next;
    list = new InfiniteQueryObserver(queryClient, listQuery(view));
    hide = list.subscribe(() => {});
  }

  async function deliver(which: number, isLost = false) {
    await inTransit.splice(which % inTransit.length, 1)[0]?.(isLost);
    await pause(1);
  }

  /** One delivery of the live channel. Returns whether it had news. */
  async function hear() {
    const query = { changesSince: changeCursor() };
    const page = await clientOf(place, token).unchecked('listEvents', { query });
    applying++;
    void applyChanges(page).finally(() => applying--);
    return page.changeCursor !== query.changesSince;
  }

  async function drain() {
    do await deliver(0);
    while (inTransit.length + applying + queryClient.isFetching() > 0);
  }

  const app = {
    show,
    deliver,
    hear,
    view: () => view,
    rows: () => listedIn(view, list.getCurrentResult().data, heldSummaries()),
    list: () => list.getCurrentResult(),
    toActCount: () => heldSummaries().toActCount,
    /** The paths that were asked for since the last call. */
    takeRequests: () => requests.splice(0),
    scroll() {
      const { hasNextPage, isFetching } = list.getCurrentResult();
      if (hasNextPage && !isFetching) void list.fetchNextPage();
    },
    scrollToTop: () => trimAndRefreshInbox(view),
    /** Until nothing is on its way, and the server has no more news. */
    async rest() {
      await drain();
      for (let hasNews = true; hasNews; await drain()) hasNews = await hear();
    },
    /** What is on its way is lost, and what was saved is all that is left. */
    async restart() {
      const clientState = dehydrate(queryClient, { shouldDehydrateQuery: isKeptOffline });
      const saved = serializeReads({ timestamp: 0, buster: '', clientState });
      await app.stop();
      hydrate(queryClient, JSON.parse(saved).clientState);
      show(view);
    },
    async stop() {
      hide();
      do await deliver(0, true);
      while (inTransit.length + applying + queryClient.isFetching() > 0);
      queryClient.clear();
    },
  };
  show(view);
  return app;
}
