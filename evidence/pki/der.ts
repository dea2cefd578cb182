// Writes DER. Reading is shared with the app, and is offered here in Node's Buffers.
import * as reader from '@core/encoding/der';
import { AsnConvert, AsnObjectIdentifierConverter } from '@peculiar/asn1-schema';
import { asBuffer } from '../pdf/bytes';

export const { childrenOf, TAG, withTag } = reader;
export type Element = reader.Element<Buffer>;

export function readElement(bytes: Uint8Array): Element {
  return reader.readElement(asBuffer(bytes));
}

export function octetsOf(element: Element | undefined): Buffer {
  return asBuffer(reader.octetsOf(element));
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
