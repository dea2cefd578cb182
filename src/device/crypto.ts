import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}

/** Not the library's `getRandomBytes`, which turns to Math.random in development builds. */
export function randomBytes(length: number): Uint8Array {
  return getRandomValues(new Uint8Array(length));
}
