import * as v from 'valibot';
import {
  Capabilities,
  CodeAnswer,
  CodeRequest,
  EndedSession,
  Session,
  User,
  UserChanges,
} from '../schemas/account';
import { DocumentComment, NewComment } from '../schemas/comment';
import { EnvelopeDocument } from '../schemas/document';
import {
  Envelope,
  EnvelopeChanges,
  InboxPage,
  InboxQuery,
  NewEnvelope,
  ReasonRequest,
  SendRequest,
} from '../schemas/envelope';
import { FeedPage, FeedQuery, FeedReadMark } from '../schemas/event';
import {
  ApiToken,
  CreatedApiToken,
  CreatedWebhook,
  NewApiToken,
  NewWebhook,
  Webhook,
} from '../schemas/integration';
import { Invitation } from '../schemas/invitation';
import { MarkList } from '../schemas/mark';
import {
  NewParticipant,
  Participant,
  ParticipantChanges,
  ResendRequest,
} from '../schemas/participant';
import { Report, SealedRecord } from '../schemas/report';
import { ApproveRequest, SignRequest, SignSimpleRequest } from '../schemas/signature';

type Fields = v.GenericSchema & { entries: v.ObjectEntries };

export interface Call {
  route: `${'GET' | 'POST' | 'PUT' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  /** `open` needs no token and `session` refuses API tokens. Without it, either token will do. */
  access?: 'open' | 'session';
  query?: Fields;
  body?: Fields;
  /** The parts of a multipart body, in order. */
  multipart?: Record<string, 'required' | 'optional'>;
  /** A call with neither `reply` nor `file` answers 204. */
  reply?: v.GenericSchema;
  /** Its reply holds a secret that is shown only this once. */
  revealsSecret?: boolean;
  /** The media type of a download. */
  file?: string;
}

function listOf<Item extends v.GenericSchema>(
  item: Item,
): v.ObjectSchema<{ items: v.ArraySchema<Item, undefined> }, undefined> {
  return v.object({ items: v.array(item) });
}

/** The REST API. The server's routes, its OpenAPI document and the typed client are made from it. */
export const CALLS = {
  checkHealth: { route: 'GET /health', access: 'open', reply: v.object({ status: v.string() }) },
  getCapabilities: { route: 'GET /capabilities', access: 'open', reply: Capabilities },

  requestCode: { route: 'POST /auth/code', access: 'open', body: CodeRequest },
  verifyCode: { route: 'POST /auth/verify', access: 'open', body: CodeAnswer, reply: Session },
  getInvitation: { route: 'GET /invitations/:token', access: 'open', reply: Invitation },
  requestInvitationCode: { route: 'POST /invitations/:token/code', access: 'open' },
  signOut: { route: 'POST /auth/sign-out', access: 'session' },
  endSession: { route: 'POST /auth/end-session', access: 'open', body: EndedSession },
  getMe: { route: 'GET /me', reply: User },
  updateMe: { route: 'PATCH /me', access: 'session', body: UserChanges, reply: User },

  listEnvelopes: { route: 'GET /envelopes', query: InboxQuery, reply: InboxPage },
  createEnvelope: { route: 'POST /envelopes', body: NewEnvelope, reply: Envelope },
  getEnvelope: { route: 'GET /envelopes/:id', reply: Envelope },
  updateEnvelope: { route: 'PATCH /envelopes/:id', body: EnvelopeChanges, reply: Envelope },
  deleteEnvelope: { route: 'DELETE /envelopes/:id' },
  sendEnvelope: { route: 'POST /envelopes/:id/send', body: SendRequest, reply: Envelope },
  voidEnvelope: { route: 'POST /envelopes/:id/void', body: ReasonRequest, reply: Envelope },
  remindEnvelope: { route: 'POST /envelopes/:id/remind', reply: Envelope },
  duplicateEnvelope: { route: 'POST /envelopes/:id/duplicate', reply: Envelope },

  addParticipant: {
    route: 'POST /envelopes/:id/participants',
    body: NewParticipant,
    reply: Participant,
  },
  updateParticipant: {
    route: 'PATCH /envelopes/:id/participants/:participantId',
    body: ParticipantChanges,
    reply: Participant,
  },
  removeParticipant: { route: 'DELETE /envelopes/:id/participants/:participantId' },
  setMarks: { route: 'PUT /envelopes/:id/marks', body: MarkList, reply: Envelope },
  correctAndResend: {
    route: 'POST /envelopes/:id/participants/:participantId/correct-and-resend',
    body: ResendRequest,
    reply: Envelope,
  },

  viewEnvelope: { route: 'POST /envelopes/:id/view', access: 'session' },
  signEnvelope: { route: 'POST /envelopes/:id/sign', body: SignRequest, reply: Envelope },
  signSimple: {
    route: 'POST /envelopes/:id/sign-simple',
    access: 'session',
    body: SignSimpleRequest,
    reply: Envelope,
  },
  approveEnvelope: {
    route: 'POST /envelopes/:id/approve',
    access: 'session',
    body: ApproveRequest,
    reply: Envelope,
  },
  rejectEnvelope: {
    route: 'POST /envelopes/:id/reject',
    access: 'session',
    body: ReasonRequest,
    reply: Envelope,
  },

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

  listEvents: { route: 'GET /events', query: FeedQuery, reply: FeedPage },
  markEventsRead: { route: 'POST /events/read', access: 'session', body: FeedReadMark },

  verifyFile: {
    route: 'POST /verifications',
    access: 'open',
    multipart: { file: 'required' },
    reply: Report,
  },
  getSealedRecord: { route: 'GET /verifications/:token', access: 'open', reply: SealedRecord },
  downloadSeals: { route: 'GET /seals.pem', access: 'open', file: 'application/x-pem-file' },

  listApiTokens: { route: 'GET /api-tokens', access: 'session', reply: listOf(ApiToken) },
  createApiToken: {
    route: 'POST /api-tokens',
    access: 'session',
    body: NewApiToken,
    reply: CreatedApiToken,
    revealsSecret: true,
  },
  revokeApiToken: { route: 'DELETE /api-tokens/:id', access: 'session' },

  listWebhooks: { route: 'GET /webhooks', access: 'session', reply: listOf(Webhook) },
  createWebhook: {
    route: 'POST /webhooks',
    access: 'session',
    body: NewWebhook,
    reply: CreatedWebhook,
    revealsSecret: true,
  },
  deleteWebhook: { route: 'DELETE /webhooks/:id', access: 'session' },
} as const satisfies Record<string, Call>;
