import type { DOCUMENT_CALLS } from '@core/api/document-calls';
import { deleteComment } from '@server/features/comments/delete-comment';
import { listComments } from '@server/features/comments/list-comments';
import { postComment } from '@server/features/comments/post-comment';
import { deleteDocument } from '@server/features/documents/delete-document';
import {
  downloadEvidence,
  downloadOriginal,
  downloadSigned,
} from '@server/features/documents/download-document';
import { uploadDocument } from '@server/features/documents/upload-document';
import { getSealedRecord } from '@server/features/verifications/get-sealed-record';
import { verifyFile } from '@server/features/verifications/verify-file';
import type { Handlers } from '@server/http/handler';

export const DOCUMENT_HANDLERS: Handlers<keyof typeof DOCUMENT_CALLS> = {
  uploadDocument,
  deleteDocument,
  downloadOriginal,
  downloadSigned,
  downloadEvidence,
  listComments,
  postComment,
  deleteComment,
  verifyFile,
  getSealedRecord,
  downloadSeals: ({ services }) => services.seals.certificatesPem(),
};
