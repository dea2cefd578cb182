import { id_kp_OCSPSigning, id_kp_timeStamping } from '@peculiar/asn1-x509';
import { parseCertificate, type Certificate } from '../pki/certificate';
import { PURPOSES, type Purpose } from './anchor';
import { KNOWN_AUTHORITIES, type KnownAuthority } from './known-authorities';
import { addTrustNotes } from './trust-notes';
import { isRevoked, lineageOf, loadTrust, saveAnchor } from './trust-store';

export interface Intent {
  /** Without it, only what leads to a recognised authority finds its place. */
  purpose?: Purpose;
  /** SHA-256 fingerprints that the operator got from the certificates' owner. */
  fingerprints: string[];
  forTests: boolean;
  recordPolicies: string[];
}

export type Refusal =
  | 'no_purpose'
  | 'unconfirmed'
  | 'test_authority'
  | 'not_an_authority'
  | 'delegated_responder'
  | 'revoked';

export interface Placement {
  certificate: Certificate;
  purpose: Purpose;
}

export interface Import {
  added: Placement[];
  refused: { certificate: Certificate; refusal: Refusal }[];
}

function knownIn(lineage: Certificate[]): KnownAuthority | undefined {
  return lineage.map(({ fingerprint }) => KNOWN_AUTHORITIES[fingerprint]).find(Boolean);
}

function usualPurposes(certificate: Certificate, known?: KnownAuthority): Purpose[] {
  if (!known || certificate.isAuthority || known.purposes.includes('signers')) {
    return known?.purposes ?? [];
  }
  return [certificate.extendedUsages.includes(id_kp_timeStamping) ? 'timestamps' : 'records'];
}

/** Adds each certificate that is recognised, confirmed, or issued under one that is. */
export async function addAnchors(
  folder: string,
  certificates: Certificate[],
  intent: Intent,
): Promise<Import> {
  const trust = await loadTrust(folder);
  const present = (purpose: Purpose): Certificate[] =>
    trust[purpose].map(({ der }) => parseCertificate(der));
  const isConfirmed = ({ fingerprint }: Certificate): boolean =>
    intent.fingerprints.includes(fingerprint);

  function refusalOf({ certificate, purpose }: Placement): Refusal | null {
    if (isRevoked(certificate.der, trust)) return 'revoked';
    if (purpose === 'signers' && !certificate.isAuthority) {
      const isResponder = certificate.extendedUsages.includes(id_kp_OCSPSigning);
      return isResponder ? 'delegated_responder' : 'not_an_authority';
    }
    const lineage = lineageOf(certificate, [...certificates, ...present(purpose)]);
    const isPresent = ({ der }: Certificate): boolean =>
      trust[purpose].some(anchor => der.equals(anchor.der));
    const isRecognised = knownIn(lineage)?.purposes.includes(purpose);
    return isRecognised || lineage.some(isConfirmed) || lineage.some(isPresent)
      ? null
      : 'unconfirmed';
  }

  const outcome: Import = { added: [], refused: [] };
  const everything = [...certificates, ...PURPOSES.flatMap(present)];
  for (const certificate of certificates) {
    const refuse = (refusal: Refusal): unknown => outcome.refused.push({ certificate, refusal });
    const known = knownIn(lineageOf(certificate, everything));
    if (known && !known.production && !intent.forTests) {
      refuse('test_authority');
      continue;
    }
    const purposes = intent.purpose ? [intent.purpose] : usualPurposes(certificate, known);
    if (purposes.length === 0) refuse('no_purpose');
    for (const purpose of purposes) {
      const refusal = refusalOf({ certificate, purpose });
      if (refusal) refuse(refusal);
      else outcome.added.push({ certificate, purpose });
    }
  }

  const confirmed = outcome.added
    .filter(({ certificate }) => !intent.forTests && isConfirmed(certificate))
    .map(({ certificate, purpose }) => `${purpose}/${certificate.fingerprint}`);
  if (outcome.added.length > 0 || certificates.length === 0) {
    await addTrustNotes(folder, { confirmed, recordPolicies: intent.recordPolicies });
  }
  for (const { certificate, purpose } of outcome.added)
    await saveAnchor(folder, purpose, certificate.der);
  return outcome;
}
