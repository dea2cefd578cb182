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
import { forgetEventsOf, refreshReadMarks, reloadFeed } from './feed';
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

async function readAllAgain(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map(readAgain));
}

/** What is on screen is read at once, and each other copy next. One that is refused is forgotten. */
async function accessChanged(): Promise<void> {
  await Promise.all([readAgain(queryKeys.envelopes), refreshInbox(), reloadFeed()]);
}

/** While a batch is being sent, this one signal stands for those of its envelopes. */
async function bulkSendsChanged(): Promise<void> {
  const awaitingMail = [...heldEnvelopes().values()].filter(
    ({ bulkSendId, participants }) =>
      bulkSendId && participants.some(({ lastMail }) => lastMail?.status === 'waiting'),
  );
  const envelopes = awaitingMail.map(({ id }) => queryKeys.envelope(id));
  await Promise.all([readAllAgain(queryKeys.bulkSends, ...envelopes), refreshInbox()]);
}

function teamsChanged(): Promise<void> {
  const { teams, templates, bulkSends, apiTokens, webhooks } = queryKeys;
  return readAllAgain(teams, templates, bulkSends, apiTokens, webhooks);
}

const WHEN_CHANGED: Record<ChangeSubject, (signal: ChangeSignal) => Promise<void>> = {
  envelope: envelopeChanged,
  feed: refreshReadMarks,
  account: () => readAgain(queryKeys.account),
  api_tokens: () => readAgain(queryKeys.apiTokens),
  webhooks: () => readAgain(queryKeys.webhooks),
  teams: teamsChanged,
  access: accessChanged,
  templates: () => readAgain(queryKeys.templates),
  bulk_sends: bulkSendsChanged,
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
    const { envelopes, allComments, account } = queryKeys;
    reads.push(readAllAgain(envelopes, allComments, account), teamsChanged(), refreshInbox());
  }
  if (before !== page.changeCursor) {
    queryClient.setQueryData(queryKeys.changeCursor, page.changeCursor);
  }
  await Promise.allSettled(reads);
  if (inBackground.activeCount === 0) catchUpAll();
}
