import { reaches } from '@core/rules/state';
import type { Handler } from '@server/http/handler';
import { isSender } from '@server/store/accounts/ensure-sender';
import { presentTeam } from '@server/store/teams/present-team';
import { pendingInvitations } from './pending-invitations';

export const listTeams: Handler<'listTeams'> = async ({ services, caller }) => {
  const { database, settings } = services;
  const teams = await database
    .selectFrom('members')
    .innerJoin('teams', 'teams.id', 'members.teamId')
    .selectAll('teams')
    .select('role')
    .where('email', '=', caller.email)
    .where('userId', '=', caller.id)
    .orderBy('joinedAt')
    .execute();
  const isPerson = reaches(caller, null);
  return {
    items: teams.filter(({ id }) => reaches(caller, id)).map(team => presentTeam(team, settings)),
    invitations: isPerson ? await pendingInvitations(database, 'members.email', caller.email) : [],
    mayFound: isPerson && isSender(settings, caller.email),
  };
};
