import type { Handler } from '@server/http/handler';
import { readEnvelope } from '@server/store/envelopes/access';
import { nameIn } from '@server/store/envelopes/people';
import { envelopeIdOfDocument } from '@server/store/envelopes/stored-envelope';

export const listComments: Handler<'listComments'> = async call => {
  const { database } = call.services;
  const envelope = await readEnvelope(call, await envelopeIdOfDocument(database, call.params.id));
  const rows = await database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'documentId', 'authorId', 'page', 'body', 'comments.createdAt'])
    .select(['email', 'authorName', 'bySenderSide'])
    .where('documentId', '=', call.params.id)
    .where('deletedAt', 'is', null)
    .orderBy('sequence')
    .execute();
  return {
    items: rows.map(({ email, authorName, bySenderSide, ...comment }) => {
      const author = { id: comment.authorId, email };
      const asColleague = bySenderSide ? authorName : undefined;
      return { ...comment, authorName: nameIn(envelope, author, asColleague) };
    }),
  };
};
