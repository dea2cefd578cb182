import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import type { NotNull } from 'kysely';

export const getSealedRecord: Handler<'getSealedRecord'> = async ({ services, params }) => {
  const { envelopeId, testEvidence, ...record } = await services.database
    .selectFrom('documents')
    .innerJoin('envelopes', 'envelopes.id', 'documents.envelopeId')
    .select([
      'envelopeId',
      'sha256 as originalSha256',
      'signedSha256',
      'completedAt',
      'testEvidence',
    ])
    .where('verificationToken', '=', params.token)
    .$narrowType<{ signedSha256: NotNull; completedAt: NotNull }>()
    .executeTakeFirstOrThrow(notFound);
  const signers = await services.database
    .selectFrom('participants')
    .select('id')
    .where('envelopeId', '=', envelopeId)
    .where('role', '=', 'signatory')
    .execute();
  return { ...record, signerCount: signers.length, testEvidence: Boolean(testEvidence) };
};
