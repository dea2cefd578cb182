import { refuse } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';

/** Documents that were sealed before have null: their evidence file is stored whole. */
export async function addEvidenceRecipes(database: Kysely<unknown>): Promise<void> {
  await database.schema.alterTable('documents').addColumn('evidenceRecipeJson', 'text').execute();
  // It is written once, with the keys of the files that it names.
  await refuse(database, {
    name: 'documents_guard_evidence_recipe',
    table: 'documents',
    on: 'update',
    when: `new.evidence_recipe_json is distinct from old.evidence_recipe_json
      and (old.signed_storage_key is not null or new.signed_storage_key is null)`,
  });
}
