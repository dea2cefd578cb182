import type { Migrations } from '@server/platform/database/migrate';
import { createAccountTables } from './0002-accounts';
import { createEnvelopeTables } from './0003-envelopes';
import { createActivityTables } from './0004-activity';
import { protectSignedRecords } from './0005-no-deletion';

export const FEATURE_MIGRATIONS: Migrations = {
  '0002-accounts': createAccountTables,
  '0003-envelopes': createEnvelopeTables,
  '0004-activity': createActivityTables,
  '0005-no-deletion': protectSignedRecords,
};
