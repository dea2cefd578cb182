import { hex } from '@scure/base';
import { Latin1, WordArray } from 'crypto-es';
import type { Element } from '../encoding/der';
import { CredentialError } from './credential-error';
import { decryptWith, readScheme, type KeyScheme } from './encrypted-key';

/** Each character of a password is one byte. */
export interface PasswordCipher {
  /** Null where the padding shows that the password is wrong. */
  decrypt(ciphertext: Uint8Array, password: string): Uint8Array | null;
  encrypt(plain: Uint8Array, password: string): Uint8Array;
}

function withoutPadding(padded: Uint8Array): Uint8Array | null {
  const length = padded[padded.length - 1] ?? 0;
  const isPadding = length > 0 && padded.subarray(-length).every(byte => byte === length);
  return isPadding ? padded.subarray(0, -length) : null;
}

function cipherFor(scheme: KeyScheme): PasswordCipher {
  return {
    decrypt: (ciphertext, password) =>
      withoutPadding(decryptWith({ ...scheme, ciphertext }, Latin1.parse(password))),
    encrypt(plain, password) {
      const key = scheme.deriveKey(Latin1.parse(password));
      const iv = new WordArray(scheme.iv);
      const { ciphertext } = scheme.engine.encrypt(new WordArray(plain), key, { iv });
      return hex.decode(String(ciphertext));
    },
  };
}

/** The cipher that an algorithm identifier names, or null where it is none that a .key file uses. */
export function pbes2Cipher(scheme: Element | undefined): PasswordCipher | null {
  try {
    return cipherFor(readScheme(scheme));
  } catch (error) {
    if (error instanceof CredentialError && error.problem === 'key_unsupported') return null;
    throw error;
  }
}
