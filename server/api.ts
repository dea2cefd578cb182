import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { ACCOUNT_HANDLERS } from './handlers/account-handlers';
import { DOCUMENT_HANDLERS } from './handlers/document-handlers';
import { ENVELOPE_HANDLERS } from './handlers/envelope-handlers';
import { EXPORT_HANDLERS } from './handlers/export-handlers';
import { INBOX_HANDLERS } from './handlers/inbox-handlers';
import { INTEGRATION_HANDLERS } from './handlers/integration-handlers';
import { LOGO_HANDLERS } from './handlers/logo-handlers';
import { TEAM_HANDLERS } from './handlers/team-handlers';
import { TEMPLATE_HANDLERS } from './handlers/template-handlers';
import { bindCalls } from './http/bind-calls';
import { sendError } from './http/errors';
import type { Handlers } from './http/handler';
import { buildOpenApi } from './http/openapi';
import type { Services } from './platform/services';

const HANDLERS: Handlers = {
  ...ACCOUNT_HANDLERS,
  ...INBOX_HANDLERS,
  ...ENVELOPE_HANDLERS,
  ...DOCUMENT_HANDLERS,
  ...INTEGRATION_HANDLERS,
  ...TEAM_HANDLERS,
  ...EXPORT_HANDLERS,
  ...TEMPLATE_HANDLERS,
  ...LOGO_HANDLERS,
};

export async function registerApi(fastify: FastifyInstance, services: Services): Promise<void> {
  fastify.setErrorHandler(sendError);
  await fastify.register(multipart);
  bindCalls(fastify, services, HANDLERS);
  const openApi = buildOpenApi();
  fastify.get('/openapi.json', async () => openApi);
}
