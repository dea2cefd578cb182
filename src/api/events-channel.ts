import { pathOf } from '@core/api/call';
import { throwIfRefused } from '@core/api/client';
import type { FeedPage } from '@core/schemas/event';
import { notices } from '@/device/notices';
import { changeCursor } from './changes';
import { authorizedFetch } from './client';
import type { NotificationChannel } from './notification-channel';

const ANSWER_SECONDS = 15;
const MAX_BACKOFF_SECONDS = 30;

interface Pace {
  /** How long the server may hold a request that has no news. */
  waitSeconds: number;
  /** The gap between an answer and the next request. */
  pauseSeconds: number;
}

async function readEvents(
  since: string | undefined,
  wait: number,
  stop: AbortSignal,
): Promise<FeedPage> {
  const query = { since, changesSince: changeCursor(), wait: since && wait ? wait : undefined };
  const signal = AbortSignal.any([stop, AbortSignal.timeout((wait + ANSWER_SECONDS) * 1000)]);
  const response = await authorizedFetch(pathOf('listEvents', { query }), { signal });
  await throwIfRefused(response);
  return (await response.json()) as FeedPage;
}

/** A channel over the server's own `GET /events`. After a failure it resumes where it was. */
export function createEventsChannel(pace: () => Pace): NotificationChannel {
  return {
    permission: notices.permission,
    subscribe(handler) {
      const stop = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      let since: string | undefined;
      let failures = 0;

      async function poll(): Promise<void> {
        const { waitSeconds, pauseSeconds } = pace();
        const page = await readEvents(since, waitSeconds, stop.signal).catch(() => null);
        if (stop.signal.aborted) return;

        failures = page ? 0 : failures + 1;
        const backoffSeconds = Math.min(2 ** failures - 1, MAX_BACKOFF_SECONDS);
        timer = setTimeout(poll, Math.max(pauseSeconds, backoffSeconds) * 1000);
        if (!page) return;

        const kind = since === undefined ? 'latest' : 'news';
        // A server restored from a backup has lost events that were delivered, so start over.
        since = Number(page.cursor) < Number(since) ? undefined : page.cursor;
        handler({ kind, page });
      }

      void poll();
      return () => {
        stop.abort();
        clearTimeout(timer);
      };
    },
  };
}
