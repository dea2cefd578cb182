import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { certificatesIn, parseCertificate, type Certificate } from '../pki/certificate';
import { checkUnpackable, isArchive, listArchive, unpack } from '../verify/archive';

function isCertificateName(file: string): boolean {
  return /^[^.].*\.(cer|crt|der|pem)$/i.test(path.basename(file));
}

function readCertificateFile(name: string, bytes: Uint8Array): Certificate[] {
  try {
    return certificatesIn(bytes).map(parseCertificate);
  } catch (cause) {
    throw new Error(`${name} is not a certificate in DER or PEM`, { cause });
  }
}

async function readPlace(place: string): Promise<Certificate[]> {
  if ((await stat(place)).isDirectory()) {
    const names = (await readdir(place, { recursive: true })).filter(isCertificateName).sort();
    return readCertificatesAt(...names.map(name => path.join(place, name)));
  }
  const bytes = await readFile(place);
  if (!isArchive(bytes)) return readCertificateFile(place, bytes);
  const entries = (await listArchive(bytes)).filter(
    entry => !entry.isFolder && isCertificateName(entry.path),
  );
  checkUnpackable(entries);
  return entries.flatMap(entry => readCertificateFile(entry.path, unpack(entry)));
}

/** The distinct certificates in files, folders and ZIP files. */
export async function readCertificatesAt(...places: string[]): Promise<Certificate[]> {
  const found = await Promise.all(places.map(readPlace));
  return [...new Map(found.flat().map(each => [each.fingerprint, each])).values()];
}
