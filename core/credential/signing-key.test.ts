import bigInt from 'big-integer';
import fc from 'fast-check';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { powerModulo } from './montgomery';
import { createSigningKey } from './signing-key';

const sha256 = content => createHash('sha256').update(content).digest();

function generate(modulusLength, publicExponent = 65537) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength, publicExponent });
  const jwk = privateKey.export({ format: 'jwk' });
  const [modulus, exponent, p, q, dP, dQ, qInv] = ['n', 'e', 'p', 'q', 'dp', 'dq', 'qi'].map(name =>
    BigInt(`0x${Buffer.from(jwk[name], 'base64url').toString('hex')}`),
  );
  return { privateKey, numbers: { modulus, exponent, p, q, dP, dQ, qInv } };
}

describe('powerModulo', () => {
  it('agrees with plain modular arithmetic', () => {
    const natural = fc.bigInt({ min: 0n, max: 1n << 300n });
    fc.assert(
      fc.property(natural, natural, natural, (base, exponent, half) => {
        const modulus = 2n * half + 3n;
        expect(String(powerModulo(modulus)(base, exponent))).toBe(
          bigInt(base).modPow(exponent, modulus).toString(),
        );
      }),
      { numRuns: 500 },
    );
  });
});

describe('a signing key', () => {
  const { privateKey, numbers } = generate(1024);

  it.each([
    [1024, 3],
    [1031, 65537],
    [2048, 65537],
  ])('of %i bits and exponent %i signs as OpenSSL does, however it is blinded', (bits, e) => {
    const pair = generate(bits, e);
    const contents = fc.array(fc.uint8Array(), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(contents, fc.string(), (messages, seed) => {
        const key = createSigningKey(pair.numbers);
        const random = outputLength =>
          createHash('shake256', { outputLength }).update(seed).digest();
        for (const message of messages) {
          expect(Buffer.from(key.sign(sha256(message), random))).toEqual(
            sign('sha256', message, pair.privateKey),
          );
        }
      }),
      { numRuns: 15 },
    );
  });

  it('signs alike whichever prime is the larger', () => {
    const { p, q, dP, dQ } = numbers;
    const qInv = BigInt(bigInt(p).modInv(q).toString());
    const key = createSigningKey({ ...numbers, p: q, q: p, dP: dQ, dQ: dP, qInv });
    fc.assert(
      fc.property(fc.uint8Array(), message => {
        expect(Buffer.from(key.sign(sha256(message), randomBytes))).toEqual(
          sign('sha256', message, privateKey),
        );
      }),
      { numRuns: 30 },
    );
  });

  it('keeps the leading zero of a signature', () => {
    let count = 0;
    while (sign('sha256', Buffer.from(`${count}`), privateKey)[0] !== 0) count++;
    expect(Buffer.from(createSigningKey(numbers).sign(sha256(`${count}`), randomBytes))).toEqual(
      sign('sha256', Buffer.from(`${count}`), privateKey),
    );
  });

  it('does not sign unblinded', () => {
    const zeros = vi.fn(length => new Uint8Array(length));
    expect(() => createSigningKey(numbers).sign(sha256('a'), zeros)).toThrow();
    expect(zeros).toHaveBeenCalled();
  });

  it('withholds a miscalculated signature', () => {
    const faulty = createSigningKey({ ...numbers, dP: numbers.dP ^ 4n });
    expect(() => faulty.sign(sha256('a'), randomBytes)).toThrow(/damaged/);
  });

  it('signs nothing but a SHA-256 digest', () => {
    expect(() => createSigningKey(numbers).sign(new Uint8Array(20), randomBytes)).toThrow(
      /SHA-256/,
    );
  });

  it('shows nothing when serialised', () => {
    expect(JSON.stringify(createSigningKey(numbers))).toBe('{}');
  });
});
