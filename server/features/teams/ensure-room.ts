import { LacreError } from '@core/errors';
import { MAX_TEAMS } from '@core/limits';
import type { Caller } from '@core/rules/state';
import type { Database } from '@server/platform/database/database';

export async function ensureRoomForTeam(transaction: Database, caller: Caller): Promise<void> {
  const joined = await transaction
    .selectFrom('members')
    .select('id')
    .where('email', '=', caller.email)
    .where('userId', '=', caller.id)
    .execute();
  if (joined.length >= MAX_TEAMS) throw new LacreError('too_many_teams');
}
