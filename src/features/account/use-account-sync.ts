import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { User } from '@core/schemas/account';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useServerReachable } from '@/api/server-reachability';
import { useAppInView } from '@/api/use-online';
import { useAccount, useSession } from '@/contexts/account';
import { usePreferences } from '@/contexts/preferences';
import { useUpdateAccount } from './use-update-account';

/** Takes in changes made on another device, and saves a language that was chosen on this one. */
export function useAccountSync(): void {
  const { updateUser } = useSession();
  const account = useAccount();
  const { unsavedLocale, choose } = usePreferences();
  const reachable = useServerReachable();
  const inView = useAppInView();
  const { mutate: update } = useUpdateAccount();
  const { data } = useQuery({ queryKey: queryKeys.account, queryFn: () => api('getMe') });

  const takeIn = useEffectEvent((latest: User) => {
    if (latest.locale !== account.locale && !unsavedLocale) choose({ locale: latest.locale });
    updateUser(latest);
  });
  useEffect(() => {
    if (data) takeIn(data);
  }, [data]);

  useEffect(() => {
    if (!unsavedLocale || !reachable || !inView) return;
    update({ locale: unsavedLocale }, { onSuccess: () => choose({ unsavedLocale: null }) });
  }, [unsavedLocale, reachable, inView, update, choose]);
}
