import type { QueryKey } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { ChangeSignal, ChangeSubject, FeedPage } from '@core/schemas/event';
import { commentsChanged, keepComments } from './comments';
import {
  forgetEnvelope,
  heldEnvelope,
  heldEnvelopes,
  readEnvelope,
  refreshEnvelope,
  refreshInbox,
} from './envelopes';
import { forgetEventsOf, refreshReadMarks } from './feed';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';

// Leaves most of a browser's six connections to what is on screen.
const inBackground = pLimit(2);

/** Keeps a copy that no screen has open true too, for its Inbox row and for reading offline. */
function catchUp(id: string, signalledRevision = 0): void {
  inBackground(async () => {
    const query = queryClient.getQueryCache().find({ queryKey: queryKeys.envelope(id) });
    const held = heldEnvelope(id);
    if (!query || !held) return;
    const isBehind = query.state.isInvalidated || held.revision < signalledRevision;
    const latest = isBehind && query.state.fetchStatus === 'idle' ? await readEnvelope(id) : held;
    if (query.meta?.opened) await keepComments(latest);
    // A copy that could not be read stays invalidated, and the next delivery tries again.
  }).catch(() => undefined);
}

async function envelopeChanged({ envelopeId: id, revision }: ChangeSignal): Promise<void> {
  if (!id) return;
  void refreshInbox();
  if (revision === null) {
    forgetEventsOf(id);
    return forgetEnvelope(id);
  }
  const held = heldEnvelope(id);
  if (held) commentsChanged(held);
  if (held?.revision !== revision) await refreshEnvelope(id);
  catchUp(id, revision);
}

const WHEN_CHANGED: Record<ChangeSubject, (signal: ChangeSignal) => Promise<void>> = {
  envelope: envelopeChanged,
  feed: refreshReadMarks,
  account: () => readAgain(queryKeys.account),
  api_tokens: () => readAgain(queryKeys.apiTokens),
  webhooks: () => readAgain(queryKeys.webhooks),
};

function isInvalidated(queryKey: QueryKey): boolean {
  return queryClient.getQueryState(queryKey)?.isInvalidated ?? false;
}

function catchUpAll(): void {
  for (const { id, documents } of heldEnvelopes().values()) {
    const comments = documents.map(document => queryKeys.comments(document.id));
    if ([queryKeys.envelope(id), ...comments].some(isInvalidated)) catchUp(id);
  }
}

/** How far the saved reads have followed the server's changes. It is saved together with them. */
export function changeCursor(): string | undefined {
  return queryClient.getQueryData(queryKeys.changeCursor);
}

/** Reads again whatever the server says has changed. */
export async function applyChanges(page: FeedPage): Promise<void> {
  const before = changeCursor();
  // A server newer than this app may name subjects that it does not know.
  const reads = page.changes.map(signal => WHEN_CHANGED[signal.subject]?.(signal));
  // With no cursor, or after the server was restored from a backup, anything may have changed.
  if (before === undefined || Number(before) > Number(page.changeCursor)) {
    for (const queryKey of [queryKeys.envelopes, queryKeys.allComments, queryKeys.account]) {
      reads.push(readAgain(queryKey));
    }
    reads.push(refreshInbox());
  }
  if (before !== page.changeCursor) {
    queryClient.setQueryData(queryKeys.changeCursor, page.changeCursor);
  }
  await Promise.allSettled(reads);
  if (inBackground.activeCount === 0) catchUpAll();
}
