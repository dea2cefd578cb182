import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DocumentComment, NewComment } from '@core/schemas/comment';
import type { EnvelopeDocument } from '@core/schemas/document';
import { api } from './client';
import { refreshEnvelope } from './envelopes';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

export function useComments(documentId: string): UseQueryResult<DocumentComment[]> {
  return useQuery({
    queryKey: queryKeys.comments(documentId),
    queryFn: async () => (await api('listComments', { id: documentId })).items,
  });
}

/** Shows a change that the server has accepted at once, then reads the list and counts again. */
function replaceComment(document: EnvelopeDocument, id: string, by: DocumentComment[]): void {
  const queryKey = queryKeys.comments(document.id);
  queryClient.setQueryData<DocumentComment[]>(queryKey, (comments = []) => [
    ...comments.filter(comment => comment.id !== id),
    ...by,
  ]);
  void queryClient.invalidateQueries({ queryKey });
  void refreshEnvelope(document.envelopeId);
}

export function usePostComment(
  document: EnvelopeDocument,
  onPosted: () => void,
): UseMutationResult<DocumentComment, Error, NewComment> {
  return useMutation({
    mutationFn: body => api('postComment', { id: document.id, body }),
    onSuccess: comment => {
      replaceComment(document, comment.id, [comment]);
      onPosted();
    },
  });
}

export function useDeleteComment(
  document: EnvelopeDocument,
): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: id => api('deleteComment', { id }),
    onSuccess: (_, id) => replaceComment(document, id, []),
  });
}
