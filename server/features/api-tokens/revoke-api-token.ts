import { notFound } from '@server/http/errors';
import type { Handler } from '@server/http/handler';

export const revokeApiToken: Handler<'revokeApiToken'> = async ({ services, caller, params }) => {
  await services.database
    .deleteFrom('accessTokens')
    .where('id', '=', params.id)
    .where('userId', '=', caller.id)
    .where('kind', '=', 'api')
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};
