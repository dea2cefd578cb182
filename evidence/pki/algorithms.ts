import { constants, verify, type KeyObject } from 'node:crypto';
import { childrenOf, encode, oid, sequence, TAG, withTag, type Element } from './der';
import { ensure } from './ensure';

export const SHA1_OID = '1.3.14.3.2.26';
export const SHA256_OID = '2.16.840.1.101.3.4.2.1';
const RSA_SHA256_OID = '1.2.840.113549.1.1.11';
const ECDSA_SHA256_OID = '1.2.840.10045.4.3.2';

export interface SignatureScheme {
  /** Absent where CMS names the hash in a field of its own. */
  hash?: string;
  padding?: number;
}

function lookupOf<T>(table: Record<string, T>): (identifier: Element | undefined) => T {
  const byEncoding = new Map(
    Object.entries(table).map(([dotted, value]) => [oid(dotted).toString('hex'), value]),
  );
  return identifier => {
    const found = byEncoding.get(withTag(TAG.oid, childrenOf(identifier)[0]).der.toString('hex'));
    ensure(found, 'The algorithm is not supported');
    return found;
  };
}

export const hashNamed = lookupOf({
  [SHA256_OID]: 'sha256',
  '2.16.840.1.101.3.4.2.2': 'sha384',
  '2.16.840.1.101.3.4.2.3': 'sha512',
});

export const schemeNamed = lookupOf<SignatureScheme>({
  '1.2.840.113549.1.1.1': {},
  '1.2.840.113549.1.1.5': { hash: 'sha1' },
  '1.2.840.113549.1.1.10': { padding: constants.RSA_PKCS1_PSS_PADDING },
  [RSA_SHA256_OID]: { hash: 'sha256' },
  '1.2.840.113549.1.1.12': { hash: 'sha384' },
  '1.2.840.113549.1.1.13': { hash: 'sha512' },
  '1.2.840.10045.2.1': {},
  [ECDSA_SHA256_OID]: { hash: 'sha256' },
  '1.2.840.10045.4.3.3': { hash: 'sha384' },
  '1.2.840.10045.4.3.4': { hash: 'sha512' },
});

export function isSignedBy(
  key: KeyObject,
  { hash, padding }: SignatureScheme,
  data: Uint8Array,
  signature: Uint8Array,
): boolean {
  return hash !== undefined && verify(hash, data, { key, padding }, signature);
}

export const SHA256_IDENTIFIER = sequence(oid(SHA256_OID), encode(TAG.null));
const RSA_IDENTIFIER = sequence(oid(RSA_SHA256_OID), encode(TAG.null));
const ECDSA_IDENTIFIER = sequence(oid(ECDSA_SHA256_OID));

/** The AlgorithmIdentifier of a SHA-256 signature by this key. */
export function signatureIdentifier(key: KeyObject): Buffer {
  return key.asymmetricKeyType === 'ec' ? ECDSA_IDENTIFIER : RSA_IDENTIFIER;
}
