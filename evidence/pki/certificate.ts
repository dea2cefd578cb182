import { encodedBlocks } from '@core/encoding/pem';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { isUtf8 } from 'node:buffer';
import { createPublicKey, type KeyObject } from 'node:crypto';
import { bitString, childrenOf, readElement, sequence, TAG, withTag, type Element } from './der';
import { sha256Hex } from './digest';
import { ensure } from './ensure';

export const COMMON_NAME_OID = '2.5.4.3';
const CACHE_SIZE = 512;

const UNDERSTOOD_EXTENSIONS = new Set([
  x509.id_ce_basicConstraints,
  x509.id_ce_keyUsage,
  x509.id_ce_extKeyUsage,
  x509.id_ce_subjectAltName,
  x509.id_ce_certificatePolicies,
]);

/** Any X.509 certificate, as path building sees it. Names stay raw DER. */
export interface Certificate {
  der: Buffer;
  fingerprint: string;
  name: string;
  subject: Buffer;
  issuer: Buffer;
  serial: Buffer;
  notBefore: Date;
  notAfter: Date;
  publicKey: KeyObject;
  publicKeyBits: Buffer;
  keyIdentifier: Buffer | null;
  isAuthority: boolean;
  maxPathLength: number;
  extendedUsages: string[];
  hasUnknownCriticalExtension: boolean;
  /** Every signed field, as the schema library reads it. */
  body: x509.TBSCertificate;
  signed: { data: Buffer; algorithm: Element; signature: Buffer };
}

function commonNameOf(name: x509.Name): string {
  const attributes = [...name].flatMap(part => [...part]);
  const value = (attributes.find(({ type }) => type === COMMON_NAME_OID) ?? attributes[0])?.value;
  const text = value?.toString() ?? '';
  // The name of SAT's AC6 was encoded as UTF-8 twice.
  const bytes = Buffer.from(text, 'latin1');
  return bytes.toString('latin1') === text && isUtf8(bytes) ? bytes.toString() : text;
}

function parse(der: Buffer, fingerprint: string): Certificate {
  const { tbsCertificate: tbs, signatureValue } = AsnConvert.parse(der, x509.Certificate);
  const body = withTag(TAG.sequence, childrenOf(readElement(der))[0]);
  const [, algorithm, issuer, , subject, keyInfo] = childrenOf(body).filter(
    field => field.tag !== TAG.context0,
  );
  const signed = {
    data: body.der,
    algorithm: withTag(TAG.sequence, algorithm),
    signature: Buffer.from(signatureValue),
  };
  // The wrapping is not signed. A signer who bent it would leave evidence that openssl refuses.
  ensure(
    der.equals(sequence(signed.data, signed.algorithm.der, bitString(signed.signature))),
    'The certificate is not as it was issued',
  );
  const extensions = [...(tbs.extensions ?? [])];
  const extension = <T>(id: string, schema: new () => T): T | undefined => {
    const found = extensions.find(({ extnID }) => extnID === id);
    return found && AsnConvert.parse(found.extnValue.buffer, schema);
  };
  const constraints = extension(x509.id_ce_basicConstraints, x509.BasicConstraints);
  const usage = extension(x509.id_ce_keyUsage, x509.KeyUsage)?.toJSON();
  const keyIdentifier = extension(x509.id_ce_subjectKeyIdentifier, x509.SubjectKeyIdentifier);
  const key = withTag(TAG.sequence, keyInfo).der;
  return {
    der,
    fingerprint,
    name: commonNameOf(tbs.subject),
    subject: withTag(TAG.sequence, subject).der,
    issuer: withTag(TAG.sequence, issuer).der,
    serial: Buffer.from(tbs.serialNumber),
    notBefore: tbs.validity.notBefore.getTime(),
    notAfter: tbs.validity.notAfter.getTime(),
    publicKey: createPublicKey({ key, format: 'der', type: 'spki' }),
    publicKeyBits: Buffer.from(tbs.subjectPublicKeyInfo.subjectPublicKey),
    keyIdentifier: keyIdentifier ? Buffer.from(keyIdentifier.buffer) : null,
    isAuthority: Boolean(constraints?.cA) && (usage?.includes('keyCertSign') ?? true),
    maxPathLength: constraints?.pathLenConstraint ?? Infinity,
    extendedUsages: [...(extension(x509.id_ce_extKeyUsage, x509.ExtendedKeyUsage) ?? [])],
    hasUnknownCriticalExtension: extensions.some(
      ({ critical, extnID }) => critical && !UNDERSTOOD_EXTENSIONS.has(extnID),
    ),
    body: tbs,
    signed,
  };
}

// Every token carries the same few certificates, and reading one costs more than checking a token.
const recentlyRead = new Map<string, Certificate>();

export function parseCertificate(bytes: Uint8Array): Certificate {
  const { der } = readElement(bytes);
  const fingerprint = sha256Hex(der);
  const certificate = recentlyRead.get(fingerprint) ?? parse(Buffer.from(der), fingerprint);
  if (recentlyRead.size >= CACHE_SIZE) recentlyRead.clear();
  recentlyRead.set(fingerprint, certificate);
  return certificate;
}

function pemOf(der: Uint8Array): string {
  const lines = readElement(der)
    .der.toString('base64')
    .replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN CERTIFICATE-----\n${lines}-----END CERTIFICATE-----\n`;
}

export function toPem(certificates: readonly Uint8Array[]): string {
  return certificates.map(pemOf).join('');
}

/** The certificates of a DER or PEM file, as DER. Throws where it holds anything else. */
export function certificatesIn(file: Uint8Array): Buffer[] {
  return encodedBlocks(file).map(({ der }) => parseCertificate(der).der);
}

export function isInForce({ notBefore, notAfter }: Certificate, at: Date): boolean {
  return notBefore <= at && at <= notAfter;
}

/** As YYYY-MM-DD, in UTC. */
export function lastDayOf({ notAfter }: Certificate): string {
  return notAfter.toISOString().slice(0, 10);
}
