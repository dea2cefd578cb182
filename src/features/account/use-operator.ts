import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

interface Operator {
  name: string | null;
  /** Null where the operator has published none. */
  openPrivacyNotice: (() => void) | null;
}

/** Who runs this server, and so answers for people's data. */
export function useOperator(): Operator {
  const { data } = useQuery({
    queryKey: queryKeys.capabilities,
    queryFn: () => api('getCapabilities'),
  });
  const url = data?.privacyUrl;
  return {
    name: data?.operatorName ?? null,
    openPrivacyNotice: url ? () => void Linking.openURL(url) : null,
  };
}
