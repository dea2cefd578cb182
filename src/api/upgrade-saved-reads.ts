import { hashKey } from '@tanstack/react-query';
import { correctableFields } from '@core/rules/corrections';
import { may } from '@core/rules/permissions';
import { isCreator, type Caller } from '@core/rules/state';
import { PERMISSIONS, type Envelope } from '@core/schemas/envelope';
import type { FeedPage } from '@core/schemas/event';
import type { InboxPage } from '@core/schemas/inbox';
import { SAVED_READS_FORMAT, type SavedQuery, type SavedReads } from './offline-reads';
import { queryKeys } from './query-keys';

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
  const holding = (data: unknown, queryKey = query.queryKey): SavedQuery => ({
    dehydratedAt: query.dehydratedAt,
    queryKey,
    queryHash: hashKey(queryKey),
    state: { ...query.state, data },
  });
  const envelopeQuery = (old: Envelope): SavedQuery =>
    holding(upgradeEnvelope(old, owner), queryKeys.envelope(old.id));
  const { data } = query.state;

  switch (query.queryKey[0]) {
    case 'envelope':
      return [{ ...envelopeQuery(data as Envelope), meta: { opened: true } }];
    case 'feed':
      return [holding(upgradeFeed(data as FeedPage))];
    case 'inbox': {
      const list = data as { pages: InboxPage[] };
      const pages = list.pages.map(({ items, ...page }) => ({
        ...page,
        ids: items.map(({ id }) => id),
      }));
      const rows = list.pages.flatMap(page => page.items.map(envelopeQuery));
      return [{ ...query, ...holding({ ...list, pages }) }, ...rows];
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

export function upgradeSavedReads(saved: SavedReads, owner: Caller): SavedReads {
  if (saved.format === SAVED_READS_FORMAT) return saved;
  const upgraded = saved.clientState.queries.flatMap(query => upgradeQuery(query, owner));
  const latest = new Map<string, SavedQuery>();
  for (const query of upgraded.sort(olderFirst)) {
    latest.set(query.queryHash, { ...latest.get(query.queryHash), ...query });
  }
  const clientState = { mutations: [], queries: [...latest.values()] };
  return { ...saved, format: SAVED_READS_FORMAT, clientState };
}
