import type { ENVELOPE_CALLS } from '@core/api/envelope-calls';
import { correctAndResend } from '@server/features/envelopes/correct-and-resend';
import { createEnvelope } from '@server/features/envelopes/create-envelope';
import { deleteEnvelope } from '@server/features/envelopes/delete-envelope';
import { duplicateEnvelope } from '@server/features/envelopes/duplicate-envelope';
import { getEnvelope } from '@server/features/envelopes/get-envelope';
import { sendEnvelope } from '@server/features/envelopes/send-envelope';
import { updateEnvelope } from '@server/features/envelopes/update-envelope';
import { viewEnvelope } from '@server/features/envelopes/view-envelope';
import { voidEnvelope } from '@server/features/envelopes/void-envelope';
import { setMarks } from '@server/features/marks/set-marks';
import { addParticipant } from '@server/features/participants/add-participant';
import { removeParticipant } from '@server/features/participants/remove-participant';
import { updateParticipant } from '@server/features/participants/update-participant';
import { remindEnvelope } from '@server/features/reminders/remind-envelope';
import { approveEnvelope } from '@server/features/signing/approve-envelope';
import { rejectEnvelope } from '@server/features/signing/reject-envelope';
import { signEnvelope } from '@server/features/signing/sign-envelope';
import { signSimple } from '@server/features/signing/sign-simple';
import type { Handlers } from '@server/http/handler';

export const ENVELOPE_HANDLERS: Handlers<keyof typeof ENVELOPE_CALLS> = {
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
};
