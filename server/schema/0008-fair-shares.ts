import { sql, type Kysely } from 'kysely';
import { createIndex, idColumn, required } from './columns';

async function keepCodesByNetwork(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema.alterTable('signInCodes').renameTo('earlierCodes').execute();
  await schema
    .createTable('signInCodes')
    .$call(idColumn)
    .$call(required('text', 'email', 'codeHash', 'expiresAt'))
    .$call(required('integer', 'triesLeft', 'triesLeftElsewhere'))
    .execute();
  await createIndex(database, 'signInCodes', 'email');
  await sql`insert into sign_in_codes
    select code_hash, email, code_hash, expires_at, tries_left, tries_left
    from earlier_codes`.execute(database);
  await schema.dropTable('earlierCodes').execute();

  await schema
    .createTable('signInNetworks')
    .$call(idColumn)
    .$call(required('text', 'expiresAt'))
    .execute();
}

export async function addFairShares(database: Kysely<unknown>): Promise<void> {
  await keepCodesByNetwork(database);
  await database.schema
    .alterTable('jobs')
    .addColumn('accountId', 'text', column => column.notNull().defaultTo(''))
    .execute();
  await createIndex(database, 'jobs', 'kind', 'accountId', 'runAt', 'id');
  await database.schema.alterTable('users').addColumn('suspendedAt', 'text').execute();
}
