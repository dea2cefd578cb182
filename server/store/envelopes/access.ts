import { refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import type { Caller } from '@core/rules/state';
import type { Permission } from '@core/schemas/envelope';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import { isPostgres } from '@server/platform/database/dialect';
import type { Services } from '@server/platform/services';
import { loadEnvelope, type StoredEnvelope } from './stored-envelope';

/** Loads an envelope for a caller who has this permission on it, and refuses any other. */
export async function readEnvelope(
  { services, caller }: { services: Services; caller: Caller },
  id: string,
  permission: Permission = 'read',
): Promise<StoredEnvelope> {
  const envelope = await loadEnvelope(services.database, id);
  refuseIf(refusalOf(permission, envelope, caller));
  return envelope;
}

const lockRow = compiledOnce((database, id: string) =>
  database.selectFrom('envelopes').select('id').where('id', '=', id).forUpdate(),
);

/** Every write to an envelope or its parts starts with this, so that they take turns. */
export async function lockEnvelope(transaction: Database, id: string): Promise<StoredEnvelope> {
  if (isPostgres(transaction)) await lockRow(transaction, id);
  return loadEnvelope(transaction, id);
}
