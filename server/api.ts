import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { updateMe } from './features/accounts/update-me';
import { createApiToken } from './features/api-tokens/create-api-token';
import { listApiTokens } from './features/api-tokens/list-api-tokens';
import { revokeApiToken } from './features/api-tokens/revoke-api-token';
import { deleteComment } from './features/comments/delete-comment';
import { listComments } from './features/comments/list-comments';
import { postComment } from './features/comments/post-comment';
import { deleteDocument } from './features/documents/delete-document';
import {
  downloadEvidence,
  downloadOriginal,
  downloadSigned,
} from './features/documents/download-document';
import { uploadDocument } from './features/documents/upload-document';
import { correctAndResend } from './features/envelopes/correct-and-resend';
import { createEnvelope } from './features/envelopes/create-envelope';
import { deleteEnvelope } from './features/envelopes/delete-envelope';
import { duplicateEnvelope } from './features/envelopes/duplicate-envelope';
import { getEnvelope } from './features/envelopes/get-envelope';
import { sendEnvelope } from './features/envelopes/send-envelope';
import { updateEnvelope } from './features/envelopes/update-envelope';
import { viewEnvelope } from './features/envelopes/view-envelope';
import { voidEnvelope } from './features/envelopes/void-envelope';
import { listEvents } from './features/feed/list-events';
import { markEventsRead } from './features/feed/mark-events-read';
import { listEnvelopes } from './features/inbox/list-envelopes';
import { setMarks } from './features/marks/set-marks';
import { addParticipant } from './features/participants/add-participant';
import { removeParticipant } from './features/participants/remove-participant';
import { updateParticipant } from './features/participants/update-participant';
import { remindEnvelope } from './features/reminders/remind-envelope';
import { getInvitation } from './features/sign-in/get-invitation';
import { requestCode, requestInvitationCode } from './features/sign-in/request-code';
import { endSession, signOut } from './features/sign-in/sign-out';
import { verifyCode } from './features/sign-in/verify-code';
import { approveEnvelope } from './features/signing/approve-envelope';
import { rejectEnvelope } from './features/signing/reject-envelope';
import { signEnvelope } from './features/signing/sign-envelope';
import { signSimple } from './features/signing/sign-simple';
import { getSealedRecord } from './features/verifications/get-sealed-record';
import { verifyFile } from './features/verifications/verify-file';
import { createWebhook } from './features/webhooks/create-webhook';
import { deleteWebhook } from './features/webhooks/delete-webhook';
import { listWebhooks } from './features/webhooks/list-webhooks';
import { bindCalls } from './http/bind-calls';
import { sendError } from './http/errors';
import type { Handlers } from './http/handler';
import { buildOpenApi } from './http/openapi';
import type { Services } from './platform/services';
import { presentUser } from './store/accounts/present-user';

const HANDLERS: Handlers = {
  async checkHealth({ services }) {
    await services.database.selectFrom('users').select('id').limit(1).execute();
    return { status: 'ok' };
  },
  getCapabilities: async ({ services }) => ({ browserSigning: services.settings.browserSigning }),
  getMe: async ({ caller }) => presentUser(caller),
  downloadSeals: ({ services }) => services.seals.certificatesPem(),
  requestCode,
  verifyCode,
  getInvitation,
  requestInvitationCode,
  signOut,
  endSession,
  updateMe,
  listEnvelopes,
  createEnvelope,
  getEnvelope,
  updateEnvelope,
  deleteEnvelope,
  sendEnvelope,
  voidEnvelope,
  remindEnvelope,
  duplicateEnvelope,
  addParticipant,
  updateParticipant,
  removeParticipant,
  setMarks,
  correctAndResend,
  viewEnvelope,
  signEnvelope,
  signSimple,
  approveEnvelope,
  rejectEnvelope,
  uploadDocument,
  deleteDocument,
  downloadOriginal,
  downloadSigned,
  downloadEvidence,
  listComments,
  postComment,
  deleteComment,
  listEvents,
  markEventsRead,
  verifyFile,
  getSealedRecord,
  listApiTokens,
  createApiToken,
  revokeApiToken,
  listWebhooks,
  createWebhook,
  deleteWebhook,
};

export async function registerApi(fastify: FastifyInstance, services: Services): Promise<void> {
  fastify.setErrorHandler(sendError);
  await fastify.register(multipart);
  bindCalls(fastify, services, HANDLERS);
  const openApi = buildOpenApi();
  fastify.get('/openapi.json', async () => openApi);
}
