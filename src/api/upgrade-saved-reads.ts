import { hashKey } from '@tanstack/react-query';
import { correctableFields } from '@core/rules/corrections';
import { may } from '@core/rules/permissions';
import { isCreator, type Caller } from '@core/rules/state';
import { summarize } from '@core/rules/summary';
import { PERMISSIONS, type Envelope } from '@core/schemas/envelope';
import type { FeedPage } from '@core/schemas/event';
import type { InboxPage } from '@core/schemas/inbox';
import { savedList, type HeldSummaries } from './inbox-list';
import { viewOf } from './inbox-view';
import { SAVED_READS_FORMAT, type SavedQuery, type SavedReads } from './offline-reads';
import { queryKeys } from './query-keys';

function holding(query: SavedQuery, data: unknown, queryKey = query.queryKey): SavedQuery {
  const { dehydratedAt, state } = query;
  return { dehydratedAt, queryKey, queryHash: hashKey(queryKey), state: { ...state, data } };
}

// Version 1.0.0 saved whole envelopes in the Inbox's lists, and replies had fewer fields.

/** The revision is below any that the server gives, so its first reply replaces this copy. */
function upgradeEnvelope(old: Envelope, owner: Caller): Envelope {
  const creator = { id: old.ownerId, name: old.ownerName, email: old.ownerEmail };
  const owned = { ...old, teamId: null, senderSide: [creator] };
  return {
    ...old,
    revision: 0,
    teamId: null,
    teamName: null,
    teamLogoUrl: null,
    assignee: isCreator(old, owner) ? creator : null,
    externalId: null,
    bulkSendId: null,
    templateId: null,
    sendMail: true,
    voidedByName: old.voidCause === 'creator' ? old.ownerName : null,
    sealingHeldUp: false,
    myPermissions: PERMISSIONS.filter(permission => may(permission, owned, owner)),
    marks: [],
    documents: old.documents.map(document => ({ ...document, earlierSignatureCount: null })),
    replacedById: null,
    participants: old.participants.map(participant => ({
      ...participant,
      method: participant.role === 'signatory' ? 'efirma' : null,
      representedTaxId: null,
      representedName: null,
      warnings: [],
      lastMail: null,
      invitationUrl: null,
      correctableFields: isCreator(old, owner) ? correctableFields(old, participant) : [],
    })),
  };
}

/** A feed's events are numbered without gaps, and its cursor is the number of the last. */
function upgradeFeed(old: FeedPage): FeedPage {
  const first = Number(old.cursor) - old.items.length + 1;
  const items = old.items.map((event, index) => ({
    ...event,
    cursor: String(first + index),
    documentName: null,
  }));
  return { ...old, items, changes: [], changeCursor: '0' };
}

function upgradeQuery(query: SavedQuery, owner: Caller): SavedQuery[] {
  const envelopeQuery = (old: Envelope): SavedQuery =>
    holding(query, upgradeEnvelope(old, owner), queryKeys.envelope(old.id));
  const { data } = query.state;

  switch (query.queryKey[0]) {
    case 'envelope':
      return [{ ...envelopeQuery(data as Envelope), meta: { opened: true } }];
    case 'feed':
      return [holding(query, upgradeFeed(data as FeedPage))];
    case 'inbox': {
      const list = data as { pages: InboxPage[] };
      const pages = list.pages.map(({ items, ...page }) => ({
        ...page,
        ids: items.map(({ id }) => id),
      }));
      const rows = list.pages.flatMap(page => page.items.map(envelopeQuery));
      return [{ ...query, ...holding(query, { ...list, pages }) }, ...rows];
    }
    default:
      return [query];
  }
}

/** Of two copies of an envelope, the one that has moved on further, or else was read later. */
function olderFirst({ state: a }: SavedQuery, { state: b }: SavedQuery): number {
  const changedAt = (data: unknown): number => Date.parse((data as Envelope).updatedAt) || 0;
  return changedAt(a.data) - changedAt(b.data) || a.dataUpdatedAt - b.dataUpdatedAt;
}

function toFormat2(queries: SavedQuery[], owner: Caller): SavedQuery[] {
  const latest = new Map<string, SavedQuery>();
  for (const query of queries.flatMap(old => upgradeQuery(old, owner)).sort(olderFirst)) {
    latest.set(query.queryHash, { ...latest.get(query.queryHash), ...query });
  }
  return [...latest.values()];
}

// Version 2.0.0 saved ids in the lists, and a whole envelope for each. These stay beside their
// summaries, so that they still open offline.

interface PageOfIds extends Omit<InboxPage, 'items'> {
  ids: string[];
}

const pagesOf = (list: SavedQuery): PageOfIds[] =>
  (list.state.data as { pages: PageOfIds[] }).pages;

function toFormat3(queries: SavedQuery[], owner: Caller): SavedQuery[] {
  const lists = queries
    .filter(({ queryKey }) => queryKey[0] === 'inbox')
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const [latest] = lists;
  if (!latest) return queries;

  const toActCount = pagesOf(latest).at(-1)?.toActCount;
  const held: HeldSummaries = { byId: {}, doubts: {}, toActCount };
  for (const { queryKey, state } of queries) {
    if (queryKey[0] !== 'envelope') continue;
    const summary = summarize(state.data as Envelope, owner);
    held.byId[summary.id] = summary;
    if (state.isInvalidated) held.doubts[summary.id] = { since: 0 };
  }
  // A member's copy of an envelope that they only take part in does not name its team.
  for (const list of lists) {
    for (const id of pagesOf(list).flatMap(({ ids }) => ids)) {
      const summary = held.byId[id];
      if (summary) summary.teamId ??= viewOf(list.queryKey).teamId ?? null;
    }
  }
  return [
    holding(latest, held, queryKeys.summaries),
    ...lists.map(list => holding(list, savedList(pagesOf(list).at(-1)?.nextCursor ?? null))),
    ...queries.filter(query => !lists.includes(query)),
  ];
}

export function upgradeSavedReads(saved: SavedReads, owner: Caller): SavedReads {
  if (saved.format === SAVED_READS_FORMAT) return saved;
  const { queries } = saved.clientState;
  const upgraded = toFormat3(saved.format === 2 ? queries : toFormat2(queries, owner), owner);
  return {
    ...saved,
    format: SAVED_READS_FORMAT,
    clientState: { mutations: [], queries: upgraded },
  };
}
