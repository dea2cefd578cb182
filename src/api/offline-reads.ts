import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { firstPages, idsIn, type InboxList } from './inbox-list';

export type SavedQuery = PersistedClient['clientState']['queries'][number];

export interface SavedReads extends PersistedClient {
  /** Missing in what version 1.0.0 saved. */
  format?: number;
}

export const SAVED_READS_FORMAT = 2;

export const KEPT_OFFLINE: unknown[] = [
  'capabilities',
  'change-cursor',
  'inbox',
  'envelope',
  'comments',
  'feed',
  'teams',
];

// Android cannot read back a stored value of more than 2 MB.
export const MAX_SAVED_BYTES = 1_900_000;

export function isKeptOffline({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  const [kind, id, narrowing] = queryKey;
  // Of teams, only the list that the Inbox's switch needs.
  if (kind === 'teams' && id) return false;
  const isWhole = !narrowing && queryKey.at(-1) !== 'top';
  return state.data !== undefined && KEPT_OFFLINE.includes(kind) && isWhole;
}

function isInboxList({ queryKey }: SavedQuery): boolean {
  return queryKey[0] === 'inbox';
}

/** A read whose last refresh failed is saved as it last succeeded. */
function lastGoodRead(query: SavedQuery): SavedQuery {
  const { state } = query;
  const data = isInboxList(query) ? firstPages(state.data as InboxList) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/**
 * First the top of the Inbox, then what was opened, latest first, then the rows under other
 * filters. Rows that were only scrolled past are left out.
 */
function worthSaving(queries: SavedQuery[]): SavedQuery[] {
  const idsOf = (lists: SavedQuery[]): Set<unknown> =>
    new Set(lists.flatMap(list => idsIn(list.state.data as InboxList)));
  const lists = queries.filter(isInboxList);
  const inWholeInbox = idsOf(lists.filter(list => list.queryKey[1] === 'all'));
  const inAnyList = idsOf(lists);

  function rankOf({ queryKey: [kind, id], meta }: SavedQuery): number {
    if (kind === 'inbox' || kind === 'change-cursor' || kind === 'teams') return 4;
    if (inWholeInbox.has(id)) return 3;
    if (kind !== 'envelope' || meta?.opened) return 2;
    return inAnyList.has(id) ? 1 : 0;
  }

  return queries
    .filter(query => rankOf(query) > 0)
    .sort((a, b) => rankOf(b) - rankOf(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
}

/** Keeps as many reads as fit. */
export function serializeReads(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = MAX_SAVED_BYTES;
  const queries = worthSaving(client.clientState.queries.map(lastGoodRead)).filter(query => {
    const bytes = encoder.encode(JSON.stringify(query)).length;
    if (bytes > room) return false;
    room -= bytes;
    return true;
  });
  const clientState = { mutations: [], queries };
  return JSON.stringify({
    ...client,
    format: SAVED_READS_FORMAT,
    clientState,
  } satisfies SavedReads);
}
