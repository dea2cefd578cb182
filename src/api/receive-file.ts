import { throwIfRefused } from '@core/api/client';
import type { Translated } from '@core/locale';
import type { LocalFile, NextChunk } from '@/device/files-shared';
import { ExplainedError } from '@/lang/explained-error';
import { authorizedFetch, type RawRequest } from './client';
import { UnreachableError } from './unreachable-error';

const MAX_SILENCE_MS = 60_000;

export interface FileReply {
  headers: Headers;
  /** Zero where the server does not say. */
  totalBytes: number;
}

export interface Receiver {
  store: (next: NextChunk, reply: FileReply) => Promise<LocalFile>;
  /** The error of a reply that did not arrive whole. */
  cutShort: (cause?: unknown) => UnreachableError | ExplainedError;
  /** What to say when the device cannot write it. */
  notStored: Translated;
}

function promisedBytes({ headers }: Response): number {
  return headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
}

/**
 * Neither phone's fetch gives up on a silent connection. On iOS, one that breaks before its first
 * read leaves that read waiting for ever, aborted or not.
 */
function unlessSilent<Result>(waiting: Promise<Result>, error: () => Error): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error()), MAX_SILENCE_MS);
    void waiting.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Fetches a file of any size, and has it stored a chunk at a time. */
export async function receiveFile(
  path: string,
  request: RawRequest,
  { store, cutShort, notStored }: Receiver,
): Promise<LocalFile> {
  const failed = new AbortController();
  const signal = request.signal ? AbortSignal.any([request.signal, failed.signal]) : failed.signal;

  function stop(cause?: unknown): never {
    throw cutShort(cause);
  }

  async function receive(): Promise<LocalFile> {
    const response = await unlessSilent(authorizedFetch(path, { ...request, signal }), cutShort);
    await unlessSilent(throwIfRefused(response), cutShort);
    const reader = response.body?.getReader() ?? stop();
    const totalBytes = promisedBytes(response);
    let bytes = 0;

    async function next(): Promise<Uint8Array | null> {
      const { done, value } = await unlessSilent(reader.read().catch(stop), cutShort);
      if (signal.aborted) stop();
      // When a connection drops, Android's fetch hands over what had arrived, with no error.
      if (done) return bytes < totalBytes ? stop() : null;
      bytes += value.length;
      return value;
    }

    return store(next, { headers: response.headers, totalBytes }).catch((error: unknown) => {
      const isExplained = error instanceof UnreachableError || error instanceof ExplainedError;
      throw isExplained ? error : new ExplainedError(notStored);
    });
  }

  return receive().catch((error: unknown) => {
    // On iOS, cancelling the reader alone would let the rest arrive for nobody.
    failed.abort();
    throw error;
  });
}
