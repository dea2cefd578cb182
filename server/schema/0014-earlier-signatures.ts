import { refuse } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';

/** Documents that were stored before have null: nobody counted theirs. */
export async function addEarlierSignatures(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .alterTable('documents')
    .addColumn('earlierSignatureCount', 'integer')
    .execute();
  await refuse(database, {
    name: 'documents_guard_earlier_signatures',
    table: 'documents',
    on: 'update',
    when: 'new.earlier_signature_count is distinct from old.earlier_signature_count',
  });
}
