import { SHA1Algo, SHA256Algo, WordArray } from 'crypto-es';
import fc from 'fast-check';
import { pbkdf2Sync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { pbkdf2 } from './pbkdf2';

const words = (text: string) => new WordArray(Buffer.from(text));

describe('pbkdf2', () => {
  it('gives the key of RFC 6070’s third example', () => {
    const derivation = { hash: SHA1Algo, salt: words('salt'), rounds: 4096, keySize: 5 };
    expect(pbkdf2(words('password'), derivation).toString()).toBe(
      '4b007901b765489abead49d926f721d065a429c1',
    );
  });

  it.each([
    ['sha1', SHA1Algo],
    ['sha256', SHA256Algo],
  ])('agrees with OpenSSL on %s, for passwords on both sides of a block’s size', (name, hash) => {
    const password = fc
      .oneof(fc.nat(150), fc.constantFrom(0, 63, 64, 65))
      .chain(length => fc.uint8Array({ minLength: length, maxLength: length }));
    const salt = fc.uint8Array({ maxLength: 80, size: 'max' });
    const count = fc.integer({ min: 1, max: 20 });
    fc.assert(
      fc.property(password, salt, count, count, (secret, bytes, rounds, keySize) => {
        const derivation = { hash, salt: new WordArray(bytes), rounds, keySize };
        expect(pbkdf2(new WordArray(secret), derivation).toString()).toBe(
          pbkdf2Sync(secret, bytes, rounds, keySize * 4, name).toString('hex'),
        );
      }),
    );
  });
});
