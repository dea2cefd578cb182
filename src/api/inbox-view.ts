import type { Caller } from '@core/rules/state';
import { inboxFilterFor } from '@core/rules/turn';
import type { Envelope, InboxFilter } from '@core/schemas/envelope';
import { sortedBy, type EnvelopeQueryInput } from '@core/schemas/inbox';
import { searchTextOf, searchWords } from '@core/search';
import { queryKeys } from './query-keys';

export type InboxTab = InboxFilter | 'all';

/** What the Inbox asks the server for. */
export type InboxView = Omit<EnvelopeQueryInput, 'ids' | 'externalId'>;

/** A list that nothing narrows has an empty third part, and is saved for reading offline. */
export function keyOf({ filter, teamId, ...narrowing }: InboxView): readonly unknown[] {
  const narrowed = Object.values(narrowing).some(Boolean) ? JSON.stringify(narrowing) : '';
  const key = queryKeys.inboxList(filter ?? 'all', narrowed);
  return teamId ? [...key, teamId] : key;
}

export function isUnderFilter(envelope: Envelope, { filter }: InboxView, me: Caller): boolean {
  return !filter || inboxFilterFor(envelope, me) === filter;
}

function isMine({ assignee, participants }: Envelope, me: Caller): boolean {
  return assignee?.id === me.id || participants.some(({ email }) => email === me.email);
}

/** Those that the server would list, for when it cannot be asked. */
export function selectedBy(view: InboxView, envelopes: Envelope[], me: Caller): Envelope[] {
  const { teamId, from, to, senderId, bulkSendId } = view;
  const words = searchWords(view.q ?? '');
  return envelopes
    .filter(envelope => (teamId ? envelope.teamId === teamId : isMine(envelope, me)))
    .filter(envelope => isUnderFilter(envelope, view, me))
    .filter(({ sentAt }) => !from || (sentAt !== null && sentAt >= from))
    .filter(({ sentAt }) => !to || (sentAt !== null && sentAt <= to))
    .filter(({ ownerId }) => !senderId || ownerId === senderId)
    .filter(envelope => !bulkSendId || envelope.bulkSendId === bulkSendId)
    .filter(envelope => {
      const text = words.length > 0 ? searchTextOf(envelope) : '';
      return words.every(word => text.includes(word));
    });
}

/** The server's order. */
export function latestFirst(view: InboxView): (a: Envelope, b: Envelope) => number {
  const time = sortedBy(view);
  return (a, b) => (`${a[time]}${a.id}` < `${b[time]}${b.id}` ? 1 : -1);
}
