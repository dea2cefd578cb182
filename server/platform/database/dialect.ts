import {
  PostgresIntrospector,
  sql,
  type ColumnDataType,
  type CreateTableBuilder,
  type Kysely,
} from 'kysely';

// Kysely makes an introspector, and a copy of itself, each time that it is asked for one.
const answers = new WeakMap<object, boolean>();

export function isPostgres<Tables>(database: Kysely<Tables>): boolean {
  const answer = answers.get(database) ?? database.introspection instanceof PostgresIntrospector;
  answers.set(database, answer);
  return answer;
}

export function bytesType(database: Kysely<unknown>): ColumnDataType {
  return isPostgres(database) ? 'bytea' : 'blob';
}

/** For `$call`: adds a primary key that counts up and never reuses a number. */
export function identityColumn(database: Kysely<unknown>, name: string) {
  return (table: CreateTableBuilder<string, string>): CreateTableBuilder<string, string> =>
    isPostgres(database)
      ? table.addColumn(name, 'bigint', column => column.primaryKey().generatedAlwaysAsIdentity())
      : table.addColumn(name, 'integer', column => column.primaryKey().autoIncrement());
}

export interface Refusal {
  name: string;
  table: string;
  on: 'insert' | 'update' | 'delete';
  /** SQL over `old` and `new` that both databases understand. Without it, every row is refused. */
  when?: string;
}

const REFUSAL_MESSAGE = 'Signed records cannot be changed or deleted';

function postgresTrigger({ name, table, on, when = 'true' }: Refusal): string[] {
  const create = (id: string, event: string, level: string, condition: string): string[] => [
    `create or replace function ${id}() returns trigger language plpgsql
       set search_path from current as $$
     begin
       if (${condition}) then raise exception '${REFUSAL_MESSAGE}'; end if;
       return ${event === 'delete' ? 'old' : 'new'};
     end $$`,
    `create or replace trigger ${id} before ${event} on ${table}
       for each ${level} execute function ${id}()`,
    // An ordinary trigger is skipped by a session that declares itself a replica.
    `alter table ${table} enable always trigger ${id}`,
  ];
  return [
    ...create(name, on, 'row', when),
    ...(on === 'delete' ? create(`${table}_no_truncate`, 'truncate', 'statement', 'true') : []),
  ];
}

function sqliteTrigger({ name, table, on, when = 'true' }: Refusal): string[] {
  // OR REPLACE deletes the row whose hidden row id is taken, and fires no trigger for it.
  const takesRowId = {
    insert: `exists (select 1 from ${table} where rowid = new.rowid)`,
    update: 'new.rowid <> old.rowid',
    delete: 'false',
  };
  return [
    `create trigger ${name} before ${on} on ${table} when (${when}) or ${takesRowId[on]}
     begin select raise(abort, '${REFUSAL_MESSAGE}'); end`,
  ];
}

/** Adds a trigger by which the database itself refuses a write. Names are snake_case. */
export async function refuse(database: Kysely<unknown>, refusal: Refusal): Promise<void> {
  const statements = isPostgres(database) ? postgresTrigger(refusal) : sqliteTrigger(refusal);
  for (const statement of statements) await sql.raw(statement).execute(database);
}
