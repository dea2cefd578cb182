import { AsnParser } from '@peculiar/asn1-schema';
import {
  Certificate,
  id_ce_keyUsage,
  KeyUsage,
  KeyUsageFlags,
  type TBSCertificate,
} from '@peculiar/asn1-x509';
import { hex } from '@scure/base';
import { isPersonTaxId, isTaxId, normalizeTaxId } from '../tax-id';
import { toLine } from '../text';
import { integerOf, itemsOf, parseAsn1 } from './asn1';
import { CredentialError, readOr } from './credential-error';
import { findInFile } from './credential-file';

export interface RsaPublicKey {
  modulus: bigint;
  exponent: bigint;
}

/** What a certificate says of its holder. */
export interface CertificateFacts {
  holderName: string;
  taxId: string;
  /** A company's certificate also names its legal representative. */
  representativeTaxId: string | null;
  serial: string;
  notBefore: Date;
  notAfter: Date;
  /** False for an invoice seal (CSD), which has the same holder and issuer. */
  isEfirma: boolean;
}

export interface SignerCertificate extends CertificateFacts {
  der: Uint8Array<ArrayBuffer>;
  publicKey: RsaPublicKey;
}

const COMMON_NAME = '2.5.4.3';
const UNIQUE_IDENTIFIER = '2.5.4.45';
const RSA_ENCRYPTION = '1.2.840.113549.1.1.1';
const EFIRMA_USAGE =
  KeyUsageFlags.digitalSignature |
  KeyUsageFlags.nonRepudiation |
  KeyUsageFlags.dataEncipherment |
  KeyUsageFlags.keyAgreement;

function subjectValue({ subject }: TBSCertificate, oid: string): string {
  const attributes = Array.from(subject, names => Array.from(names)).flat();
  return attributes.find(({ type }) => type === oid)?.value.toString() ?? '';
}

function keyUsageOf({ extensions }: TBSCertificate): number {
  const extension = extensions?.find(({ extnID }) => extnID === id_ce_keyUsage);
  return extension ? AsnParser.parse(extension.extnValue, KeyUsage).toNumber() : 0;
}

/** SAT writes its serials as ASCII digits. */
function serialOf({ serialNumber }: TBSCertificate): string {
  const bytes = new Uint8Array(serialNumber);
  const text = String.fromCharCode(...bytes);
  return /^\d+$/.test(text) ? text : hex.encode(bytes).toUpperCase();
}

function publicKeyOf({ subjectPublicKeyInfo }: TBSCertificate): RsaPublicKey {
  const { algorithm, subjectPublicKey } = subjectPublicKeyInfo;
  if (algorithm.algorithm !== RSA_ENCRYPTION) throw new CredentialError('not_taxpayer_certificate');
  const [modulus, exponent] = itemsOf(parseAsn1(new Uint8Array(subjectPublicKey)));
  return { modulus: integerOf(modulus), exponent: integerOf(exponent) };
}

function factsOf(body: TBSCertificate): CertificateFacts {
  const holderName = toLine(subjectValue(body, COMMON_NAME));
  const taxIds = subjectValue(body, UNIQUE_IDENTIFIER).split('/');
  const [taxId = '', secondTaxId = ''] = taxIds.map(normalizeTaxId);
  const usage = keyUsageOf(body);
  // SAT's own authorities carry a tax ID too.
  if (!holderName || !isTaxId(taxId) || usage & KeyUsageFlags.keyCertSign) {
    throw new CredentialError('not_taxpayer_certificate');
  }
  return {
    holderName,
    taxId,
    representativeTaxId: isPersonTaxId(secondTaxId) ? secondTaxId : null,
    serial: serialOf(body),
    notBefore: body.validity.notBefore.getTime(),
    notAfter: body.validity.notAfter.getTime(),
    isEfirma: (usage & EFIRMA_USAGE) === EFIRMA_USAGE,
  };
}

/** Reads a taxpayer's certificate, DER or PEM. Whether to trust it is not decided here. */
export function readCertificate(file: Uint8Array): SignerCertificate {
  const { der, asn1 } = findInFile(file, 'certificate');
  if (!asn1) throw new CredentialError('not_certificate');
  return readOr('not_certificate', () => {
    const body = AsnParser.fromASN(asn1, Certificate).tbsCertificate;
    return { ...factsOf(body), der: Uint8Array.from(der), publicKey: publicKeyOf(body) };
  });
}
