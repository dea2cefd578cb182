import { routeOf, type Parsed } from '@core/api/call';
import { requestHeaders, serverUrl } from '@/api/client';
import { UnreachableError } from '@/api/unreachable-error';
import {
  keptName,
  openPicker,
  readUploadReply,
  requestDocument,
  type ByteRange,
  type DocumentCopy,
  type LocalFile,
  type PickOptions,
  type UploadCall,
  type UploadOptions,
} from './files-shared';

// The computer may be shared, so documents last only as long as the tab.
const kept = new Map<string, Promise<LocalFile>>();
let untilWiped = new AbortController();

function blobOf({ blob, name }: LocalFile): Blob {
  if (!blob) throw new Error(`${name} did not come from this browser`);
  return blob;
}

export async function pickFiles(options: PickOptions = {}): Promise<LocalFile[]> {
  const picked = await openPicker(options);
  return picked.map(({ name, size = 0, uri, file }) => ({ name, size, uri, blob: file }));
}

export function discardFile(file: LocalFile): void {
  kept.delete(file.name);
  URL.revokeObjectURL(file.uri);
}

export async function readBytes(
  file: LocalFile,
  range?: ByteRange,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blobOf(file).slice(range?.start, range?.end).arrayBuffer());
}

/** Over XMLHttpRequest, since fetch reports no progress for an upload. */
export async function uploadFile<Call extends UploadCall>(
  call: Call,
  file: LocalFile,
  { fields = {}, onProgress, signal }: UploadOptions = {},
): Promise<Parsed<Call, 'reply'>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', blobOf(file), file.name);

  const request = new XMLHttpRequest();
  request.open('POST', serverUrl(routeOf(call).path));
  for (const header of Object.entries(requestHeaders())) request.setRequestHeader(...header);
  request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
  signal?.throwIfAborted();
  signal?.addEventListener('abort', () => request.abort());
  await new Promise(resolve => {
    request.onloadend = resolve;
    request.send(form);
  });
  if (request.status === 0) throw new UnreachableError();
  return readUploadReply<Call>(request.status, request.responseText);
}

async function download(documentId: string, copy: DocumentCopy, name: string): Promise<LocalFile> {
  const { signal } = untilWiped;
  const response = await requestDocument(documentId, copy, signal);
  const blob = await response.blob().catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  const uri = URL.createObjectURL(blob);
  signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
  return { name, size: blob.size, uri, blob };
}

export function loadDocumentFile(documentId: string, copy: DocumentCopy): Promise<LocalFile> {
  const name = keptName(documentId, copy);
  const loading =
    kept.get(name) ??
    download(documentId, copy, name).catch((error: unknown) => {
      kept.delete(name);
      throw error;
    });
  kept.set(name, loading);
  return loading;
}

export async function wipeFiles(): Promise<void> {
  untilWiped.abort();
  untilWiped = new AbortController();
  kept.clear();
}
