import { UnreachableError } from '@/api/unreachable-error';

export type KeyCode = typeof import('./key-code');

/** The ASN.1, cipher and big-number code stays out of the app's start. A browser fetches it. */
export function loadKeyCode(): Promise<KeyCode> {
  return import('./key-code').catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
}
