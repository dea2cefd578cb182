import { SHA256_IDENTIFIER } from '@evidence/pki/algorithms';
import { CONTENT } from '@evidence/pki/cms-oids';
import { childrenOf, encode, octetsOf, oid, readElement, sequence, TAG } from '@evidence/pki/der';
import { sha256 } from '@evidence/pki/digest';
import { ensure } from '@evidence/pki/ensure';
import { grantedResponse } from '@evidence/pki/token';
import { signAttributes, writeCms } from '@evidence/pki/write-cms';
import { randomBytes, randomInt } from 'node:crypto';
import type { Identity } from './identity';

// Under the enterprise number that RFC 5612 keeps for examples.
export const TIMESTAMP_POLICY = '1.3.6.1.4.1.32473.3161';
export const RECORD_POLICY = '1.3.6.1.4.1.32473.151';

const GENERALIZED_TIME = 0x18;

export interface TokenQuery {
  digest: Uint8Array;
  nonce?: Uint8Array;
}

export interface TokenTerms extends TokenQuery {
  policy: string;
  time: Date;
}

export function readTokenQuery(request: Uint8Array): TokenQuery {
  const [, imprint, ...options] = childrenOf(readElement(request));
  const nonce = options.find(({ tag }) => tag === TAG.integer)?.content;
  return { digest: octetsOf(childrenOf(imprint)[1]), nonce };
}

/** A whole RFC 3161 answer. Like real providers', half of the serials are negative. */
export function writeTokenResponse(
  { digest, nonce, policy, time }: TokenTerms,
  signer: Identity,
): Buffer {
  ensure(digest.length === 32, 'Only SHA-256 imprints are stamped');
  const digits = time
    .toISOString()
    .replace(/[-:T]/g, '')
    .replace(/\.?0{0,3}Z$/, 'Z');
  const info = sequence(
    encode(TAG.integer, Buffer.of(1)),
    oid(policy),
    sequence(SHA256_IDENTIFIER, encode(TAG.octetString, digest)),
    encode(TAG.integer, Buffer.of(randomInt(1, 0xff)), randomBytes(7)),
    encode(GENERALIZED_TIME, Buffer.from(digits)),
    ...(nonce ? [encode(TAG.integer, nonce)] : []),
  );
  const type = CONTENT.timestampInfo;
  const signed = signAttributes(signer.certificate, signer.privateKey, type, sha256(info));
  return grantedResponse(
    writeCms({ ...signed, chain: signer.chain, content: { type, bytes: info } }),
  );
}
