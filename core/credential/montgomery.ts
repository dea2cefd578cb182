import { byteLengthOf, digitsOf } from './digits';

export type Power = (base: bigint, exponent: bigint) => bigint;

const WINDOW_BITS = 4;
const SHORT_EXPONENT = 1n << 32n;

/** -1/modulus modulo 2^bits, by Newton's method: each step doubles the bits that are right. */
function negatedInverse(modulus: bigint, bits: bigint): bigint {
  const mask = (1n << bits) - 1n;
  let inverse = 1n;
  for (let right = 1n; right < bits; right *= 2n) {
    inverse = (inverse * (((modulus * inverse) & mask) + 2n)) & mask;
  }
  return inverse;
}

/**
 * Raises to a power modulo an odd number. Hermes divides a BigInt one bit at a time, so the loop
 * uses Montgomery multiplication, which needs only products, masks and shifts.
 */
export function powerModulo(modulus: bigint): Power {
  // With a radix above four times the modulus, products stay in range with no subtraction.
  const bits = BigInt(byteLengthOf(modulus) * 8 + 2);
  const mask = (1n << bits) - 1n;
  const factor = negatedInverse(modulus, bits);
  const radixSquared = (1n << (2n * bits)) % modulus;

  function multiply(a: bigint, b: bigint): bigint {
    const product = a * b;
    return (product + (((product & mask) * factor) & mask) * modulus) >> bits;
  }

  return (base, exponent) => {
    // A public exponent is too short to repay a table of powers.
    const width = exponent < SHORT_EXPONENT ? 1 : WINDOW_BITS;
    const one = multiply(1n, radixSquared);
    const first = multiply(base % modulus, radixSquared);
    const powers = [one, first];
    for (let last = first; powers.length < 2 ** width; powers.push(last)) {
      last = multiply(last, first);
    }

    let result = one;
    for (const digit of digitsOf(exponent, width)) {
      for (let step = 0; step < width; step++) result = multiply(result, result);
      result = multiply(result, powers[digit] ?? one);
    }
    return multiply(result, 1n) % modulus;
  };
}
