import { notFound, refuseIf } from '@core/errors';
import { reaches, type Caller } from '@core/rules/state';
import { teamRefusalOf, type TeamPermission, type TeamRole } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import type { Tables } from '@server/platform/database/platform-tables';
import type { TeamRow } from '@server/schema/team-rows';
import type { SelectQueryBuilder } from 'kysely';

export type CallersTeam = TeamRow & { role: TeamRole };

/** The teams that someone has joined, each with their role in it. */
export function teamsOf(
  database: Database,
  { id, email }: Caller,
): SelectQueryBuilder<Tables, 'teams' | 'members', CallersTeam> {
  return database
    .selectFrom('teams')
    .innerJoin('members', 'members.teamId', 'teams.id')
    .selectAll('teams')
    .select('role')
    .where('members.email', '=', email)
    .where('members.userId', '=', id);
}

/** Loads a team for a caller who has this permission in it, and refuses any other. */
export async function readTeam(
  database: Database,
  caller: Caller,
  teamId: string,
  permission: TeamPermission,
): Promise<CallersTeam> {
  if (!reaches(caller, teamId)) throw notFound();
  const team = await teamsOf(database, caller)
    .where('teams.id', '=', teamId)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(teamRefusalOf(permission, team.role));
  return team;
}

/** Changes to a team and its members take turns. This lock comes before any envelope's. */
export function lockMembers(transaction: Database, teamId: string): Promise<void> {
  return lockName(transaction, `members:${teamId}`);
}

/** As `readTeam`, with an answer that holds until the commit. */
export async function lockTeam(
  transaction: Database,
  caller: Caller,
  teamId: string,
  permission: TeamPermission,
): Promise<CallersTeam> {
  await lockMembers(transaction, teamId);
  return readTeam(transaction, caller, teamId, permission);
}

/** The team that a call is about: the one that it names, or else its token's. */
export function teamIdOf(caller: Caller, named?: string | null): string | null {
  return named ?? caller.onlyTeamId ?? null;
}

/** What a team has sent is listed once, under this in place of an address. */
export const teamInbox = (teamId: string): string => `team:${teamId}`;
