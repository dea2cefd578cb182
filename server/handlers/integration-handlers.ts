import type { INTEGRATION_CALLS } from '@core/api/integration-calls';
import { createApiToken } from '@server/features/api-tokens/create-api-token';
import { listApiTokens } from '@server/features/api-tokens/list-api-tokens';
import { revokeApiToken } from '@server/features/api-tokens/revoke-api-token';
import { createWebhook } from '@server/features/webhooks/create-webhook';
import { deleteWebhook } from '@server/features/webhooks/delete-webhook';
import { listWebhooks } from '@server/features/webhooks/list-webhooks';
import type { Handlers } from '@server/http/handler';

export const INTEGRATION_HANDLERS: Handlers<keyof typeof INTEGRATION_CALLS> = {
  listApiTokens,
  createApiToken,
  revokeApiToken,
  listWebhooks,
  createWebhook,
  deleteWebhook,
};
