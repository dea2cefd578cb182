import type { Handler } from '@server/http/handler';
import { readOwned } from '@server/store/teams/integration-owner';

export const listApiTokens: Handler<'listApiTokens'> = async ({ services, caller, query }) => ({
  items: await services.database
    .selectFrom('accessTokens')
    .select(['id', 'teamId', 'userId as creatorId', 'name', 'createdAt', 'lastUsedAt'])
    .where(await readOwned(services.database, caller, query.teamId))
    .where('kind', '=', 'api')
    .orderBy('createdAt', 'desc')
    .execute(),
});
