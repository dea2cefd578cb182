import type { ColumnDataType, CreateTableBuilder, Kysely } from 'kysely';

type Table = CreateTableBuilder<string, string>;
type Columns = (table: Table) => Table;

export const idColumn: Columns = table => table.addColumn('id', 'text', id => id.primaryKey());

export function required(type: ColumnDataType, ...names: string[]): Columns {
  return table =>
    names.reduce((built, name) => built.addColumn(name, type, column => column.notNull()), table);
}

export function optional(type: ColumnDataType, ...names: string[]): Columns {
  return table => names.reduce((built, name) => built.addColumn(name, type), table);
}

export function reference(name: string, target: string): Columns {
  return table => table.addColumn(name, 'text', column => column.notNull().references(target));
}

export async function createIndex(
  database: Kysely<unknown>,
  table: string,
  ...columns: string[]
): Promise<void> {
  const name = [table, 'by', ...columns.slice(0, 2)].join('_');
  await database.schema.createIndex(name).on(table).columns(columns).execute();
}
