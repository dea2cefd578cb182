import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './dialect';

/** Text that parses to a `Value`. Drivers take several times as long to give the same columns. */
export type Json<Value> = string & { value?: Value };

/** Names each of a row's columns, so that one added to its type cannot be forgotten. */
export type ColumnsOf<Row> = Record<keyof Row, true>;

export function parseJson<Value>(text: Json<Value>): Value {
  return JSON.parse(text) as Value;
}

function objectOf(database: Database, table: string, columns: object): RawBuilder<unknown> {
  const pairs = Object.keys(columns).flatMap(name => [sql.lit(name), sql.id(table, name)]);
  return sql`${sql.raw(isPostgres(database) ? 'json_build_object' : 'json_object')}(${sql.join(pairs)})`;
}

/** A row that holds only texts, numbers and nulls. */
export function rowAsJson<Row>(
  database: Database,
  table: string,
  columns: ColumnsOf<Row>,
): RawBuilder<Json<Row>> {
  return sql`cast(${objectOf(database, table, columns)} as text)`;
}

/** An aggregate of such rows. */
export function rowsAsJson<Row>(
  database: Database,
  table: string,
  columns: ColumnsOf<Row>,
  order: (keyof Row & string)[],
): RawBuilder<Json<Row[]>> {
  const gather = sql.raw(isPostgres(database) ? 'json_agg' : 'json_group_array');
  const keys = sql.join(order.map(name => sql.id(table, name)));
  const rows = sql`${gather}(${objectOf(database, table, columns)} order by ${keys})`;
  return sql`coalesce(cast(${rows} as text), '[]')`;
}
