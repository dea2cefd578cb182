import { notFound } from '@server/http/errors';
import type { Services } from '@server/platform/services';

/** The envelope of the document that the call's path names. */
export async function envelopeIdOf({
  services,
  params,
}: {
  services: Services;
  params: { id: string };
}): Promise<string> {
  const { envelopeId } = await services.database
    .selectFrom('documents')
    .select('envelopeId')
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  return envelopeId;
}
