import type { Kysely } from 'kysely';
import { createIndex } from './columns';

export async function addProgramsFields(database: Kysely<unknown>): Promise<void> {
  for (const name of ['externalId', 'bulkSendId']) {
    await database.schema.alterTable('envelopes').addColumn(name, 'text').execute();
    await createIndex(database, 'envelopes', name);
  }
  await database.schema
    .alterTable('envelopes')
    .addColumn('sendMail', 'integer', column => column.notNull().defaultTo(1))
    .execute();
}
