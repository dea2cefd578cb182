/** A number's digits of `width` bits, highest first. On Hermes, `toString` divides for each one. */
export function digitsOf(value: bigint, width: number): number[] {
  const shift = BigInt(width);
  const mask = (1n << shift) - 1n;
  const digits = [];
  for (let rest = value; rest > 0n; rest >>= shift) digits.push(Number(rest & mask));
  return digits.reverse();
}

export function byteLengthOf(value: bigint): number {
  return digitsOf(value, 8).length;
}

/** Big-endian, with leading zeros up to `length`. */
export function bytesOf(value: bigint, length: number): Uint8Array<ArrayBuffer> {
  const digits = digitsOf(value, 8);
  const bytes = new Uint8Array(length);
  bytes.set(digits, length - digits.length);
  return bytes;
}
