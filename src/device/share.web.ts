import type { LocalFile } from './files-shared';

/** A browser saves the file among its downloads. */
export async function shareFile(file: LocalFile, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: name }).click();
}
