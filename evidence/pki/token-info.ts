import { AsnConvert } from '@peculiar/asn1-schema';
import { Extension } from '@peculiar/asn1-x509';
import { fromBER, GeneralizedTime, ObjectIdentifier } from 'asn1js';
import { SHA256_OID } from './algorithms';
import { childrenOf, octetsOf, oid, readElement, TAG, withTag, type Element } from './der';
import { ensure } from './ensure';

const SHA256 = oid(SHA256_OID);
/** Accuracy, ordering, nonce, authority's name and extensions. */
const OPTIONAL_FIELDS: number[] = [
  TAG.sequence,
  TAG.boolean,
  TAG.integer,
  TAG.context0,
  TAG.context1,
];

/** What an RFC 3161 token says. */
export interface TokenInfo {
  policy: string;
  imprint: Buffer;
  /** The serial's bytes in hex, as real providers issue negative ones. */
  serial: string;
  time: Date;
  nonce: Buffer | null;
}

function valueOf<Value>(element: Element | undefined, type: new () => Value): Value {
  const { offset, result } = fromBER(element?.der ?? new Uint8Array());
  ensure(offset !== -1 && result instanceof type, 'The time stamp is malformed');
  return result;
}

/** Matching the whole against its schema takes several times as long as checking its signature. */
export function readTokenInfo(bytes: Uint8Array): TokenInfo {
  const [version, policy, imprint, serial, time, ...rest] = childrenOf(readElement(bytes));
  withTag(TAG.integer, version);
  const places = rest.map(({ tag }) => OPTIONAL_FIELDS.indexOf(tag));
  ensure(
    places.every((place, index) => place > (places[index - 1] ?? -1)),
    'The time stamp is malformed',
  );
  const optional = (tag: number): Element | undefined => rest.find(field => field.tag === tag);

  const [algorithm, digest] = childrenOf(imprint);
  ensure(childrenOf(algorithm)[0]?.der.equals(SHA256), 'Its imprint is not SHA-256');
  const extensions = optional(TAG.context1);
  for (const { der } of extensions ? childrenOf(extensions, TAG.context1) : []) {
    ensure(!AsnConvert.parse(der, Extension).critical, 'It has a critical extension');
  }
  return {
    policy: valueOf(policy, ObjectIdentifier).getValue(),
    imprint: octetsOf(digest),
    serial: withTag(TAG.integer, serial).content.toString('hex'),
    time: valueOf(time, GeneralizedTime).toDate(),
    nonce: optional(TAG.integer)?.content ?? null,
  };
}
