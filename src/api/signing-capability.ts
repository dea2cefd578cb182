import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { api } from './client';
import { queryKeys } from './query-keys';

/** False once the server has said that it accepts signatures only from the phone app. */
export function useBrowserSigning(enabled = true): boolean {
  const { data } = useQuery({
    queryKey: queryKeys.capabilities,
    queryFn: () => api('getCapabilities'),
    enabled,
  });
  return data?.browserSigning !== false;
}

export function useSigningTurnedOff(): boolean {
  const inBrowser = Platform.OS === 'web';
  return !useBrowserSigning(inBrowser) && inBrowser;
}
