import type { Person } from '@test/support/people';
import { openOffice } from '../office';

/** For each write: readies what it needs, and returns who makes it and with what. */
export type Writes = Record<string, () => Promise<[Person, object?]>>;

export const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });

const BOOKKEEPING = ['jobs', 'rate_limits'];

/** Every row that the server keeps, but for its queue, its counters and when tokens were used. */
export async function stored() {
  await office.runDueJobs();
  const { database } = office.services;
  const tables = {};
  for (const { name } of await database.introspection.getTables()) {
    if (BOOKKEEPING.includes(name)) continue;
    const rows = await database.selectFrom(name).selectAll().execute();
    tables[name] = rows.map(row => JSON.stringify({ ...row, lastUsedAt: null })).sort();
  }
  return tables;
}

export async function rowsAddedBy(work) {
  const before = await stored();
  await work();
  const after = Object.entries(await stored());
  return Object.fromEntries(after.map(([name, rows]) => [name, rows.length - before[name].length]));
}
