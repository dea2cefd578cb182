import type { INBOX_CALLS } from '@core/api/inbox-calls';
import { listEvents } from '@server/features/feed/list-events';
import { markEventsRead } from '@server/features/feed/mark-events-read';
import { listEnvelopes } from '@server/features/inbox/list-envelopes';
import type { Handlers } from '@server/http/handler';

export const INBOX_HANDLERS: Handlers<keyof typeof INBOX_CALLS> = {
  listEnvelopes,
  listEvents,
  markEventsRead,
};
