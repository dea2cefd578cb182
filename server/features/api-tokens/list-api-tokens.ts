import type { Handler } from '@server/http/handler';

export const listApiTokens: Handler<'listApiTokens'> = async ({ services, caller }) => ({
  items: await services.database
    .selectFrom('accessTokens')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', caller.id)
    .where('kind', '=', 'api')
    .orderBy('createdAt', 'desc')
    .execute(),
});
