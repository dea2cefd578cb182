import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BulkSend, BulkSendRow, BulkSendSummary } from '@core/schemas/bulk-send';
import { api } from './client';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';

export function useBulkSends(): UseQueryResult<BulkSendSummary[]> {
  return useQuery({
    queryKey: queryKeys.bulkSendList,
    queryFn: async () => (await api('listBulkSends')).items,
  });
}

export function useBulkSend(id: string): UseQueryResult<BulkSend> {
  return useQuery({ queryKey: queryKeys.bulkSend(id), queryFn: () => api('getBulkSend', { id }) });
}

/** The row before stays on screen until this one has come. */
export function useBulkSendRow(id: string, row: number): UseQueryResult<BulkSendRow> {
  return useQuery({
    queryKey: queryKeys.bulkSendRow(id, row),
    queryFn: () => api('getBulkSendRow', { id, row: String(row) }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** A repeated write gets its first reply, however old, so the batch is read again too. */
export function storeBulkSend(batch: BulkSend): void {
  queryClient.setQueryData(queryKeys.bulkSend(batch.id), batch);
  void readAgain(queryKeys.bulkSends);
}
