import type { FeedEvent } from '@core/schemas/event';
import type { Delivery, NotificationChannel } from '@/api/notification-channel';
import type { NoticePermission } from '@/device/notices';

// Past the real server's count, so that a scripted page is always the later news.
const SCRIPTED_CHANGES = 1000;

let made = 0;

export function feedEvent(fields: Partial<FeedEvent> = {}): FeedEvent {
  return {
    id: `event-${++made}`,
    cursor: String(made),
    envelopeId: '00000000-0000-4000-8000-000000000001',
    envelopeTitle: 'Office lease',
    type: 'signed',
    actorId: 'actor',
    actorName: 'Xochilt Casas Chavez',
    subjectName: null,
    reason: null,
    documentId: null,
    documentName: null,
    page: null,
    yourTurn: false,
    unread: true,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** A channel that delivers what a test tells it to, when it is told. */
export function scriptedChannel(permission: NoticePermission) {
  const handlers = new Set<(delivery: Delivery) => void>();
  const history: FeedEvent[] = [];

  const pageOf = (items: FeedEvent[]) => ({
    items,
    cursor: String(history.length),
    olderCursor: null,
    unreadCount: history.filter(event => event.unread).length,
    changes: [],
    changeCursor: String(SCRIPTED_CHANGES + history.length),
  });

  const channel: NotificationChannel = {
    permission: async () => permission,
    subscribe(handler) {
      handlers.add(handler);
      handler({ kind: 'latest', page: pageOf([...history]) });
      return () => void handlers.delete(handler);
    },
  };

  function emit(...events: FeedEvent[]) {
    history.push(...events);
    handlers.forEach(handler => handler({ kind: 'news', page: pageOf(events) }));
  }

  return { ...channel, emit };
}
