import { MIGRATIONS } from '@server/schema/migrations';
import { connectTo, newInstall } from '@test/support/platform';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { migrate } from './migrate';

it('can run again, but not on a database that a newer release has migrated', async () => {
  const { database } = await connectTo(await newInstall());
  await migrate(database, MIGRATIONS);
  await sql`insert into migrations values ('9999-future')`.execute(database);
  await expect(migrate(database, MIGRATIONS)).rejects.toThrow('written by a newer Lacre');
});
