import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { Readable } from 'node:stream';

export const downloadLogo: Handler<'downloadLogo'> = async ({ services, params, reply }) => {
  const { png } = await services.database
    .selectFrom('logos')
    .select('png')
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  reply.header('cache-control', 'public, max-age=31536000, immutable');
  return Readable.from([png]);
};
