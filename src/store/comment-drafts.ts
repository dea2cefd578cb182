import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NewComment } from '@core/schemas/comment';

/** By document: what was typed and not yet posted, with the page that it is about. */
type CommentDrafts = Partial<Record<string, NewComment>>;

export const commentDraftsSlice = createSlice({
  name: 'commentDrafts',
  initialState: {} as CommentDrafts,
  reducers: {
    /** A draft with no text is dropped. */
    draftChanged(drafts, action: PayloadAction<NewComment & { documentId: string }>) {
      const { documentId, ...draft } = action.payload;
      const { [documentId]: replaced, ...others } = drafts;
      return draft.body === '' ? others : { ...others, [documentId]: draft };
    },
  },
});

export const { draftChanged } = commentDraftsSlice.actions;
