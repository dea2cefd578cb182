import { LacreError, notFound } from '@core/errors';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { saveDocument } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';

export const deleteComment: Handler<'deleteComment'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const comment = await transaction
    .selectFrom('comments')
    .innerJoin('documents', 'documents.id', 'comments.documentId')
    .select(['authorId', 'documentId', 'envelopeId'])
    .where('comments.id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);

  await changeEnvelope(call, comment.envelopeId, 'comment', async ({ envelope, now }) => {
    if (comment.authorId !== caller.id) throw new LacreError('forbidden');
    await transaction
      .updateTable('comments')
      .set({ deletedAt: now })
      .where('id', '=', params.id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    const { id, commentCount } = findById(envelope.documents, comment.documentId);
    await saveDocument(transaction, id, { commentCount: commentCount - 1 });
    return [{ type: 'edited' }];
  });
});
