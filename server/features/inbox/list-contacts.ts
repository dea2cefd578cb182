import type { Contact } from '@core/schemas/inbox';
import type { Handler } from '@server/http/handler';
import { contactBookOf } from '@server/schema/contact-rows';
import { readInboxScope } from '@server/store/envelopes/inbox-scope';
import { mentions } from '@server/store/search';
import { sql } from 'kysely';

const MAX_CONTACTS = 5;

/**
 * People in the envelopes that the caller follows up, alone or for this team, and in all of the
 * team's for one who oversees it. A contact only points at a participant: what is shown of them,
 * and whether the caller may still see it, is read from the envelope as it is now.
 */
export const listContacts: Handler<'listContacts'> = async ({ services, caller, query }) => {
  const { database } = services;
  const { teamId, overseen } = await readInboxScope(database, caller, query.teamId);
  const books: { teamId: string | null; senderId: string | null }[] = [];
  if (teamId) books.push({ teamId, senderId: overseen ? null : caller.id });
  if (!caller.onlyTeamId) books.push({ teamId: null, senderId: caller.id });

  const found: (Contact & { sentAt: string })[] = [];
  for (const book of books) {
    // Asked row by row, so that the reading stops at the last match that is wanted.
    const latest = database
      .selectFrom('contacts')
      .select(['participantId', 'sentAt'])
      .where('book', '=', contactBookOf(book.teamId, book.senderId))
      .where(row => row.and(mentions(row.ref('contacts.searchText'), query.q)))
      .where(row =>
        row
          .selectFrom('participants')
          .innerJoin('envelopes', 'envelopes.id', 'participants.envelopeId')
          .select(sql<boolean>`true`.as('isOpenToCaller'))
          .whereRef('participants.id', '=', 'contacts.participantId')
          .whereRef('participants.email', '=', 'contacts.email')
          .where('accountClosed', '=', 0)
          .where('replacedById', 'is', null)
          .where('teamId', book.teamId ? '=' : 'is', book.teamId)
          .$if(book.senderId !== null, own => own.where('assigneeId', '=', caller.id))
          .$asScalar(),
      )
      .orderBy('sentAt', 'desc')
      .limit(MAX_CONTACTS);
    const rows = await database
      .selectFrom(latest.as('latest'))
      .innerJoin('participants', 'participants.id', 'latest.participantId')
      .select(['email', 'name', 'expectedTaxId as taxId', 'sentAt'])
      .execute();
    found.push(...rows);
  }
  const items = found
    .sort((a, b) => b.sentAt.localeCompare(a.sentAt))
    .filter((contact, at) => found.findIndex(({ email }) => email === contact.email) === at)
    .map(({ sentAt, ...contact }) => contact);
  return { items: items.slice(0, MAX_CONTACTS) };
};
