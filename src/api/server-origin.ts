import { COMMON_TEXTS } from '@/lang/common';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

class InsecureServerError extends Error {
  readonly translated = COMMON_TEXTS.insecureServer;
}

/** Tokens and documents travel in the clear only when they never leave the machine. */
export function secureOrigin(address = ''): string {
  if (URL.canParse(address)) {
    const { protocol, hostname, origin } = new URL(address);
    if (protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname))) return origin;
  }
  throw new InsecureServerError(`The server's address must start with https://, not "${address}"`);
}
