import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { scratchFile } from './files-folders';
import type { LocalFile } from './files-shared';

/**
 * Opens the system's share sheet, which can also save the file. Call it only once a sheet of ours
 * has closed. The copy stays in the cache, as Android apps read it after the chooser returns.
 */
export async function shareFile(file: LocalFile, name: string): Promise<void> {
  const copy = scratchFile(name);
  await new File(file.uri).copy(copy);
  await shareAsync(copy.uri, { dialogTitle: name });
}

export const canShareText: boolean = true;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
