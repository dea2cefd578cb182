import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { User, UserChanges } from '@core/schemas/account';
import { useSession } from '@/contexts/account';
import { usePreferences } from '@/contexts/preferences';
import { api } from './client';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

export function useUpdateAccount(): UseMutationResult<User, Error, UserChanges> {
  const { updateUser } = useSession();
  return useMutation({
    // One at a time, so that the last reply holds every change.
    scope: { id: 'account' },
    mutationFn: body => api('updateMe', { body }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, user);
      updateUser(user);
    },
  });
}

/** Takes in changes made on another device, and has mail written in the language chosen on this one. */
export function useAccountSync(): void {
  const { updateUser } = useSession();
  const { chosenLocale } = usePreferences();
  const { mutate: update } = useUpdateAccount();
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.account,
    queryFn: () => api('getMe'),
  });

  useEffect(() => {
    if (user) updateUser(user);
  }, [user, updateUser]);

  // Each fresh read tries again, so a choice made offline arrives later.
  useEffect(() => {
    if (user && chosenLocale && user.locale !== chosenLocale) update({ locale: chosenLocale });
  }, [user, dataUpdatedAt, chosenLocale, update]);
}
