import type { AsnType } from 'asn1js';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { itemsOf, parseAsn1 } from './asn1';
import { CredentialError, readOr, type CredentialProblem } from './credential-error';
import { encodedBlocks, type EncodedBlock } from './pem';

export type CredentialPart = 'certificate' | 'key';
type Content = CredentialPart | 'plain_key' | 'request' | 'pkcs12' | 'other';

export interface CredentialBlock extends EncodedBlock {
  content: Content;
  /** Absent when the whole block is encrypted. */
  asn1?: AsnType;
}

const PROBLEMS: Record<CredentialPart, Partial<Record<Content, CredentialProblem>>> = {
  certificate: {
    key: 'key_for_certificate',
    plain_key: 'key_for_certificate',
    request: 'certificate_request',
    pkcs12: 'pkcs12_bundle',
  },
  key: {
    plain_key: 'key_unencrypted',
    certificate: 'certificate_for_key',
    request: 'certificate_request',
    pkcs12: 'pkcs12_bundle',
  },
};

const TAG_NAMES: Record<number, string> = { 2: 'integer', 3: 'bits', 4: 'octets', 16: 'sequence' };
const FIELDS_IN_A_REQUEST = 4;

function contentOf(asn1: AsnType): Content {
  const items = itemsOf(asn1).slice(0, 3);
  switch (items.map(item => TAG_NAMES[item.idBlock.tagNumber]).join(' ')) {
    case 'sequence sequence bits':
      return itemsOf(items[0]).length > FIELDS_IN_A_REQUEST ? 'certificate' : 'request';
    case 'sequence octets':
      return 'key';
    case 'integer sequence octets':
    case 'integer integer integer':
      return 'plain_key';
    case 'integer sequence':
    case 'integer sequence sequence':
      return 'pkcs12';
    default:
      return 'other';
  }
}

function identify(block: EncodedBlock): CredentialBlock {
  if (block.encryption) return { ...block, content: 'key' };
  const asn1 = parseAsn1(block.der);
  return { der: block.der.subarray(0, asn1.blockLength), asn1, content: contentOf(asn1) };
}

/** Finds the certificate or the encrypted key in a file, or says what the file is instead. */
export function findInFile(file: Uint8Array, wanted: CredentialPart): CredentialBlock {
  const unreadable = `not_${wanted}` as const;
  if (file.length > MAX_CREDENTIAL_FILE_BYTES) throw new CredentialError(unreadable);

  const blocks = readOr(unreadable, () => encodedBlocks(file).map(identify));
  const found = blocks.find(block => block.content === wanted);
  if (found) return found;

  const mistake = Object.entries(PROBLEMS[wanted]).find(([content]) =>
    blocks.some(block => block.content === content),
  );
  throw new CredentialError(mistake?.[1] ?? unreadable);
}
