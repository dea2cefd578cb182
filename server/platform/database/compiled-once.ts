import type { Compilable, CompiledQuery, InsertObject } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './dialect';
import type { Tables } from './platform-tables';

const MAX_KEPT_SHAPES = 64;

/** Stands for a value while its query is built. */
class Placeholder {
  constructor(readonly index: number) {}

  [Symbol.toPrimitive](): never {
    throw new Error('A query that is compiled once cannot compute with its inputs');
  }
}

function isRecord(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && !(input instanceof Uint8Array || input instanceof Date);
}

/** Each needs its own SQL: `is null`, a column left out, or whatever a flag chooses. */
function isPartOfShape(input: unknown): input is null | undefined | boolean {
  return input === null || input === undefined || typeof input === 'boolean';
}

/** All that the SQL can depend on. The rest is added to `values`. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (isPartOfShape(input)) return String(input);
  if (!isRecord(input)) {
    values.push(input);
    return '?';
  }
  let shape = '(';
  for (const key of Object.keys(input)) shape += `${key}:${shapeOf(input[key], values)},`;
  return `${shape})`;
}

function withPlaceholders(input: unknown, next: () => Placeholder): unknown {
  if (isPartOfShape(input)) return input;
  if (!isRecord(input)) return next();
  if (Array.isArray(input)) return input.map(each => withPlaceholders(each, next));
  const fields = Object.entries(input).map(([key, each]) => [key, withPlaceholders(each, next)]);
  return Object.fromEntries(fields);
}

/**
 * For a query that runs for every envelope, as building one costs more than running it. `build` is
 * called once for each shape of the inputs: their keys, lengths, nulls and flags. It gets
 * placeholders for their other values, so it may only hand those to Kysely: to it even '' and 0
 * are truthy. It must take all that varies as an input.
 */
export function compiledOnce<Inputs extends unknown[], Row>(
  build: (database: Database, ...inputs: Inputs) => Compilable<Row>,
): (database: Database, ...inputs: Inputs) => Promise<Row[]> {
  const kept = new Map<string, CompiledQuery<Row>>();

  function compile(database: Database, inputs: Inputs, shape: string): CompiledQuery<Row> {
    let count = 0;
    const placeholders = withPlaceholders(inputs, () => new Placeholder(count++)) as Inputs;
    const query = build(database, ...placeholders).compile();
    if (kept.size >= MAX_KEPT_SHAPES) kept.clear();
    kept.set(shape, query);
    return query;
  }

  return async (database, ...inputs) => {
    const values: unknown[] = [];
    const shape = `${isPostgres(database)}${shapeOf(inputs, values)}`;
    const { sql, query, queryId, parameters } = kept.get(shape) ?? compile(database, inputs, shape);
    const filled = parameters.map(each =>
      each instanceof Placeholder ? values[each.index] : each,
    );
    return (await database.executeQuery<Row>({ sql, query, queryId, parameters: filled })).rows;
  };
}

export function compiledInsert<Table extends keyof Tables>(
  table: Table,
): (database: Database, rows: InsertObject<Tables, Table>[]) => Promise<unknown> {
  return compiledOnce((database, rows) => database.insertInto(table).values(rows));
}
