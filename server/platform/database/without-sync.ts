import { CompiledQuery } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './dialect';

const SYNC_LATER = CompiledQuery.raw('pragma synchronous = normal');
const SYNC_AT_COMMIT = CompiledQuery.raw('pragma synchronous = full');

/**
 * For a write that a power cut may undo with no harm. SQLite stops the whole server while it waits
 * for the disk, so this one is left for the next commit to sync. It outlasts a crash all the same.
 */
export function withoutSync<Result>(
  database: Database,
  write: (connection: Database) => Promise<Result>,
): Promise<Result> {
  if (isPostgres(database)) return write(database);
  // Holding the only connection keeps every other write from running meanwhile.
  return database.connection().execute(async connection => {
    await connection.executeQuery(SYNC_LATER);
    try {
      return await write(connection);
    } finally {
      await connection.executeQuery(SYNC_AT_COMMIT);
    }
  });
}
