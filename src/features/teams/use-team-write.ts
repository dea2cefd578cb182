import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@core/api/client';
import { refreshTeams } from '@/api/teams';
import { useWriter } from '@/api/writes';

/** A write to a team. Whatever comes of it, the screens then show the team as the server has it. */
export function useTeamWrite<Reply, Input = void>(
  run: (write: ApiClient, input: Input) => Promise<Reply>,
  onSuccess?: (reply: Reply) => void,
): UseMutationResult<Reply, Error, Input> {
  const write = useWriter();
  return useMutation({
    mutationFn: input => run(write, input),
    onError: () => void refreshTeams(),
    async onSuccess(reply) {
      onSuccess?.(reply);
      await refreshTeams();
    },
  });
}
