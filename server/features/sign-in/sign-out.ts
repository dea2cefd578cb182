import type { Handler } from '@server/http/handler';

export const signOut: Handler<'signOut'> = async ({ services, tokenId }) => {
  await services.database.deleteFrom('accessTokens').where('id', '=', tokenId).execute();
};

/** For a device that has dropped its token. It kept only the hash, which opens nothing. */
export const endSession: Handler<'endSession'> = async ({ services, body }) => {
  await services.database
    .deleteFrom('accessTokens')
    .where('tokenHash', '=', body.tokenHash)
    .where('kind', '=', 'session')
    .execute();
  const ended = await services.database
    .selectFrom('endedSessions')
    .select('cause')
    .where('id', '=', body.tokenHash)
    .executeTakeFirst();
  return { cause: ended?.cause ?? null };
};
