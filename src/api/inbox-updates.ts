import { useQuery } from '@tanstack/react-query';
import { INBOX_PAGE_SIZE, MAX_CHOSEN_ENVELOPES } from '@core/schemas/inbox';
import type { SummaryPage } from '@core/schemas/summary';
import { listedIn, type InboxList, type Moment } from './inbox-list';
import { belongsIn, placeIn, viewOf, type InboxView } from './inbox-view';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import {
  doubt,
  dropSummaries,
  editSummaries,
  heldSummaries,
  keepOnly,
  nextMoment,
  openDoubts,
  takeAnswer,
  TO_ACT_COUNT,
  wasHeardOfSince,
} from './summaries';
import { getSummaries, listSummaries } from './summary-calls';

/** Lets a write and its own signal, or a run of writes, share a read. */
const GATHER_MS = 100;
const MAX_LIVE_PAGES = 4;

const cache = queryClient.getQueryCache();
const LISTS = { queryKey: queryKeys.inbox };

let listsOutdatedAt: Moment = 0;
let allDoubtedAt: Moment = 0;
let readingAllAgain: Promise<void> | undefined;

/** Whether it may lack envelopes that no signal has named. A saved list always may. */
export function isOutdated(list: InboxList | undefined): boolean {
  return (list?.pages[0]?.askedAt ?? 0) <= listsOutdatedAt;
}

/** Reading a list again reads all its pages, so one this long waits until its top is in view. */
export function isScrolledFar(list: InboxList | undefined): list is InboxList {
  return (list?.pages.length ?? 0) > MAX_LIVE_PAGES;
}

/** Only the search on screen is followed, so any other is dropped. */
function followedSearch(): string | undefined {
  let followed: string | undefined;
  for (const list of cache.findAll(LISTS)) {
    const { q } = viewOf(list.queryKey);
    if (q && list.getObserversCount() > 0) followed = q;
    else if (q) cache.remove(list);
  }
  return followed;
}

async function askAboutDoubts(): Promise<null> {
  await new Promise(resolve => setTimeout(resolve, GATHER_MS));
  await readingAllAgain;
  const q = followedSearch();
  const doubted = Object.keys(heldSummaries().doubts);
  // No other answer says whether the search finds an envelope.
  const open = q ? doubted : openDoubts();
  const asked = open.slice(0, MAX_CHOSEN_ENVELOPES);
  const askedAt = nextMoment();

  if (asked.length > 0) {
    const ids = asked.filter(id => id !== TO_ACT_COUNT);
    const answer = await getSummaries(ids, q);
    takeAnswer(answer, askedAt, ids);
    if (q) takeMatches(q, ids, answer.matchingIds, askedAt);
  }
  const postponed = new Set(open.slice(asked.length));
  const remaining = Object.entries(heldSummaries().doubts).filter(
    ([id, { since }]) => since > askedAt || postponed.has(id),
  );
  editSummaries({ doubts: Object.fromEntries(remaining) });
  return null;
}

function takeMatches(q: string, ids: string[], matchingIds: string[], askedAt: Moment): void {
  const { searched } = heldSummaries();
  const byId = searched?.q === q ? { ...searched.byId } : {};
  for (const id of ids) byId[id] = { askedAt, matches: matchingIds.includes(id) };
  editSummaries({ searched: { q, byId } });
}

/** Reads what is in doubt, many at a time. After a failure the doubts stay for the next call. */
export async function settleDoubts(): Promise<void> {
  const queryKey = queryKeys.summaryCheck;
  while (Object.keys(heldSummaries().doubts).length > 0) {
    if ((queryClient.getQueryState(queryKey)?.fetchStatus ?? 'idle') !== 'idle') return;
    try {
      await queryClient.fetchQuery({ queryKey, queryFn: askAboutDoubts });
    } catch {
      return;
    }
  }
}

