import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { api } from './client';
import { queryKeys } from './query-keys';

/** Whether this is a browser, and the operator accepts signatures only from the phone app. */
export function useSigningTurnedOff(): boolean {
  const inBrowser = Platform.OS === 'web';
  const { data } = useQuery({
    queryKey: queryKeys.capabilities,
    queryFn: () => api('getCapabilities'),
    enabled: inBrowser,
  });
  return inBrowser && data?.browserSigning === false;
}
