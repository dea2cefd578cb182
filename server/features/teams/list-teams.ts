import { reaches } from '@core/rules/state';
import type { Handler } from '@server/http/handler';
import { isSender } from '@server/store/accounts/ensure-sender';
import { presentTeam } from '@server/store/teams/present-team';
import { teamsOf } from '@server/store/teams/team-access';
import { pendingInvitations } from './pending-invitations';

export const listTeams: Handler<'listTeams'> = async ({ services, caller }) => {
  const { database, settings } = services;
  const teams = await teamsOf(database, caller).orderBy('joinedAt').execute();
  const isPerson = reaches(caller, null);
  return {
    items: teams.filter(({ id }) => reaches(caller, id)).map(team => presentTeam(team, settings)),
    invitations: isPerson ? await pendingInvitations(database, 'members.email', caller.email) : [],
    mayFound: isPerson && isSender(settings, caller.email),
  };
};
