import { identityColumn } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { createIndex, optional, reference, required } from './columns';

export async function createActivityTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('comments')
    .$call(identityColumn(database, 'sequence'))
    .$call(reference('documentId', 'documents.id'))
    .$call(reference('authorId', 'users.id'))
    .$call(required('text', 'id', 'authorName', 'body', 'createdAt'))
    .$call(required('integer', 'page'))
    .$call(optional('text', 'deletedAt'))
    .addUniqueConstraint('commentsId', ['id'])
    .execute();
  await createIndex(database, 'comments', 'documentId', 'sequence');

  await schema
    .createTable('events')
    .$call(identityColumn(database, 'sequence'))
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'id', 'type', 'details', 'createdAt'))
    .$call(optional('text', 'actorId', 'actorName', 'actorEmail'))
    .addUniqueConstraint('eventsId', ['id'])
    .execute();
  await createIndex(database, 'events', 'envelopeId', 'sequence');

  await schema
    .createTable('feeds')
    .$call(required('text', 'email'))
    .$call(required('bigint', 'lastPosition', 'readPosition', 'unreadCount'))
    .addPrimaryKeyConstraint('feedsKey', ['email'])
    .execute();

  await schema
    .createTable('feedEntries')
    .$call(required('text', 'email'))
    .$call(required('bigint', 'position', 'eventSequence'))
    .$call(required('integer', 'yourTurn', 'unread'))
    .addPrimaryKeyConstraint('feedEntriesKey', ['email', 'position'])
    .execute();

  await schema
    .createTable('inboxEntries')
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'email', 'folder', 'updatedAt'))
    .$call(optional('text', 'shortSearchText'))
    .addPrimaryKeyConstraint('inboxEntriesKey', ['envelopeId', 'email'])
    .execute();
  const order = ['updatedAt', 'envelopeId'];
  await createIndex(database, 'inboxEntries', 'email', 'folder', ...order);
  // A search reads one person's stretch of this index, and nothing else.
  await createIndex(database, 'inboxEntries', 'email', ...order, 'folder', 'shortSearchText');
}
