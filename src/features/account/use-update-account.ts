import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { User, UserChanges } from '@core/schemas/account';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useWriter } from '@/api/writes';
import { useSession } from '@/contexts/account';

export function useUpdateAccount(): UseMutationResult<User, Error, UserChanges> {
  const { updateUser } = useSession();
  const write = useWriter();
  return useMutation({
    // One at a time, so that the last reply holds every change.
    scope: { id: 'account' },
    mutationFn: body => write('updateMe', { body }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, user);
      updateUser(user);
    },
  });
}
