import type { Team } from '@core/schemas/team';
import type { Template } from '@core/schemas/template';
import { useTeams } from '@/api/teams';
import { useSendingTeamId } from '@/features/teams/use-current-team';

/** A team's template goes in its name, and a personal one in that of the team that is chosen. */
export function useSendingTeam(template: Template): Team | undefined {
  const chosenId = useSendingTeamId();
  return useTeams().find(({ id }) => id === (template.teamId ?? chosenId));
}
