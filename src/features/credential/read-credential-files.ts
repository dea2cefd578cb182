import { CredentialError, isWrongPassword } from '@core/credential/credential-error';
import { MAX_CREDENTIAL_ZIP_BYTES } from '@core/credential/limits';
import { hasPair, isZip, type FoundFiles, type NamedFile } from '@core/credential/picked-files';
import { randomBytes } from '@/device/crypto';
import { loadCredentialCrypto, loadPkcs12, loadZip } from './lazy-modules';
import { letScreenDraw } from './let-screen-draw';

interface Reading {
  found: FoundFiles;
  /** Why that is no whole e.firma, where a file is to blame. */
  error: unknown;
}

/** Sorts what the files unpack to. One that cannot be unpacked spoils no other. */
async function sortUnpacked(
  files: readonly NamedFile[],
  unpack: (file: NamedFile) => Promise<NamedFile[]>,
): Promise<Reading> {
  const { sortFiles } = await loadCredentialCrypto();
  const results = await Promise.allSettled(files.map(unpack));
  const failures = results.flatMap((each): unknown[] => ('reason' in each ? [each.reason] : []));
  const { problem, ...found } = sortFiles(
    results.flatMap(each => ('value' in each ? each.value : [])),
  );
  const failure = failures.find(isWrongPassword) ?? failures[0];
  return { found, error: failure ?? (problem && new CredentialError(problem)) };
}

async function unzip(file: NamedFile): Promise<NamedFile[]> {
  if (!isZip(file.bytes)) return [file];
  if (file.bytes.length > MAX_CREDENTIAL_ZIP_BYTES) throw new CredentialError('zip_too_large');
  return (await loadZip()).credentialFilesInZip(file.bytes);
}

/** The certificates and keys in those .pfx files that the password opens. */
export async function openBundles(
  bundles: readonly NamedFile[],
  password: string,
): Promise<FoundFiles> {
  const [{ openBundle }, { pbes2Cipher }] = await Promise.all([
    loadPkcs12(),
    loadCredentialCrypto(),
  ]);
  const { found, error } = await sortUnpacked(bundles, async ({ name, bytes }) => {
    await letScreenDraw();
    return openBundle(bytes, password, { pbes2Cipher, randomBytes }).map(part => ({
      name,
      bytes: part,
    }));
  });
  if (!hasPair(found)) throw error ?? new CredentialError('bundle_incomplete');
  return found;
}

/** Finds what there is of an e.firma among picked files, ZIPs included. */
export async function readCredentialFiles(files: readonly NamedFile[]): Promise<Reading> {
  const { found, error } = await sortUnpacked(files, unzip);
  if (hasPair(found)) return { found, error: null };
  if (found.bundles.length === 0) return { found, error };
  // An empty password tells a damaged or unprotected .pfx before its password is asked for.
  await openBundles(found.bundles, '').catch((failure: unknown) => {
    if (!isWrongPassword(failure)) throw failure;
  });
  return { found, error: null };
}
