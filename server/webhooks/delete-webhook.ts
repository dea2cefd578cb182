import { notFound } from '../http/errors';
import type { Handler } from '../http/handler';

export const deleteWebhook: Handler<'deleteWebhook'> = async ({ services, caller, params }) => {
  await services.database
    .deleteFrom('webhooks')
    .where('id', '=', params.id)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};
