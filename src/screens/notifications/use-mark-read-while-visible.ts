import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { FeedPage } from '@core/schemas/event';
import { useMarkRead } from '@/api/feed';
import { useAppInView, useOnline } from '@/api/use-online';

/**
 * Marks the feed read while it is on screen, which clears the badge. Returns the events that were
 * unread during this visit, so that they still stand out until the person leaves.
 */
export function useMarkReadWhileVisible(feed: FeedPage | undefined): ReadonlySet<string> {
  const focused = useIsFocused();
  const inView = useAppInView();
  const online = useOnline();
  const { mutate: markRead } = useMarkRead();
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());

  const unseen = feed?.items.filter(event => event.unread && !fresh.has(event.id)) ?? [];
  if (focused && unseen.length > 0) setFresh(new Set([...fresh, ...unseen.map(({ id }) => id)]));
  if (!focused && fresh.size > 0) setFresh(new Set());

  useEffect(() => {
    if (focused && inView && online && feed?.unreadCount) markRead(feed);
  }, [focused, inView, online, feed, markRead]);

  return fresh;
}
