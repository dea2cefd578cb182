import type { MailOccasion } from '@core/schemas/participant';

declare module '@server/platform/jobs/job-queue' {
  interface JobPayloads {
    'seal-document': { envelopeId: string; documentId: string };
    'send-envelope-mail': { occasion: MailOccasion; envelopeId: string; to: string };
    'deliver-webhook': { webhookId: string; eventId: string; body: string };
    'send-team-invitation': { memberId: string };
    'remind-when-due': { envelopeId: string };
    'enforce-deadline': { envelopeId: string };
    'discard-file': { key: string };
    'discard-logo': { logoId: string };
    'send-rows': { bulkSendId: string; step: number };
    'leave-envelopes': { accountId: string; email: string; reason: string };
    'sweep-bulk-sends': null;
    'sweep-sign-ins': null;
    'sweep-idempotent-replies': null;
    'sweep-purchases': null;
  }
}
