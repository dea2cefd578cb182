import type { Handler } from '@server/http/handler';
import { readOwned } from '@server/store/teams/integration-owner';
import { presentWebhook } from './present-webhook';

export const listWebhooks: Handler<'listWebhooks'> = async ({ services, caller, query }) => {
  const rows = await services.database
    .selectFrom('webhooks')
    .selectAll()
    .where(await readOwned(services.database, caller, query.teamId))
    .orderBy('createdAt', 'desc')
    .execute();
  return { items: rows.map(presentWebhook) };
};
