import { X509Certificate } from 'node:crypto';
import { parseCertificate } from './certificate';
import { TAG } from './der';

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----([^-]+)-----END CERTIFICATE-----/g;

export function toPem(certificates: readonly Uint8Array[]): string {
  return certificates.map(der => new X509Certificate(der).toString()).join('');
}

/** The certificates of a DER or PEM file, as DER. Throws where one of them is damaged. */
export function certificatesIn(file: Uint8Array): Buffer[] {
  const isUtf16 = file[0] === 0xff && file[1] === 0xfe;
  const text = new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8').decode(file);
  const blocks = Array.from(text.matchAll(PEM_CERTIFICATE), ([, body = '']) =>
    Buffer.from(body, 'base64'),
  );
  const found = blocks.length === 0 && file[0] === TAG.sequence ? [file] : blocks;
  return found.map(der => parseCertificate(der).der);
}
