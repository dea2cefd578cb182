import { openDatabase } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import { createJobs } from '@server/platform/jobs/job-table';
import { createLog } from '@server/platform/log';
import type { Services } from '@server/platform/services';
import { readDataSettings } from '@server/platform/settings/read-settings';
import type { DataSettings } from '@server/platform/settings/settings';
import { openWakeups } from '@server/platform/wakeups/wakeups';
import { MIGRATIONS } from '@server/schema/migrations';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { placeData } from './cluster-data';

/** Removed when the running test ends. */
export function folderForTest() {
  const folder = mkdtempSync(join(tmpdir(), 'lacre-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function newInstall() {
  return placeData(readDataSettings({ LACRE_DATA_DIR: folderForTest() }));
}

/** One server's view of an install's database, with no web server and no authorities. */
export async function connectTo(settings: DataSettings, clock = () => new Date()) {
  const log = createLog('silent');
  const database = openDatabase(settings.database);
  const wakeups = await openWakeups(settings.database, log);
  onTestFinished(() => wakeups.close().then(() => database.destroy()));
  await migrate(database, MIGRATIONS);
  return { settings, clock, log, database, wakeups, jobs: createJobs(wakeups, clock) } as Services;
}

export function eventually<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: 90_000, interval: 50 });
}
