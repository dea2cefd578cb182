import type { QueryKey } from '@tanstack/react-query';
import type { ChangeSignal, ChangeSubject, FeedPage } from '@core/schemas/event';
import { commentsChanged } from './comments';
import { forgetEnvelope, heldEnvelope, heldEnvelopes } from './envelopes';
import { forgetEventsOf, refreshReadMarks, reloadFeed } from './feed';
import {
  refreshAfterBulkSend,
  refreshInbox,
  refreshSummaries,
  settleDoubts,
} from './inbox-updates';
import { keepEnvelopes } from './kept-envelopes';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';

/** Reads it again whole only if it is on screen. */
async function envelopeChanged({ envelopeId: id, revision }: ChangeSignal): Promise<void> {
  if (!id) return;
  if (revision === null) {
    forgetEventsOf(id);
    return forgetEnvelope(id);
  }
  const held = heldEnvelope(id);
  if (held) commentsChanged(held);
  if (held?.revision === revision) return;
  const queryKey = queryKeys.envelope(id);
  // A read that is under way, such as the one that follows a write, may bring this very revision.
  if (queryClient.isFetching({ queryKey })) {
    await queryClient.invalidateQueries({ queryKey, refetchType: 'all' }, { cancelRefetch: false });
    if (heldEnvelope(id)?.revision === revision) return;
  }
  await readAgain(queryKey);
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
  await Promise.all([readAllAgain(queryKeys.bulkSends, ...envelopes), refreshAfterBulkSend()]);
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

function revisionsIn(changes: ChangeSignal[]): Map<string, number> {
  return new Map(
    changes.flatMap(({ envelopeId, revision }) =>
      envelopeId && revision !== null ? [[envelopeId, revision]] : [],
    ),
  );
}

/** How far the saved reads have followed the server's changes. It is saved together with them. */
export function changeCursor(): string | undefined {
  return queryClient.getQueryData(queryKeys.changeCursor);
}

export function followChangesFrom(cursor: string): void {
  if (cursor !== changeCursor()) queryClient.setQueryData(queryKeys.changeCursor, cursor);
}

/** Reads again whatever the server says has changed. */
export async function applyChanges(page: FeedPage): Promise<void> {
  const before = changeCursor();
  // A server newer than this app may name subjects that it does not know.
  const reads = page.changes.map(signal => WHEN_CHANGED[signal.subject]?.(signal));
  const revisions = revisionsIn(page.changes);
  reads.push(refreshSummaries(revisions));
  // With no cursor, or after the server was restored from a backup, anything may have changed.
  if (before === undefined || Number(before) > Number(page.changeCursor)) {
    const { envelopes, allComments, account } = queryKeys;
    reads.push(readAllAgain(envelopes, allComments, account), teamsChanged(), refreshInbox());
  }
  followChangesFrom(page.changeCursor);
  await Promise.allSettled(reads);
  await Promise.all([settleDoubts(), keepEnvelopes(revisions)]);
}
