import type { Handler } from '@server/http/handler';

export const listWebhooks: Handler<'listWebhooks'> = async ({ services, caller }) => {
  const rows = await services.database
    .selectFrom('webhooks')
    .select(['id', 'url', 'createdAt', 'lastAttemptAt', 'lastAttemptDelivered'])
    .where('userId', '=', caller.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return {
    items: rows.map(row => ({
      ...row,
      lastAttemptDelivered: row.lastAttemptAt ? Boolean(row.lastAttemptDelivered) : null,
    })),
  };
};
