import { isLoopback } from '@server/platform/loopback';
import type { Settings } from '@server/platform/settings/settings';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

/** The page holds an unlocked key: it runs only this origin's scripts and calls no other. */
const APP_POLICY = {
  defaultSrc: [NONE],
  // The QR reader is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // React Native for Web writes its style sheet at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'data:', 'blob:'],
  frameSrc: [SELF],
  workerSrc: [SELF],
  manifestSrc: [SELF],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

/** The viewer brings its own policy. This keeps it out of our origin, even if opened by itself. */
export const VIEWER_HEADERS = {
  'content-security-policy': `sandbox allow-scripts; frame-ancestors ${SELF}`,
  'x-frame-options': 'SAMEORIGIN',
};

export function registerSecurityHeaders(fastify: FastifyInstance, { publicUrl }: Settings): void {
  // Helmet's Fastify plug-in would read these options again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: APP_POLICY },
    xFrameOptions: { action: 'deny' },
    // The viewer's frame has no origin to key by, and Chromium warns of that at every load.
    originAgentCluster: false,
    strictTransportSecurity: !isLoopback(new URL(publicUrl).hostname) && {
      maxAge: TWO_YEARS_SECONDS,
      includeSubDomains: false,
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
