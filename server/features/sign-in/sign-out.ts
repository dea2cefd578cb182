import type { Handler } from '@server/http/handler';

export const signOut: Handler<'signOut'> = async ({ services, tokenId }) => {
  await services.database.deleteFrom('accessTokens').where('id', '=', tokenId).execute();
};

/** For a device that was signed out offline. It kept only the token's hash, which opens nothing. */
export const endSession: Handler<'endSession'> = async ({ services, body }) => {
  await services.database
    .deleteFrom('accessTokens')
    .where('tokenHash', '=', body.tokenHash)
    .where('kind', '=', 'session')
    .execute();
};
