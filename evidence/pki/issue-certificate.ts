import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { createPublicKey, randomBytes, sign, type KeyObject } from 'node:crypto';
import { signatureIdentifier } from './algorithms';
import { COMMON_NAME_OID } from './certificate';
import { bitString, sequence, serialize } from './der';

export interface KeyHolder {
  name: x509.Name;
  privateKey: KeyObject;
}

export interface CertificateTerms {
  notBefore: Date;
  notAfter: Date;
  extensions: x509.Extension[];
  serial?: Uint8Array;
}

export type NamePart = [type: string, value: Partial<x509.AttributeValue>];

export function distinguishedName(parts: NamePart[]): x509.Name {
  const attributes = parts.map(
    ([type, value]) =>
      new x509.AttributeTypeAndValue({ type, value: new x509.AttributeValue(value) }),
  );
  return new x509.Name(attributes.map(part => new x509.RelativeDistinguishedName([part])));
}

export function commonName(text: string): x509.Name {
  return distinguishedName([[COMMON_NAME_OID, { utf8String: text }]]);
}

export function extension(extnID: string, value: unknown, critical = false): x509.Extension {
  const extnValue = new OctetString(AsnConvert.serialize(value));
  return new x509.Extension({ extnID, critical, extnValue });
}

function toWholeSeconds(time: Date): Date {
  return new Date(time.getTime() - time.getUTCMilliseconds());
}

export function issueCertificate(
  subject: KeyHolder,
  issuer: KeyHolder,
  { notBefore, notAfter, extensions, serial = Buffer.of(1, ...randomBytes(15)) }: CertificateTerms,
): Buffer {
  const algorithm = signatureIdentifier(issuer.privateKey);
  const publicKey = createPublicKey(subject.privateKey).export({ format: 'der', type: 'spki' });
  const body = serialize(
    new x509.TBSCertificate({
      version: x509.Version.v3,
      serialNumber: Uint8Array.from(serial).buffer,
      signature: AsnConvert.parse(algorithm, x509.AlgorithmIdentifier),
      issuer: issuer.name,
      validity: new x509.Validity({
        notBefore: toWholeSeconds(notBefore),
        notAfter: toWholeSeconds(notAfter),
      }),
      subject: subject.name,
      subjectPublicKeyInfo: AsnConvert.parse(publicKey, x509.SubjectPublicKeyInfo),
      extensions: new x509.Extensions(extensions),
    }),
  );
  return sequence(body, algorithm, bitString(sign('sha256', body, issuer.privateKey)));
}
