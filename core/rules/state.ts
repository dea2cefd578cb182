import type { Envelope } from '../schemas/envelope';
import type { Participant } from '../schemas/participant';

/** As little of a participant as the rules read, so that rows and replies both fit. */
export type ParticipantState = Pick<
  Participant,
  'id' | 'userId' | 'email' | 'role' | 'orderIndex' | 'status'
>;

export interface EnvelopeState<P extends ParticipantState = ParticipantState> extends Pick<
  Envelope,
  'ownerId' | 'status' | 'ordering'
> {
  participants: readonly P[];
}

export interface Caller {
  id: string;
  email: string;
}

/** An address stands for its participant only until an account has taken that place. */
export function participantOf<P extends ParticipantState>(
  envelope: EnvelopeState<P>,
  caller: Caller,
): P | undefined {
  return envelope.participants.find(
    ({ email, userId }) => email === caller.email && (userId ?? caller.id) === caller.id,
  );
}

export function isCreator(envelope: EnvelopeState, caller: Caller): boolean {
  return envelope.ownerId === caller.id;
}
