import type { Handler } from '@server/http/handler';

export const signOut: Handler<'signOut'> = async ({ services, tokenId }) => {
  await services.database.deleteFrom('accessTokens').where('id', '=', tokenId).execute();
};
