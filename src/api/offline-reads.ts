import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { EnvelopeSummary } from '@core/schemas/summary';
import {
  listedIn,
  NO_SUMMARIES,
  savedList,
  type HeldSummaries,
  type InboxList,
} from './inbox-list';
import { placeIn, viewOf } from './inbox-view';

export type SavedQuery = PersistedClient['clientState']['queries'][number];

export interface SavedReads extends PersistedClient {
  /** Missing in what version 1.0.0 saved. */
  format?: number;
}

export const SAVED_READS_FORMAT = 3;

const SAVED_FIRST = ['change-cursor', 'teams'];
const SAVED_LATEST_FIRST = ['envelope', 'comments', 'feed', 'capabilities'];
export const KEPT_OFFLINE: unknown[] = [
  'summaries',
  'inbox',
  ...SAVED_FIRST,
  ...SAVED_LATEST_FIRST,
];

// Android cannot read back a stored value of more than 2 MB.
export const MAX_SAVED_BYTES = 1_900_000;
const MAX_SUMMARY_BYTES = MAX_SAVED_BYTES / 2;
const SAVED_ROWS_A_LIST = 50;

export function isKeptOffline({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  const [kind, id, narrowing] = queryKey;
  // Of teams, only the list that the Inbox's switch needs.
  if (kind === 'teams' && id) return false;
  return state.data !== undefined && KEPT_OFFLINE.includes(kind) && !narrowing;
}

const bytesOf = (value: unknown): number => new TextEncoder().encode(JSON.stringify(value)).length;

/** A read whose last refresh failed is saved as it last succeeded. */
function lastGoodRead(query: SavedQuery, data = query.state.data): SavedQuery {
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

const latestFirst = (a: SavedQuery, b: SavedQuery): number =>
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** The top of each list that fits, the whole Inbox first. A list is never saved without its rows. */
function topsOf(lists: SavedQuery[], held: HeldSummaries): [SavedQuery[], HeldSummaries] {
  const byId: Record<string, EnvelopeSummary> = {};
  let room = MAX_SUMMARY_BYTES;
  const isUnfiltered = ({ queryKey }: SavedQuery): number => Number(queryKey[1] === 'all');
  const tops = lists
    .sort((a, b) => isUnfiltered(b) - isUnfiltered(a) || latestFirst(a, b))
    .flatMap(query => {
      const [view, list] = [viewOf(query.queryKey), query.state.data as InboxList];
      const listed = listedIn(view, list, held);
      const top = listed.slice(0, SAVED_ROWS_A_LIST);
      const bytes = bytesOf(top.filter(({ id }) => !byId[id]));
      if (bytes > room) return [];
      room -= bytes;
      for (const summary of top) byId[summary.id] = summary;
      const last = listed.length > top.length && top.at(-1);
      const end = last ? placeIn(view, last) : (list.pages.at(-1)?.nextCursor ?? null);
      return lastGoodRead(query, savedList(end));
    });
  // The cursor that is saved has passed the signals that raised these.
  const doubts = Object.keys(held.doubts).flatMap(id =>
    byId[id] ? [[id, { since: 0 }] as const] : [],
  );
  return [tops, { byId, doubts: Object.fromEntries(doubts), toActCount: held.toActCount }];
}

/** First the Inbox, then what was opened, latest first, then any other whole copy of a saved row. */
function worthSaving(queries: SavedQuery[]): SavedQuery[] {
  const ofKind = (...kinds: unknown[]): SavedQuery[] =>
    queries.filter(({ queryKey }) => kinds.includes(queryKey[0])).sort(latestFirst);
  const [summaries] = ofKind('summaries');
  const held = (summaries?.state.data ?? NO_SUMMARIES) as HeldSummaries;
  const [lists, rows] = topsOf(ofKind('inbox'), held);
  const isUnopened = ({ queryKey, meta }: SavedQuery): boolean =>
    queryKey[0] === 'envelope' && !meta?.opened;
  const others = [
    ...ofKind(...SAVED_FIRST),
    ...ofKind(...SAVED_LATEST_FIRST).filter(query => !isUnopened(query)),
    ...queries.filter(query => isUnopened(query) && rows.byId[query.queryKey[1] as string]),
  ];
  const inbox = summaries ? [lastGoodRead(summaries, rows), ...lists] : [];
  return [...inbox, ...others.map(query => lastGoodRead(query))];
}

/** Keeps as many reads as fit. */
export function serializeReads(client: PersistedClient): string {
  let room = MAX_SAVED_BYTES;
  const queries = worthSaving(client.clientState.queries).filter(query => {
    const bytes = bytesOf(query);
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
