import { LacreError } from '@core/errors';
import fastifyStatic from '@fastify/static';
import type { Settings } from '@server/platform/settings/settings';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { basename } from 'node:path';
import { VIEWER_HEADERS } from './security-headers';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const HTML = /\.html(\.br|\.gz)?$/;

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && Boolean(headers.accept?.includes('text/html'));
}

/** Serves the app from the API's origin. The app's own router answers for any other page. */
export async function registerBrowserBuild(
  fastify: FastifyInstance,
  { webFolder }: Settings,
): Promise<void> {
  if (webFolder) {
    await fastify.register(fastifyStatic, {
      root: webFolder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = CONTENT_HASH.test(basename(path));
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        if (hashed && HTML.test(path)) reply.headers(VIEWER_HEADERS);
      },
    });
  }
  fastify.setNotFoundHandler((request, reply) => {
    if (!webFolder || !isNavigation(request)) throw new LacreError('not_found');
    return reply.sendFile('index.html');
  });
}
