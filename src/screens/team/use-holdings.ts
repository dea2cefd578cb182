import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Holdings } from '@core/schemas/team';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

export function useHoldings(teamId: string, memberId: string): UseQueryResult<Holdings> {
  return useQuery({
    queryKey: queryKeys.holdings(teamId, memberId),
    queryFn: () => api('getHoldings', { id: teamId, memberId }),
    // A sheet reads them anew each time that it opens, and keeps them while it slides away.
    staleTime: 'static',
    gcTime: 0,
  });
}
