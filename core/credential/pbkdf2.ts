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

/** HMAC that hashes the key's two blocks once, and goes on from copies: RFC 2104, section 4. */
function keyedHmac(hash: Hash, password: WordArray): (message: WordArray) => WordArray {
  const key = password.sigBytes > BLOCK_WORDS * 4 ? new hash().finalize(password) : password;
  const afterKey = (pad: number): SHA1Algo =>
    new hash().update(
      new WordArray(Array.from({ length: BLOCK_WORDS }, (_, at) => (key.words[at] ?? 0) ^ pad)),
    );
  const inner = afterKey(INNER_PAD);
  const outer = afterKey(OUTER_PAD);
  return message => outer.clone().finalize(inner.clone().finalize(message));
}

/**
 * RFC 8018, section 5.2, over crypto-es's hashes. The library's own PBKDF2 hashes the password's
 * two blocks again in every round, which is most of the wait for a signature on a phone.
 */
export function pbkdf2(
  password: WordArray,
  { hash, salt, rounds, keySize }: Derivation,
): WordArray {
  const hmac = keyedHmac(hash, password);
  const derived: number[] = [];

  for (let index = 1; derived.length < keySize; index++) {
    let link = hmac(salt.clone().concat(new WordArray([index])));
    const sum = [...link.words];
    for (let round = 1; round < rounds; round++) {
      link = hmac(link);
      for (let at = 0; at < sum.length; at++) sum[at] = (sum[at] ?? 0) ^ (link.words[at] ?? 0);
    }
    derived.push(...sum);
  }
  return new WordArray(derived.slice(0, keySize));
}
