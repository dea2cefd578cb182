import { participantOf, type Caller } from '@core/rules/state';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import type { StoredEnvelope } from './stored-envelope';

/** The address of a closed account may have passed to someone else. */
function openAddresses(participants: ParticipantRow[]): string[] {
  return participants.filter(({ accountClosed }) => !accountClosed).map(({ email }) => email);
}

/** Who is told of its progress: whoever follows it up and these participants, each once. */
export function addressesOf(
  envelope: StoredEnvelope,
  participants = envelope.participants,
): string[] {
  const assignee = envelope.assignee ? [envelope.assignee.email] : [];
  return [...new Set([...assignee, ...openAddresses(participants)])];
}

export function senderSideOf({ senderSide }: StoredEnvelope): string[] {
  return senderSide.map(({ email }) => email);
}

/** The addresses that can open it. */
export function readersOf(envelope: StoredEnvelope): string[] {
  const invited = envelope.status === 'draft' ? [] : openAddresses(envelope.participants);
  return [...new Set([...senderSideOf(envelope), ...invited])];
}

/** Keeps the first character of a value, or of each half of an address: `x•••@e•••`. */
export function masked(value: string): string {
  return value.replace(/([^@])[^@]*/gu, '$1•••');
}

/**
 * The one name that someone goes by in an envelope, whatever their account is called. A colleague
 * of the sender's keeps the name that they acted under. Someone who was corrected away is not the
 * person whom the sender named, so they keep only a masked address.
 */
export function nameIn(
  envelope: StoredEnvelope,
  { id, email }: Caller,
  nameAsColleague = envelope.senderSide.find(account => account.id === id)?.name,
): string {
  if (id === envelope.ownerId) return envelope.ownerName;
  const participant =
    envelope.participants.find(({ userId }) => userId === id) ??
    participantOf(envelope, { id, email });
  return participant?.name ?? nameAsColleague ?? masked(email);
}
