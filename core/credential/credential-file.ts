import { childrenOf, readElement, TAG, type Element } from '../encoding/der';
import { encodedBlocks, type EncodedBlock } from '../encoding/pem';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { CredentialError, readOr } from './credential-error';

type Content = 'certificate' | 'key' | 'plain_key' | 'request' | 'pkcs12' | 'other';

export interface CredentialBlock extends EncodedBlock {
  content: Content;
}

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

/** What a file holds, whatever it is called. Throws where it is neither DER nor PEM. */
export function blocksIn(file: Uint8Array): CredentialBlock[] {
  return file.length > MAX_CREDENTIAL_FILE_BYTES ? [] : encodedBlocks(file).map(identify);
}

export function findInFile(file: Uint8Array, wanted: 'certificate' | 'key'): CredentialBlock {
  const missing = `not_${wanted}` as const;
  const found = readOr(missing, () => blocksIn(file)).find(block => block.content === wanted);
  if (!found) throw new CredentialError(missing);
  return found;
}
