import { LacreError } from '@core/errors';
import { isLoopback } from '@server/platform/loopback';
import type { FastifyInstance } from 'fastify';

/** Behind a proxy the port speaks plain HTTP: serve only what the proxy says came over TLS. */
export function requireTls(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, _reply, done) => {
    const isProbe = request.routeOptions.url === '/health';
    const allowed = request.protocol === 'https' || isLoopback(request.ip) || isProbe;
    done(allowed ? undefined : new LacreError('tls_required'));
  });
}
