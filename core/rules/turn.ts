import type { Envelope, InboxFilter } from '../schemas/envelope';
import { participantOf, type Caller, type EnvelopeState, type ParticipantState } from './state';

/** Everyone who must act, reviewers before signatories. Observers are outside the order. */
export function actingOrder<P extends ParticipantState>(participants: readonly P[]): P[] {
  const ordered = [...participants].sort((a, b) => a.orderIndex - b.orderIndex);
  return [
    ...ordered.filter(participant => participant.role === 'reviewer'),
    ...ordered.filter(participant => participant.role === 'signatory'),
  ];
}

export function participantsInTurn<P extends ParticipantState>(envelope: EnvelopeState<P>): P[] {
  if (envelope.status !== 'in_progress') return [];
  const waiting = actingOrder(envelope.participants).filter(({ status }) => status !== 'done');
  return envelope.ordering === 'sequential'
    ? waiting.slice(0, 1)
    : waiting.filter(participant => participant.role === waiting[0]?.role);
}

/** Those whose turn came with the change from one state to the next, or passed to a new address. */
export function participantsCalled<P extends ParticipantState>(
  before: EnvelopeState,
  after: EnvelopeState<P>,
): P[] {
  const already = new Set(participantsInTurn(before).map(({ email }) => email));
  return participantsInTurn(after).filter(({ email }) => !already.has(email));
}

/** Those still `pending` who should now hear of the envelope. */
export function participantsToInvite<P extends ParticipantState>(envelope: EnvelopeState<P>): P[] {
  if (envelope.status !== 'in_progress') return [];
  const inTurn = participantsInTurn(envelope);
  return envelope.participants.filter(
    participant =>
      participant.status === 'pending' &&
      (envelope.ordering === 'parallel' ||
        participant.role === 'observer' ||
        inTurn.includes(participant)),
  );
}

export function actionFor(envelope: EnvelopeState, caller: Caller): Envelope['myAction'] {
  const participant = participantOf(envelope, caller);
  if (!participant || !participantsInTurn(envelope).includes(participant)) return null;
  return participant.role === 'signatory' ? 'sign' : 'approve';
}

export interface Progress {
  done: number;
  required: number;
}

export function progressOf(envelope: Pick<EnvelopeState, 'participants'>): Progress {
  const actors = actingOrder(envelope.participants);
  return { done: actors.filter(({ status }) => status === 'done').length, required: actors.length };
}

export function folderOf({ status, myAction }: Pick<Envelope, 'status' | 'myAction'>): InboxFilter {
  if (status === 'draft') return 'drafts';
  if (status !== 'in_progress') return status;
  return myAction ? 'to_act' : 'waiting';
}

export function inboxFilterFor(envelope: EnvelopeState, caller: Caller): InboxFilter {
  return folderOf({ status: envelope.status, myAction: actionFor(envelope, caller) });
}
