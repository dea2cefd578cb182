import type { Handler } from '@server/http/handler';
import { presentWebhook } from './present-webhook';

export const listWebhooks: Handler<'listWebhooks'> = async ({ services, caller }) => {
  const rows = await services.database
    .selectFrom('webhooks')
    .selectAll()
    .where('userId', '=', caller.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return { items: rows.map(presentWebhook) };
};
