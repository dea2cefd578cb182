import type { TEAM_CALLS } from '@core/api/team-calls';
import { createTeam } from '@server/features/teams/create-team';
import { declineTeam } from '@server/features/teams/decline-team';
import { getHoldings } from '@server/features/teams/get-holdings';
import { inviteMember } from '@server/features/teams/invite-member';
import { joinTeam } from '@server/features/teams/join-team';
import { listMembers } from '@server/features/teams/list-members';
import { listTeamLog } from '@server/features/teams/list-team-log';
import { listTeams } from '@server/features/teams/list-teams';
import { moveEnvelopes } from '@server/features/teams/move-envelopes';
import { removeMember } from '@server/features/teams/remove-member';
import { updateMember } from '@server/features/teams/update-member';
import { updateTeam } from '@server/features/teams/update-team';
import type { Handlers } from '@server/http/handler';

export const TEAM_HANDLERS: Handlers<keyof typeof TEAM_CALLS> = {
  listTeams,
  createTeam,
  updateTeam,
  joinTeam,
  declineTeam,
  listTeamLog,
  moveEnvelopes,
  listMembers,
  inviteMember,
  updateMember,
  getHoldings,
  removeMember,
};
