import { DocumentComment, NewComment } from '../schemas/comment';
import { EnvelopeDocument } from '../schemas/document';
import { Report, SealedRecord } from '../schemas/report';
import { listOf, type Call } from './call-shape';

export const DOCUMENT_CALLS = {
  uploadDocument: {
    route: 'POST /documents',
    multipart: {
      envelopeId: 'required',
      fileName: 'optional',
      position: 'optional',
      file: 'required',
    },
    reply: EnvelopeDocument,
  },
  deleteDocument: { route: 'DELETE /documents/:id' },
  downloadOriginal: { route: 'GET /documents/:id/original', file: 'application/pdf' },
  downloadSigned: { route: 'GET /documents/:id/signed', file: 'application/pdf' },
  downloadEvidence: { route: 'GET /documents/:id/evidence', file: 'application/zip' },

  listComments: { route: 'GET /documents/:id/comments', reply: listOf(DocumentComment) },
  postComment: {
    route: 'POST /documents/:id/comments',
    access: 'session',
    body: NewComment,
    reply: DocumentComment,
  },
  deleteComment: { route: 'DELETE /comments/:id', access: 'session' },

  verifyFile: {
    route: 'POST /verifications',
    access: 'open',
    multipart: { file: 'required' },
    reply: Report,
  },
  getSealedRecord: { route: 'GET /verifications/:token', access: 'open', reply: SealedRecord },
  downloadSeals: { route: 'GET /seals.pem', access: 'open', file: 'application/x-pem-file' },
} as const satisfies Record<string, Call>;
