import { LacreError } from '@core/errors';
import { may } from '@core/rules/permissions';
import type { Caller } from '@core/rules/state';
import { rolesThatMay } from '@core/rules/team-roles';
import { cursorOf, sortedBy, type EnvelopeQuery, type InboxQuery } from '@core/schemas/inbox';
import type { Database } from '@server/platform/database/database';
import { sql, type RawBuilder } from 'kysely';
import { mentions } from '../search';
import { readInboxScope, type Entries, type InboxScope } from './inbox-scope';
import { loadEnvelopes, type StoredEnvelope } from './stored-envelope';

const LOADED_AT_ONCE = 25;

const SEARCH_TEXT = sql`coalesce(short_search_text,
  (select search_text from envelopes where id = envelope_id))`;

export interface Found {
  id: string;
  /** Asks for those that come after it. */
  cursor: string;
}

/** No envelope is in two of these. */
function listsOf({ own, overseen }: InboxScope, caller: Caller, query: EnvelopeQuery): Entries[] {
  const { filter } = query;
  if (!filter) {
    const drafts = sortedBy(query) === 'sentAt' ? [] : [own.where('folder', '=', 'drafts')];
    return overseen ? [overseen, ...drafts] : [own];
  }
  // A team's token takes part in nothing.
  if (filter === 'to_act' && caller.onlyTeamId) return [];
  if (!overseen || filter === 'to_act' || filter === 'drafts') {
    return [own.where('folder', '=', filter)];
  }
  const folder = overseen.where('folder', '=', filter);
  if (filter !== 'waiting' || caller.onlyTeamId) return [folder];
  // The team's list does not know whose turn it is. Each row asks, as the caller's may be many.
  // Only a participant has a turn, and the summaries need those pages of their index anyway.
  const ownFolder = sql`(select (select own.folder from inbox_entries as own
      where own.envelope_id = participants.envelope_id and own.email = participants.email)
    from participants
    where participants.envelope_id = inbox_entries.envelope_id
      and participants.email = ${caller.email})`;
  return [folder.where(ownFolder, 'is distinct from', 'to_act')];
}

function isOnSenderSide({ id, email }: Caller): RawBuilder<boolean> {
  return sql`(team_id in (select team_id from members
      where email = ${email} and user_id = ${id} and role in (${sql.join(rolesThatMay('oversee'))}))
    or (select assignee_id from envelopes where id = envelope_id) = ${id})`;
}

function isAfter(cursor: string, column: string): RawBuilder<boolean> {
  const [, time, id] = /^([\d:.TZ-]{24})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw new LacreError('invalid_request', { field: 'cursor' });
  return sql`(${sql.ref(column)}, envelope_id) < (${time}, ${id})`;
}

function conditionsOf(query: InboxQuery, caller: Caller): RawBuilder<boolean>[] {
  const { from, to, senderId, externalId, bulkSendId, cursor } = query;
  const conditions = mentions(SEARCH_TEXT, query.q);
  if (from) conditions.push(sql`sent_at >= ${from}`);
  // Of two upper bounds, SQLite may seek to the looser one and read on from there.
  if (to && !(cursor && cursor < to)) conditions.push(sql`sent_at <= ${to}`);
  if (cursor) conditions.push(isAfter(cursor, sortedBy(query)));
  if (senderId) conditions.push(sql`sender_id = ${senderId}`);
  if (externalId) conditions.push(sql`external_id = ${externalId}`);
  if (bulkSendId) conditions.push(sql`bulk_send_id = ${bulkSendId}`);
  // A participant is shown neither, and so must not be able to test a guess.
  if (externalId || bulkSendId) conditions.push(isOnSenderSide(caller));
  return conditions;
}

async function readEntries(
  database: Database,
  entries: Entries,
  query: EnvelopeQuery,
  limit?: number,
): Promise<{ id: string; time: string | null }[]> {
  const column = sortedBy(query);
  if (query.ids?.length === 0) return [];
  if (query.ids) {
    // Asked the other way round, SQLite reads the whole list to find them.
    return database
      .selectFrom('envelopes as chosen')
      .select(['id', `${column} as time`])
      .where('id', 'in', query.ids)
      .where(
        'id',
        '=',
        entries.select('envelopeId').where('envelopeId', '=', sql.ref<string>('chosen.id')),
      )
      .execute();
  }
  const sorted = entries
    .select(['envelopeId as id', `${column} as time`])
    .orderBy(column, 'desc')
    .orderBy('envelopeId', 'desc');
  return (limit ? sorted.limit(sql.lit(limit)) : sorted).execute();
}

/**
 * What a caller's query selects, latest first. Without a limit it is all of it at one moment, so
 * that an envelope which changes during a long export is neither skipped nor repeated.
 */
export async function findEnvelopes(
  database: Database,
  caller: Caller,
  query: InboxQuery,
  limit?: number,
): Promise<Found[]> {
  const scope = await readInboxScope(database, caller, query.teamId);
  const conditions = conditionsOf(query, caller);
  const cursors = new Map<string, string>();
  for (const list of listsOf(scope, caller, query)) {
    const matching = list.where(row => row.and(conditions));
    const rows = await readEntries(database, matching, query, limit);
    for (const { id, time } of rows) cursors.set(id, cursorOf(time, id));
  }
  return Array.from(cursors, ([id, cursor]) => ({ id, cursor }))
    .sort((a, b) => (a.cursor < b.cursor ? 1 : -1))
    .slice(0, limit);
}

export async function findEnvelopeIds(
  database: Database,
  caller: Caller,
  query: EnvelopeQuery,
): Promise<string[]> {
  return (await findEnvelopes(database, caller, query)).map(({ id }) => id);
}

/** A correction or a removal may have ended the caller's access since these were found. */
export async function loadReadable(
  database: Database,
  caller: Caller,
  ids: string[],
): Promise<StoredEnvelope[]> {
  return (await loadEnvelopes(database, ids)).filter(envelope => may('read', envelope, caller));
}

/** The same for any number of ids, a few at a time. */
export async function* readablePages(
  database: Database,
  caller: Caller,
  ids: string[],
): AsyncGenerator<StoredEnvelope[]> {
  for (let first = 0; first < ids.length; first += LOADED_AT_ONCE) {
    yield loadReadable(database, caller, ids.slice(first, first + LOADED_AT_ONCE));
  }
}
