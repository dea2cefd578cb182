import { AsnParser } from '@peculiar/asn1-schema';
import { id_ce_keyUsage, KeyUsage, KeyUsageFlags, type TBSCertificate } from '@peculiar/asn1-x509';
import { hex } from '@scure/base';
import { TAX_ID_LENGTH, type Holder } from './signer';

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

/** A company's certificate reads "<its tax ID> / <its representative's>". */
function taxIdsOf(body: TBSCertificate): string[] {
  const text = subjectValue(body, UNIQUE_IDENTIFIER).toUpperCase().normalize('NFC');
  return text.replace(/[^\p{L}\p{N}&/]/gu, '').split('/');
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

/** Null where the certificate is not a taxpayer's. Whether to trust it is not decided here. */
export function holderOf(body: TBSCertificate): Holder | null {
  const holderName = subjectValue(body, COMMON_NAME).trim();
  const [taxId = '', secondTaxId = ''] = taxIdsOf(body);
  const usage = keyUsageOf(body);
  const isTaxpayers =
    holderName !== '' &&
    Object.values(TAX_ID_LENGTH).includes(taxId.length) &&
    body.subjectPublicKeyInfo.algorithm.algorithm === RSA_ENCRYPTION &&
    // SAT's own authorities carry a tax ID too.
    !(usage & KeyUsageFlags.keyCertSign);
  if (!isTaxpayers) return null;
  return {
    holderName,
    taxId,
    representativeTaxId: secondTaxId.length === TAX_ID_LENGTH.person ? secondTaxId : null,
    serial: serialOf(body),
    isEfirma: (usage & EFIRMA_USAGE) === EFIRMA_USAGE,
  };
}
