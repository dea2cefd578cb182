import { withoutSeparators } from '@core/tax-id';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** Words without case, accents or hyphens, so that "Peña" is "pena" and a tax ID is one word. */
export function searchWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]/gu, '');
  return [...new Set(plain.split(/\s+/).map(withoutSeparators))].filter(Boolean);
}

export function searchTextOf(envelope: StoredEnvelope): string {
  const texts = [
    envelope.title,
    envelope.ownerName,
    envelope.ownerEmail,
    ...envelope.documents.map(document => document.fileName),
    ...envelope.participants.flatMap(person => [person.name, person.email, person.expectedTaxId]),
    ...envelope.signatures.flatMap(signed => [signed.certHolderName, signed.certSubjectTaxId]),
  ];
  return searchWords(texts.join(' ')).join(' ');
}
