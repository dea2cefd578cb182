import type { FeedPage } from '@core/schemas/event';
import type { Database } from '@server/platform/database/database';

const PAGE_SIZE = 50;

export interface FeedState {
  lastPosition: number;
  unreadCount: number;
}

export async function readFeedState(database: Database, email: string): Promise<FeedState> {
  const state = await database
    .selectFrom('feeds')
    .select(['lastPosition', 'unreadCount'])
    .where('email', '=', email)
    .executeTakeFirst();
  return state ?? { lastPosition: 0, unreadCount: 0 };
}

async function readEntries(
  database: Database,
  email: string,
  after: number,
  upTo: number,
): Promise<FeedPage['items']> {
  if (upTo <= after) return [];
  const rows = await database
    .selectFrom('feedEntries')
    .innerJoin('events', 'events.sequence', 'feedEntries.eventSequence')
    .select([
      'id',
      'envelopeId',
      'type',
      'actorId',
      'actorName',
      'details',
      'createdAt',
      'yourTurn',
      'unread',
    ])
    .select(row =>
      row
        .selectFrom('envelopes')
        .select('title')
        .whereRef('envelopes.id', '=', 'events.envelopeId')
        .$asScalar()
        .$notNull()
        .as('envelopeTitle'),
    )
    .where('email', '=', email)
    .where('position', '>', after)
    .where('position', '<=', upTo)
    .orderBy('position')
    .execute();
  return rows.map(({ details, ...event }) => {
    const { subject, reason, documentId, page } = JSON.parse(details) as Record<string, string>;
    return {
      ...event,
      subjectName: subject ?? null,
      reason: reason ?? null,
      documentId: documentId ?? null,
      page: page ? Number(page) : null,
      yourTurn: Boolean(event.yourTurn),
      unread: Boolean(event.unread),
    };
  });
}

/** Each reader's positions count up from 1, so a page is a range of them. */
export async function readFeedPage(
  database: Database,
  email: string,
  { lastPosition, unreadCount }: FeedState,
  { since, before }: { since?: string; before?: string },
): Promise<FeedPage> {
  const end = Math.max(0, Math.min(lastPosition, Number(before ?? Infinity) - 1));
  const after = since === undefined ? Math.max(0, end - PAGE_SIZE) : Math.min(Number(since), end);
  const upTo = Math.min(end, after + PAGE_SIZE);
  return {
    items: await readEntries(database, email, after, upTo),
    cursor: String(upTo),
    olderCursor: after > 0 ? String(after + 1) : null,
    unreadCount,
  };
}
