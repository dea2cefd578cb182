import { UnreachableError } from '@/api/unreachable-error';

export type CredentialCrypto = typeof import('./credential-crypto');

/** The ASN.1, cipher and big-number code stays out of the app's start. A browser fetches it. */
export function loadCredentialCrypto(): Promise<CredentialCrypto> {
  return import('./credential-crypto').catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
}
