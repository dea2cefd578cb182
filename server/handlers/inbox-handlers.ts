import type { INBOX_CALLS } from '@core/api/inbox-calls';
import { listEvents } from '@server/features/feed/list-events';
import { markEventsRead } from '@server/features/feed/mark-events-read';
import { listContacts } from '@server/features/inbox/list-contacts';
import { getSummaries, listEnvelopes, listSummaries } from '@server/features/inbox/list-envelopes';
import { listSenders } from '@server/features/inbox/list-senders';
import type { Handlers } from '@server/http/handler';

export const INBOX_HANDLERS: Handlers<keyof typeof INBOX_CALLS> = {
  listEnvelopes,
  listSummaries,
  getSummaries,
  listSenders,
  listContacts,
  listEvents,
  markEventsRead,
};
