import type { CertificateFacts } from './certificate';
import { credentialId } from './local-credential';

export interface NamedFile {
  /** From a ZIP, it includes the folders. */
  name: string;
  bytes: Uint8Array;
}

export interface CertificateFile extends NamedFile {
  facts: CertificateFacts;
}

/** What one visit to the file picker brought. */
export interface FoundFiles {
  certificates: CertificateFile[];
  keys: NamedFile[];
  /** PKCS #12 files (.pfx, .p12), which show nothing until their password is known. */
  bundles: NamedFile[];
}

export interface PickedCredential {
  certificate: CertificateFile;
  /** Only the password can tell which is the certificate's. The likeliest comes first. */
  keys: NamedFile[];
}

/** What all visits to the picker add up to. */
export interface PickedFiles {
  /** From the last visit that brought a certificate. */
  latest: PickedCredential[];
  earlier: PickedCredential[];
  /** They wait for their certificate. */
  spareKeys: NamedFile[];
  bundles: NamedFile[];
}

export const NOTHING_PICKED: PickedFiles = { latest: [], earlier: [], spareKeys: [], bundles: [] };

export function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

export function hasPair({ certificates, keys }: FoundFiles): boolean {
  return certificates.length > 0 && keys.length > 0;
}

function baseNameOf({ name }: NamedFile): string {
  return name.replace(/^.*[/\\]/, '');
}

/** For a row, which has room for two. */
export function fileNamesOf(files: readonly NamedFile[]): string {
  return files.slice(0, 2).map(baseNameOf).join(', ') + (files.length > 2 ? '…' : '');
}

function folderOf(file: NamedFile): string {
  return file.name.slice(0, -baseNameOf(file).length);
}

function pair(certificate: CertificateFile, keys: NamedFile[]): PickedCredential {
  const isBeside = (key: NamedFile): boolean => folderOf(key) === folderOf(certificate);
  return { certificate, keys: [...keys.filter(isBeside), ...keys.filter(key => !isBeside(key))] };
}

/** Before picking another e.firma: no half of one is left to pair with the wrong file. */
export function wholeOnly({ latest, earlier }: PickedFiles): PickedFiles {
  const whole = [...latest, ...earlier].filter(({ keys }) => keys.length > 0);
  return { ...NOTHING_PICKED, earlier: whole };
}

/** A certificate and its key pair up whether they come together or one after the other. */
export function addFoundFiles(picked: PickedFiles, found: FoundFiles): PickedFiles {
  const { certificates, keys, bundles } = found;
  const whole = wholeOnly(picked).earlier;
  if (bundles.length > 0 && !hasPair(found)) return { ...NOTHING_PICKED, earlier: whole, bundles };

  const chosenKeys = keys.length > 0 ? keys : (picked.latest[0]?.keys ?? picked.spareKeys);
  const chosen =
    certificates.length > 0 ? certificates : picked.latest.map(each => each.certificate);
  const ids = chosen.map(credentialId);
  return {
    latest: chosen.map(certificate => pair(certificate, chosenKeys)),
    earlier: whole.filter(({ certificate }) => !ids.includes(credentialId(certificate))),
    spareKeys: chosen.length > 0 ? [] : chosenKeys,
    bundles: [],
  };
}

/** The half of an e.firma that is still to be picked. */
export function missingPart({ latest, spareKeys }: PickedFiles): 'certificate' | 'key' | null {
  if (latest.length === 0) return spareKeys.length > 0 ? 'certificate' : null;
  return latest.some(({ keys }) => keys.length === 0) ? 'key' : null;
}

/** A .pfx, or a key alone: something was picked that does not yet say whose it is. */
export function hasWaitingFile(picked: PickedFiles): boolean {
  return picked.bundles.length > 0 || missingPart(picked) === 'certificate';
}
