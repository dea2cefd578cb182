import { useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { queryClient } from '@/api/query-client';
import { isDocumentOpening } from '@/device/viewer-frame-offline';
import { LATER_SCREENS } from './chunk';

const LOOK_EVERY_MS = 100;

/** Fetches the other screens once the person waits for nothing, so that they open offline. */
export function KeepLaterScreens(): null {
  const [isIdle, setIdle] = useState(false);
  // An invitation leads only to its document, which comes first.
  const isInvited = useSegments().some(segment => segment === 'invitation');
  useQuery({ ...LATER_SCREENS, enabled: isIdle });

  useEffect(() => {
    if (isIdle || isInvited) return undefined;
    let wasQuiet = false;
    const timer = setInterval(() => {
      const isQuiet = queryClient.isFetching() === 0 && !isDocumentOpening();
      // One look could fall between a reply and the request that follows from it.
      setIdle(wasQuiet && isQuiet);
      wasQuiet = isQuiet;
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isIdle, isInvited]);

  return null;
}
