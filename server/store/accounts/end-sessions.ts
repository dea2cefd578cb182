import type { Caller } from '@core/rules/state';
import type { SessionEndCause } from '@core/schemas/account';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import type { Services } from '@server/platform/services';
import { DAY_MS, later } from '@server/platform/time';

/** How long a device may stay away, and still be told to remove what it holds. */
const REMEMBERED_MS = 365 * DAY_MS;

/** Makes all that opens or ends an address's sessions take turns. */
export function lockSignIn(transaction: Database, email: string): Promise<void> {
  return lockName(transaction, `sign-in:${email}`);
}

/** Ends every session of an account, and every code that could open another. */
export async function endSessions(
  { services, transaction }: { services: Pick<Services, 'clock'>; transaction: Database },
  { id, email }: Caller,
  cause: SessionEndCause,
): Promise<void> {
  await lockSignIn(transaction, email);
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('signInNetworks').where('email', '=', email).execute();
  const sessions = await transaction
    .deleteFrom('accessTokens')
    .where('userId', '=', id)
    .where('kind', '=', 'session')
    .returning('tokenHash')
    .execute();

  const expiresAt = later(services.clock(), REMEMBERED_MS);
  for (const { tokenHash } of sessions) {
    const ended = { id: tokenHash, cause, expiresAt };
    await transaction.insertInto('endedSessions').values(ended).execute();
  }
}
