import { LacreError } from '@core/errors';
import { MAX_TEAMS } from '@core/limits';
import type { Caller } from '@core/rules/state';
import type { Database } from '@server/platform/database/database';
import { teamsOf } from '@server/store/teams/team-access';

export async function ensureRoomForTeam(transaction: Database, caller: Caller): Promise<void> {
  const joined = await teamsOf(transaction, caller).execute();
  if (joined.length >= MAX_TEAMS) throw new LacreError('too_many_teams');
}
