import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { routes } from '@/routes';

/** Goes back, or to the Inbox from a screen that a link opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(routes.inbox)),
    [router],
  );
}
