import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withCredential } from '@core/credential/choose-credential';
import { credentialId, type LocalCredential } from '@core/credential/local-credential';
import { queryClient } from '@/api/query-client';
import { changeCredentials, loadCredentials } from '@/device/credential-store';

// Not one of the keys that the offline cache writes to disk.
const CREDENTIALS_QUERY = ['credentials'];

/** The e.firmas that this device keeps. */
export function useCredentials(): UseQueryResult<LocalCredential[]> {
  return useQuery({
    queryKey: CREDENTIALS_QUERY,
    queryFn: loadCredentials,
    networkMode: 'always',
    staleTime: Infinity,
  });
}

function change(edit: (saved: LocalCredential[]) => LocalCredential[]): Promise<void> {
  return changeCredentials(edit).finally(() =>
    queryClient.refetchQueries({ queryKey: CREDENTIALS_QUERY }),
  );
}

export function saveCredential(credential: LocalCredential): Promise<void> {
  return change(saved => withCredential(saved, credential, new Date()));
}

export function removeCredential(id: string): Promise<void> {
  return change(saved => saved.filter(each => credentialId(each) !== id));
}

export function markRevoked(id: string): Promise<void> {
  return change(saved =>
    saved.map(each => (credentialId(each) === id ? { ...each, revoked: true } : each)),
  );
}
