import { changedFields } from '@core/rules/corrections';
import type { NewParticipant } from '@core/schemas/participant';
import type { Database } from '@server/platform/database/database';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { newInvitationToken } from './invitations';
import { saveParticipant } from './save-envelope';

export interface ParticipantChange {
  stored: ParticipantRow;
  wanted: NewParticipant;
}

/** Nothing that the old address did or received carries over to the new one. */
const NOT_YET_INVITED = {
  status: 'pending',
  userId: null,
  accountClosed: 0,
  viewedAt: null,
  mailOccasion: null,
  mailStatus: null,
  mailUndelivered: 0,
} as const;

/** Frees a place for whoever now holds its address, under a new link. */
export function saveAsUninvited(transaction: Database, participantId: string): Promise<void> {
  const fields = { ...NOT_YET_INVITED, invitationToken: newInvitationToken() };
  return saveParticipant(transaction, participantId, fields);
}

/** Changes a participant of a sent envelope, and returns the details for the audit trail. */
export async function saveCorrection(
  transaction: Database,
  { stored, wanted }: ParticipantChange,
): Promise<Record<string, string>> {
  const changed = changedFields(stored, wanted);
  await saveParticipant(transaction, stored.id, wanted);
  if (changed.includes('email')) await saveAsUninvited(transaction, stored.id);

  const details: Record<string, string> = { subject: wanted.name };
  for (const field of changed)
    details[field] = `${stored[field] ?? '-'} -> ${wanted[field] ?? '-'}`;
  return details;
}
