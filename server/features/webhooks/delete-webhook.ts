import { notFound } from '@server/http/errors';
import type { Handler } from '@server/http/handler';

export const deleteWebhook: Handler<'deleteWebhook'> = async ({ services, caller, params }) => {
  await services.database
    .deleteFrom('webhooks')
    .where('id', '=', params.id)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};
