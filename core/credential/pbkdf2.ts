import { HMAC, WordArray, type SHA1Algo } from 'crypto-es';

/** SHA-1 or SHA-256, which have the same shape and block size. */
export type Hash = new () => SHA1Algo;

export interface Derivation {
  hash: Hash;
  salt: WordArray;
  rounds: number;
  /** In 32-bit words, as crypto-es counts. */
  keySize: number;
}

const BLOCK_WORDS = 16;
const INNER_PAD = 0x36363636;
const OUTER_PAD = 0x5c5c5c5c;

/** Half of HMAC: replaces the digest at the start of a padded block by its hash under the key. */
function keyedHash(hash: Hash, key: WordArray, pad: number): (block: number[]) => void {
  class Keyed extends hash {
    afterKey(): (block: number[]) => void {
      const padded = Array.from({ length: BLOCK_WORDS }, (_, at) => (key.words[at] ?? 0) ^ pad);
      this.update(new WordArray(padded));
      const state = this._hash.words;
      const start = [...state];
      return block => {
        for (let at = 0; at < start.length; at++) state[at] = start[at] ?? 0;
        this._doProcessBlock(block, 0);
        for (let at = 0; at < start.length; at++) block[at] = state[at] ?? 0;
      };
    }
  }
  return new Keyed().afterKey();
}

/** The last block of a message that is a key's block and then this digest: FIPS 180-4, 5.1.1. */
function paddedBlock(digest: readonly number[]): number[] {
  const zeros = new Array<number>(BLOCK_WORDS - digest.length - 2).fill(0);
  return [...digest, 1 << 31, ...zeros, (BLOCK_WORDS + digest.length) * 32];
}

/**
 * RFC 8018, section 5.2, over crypto-es's hashes. The library's own PBKDF2 hashes the password's
 * two blocks again in every round, which is most of the wait for a signature on a phone.
 */
export function pbkdf2(
  password: WordArray,
  { hash, salt, rounds, keySize }: Derivation,
): WordArray {
  const key = password.sigBytes > BLOCK_WORDS * 4 ? new hash().finalize(password) : password;
  const inner = keyedHash(hash, key, INNER_PAD);
  const outer = keyedHash(hash, key, OUTER_PAD);
  const derived: number[] = [];

  for (let index = 1; derived.length < keySize; index++) {
    const sum = new HMAC(hash, key).update(salt).finalize(new WordArray([index])).words;
    const block = paddedBlock(sum);
    for (let round = 1; round < rounds; round++) {
      inner(block);
      outer(block);
      for (let at = 0; at < sum.length; at++) sum[at] = (sum[at] ?? 0) ^ (block[at] ?? 0);
    }
    derived.push(...sum);
  }
  return new WordArray(derived.slice(0, keySize));
}
