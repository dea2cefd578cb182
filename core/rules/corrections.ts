import {
  CORRECTABLE_FIELDS,
  PARTICIPANT_FIELDS,
  type CorrectableField,
  type NewParticipant,
  type Participant,
} from '../schemas/participant';
import type { EnvelopeState, ParticipantState } from './state';

/**
 * Whatever no signature rests on. A signature covers what the statement says of every signatory:
 * tax ID, method and company, and the address of one who signs by autograph. An approval rests on
 * none of that.
 */
export function correctableFields(
  envelope: EnvelopeState,
  participant: ParticipantState & Pick<Participant, 'method'>,
): CorrectableField[] {
  if (envelope.status !== 'in_progress' || participant.status === 'done') return [];
  if (participant.role !== 'signatory') return ['email', 'name'];
  const isSigned = envelope.participants.some(
    ({ role, status }) => role === 'signatory' && status === 'done',
  );
  if (!isSigned) return [...CORRECTABLE_FIELDS];
  return participant.method === 'autograph'
    ? ['name', 'representedName']
    : ['email', 'name', 'representedName'];
}

export function changedFields(
  stored: NewParticipant,
  wanted: NewParticipant,
): (keyof NewParticipant)[] {
  return PARTICIPANT_FIELDS.filter(field => wanted[field] !== stored[field]);
}

/** The first of these changes that can be made only by sending the envelope again. */
export function frozenField(
  changed: readonly (keyof NewParticipant)[],
  correctable: readonly (keyof NewParticipant)[],
): keyof NewParticipant | undefined {
  return changed.find(field => !correctable.includes(field));
}
