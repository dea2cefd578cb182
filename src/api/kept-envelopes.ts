import pLimit from 'p-limit';
import type { Envelope } from '@core/schemas/envelope';
import { INBOX_PAGE_SIZE } from '@core/schemas/inbox';
import { api } from './client';
import { keepComments } from './comments';
import { heldEnvelope, heldEnvelopes, readEnvelope, storeReadEnvelope } from './envelopes';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { hasCode } from './unreachable-error';

// Leaves a browser's six connections to what is on screen.
const inBackground = pLimit(1);

const cache = queryClient.getQueryCache();

/** Returns the ids that the list had. It is refused to someone who has left the team. */
async function readListed(ids: string[], teamId: string | null): Promise<string[]> {
  const askedAt = Date.now();
  try {
    const query = { ids: ids.join(), teamId: teamId ?? undefined };
    const { items } = await api('listEnvelopes', { query });
    for (const envelope of items) storeReadEnvelope(envelope, askedAt);
    return items.map(({ id }) => id);
  } catch (error) {
    if (hasCode(error, 'not_found')) return [];
    throw error;
  }
}

/** A page at a time. One that no list has is asked for by itself, and forgotten if refused. */
async function readAll(envelopes: Envelope[]): Promise<void> {
  for (const teamId of new Set(envelopes.map(envelope => envelope.teamId))) {
    const ids = envelopes.filter(envelope => envelope.teamId === teamId).map(({ id }) => id);
    while (ids.length > 0) {
      const page = ids.splice(0, INBOX_PAGE_SIZE);
      const listed = page.length > 1 ? await readListed(page, teamId) : [];
      await Promise.allSettled(page.filter(id => !listed.includes(id)).map(readEnvelope));
    }
  }
}

function hasOutdatedComments({ documents }: Envelope): boolean {
  return documents.some(
    ({ id }) => queryClient.getQueryState(queryKeys.comments(id))?.isInvalidated,
  );
}

async function catchUp(revisions: ReadonlyMap<string, number>): Promise<void> {
  const behind: Envelope[] = [];
  const commented: Envelope[] = [];
  for (const held of heldEnvelopes().values()) {
    const query = cache.build(queryClient, { queryKey: queryKeys.envelope(held.id) });
    if (held.revision < (revisions.get(held.id) ?? 0)) query.invalidate();
    const isBehind = query.state.isInvalidated && query.state.fetchStatus === 'idle';
    if (!query.meta?.opened) {
      if (isBehind) cache.remove(query);
    } else if (isBehind) behind.push(held);
    else if (revisions.has(held.id) || hasOutdatedComments(held)) commented.push(held);
  }
  await readAll(behind);
  for (const { id } of [...behind, ...commented]) {
    const latest = heldEnvelope(id);
    if (latest) await keepComments(latest);
  }
}

/**
 * Keeps each envelope that was opened true for reading offline, given the revisions just signalled.
 * Any other whole copy is dropped once it is out of date.
 */
export function keepEnvelopes(revisions: ReadonlyMap<string, number>): Promise<void> {
  // A copy that could not be read stays invalidated, and the next delivery tries again.
  return inBackground(catchUp, revisions).catch(() => undefined);
}
