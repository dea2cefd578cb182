import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NewComment } from '@core/schemas/comment';
import { postComment, useComments } from '@/api/comments';
import { UnconfirmedError } from '@/api/unreachable-error';
import { newWriteKey } from '@/api/writes';
import { useAccount } from '@/contexts/account';
import { haptics } from '@/device/haptics';
import { draftChanged } from '@/store/comment-drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commentPosted, commentSettled, type OutgoingComment } from '@/store/outgoing-comments';
import { store } from '@/store/store';

export interface Outgoing {
  /** A document has one at a time, so that comments keep their order. */
  comment: OutgoingComment | undefined;
  /** Null while it is on its way. */
  error: unknown;
  /** Takes the draft out of its field, which is then free for the next comment. */
  post: (draft: NewComment & { envelopeId: string }) => void;
  retry: (comment: OutgoingComment) => void;
  discard: (comment: OutgoingComment) => void;
}

export function useOutgoingComment(documentId: string): Outgoing {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const { data: listed = [] } = useComments(documentId);
  const comment = useAppSelector(state => state.outgoingComments[documentId]);
  const mutationKey = ['post-comment', documentId];
  const { mutate: send } = useMutation({
    mutationKey,
    mutationFn: ({ writeKey, envelopeId, page, body }: OutgoingComment) =>
      postComment(writeKey, { id: documentId, envelopeId }, { page, body }),
    onSuccess(_, sent) {
      haptics.success();
      dispatch(commentSettled(sent));
    },
  });
  // The panel may have been closed and opened again since the try began.
  const lastTry = useMutationState({ filters: { mutationKey } }).at(-1);

  const copiesOf = ({ page, body }: NewComment): number =>
    listed.filter(one => one.authorId === account.id && one.page === page && one.body === body)
      .length;
  // The list can show that it has arrived before, or without, a reply that says so.
  const arrived = comment && copiesOf(comment) > comment.earlierCopies ? comment : undefined;
  useEffect(() => {
    if (arrived) dispatch(commentSettled(arrived));
  }, [arrived, dispatch]);

  return {
    comment: arrived ? undefined : comment,
    error: lastTry ? lastTry.error : new UnconfirmedError(),
    post(draft) {
      // A second tap can come before the first has been drawn.
      if (store.getState().outgoingComments[documentId]) return;
      const posted = {
        ...draft,
        documentId,
        writeKey: newWriteKey(),
        earlierCopies: copiesOf(draft),
      };
      send(posted);
      dispatch(commentPosted(posted));
      dispatch(draftChanged({ documentId, page: draft.page, body: '' }));
    },
    retry: send,
    discard: given => void dispatch(commentSettled(given)),
  };
}
