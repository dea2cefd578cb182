import type { TeamLogType } from '@core/schemas/team';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import type { UserRow } from '@server/schema/account-rows';
import { signalChange } from '../change-signals';
import { hasJoined, loadMembers } from './members';

export interface TeamWrite {
  services: Pick<Services, 'clock' | 'jobs' | 'wakeups'>;
  transaction: Database;
  caller: Pick<UserRow, 'id' | 'email' | 'fullName'>;
}

/**
 * Writes a line of the team's log, and tells its members' screens. It locks all their feeds at
 * once, so it goes after any lock on envelopes and before any other signal.
 */
export async function recordTeamAct(
  write: TeamWrite,
  teamId: string,
  type: TeamLogType,
  details: Record<string, string> = {},
  alsoTold: string[] = [],
): Promise<void> {
  const { services, transaction, caller } = write;
  await transaction
    .insertInto('teamLog')
    .values({
      teamId,
      type,
      actorName: caller.fullName || caller.email,
      actorEmail: caller.email,
      details: JSON.stringify(details),
      createdAt: services.clock().toISOString(),
    })
    .execute();
  const members = (await loadMembers(transaction, teamId)).filter(hasJoined);
  const told = [...members.map(({ email }) => email), ...alsoTold];
  await signalChange(write, told, { subject: 'teams' });
}
