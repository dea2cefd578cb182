import { sendError } from '@server/http/errors';
import type { Services } from '@server/platform/services';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { registerAppLinks } from './app-links';
import { registerBrowserBuild } from './browser-build';
import { requireTls } from './require-tls';
import { registerSecurityHeaders } from './security-headers';

/** Enough for 25 MB at a third of a megabit. */
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;
const SILENT_CONNECTION_TIMEOUT_MS = 2 * 60 * 1000;

export async function createWebServer(
  services: Services,
  registerApi: (fastify: FastifyInstance, services: Services) => Promise<void>,
): Promise<FastifyInstance> {
  const { settings } = services;
  const behindProxy = settings.trustedProxies.length > 0;
  const loggerInstance: FastifyBaseLogger = services.log;
  const fastify: FastifyInstance = Fastify({
    https: settings.tls,
    trustProxy: behindProxy && settings.trustedProxies,
    loggerInstance,
    genReqId: () => randomUUID(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENT_CONNECTION_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  registerSecurityHeaders(fastify, settings);
  if (behindProxy) requireTls(fastify);
  await registerApi(fastify, services);
  registerAppLinks(fastify, settings);
  await registerBrowserBuild(fastify, settings);
  return fastify;
}

/** Lets the calls in hand finish. Each connection is ended as soon as it falls idle. */
export async function drainWebServer(fastify: FastifyInstance): Promise<void> {
  const timer = setInterval(() => fastify.server.closeIdleConnections(), 50);
  await fastify.close().finally(() => clearInterval(timer));
}
