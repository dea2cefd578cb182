import type { CorrectableField } from '@core/schemas/participant';
import type { ErrorCode } from '../errors';
import { MAX_DOCUMENTS, MAX_PARTICIPANTS } from '../limits';
import { isPastDeadline } from './schedule';
import type { EnvelopeState, ParticipantState } from './state';
import { progressOf } from './turn';

interface DraftContents {
  documents: readonly unknown[];
  participants: readonly Pick<ParticipantState, 'role'>[];
  deadlineAt: string | null;
}

export function sendProblem(draft: DraftContents, now: Date): ErrorCode | null {
  if (draft.documents.length === 0) return 'no_document';
  if (!draft.participants.some(({ role }) => role === 'signatory')) return 'no_signatory';
  return isPastDeadline(draft, now) ? 'deadline_passed' : null;
}

export function addDocumentProblem(documentCount: number): ErrorCode | null {
  return documentCount >= MAX_DOCUMENTS ? 'too_many_documents' : null;
}

/** Whether this address can stand beside the envelope's other participants. */
export function participantProblem(
  others: readonly { email: string }[],
  email: string,
): ErrorCode | null {
  if (others.some(other => other.email === email)) return 'duplicate_email';
  return others.length >= MAX_PARTICIPANTS ? 'too_many_participants' : null;
}

/**
 * Statements name everyone's tax ID, so the first act freezes those. A reviewer is known by e-mail
 * alone, so a new address would be another person.
 */
export function correctableFields(
  envelope: EnvelopeState,
  participant: ParticipantState,
): CorrectableField[] {
  if (envelope.status !== 'in_progress') return [];
  const signs = participant.role === 'signatory';
  if (progressOf(envelope).done === 0)
    return signs ? ['email', 'name', 'expectedTaxId'] : ['email', 'name'];
  return signs && participant.status !== 'done' ? ['email'] : [];
}
