import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useSession } from '@/contexts/account';
import { usePreferences } from '@/contexts/preferences';
import { useUpdateAccount } from './use-update-account';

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
