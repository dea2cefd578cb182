import { randomUUID } from 'expo-crypto';
import { pathOf } from '@core/api/call';
import { discardFile, findKeptFile, keepFile, wipeFiles } from '@/device/files';
import type { FileToKeep, LocalFile } from '@/device/files-shared';
import { keepPacksFor } from '@/device/viewer-frame-offline';
import { KEEPING_TEXTS } from '@/lang/keeping';
import type { RawRequest } from './client';
import { createDownloadQueue, type Claim } from './download-queue';
import { receiveFile } from './receive-file';
import { UnreachableError } from './unreachable-error';

const DOCUMENT_COPIES = {
  original: { call: 'downloadOriginal', extension: 'pdf', mediaType: 'application/pdf' },
  signed: { call: 'downloadSigned', extension: 'pdf', mediaType: 'application/pdf' },
  evidence: { call: 'downloadEvidence', extension: 'zip', mediaType: 'application/zip' },
} as const;

export type DocumentCopy = keyof typeof DOCUMENT_COPIES;

export type FileStatus = 'kept' | 'absent' | 'waiting' | 'downloading' | 'failed';

export interface FileProgress {
  bytes: number;
  totalBytes: number;
}

// Long enough for the full viewer to take over from the pane beside an envelope.
const HANDOVER_MS = 1000;
const PROGRESS_STEPS = 100;

export const statusListeners = new Set<() => void>();
export const progressListeners = new Set<() => void>();

const tell = (listeners: Set<() => void>): void => listeners.forEach(listener => listener());
const queue = createDownloadQueue<LocalFile>(() => tell(statusListeners));
const progress = new Map<string, FileProgress>();
const failures = new Map<string, unknown>();
const askedFor = new Map<string, AbortController>();
let untilWiped = new AbortController();

/** Earlier releases kept their files under this name too. */
function keptName(documentId: string, copy: DocumentCopy): string {
  return `${encodeURIComponent(documentId)}.${copy}.${DOCUMENT_COPIES[copy].extension}`;
}

function showProgress(name: string, bytes: number, totalBytes: number): void {
  const shown = progress.get(name);
  if (totalBytes === 0 || (shown && bytes - shown.bytes < totalBytes / PROGRESS_STEPS)) return;
  progress.set(name, { bytes, totalBytes });
  tell(progressListeners);
}

async function download(
  path: string,
  { name, mediaType }: Omit<FileToKeep, 'next'>,
  request: RawRequest,
): Promise<LocalFile> {
  const { signal: wiped } = untilWiped;
  let bytes = 0;
  const file = await receiveFile(path, request, {
    cutShort: cause => new UnreachableError(cause),
    notStored: KEEPING_TEXTS.notStored,
    store: (read, { totalBytes }) =>
      keepFile({
        name,
        mediaType,
        async next() {
          const chunk = await read();
          if (chunk) showProgress(name, (bytes += chunk.length), totalBytes);
          return chunk;
        },
      }),
  }).finally(() => progress.delete(name));
  if (!wiped.aborted && !request.signal?.aborted) return file;
  discardFile(file);
  throw new UnreachableError();
}

/** For a PDF that may differ each time. The file is the caller's, to pass to `discardFile`. */
export function fetchPdf(path: string, request: RawRequest): Promise<LocalFile> {
  return download(path, { name: `${randomUUID()}.pdf`, mediaType: 'application/pdf' }, request);
}

/** A stored file never changes, so it is downloaded once and then read offline too. */
export async function loadDocumentFile(
  documentId: string,
  copy: DocumentCopy,
  claim: Claim = { need: 'now' },
): Promise<LocalFile> {
  const name = keptName(documentId, copy);
  const kept = findKeptFile(name);
  if (kept) return kept;
  const { call, mediaType } = DOCUMENT_COPIES[copy];
  failures.delete(name);
  const fetch = (signal: AbortSignal): Promise<LocalFile> =>
    download(pathOf(call, { id: documentId }), { name, mediaType }, { signal }).then(
      file => {
        if (copy !== 'evidence') keepPacksFor(name);
        return file;
      },
      (error: unknown) => {
        if (!signal.aborted) failures.set(name, error);
        throw error;
      },
    );
  return queue.request(name, fetch, claim);
}

/** For a document on screen. Its download stops soon after the reader has `left`. */
export function loadToRead(
  documentId: string,
  copy: DocumentCopy,
  left: AbortSignal,
): Promise<LocalFile> {
  left.addEventListener('abort', () => {
    if (statusOf(documentId, copy) !== 'downloading') return;
    const signal = AbortSignal.timeout(HANDOVER_MS);
    loadDocumentFile(documentId, copy, { need: 'spare', signal }).catch(() => undefined);
  });
  return loadDocumentFile(documentId, copy, { need: 'now', signal: left });
}

/** Downloads a file whatever screen is open. Its status tells how that went. */
export function askToKeep(documentId: string, copy: DocumentCopy): void {
  const name = keptName(documentId, copy);
  if (askedFor.has(name)) return;
  const asking = new AbortController();
  askedFor.set(name, asking);
  void loadDocumentFile(documentId, copy, { need: 'asked', signal: asking.signal })
    .catch(() => undefined)
    .then(() => {
      askedFor.delete(name);
      tell(statusListeners);
    });
}

export function stopKeeping(documentId: string, copy: DocumentCopy): void {
  askedFor.get(keptName(documentId, copy))?.abort();
}

/** Leaves the network to a document that is opening, until the returned function is called. */
export const holdSpareDownloads: () => () => void = queue.holdSpare;

export function statusOf(documentId: string, copy: DocumentCopy): FileStatus {
  const name = keptName(documentId, copy);
  return (
    queue.stateOf(name) ?? (findKeptFile(name) ? 'kept' : failures.has(name) ? 'failed' : 'absent')
  );
}

export function progressOf(documentId: string, copy: DocumentCopy): FileProgress | undefined {
  return progress.get(keptName(documentId, copy));
}

export function failureOf(documentId: string, copy: DocumentCopy): unknown {
  return failures.get(keptName(documentId, copy));
}

export function isAskedFor(documentId: string, copy: DocumentCopy): boolean {
  return askedFor.has(keptName(documentId, copy));
}

/** For a document that this account can no longer open. */
export function discardDocumentFiles(documentId: string): void {
  for (const copy of Object.keys(DOCUMENT_COPIES) as DocumentCopy[]) {
    const name = keptName(documentId, copy);
    const kept = findKeptFile(name);
    if (kept) discardFile(kept);
    queue.cancel(name);
  }
}

/** For an original that is not what its envelope lists. Its status then gives the reason. */
export function rejectOriginal(documentId: string, reason: Error): void {
  discardDocumentFiles(documentId);
  failures.set(keptName(documentId, 'original'), reason);
}

/** Stops the running downloads first, so that none brings a file back afterwards. */
export async function wipeDocumentFiles(): Promise<void> {
  untilWiped.abort();
  untilWiped = new AbortController();
  queue.cancel();
  failures.clear();
  wipeFiles();
}
