import { sql, type Transaction } from 'kysely';
import { isPostgres } from './dialect';

/** Makes transactions that name the same lock take turns, where there is no row to lock. */
export async function lockName<Tables>(
  transaction: Transaction<Tables>,
  name: string,
): Promise<void> {
  if (!isPostgres<Tables>(transaction)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
