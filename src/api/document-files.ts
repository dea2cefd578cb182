import { randomUUID } from 'expo-crypto';
import { pathOf } from '@core/api/call';
import { throwIfRefused } from '@core/api/client';
import { discardFile, findKeptFile, keepFile, wipeFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { authorizedFetch, type RawRequest } from './client';
import { isCutShort } from './download';
import { UnreachableError } from './unreachable-error';

const DOCUMENT_COPIES = {
  original: { call: 'downloadOriginal', extension: 'pdf', mediaType: 'application/pdf' },
  signed: { call: 'downloadSigned', extension: 'pdf', mediaType: 'application/pdf' },
  evidence: { call: 'downloadEvidence', extension: 'zip', mediaType: 'application/zip' },
} as const;

export type DocumentCopy = keyof typeof DOCUMENT_COPIES;

const runningDownloads = new Map<string, Promise<LocalFile>>();
let untilWiped = new AbortController();

/** Earlier releases kept their files under this name too. */
function keptName(documentId: string, copy: DocumentCopy): string {
  return `${encodeURIComponent(documentId)}.${copy}.${DOCUMENT_COPIES[copy].extension}`;
}

async function download(
  path: string,
  name: string,
  mediaType: string,
  request?: RawRequest,
): Promise<LocalFile> {
  const { signal } = untilWiped;
  const response = await authorizedFetch(path, { signal, ...request });
  await throwIfRefused(response);
  const content = await response.arrayBuffer().catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  if (signal.aborted || isCutShort(response, content.byteLength)) throw new UnreachableError();
  return keepFile({ name, mediaType, content });
}

/** For a PDF that may differ each time. The file is the caller's, to pass to `discardFile`. */
export function fetchPdf(path: string, request: RawRequest): Promise<LocalFile> {
  return download(path, `${randomUUID()}.pdf`, 'application/pdf', request);
}

/** A stored file never changes, so it is downloaded once and then read offline too. */
export async function loadDocumentFile(documentId: string, copy: DocumentCopy): Promise<LocalFile> {
  const name = keptName(documentId, copy);
  const known = findKeptFile(name) ?? runningDownloads.get(name);
  if (known) return known;
  const { call, mediaType } = DOCUMENT_COPIES[copy];
  const path = pathOf(call, { id: documentId });
  const downloading = download(path, name, mediaType).finally(() => runningDownloads.delete(name));
  runningDownloads.set(name, downloading);
  return downloading;
}

/** For a document that this account can no longer open. */
export function discardDocumentFiles(documentId: string): void {
  for (const copy of Object.keys(DOCUMENT_COPIES) as DocumentCopy[]) {
    const name = keptName(documentId, copy);
    const kept = findKeptFile(name);
    if (kept) discardFile(kept);
    runningDownloads.get(name)?.then(discardFile, () => undefined);
  }
}

/** Stops the running downloads first, so that none brings a file back afterwards. */
export async function wipeDocumentFiles(): Promise<void> {
  untilWiped.abort();
  untilWiped = new AbortController();
  wipeFiles();
}
