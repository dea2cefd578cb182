import { inboxFilterFor } from '@core/rules/turn';
import { searchTextOf } from '@core/search';
import { compiledInsert, compiledOnce } from '@server/platform/database/compiled-once';
import { shortSearchTextOf, type InboxEntryRow } from '@server/schema/activity-rows';
import { addressesOf } from '@server/store/envelopes/people';
import { saveEnvelope } from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { teamInbox } from '@server/store/teams/team-access';
import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from './outcome';

export function inboxEntriesOf(envelope: StoredEnvelope): InboxEntryRow[] {
  const { teamId, status, participants } = envelope;
  const shared = {
    envelopeId: envelope.id,
    teamId,
    updatedAt: envelope.updatedAt,
    senderId: envelope.ownerId,
    sentAt: envelope.sentAt,
    externalId: envelope.externalId,
    bulkSendId: envelope.bulkSendId,
    shortSearchText: shortSearchTextOf(envelope.searchText),
  };
  const isDraft = status === 'draft';
  const lists = addressesOf(envelope, isDraft ? [] : participants);
  if (teamId && !isDraft) lists.push(teamInbox(teamId));
  return lists.map(email => {
    const id =
      participants.find(person => person.email === email && !person.accountClosed)?.userId ?? '';
    return { ...shared, email, folder: inboxFilterFor(envelope, { id, email }) };
  });
}

const deleteEntries = compiledOnce((database, envelopeId: string) =>
  database.deleteFrom('inboxEntries').where('envelopeId', '=', envelopeId),
);
const insertEntries = compiledInsert('inboxEntries');

export async function updateInboxes({ transaction, before, after }: Outcome): Promise<void> {
  const searchText = searchTextOf(after);
  if (searchText !== after.searchText) {
    after.searchText = searchText;
    await saveEnvelope(transaction, after.id, { searchText });
  }
  const entries = inboxEntriesOf(after);
  if (isDeepStrictEqual(entries, inboxEntriesOf(before))) return;
  await deleteEntries(transaction, after.id);
  if (entries.length > 0) await insertEntries(transaction, entries);
}
