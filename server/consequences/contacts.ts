import { compiledOnce } from '@server/platform/database/compiled-once';
import { contactBookOf, contactSearchText, type ContactRow } from '@server/schema/contact-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { sql, type RawBuilder } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from './outcome';

export function contactsOf(envelope: StoredEnvelope): ContactRow[] {
  const { teamId, assigneeId, sentAt, participants } = envelope;
  if (!sentAt) return [];
  const senderIds = teamId ? [null, assigneeId] : [assigneeId];
  // Envelopes that are sent at once lock the contacts that they share in the same order.
  const people = participants.toSorted((a, b) => (a.email < b.email ? -1 : 1));
  return senderIds.flatMap(senderId =>
    people.map(person => ({
      book: contactBookOf(teamId, senderId),
      email: person.email,
      participantId: person.id,
      sentAt,
      searchText: contactSearchText(person),
    })),
  );
}

function hasTaxId(contact: 'contacts' | 'excluded'): RawBuilder<boolean> {
  const row = sql.id(contact);
  return sql`exists (select 1 from participants
    where id = ${row}.participant_id and email = ${row}.email
      and expected_tax_id is not null and account_closed = 0)`;
}

const saveContacts = compiledOnce((database, contacts: ContactRow[]) =>
  database
    .insertInto('contacts')
    .values(contacts)
    .onConflict(conflict =>
      conflict
        .columns(['book', 'email'])
        .doUpdateSet(row => ({
          participantId: row.ref('excluded.participantId'),
          sentAt: row.ref('excluded.sentAt'),
          searchText: row.ref('excluded.searchText'),
        }))
        .whereRef('excluded.sentAt', '>=', 'contacts.sentAt')
        .where(row => row.or([hasTaxId('excluded'), row.not(hasTaxId('contacts'))])),
    ),
);

/** The latest envelope speaks for an address, unless only an earlier one has its tax ID. */
export async function updateContacts({ transaction, before, after }: Outcome): Promise<void> {
  const contacts = contactsOf(after);
  if (contacts.length === 0 || isDeepStrictEqual(contacts, contactsOf(before))) return;
  await saveContacts(transaction, contacts);
}
