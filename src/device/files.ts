import { File, FileMode, UploadType } from 'expo-file-system';
import { routeOf, type Parsed } from '@core/api/call';
import { requestHeaders, serverUrl } from '@/api/client';
import { UnreachableError } from '@/api/unreachable-error';
import { keptFolder, removeIfPresent, scratchFile, scratchFolder } from './files-folders';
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

const downloads = new Map<string, Promise<LocalFile>>();
let untilWiped = new AbortController();

function describe({ name, size, uri }: File): LocalFile {
  return { name, size, uri };
}

/** Empty where the picker was cancelled. Each file is our own copy, to pass to `discardFile`. */
export async function pickFiles(options: PickOptions = {}): Promise<LocalFile[]> {
  const picked = await openPicker(options);
  return Promise.all(
    picked.map(async ({ uri, name }) => {
      const copy = scratchFile(name);
      await new File(uri).move(copy);
      return { ...describe(copy), name };
    }),
  );
}

export function discardFile(file: LocalFile): void {
  removeIfPresent(new File(file.uri));
}

export async function readBytes(
  file: LocalFile,
  range?: ByteRange,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!range) return new File(file.uri).bytes();
  const handle = new File(file.uri).open(FileMode.ReadOnly);
  try {
    handle.offset = range.start;
    return handle.readBytes(Math.min(range.end, file.size) - range.start);
  } finally {
    handle.close();
  }
}

export async function uploadFile<Call extends UploadCall>(
  call: Call,
  file: LocalFile,
  { fields, onProgress, signal }: UploadOptions = {},
): Promise<Parsed<Call, 'reply'>> {
  const { status, body } = await new File(file.uri)
    .upload(serverUrl(routeOf(call).path), {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      // Android has no type to fall back on for a name without an extension.
      mimeType: 'application/octet-stream',
      headers: requestHeaders(),
      // An iOS background session waits for the network without end, so Retry would never show.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      signal,
    })
    .catch((cause: unknown) => {
      throw new UnreachableError(cause);
    });
  return readUploadReply<Call>(status, body);
}

/** When a connection drops, Android's fetch hands over what had arrived, with no error. */
function isCutShort({ headers }: Response, content: ArrayBuffer): boolean {
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  return content.byteLength < promised;
}

/** The file gets its name only once it is whole, so a cut download is never taken for it. */
async function download(documentId: string, copy: DocumentCopy, kept: File): Promise<LocalFile> {
  const { signal } = untilWiped;
  const response = await requestDocument(documentId, copy, signal);
  const content = await response.arrayBuffer().catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  if (signal.aborted || isCutShort(response, content)) throw new UnreachableError();
  const partial = scratchFile(kept.name);
  const folder = partial.parentDirectory;
  try {
    partial.write(new Uint8Array(content));
    keptFolder().create({ idempotent: true });
    partial.moveSync(kept);
  } finally {
    folder.delete();
  }
  return describe(kept);
}

/** A stored file never changes, so it is downloaded once and then read offline too. */
export async function loadDocumentFile(documentId: string, copy: DocumentCopy): Promise<LocalFile> {
  const kept = new File(keptFolder(), keptName(documentId, copy));
  if (kept.exists) return describe(kept);
  const loading =
    downloads.get(kept.name) ??
    download(documentId, copy, kept).finally(() => downloads.delete(kept.name));
  downloads.set(kept.name, loading);
  return loading;
}

export async function wipeFiles(): Promise<void> {
  untilWiped.abort();
  untilWiped = new AbortController();
  [keptFolder(), scratchFolder()].forEach(removeIfPresent);
}
