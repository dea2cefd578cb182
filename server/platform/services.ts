import type { Clock } from '@core/clock';
import type { Authorities } from '@evidence/authorities/authorities';
import type { Database } from './database/database';
import type { Jobs } from './jobs/job-queue';
import type { Limiter } from './limiter';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Filler } from './pdf-work/filler';
import type { PdfWork } from './pdf-work/pdf-work';
import type { Sealer } from './pdf-work/sealer';
import type { Purchases } from './purchases/purchases';
import type { Seals } from './seals/seals';
import type { Settings } from './settings/settings';
import type { Sheets } from './sheets/sheets';
import type { Storage } from './storage/storage';
import type { Wakeups } from './wakeups/wakeups';

/** Everything outside the process that a feature may use. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  storage: Storage;
  mailer: Mailer;
  jobs: Jobs;
  limiter: Limiter;
  wakeups: Wakeups;
  authorities: Authorities;
  purchases: Purchases;
  pdfWork: PdfWork;
  filler: Filler;
  sheets: Sheets;
  sealer: Sealer;
  seals: Seals;
}
