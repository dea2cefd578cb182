import type { Kysely } from 'kysely';
import { createIndex, idColumn, optional, reference, required } from './columns';

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('users')
    .$call(idColumn)
    .$call(required('text', 'email', 'fullName', 'locale', 'createdAt'))
    .$call(optional('text', 'taxId'))
    .addUniqueConstraint('usersEmail', ['email'])
    .execute();

  await schema
    .createTable('signInCodes')
    .$call(required('text', 'email', 'codeHash', 'expiresAt'))
    .$call(required('integer', 'triesLeft'))
    .addPrimaryKeyConstraint('signInCodesKey', ['email'])
    .execute();

  await schema
    .createTable('accessTokens')
    .$call(idColumn)
    .$call(reference('userId', 'users.id'))
    .$call(required('text', 'kind', 'name', 'tokenHash', 'createdAt'))
    .$call(optional('text', 'lastUsedAt', 'expiresAt'))
    .addUniqueConstraint('accessTokensHash', ['tokenHash'])
    .execute();
  await createIndex(database, 'accessTokens', 'userId', 'kind');

  await schema
    .createTable('webhooks')
    .$call(idColumn)
    .$call(reference('userId', 'users.id'))
    .$call(required('text', 'url', 'secret', 'createdAt'))
    .$call(optional('text', 'lastAttemptAt'))
    .$call(optional('integer', 'lastAttemptDelivered'))
    .execute();
  await createIndex(database, 'webhooks', 'userId');
}
