import type { LocalFile } from './files-shared';

/** A browser saves the file among its downloads. */
export async function shareFile(file: LocalFile, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: name }).click();
}

/** Phones' browsers have a share sheet, and only some desktop ones. */
export const canShareText = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  // Closing the sheet counts as a rejection.
  await navigator.share({ text }).catch(() => undefined);
}
