import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@core/api/client';
import { refreshInbox } from '@/api/envelopes';
import { refreshTeams } from '@/api/teams';
import { useWriter } from '@/api/writes';

/** Leaving, a change of role and a move each alter what the Inbox lists. */
function refresh(): Promise<void> {
  void refreshInbox();
  return refreshTeams();
}

/** A write to a team. Whatever comes of it, the screens then show the team as the server has it. */
export function useTeamWrite<Reply, Input = void>(
  run: (write: ApiClient, input: Input) => Promise<Reply>,
  onSuccess?: (reply: Reply) => void,
): UseMutationResult<Reply, Error, Input> {
  const write = useWriter();
  return useMutation({
    mutationFn: input => run(write, input),
    onError: () => void refresh(),
    async onSuccess(reply) {
      onSuccess?.(reply);
      await refresh();
    },
  });
}
