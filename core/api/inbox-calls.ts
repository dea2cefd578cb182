import {
  Contact,
  ContactsQuery,
  InboxPage,
  InboxQuery,
  Sender,
  SendersQuery,
} from '../schemas/inbox';
import { FeedPage, FeedQuery, FeedReadMark } from '../schemas/event';
import { ChosenSummaries, ChosenSummariesQuery, SummaryPage } from '../schemas/summary';
import { listOf, type Call } from './call-shape';

export const INBOX_CALLS = {
  listEnvelopes: { route: 'GET /envelopes', query: InboxQuery, reply: InboxPage },
  listSummaries: { route: 'GET /envelopes/summaries', query: InboxQuery, reply: SummaryPage },
  getSummaries: {
    route: 'GET /envelopes/summaries/by-id',
    query: ChosenSummariesQuery,
    reply: ChosenSummaries,
  },
  listSenders: { route: 'GET /senders', query: SendersQuery, reply: listOf(Sender) },
  listContacts: { route: 'GET /contacts', query: ContactsQuery, reply: listOf(Contact) },
  listEvents: { route: 'GET /events', query: FeedQuery, reply: FeedPage },
  markEventsRead: { route: 'POST /events/read', access: 'session', body: FeedReadMark },
} as const satisfies Record<string, Call>;
