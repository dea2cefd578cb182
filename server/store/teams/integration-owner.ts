import type { Caller } from '@core/rules/state';
import type { ChangeSubject } from '@core/schemas/event';
import type { Database } from '@server/platform/database/database';
import { sql, type RawBuilder } from 'kysely';
import { signalChange } from '../change-signals';
import { loadMembers, thoseWhoMay } from './members';
import { lockTeam, readTeam } from './team-access';
import type { TeamWrite } from './team-log';

// An API token or a webhook is a team's, kept by its admins, or else one person's.

type Owned = RawBuilder<boolean>;

function ownedBy({ id }: Caller, teamId: string | null): Owned {
  return teamId ? sql`team_id = ${teamId}` : sql`team_id is null and user_id = ${id}`;
}

/** Selects the team's or the caller's own. Refuses a caller who is no admin of that team. */
export async function readOwned(
  database: Database,
  caller: Caller,
  teamId: string | null = null,
): Promise<Owned> {
  if (teamId) await readTeam(database, caller, teamId, 'administer');
  return ownedBy(caller, teamId);
}

/** The same for a write, so that nobody adds one while they are being removed. */
export async function lockOwned(
  transaction: Database,
  caller: Caller,
  teamId: string | null,
): Promise<Owned> {
  if (teamId) await lockTeam(transaction, caller, teamId, 'administer');
  return ownedBy(caller, teamId);
}

export async function signalKeepers(
  write: Omit<TeamWrite, 'caller'>,
  { teamId, email }: { teamId: string | null; email: string },
  subject: ChangeSubject,
): Promise<void> {
  const keepers = teamId
    ? thoseWhoMay('administer', await loadMembers(write.transaction, teamId))
    : [{ email }];
  const emails = keepers.map(keeper => keeper.email);
  await signalChange(write, emails, { subject });
}
