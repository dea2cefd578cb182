import type { FeedEvent, FeedPage } from '@core/schemas/event';
import type { Database } from '@server/platform/database/database';
import type { FeedRow } from '@server/schema/activity-rows';
import { masked } from '@server/store/envelopes/people';

const PAGE_SIZE = 50;

export type FeedState = Omit<FeedRow, 'readPosition'>;

export async function readFeedState(database: Database, email: string): Promise<FeedState> {
  const state = await database
    .selectFrom('feeds')
    .select(['email', 'lastPosition', 'unreadCount', 'lastChange'])
    .where('email', '=', email)
    .executeTakeFirst();
  return state ?? { email, lastPosition: 0, unreadCount: 0, lastChange: 0 };
}

async function readEntries(
  database: Database,
  email: string,
  after: number,
  upTo: number,
): Promise<FeedEvent[]> {
  if (upTo <= after) return [];
  const rows = await database
    .selectFrom('feedEntries')
    .innerJoin('events', 'events.sequence', 'feedEntries.eventSequence')
    .select(['position', 'yourTurn', 'unread'])
    .select(['id', 'envelopeId', 'type', 'actorId', 'actorEmail', 'details', 'createdAt'])
    .select(['actorName', 'bySenderSide'])
    .select(row => {
      const envelope = row
        .selectFrom('envelopes')
        .whereRef('envelopes.id', '=', 'events.envelopeId');
      const participant = row
        .selectFrom('participants')
        .whereRef('participants.envelopeId', '=', 'events.envelopeId')
        .whereRef('participants.email', '=', 'events.actorEmail');
      return [
        envelope.select('title').$asScalar().$notNull().as('envelopeTitle'),
        envelope.whereRef('ownerId', '=', 'events.actorId').select('senderName').as('senderName'),
        participant.select('name').as('listedName'),
      ];
    })
    .where('email', '=', email)
    .where('position', '>', after)
    .where('position', '<=', upTo)
    .orderBy('position')
    .execute();

  return rows.map(row => {
    const details = JSON.parse(row.details) as Record<string, string>;
    const { subject, reason, documentId, document, page } = details;
    const unlisted = row.bySenderSide ? row.actorName : row.actorEmail && masked(row.actorEmail);
    return {
      id: row.id,
      cursor: String(row.position),
      envelopeId: row.envelopeId,
      envelopeTitle: row.envelopeTitle,
      type: row.type,
      actorId: row.actorId,
      // What `nameIn` would answer, without loading up to fifty envelopes.
      actorName: row.senderName ?? row.listedName ?? unlisted,
      subjectName: subject ?? null,
      reason: reason ?? null,
      documentId: documentId ?? null,
      documentName: document ?? null,
      page: page ? Number(page) : null,
      yourTurn: Boolean(row.yourTurn),
      unread: Boolean(row.unread),
      createdAt: row.createdAt,
    };
  });
}

/** Each reader's positions count up from 1, so a page is a range of them. */
export async function readFeedPage(
  database: Database,
  { email, lastPosition, unreadCount }: FeedState,
  { since, before }: { since?: string; before?: string },
): Promise<Omit<FeedPage, 'changes' | 'changeCursor'>> {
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
