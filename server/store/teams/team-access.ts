import { notFound, refuseIf } from '@core/errors';
import { reaches, type Caller } from '@core/rules/state';
import { teamRefusalOf, type TeamPermission, type TeamRole } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import type { TeamRow } from '@server/schema/team-rows';

/** Loads a team for a caller who has this permission in it, and refuses any other. */
export async function readTeam(
  database: Database,
  caller: Caller,
  teamId: string,
  permission: TeamPermission,
): Promise<TeamRow & { role: TeamRole }> {
  if (!reaches(caller, teamId)) throw notFound();
  const team = await database
    .selectFrom('teams')
    .innerJoin('members', 'members.teamId', 'teams.id')
    .selectAll('teams')
    .select('role')
    .where('teams.id', '=', teamId)
    .where('members.email', '=', caller.email)
    .where('members.userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(teamRefusalOf(permission, team.role));
  return team;
}

/** The team that a call is about: the one that it names, or else its token's. */
export function teamIdOf(caller: Caller, named?: string | null): string | null {
  return named ?? caller.onlyTeamId ?? null;
}

/** What a team has sent is listed once, under this in place of an address. */
export const teamInbox = (teamId: string): string => `team:${teamId}`;
