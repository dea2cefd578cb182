import { refusalOf, type Act } from '@core/rules/permissions';
import type { User } from '@core/schemas/account';
import { refuseIf } from '@server/http/errors';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import { loadEnvelope, type StoredEnvelope } from './stored-envelope';

export interface Acting {
  services: Services;
  caller: User;
}

/** A transaction that holds one envelope's lock. */
export interface Change {
  services: Services;
  transaction: Database;
  /** As it was when the lock was taken. */
  envelope: StoredEnvelope;
  /** Absent where the service itself acts. */
  caller?: User;
  now: string;
}

export async function readEnvelope(
  { services, caller }: Acting,
  id: string,
  act: Act = 'read',
): Promise<StoredEnvelope> {
  const envelope = await loadEnvelope(services.database, id);
  refuseIf(refusalOf(act, envelope, caller));
  return envelope;
}

/** Every write to an envelope or its parts runs in here, so that they take turns. */
export function lockEnvelope<Result>(
  { services, caller }: Pick<Change, 'services' | 'caller'>,
  id: string,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return services.database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('envelopes')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const envelope = await loadEnvelope(transaction, id);
    return work({ services, transaction, envelope, caller, now: services.clock().toISOString() });
  });
}

/** Asks the rules once the lock is held, so that their answer cannot go stale. */
export function changeEnvelope<Result>(
  acting: Acting,
  id: string,
  act: Act,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return lockEnvelope(acting, id, change => {
    refuseIf(refusalOf(act, change.envelope, acting.caller));
    return work(change);
  });
}
