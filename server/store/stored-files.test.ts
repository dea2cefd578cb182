import { connectTo, newInstall } from '@test/support/platform';
import { expect, it } from 'vitest';
import { KEY_COLUMNS } from './stored-files';

const OTHER_KEYS = ['jobs.unique_key', 'seals.private_key'];
const snakeCase = (name: string) => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

it('knows every column that may name a file, so that the sweep removes none in use', async () => {
  const { database } = await connectTo(await newInstall());
  const inSchema = (await database.introspection.getTables())
    .flatMap(table => table.columns.map(column => `${table.name}.${column.name}`))
    .filter(name => name.endsWith('_key') && !OTHER_KEYS.includes(name));
  expect(inSchema.sort()).toEqual(KEY_COLUMNS.map(path => snakeCase(path.join('.'))).sort());
});
