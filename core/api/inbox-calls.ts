import { InboxPage, InboxQuery } from '../schemas/inbox';
import { FeedPage, FeedQuery, FeedReadMark } from '../schemas/event';
import type { Call } from './call-shape';

export const INBOX_CALLS = {
  listEnvelopes: { route: 'GET /envelopes', query: InboxQuery, reply: InboxPage },
  listEvents: { route: 'GET /events', query: FeedQuery, reply: FeedPage },
  markEventsRead: { route: 'POST /events/read', access: 'session', body: FeedReadMark },
} as const satisfies Record<string, Call>;
