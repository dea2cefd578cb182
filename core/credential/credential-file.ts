import { childrenOf, readElement, TAG, type Element } from '../encoding/der';
import { encodedBlocks, type EncodedBlock } from '../encoding/pem';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { CredentialError, readOr, type CredentialProblem } from './credential-error';

export type CredentialPart = 'certificate' | 'key';
type Content = CredentialPart | 'plain_key' | 'request' | 'pkcs12' | 'other';

export interface CredentialBlock extends EncodedBlock {
  content: Content;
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

const TAG_NAMES: Record<number, string> = {
  [TAG.integer]: 'integer',
  [TAG.bitString]: 'bits',
  [TAG.octetString]: 'octets',
  [TAG.splitOctetString]: 'octets',
  [TAG.sequence]: 'sequence',
};
const FIELDS_IN_A_REQUEST = 4;

function contentOf(element: Element): Content {
  const items = childrenOf(element).slice(0, 3);
  switch (items.map(item => TAG_NAMES[item.tag]).join(' ')) {
    case 'sequence sequence bits':
      return childrenOf(items[0]).length > FIELDS_IN_A_REQUEST ? 'certificate' : 'request';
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
  const element = readElement(block.der);
  return { der: element.der, content: contentOf(element) };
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