/** Why the rows may be out of date. */
export function useSettlingError(): Error | null {
  return useQuery({ queryKey: queryKeys.summaryCheck, queryFn: askAboutDoubts, enabled: false })
    .error;
}

/** Reads one envelope's row and the count again, unless this revision of it is held. */
export function refreshSummary(id: string, revision?: number): void {
  doubt([id], revision);
  void settleDoubts();
}

/** For when envelopes have come that no signal names. A list is read again when it is shown. */
export async function refreshLists(): Promise<void> {
  listsOutdatedAt = nextMoment();
  doubt([TO_ACT_COUNT]);
  // Many changes at once share two reads: the one under way, and one that begins after them all.
  const sharingReads = { cancelRefetch: false };
  await queryClient.refetchQueries({ ...LISTS, fetchStatus: 'fetching' }, sharingReads);
  await queryClient.invalidateQueries(LISTS, sharingReads);
  void settleDoubts();
}

/** For when any row may have changed or gone, whatever its revision. */
export function refreshInbox(): Promise<void> {
  allDoubtedAt = nextMoment();
  doubt(Object.keys(heldSummaries().byId));
  return (readingAllAgain = refreshLists());
}

/** Takes the revision of each. Of more new ones than fill a page, only the page is read. */
export async function refreshSummaries(revisions: Map<string, number>): Promise<void> {
  const { byId } = heldSummaries();
  const unknown = [...revisions.keys()].filter(id => !byId[id]);
  const areMany = unknown.length > INBOX_PAGE_SIZE;
  for (const [id, revision] of revisions) if (byId[id] || !areMany) refreshSummary(id, revision);
  if (!areMany) return;
  dropSummaries(unknown);
  await refreshLists();
}

/** A bulk send names neither the envelopes that it has sent nor those whose mail has failed. */
export function refreshAfterBulkSend(): Promise<void> {
  const isListWaiting = cache
    .findAll(LISTS)
    .some(list => list.getObserversCount() > 0 && isScrolledFar(list.state.data as InboxList));
  const awaitingMail = Object.values(heldSummaries().byId).filter(
    ({ bulkSendId, awaitsMail }) => bulkSendId && awaitsMail,
  );
  if (isListWaiting) doubt(awaitingMail.map(({ id }) => id));
  return refreshLists();
}

/** A change of access reads every held summary again. As many as one call reads may stay. */
export function dropUnlistedSummaries(): void {
  const held = heldSummaries();
  const lists = cache.findAll(LISTS);
  // A list that is being read has summaries which its pages do not reach yet.
  if (lists.some(list => list.state.fetchStatus !== 'idle')) return;
  if (Object.keys(held.byId).length <= MAX_CHOSEN_ENVELOPES) return;
  keepOnly(
    lists.flatMap(({ queryKey, state: { data } }) =>
      data ? listedIn(viewOf(queryKey), data as InboxList, held) : [],
    ),
  );
}

/** The held summaries that would be on this page if they were still true. */
function missingFrom(
  { items, nextCursor }: SummaryPage,
  view: InboxView,
  cursor: string | undefined,
): string[] {
  if (view.q) return [];
  const listed = new Set(items.map(({ id }) => id));
  return Object.values(heldSummaries().byId)
    .filter(summary => !listed.has(summary.id) && belongsIn(view, summary))
    .filter(summary => {
      const place = placeIn(view, summary);
      return place >= (nextCursor ?? '') && (!cursor || place < cursor);
    })
    .map(({ id }) => id);
}

export async function readSummaries(
  view: InboxView,
  cursor?: string,
): Promise<SummaryPage & { askedAt: Moment }> {
  const askedAt = nextMoment();
  const page = await listSummaries(view, cursor);
  takeAnswer(page, askedAt);
  doubt(missingFrom(page, view, cursor).filter(id => !wasHeardOfSince(id, askedAt)));
  if (askedAt < allDoubtedAt) doubt(page.items.map(({ id }) => id));
  void settleDoubts();
  return { ...page, askedAt };
}
