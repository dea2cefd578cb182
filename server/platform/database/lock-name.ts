import { sql } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './dialect';

/** Makes transactions that name the same lock take turns, where there is no row to lock. */
export async function lockName(transaction: Database, name: string): Promise<void> {
  if (!isPostgres(transaction)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
