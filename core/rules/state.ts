import type { Envelope } from '../schemas/envelope';
import type { Participant } from '../schemas/participant';

/** As little of a participant as the rules read, so that rows and replies both fit. */
export type ParticipantState = Pick<
  Participant,
  'id' | 'userId' | 'email' | 'role' | 'orderIndex' | 'status'
>;

export interface EnvelopeState<P extends ParticipantState = ParticipantState> extends Pick<
  Envelope,
  'status' | 'ordering'
> {
  participants: readonly P[];
}

/** An envelope with the accounts that act for its sender. */
export interface OwnedEnvelope extends EnvelopeState, Pick<Envelope, 'teamId'> {
  senderSide: readonly { id: string }[];
}

export interface Caller {
  id: string;
  email: string;
  /** A team's API token reaches that team's work, and nothing else of the account's. */
  onlyTeamId?: string | null;
}

/** One whose sender has closed their account counts as voided while it waits its turn to be. */
export function effectiveStatusOf({ status, senderSide }: OwnedEnvelope): Envelope['status'] {
  return status === 'in_progress' && senderSide.length === 0 ? 'voided' : status;
}

/** Whether the caller's token reaches what this team owns or, for null, what a person does. */
export function reaches({ onlyTeamId }: Caller, teamId: string | null): boolean {
  return !onlyTeamId || onlyTeamId === teamId;
}

/** An address stands for its participant only until an account has taken that place. */
export function participantOf<P extends ParticipantState>(
  envelope: EnvelopeState<P>,
  caller: Caller,
): P | undefined {
  if (!reaches(caller, null)) return undefined;
  return envelope.participants.find(
    ({ email, userId }) => email === caller.email && (userId ?? caller.id) === caller.id,
  );
}

export function isCreator(envelope: Pick<Envelope, 'ownerId'>, caller: Caller): boolean {
  return envelope.ownerId === caller.id;
}

export function isOnSenderSide({ senderSide, teamId }: OwnedEnvelope, caller: Caller): boolean {
  return reaches(caller, teamId) && senderSide.some(({ id }) => id === caller.id);
}
