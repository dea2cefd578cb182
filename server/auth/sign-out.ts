import type { Handler } from '../http/handler';

export const signOut: Handler<'signOut'> = async ({ services, tokenId }) => {
  await services.database.deleteFrom('accessTokens').where('id', '=', tokenId).execute();
};
