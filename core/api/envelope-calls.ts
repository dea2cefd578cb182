import {
  Envelope,
  EnvelopeChanges,
  NewEnvelope,
  ReasonRequest,
  SendRequest,
} from '../schemas/envelope';
import { MarkList } from '../schemas/mark';
import {
  NewParticipant,
  Participant,
  ParticipantChanges,
  ResendRequest,
} from '../schemas/participant';
import { ApproveRequest, SignRequest, SignSimpleRequest } from '../schemas/signature';
import type { Call } from './call-shape';

export const ENVELOPE_CALLS = {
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
} as const satisfies Record<string, Call>;
