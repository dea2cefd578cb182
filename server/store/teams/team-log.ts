import type { TeamLogType } from '@core/schemas/team';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import type { UserRow } from '@server/schema/account-rows';
import { signalChange } from '../change-signals';
import { loadMembers, thoseWhoMay } from './members';

export interface TeamWrite {
  services: Pick<Services, 'clock' | 'jobs' | 'wakeups'>;
  transaction: Database;
  caller: Pick<UserRow, 'id' | 'email' | 'fullName'>;
}

const SHOWN_IN_DRAFTS: TeamLogType[] = ['renamed', 'logo_changed', 'logo_removed'];
/** Any other act changes only what admins see. */
const SHOWN_TO_ALL: TeamLogType[] = [
  ...SHOWN_IN_DRAFTS,
  'budget_changed',
  'joined',
  'role_changed',
  'removed',
  'left',
];

async function signalDrafts(write: TeamWrite, teamId: string): Promise<void> {
  const drafts = write.transaction
    .selectFrom('envelopes')
    .where('envelopes.teamId', '=', teamId)
    .where('sentAt', 'is', null);
  const authors = await write.transaction
    .selectFrom('members')
    .select('email')
    .where('teamId', '=', teamId)
    .where('userId', 'in', drafts.select('assigneeId'))
    .execute();
  const emails = authors.map(({ email }) => email);
  await signalChange(write, emails, { subject: 'access' });
}

/**
 * Writes a line of the team's log, and tells the screens of those who can see the change. It locks
 * all their feeds at once, so it goes after any lock on envelopes and before any other signal.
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
  const needed = SHOWN_TO_ALL.includes(type) ? 'send' : 'administer';
  const members = thoseWhoMay(needed, await loadMembers(transaction, teamId));
  const told = [...members.map(({ email }) => email), ...alsoTold];
  await signalChange(write, told, { subject: 'teams' });
  if (SHOWN_IN_DRAFTS.includes(type)) await signalDrafts(write, teamId);
}
