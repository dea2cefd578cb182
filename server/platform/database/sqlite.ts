import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
} from 'kysely';
import { existsSync, writeFileSync } from 'node:fs';

const BUSY_TIMEOUT_MS = 10_000;

/** A deferred transaction fails at its first write if another process has written meanwhile. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** A transaction holds the whole database, so row locks have nothing to add. */
class RowLockDroppingCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

export function sqliteDialect(file: string): Dialect {
  // SQLite would create it readable by everyone, and it holds the seal's key.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Without this, INSERT OR REPLACE deletes rows without firing their triggers.
  database.pragma('recursive_triggers = ON');
  return {
    createDriver: () => new WriteLockingDriver({ database }),
    createQueryCompiler: () => new RowLockDroppingCompiler(),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
  };
}
