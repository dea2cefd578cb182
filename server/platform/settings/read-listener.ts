import { createSecureContext } from 'node:tls';
import { describeError } from '../describe-error';
import { isLoopback } from '../loopback';
import type { Environment } from './environment';
import type { Settings } from './settings';

type Listener = Pick<Settings, 'publicUrl' | 'host' | 'port' | 'tls' | 'trustedProxies'>;

const DEFAULT_PORT = 4151;

function readTls(env: Environment): Settings['tls'] {
  const cert = env.required('LACRE_TLS_CERT', 'the certificate chain for LACRE_TLS_KEY');
  const key = env.required('LACRE_TLS_KEY', 'the private key of LACRE_TLS_CERT');
  if (!cert || !key) return null;
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    env.refuse(
      'LACRE_TLS_CERT',
      `and its key must be a matching PEM pair (${describeError(error)})`,
    );
  }
  return { cert, key };
}

export function readListener(env: Environment): Listener {
  const publicUrl = env.required('LACRE_PUBLIC_URL', 'the https:// address that people open');
  const host = env.optional('LACRE_HOST') ?? '127.0.0.1';
  const hasTls = env.has('LACRE_TLS_CERT') || env.has('LACRE_TLS_KEY');
  const isPublic = !isLoopback(host) || (publicUrl && !isLoopback(new URL(publicUrl).hostname));
  if (isPublic && !hasTls && !env.has('LACRE_TRUSTED_PROXIES')) {
    env.refuse(
      'LACRE_TLS_CERT',
      'and LACRE_TLS_KEY, or LACRE_TRUSTED_PROXIES, are required: plain HTTP is for loopback only',
    );
  }
  return {
    publicUrl,
    host,
    port: env.optional('LACRE_PORT') ?? DEFAULT_PORT,
    tls: hasTls ? readTls(env) : null,
    trustedProxies: env.optional('LACRE_TRUSTED_PROXIES') ?? [],
  };
}
