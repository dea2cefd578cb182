// Signatures cover exact bytes, and real authorities emit some that do not survive being parsed
// and written again (UTF-8 in a PrintableString, fractions in a UTCTime). So containers are cut
// apart here, untouched, and only what is inside them goes to the schema library.
import { hex } from '@scure/base';

export const TAG = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  enumerated: 0x0a,
  splitOctetString: 0x24,
  sequence: 0x30,
  set: 0x31,
  context0: 0xa0,
  context1: 0xa1,
} as const;

const INDEFINITE_LENGTH = 0x80;
const MAX_INDEFINITE_DEPTH = 16;

/** Views of the bytes that were read, and of their class: a Buffer is cut into Buffers. */
export interface Element<Bytes extends Uint8Array = Uint8Array> {
  tag: number;
  /** The element with its tag and length. */
  der: Bytes;
  content: Bytes;
}

function malformed(): never {
  throw new Error('The ASN.1 data is malformed');
}

function elementAt<Bytes extends Uint8Array>(
  bytes: Bytes,
  start: number,
  depth = 0,
): Element<Bytes> {
  const tag = bytes[start];
  const lengthByte = bytes[start + 1];
  if (!tag || lengthByte === undefined || depth >= MAX_INDEFINITE_DEPTH) malformed();
  const lengthSize = Math.max(0, lengthByte - INDEFINITE_LENGTH);
  const from = start + 2 + lengthSize;
  if (lengthSize > 4) malformed();

  let length = lengthByte < INDEFINITE_LENGTH ? lengthByte : 0;
  for (let at = start + 2; at < from; at++) length = length * 256 + (bytes[at] ?? malformed());
  const isIndefinite = lengthByte === INDEFINITE_LENGTH;
  while (isIndefinite && bytes[from + length] !== 0) {
    length += elementAt(bytes, from + length, depth + 1).der.length;
  }
  const end = from + length + (isIndefinite ? 2 : 0);
  if (end > bytes.length) malformed();
  return {
    tag,
    der: bytes.subarray(start, end) as Bytes,
    content: bytes.subarray(from, from + length) as Bytes,
  };
}

/** The first element of `bytes`. What follows it, such as a PDF signature's padding, is left. */
export function readElement<Bytes extends Uint8Array>(bytes: Bytes): Element<Bytes> {
  return elementAt(bytes, 0);
}

/** Like each reader below, it throws when the element is missing or of another type. */
export function withTag<Bytes extends Uint8Array>(
  tag: number,
  element: Element<Bytes> | undefined,
): Element<Bytes> {
  return element?.tag === tag ? element : malformed();
}

export function childrenOf<Bytes extends Uint8Array>(
  element: Element<Bytes> | undefined,
  tag: number = TAG.sequence,
): Element<Bytes>[] {
  const { content } = withTag(tag, element);
  const children: Element<Bytes>[] = [];
  for (let at = 0; at < content.length;) {
    const child = elementAt(content, at);
    children.push(child);
    at += child.der.length;
  }
  return children;
}

/** An OCTET STRING's value, which streaming encoders split into parts. */
export function octetsOf(element: Element | undefined): Uint8Array {
  if (element?.tag === TAG.octetString) return element.content;
  const parts = childrenOf(element, TAG.splitOctetString);
  const joined = new Uint8Array(parts.reduce((sum, { content }) => sum + content.length, 0));
  let at = 0;
  for (const { content } of parts) {
    joined.set(content, at);
    at += content.length;
  }
  return joined;
}

export function unsignedIntegerOf(element: Element | undefined): bigint {
  return BigInt(`0x${hex.encode(withTag(TAG.integer, element).content)}`);
}
