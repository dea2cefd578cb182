import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseCertificate, toPem, type Certificate } from '../pki/certificate';
import { PURPOSES, type Anchor, type Purpose } from './anchor';
import { readCertificatesAt } from './certificate-files';
import { isIssuedBy } from './chain';
import { KNOWN_AUTHORITIES } from './known-authorities';
import { readTrustNotes } from './trust-notes';

const REVOKED_FOLDER = 'revoked';

/** A trust folder's contents, as plain data. */
export interface TrustStore extends Record<Purpose, Anchor[]> {
  /** The policies that a conservation record may have. With none listed, no record is trusted. */
  recordPolicies: string[];
  /** Certificates of seals whose keys were compromised. They override `seals`. */
  revokedSeals: Uint8Array[];
}

/** Trust that may change from one call to the next. */
export type TrustSource = () => Promise<TrustStore>;

/** A certificate and those of `others` above it, whatever their dates. */
export function lineageOf(certificate: Certificate, others: Certificate[]): Certificate[] {
  const rest = others.filter(other => other.fingerprint !== certificate.fingerprint);
  const issuer = rest.find(other => isIssuedBy(certificate, other));
  return issuer ? [certificate, ...lineageOf(issuer, rest)] : [certificate];
}

/** Whatever is neither recognised, confirmed nor issued under such a certificate is for tests. */
function isForProduction(
  lineage: Certificate[],
  purpose: Purpose,
  confirmed: readonly string[],
): boolean {
  const known = lineage.flatMap(({ fingerprint }) => KNOWN_AUTHORITIES[fingerprint] ?? []);
  if (known.some(authority => !authority.production)) return false;
  return (
    // No authority accredits a seal: it is trusted or it is not.
    purpose === 'seals' ||
    known.some(authority => authority.purposes.includes(purpose)) ||
    lineage.some(({ fingerprint }) => confirmed.includes(`${purpose}/${fingerprint}`))
  );
}

export function emptyTrust(): TrustStore {
  return {
    signers: [],
    ocsp: [],
    timestamps: [],
    records: [],
    seals: [],
    recordPolicies: [],
    revokedSeals: [],
  };
}

async function readSubfolder(folder: string, name: string): Promise<Certificate[]> {
  const subfolder = path.join(folder, name);
  return existsSync(subfolder) ? readCertificatesAt(subfolder) : [];
}

export async function loadTrust(folder: string): Promise<TrustStore> {
  const { confirmed, recordPolicies } = await readTrustNotes(folder);
  const revokedSeals = (await readSubfolder(folder, REVOKED_FOLDER)).map(({ der }) => der);
  const trust = { ...emptyTrust(), recordPolicies, revokedSeals };
  for (const purpose of PURPOSES) {
    const certificates = await readSubfolder(folder, purpose);
    trust[purpose] = certificates.map(certificate => ({
      der: certificate.der,
      production: isForProduction(lineageOf(certificate, certificates), purpose, confirmed),
    }));
  }
  return trust;
}

/** A server trusts the policy that it buys its records under, whatever its folder lists. */
export function withRecordPolicy(trust: TrustStore, policy: string): TrustStore {
  return { ...trust, recordPolicies: [...new Set([...trust.recordPolicies, policy])] };
}

/** It goes by the key, since whoever stole that can use any certificate that was issued for it. */
export function isRevoked(seal: Uint8Array, { revokedSeals }: TrustStore): boolean {
  const { publicKey } = parseCertificate(seal);
  return revokedSeals.some(der => parseCertificate(der).publicKey.equals(publicKey));
}

function fileOf(subfolder: string, der: Uint8Array): string {
  return path.join(subfolder, `${parseCertificate(der).fingerprint}.pem`);
}

/** Writes it whole or not at all. Doing it again changes nothing. */
async function saveCertificate(subfolder: string, der: Uint8Array): Promise<void> {
  const draft = path.join(subfolder, `.${randomUUID()}`);
  await mkdir(subfolder, { recursive: true });
  await writeFile(draft, toPem([der]));
  await rename(draft, fileOf(subfolder, der));
}

export function saveAnchor(folder: string, purpose: Purpose, der: Uint8Array): Promise<void> {
  return saveCertificate(path.join(folder, purpose), der);
}

/** The seal also leaves seals/, which is all that earlier releases and their scripts read. */
export async function saveRevocation(folder: string, seal: Uint8Array): Promise<void> {
  await saveCertificate(path.join(folder, REVOKED_FOLDER), seal);
  await rm(fileOf(path.join(folder, 'seals'), seal), { force: true });
}
