import { File, FileMode } from 'expo-file-system';
import {
  keptFolder,
  partialFile,
  removeIfPresent,
  scratchFile,
  scratchFolder,
  writeChunks,
} from './files-folders';
import {
  openPicker,
  type ByteRange,
  type FileToKeep,
  type LocalFile,
  type PickOptions,
} from './files-shared';

export const keptFilesOutlastRestart: boolean = true;

function describe({ name, size, uri }: File): LocalFile {
  return { name, size, uri };
}

/** Moves the system's copy of a file to where signing out wipes it. */
export async function adoptFile(uri: string, name: string): Promise<LocalFile> {
  const copy = scratchFile(name);
  await new File(uri).move(copy);
  return { ...describe(copy), name };
}

/** Empty where the picker was cancelled. Each file is our own copy, to pass to `discardFile`. */
export async function pickFiles(options: PickOptions = {}): Promise<LocalFile[]> {
  const picked = await openPicker(options);
  return Promise.all(picked.map(({ uri, name }) => adoptFile(uri, name)));
}

/** A picked file outlasts a restart, unless the system has emptied the cache. */
export function findPickedFile(file: LocalFile): LocalFile | undefined {
  return new File(file.uri).exists ? file : undefined;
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

export function findKeptFile(name: string): LocalFile | undefined {
  const kept = new File(keptFolder(), name);
  return kept.exists ? describe(kept) : undefined;
}

/** The file gets its name only once it is whole, so a write that was cut is never taken for it. */
export async function keepFile({ name, next }: FileToKeep): Promise<LocalFile> {
  const kept = new File(keptFolder(), name);
  const partial = partialFile();
  try {
    await writeChunks(partial, next);
    keptFolder().create({ idempotent: true });
    partial.moveSync(kept);
  } catch (error) {
    removeIfPresent(partial);
    throw error;
  }
  return describe(kept);
}

export function wipeFiles(): void {
  [keptFolder(), scratchFolder()].forEach(removeIfPresent);
}
