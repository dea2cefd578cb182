import type { SignerCertificate } from './certificate';
import { CredentialError, isWrongPassword } from './credential-error';
import { decryptPrivateKey } from './private-key';
import { createSigningKey, type SigningKey } from './signing-key';

/** Decrypts a .key file, and confirms that it is the certificate's. Throws `CredentialError`. */
export function unlockKey(
  keyFile: Uint8Array,
  password: string,
  { publicKey }: Pick<SignerCertificate, 'publicKey'>,
): SigningKey {
  const key = decryptPrivateKey(keyFile, password);
  if (key.modulus !== publicKey.modulus || key.exponent !== publicKey.exponent) {
    throw new CredentialError('key_mismatch');
  }
  return createSigningKey(key);
}

/** Finds the certificate's key among several. `pause` is awaited before each try. */
export async function unlockAnyKey(
  keyFiles: readonly Uint8Array[],
  password: string,
  certificate: Pick<SignerCertificate, 'publicKey'>,
  pause: () => Promise<void>,
): Promise<{ keyFile: Uint8Array; key: SigningKey }> {
  const failures: unknown[] = [];
  for (const keyFile of keyFiles) {
    await pause();
    try {
      return { keyFile, key: unlockKey(keyFile, password, certificate) };
    } catch (error) {
      failures.push(error);
    }
  }
  // A key that stayed locked may still be the right one.
  throw failures.find(isWrongPassword) ?? failures[0];
}
