import type { Envelope, InboxFilter } from '@core/schemas/envelope';
import { cursorOf, sortedBy, type EnvelopeQueryInput } from '@core/schemas/inbox';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { folderOf } from '@core/rules/turn';
import { searchableText, searchTextOf } from '@core/search';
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

export function viewOf(queryKey: readonly unknown[]): InboxView {
  const [, tab, narrowed, teamId] = queryKey as [string, InboxTab, string, string?];
  const narrowing = JSON.parse(narrowed || '{}') as InboxView;
  return { ...narrowing, filter: tab === 'all' ? undefined : tab, teamId };
}

/** Whether the server would list it, but for a search: a summary lacks most of that text. */
export function belongsIn(view: InboxView, summary: EnvelopeSummary): boolean {
  const { filter, teamId, from, to, senderId, bulkSendId } = view;
  const { sentAt } = summary;
  return (
    (teamId ? summary.teamId === teamId : summary.isMine) &&
    (!filter || folderOf(summary) === filter) &&
    (!from || (sentAt !== null && sentAt >= from)) &&
    (!to || (sentAt !== null && sentAt <= to)) &&
    (!senderId || summary.ownerId === senderId) &&
    (!bulkSendId || summary.bulkSendId === bulkSendId)
  );
}

/** What can be searched without the server. */
export function savedTextOf(summary: EnvelopeSummary, whole: Envelope | undefined): string {
  if (whole) return searchTextOf(whole);
  const { title, ownerName, ownerEmail, teamName, otherSide, awaited, keywords } = summary;
  const people = [ownerName, ownerEmail, teamName, ...otherSide.names, ...awaited.names];
  return searchableText([title, ...people, ...keywords]);
}

/** Its place in the server's order, as the cursor of those that follow it. */
export function placeIn(view: InboxView, summary: EnvelopeSummary): string {
  return cursorOf(summary[sortedBy(view)], summary.id);
}

export function latestFirst(view: InboxView, summaries: EnvelopeSummary[]): EnvelopeSummary[] {
  return summaries
    .map(summary => ({ summary, place: placeIn(view, summary) }))
    .sort((a, b) => (a.place < b.place ? 1 : -1))
    .map(({ summary }) => summary);
}
