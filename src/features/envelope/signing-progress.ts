import { progressOf, type Progress } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';

/** Counts signatories alone: a reviewer's approval is not one of the signatures. */
export function signingProgress(envelope: Envelope): Progress {
  const signatories = envelope.participants.filter(({ role }) => role === 'signatory');
  return progressOf({ ...envelope, participants: signatories });
}
