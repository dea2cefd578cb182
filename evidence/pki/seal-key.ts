import * as x509 from '@peculiar/asn1-x509';
import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import { commonName, extension, issueCertificate } from './issue-certificate';

const DAY_MS = 24 * 60 * 60 * 1000;
const LIFETIME_DAYS = 20 * 365;

/** The operator's key for sealing PDFs, as DER: fit for a database row or a worker. */
export interface SealKey {
  certificate: Uint8Array;
  chain: Uint8Array[];
  /** PKCS#8, not encrypted. */
  privateKey: Uint8Array;
}

/** A self-signed seal, for an operator who brings none. */
export async function makeSealKey(name: string, now: Date): Promise<SealKey> {
  const { privateKey } = await promisify(generateKeyPair)('ec', { namedCurve: 'P-256' });
  const holder = { name: commonName(name), privateKey };
  const usage = x509.KeyUsageFlags.digitalSignature | x509.KeyUsageFlags.nonRepudiation;
  const certificate = issueCertificate(holder, holder, {
    notBefore: new Date(now.getTime() - DAY_MS),
    notAfter: new Date(now.getTime() + LIFETIME_DAYS * DAY_MS),
    extensions: [
      extension(x509.id_ce_basicConstraints, new x509.BasicConstraints(), true),
      extension(x509.id_ce_keyUsage, new x509.KeyUsage(usage), true),
    ],
  });
  return {
    certificate,
    chain: [],
    privateKey: privateKey.export({ format: 'der', type: 'pkcs8' }),
  };
}
