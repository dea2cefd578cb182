import type { Clock } from '@core/clock';
import { createAuthorities } from '@evidence/authorities/authorities';
import { mkdir } from 'node:fs/promises';
import { openDatabase, type Database } from './platform/database/database';
import { migrate } from './platform/database/migrate';
import { createJobs } from './platform/jobs/job-table';
import { createLimiter } from './platform/limiter';
import type { Log } from './platform/log';
import { createMailer } from './platform/mail/mailer';
import { createFiller } from './platform/pdf-work/filler';
import { createPdfWork } from './platform/pdf-work/pdf-work';
import { createSealer } from './platform/pdf-work/sealer';
import { createPurchases } from './platform/purchases/purchases';
import { openSeals } from './platform/seals/seals';
import { followTrustFolder } from './platform/seals/trust-folder';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings/settings';
import { createSheets } from './platform/sheets/sheets';
import { openStorage } from './platform/storage/open-storage';
import { openWakeups } from './platform/wakeups/wakeups';
import { MIGRATIONS } from './schema/migrations';
import { releaseFile } from './store/stored-files';

type Surroundings = { clock: Clock; log: Log };

async function servicesOver(
  database: Database,
  settings: Settings,
  { clock, log }: Surroundings,
): Promise<Services> {
  await migrate(database, MIGRATIONS);
  const trustFolder = followTrustFolder(settings, log);
  const seals = await openSeals(database, settings, clock, log, trustFolder);
  const storage = await openStorage(settings, key => releaseFile({ jobs, clock }, database, key));
  const wakeups = await openWakeups(settings.database, log);
  const jobs = createJobs(wakeups, clock);
  const authorities = createAuthorities(settings.authorities, trustFolder, clock);
  return {
    settings,
    clock,
    log,
    database,
    storage,
    jobs,
    wakeups,
    seals,
    mailer: createMailer(settings.mail),
    limiter: createLimiter(database, clock),
    authorities,
    purchases: createPurchases(database, clock, log),
    pdfWork: createPdfWork({ settings, seals }),
    filler: createFiller({ settings, storage }),
    sheets: createSheets(settings),
    sealer: createSealer({ settings, storage, authorities, seals, clock }),
  };
}

export async function openServices(settings: Settings, given: Surroundings): Promise<Services> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(settings.database);
  try {
    return await servicesOver(database, settings, given);
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

export async function closeServices(services: Services): Promise<void> {
  const { pdfWork, filler, sheets, sealer, mailer, wakeups, database } = services;
  for (const pool of [pdfWork, filler, sheets, sealer, mailer]) pool.close();
  await wakeups.close();
  await database.destroy();
}
