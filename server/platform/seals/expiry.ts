import { toLine } from '@core/text';
import {
  isInForce,
  lastDayOf,
  parseCertificate,
  type Certificate,
} from '@evidence/pki/certificate';
import type { Anchor } from '@evidence/trust/anchor';

const NOTICE_MS = 60 * 24 * 60 * 60 * 1000;

export function isDueForRenewal({ notAfter }: Certificate, now: Date): boolean {
  return notAfter.getTime() - now.getTime() <= NOTICE_MS;
}

function describeEnd(certificate: Certificate): string {
  return `“${toLine(certificate.name)}” expires on ${lastDayOf(certificate)}`;
}

/** One for each of an authority's certificates that ends soon and has no successor of its name. */
export function anchorWarnings(anchors: Anchor[], now: Date): string[] {
  const certificates = anchors.map(({ der }) => parseCertificate(der));
  const hasSuccessor = ({ name, notAfter }: Certificate): boolean =>
    certificates.some(
      other => other.name === name && other.notAfter > notAfter && isInForce(other, notAfter),
    );
  return certificates
    .filter(each => isInForce(each, now) && isDueForRenewal(each, now) && !hasSuccessor(each))
    .map(
      each =>
        `${describeEnd(each)}. If you rely on it, signing stops then: ask its owner for the next certificate and pass it to "lacre trust add".`,
    );
}

export function sealWarnings(der: Uint8Array, now: Date): string[] {
  const certificate = parseCertificate(der);
  return isDueForRenewal(certificate, now)
    ? [`${describeEnd(certificate)}. Sealing stops then: replace the file in LACRE_SEAL_P12.`]
    : [];
}
