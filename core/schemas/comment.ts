import * as v from 'valibot';
import { MAX_COMMENT_LENGTH } from '../limits';
import { Count, Id, paragraphs, Time } from './fields';

export const NewComment = v.object({
  page: v.pipe(Count, v.minValue(1)),
  body: paragraphs(MAX_COMMENT_LENGTH),
});
export type NewComment = v.InferOutput<typeof NewComment>;

export const DocumentComment = v.object({
  id: Id,
  documentId: Id,
  authorId: Id,
  authorName: v.string(),
  page: Count,
  body: v.string(),
  createdAt: Time,
});
export type DocumentComment = v.InferOutput<typeof DocumentComment>;
