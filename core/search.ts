import type { EnvelopeDocument } from './schemas/document';
import type { Envelope } from './schemas/envelope';
import type { Participant } from './schemas/participant';
import type { Signature } from './schemas/signature';
import { withoutSeparators } from './tax-id';

/** Words without case, accents or hyphens, so that "Peña" is "pena" and a tax ID is one word. */
export function searchWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]/gu, '');
  return [...new Set(plain.split(/\s+/).map(withoutSeparators))].filter(Boolean);
}

interface Searchable extends Pick<Envelope, 'title' | 'ownerName' | 'ownerEmail'> {
  documents: Pick<EnvelopeDocument, 'fileName'>[];
  participants: Pick<
    Participant,
    'name' | 'email' | 'expectedTaxId' | 'representedName' | 'representedTaxId'
  >[];
  signatures: Pick<Signature, 'certHolderName' | 'certSubjectTaxId'>[];
}

/** An envelope matches a search when each of the search's words occurs in this text. */
export function searchTextOf(envelope: Searchable): string {
  const texts = [
    envelope.title,
    envelope.ownerName,
    envelope.ownerEmail,
    ...envelope.documents.map(document => document.fileName),
    ...envelope.participants.flatMap(person => [person.name, person.email, person.expectedTaxId]),
    ...envelope.participants.flatMap(person => [person.representedName, person.representedTaxId]),
    ...envelope.signatures.flatMap(signed => [signed.certHolderName, signed.certSubjectTaxId]),
  ];
  return searchWords(texts.join(' ')).join(' ');
}
