import type { Kysely } from 'kysely';
import { SetupError } from '../setup-error';
import type { Database } from './database';
import { lockName } from './lock-name';

/** Applied in the order of their names. A released migration is never edited. */
export type Migrations = Record<string, (database: Kysely<unknown>) => Promise<void>>;

/**
 * Brings the schema up to date in one transaction, however many servers start at once.
 * Kysely's own migrator uses none on SQLite, where a crash would leave half a schema.
 */
export async function migrate(database: Database, migrations: Migrations): Promise<void> {
  await database.transaction().execute(async transaction => {
    await lockName(transaction, 'migrations');
    await transaction.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', column => column.primaryKey())
      .execute();
    const rows = await transaction.selectFrom('migrations').select('name').execute();
    const applied = rows.map(row => row.name);
    if (applied.some(name => !(name in migrations))) {
      throw new SetupError('The database was written by a newer Lacre. Upgrade this server.');
    }
    const inOrder = Object.entries(migrations).sort(([a], [b]) => a.localeCompare(b));
    for (const [name, apply] of inOrder) {
      if (applied.includes(name)) continue;
      await apply(transaction as unknown as Kysely<unknown>);
      await transaction.insertInto('migrations').values({ name }).execute();
    }
  });
}
