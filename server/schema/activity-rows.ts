import type { InboxFilter } from '@core/schemas/envelope';
import type { ChangeSubject, EventType } from '@core/schemas/event';
import type { Flag } from '@server/platform/database/platform-tables';
import type { Generated } from 'kysely';

export interface CommentRow {
  id: string;
  documentId: string;
  authorId: string;
  authorName: string;
  bySenderSide: Flag | null;
  page: number;
  body: string;
  createdAt: string;
  deletedAt: string | null;
}

/** A line of the audit trail. */
export interface EventRow {
  id: string;
  envelopeId: string;
  type: EventType;
  actorId: string | null;
  actorName: string | null;
  actorEmail: string | null;
  /** The actor stays named after leaving the team. */
  bySenderSide: Flag | null;
  /** A JSON object of strings. */
  details: string;
  createdAt: string;
}

/** One for each envelope that an address sees, so that an Inbox reads only its own. */
export interface InboxEntryRow {
  envelopeId: string;
  /** Or a team's own list: see `teamInbox`. */
  email: string;
  teamId: string | null;
  folder: InboxFilter;
  /** The rest are the envelope's own, the same in each of its entries. */
  updatedAt: string;
  senderId: string;
  sentAt: string | null;
  externalId: string | null;
  bulkSendId: string | null;
  /** The envelope's search text, where it is short enough to be indexed. */
  shortSearchText: string | null;
}

/** PostgreSQL refuses an index entry of more than about 2,700 bytes. */
const MAX_INDEXED_BYTES = 2000;

export function shortSearchTextOf(searchText: string): string | null {
  return Buffer.byteLength(searchText) <= MAX_INDEXED_BYTES ? searchText : null;
}

/** One address's counters. Its row is the lock that puts that address's news in order. */
export interface FeedRow {
  email: string;
  lastPosition: number;
  /** Every entry up to here has been read. */
  readPosition: number;
  unreadCount: number;
  lastChange: number;
}

export interface FeedEntryRow {
  email: string;
  position: number;
  eventSequence: number;
  yourTurn: Flag;
  unread: Flag;
}

/** The last change to one thing that an address can see. */
export interface ChangeSignalRow {
  email: string;
  subject: ChangeSubject;
  /** Empty unless the subject is an envelope. */
  envelopeId: string;
  revision: number | null;
  position: number;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    comments: CommentRow & { sequence: Generated<number> };
    events: EventRow & { sequence: Generated<number> };
    inboxEntries: InboxEntryRow;
    feeds: FeedRow;
    feedEntries: FeedEntryRow;
    changeSignals: ChangeSignalRow;
  }
}
