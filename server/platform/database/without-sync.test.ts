import { folderForTest } from '@test/support/platform';
import { sql } from 'kysely';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './database';
import { withoutSync } from './without-sync';

const [NORMAL, FULL] = [1, 2];
const levelOn = async on => (await sql`pragma synchronous`.execute(on)).rows[0].synchronous;

test('leaves every other write synced, also one that comes meanwhile or after a failure', async () => {
  const database = openDatabase({ kind: 'sqlite', file: join(folderForTest(), 'lacre.sqlite') });
  onTestFinished(() => database.destroy());
  for (let round = 0; round < 3; round++) {
    let meanwhile;
    const inside = await withoutSync(database, connection => {
      meanwhile = levelOn(database);
      return levelOn(connection);
    });
    expect([inside, await meanwhile]).toEqual([NORMAL, FULL]);
    const failing = withoutSync(database, () => Promise.reject(new Error('Disk full')));
    await expect(failing).rejects.toThrow('Disk full');
    expect(await levelOn(database)).toBe(FULL);
  }
});
