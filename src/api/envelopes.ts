import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Envelope, InboxPage } from '@core/schemas/envelope';
import { api } from './client';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

type InboxList = InfiniteData<InboxPage>;

const INBOX_LISTS = { queryKey: queryKeys.inbox };

/** A sent envelope opens at once, and offline, from its row. A draft is edited, so it is fetched. */
function sentEnvelopeInInbox(id: string): Envelope | undefined {
  return queryClient
    .getQueriesData<InboxList>(INBOX_LISTS)
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items.filter(item => item.id === id && item.status !== 'draft'))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}

function editInbox(edit: (items: Envelope[]) => Envelope[]): void {
  queryClient.setQueriesData<InboxList>(
    INBOX_LISTS,
    list =>
      list && { ...list, pages: list.pages.map(page => ({ ...page, items: edit(page.items) })) },
  );
  void queryClient.invalidateQueries(INBOX_LISTS);
}

export function envelopeQuery(id: string): UseQueryOptions<Envelope> {
  return {
    queryKey: queryKeys.envelope(id),
    queryFn: () => api('getEnvelope', { id }),
    initialData: () => sentEnvelopeInInbox(id),
  };
}

export function useEnvelope(id: string): UseQueryResult<Envelope> {
  return useQuery(envelopeQuery(id));
}

/** Shows an envelope that the server has just returned, on every screen. */
export function storeEnvelope(envelope: Envelope): void {
  const queryKey = queryKeys.envelope(envelope.id);
  // A read that began before the change would bring the old state back.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, envelope);
  editInbox(items => items.map(item => (item.id === envelope.id ? envelope : item)));
  // Others, and sealing, move a sent envelope on while its reply is still travelling.
  if (envelope.status !== 'draft') void queryClient.invalidateQueries({ queryKey });
}

export function refreshEnvelope(id: string): Promise<void> {
  void queryClient.invalidateQueries(INBOX_LISTS);
  return queryClient.invalidateQueries({ queryKey: queryKeys.envelope(id) });
}

/** Takes the draft's id. */
export function useDeleteDraft(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: id => api('deleteEnvelope', { id }),
    onSuccess(_, id) {
      editInbox(items => items.filter(item => item.id !== id));
      queryClient.removeQueries({ queryKey: queryKeys.envelope(id), type: 'inactive' });
    },
  });
}
