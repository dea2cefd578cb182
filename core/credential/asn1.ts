import { hex } from '@scure/base';
import { fromBER, Integer, ObjectIdentifier, OctetString, Sequence, type AsnType } from 'asn1js';

/** Each reader here throws when the node is missing or of another type. */
type Node = AsnType | undefined;

function expect<Type>(node: Node, type: new () => Type): Type {
  if (node instanceof type) return node;
  throw new TypeError('Unexpected ASN.1 value');
}

export function parseAsn1(der: Uint8Array): AsnType {
  const { offset, result } = fromBER(der);
  if (offset === -1) throw new TypeError('Malformed ASN.1');
  return result;
}

export function itemsOf(node: Node): AsnType[] {
  return expect(node, Sequence).valueBlock.value;
}

export function octetsOf(node: Node): Uint8Array {
  return expect(node, OctetString).valueBlock.valueHexView;
}

export function integerOf(node: Node): bigint {
  return BigInt(`0x${hex.encode(expect(node, Integer).valueBlock.valueHexView)}`);
}

export function algorithmOf(node: Node): { oid: string; parameters: Node } {
  const [identifier, parameters] = itemsOf(node);
  return { oid: expect(identifier, ObjectIdentifier).getValue(), parameters };
}
