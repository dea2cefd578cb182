import {
  ApiToken,
  CreatedApiToken,
  CreatedWebhook,
  IntegrationQuery,
  NewApiToken,
  NewWebhook,
  Webhook,
} from '../schemas/integration';
import { listOf, type Call } from './call-shape';

export const INTEGRATION_CALLS = {
  listApiTokens: {
    route: 'GET /api-tokens',
    access: 'session',
    query: IntegrationQuery,
    reply: listOf(ApiToken),
  },
  createApiToken: {
    route: 'POST /api-tokens',
    access: 'session',
    body: NewApiToken,
    reply: CreatedApiToken,
    revealsSecret: true,
  },
  revokeApiToken: { route: 'DELETE /api-tokens/:id', access: 'session' },

  listWebhooks: {
    route: 'GET /webhooks',
    access: 'session',
    query: IntegrationQuery,
    reply: listOf(Webhook),
  },
  createWebhook: {
    route: 'POST /webhooks',
    access: 'session',
    body: NewWebhook,
    reply: CreatedWebhook,
    revealsSecret: true,
  },
  deleteWebhook: { route: 'DELETE /webhooks/:id', access: 'session' },
} as const satisfies Record<string, Call>;
