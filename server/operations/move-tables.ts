import type { Database } from '@server/platform/database/database';
import { SetupError } from '@server/platform/setup-error';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, sql } from 'kysely';

/** Keeps a statement under PostgreSQL's 65,535 parameters for any table of up to 300 columns. */
const ROWS_PER_INSERT = 200;

/** Every table but `migrations`, which each database fills for itself. */
async function listTables(postgres: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select tablename as name from pg_tables
    where schemaname = current_schema() and tablename <> 'migrations'
    order by tablename`.execute(postgres);
  return rows.map(({ name }) => name);
}

/** A server writes rows as it starts, so a database without any has never been served. */
export async function ensureUnused(postgres: Database): Promise<void> {
  for (const table of await listTables(postgres)) {
    const { rows } = await sql`select 1 from ${sql.id(table)} limit 1`.execute(postgres);
    if (rows.length === 0) continue;
    throw new SetupError(
      `The PostgreSQL database is in use: its table ${table} has rows. ` +
        'If an earlier move finished, check it with "lacre audit". Otherwise name an empty database.',
    );
  }
}

/**
 * The guard triggers refuse rows for an envelope that was sent, and foreign keys would dictate an
 * order. Both are lifted inside the transaction, where no other session can see that they are, and
 * adding a foreign key again checks every row. Indexes go too, since building one at the end takes
 * less than keeping it up.
 */
async function withoutGuards<Result>(
  transaction: Database,
  tables: string[],
  work: () => Promise<Result>,
): Promise<Result> {
  const { rows: guards } = await sql<{ lift: string; restore: string }>`
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname) as lift,
      format('alter table %s enable %s trigger %I', tgrelid::regclass,
        case tgenabled when 'A' then 'always' end, tgname) as restore
    from pg_trigger
    where tgrelid = any(${tables}::regclass[]) and tgenabled in ('A', 'O') and not tgisinternal
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid))
    from pg_constraint
    where conrelid = any(${tables}::regclass[]) and contype = 'f'
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index
    where indrelid = any(${tables}::regclass[]) and not indisunique`.execute(transaction);

  for (const { lift } of guards) await sql.raw(lift).execute(transaction);
  const result = await work();
  for (const { restore } of guards) await sql.raw(restore).execute(transaction);
  return result;
}

function* inBatches<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  const batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) === size) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function copyRows(
  sqlite: Sqlite.Database,
  postgres: Database,
  table: string,
): Promise<number> {
  const everyRow = sqlite.prepare<[], unknown[]>(`select * from "${table}"`).raw();
  const columns = sql.join(everyRow.columns().map(({ name }) => sql.id(name)));
  function insertFor(rows: unknown[][]): string {
    const values = sql.join(rows.map(row => sql`(${sql.join(row)})`));
    return sql`insert into ${sql.id(table)} (${columns}) overriding system value
      values ${values}`.compile(postgres).sql;
  }

  let count = 0;
  // All full batches share one statement, which is costly to build.
  let full: string | undefined;
  for (const rows of inBatches(everyRow.iterate(), ROWS_PER_INSERT)) {
    const insert = rows.length === ROWS_PER_INSERT ? (full ??= insertFor(rows)) : insertFor(rows);
    await postgres.executeQuery(CompiledQuery.raw(insert, rows.flat())).catch((cause: unknown) => {
      throw new Error(`Could not copy the table ${table}`, { cause });
    });
    count += rows.length;
  }
  return count;
}

/** Counts on from the last number that SQLite gave, whose row may have been deleted since. */
async function copyCounters(sqlite: Sqlite.Database, postgres: Database): Promise<void> {
  const counters = sqlite.prepare<[], [table: string, column: string, last: number]>(
    `select counter.name, key.name, counter.seq
     from sqlite_sequence counter join pragma_table_info(counter.name) key on key.pk = 1`,
  );
  for (const [table, column, last] of counters.raw().all()) {
    await sql`alter table ${sql.id(table)} alter column ${sql.id(column)}
      restart with ${sql.lit(last + 1)}`.execute(postgres);
  }
}

/** Copies all rows or none, between databases of the same release. Returns how many. */
export async function copyTables(sqliteFile: string, postgres: Database): Promise<number> {
  const sqlite = new Sqlite(sqliteFile);
  try {
    return await postgres.transaction().execute(async transaction => {
      const tables = await listTables(transaction);
      await sql`lock table ${sql.join(tables.map(table => sql.id(table)))}`.execute(transaction);
      await ensureUnused(transaction);
      await copyCounters(sqlite, transaction);
      return withoutGuards(transaction, tables, async () => {
        let count = 0;
        for (const table of tables) count += await copyRows(sqlite, transaction, table);
        return count;
      });
    });
  } finally {
    sqlite.close();
  }
}
