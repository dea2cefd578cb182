import pg from 'pg';
import type { Database } from './database';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 5;

/**
 * A write that spans several envelopes cannot take all its locks in one order. PostgreSQL ends a
 * deadlock by undoing either side, which is then run again: `work` must change only the database.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
