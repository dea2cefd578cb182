import type { ErrorCode } from '../errors';
import { MAX_DOCUMENTS, MAX_PARTICIPANTS } from '../limits';
import { isPastDeadline } from './schedule';
import type { ParticipantState } from './state';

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
