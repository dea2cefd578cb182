import { may } from '@core/rules/permissions';
import { inboxFilterFor } from '@core/rules/turn';
import { addressesOf, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { Database } from '@server/platform/database/database';
import type { FeatureTables } from '@server/schema/tables';
import { searchTextOf } from './search-text';

/** PostgreSQL refuses an index entry of more than about 2,700 bytes. */
const MAX_INDEXED_BYTES = 2000;

export function inboxEntriesOf(envelope: StoredEnvelope): FeatureTables['inboxEntries'][] {
  const { id, updatedAt, ownerId, ownerEmail, searchText } = envelope;
  const shortSearchText = Buffer.byteLength(searchText) <= MAX_INDEXED_BYTES ? searchText : null;
  return addressesOf(envelope)
    .map(email => ({ email, id: email === ownerEmail ? ownerId : '' }))
    .filter(reader => may('read', envelope, reader))
    .map(reader => ({
      envelopeId: id,
      email: reader.email,
      folder: inboxFilterFor(envelope, reader),
      updatedAt,
      shortSearchText,
    }));
}

export async function fileInInboxes(
  transaction: Database,
  envelope: StoredEnvelope,
): Promise<void> {
  const { id } = envelope;
  const searchText = searchTextOf(envelope);
  if (searchText !== envelope.searchText) {
    await transaction.updateTable('envelopes').set({ searchText }).where('id', '=', id).execute();
  }
  await transaction.deleteFrom('inboxEntries').where('envelopeId', '=', id).execute();
  await transaction
    .insertInto('inboxEntries')
    .values(inboxEntriesOf({ ...envelope, searchText }))
    .execute();
}
