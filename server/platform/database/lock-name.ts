import { CompiledQuery } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './dialect';

const LOCK = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';

/** Makes transactions that name the same lock take turns, where there is no row to lock. */
export async function lockName(transaction: Database, name: string): Promise<void> {
  if (!isPostgres(transaction)) return;
  await transaction.executeQuery(CompiledQuery.raw(LOCK, [name]));
}
