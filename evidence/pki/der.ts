// Signatures cover exact bytes, and real authorities emit some that do not survive being parsed
// and written again (UTF-8 in a PrintableString, fractions in a UTCTime). So containers are cut
// and joined here, untouched, and only what is inside them goes to the schema library.
import { AsnConvert, AsnObjectIdentifierConverter } from '@peculiar/asn1-schema';
import { ensure } from './ensure';

export const TAG = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  enumerated: 0x0a,
  sequence: 0x30,
  set: 0x31,
  context0: 0xa0,
  context1: 0xa1,
} as const;

const INDEFINITE_LENGTH = 0x80;
const MAX_INDEFINITE_DEPTH = 16;
const MALFORMED = 'The ASN.1 data is malformed';

export interface Element {
  tag: number;
  /** The element with its tag and length. */
  der: Buffer;
  content: Buffer;
}

function elementAt(bytes: Buffer, start: number, depth = 0): Element {
  const tag = bytes[start];
  const lengthByte = bytes[start + 1];
  ensure(tag && lengthByte !== undefined && depth < MAX_INDEFINITE_DEPTH, MALFORMED);
  const lengthSize = Math.max(0, lengthByte - INDEFINITE_LENGTH);
  const from = start + 2 + lengthSize;
  ensure(lengthSize <= 4 && from <= bytes.length, MALFORMED);

  const isIndefinite = lengthByte === INDEFINITE_LENGTH;
  let to = from;
  if (isIndefinite) while (bytes[to] !== 0) to += elementAt(bytes, to, depth + 1).der.length;
  else to += lengthSize ? bytes.readUIntBE(start + 2, lengthSize) : lengthByte;
  const end = isIndefinite ? to + 2 : to;
  ensure(end <= bytes.length, MALFORMED);
  return { tag, der: bytes.subarray(start, end), content: bytes.subarray(from, to) };
}

/** The first element of `bytes`. What follows it, such as a PDF signature's padding, is left. */
export function readElement(bytes: Uint8Array): Element {
  return elementAt(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), 0);
}

export function withTag(tag: number, element: Element | undefined): Element {
  ensure(element?.tag === tag, MALFORMED);
  return element;
}

export function childrenOf(element: Element | undefined, tag: number = TAG.sequence): Element[] {
  const { content } = withTag(tag, element);
  const children: Element[] = [];
  for (let at = 0; at < content.length;) {
    const child = elementAt(content, at);
    children.push(child);
    at += child.der.length;
  }
  return children;
}

/** An OCTET STRING's value, which streaming encoders split into parts. */
export function octetsOf(element: Element | undefined): Buffer {
  if (element?.tag === TAG.octetString) return element.content;
  return Buffer.concat(childrenOf(element, 0x20 | TAG.octetString).map(part => part.content));
}

export function encode(tag: number, ...parts: Uint8Array[]): Buffer {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const lengthBytes: number[] = [];
  for (let rest = length; rest > 0; rest >>>= 8) lengthBytes.unshift(rest & 0xff);
  const header = length < 0x80 ? [tag, length] : [tag, 0x80 + lengthBytes.length, ...lengthBytes];
  return Buffer.concat([Buffer.from(header), ...parts]);
}

export function sequence(...parts: Uint8Array[]): Buffer {
  return encode(TAG.sequence, ...parts);
}

export function bitString(bytes: Uint8Array): Buffer {
  return encode(TAG.bitString, Buffer.of(0), bytes);
}

export function serialize(schemaValue: unknown): Buffer {
  return Buffer.from(AsnConvert.serialize(schemaValue));
}

export function oid(dotted: string): Buffer {
  return serialize(AsnObjectIdentifierConverter.toASN(dotted));
}
