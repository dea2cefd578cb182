import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DocumentComment, NewComment } from '@core/schemas/comment';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { api } from './client';
import { refreshEnvelope } from './envelopes';
import { queryClient, readAgain } from './query-client';
import { queryKeys } from './query-keys';
import { useWriter, writeWithKey } from './writes';

function commentsQuery(documentId: string): UseQueryOptions<DocumentComment[]> {
  return {
    queryKey: queryKeys.comments(documentId),
    queryFn: async () => (await api('listComments', { id: documentId })).items,
  };
}

export function useComments(documentId: string): UseQueryResult<DocumentComment[]> {
  return useQuery(commentsQuery(documentId));
}

export function commentsChanged({ documents }: Envelope): void {
  for (const { id } of documents) void readAgain(queryKeys.comments(id));
}

/** Reads the comments that are missing or out of date, so that they can be read offline. */
export async function keepComments({ documents }: Pick<Envelope, 'documents'>): Promise<void> {
  for (const { id, commentCount } of documents) {
    const query = commentsQuery(id);
    const known = queryClient.getQueryData<DocumentComment[]>(query.queryKey);
    const staleTime = known?.length === commentCount ? Infinity : 0;
    if (commentCount === 0 && !known?.length) queryClient.setQueryData(query.queryKey, []);
    else await queryClient.prefetchQuery({ ...query, staleTime });
  }
}

type DocumentIds = Pick<EnvelopeDocument, 'id' | 'envelopeId'>;

/** Shows a change that the server has accepted at once, then reads the list and counts again. */
function replaceComment(document: DocumentIds, id: string, by: DocumentComment[]): void {
  const queryKey = queryKeys.comments(document.id);
  queryClient.setQueryData<DocumentComment[]>(
    queryKey,
    comments => comments && [...comments.filter(comment => comment.id !== id), ...by],
  );
  void readAgain(queryKey);
  void refreshEnvelope(document.envelopeId);
}

export async function postComment(
  writeKey: string,
  document: DocumentIds,
  body: NewComment,
): Promise<void> {
  const comment = await writeWithKey(writeKey, 'postComment', { id: document.id, body });
  replaceComment(document, comment.id, [comment]);
}

export function useDeleteComment(
  document: EnvelopeDocument,
): UseMutationResult<undefined, Error, string> {
  const write = useWriter();
  return useMutation({
    mutationFn: id => write('deleteComment', { id }),
    onSuccess: (_, id) => replaceComment(document, id, []),
  });
}
