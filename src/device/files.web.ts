import {
  blobOf,
  openPicker,
  type ByteRange,
  type FileToKeep,
  type LocalFile,
  type NextChunk,
  type PickOptions,
} from './files-shared';

// The computer may be shared, so documents last only as long as the tab.
export const keptFilesOutlastRestart: boolean = false;

const kept = new Map<string, LocalFile>();
const pickedByUri = new Map<string, LocalFile>();

export function holdFile(file: LocalFile): LocalFile {
  pickedByUri.set(file.uri, file);
  return file;
}

export async function pickFiles(options: PickOptions = {}): Promise<LocalFile[]> {
  const picked = await openPicker(options);
  return picked.map(({ name, size = 0, uri, file }) => holdFile({ name, size, uri, blob: file }));
}

export function findPickedFile({ uri }: LocalFile): LocalFile | undefined {
  return pickedByUri.get(uri);
}

export function discardFile(file: LocalFile): void {
  kept.delete(file.name);
  pickedByUri.delete(file.uri);
  URL.revokeObjectURL(file.uri);
}

export async function readBytes(
  file: LocalFile,
  range?: ByteRange,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blobOf(file).slice(range?.start, range?.end).arrayBuffer());
}

export function findKeptFile(name: string): LocalFile | undefined {
  return kept.get(name);
}

/** The browser gathers the blob outside the page's memory, and moves a large one to disk. */
export async function gatherChunks(next: NextChunk, mediaType: string): Promise<Blob> {
  let failure: unknown;
  const stream = new ReadableStream<Uint8Array>({
    async pull(controller) {
      // Reading a failed stream as a blob would lose the cause.
      const chunk = await next().catch((error: unknown) => void (failure = error));
      if (chunk) controller.enqueue(chunk);
      else controller.close();
    },
  });
  const blob = await new Response(stream, { headers: { 'content-type': mediaType } }).blob();
  if (failure) throw failure;
  return blob;
}

export async function keepFile({ name, mediaType, next }: FileToKeep): Promise<LocalFile> {
  const blob = await gatherChunks(next, mediaType);
  const file = { name, size: blob.size, uri: URL.createObjectURL(blob), blob };
  kept.set(name, file);
  return file;
}

export function wipeFiles(): void {
  [...kept.values(), ...pickedByUri.values()].forEach(discardFile);
}
