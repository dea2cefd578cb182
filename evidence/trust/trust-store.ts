import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseCertificate, toPem, type Certificate } from '../pki/certificate';
import { PURPOSES, type Anchor, type Purpose } from './anchor';
import { readCertificatesAt } from './certificate-files';
import { isIssuedBy } from './chain';
import { KNOWN_AUTHORITIES } from './known-authorities';
import { readTrustNotes } from './trust-notes';

/** A trust folder's contents, as plain data. */
export interface TrustStore extends Record<Purpose, Anchor[]> {
  /** The policies that a conservation record may have. With none listed, no record is trusted. */
  recordPolicies: string[];
}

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
  return { signers: [], ocsp: [], timestamps: [], records: [], seals: [], recordPolicies: [] };
}

export async function loadTrust(folder: string): Promise<TrustStore> {
  const { confirmed, recordPolicies } = await readTrustNotes(folder);
  const trust = { ...emptyTrust(), recordPolicies };
  for (const purpose of PURPOSES.filter(name => existsSync(path.join(folder, name)))) {
    const certificates = await readCertificatesAt(path.join(folder, purpose));
    trust[purpose] = certificates.map(certificate => ({
      der: certificate.der,
      production: isForProduction(lineageOf(certificate, certificates), purpose, confirmed),
    }));
  }
  return trust;
}

export function withSeals(trust: TrustStore, certificates: readonly Uint8Array[]): TrustStore {
  const added = certificates.map(der => ({ der, production: true }));
  return { ...trust, seals: [...trust.seals, ...added] };
}

/** A server trusts the policy that it buys its records under, whatever its folder lists. */
export function withRecordPolicy(trust: TrustStore, policy: string): TrustStore {
  return { ...trust, recordPolicies: [...new Set([...trust.recordPolicies, policy])] };
}

/** Puts a certificate in a trust folder, whole or not at all. Doing it again changes nothing. */
export async function saveAnchor(folder: string, purpose: Purpose, der: Uint8Array): Promise<void> {
  const draft = path.join(folder, purpose, `.${randomUUID()}`);
  await mkdir(path.dirname(draft), { recursive: true });
  await writeFile(draft, toPem([der]));
  await rename(draft, path.join(folder, purpose, `${parseCertificate(der).fingerprint}.pem`));
}
