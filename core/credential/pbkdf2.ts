import { WordArray, type SHA1Algo } from 'crypto-es';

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
const WORD_BITS = 32;
const END_OF_MESSAGE = 0x80000000;

/** One of HMAC's two hashes, which goes on from the state after the key's block: RFC 2104, section 4. */
interface KeyedHash {
  ofMessage(message: WordArray): number[];
  /** The same for a message that is a digest, without copying the hasher. */
  ofDigest(digest: number[]): number[];
}

function keyedHash(hash: Hash, key: WordArray, pad: number): KeyedHash {
  class BlockHash extends hash {
    stateAfter(block: number[], state = this._hash.words): number[] {
      this._hash.words = state.slice();
      this._doProcessBlock(block, 0);
      return this._hash.words;
    }
  }
  const keyBlock = Array.from({ length: BLOCK_WORDS }, (_, at) => (key.words[at] ?? 0) ^ pad);
  const blocks = new BlockHash();
  const afterKey = blocks.stateAfter(keyBlock);

  // A digest and its padding fill one block: FIPS 180-4, section 5.1.1.
  const last = Array<number>(BLOCK_WORDS).fill(0);
  last[afterKey.length] = END_OF_MESSAGE;
  last[BLOCK_WORDS - 1] = (BLOCK_WORDS + afterKey.length) * WORD_BITS;

  return {
    ofMessage: message => new hash().update(new WordArray(keyBlock)).finalize(message).words,
    ofDigest(digest) {
      for (let at = 0; at < digest.length; at++) last[at] = digest[at] ?? 0;
      return blocks.stateAfter(last, afterKey);
    },
  };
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
    let link = outer.ofDigest(inner.ofMessage(salt.clone().concat(new WordArray([index]))));
    const sum = [...link];
    for (let round = 1; round < rounds; round++) {
      link = outer.ofDigest(inner.ofDigest(link));
      for (let at = 0; at < sum.length; at++) sum[at] = (sum[at] ?? 0) ^ (link[at] ?? 0);
    }
    derived.push(...sum);
  }
  return new WordArray(derived.slice(0, keySize));
}
