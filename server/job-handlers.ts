import { leaveRemainingEnvelopes } from './features/accounts/leave-envelopes';
import { sendRows } from './features/bulk-sends/send-rows';
import { sweepBulkSends } from './features/bulk-sends/sweep-bulk-sends';
import { sendEnvelopeMail } from './features/mail/send-envelope-mail';
import { enforceDeadline } from './features/reminders/enforce-deadline';
import { remindWhenDue } from './features/reminders/remind-envelope';
import { sealDocument } from './features/sealing/seal-document';
import { sweepSignIns } from './features/sign-in/sweep-sign-ins';
import { sendTeamInvitation } from './features/teams/send-team-invitation';
import { deliverWebhook } from './features/webhooks/deliver-webhook';
import type { AnyJob } from './platform/jobs/job';
import { sweepRateLimits } from './platform/jobs/sweep-rate-limits';
import { sweepIdempotentReplies } from './store/idempotent-replies';
import { discardFile } from './store/stored-files';
import { sweepPurchases } from './store/sweep-purchases';
import { discardLogo } from './store/teams/logos';

export const JOB_HANDLERS: AnyJob[] = [
  sealDocument,
  sendEnvelopeMail,
  deliverWebhook,
  remindWhenDue,
  enforceDeadline,
  discardFile,
  discardLogo,
  sweepSignIns,
  sweepIdempotentReplies,
  sweepPurchases,
  sweepRateLimits,
  sendTeamInvitation,
  sendRows,
  sweepBulkSends,
  leaveRemainingEnvelopes,
];
