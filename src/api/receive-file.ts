import { throwIfRefused } from '@core/api/client';
import type { Translated } from '@core/locale';
import type { LocalFile, NextChunk } from '@/device/files-shared';
import { ExplainedError } from '@/lang/explained-error';
import { authorizedFetch, type RawRequest } from './client';
import { UnreachableError } from './unreachable-error';

export interface Receiver {
  store: (next: NextChunk, response: Response) => Promise<LocalFile>;
  /** The error of a reply that did not arrive whole. */
  cutShort: (cause?: unknown) => UnreachableError | ExplainedError;
  /** What to say when the device cannot write it. */
  notStored: Translated;
}

/** Zero where the server does not say. */
export function promisedBytes({ headers }: Response): number {
  return headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
}

/** Fetches a file of any size, and has it stored a chunk at a time. */
export async function receiveFile(
  path: string,
  request: RawRequest,
  { store, cutShort, notStored }: Receiver,
): Promise<LocalFile> {
  function stop(cause?: unknown): never {
    throw cutShort(cause);
  }

  const response = await authorizedFetch(path, request);
  await throwIfRefused(response);
  const reader = response.body?.getReader() ?? stop();
  let bytes = 0;

  async function next(): Promise<Uint8Array | null> {
    const { done, value } = await reader.read().catch(stop);
    if (request.signal?.aborted) stop();
    // When a connection drops, Android's fetch hands over what had arrived, with no error.
    if (done) return bytes < promisedBytes(response) ? stop() : null;
    bytes += value.length;
    return value;
  }

  return store(next, response).catch((error: unknown) => {
    reader.cancel().catch(() => undefined);
    const isExplained = error instanceof UnreachableError || error instanceof ExplainedError;
    throw isExplained ? error : new ExplainedError(notStored);
  });
}
