import type { FeedPage } from '@core/schemas/event';
import type { NoticePermission } from '@/device/notices';

/**
 * A subscription starts with the `latest` events, and then brings `news`, which may be none. Either
 * names what has changed since the delivery before.
 */
export interface Delivery {
  kind: 'latest' | 'news';
  page: FeedPage;
}

export interface NotificationChannel {
  /** Delivers until the returned function is called. */
  subscribe: (handler: (delivery: Delivery) => void) => () => void;
  /** Whether the device may show notices. Events are delivered whatever it says. */
  permission: () => Promise<NoticePermission>;
}
