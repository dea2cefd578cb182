import type { Kysely } from 'kysely';
import { createIndex, idColumn, required } from './columns';

/** Lets all that is kept of one person be found, and their devices learn what became of them. */
export async function prepareClosingAccounts(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('endedSessions')
    .$call(idColumn)
    .$call(required('text', 'cause', 'expiresAt'))
    .execute();
  await database.schema.alterTable('idempotentReplies').addColumn('userId', 'text').execute();
  await database.schema.alterTable('signInNetworks').addColumn('email', 'text').execute();
  await createIndex(database, 'idempotentReplies', 'userId');
  await createIndex(database, 'participants', 'email');
}
