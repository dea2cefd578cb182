import type { Kysely } from 'kysely';
import { required } from './columns';

export async function createRevokedSeals(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('revokedSeals')
    .addColumn('fingerprint', 'text', column => column.primaryKey())
    .$call(required('text', 'revokedAt'))
    .execute();
}
