import { MAX_CREDENTIAL_ZIP_BYTES } from '@core/credential/limits';
import { isZip, type NamedFile } from '@core/credential/picked-files';
import { MAX_CREDENTIAL_FILE_BYTES } from '@core/limits';
import { discardFile, pickFiles, readBytes } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ExplainedError } from '@/lang/explained-error';

async function read(file: LocalFile): Promise<NamedFile> {
  // One byte past the limit is enough to have a large file refused.
  const upTo = (limit: number): Promise<Uint8Array> =>
    readBytes(file, { start: 0, end: limit + 1 });
  const start = await upTo(MAX_CREDENTIAL_FILE_BYTES);
  return { name: file.name, bytes: isZip(start) ? await upTo(MAX_CREDENTIAL_ZIP_BYTES) : start };
}

/** Opens the picker, unless files were dropped. Empty where it was cancelled. */
export async function pickCredentialFiles(dropped?: LocalFile[]): Promise<NamedFile[]> {
  let files: LocalFile[] = [];
  try {
    // Any type: systems disagree on what a .key is, and iOS takes it for a Keynote file.
    files = dropped ?? (await pickFiles({ multiple: true }));
    return await Promise.all(files.map(read));
  } catch {
    throw new ExplainedError(CREDENTIAL_TEXTS.unreadableFile);
  } finally {
    // The picker's copy of a key must not stay in the app's cache.
    files.forEach(discardFile);
  }
}
