import { routeOf, type Call, type CallName } from '@core/api/call';
import { CALLS } from '@core/api/calls';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../auth/authenticate';
import type { Services } from '../platform/services';
import { notFound } from './errors';
import type { Context, Handlers, Identity } from './handler';
import { parseInput } from './parse-input';
import { requestLocale } from './request-locale';

/** Every path parameter is an id or a token, in hex. */
function readParams(params: Record<string, string>): Record<string, string> {
  const entries = Object.entries(params);
  if (entries.some(([, value]) => !/^[0-9a-f-]+$/i.test(value))) throw notFound();
  return Object.fromEntries(entries.map(([name, value]) => [name, value.toLowerCase()]));
}

function bindCall<Name extends CallName>(
  fastify: FastifyInstance,
  services: Services,
  name: Name,
  handlers: Handlers,
): void {
  const call: Call = CALLS[name];
  const { method, path } = routeOf(name);
  fastify.route<{ Params: Record<string, string> }>({
    method,
    url: path,
    // Before the body is read, so that a stranger's costs nothing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (call.access === 'open') return;
      const { authorization } = request.headers;
      request.setDecorator('identity', await authenticate(services, authorization, call.access));
    },
    async handler(request, reply) {
      const locale = requestLocale(request);
      const answer = await handlers[name]({
        ...request.getDecorator<Identity | null>('identity'),
        params: readParams(request.params),
        query: call.query && parseInput(call.query, request.query, locale),
        body: call.body && parseInput(call.body, request.body ?? {}, locale),
        services,
        locale,
        request,
        reply,
      } as unknown as Context<Name>);
      if (call.file) reply.type(call.file);
      return reply.code(answer === undefined ? 204 : 200).send(answer);
    },
  });
}

export function bindCalls(fastify: FastifyInstance, services: Services, handlers: Handlers): void {
  fastify.decorateRequest('identity', null);
  // Many clients declare JSON on every call, even one that sends nothing.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
  for (const name of Object.keys(CALLS) as CallName[]) bindCall(fastify, services, name, handlers);
}
