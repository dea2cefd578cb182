import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { safeFileName } from './file-name';
import type { NextChunk } from './files-shared';

/**
 * Outside the cache, which the system may empty while the phone is offline. app.config.ts keeps it
 * out of backups.
 */
export function keptFolder(): Directory {
  return new Directory(Paths.document, 'documents-v1');
}

export function scratchFolder(): Directory {
  return new Directory(Paths.cache, 'scratch');
}

/** Uploads and the share sheet take a file's name from its path, so each gets its own folder. */
export function scratchFile(name: string): File {
  const folder = new Directory(scratchFolder(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, safeFileName(name));
}

let hasSweptPartials = false;

/** A place for a file that is still arriving. The first call removes what a killed app left. */
export function partialFile(): File {
  const folder = new Directory(scratchFolder(), 'partial');
  if (!hasSweptPartials) removeIfPresent(folder);
  hasSweptPartials = true;
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, randomUUID());
}

/** Writes a new file as it arrives, so that it is never whole in memory. */
export async function writeChunks(file: File, next: NextChunk): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let chunk = await next(); chunk; chunk = await next()) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
