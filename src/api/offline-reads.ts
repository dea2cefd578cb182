import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type SavedQuery = PersistedClient['clientState']['queries'][number];

export const KEPT_OFFLINE: unknown[] = ['capabilities', 'inbox', 'envelope', 'comments', 'feed'];

// Android cannot read back a stored value of more than 2 MB.
export const MAX_SAVED_BYTES = 1_900_000;
const SAVED_INBOX_PAGES = 2;

export function isKeptOffline({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  const [kind, , search] = queryKey;
  return state.data !== undefined && KEPT_OFFLINE.includes(kind) && !search;
}

function isWholeInbox({ queryKey }: SavedQuery): boolean {
  return queryKey[0] === 'inbox' && queryKey[1] === 'all';
}

export function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, SAVED_INBOX_PAGES),
    pageParams: pageParams.slice(0, SAVED_INBOX_PAGES),
  };
}

/** A read whose last refresh failed is saved as it last succeeded. */
function lastGoodRead({ state, ...query }: SavedQuery): SavedQuery {
  const data =
    query.queryKey[0] === 'inbox' ? firstPages(state.data as InfiniteData<unknown>) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the top of the Inbox, and then as many of the latest reads as fit. */
export function serializeReads(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = MAX_SAVED_BYTES;
  const queries = client.clientState.queries
    .map(lastGoodRead)
    .sort(
      (a, b) =>
        Number(isWholeInbox(b)) - Number(isWholeInbox(a)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter(query => {
      const bytes = encoder.encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
