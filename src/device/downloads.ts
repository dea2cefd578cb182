import { Directory, File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'expo-crypto';
import { safeFileName } from './file-name';
import { removeIfPresent, scratchFolder } from './files-folders';
import type { LocalFile } from './files-shared';

/**
 * Writes a file to disk as it arrives, until `next` gives null. Only the latest is kept, and for
 * longer than its sheet, since Android apps read it after the chooser returns.
 */
export async function receiveDownload(
  name: string,
  next: () => Promise<Uint8Array | null>,
): Promise<LocalFile> {
  const downloads = new Directory(scratchFolder(), 'downloads');
  removeIfPresent(downloads);
  const folder = new Directory(downloads, randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, safeFileName(name));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let chunk = await next(); chunk; chunk = await next()) handle.writeBytes(chunk);
  } catch (error) {
    removeIfPresent(folder);
    throw error;
  } finally {
    handle.close();
  }
  return { name, size: file.size, uri: file.uri };
}

/** Opens the share sheet on the file itself, which may be too large to copy. */
export function handOverDownload({ uri, name }: LocalFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: name });
}

export const releaseDownload: (file: LocalFile) => void = () => undefined;
