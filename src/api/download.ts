import { FILE_COUNT_HEADER } from '@core/api/export-calls';
import { receiveDownload } from '@/device/downloads';
import type { LocalFile, NextChunk } from '@/device/files-shared';
import { ExplainedError } from '@/lang/explained-error';
import { EXPORT_TEXTS } from '@/lang/export';
import { receiveFile, type FileReply } from './receive-file';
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

const interrupted = (): ExplainedError => new ExplainedError(EXPORT_TEXTS.interrupted);

/** Fetches an export. One that did not arrive whole is thrown away. */
export function download(
  { path, name }: DownloadRequest,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<LocalFile> {
  function store(read: NextChunk, { headers }: FileReply): Promise<LocalFile> {
    const zip = headers.get('content-type') === 'application/zip' ? followZip() : null;
    const totalFiles = Number(headers.get(FILE_COUNT_HEADER));
    let bytes = 0;

    return receiveDownload(name, async () => {
      const chunk = await read();
      if (chunk) {
        bytes += chunk.length;
        zip?.add(chunk);
        onProgress({ bytes, files: zip?.files() ?? 0, totalFiles });
      } else if (zip?.isWhole() === false) throw interrupted();
      return chunk;
    });
  }

  const { notStored } = EXPORT_TEXTS;
  return receiveFile(path, { signal }, { store, cutShort: interrupted, notStored });
}
