import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { notFound } from '@core/errors';
import type { Member, Team, TeamList } from '@core/schemas/team';
import { api } from './client';
import { readAgain } from './query-client';
import { queryKeys } from './query-keys';

const teamsQuery = { queryKey: queryKeys.teams, queryFn: () => api('listTeams') };
const NO_TEAMS: Team[] = [];

/** The account's teams, and its invitations to others. */
export function useTeamList(): UseQueryResult<TeamList> {
  return useQuery(teamsQuery);
}

/** The teams that the account has joined: none until they are known. Signals keep them true. */
export function useTeams(): Team[] {
  return useQuery({ ...teamsQuery, staleTime: Infinity }).data?.items ?? NO_TEAMS;
}

/** Fails with `not_found` as soon as the account is no longer in it. */
export function useTeam(id: string): UseQueryResult<Team> {
  const select = useCallback(
    ({ items }: TeamList): Team => {
      const team = items.find(each => each.id === id);
      if (!team) throw notFound();
      return team;
    },
    [id],
  );
  return useQuery({ ...teamsQuery, select });
}

/** Without a team it reads nothing. */
export function useMembers(id = ''): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: queryKeys.members(id),
    queryFn: async () => (await api('listMembers', { id })).items,
    enabled: id !== '',
  });
}

/** Also their members and logs. */
export function refreshTeams(): Promise<void> {
  return readAgain(queryKeys.teams);
}
