import type { SignerCertificate } from './certificate';
import { CredentialError } from './credential-error';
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
