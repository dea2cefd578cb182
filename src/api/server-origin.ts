import { COMMON_TEXTS } from '@/lang/common';
import { ExplainedError } from '@/lang/explained-error';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Tokens and documents travel in the clear only when they never leave the machine. */
export function secureOrigin(address = ''): string {
  if (URL.canParse(address)) {
    const { protocol, hostname, origin } = new URL(address);
    if (protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname))) return origin;
  }
  throw new ExplainedError(COMMON_TEXTS.insecureServer);
}
