import { openDatabase } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import type { DataSettings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import { scratchFolder, withScratchPath } from '@server/platform/storage/scratch';
import { MIGRATIONS } from '@server/schema/migrations';
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { copyFilesToBucket } from './move-files';
import { copyTables, ensureUnused } from './move-tables';
import { openInstall } from './open-install';

/** Fails while any other process has the database open, and keeps all others out until closed. */
function openExclusively(file: string): Sqlite.Database {
  if (!existsSync(file)) throw new SetupError(`There is nothing to move: ${file} does not exist.`);
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    return database.exec('begin exclusive; rollback');
  } catch (error) {
    database.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new SetupError(`${file} is in use. Stop the server, then move it.`);
  }
}

/**
 * Copies a one-machine install to PostgreSQL and, if the target has one, to its bucket. The rows go
 * last, in one transaction, so an interrupted move leaves only files that the next one reuses.
 */
export async function moveInstall(
  source: DataSettings,
  target: DataSettings,
  onFile: (count: number) => void,
): Promise<{ files: number; rows: number }> {
  if (source.database.kind !== 'sqlite' || target.database.kind !== 'postgres') {
    throw new SetupError('Set LACRE_DATABASE_URL to the PostgreSQL database to move to.');
  }
  const sqlite = openExclusively(source.database.file);
  const postgres = openDatabase(target.database);
  try {
    await ensureUnused(postgres);
    await migrate(postgres, MIGRATIONS);
    const files = await copyFilesToBucket(source, target, onFile);

    await mkdir(scratchFolder(target), { recursive: true, mode: 0o700 });
    const rows = await withScratchPath(target, async file => {
      // An older release's database needs migrating, which is done to a copy.
      sqlite.prepare('vacuum into ?').run(file);
      await (await openInstall({ ...source, database: { kind: 'sqlite', file } })).destroy();
      return copyTables(file, postgres);
    });
    return { files, rows };
  } finally {
    sqlite.close();
    await postgres.destroy();
  }
}
