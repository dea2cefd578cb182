import type { ErrorCode } from '../errors';
import type { EnvelopeStatus } from '../schemas/envelope';
import type { Role } from '../schemas/participant';
import { isCreator, participantOf, type Caller, type EnvelopeState } from './state';
import { actionFor } from './turn';

interface Permission {
  by: readonly (Role | 'creator')[];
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

const PERMISSIONS = {
  read: { by: ['creator', 'signatory', 'reviewer', 'observer'] },
  /** Change, send or delete a draft. */
  edit: { by: ['creator'], during: ['draft'] },
  comment: { by: ['creator', 'signatory', 'reviewer'], during: ['draft', 'in_progress'] },
  sign: { by: ['signatory'], during: ['in_progress'], turnAllows: isInTurn },
  approve: { by: ['reviewer'], during: ['in_progress'], turnAllows: isInTurn },
  reject: { by: ['signatory', 'reviewer'], during: ['in_progress'], turnAllows: hasNotActed },
  /** Void, remind, correct a participant, move the deadline. */
  manage: { by: ['creator'], during: ['in_progress'] },
  duplicate: { by: ['creator'] },
} as const satisfies Record<string, Permission>;

export type Act = keyof typeof PERMISSIONS;

/** Why the caller may not do this now, or null where they may. */
export function refusalOf(act: Act, envelope: EnvelopeState, caller: Caller): ErrorCode | null {
  const { by, during, turnAllows }: Permission = PERMISSIONS[act];
  const participant = participantOf(envelope, caller);
  const creator = isCreator(envelope, caller);

  if (!creator && (!participant || envelope.status === 'draft')) return 'not_found';
  if (!by.some(who => (who === 'creator' ? creator : who === participant?.role)))
    return 'forbidden';
  if (during && !during.includes(envelope.status)) {
    return during.includes('in_progress') ? 'not_in_progress' : 'not_draft';
  }
  return turnAllows && !turnAllows(envelope, caller) ? 'not_your_turn' : null;
}

export function may(act: Act, envelope: EnvelopeState, caller: Caller): boolean {
  return refusalOf(act, envelope, caller) === null;
}
