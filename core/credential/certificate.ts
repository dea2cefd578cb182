import { AsnParser } from '@peculiar/asn1-schema';
import { Certificate, type TBSCertificate } from '@peculiar/asn1-x509';
import { childrenOf, readElement, unsignedIntegerOf } from '../encoding/der';
import { holderOf } from '../format-1/holder';
import type { Holder } from '../format-1/signer';
import { toLine } from '../text';
import { CredentialError, readOr } from './credential-error';
import { findInFile } from './credential-file';

export interface RsaPublicKey {
  modulus: bigint;
  exponent: bigint;
}

export interface CertificateFacts extends Holder {
  notBefore: Date;
  notAfter: Date;
}

export interface SignerCertificate extends CertificateFacts {
  der: Uint8Array<ArrayBuffer>;
  publicKey: RsaPublicKey;
}

function publicKeyOf({ subjectPublicKeyInfo }: TBSCertificate): RsaPublicKey {
  const key = readElement(new Uint8Array(subjectPublicKeyInfo.subjectPublicKey));
  const [modulus, exponent] = childrenOf(key);
  return { modulus: unsignedIntegerOf(modulus), exponent: unsignedIntegerOf(exponent) };
}

/** For a caller that has parsed the certificate already. */
export function signerOf(der: Uint8Array, body: TBSCertificate): SignerCertificate {
  const holder = holderOf(body);
  if (!holder) throw new CredentialError('not_taxpayer_certificate');
  return {
    ...holder,
    holderName: toLine(holder.holderName),
    notBefore: body.validity.notBefore.getTime(),
    notAfter: body.validity.notAfter.getTime(),
    der: Uint8Array.from(der),
    publicKey: publicKeyOf(body),
  };
}

/** Reads a taxpayer's certificate, DER or PEM. Whether to trust it is not decided here. */
export function readCertificate(file: Uint8Array): SignerCertificate {
  const { der } = findInFile(file, 'certificate');
  return readOr('not_certificate', () =>
    signerOf(der, AsnParser.parse(der, Certificate).tbsCertificate),
  );
}
