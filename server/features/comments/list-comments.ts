import { envelopeIdOf } from '../documents/envelope-id';
import { readEnvelope } from '@server/store/envelopes/access';
import type { Handler } from '@server/http/handler';

export const listComments: Handler<'listComments'> = async context => {
  await readEnvelope(context, await envelopeIdOf(context));
  const items = await context.services.database
    .selectFrom('comments')
    .select(['id', 'documentId', 'authorId', 'authorName', 'page', 'body', 'createdAt'])
    .where('documentId', '=', context.params.id)
    .where('deletedAt', 'is', null)
    .orderBy('sequence')
    .execute();
  return { items };
};
