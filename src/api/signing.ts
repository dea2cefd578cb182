import { pathOf } from '@core/api/call';
import { throwIfRefused } from '@core/api/client';
import type { Envelope } from '@core/schemas/envelope';
import type { SignRequest } from '@core/schemas/signature';
import { api, authorizedFetch } from './client';
import { storeEnvelope } from './envelopes';
import { readSigningStages, type StreamedStage } from './signing-stream';
import { UnreachableError } from './unreachable-error';
import { untilAnswered } from './writes';

// The server waits on three authorities in turn.
const SIGN_TIMEOUT_MS = 120_000;

async function sendSignatures(
  id: string,
  request: SignRequest,
  onStage: (stage: StreamedStage) => void,
): Promise<Envelope> {
  const response = await authorizedFetch(pathOf('signEnvelope', { id }), {
    method: 'POST',
    headers: { 'content-type': 'application/json', accept: 'application/x-ndjson' },
    body: JSON.stringify(request),
    signal: AbortSignal.timeout(SIGN_TIMEOUT_MS),
  });
  await throwIfRefused(response);
  if (!response.body) throw new UnreachableError();
  return readSigningStages(response.body, onStage);
}

/** Safe to repeat: the server answers a request that it has accepted as it did the first time. */
export async function submitSignatures(
  ...submission: Parameters<typeof sendSignatures>
): Promise<Envelope> {
  const envelope = await untilAnswered(() => sendSignatures(...submission));
  storeEnvelope(envelope);
  return envelope;
}

/** Asks the server now. A query would wait for the network, or share a read that began too early. */
export async function readOutcome(id: string): Promise<Envelope> {
  const envelope = await untilAnswered(() => api('getEnvelope', { id }));
  storeEnvelope(envelope);
  return envelope;
}
