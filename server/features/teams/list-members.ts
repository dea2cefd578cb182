import { mayInTeam } from '@core/rules/team-roles';
import type { Handler } from '@server/http/handler';
import { hasJoined, loadMembers } from '@server/store/teams/members';
import { readTeam } from '@server/store/teams/team-access';

/** Only admins see who is invited. */
export const listMembers: Handler<'listMembers'> = async ({ services, caller, params }) => {
  const { id, role } = await readTeam(services.database, caller, params.id, 'send');
  const members = await loadMembers(services.database, id);
  return { items: mayInTeam('administer', role) ? members : members.filter(hasJoined) };
};
