import { isSignedBy, schemeNamed } from '../pki/algorithms';
import { isInForce, parseCertificate, type Certificate } from '../pki/certificate';
import { ensure, UntrustedError } from '../pki/ensure';
import type { Anchor } from './anchor';

const MAX_ISSUERS = 6;

export interface Standing {
  /** It rests on an anchor that is not trusted for production. */
  testEvidence: boolean;
}

export interface Chain extends Standing {
  /** Nearest first. */
  issuers: Certificate[];
}

const provenIssuers = new WeakMap<Certificate, Certificate>();

export function isIssuedBy(certificate: Certificate, issuer: Certificate): boolean {
  if (provenIssuers.get(certificate) === issuer) return true;
  if (!issuer.isAuthority || !certificate.issuer.equals(issuer.subject)) return false;
  const { data, algorithm, signature } = certificate.signed;
  try {
    const scheme = schemeNamed(algorithm);
    if (scheme.hash === 'sha1' || !isSignedBy(issuer.publicKey, scheme, data, signature)) {
      return false;
    }
  } catch {
    return false;
  }
  provenIssuers.set(certificate, issuer);
  return true;
}

export function anchorFor(
  certificate: Certificate,
  anchors: readonly Anchor[],
): Anchor | undefined {
  return anchors.find(anchor => certificate.der.equals(anchor.der));
}

/** The authorities above a certificate that were fit to issue at that time, nearest first. */
export function issuersOf(leaf: Certificate, candidates: Certificate[], at: Date): Certificate[] {
  const issuers: Certificate[] = [];
  while (issuers.length < MAX_ISSUERS) {
    const below = issuers.at(-1) ?? leaf;
    if (below.issuer.equals(below.subject)) break;
    const issuer = candidates.find(
      candidate =>
        isInForce(candidate, at) &&
        !candidate.hasUnknownCriticalExtension &&
        issuers.length <= candidate.maxPathLength &&
        isIssuedBy(below, candidate),
    );
    if (!issuer) break;
    issuers.push(issuer);
  }
  return issuers;
}

/** `intermediates` come with the evidence: they help to build the path, and give no trust. */
export function checkChain(
  leaf: Certificate,
  anchors: readonly Anchor[],
  at: Date,
  intermediates: Certificate[] = [],
): Chain {
  ensure(isInForce(leaf, at), `“${leaf.name}” was not in force at ${at.toISOString()}`);
  ensure(!leaf.hasUnknownCriticalExtension, `“${leaf.name}” has an unknown critical extension`);
  const trusted = anchors.map(anchor => parseCertificate(anchor.der));
  const issuers = issuersOf(leaf, [...trusted, ...intermediates], at);
  const [nearest] = [leaf, ...issuers].flatMap(link => anchorFor(link, anchors) ?? []);
  if (!nearest) throw new UntrustedError(`“${leaf.name}” leads to no trusted authority`);
  return { issuers, testEvidence: !nearest.production };
}
