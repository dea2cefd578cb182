import { LacreError } from '@core/errors';
import { correctableFields } from '@core/rules/contents';
import { participantsInTurn } from '@core/rules/turn';
import type { NewParticipant } from '@core/schemas/participant';
import type { Change } from '@server/store/envelopes/access';
import { saveChange } from '../envelopes/save-change';
import {
  addressesOf,
  type StoredEnvelope,
  type StoredParticipant,
} from '@server/store/envelopes/stored-envelope';
import { lockFeeds } from '../feed/append-to-feeds';
import { withdrawFromFeed } from '../feed/withdraw-from-feed';

const FIELDS = ['email', 'name', 'expectedTaxId'] as const;
const NOT_YET_INVITED = { status: 'pending', viewedAt: null, mailUndelivered: 0 } as const;

/** Changes a participant of an envelope that has been sent. */
export async function correctParticipant(
  change: Change,
  stored: StoredParticipant,
  wanted: NewParticipant,
): Promise<StoredEnvelope> {
  const { envelope, transaction } = change;
  if (wanted.role !== stored.role || wanted.character !== stored.character) {
    throw new LacreError('not_draft');
  }
  const changed = FIELDS.filter(field => wanted[field] !== stored[field]);
  if (changed.length === 0) return envelope;
  const frozen = changed.find(field => !correctableFields(envelope, stored).includes(field));
  if (frozen) throw new LacreError('not_correctable', { field: frozen });

  const moved = changed.includes('email');
  await transaction
    .updateTable('participants')
    .set({ ...wanted, ...(moved && NOT_YET_INVITED) })
    .where('id', '=', stored.id)
    .execute();

  if (moved && stored.email !== envelope.ownerEmail) {
    await lockFeeds(transaction, [...addressesOf(envelope), wanted.email]);
    await withdrawFromFeed(change, stored.email);
  }

  const details: Record<string, string> = { subject: wanted.name };
  for (const field of changed) details[field] = `${stored[field]} -> ${wanted[field]}`;
  const calls = moved && participantsInTurn(envelope).includes(stored) ? [wanted.email] : [];
  return saveChange(change, {}, [{ type: 'corrected', details, calls }]);
}
