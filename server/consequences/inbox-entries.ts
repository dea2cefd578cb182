import { inboxFilterFor } from '@core/rules/turn';
import { searchTextOf } from '@core/search';
import type { InboxEntryRow } from '@server/schema/activity-rows';
import { addressesOf } from '@server/store/envelopes/people';
import { saveEnvelope } from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { teamInbox } from '@server/store/teams/team-access';
import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from './outcome';

/** PostgreSQL refuses an index entry of more than about 2,700 bytes. */
const MAX_INDEXED_BYTES = 2000;

export function inboxEntriesOf(envelope: StoredEnvelope): InboxEntryRow[] {
  const { id: envelopeId, teamId, status, updatedAt, participants, searchText } = envelope;
  const shortSearchText = Buffer.byteLength(searchText) <= MAX_INDEXED_BYTES ? searchText : null;
  const isDraft = status === 'draft';
  const lists = addressesOf(envelope, isDraft ? [] : participants);
  if (teamId && !isDraft) lists.push(teamInbox(teamId));
  return lists.map(email => {
    const id = participants.find(person => person.email === email)?.userId ?? '';
    const folder = inboxFilterFor(envelope, { id, email });
    return { envelopeId, email, teamId, folder, updatedAt, shortSearchText };
  });
}

export async function updateInboxes({ transaction, before, after }: Outcome): Promise<void> {
  const searchText = searchTextOf(after);
  if (searchText !== after.searchText) {
    after.searchText = searchText;
    await saveEnvelope(transaction, after.id, { searchText });
  }
  const entries = inboxEntriesOf(after);
  if (isDeepStrictEqual(entries, inboxEntriesOf(before))) return;
  await transaction.deleteFrom('inboxEntries').where('envelopeId', '=', after.id).execute();
  if (entries.length > 0) await transaction.insertInto('inboxEntries').values(entries).execute();
}
