import type { CertID } from '@peculiar/asn1-ocsp';
import { id_kp_OCSPSigning } from '@peculiar/asn1-x509';
import { isIssuedBy, type Standing } from '../trust/chain';
import type { TrustStore } from '../trust/trust-store';
import { isSignedBy } from './algorithms';
import { isInForce, parseCertificate, type Certificate } from './certificate';
import { ensure, UntrustedError } from './ensure';
import { certificateId, type OcspAnswer } from './ocsp';

export const MAX_MINUTES_FROM_TIMESTAMP = 15;

export interface CertificateStatus {
  status: 'good' | 'revoked' | 'unknown';
  knownAt: Date;
}

function keyOf({ hashAlgorithm, issuerNameHash, issuerKeyHash, serialNumber }: CertID): string {
  const parts = [issuerNameHash.buffer, issuerKeyHash.buffer, serialNumber];
  return [hashAlgorithm.algorithm, ...parts.map(part => Buffer.from(part).toString('hex'))].join();
}

export function statusIn(
  answer: OcspAnswer,
  certificate: Certificate,
  issuer: Certificate,
): CertificateStatus {
  const wanted = keyOf(certificateId(certificate, issuer));
  const [match, ...others] = answer.statuses.filter(({ certID }) => keyOf(certID) === wanted);
  ensure(match && others.length === 0, 'The OCSP answer is about another certificate');
  const { certStatus, thisUpdate: knownAt } = match;
  if (certStatus.revoked) return { status: 'revoked', knownAt };
  return { status: certStatus.good === null ? 'good' : 'unknown', knownAt };
}

/** The answer must come from the issuer, its delegate, or a responder that is trusted directly. */
export function checkResponder(
  { signed, certificates, producedAt }: OcspAnswer,
  issuer: Certificate,
  trust: TrustStore,
): Standing {
  const hasSigned = (responder: Certificate): boolean =>
    isInForce(responder, producedAt) &&
    isSignedBy(responder.publicKey, signed.scheme, signed.data, signed.signature);
  const delegates = certificates.filter(
    delegate => delegate.extendedUsages.includes(id_kp_OCSPSigning) && isIssuedBy(delegate, issuer),
  );
  if ([...delegates, issuer].some(hasSigned)) return { testEvidence: false };

  const trusted = trust.ocsp.find(anchor => hasSigned(parseCertificate(anchor.der)));
  if (trusted) return { testEvidence: !trusted.production };
  const stranger = certificates.find(hasSigned);
  ensure(stranger, 'The OCSP answer is not signed by a responder in force');
  throw new UntrustedError(`“${stranger.name}” may not answer for “${issuer.name}”`);
}

export function isCloseToTimestamp(statusKnownAt: Date, stampedAt: Date): boolean {
  const gapMs = Math.abs(stampedAt.getTime() - statusKnownAt.getTime());
  return gapMs <= MAX_MINUTES_FROM_TIMESTAMP * 60_000;
}
