import {
  notifyManager,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { notFound } from '@core/errors';
import type { Envelope } from '@core/schemas/envelope';
import { api } from './client';
import { discardDocumentFiles } from './document-files';
import { refreshSummary } from './inbox-updates';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';
import { dropSummaries } from './summaries';
import { hasCode } from './unreachable-error';

// The app holds one whole copy of each envelope that it has opened or written to.

const cache = queryClient.getQueryCache();

export function heldEnvelope(id: string): Envelope | undefined {
  return queryClient.getQueryData(queryKeys.envelope(id));
}

/**
 * Whether later news has come while this copy travelled. A read that began after that news is
 * believed whatever its revision, which goes back when the server is restored from a backup.
 */
function isOvertaken({ id, revision }: Envelope, askedAt: number): boolean {
  const held = queryClient.getQueryState<Envelope>(queryKeys.envelope(id));
  if (!held) return false;
  if (!held.data) return hasCode(held.error, 'not_found') && held.errorUpdatedAt >= askedAt;
  return held.data.revision > revision && held.dataUpdatedAt >= askedAt;
}

export function storeReadEnvelope(envelope: Envelope, askedAt: number): void {
  if (isOvertaken(envelope, askedAt)) return;
  queryClient.setQueryData(queryKeys.envelope(envelope.id), envelope);
}

/** Shows the envelope that a write has returned on every screen, unless a later one is held. */
export function storeEnvelope(envelope: Envelope): void {
  // A repeated write gets its first reply, however old.
  storeReadEnvelope(envelope, 0);
  refreshSummary(envelope.id, envelope.revision);
}

export function refreshEnvelope(id: string): Promise<void> {
  refreshSummary(id);
  return readAgain(queryKeys.envelope(id));
}

/** How many changes each has been shown with ahead of the server's own copy. */
const acceptedChanges = new Map<string, number>();

/** Shows a change that the server has accepted without returning the envelope, then reads it. */
export function storeAcceptedChange(envelope: Envelope): void {
  const { id } = envelope;
  acceptedChanges.set(id, (acceptedChanges.get(id) ?? 0) + 1);
  storeEnvelope(envelope);
  void refreshEnvelope(id);
}

/** For one that was deleted, or that this account can no longer open. */
export function forgetEnvelope(id: string): void {
  dropSummaries([id]);
  refreshSummary(id);
  for (const document of heldEnvelope(id)?.documents ?? []) {
    queryClient.removeQueries({ queryKey: queryKeys.comments(document.id) });
    discardDocumentFiles(document.id);
  }
  const query = cache.build(queryClient, { queryKey: queryKeys.envelope(id) });
  query.setState({
    data: undefined,
    status: 'error',
    error: notFound(),
    errorUpdatedAt: Date.now(),
  });
}

/** Asks the server, and returns the copy that is held once it has answered. */
export async function readEnvelope(id: string): Promise<Envelope> {
  const askedAt = Date.now();
  const acceptedBefore = acceptedChanges.get(id);
  try {
    const envelope = await api('getEnvelope', { id });
    // It may lack a change that was accepted meanwhile, and no revision says whether it does.
    if (acceptedChanges.get(id) === acceptedBefore) storeReadEnvelope(envelope, askedAt);
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
    forgetEnvelope(id);
  }
  const held = heldEnvelope(id);
  if (!held) throw notFound();
  return held;
}

export function envelopeQuery(id: string): UseQueryOptions<Envelope> {
  return {
    queryKey: queryKeys.envelope(id),
    queryFn: () => readEnvelope(id),
    meta: { opened: true },
  };
}

export function useEnvelope(id: string): UseQueryResult<Envelope> {
  return useQuery(envelopeQuery(id));
}

let allHeld: ReadonlyMap<string, Envelope> | undefined;

cache.subscribe(({ type, query }) => {
  if (query.queryKey[0] === 'envelope' && !type.startsWith('observer')) allHeld = undefined;
});

export function heldEnvelopes(): ReadonlyMap<string, Envelope> {
  return (allHeld ??= new Map(
    queryClient
      .getQueriesData<Envelope>({ queryKey: queryKeys.envelopes })
      .flatMap(([, envelope]) => (envelope ? [[envelope.id, envelope]] : [])),
  ));
}

const subscribeToCache = (listener: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(listener));

export function useHeldEnvelopes(): ReadonlyMap<string, Envelope> {
  return useSyncExternalStore(subscribeToCache, heldEnvelopes);
}
