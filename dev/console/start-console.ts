import { Name, orBlank, TaxId } from '@core/schemas/fields';
import { normalizeEmail } from '@core/text';
import { isLoopback } from '@server/platform/loopback';
import type { Services } from '@server/platform/services';
import Fastify from 'fastify';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { CREDENTIAL_KINDS } from '../authorities/credentials';
import { fillInbox } from '../samples/fill-inbox';
import { STAND_IN_SERVICES, type StandIns } from '../stand-ins';
import { registerDownloads } from './downloads';
import { consolePage, mailList } from './page';

const HTML = 'text/html; charset=utf-8';

const MailQuery = v.object({ to: v.optional(v.pipe(v.string(), v.transform(normalizeEmail))) });

const CredentialRequest = v.object({
  taxId: TaxId,
  name: Name,
  password: v.pipe(v.string(), v.nonEmpty()),
  representativeTaxId: v.optional(orBlank(TaxId)),
  kind: v.optional(v.picklist(CREDENTIAL_KINDS)),
});

const FaultRequest = v.object({
  service: v.picklist(STAND_IN_SERVICES),
  down: v.optional(v.boolean()),
  delayMs: v.optional(v.pipe(v.number(), v.minValue(0))),
  nonsense: v.optional(v.boolean()),
});

export async function startConsole(
  standIns: StandIns,
  services: Services,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const { authorities, mailbox } = standIns;
  const appUrl = services.settings.publicUrl;
  const inTurn = pLimit(1);
  const fastify = Fastify({ forceCloseConnections: true });

  // A web page whose name resolves to loopback must not read the sign-in codes.
  fastify.addHook('onRequest', async (request, reply) => {
    if (!isLoopback(request.hostname)) await reply.code(403).send();
  });
  fastify.setErrorHandler((error, _request, reply) => {
    if (!v.isValiError(error)) throw error;
    return reply
      .code(400)
      .send({ error: { code: 'invalid_request', message: v.summarize(error.issues) } });
  });

  fastify.get('/', (_request, reply) => reply.type(HTML).send(consolePage(appUrl)));
  fastify.get('/mail.html', (_request, reply) =>
    reply.type(HTML).send(mailList(mailbox.mailTo(), appUrl)),
  );
  fastify.get('/mail', async request => mailbox.mailTo(v.parse(MailQuery, request.query).to));
  fastify.post('/credentials', async request => {
    const { certificate, key } = await authorities.issueCredential(
      v.parse(CredentialRequest, request.body),
    );
    return { certificate: certificate.toString('base64'), key: key.toString('base64') };
  });
  fastify.put('/faults', (request, reply) => {
    const { service, ...fault } = v.parse(FaultRequest, request.body);
    standIns.setFault(service, fault);
    return reply.code(204).send();
  });
  fastify.get('/counts', async () => authorities.counts());
  fastify.post('/samples', async (_request, reply) => {
    await inTurn(() => fillInbox({ services, authorities }));
    return reply.code(204).send();
  });
  registerDownloads(fastify, authorities);

  return { url: await fastify.listen({ host: '127.0.0.1', port }), close: () => fastify.close() };
}
