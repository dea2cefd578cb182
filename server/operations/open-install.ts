import { openDatabase, type Database } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import type { DataSettings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import { MIGRATIONS } from '@server/schema/migrations';
import { existsSync } from 'node:fs';

/** An existing install's database, migrated as a start would: it may be an older release's backup. */
export async function openInstall(settings: DataSettings): Promise<Database> {
  if (settings.database.kind === 'sqlite' && !existsSync(settings.database.file)) {
    throw new SetupError(`${settings.dataDir} holds no database.`);
  }
  const database = openDatabase(settings.database);
  try {
    await migrate(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
