import { connectTo, newInstall } from '@test/support/platform';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { parseJson, rowsAsJson } from './as-json';
import { compiledInsert, compiledOnce } from './compiled-once';

const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const job = fc.record(
  {
    kind: text,
    payload: text.map(value => JSON.stringify(value)),
    accountId: text,
    runAt: text,
    attempts: fc.nat(),
    lastError: fc.option(text),
    leaseId: fc.option(text, { nil: undefined }),
  },
  { requiredKeys: ['kind', 'payload', 'accountId', 'runAt', 'attempts'], noNullPrototype: true },
);
const COLUMNS = { kind: true, payload: true, attempts: true, lastError: true, leaseId: true };

test('stores and reads rows of any shape as plain queries do', async () => {
  const { database } = await connectTo(await newInstall());
  const insert = compiledInsert('jobs');
  const readAsJson = compiledOnce(on =>
    on.selectFrom('jobs').select(rowsAsJson(on, 'jobs', COLUMNS, ['id']).as('rows')),
  );
  const take = async () => {
    const rows = database.selectFrom('jobs').select(Object.keys(COLUMNS)).orderBy('id');
    const taken = await rows.execute();
    await database.deleteFrom('jobs').execute();
    return taken;
  };
  expect(parseJson((await readAsJson(database))[0].rows)).toEqual([]);

  await fc.assert(
    fc.asyncProperty(fc.array(job, { minLength: 1, maxLength: 3 }), async rows => {
      await database.insertInto('jobs').values(rows).execute();
      const expected = await take();
      await insert(database, rows);
      expect(parseJson((await readAsJson(database))[0].rows)).toEqual(expected);
      expect(await take()).toEqual(expected);
    }),
    { numRuns: 80 },
  );
});

test('builds once for a shape, and never answers with earlier values', async () => {
  const { database } = await connectTo(await newInstall());
  const rows = ['a', 'b', 'c'].map(key => ({ key, hits: 1, resetsAt: '' }));
  await database.insertInto('rateLimits').values(rows).execute();
  const build = vi.fn((on, keys) =>
    on.selectFrom('rateLimits').select('key').where('key', 'in', keys).orderBy('key'),
  );
  const select = compiledOnce(build);
  for (const keys of [['a'], ['b'], ['a', 'c'], ['b', 'c'], ['c']]) {
    expect(await select(database, keys)).toEqual(keys.map(key => ({ key })));
  }
  expect(build).toHaveBeenCalledTimes(2);
});

test('builds again for each value of a flag', async () => {
  const { database } = await connectTo(await newInstall());
  const rows = ['a', 'b'].map(key => ({ key, hits: 1, resetsAt: '' }));
  await database.insertInto('rateLimits').values(rows).execute();
  const selectEnd = compiledOnce((on, isLast: boolean) =>
    on
      .selectFrom('rateLimits')
      .select('key')
      .orderBy('key', isLast ? 'desc' : 'asc')
      .limit(1),
  );
  expect(await selectEnd(database, true)).toEqual([{ key: 'b' }]);
  expect(await selectEnd(database, false)).toEqual([{ key: 'a' }]);
});

test('refuses a query that computes with its inputs', async () => {
  const { database } = await connectTo(await newInstall());
  const select = compiledOnce((on, key: string) =>
    on.selectFrom('rateLimits').select('key').where('key', 'like', `${key}%`),
  );
  await expect(select(database, 'a')).rejects.toThrow('cannot compute with its inputs');
});
