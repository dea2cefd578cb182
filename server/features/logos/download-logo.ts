import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { findLogo } from '@server/store/teams/logos';
import { Readable } from 'node:stream';

export const downloadLogo: Handler<'downloadLogo'> = async ({ services, params, reply }) => {
  const png = await findLogo(services.database, params.id);
  if (!png) throw notFound();
  reply.header('cache-control', 'public, max-age=31536000, immutable');
  return Readable.from([png]);
};
