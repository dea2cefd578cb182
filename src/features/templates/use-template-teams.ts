import { mayInTeam } from '@core/rules/team-roles';
import type { Team } from '@core/schemas/team';
import { useTeams } from '@/api/teams';

/** The teams whose templates this account may make and edit. */
export function useTemplateTeams(): Team[] {
  return useTeams().filter(({ role }) => mayInTeam('oversee', role));
}
