import { hex } from '@scure/base';
import bigInt, { type BigInteger } from 'big-integer';
import { CredentialError } from './credential-error';
import { byteLengthOf, bytesOf } from './digits';
import { powerModulo } from './montgomery';
import type { RsaPrivateKey } from './private-key';

export type RandomBytes = (length: number) => Uint8Array;

/** An unlocked key. Its numbers live in a closure, so it cannot be logged, stored or sent. */
export interface SigningKey {
  /** RSASSA-PKCS1-v1_5 over a SHA-256 digest. */
  sign(digest: Uint8Array, randomBytes: RandomBytes): Uint8Array<ArrayBuffer>;
}

/** Multiplied in before the private operation and out after it, so its timing tells nothing. */
interface Blinding {
  factor: BigInteger;
  inverse: BigInteger;
}

const SHA256_BYTES = 32;
const SHA256_DIGEST_INFO = '3031300d060960864801650304020105000420';

function padDigest(digest: Uint8Array, length: number): bigint {
  if (digest.length !== SHA256_BYTES) throw new RangeError('Expected a SHA-256 digest');
  const tail = `00${SHA256_DIGEST_INFO}${hex.encode(digest)}`;
  return BigInt(`0x0001${tail.padStart(2 * (length - 2), 'f')}`);
}

function toNative(value: BigInteger): bigint {
  return BigInt(value.toString());
}

export function createSigningKey(key: RsaPrivateKey): SigningKey {
  const { modulus, exponent, p, q, dP, dQ, qInv } = key;
  const length = byteLengthOf(modulus);
  const [powerN, powerP, powerQ] = [powerModulo(modulus), powerModulo(p), powerModulo(q)];
  let blinding: Blinding | undefined;

  function freshBlinding(randomBytes: RandomBytes): Blinding {
    const random = BigInt(`0x${hex.encode(randomBytes(length - 1))}`);
    return { factor: bigInt(powerN(random, exponent)), inverse: bigInt(random).modInv(modulus) };
  }

  // Squaring gives the next pair without another inverse, as OpenSSL does.
  function nextBlinding({ factor, inverse }: Blinding): Blinding {
    return { factor: factor.square().mod(modulus), inverse: inverse.square().mod(modulus) };
  }

  /** By the Chinese remainder theorem: RFC 8017, section 5.2.1. */
  function privateOperation(message: bigint): BigInteger {
    const modP = bigInt(powerP(message, dP));
    const modQ = bigInt(powerQ(message, dQ));
    const lift = modP.add(p).subtract(modQ.mod(p)).multiply(qInv).mod(p);
    return lift.multiply(q).add(modQ);
  }

  return {
    sign(digest, randomBytes) {
      const message = padDigest(digest, length);
      blinding = blinding ? nextBlinding(blinding) : freshBlinding(randomBytes);
      const blinded = toNative(blinding.factor.multiply(message).mod(modulus));
      const signature = toNative(privateOperation(blinded).multiply(blinding.inverse).mod(modulus));
      // One miscalculated signature would give the key's primes away.
      if (powerN(signature, exponent) !== message) throw new CredentialError('key_damaged');
      return bytesOf(signature, length);
    },
  };
}
