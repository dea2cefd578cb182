import { encodedBlocks } from '@core/credential/pem';
import { X509Certificate } from 'node:crypto';
import { parseCertificate } from './certificate';

export function toPem(certificates: readonly Uint8Array[]): string {
  return certificates.map(der => new X509Certificate(der).toString()).join('');
}

/** The certificates of a DER or PEM file, as DER. Throws where it holds anything else. */
export function certificatesIn(file: Uint8Array): Buffer[] {
  return encodedBlocks(file).map(({ der }) => parseCertificate(der).der);
}
