import { LacreError } from '@core/errors';
import { MAX_COMMENTS } from '@core/limits';
import { randomUUID } from 'node:crypto';
import { envelopeIdOf } from '../documents/envelope-id';
import { changeEnvelope } from '@server/store/envelopes/access';
import { findById } from '@server/store/envelopes/stored-envelope';
import { nameIn, recordEvents } from '../feed/record-events';
import type { Handler } from '@server/http/handler';
import { countComment } from './count-comment';

export const postComment: Handler<'postComment'> = async context =>
  changeEnvelope(context, await envelopeIdOf(context), 'comment', async change => {
    const { caller, body } = context;
    const {
      id: documentId,
      pageCount,
      fileName,
    } = findById(change.envelope.documents, context.params.id);
    if (body.page > pageCount) throw new LacreError('invalid_request', { field: 'page' });
    // Deleted ones count too: each is a line of the audit trail, which must fit in a sealed file.
    const earlier = await change.transaction
      .selectFrom('comments')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('documentId', '=', documentId)
      .executeTakeFirstOrThrow();
    if (earlier.count >= MAX_COMMENTS) throw new LacreError('too_many_comments');

    const comment = {
      ...body,
      id: randomUUID(),
      documentId,
      authorId: caller.id,
      authorName: nameIn(change.envelope, caller),
      createdAt: change.now,
    };
    await change.transaction.insertInto('comments').values(comment).execute();
    await countComment(change, documentId, 1);
    const details = { documentId, document: fileName, page: String(body.page) };
    await recordEvents(change, [{ type: 'commented', details }]);
    return comment;
  });
