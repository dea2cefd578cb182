import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'expo-crypto';
import { safeFileName } from './file-name';
import { removeIfPresent, scratchFolder, writeChunks } from './files-folders';
import type { LocalFile, NextChunk } from './files-shared';

/**
 * Writes a file to disk as it arrives, until `next` gives null. Only the latest is kept, and for
 * longer than its sheet, since Android apps read it after the chooser returns.
 */
export async function receiveDownload(name: string, next: NextChunk): Promise<LocalFile> {
  const downloads = new Directory(scratchFolder(), 'downloads');
  removeIfPresent(downloads);
  const folder = new Directory(downloads, randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, safeFileName(name));
  await writeChunks(file, next).catch((error: unknown) => {
    removeIfPresent(folder);
    throw error;
  });
  return { name, size: file.size, uri: file.uri };
}

/** Opens the share sheet on the file itself, which may be too large to copy. */
export function handOverDownload({ uri, name }: LocalFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: name });
}

export const releaseDownload: (file: LocalFile) => void = () => undefined;
