import JSZip from 'jszip';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { CredentialError } from './credential-error';
import { MAX_CREDENTIAL_FILES } from './limits';
import type { NamedFile } from './picked-files';

/** JSZip documents this method, and its types leave it out. */
interface Entry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

const WANTED = /\.(cer|crt|der|pem|key|pfx|p12)$/i;
// macOS adds a twin of each file, with the same ending.
const MAC_METADATA = /(^|[/\\])(__MACOSX[/\\]|\._)/;

/** It stops one byte past the limit, whatever size the ZIP claims. */
function inflate(entry: Entry): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(MAX_CREDENTIAL_FILE_BYTES + 1);
    let length = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', chunk => {
      const part = chunk.subarray(0, bytes.length - length);
      bytes.set(part, length);
      length += part.length;
      if (length < bytes.length) return;
      stream.pause();
      resolve(bytes);
    });
    stream.on('end', () => resolve(bytes.slice(0, length)));
    stream.on('error', reject).resume();
  });
}

function explain(error: unknown): never {
  const isLocked = error instanceof Error && error.message.startsWith('Encrypted zip');
  throw new CredentialError(isLocked ? 'zip_locked' : 'zip_unreadable');
}

/** The certificates, keys and bundles in a ZIP, from all of its folders. */
export async function credentialFilesInZip(zip: Uint8Array): Promise<NamedFile[]> {
  const archive = await JSZip.loadAsync(zip).catch(explain);
  const entries = archive.file(WANTED).filter(({ name }) => !MAC_METADATA.test(name));
  if (entries.length === 0) throw new CredentialError('zip_without_credential');
  if (entries.length > MAX_CREDENTIAL_FILES) throw new CredentialError('too_many_files');

  const files: NamedFile[] = [];
  for (const entry of entries) {
    files.push({ name: entry.name, bytes: await inflate(entry as Entry).catch(explain) });
  }
  return files;
}
