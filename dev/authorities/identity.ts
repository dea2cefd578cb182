import { parseCertificate, type Certificate } from '@evidence/pki/certificate';
import {
  commonName,
  extension,
  issueCertificate,
  type CertificateTerms,
  type KeyHolder,
} from '@evidence/pki/issue-certificate';
import * as x509 from '@peculiar/asn1-x509';
import { generateKeyPair, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { promisify } from 'node:util';

/** A certificate with its key, and the certificates above it. */
export interface Identity extends KeyHolder {
  certificate: Certificate;
  chain: Buffer[];
}

export interface IdentityOptions extends Partial<CertificateTerms> {
  /** Without one, it signs itself. */
  issuer?: Identity;
  privateKey?: KeyObject;
}

// Wide enough for whatever clock a test sets.
const ALWAYS = { notBefore: new Date('2000-01-01'), notAfter: new Date('2099-12-31') };

export async function newRsaKey(): Promise<KeyObject> {
  return (await promisify(generateKeyPair)('rsa', { modulusLength: 2048 })).privateKey;
}

export function keyUsage(flags: number, critical = true): x509.Extension {
  return extension(x509.id_ce_keyUsage, new x509.KeyUsage(flags), critical);
}

export function extendedUsage(usages: string[], critical = false): x509.Extension {
  return extension(x509.id_ce_extKeyUsage, new x509.ExtendedKeyUsage(usages), critical);
}

export const NOT_AN_AUTHORITY = extension(
  x509.id_ce_basicConstraints,
  new x509.BasicConstraints(),
  true,
);

/** As in SAT's roots, basicConstraints is not critical. */
export function authority(pathLenConstraint: number): x509.Extension[] {
  return [
    extension(
      x509.id_ce_basicConstraints,
      new x509.BasicConstraints({ cA: true, pathLenConstraint }),
    ),
    keyUsage(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign),
  ];
}

export function makeIdentity(name: string, options: IdentityOptions = {}): Identity {
  const {
    issuer,
    privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    ...terms
  } = options;
  const holder = { name: commonName(name), privateKey };
  const der = issueCertificate(holder, issuer ?? holder, {
    ...ALWAYS,
    extensions: [NOT_AN_AUTHORITY],
    ...terms,
  });
  const chain = issuer ? [issuer.certificate.der, ...issuer.chain] : [];
  return { ...holder, certificate: parseCertificate(der), chain };
}
