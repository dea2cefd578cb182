import type { Database } from '@server/platform/database/database';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import { DAY_MS } from '@server/platform/time';

/** Far longer than any call that may be about to write a row that names the file. */
const GRACE_MS = DAY_MS;

/** Every column that holds a storage key. A file that none of them names is removed. */
export const KEY_COLUMNS = [
  ['documents', 'storageKey'],
  ['documents', 'signedStorageKey'],
  ['documents', 'evidenceStorageKey'],
  ['acts', 'autographKey'],
  ['templateFiles', 'storageKey'],
] as const;

async function isFileInUse(database: Database, key: string): Promise<boolean> {
  for (const [table, column] of KEY_COLUMNS) {
    const naming = database.selectFrom(table).select(column).where(column, '=', key).limit(1);
    if (await naming.executeTakeFirst()) return true;
  }
  return false;
}

export const discardFile: Job<'discard-file'> = {
  kind: 'discard-file',
  maxBackoffMs: GRACE_MS,
  async run({ database, storage }, { key }) {
    if (!(await isFileInUse(database, key))) await storage.remove(key);
  },
};

/** Has the file removed a day from now, unless some row names it by then. */
export function releaseFile(
  { jobs, clock }: Pick<Services, 'jobs' | 'clock'>,
  transaction: Database,
  key: string,
): Promise<void> {
  const runAt = new Date(clock().getTime() + GRACE_MS);
  return jobs.enqueue(transaction, 'discard-file', { key }, { runAt });
}
