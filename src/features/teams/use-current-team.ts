import type { Team } from '@core/schemas/team';
import { useTeamList, useTeams } from '@/api/teams';
import { useAccount } from '@/contexts/account';
import { usePreferences } from '@/contexts/preferences';

/** The team that the Inbox shows and a new envelope takes. Null for the account's own work. */
export function useCurrentTeam(): Team | null {
  const { id: accountId } = useAccount();
  const { team: chosen } = usePreferences();
  const teams = useTeams();
  if (chosen?.accountId !== accountId) return null;
  return teams.find(({ id }) => id === chosen.teamId) ?? null;
}

export function useChooseTeam(): (teamId: string | null) => void {
  const { id: accountId } = useAccount();
  const { choose } = usePreferences();
  return teamId => choose({ team: { accountId, teamId } });
}

/** Whom a new envelope is for. Someone who may not send in their own name sends for a team. */
export function useSendingTeamId(): string | null {
  const current = useCurrentTeam();
  const { data: list } = useTeamList();
  const fallback = list?.mayFound ? undefined : list?.items[0];
  return (current ?? fallback)?.id ?? null;
}
