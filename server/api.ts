import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { updateMe } from './accounts/update-me';
import { createApiToken } from './api-tokens/create-api-token';
import { listApiTokens } from './api-tokens/list-api-tokens';
import { revokeApiToken } from './api-tokens/revoke-api-token';
import { requestCode } from './auth/request-code';
import { signOut } from './auth/sign-out';
import { sweepSignIns } from './auth/sweep-sign-ins';
import { verifyCode } from './auth/verify-code';
import { deleteComment } from './comments/delete-comment';
import { listComments } from './comments/list-comments';
import { postComment } from './comments/post-comment';
import { deleteDocument } from './documents/delete-document';
import { downloadEvidence, downloadOriginal, downloadSigned } from './documents/download-document';
import { uploadDocument } from './documents/upload-document';
import { createEnvelope } from './envelopes/create-envelope';
import { deleteEnvelope } from './envelopes/delete-envelope';
import { duplicateEnvelope } from './envelopes/duplicate-envelope';
import { getEnvelope } from './envelopes/get-envelope';
import { sendEnvelope } from './envelopes/send-envelope';
import { updateEnvelope } from './envelopes/update-envelope';
import { viewEnvelope } from './envelopes/view-envelope';
import { voidEnvelope } from './envelopes/void-envelope';
import { listEvents } from './events/list-events';
import { markEventsRead } from './events/mark-events-read';
import { bindCalls } from './http/bind-calls';
import { sendError } from './http/errors';
import type { Handlers } from './http/handler';
import { buildOpenApi } from './http/openapi';
import { listEnvelopes } from './inbox/list-envelopes';
import { sendEnvelopeMail } from './mail/send-envelope-mail';
import { addParticipant } from './participants/add-participant';
import { removeParticipant } from './participants/remove-participant';
import { updateParticipant } from './participants/update-participant';
import type { AnyJob } from './platform/jobs/job';
import type { Services } from './platform/services';
import { enforceDeadline } from './reminders/enforce-deadline';
import { remindEnvelope, remindWhenDue } from './reminders/remind-envelope';
import { sealDocument } from './sealing/seal-document';
import { approveEnvelope } from './signing/approve-envelope';
import { rejectEnvelope } from './signing/reject-envelope';
import { signEnvelope } from './signing/sign-envelope';
import { getSealedRecord } from './verifications/get-sealed-record';
import { verifyFile } from './verifications/verify-file';
import { createWebhook } from './webhooks/create-webhook';
import { deleteWebhook } from './webhooks/delete-webhook';
import { deliverWebhook } from './webhooks/deliver-webhook';
import { listWebhooks } from './webhooks/list-webhooks';

const HANDLERS: Handlers = {
  async checkHealth({ services }) {
    await services.database.selectFrom('users').select('id').limit(1).execute();
    return { status: 'ok' };
  },
  getCapabilities: async ({ services }) => ({ browserSigning: services.settings.browserSigning }),
  getMe: async ({ caller }) => caller,
  downloadSeals: ({ services }) => services.seals.certificatesPem(),
  requestCode,
  verifyCode,
  signOut,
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
  viewEnvelope,
  signEnvelope,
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

export function jobHandlers(): AnyJob[] {
  return [
    sealDocument,
    sendEnvelopeMail,
    deliverWebhook,
    remindWhenDue,
    enforceDeadline,
    sweepSignIns,
  ];
}
