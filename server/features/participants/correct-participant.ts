import { LacreError } from '@core/errors';
import { correctableFields } from '@core/rules/contents';
import { CORRECTABLE_FIELDS, type NewParticipant } from '@core/schemas/participant';
import type { Happening } from '@server/consequences/outcome';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { newInvitationToken } from '@server/store/envelopes/invitations';
import { saveParticipant, type LockedEnvelope } from '@server/store/envelopes/save-envelope';

/** Nothing that the old address did or received carries over to the new one. */
const NOT_YET_INVITED = {
  status: 'pending',
  userId: null,
  viewedAt: null,
  mailOccasion: null,
  mailStatus: null,
  mailUndelivered: 0,
} as const;

/** Changes a participant of an envelope that has been sent. */
export async function correctParticipant(
  { transaction, envelope }: LockedEnvelope,
  stored: ParticipantRow,
  wanted: NewParticipant,
): Promise<Happening[]> {
  if (wanted.role !== stored.role || wanted.character !== stored.character) {
    throw new LacreError('not_draft');
  }
  const changed = CORRECTABLE_FIELDS.filter(field => wanted[field] !== stored[field]);
  if (changed.length === 0) return [];
  const frozen = changed.find(field => !correctableFields(envelope, stored).includes(field));
  if (frozen) throw new LacreError('not_correctable', { field: frozen });

  const afresh = changed.includes('email') && {
    ...NOT_YET_INVITED,
    invitationToken: newInvitationToken(),
  };
  await saveParticipant(transaction, stored.id, { ...wanted, ...afresh });

  const details: Record<string, string> = { subject: wanted.name };
  for (const field of changed) details[field] = `${stored[field]} -> ${wanted[field]}`;
  return [{ type: 'corrected', details }];
}
