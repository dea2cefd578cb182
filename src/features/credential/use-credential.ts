import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocalCredential } from '@core/credential/local-credential';
import { queryClient } from '@/api/query-client';
import { loadCredential, saveCredential, wipeCredential } from '@/device/credential-store';

// Not one of the keys that the offline cache writes to disk.
const CREDENTIAL_QUERY = ['credential'];

/** The e.firma on this device; `data` is null when there is none. */
export function useCredential(): UseQueryResult<LocalCredential | null> {
  return useQuery({
    queryKey: CREDENTIAL_QUERY,
    queryFn: loadCredential,
    networkMode: 'always',
    staleTime: Infinity,
  });
}

async function changeCredential(change: Promise<void>): Promise<void> {
  await change.finally(() => queryClient.refetchQueries({ queryKey: CREDENTIAL_QUERY }));
}

export function keepCredential(credential: LocalCredential): Promise<void> {
  return changeCredential(saveCredential(credential));
}

export function removeCredential(): Promise<void> {
  return changeCredential(wipeCredential());
}
