import { base64nopad } from '@scure/base';
import { TAG } from './der';

export interface EncodedBlock {
  der: Uint8Array;
  /** The cipher of a key that `openssl rsa` encrypted in its traditional way. */
  encryption?: { cipherName: string; ivHex: string };
}

const ARMOURED = /-BEGIN [A-Z0-9 ]{1,40}-([\s\S]*?)-END /g;
const ENCRYPTION_HEADERS = /Proc-Type: ?4,ENCRYPTED\s*DEK-Info: ?([A-Z0-9-]+),([0-9A-F]+)/;

function decodeBlock(body: string): EncodedBlock {
  const [headers = '', cipherName, ivHex] = ENCRYPTION_HEADERS.exec(body) ?? [];
  const der = base64nopad.decode(body.replace(headers, '').replace(/[^A-Za-z0-9+/]/g, ''));
  return cipherName && ivHex ? { der, encryption: { cipherName, ivHex } } : { der };
}

/** The objects in a file that is DER, PEM or bare base64. Throws on broken base64. */
export function encodedBlocks(file: Uint8Array): EncodedBlock[] {
  // Text may start with "0" too, but not with a long-form length after it.
  if (file[0] === TAG.sequence && (file[1] ?? 0) >= 0x80) return [{ der: file }];

  // PEM is ASCII: any other byte is an editor's mark, padding or fancy space.
  const ascii = file.filter(byte => byte > 0 && byte < 0x80);
  const text = Array.from(ascii, byte => String.fromCharCode(byte)).join('');
  const bodies = Array.from(text.matchAll(ARMOURED), ([, body = '']) => body);
  return (bodies.length > 0 ? bodies : [text]).map(decodeBlock);
}
