import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { routes } from '@/routes';

/** The guard shows the form here, as on any route. Once it is passed, the Inbox follows. */
export default function SignInRoute(): null {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo(routes.inbox), [router]));
  return null;
}
