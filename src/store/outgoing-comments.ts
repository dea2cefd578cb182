import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NewComment } from '@core/schemas/comment';

export interface OutgoingComment extends NewComment {
  documentId: string;
  envelopeId: string;
  /** The same for every try, so that the server stores the comment once. */
  writeKey: string;
  /** How often its author had already said the same on that page. */
  earlierCopies: number;
}

/** By document: a comment that was posted and that the server has not confirmed. */
type OutgoingComments = Partial<Record<string, OutgoingComment>>;

export const outgoingCommentsSlice = createSlice({
  name: 'outgoingComments',
  initialState: {} as OutgoingComments,
  reducers: {
    commentPosted(comments, { payload }: PayloadAction<OutgoingComment>) {
      comments[payload.documentId] = payload;
    },
    /** It was confirmed, or its author gave it up. */
    commentSettled(
      comments,
      { payload: { documentId, writeKey } }: PayloadAction<OutgoingComment>,
    ) {
      const { [documentId]: outgoing, ...others } = comments;
      return outgoing?.writeKey === writeKey ? others : comments;
    },
  },
});

export const { commentPosted, commentSettled } = outgoingCommentsSlice.actions;
