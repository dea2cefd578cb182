import { throwIfRefused } from '@core/api/client';
import { FILE_COUNT_HEADER } from '@core/api/export-calls';
import { receiveDownload } from '@/device/downloads';
import type { LocalFile } from '@/device/files-shared';
import { ExplainedError } from '@/lang/explained-error';
import { EXPORT_TEXTS } from '@/lang/export';
import { authorizedFetch } from './client';
import { followZip } from './zip-progress';

export interface DownloadRequest {
  /** Of a call that answers with a file. */
  path: string;
  /** To save it under. */
  name: string;
}

export interface DownloadProgress {
  bytes: number;
  files: number;
  /** Zero where the server does not say. */
  totalFiles: number;
}

/** When a connection drops, Android's fetch hands over what had arrived, with no error. */
export function isCutShort({ headers }: Response, receivedBytes: number): boolean {
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  return receivedBytes < promised;
}

function interrupted(): never {
  throw new ExplainedError(EXPORT_TEXTS.interrupted);
}

/** Fetches a file of any size, a chunk at a time. One that did not arrive whole is thrown away. */
export async function download(
  { path, name }: DownloadRequest,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<LocalFile> {
  const response = await authorizedFetch(path, { signal });
  await throwIfRefused(response);
  const reader = response.body?.getReader() ?? interrupted();
  const zip = response.headers.get('content-type') === 'application/zip' ? followZip() : null;
  const totalFiles = Number(response.headers.get(FILE_COUNT_HEADER));
  let bytes = 0;

  async function next(): Promise<Uint8Array | null> {
    const { done, value } = await reader.read().catch(interrupted);
    if (signal.aborted) interrupted();
    if (done) return isCutShort(response, bytes) || zip?.isWhole() === false ? interrupted() : null;
    bytes += value.length;
    zip?.add(value);
    onProgress({ bytes, files: zip?.files() ?? 0, totalFiles });
    return value;
  }

  return receiveDownload(name, next).catch((error: unknown) => {
    reader.cancel().catch(() => undefined);
    throw error instanceof ExplainedError ? error : new ExplainedError(EXPORT_TEXTS.notStored);
  });
}
