import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  ValueNode,
  type DatabaseConnection,
  type Dialect,
  type LimitNode,
  type SelectModifierNode,
  type SqliteDatabase,
} from 'kysely';
import { existsSync, writeFileSync } from 'node:fs';

const BUSY_TIMEOUT_MS = 10_000;
const MAX_KEPT_STATEMENTS = 500;

/** A deferred transaction fails at its first write if another process has written meanwhile. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class Compiler extends SqliteQueryCompiler {
  /** SQLite plans by the limit, so it would prepare the statement again each time one is bound. */
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node;
    const isNumber = ValueNode.is(limit) && Number.isSafeInteger(limit.value);
    super.visitLimit(isNumber ? { ...node, limit: ValueNode.createImmediate(limit.value) } : node);
  }

  /** A transaction holds the whole database, so row locks have nothing to add. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

/** Kysely prepares each query anew, and preparing a write compiles all of its triggers. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (kept.size >= MAX_KEPT_STATEMENTS) kept.clear();
      const statement = kept.get(sql) ?? database.prepare(sql);
      kept.set(sql, statement);
      return statement;
    },
  };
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
    createDriver: () => new WriteLockingDriver({ database: keepingStatements(database) }),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
  };
}
