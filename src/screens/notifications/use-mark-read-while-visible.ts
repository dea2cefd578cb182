import { useEffect, useState } from 'react';
import type { FeedEvent } from '@core/schemas/event';
import { useMarkRead } from '@/api/feed';
import { useServerReachable } from '@/api/server-reachability';
import { useAppInView } from '@/api/use-online';
import { useIsListShown } from '@/contexts/open-beside';

/**
 * Marks the listed events read while they are on screen. Older ones stay unread until the list
 * reaches them. Returns those that were unread during this visit, so that they still stand out.
 */
export function useMarkReadWhileVisible(listed: FeedEvent[]): ReadonlySet<string> {
  const shown = useIsListShown();
  const inView = useAppInView();
  const reachable = useServerReachable();
  const { mutate: markRead } = useMarkRead();
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());

  const unread = listed.filter(event => event.unread);
  const unseen = unread.filter(event => !fresh.has(event.id));
  if (shown && unseen.length > 0) setFresh(new Set([...fresh, ...unseen.map(({ id }) => id)]));
  if (!shown && fresh.size > 0) setFresh(new Set());

  const [from, cursor] = [unread[0]?.cursor, unread.at(-1)?.cursor];
  useEffect(() => {
    if (shown && inView && reachable && cursor) markRead({ from, cursor });
  }, [shown, inView, reachable, from, cursor, markRead]);

  return fresh;
}
