import type { InfiniteData } from '@tanstack/react-query';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { belongsIn, latestFirst, placeIn, type InboxView } from './inbox-view';

// The app holds one summary of each envelope, and follows its changes. A list only records how far
// back it has been read, so a changed summary takes its place in every list without reading any.

/** Puts the questions and answers of one run of the app in order. Those of earlier runs are 0. */
export type Moment = number;

export interface ListedPage {
  askedAt: Moment;
  nextCursor: string | null;
  /** What a search found, which only the server can tell. */
  search?: { q: string; ids: string[] };
}

export type InboxList = InfiniteData<ListedPage>;

/** A summary may have changed. With a revision, holding that one shows that it has not. */
export interface Doubt {
  since: Moment;
  revision?: number;
}

export interface HeldSummaries {
  byId: Record<string, EnvelopeSummary>;
  doubts: Record<string, Doubt>;
  toActCount?: number;
  /** Whether the search on screen finds each envelope that has changed during it. */
  searched?: { q: string; byId: Record<string, { askedAt: Moment; matches: boolean }> };
}

export const NO_SUMMARIES: HeldSummaries = { byId: {}, doubts: {} };

/** Tells by id what a list's search finds: by its page, or by a later answer about that id. */
function finderIn({ pages }: InboxList, { searched }: HeldSummaries): (id: string) => boolean {
  const [first] = pages;
  if (!first?.search) return () => true;
  const listedAt = new Map(
    pages.flatMap(page => page.search?.ids.map(id => [id, page.askedAt]) ?? []),
  );
  const answers = searched?.q === first.search.q ? searched.byId : {};
  return id => {
    const answer = answers[id];
    const isLater = answer && answer.askedAt > (listedAt.get(id) ?? first.askedAt);
    return isLater ? answer.matches : listedAt.has(id);
  };
}

/** The envelopes of a list, as far back as it has been read. */
export function listedIn(view: InboxView, list: InboxList, held: HeldSummaries): EnvelopeSummary[] {
  const end = list.pages.at(-1)?.nextCursor ?? '';
  const isFound = finderIn(list, held);
  const listed = Object.values(held.byId).filter(
    summary => belongsIn(view, summary) && placeIn(view, summary) >= end && isFound(summary.id),
  );
  return latestFirst(view, listed);
}

/** A list that an earlier run of the app read as far as this cursor. */
export function savedList(nextCursor: string | null): InboxList {
  return { pages: [{ askedAt: 0, nextCursor }], pageParams: [null] };
}
