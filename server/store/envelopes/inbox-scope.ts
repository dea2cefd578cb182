import type { Caller } from '@core/rules/state';
import { mayInTeam } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import type { SelectQueryBuilder } from 'kysely';
import { readTeam, teamIdOf, teamInbox } from '../teams/team-access';

export type Entries = SelectQueryBuilder<Tables, 'inboxEntries', object>;

export interface InboxScope {
  teamId: string | null;
  /** What the caller follows up or takes part in. */
  own: Entries;
  /** All that the team has sent, for a caller who oversees it. */
  overseen: Entries | null;
}

/** What a caller may list, in the team that they name or their token's. Refuses an outsider. */
export async function readInboxScope(
  database: Database,
  caller: Caller,
  namedTeamId?: string,
): Promise<InboxScope> {
  const listOf = (email: string): Entries =>
    database.selectFrom('inboxEntries').where('email', '=', email);
  const teamId = teamIdOf(caller, namedTeamId);
  if (!teamId) return { teamId, own: listOf(caller.email), overseen: null };

  const { role } = await readTeam(database, caller, teamId, 'send');
  return {
    teamId,
    own: listOf(caller.email).where('teamId', '=', teamId),
    overseen: mayInTeam('oversee', role) ? listOf(teamInbox(teamId)) : null,
  };
}
