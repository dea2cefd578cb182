import type { Kysely } from 'kysely';

export async function addFairShares(database: Kysely<unknown>): Promise<void> {
  await database.schema.alterTable('jobs').addColumn('accountId', 'text').execute();
  await database.schema.alterTable('users').addColumn('suspendedAt', 'text').execute();
}
