import { signerOf, type CertificateFacts } from '@core/credential/certificate';
import { parseCertificate } from '../pki/certificate';

/** A signer's marks and every document of an envelope name the same holder, and share one parse. */
export function holderIn(certificate: Uint8Array): CertificateFacts {
  return signerOf(certificate, parseCertificate(certificate).body);
}
