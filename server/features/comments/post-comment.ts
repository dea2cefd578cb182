import { LacreError } from '@core/errors';
import { MAX_COMMENTS } from '@core/limits';
import { isOnSenderSide } from '@core/rules/state';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import type { Database } from '@server/platform/database/database';
import { nameIn } from '@server/store/envelopes/people';
import { saveDocument } from '@server/store/envelopes/save-envelope';
import { envelopeIdOfDocument, findById } from '@server/store/envelopes/stored-envelope';
import { randomUUID } from 'node:crypto';

/** Deleted ones count too: each is a line of the audit trail, which must fit in a sealed file. */
async function limitComments(transaction: Database, documentId: string): Promise<void> {
  const { count } = await transaction
    .selectFrom('comments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('documentId', '=', documentId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_COMMENTS) throw new LacreError('too_many_comments');
}

export const postComment: Handler<'postComment'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  const documentId = call.params.id;
  const envelopeId = await envelopeIdOfDocument(transaction, documentId);
  const createdAt = services.clock().toISOString();
  const comment = { ...body, id: randomUUID(), documentId, authorId: caller.id, createdAt };

  const after = await changeEnvelope(call, envelopeId, 'comment', async ({ envelope }) => {
    const { fileName, pageCount, commentCount } = findById(envelope.documents, documentId);
    if (body.page > pageCount) throw new LacreError('invalid_request', { field: 'page' });
    await limitComments(transaction, documentId);

    await transaction
      .insertInto('comments')
      .values({
        ...comment,
        authorName: nameIn(envelope, caller),
        bySenderSide: Number(isOnSenderSide(envelope, caller)),
      })
      .execute();
    await saveDocument(transaction, documentId, { commentCount: commentCount + 1 });
    const details = { documentId, document: fileName, page: String(body.page) };
    return [{ type: 'commented', details }];
  });
  return { ...comment, authorName: nameIn(after, caller) };
});
