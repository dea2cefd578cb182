import * as v from 'valibot';
import {
  Capabilities,
  ClosingEffects,
  CodeAnswer,
  CodeRequest,
  EndedSession,
  Session,
  SessionEnd,
  User,
  UserChanges,
} from '../schemas/account';
import { Envelope } from '../schemas/envelope';
import { Invitation } from '../schemas/invitation';
import type { Call } from './call-shape';

export const ACCOUNT_CALLS = {
  checkHealth: { route: 'GET /health', access: 'open', reply: v.object({ status: v.string() }) },
  getCapabilities: { route: 'GET /capabilities', access: 'open', reply: Capabilities },
  requestCode: { route: 'POST /auth/code', access: 'open', body: CodeRequest },
  verifyCode: { route: 'POST /auth/verify', access: 'open', body: CodeAnswer, reply: Session },
  getInvitation: { route: 'GET /invitations/:token', access: 'open', reply: Invitation },
  requestInvitationCode: { route: 'POST /invitations/:token/code', access: 'open' },
  signOut: { route: 'POST /auth/sign-out', access: 'session' },
  endSession: {
    route: 'POST /auth/end-session',
    access: 'open',
    body: EndedSession,
    reply: SessionEnd,
  },
  signOutEverywhere: { route: 'POST /auth/sign-out-everywhere', access: 'session' },
  getMe: { route: 'GET /me', reply: User },
  updateMe: { route: 'PATCH /me', access: 'session', body: UserChanges, reply: User },
  exportAccount: { route: 'GET /me/export', access: 'session', file: 'application/zip' },
  getClosingEffects: { route: 'GET /me/closing-effects', access: 'session', reply: ClosingEffects },
  closeAccount: { route: 'DELETE /me', access: 'session' },
  inviteAgain: {
    route: 'POST /envelopes/:id/participants/:participantId/invite-again',
    reply: Envelope,
  },
} as const satisfies Record<string, Call>;
