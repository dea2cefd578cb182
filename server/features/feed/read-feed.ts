import type { Caller } from '@core/rules/state';
import type { FeedEvent, FeedPage } from '@core/schemas/event';
import type { Database } from '@server/platform/database/database';
import { masked } from '@server/store/envelopes/people';
import type { FeedState } from '@server/store/feed-state';
import { sql, type RawBuilder } from 'kysely';

const PAGE_SIZE = 50;

/** A team's token reaches only the events of that team's envelopes. */
function isReachedBy({ onlyTeamId }: Caller): RawBuilder<boolean> {
  if (!onlyTeamId) return sql`true`;
  return sql`exists (select 1 from envelopes
    where envelopes.id = events.envelope_id and team_id = ${onlyTeamId})`;
}

async function countUnread(database: Database, caller: Caller): Promise<number> {
  const { count } = await database
    .selectFrom('feedEntries')
    .innerJoin('events', 'events.sequence', 'feedEntries.eventSequence')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('email', '=', caller.email)
    .where('unread', '=', 1)
    .where(isReachedBy(caller))
    .executeTakeFirstOrThrow();
  return count;
}

/** A page and one more, from either end of the range. */
async function readEntries(
  database: Database,
  caller: Caller,
  { after, upTo, order }: { after: number; upTo: number; order: 'asc' | 'desc' },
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
        .whereRef('participants.email', '=', 'events.actorEmail')
        .where(sql<boolean>`coalesce(participants.user_id, events.actor_id) = events.actor_id`);
      return [
        envelope.select('title').$asScalar().$notNull().as('envelopeTitle'),
        envelope.whereRef('ownerId', '=', 'events.actorId').select('senderName').as('senderName'),
        participant.select('name').as('listedName'),
      ];
    })
    .where('email', '=', caller.email)
    .where('position', '>', after)
    .where('position', '<=', upTo)
    .where(isReachedBy(caller))
    .orderBy('position', order)
    .limit(PAGE_SIZE + 1)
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

/** Each reader's positions count up from 1, with gaps where they have lost access. */
export async function readFeedPage(
  database: Database,
  caller: Caller,
  feed: FeedState,
  { since, before }: { since?: string; before?: string },
): Promise<Omit<FeedPage, 'changes' | 'changeCursor'>> {
  const upTo = Math.max(0, Math.min(feed.lastPosition, Number(before ?? Infinity) - 1));
  const after = Math.min(Number(since ?? 0), upTo);
  const order = since === undefined ? 'desc' : 'asc';
  const found = await readEntries(database, caller, { after, upTo, order });
  const [items, beyond] = [found.slice(0, PAGE_SIZE), found[PAGE_SIZE]];

  const start = beyond && order === 'desc' ? Number(beyond.cursor) : after;
  const end = beyond && order === 'asc' ? Number(beyond.cursor) - 1 : upTo;
  return {
    items: order === 'asc' ? items : items.reverse(),
    cursor: String(end),
    olderCursor: start > 0 ? String(start + 1) : null,
    unreadCount: caller.onlyTeamId ? await countUnread(database, caller) : feed.unreadCount,
  };
}
