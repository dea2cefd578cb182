import { searchableText } from '@core/search';
import type { ParticipantRow } from './envelope-rows';

/** The last time that an address was sent to. It serves to suggest people, and grants nothing. */
export interface ContactRow {
  book: string;
  email: string;
  participantId: string;
  sentAt: string;
  searchText: string;
}

/** Keeps an index entry under PostgreSQL's limit, whatever the script. */
const MAX_SEARCH_TEXT_LENGTH = 600;

/** There is a book for a person, for a team, and for each person within a team. */
export function contactBookOf(teamId: string | null, senderId: string | null): string {
  return `${teamId ?? ''}/${senderId ?? ''}`;
}

export function contactSearchText(
  person: Pick<ParticipantRow, 'name' | 'email' | 'expectedTaxId'>,
): string {
  const text = searchableText([person.email, person.expectedTaxId, person.name]);
  return text.slice(0, MAX_SEARCH_TEXT_LENGTH);
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    contacts: ContactRow;
  }
}
