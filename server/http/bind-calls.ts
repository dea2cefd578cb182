import { routeOf, type CallName } from '@core/api/call';
import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { notFound } from '@core/errors';
import type { Services } from '@server/platform/services';
import { authenticate, type Identity } from '@server/store/accounts/authenticate';
import type { FastifyInstance } from 'fastify';
import type { IncomingMessage } from 'node:http';
import type { Context, Handlers } from './handler';
import { parseFields } from './parse-input';
import { requestLocale } from './request-locale';

/** Every path parameter is an id or a token, in hex. */
function readParams(params: Record<string, string>): Record<string, string> {
  const entries = Object.entries(params);
  if (entries.some(([, value]) => !/^[0-9a-f-]+$/i.test(value))) throw notFound();
  return Object.fromEntries(entries.map(([name, value]) => [name, value.toLowerCase()]));
}

function withoutBlanks(query: unknown): object {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
}

/** Many clients declare a type on every call, even one that sends nothing. */
function ignoreTypeOfEmptyBody({ headers }: IncomingMessage): void {
  const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
  if (isEmpty) delete headers['content-type'];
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
      ignoreTypeOfEmptyBody(request.raw);
      if (call.access === 'open') return;
      const { authorization } = request.headers;
      request.setDecorator('identity', await authenticate(services, authorization, call.access));
    },
    async handler(request, reply) {
      const locale = requestLocale(request);
      const answer = await handlers[name]({
        ...request.getDecorator<Identity | null>('identity'),
        params: readParams(request.params),
        query: parseFields(call.query, withoutBlanks(request.query), locale),
        body: parseFields(call.body, request.body ?? {}, locale),
        name,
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
  for (const name of Object.keys(CALLS) as CallName[]) bindCall(fastify, services, name, handlers);
}
