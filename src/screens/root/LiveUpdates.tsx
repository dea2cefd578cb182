import { useRouter } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import type { FeedEvent } from '@core/schemas/event';
import { applyChanges } from '@/api/changes';
import { applyEvents } from '@/api/feed';
import { useServerReachable } from '@/api/server-reachability';
import { useAppInView, useOnline } from '@/api/use-online';
import { useAccount } from '@/contexts/account';
import { NotificationChannelContext } from '@/contexts/notification-channel';
import { usePreferences } from '@/contexts/preferences';
import { notices } from '@/device/notices';
import { useAccountSync } from '@/features/account/use-account-sync';
import { eventText } from '@/lang/event-text';
import { routes } from '@/routes';

const MAX_NOTICES_AT_ONCE = 3;

/** While someone is signed in, keeps every open screen in step with the server. */
export function LiveUpdates(): null {
  const router = useRouter();
  const account = useAccount();
  const preferences = usePreferences();
  const channel = use(NotificationChannelContext);
  const online = useOnline();
  const reachable = useServerReachable();
  const inView = useAppInView();
  useAccountSync();

  const announce = useEffectEvent(async (events: FeedEvent[]) => {
    if (!preferences.notices || (await channel.permission()) !== 'granted') return;
    const news = events.filter(event => event.unread && event.actorId !== account.id);
    for (const event of news.slice(-MAX_NOTICES_AT_ONCE)) {
      const { id, envelopeId, envelopeTitle } = event;
      const body = eventText(event, account.id, preferences.locale);
      await notices.show({ id, envelopeId, title: envelopeTitle, body });
    }
  });

  // Subscribing anew when the person or the server comes back catches up at once, whatever became
  // of the last request.
  useEffect(() => {
    if (!online) return undefined;
    return channel.subscribe(delivery => {
      applyEvents(delivery);
      void applyChanges(delivery.page);
      if (delivery.kind === 'news') void announce(delivery.page.items);
    });
  }, [channel, online, reachable, inView]);

  useEffect(() => notices.onOpen(id => router.navigate(routes.envelope(id))), [router]);

  return null;
}
