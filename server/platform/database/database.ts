import { CamelCasePlugin, Kysely } from 'kysely';
import type { DatabaseSettings } from '../settings/settings';
import type { Tables } from './platform-tables';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

/**
 * The database, or a transaction on it. Names are camelCase here and snake_case in SQL.
 * SQLite has one connection, so a transaction that queries the database outside itself deadlocks.
 */
export type Database = Kysely<Tables>;

export function openDatabase(settings: DatabaseSettings): Database {
  return new Kysely<Tables>({
    dialect:
      settings.kind === 'sqlite' ? sqliteDialect(settings.file) : postgresDialect(settings.url),
    plugins: [new CamelCasePlugin()],
  });
}
