import type { ParticipantRow } from '@server/schema/envelope-rows';
import type { StoredEnvelope } from './stored-envelope';

type People = Pick<StoredEnvelope, 'ownerEmail' | 'ownerName'> & {
  participants: Pick<ParticipantRow, 'email' | 'name'>[];
};

/** The creator's address and these participants', each once. */
export function addressesOf(envelope: People, participants = envelope.participants): string[] {
  return [...new Set([envelope.ownerEmail, ...participants.map(({ email }) => email)])];
}

/** The addresses that can open it. */
export function readersOf(envelope: StoredEnvelope): string[] {
  return envelope.status === 'draft' ? [envelope.ownerEmail] : addressesOf(envelope);
}

/** Keeps the first character of a value, or of each half of an address: `x•••@e•••`. */
export function masked(value: string): string {
  return value.replace(/([^@])[^@]*/gu, '$1•••');
}

/**
 * The one name that an address goes by in an envelope, whatever its account is called. Someone who
 * was corrected away is not the person whom the sender named, so they keep only a masked address.
 */
export function nameIn(envelope: People, email: string): string {
  if (email === envelope.ownerEmail) return envelope.ownerName;
  return envelope.participants.find(person => person.email === email)?.name ?? masked(email);
}
