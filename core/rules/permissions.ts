import type { EnvelopeStatus, Permission } from '@core/schemas/envelope';
import type { Role } from '@core/schemas/participant';
import type { ErrorCode } from '../errors';
import {
  effectiveStatusOf,
  isOnSenderSide,
  participantOf,
  type Caller,
  type EnvelopeState,
  type OwnedEnvelope,
} from './state';
import { actionFor } from './turn';

interface Rule {
  by: readonly (Role | 'sender')[];
  /** Any status, where none is listed. */
  during?: readonly EnvelopeStatus[];
  turnAllows?: (envelope: EnvelopeState, caller: Caller) => boolean;
}

function isInTurn(envelope: EnvelopeState, caller: Caller): boolean {
  return actionFor(envelope, caller) !== null;
}

// Someone who will never sign may say so before their turn, and spare the others the work.
function hasNotActed(envelope: EnvelopeState, caller: Caller): boolean {
  return participantOf(envelope, caller)?.status !== 'done';
}

const RULES: Record<Permission, Rule> = {
  read: { by: ['sender', 'signatory', 'reviewer', 'observer'] },
  track: { by: ['sender'] },
  edit: { by: ['sender'], during: ['draft'] },
  comment: { by: ['sender', 'signatory', 'reviewer'], during: ['draft', 'in_progress'] },
  sign: { by: ['signatory'], during: ['in_progress'], turnAllows: isInTurn },
  approve: { by: ['reviewer'], during: ['in_progress'], turnAllows: isInTurn },
  reject: { by: ['signatory', 'reviewer'], during: ['in_progress'], turnAllows: hasNotActed },
  manage: { by: ['sender'], during: ['in_progress'] },
  duplicate: { by: ['sender'] },
};

/** Why the caller may not do this now, or null where they may. */
export function refusalOf(
  permission: Permission,
  envelope: OwnedEnvelope,
  caller: Caller,
): ErrorCode | null {
  const { by, during, turnAllows } = RULES[permission];
  const participant = participantOf(envelope, caller);
  const isSender = isOnSenderSide(envelope, caller);

  if (!isSender && (!participant || envelope.status === 'draft')) return 'not_found';
  if (!by.some(who => (who === 'sender' ? isSender : who === participant?.role)))
    return 'forbidden';
  if (during && !during.includes(effectiveStatusOf(envelope))) {
    return during.includes('in_progress') ? 'not_in_progress' : 'not_draft';
  }
  return turnAllows && !turnAllows(envelope, caller) ? 'not_your_turn' : null;
}

export function may(permission: Permission, envelope: OwnedEnvelope, caller: Caller): boolean {
  return refusalOf(permission, envelope, caller) === null;
}
