import { LacreError } from '@core/errors';
import { changeEnvelope } from '@server/store/envelopes/access';
import { notFound } from '@server/http/errors';
import type { Handler } from '@server/http/handler';
import { countComment } from './count-comment';

export const deleteComment: Handler<'deleteComment'> = async context => {
  const { id } = context.params;
  const comment = await context.services.database
    .selectFrom('comments')
    .innerJoin('documents', 'documents.id', 'comments.documentId')
    .select(['authorId', 'documentId', 'envelopeId'])
    .where('comments.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  await changeEnvelope(context, comment.envelopeId, 'comment', async change => {
    if (comment.authorId !== context.caller.id) throw new LacreError('forbidden');
    await change.transaction
      .updateTable('comments')
      .set({ deletedAt: change.now })
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await countComment(change, comment.documentId, -1);
  });
};
