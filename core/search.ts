import type { EnvelopeDocument } from './schemas/document';
import type { Envelope } from './schemas/envelope';
import type { Participant } from './schemas/participant';
import type { Signature } from './schemas/signature';

// Stored text is joined wherever someone might leave a separator out, and a search is split
// wherever they might have put one in. Stored text that changes form needs a migration.

const PUNCTUATION = /[\p{P}\p{S}]/gu;

/** Without case, accents or invisible marks, so that "Peña, S. A." is "pena, s.a.". */
function plain(text: string): string {
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\b([a-z]\.)\s+(?=[a-z]\.)/g, '$1');
}

function distinctWords(text: string): string[] {
  return [...new Set(text.split(/\s+/))].filter(Boolean);
}

function marksIn(text: string): string[] {
  return [...new Set(text.match(PUNCTUATION))];
}

/** "Casas,Xochilt" is two words. "S.A.", "F-0142", a tax ID and an address are one each. */
function splitAtPunctuation(word: string): string {
  const dotted = word.replace(PUNCTUATION, '.');
  const split = word.includes('@') ? dotted : dotted.replace(/([a-z]{2})\.+(?=[a-z]{2})/g, '$1 ');
  return split.replaceAll('.', '');
}

/** Punctuation counts only in a search that holds nothing else. */
export function searchWords(search: string): string[] {
  const text = plain(search);
  const words = distinctWords(text.replace(/\S+/g, splitAtPunctuation));
  return words.length > 0 ? words : marksIn(text);
}

/** Also drops the spaces beside a number and between initials: "A 0142", "S. A.". */
function joined(text: string): string {
  return text
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
    .replace(/ ?(\d) ?/g, '$1');
}

/** These texts match a search when each of the search's words occurs in the result. */
export function searchableText(texts: (string | null)[]): string {
  const plainTexts = texts.map(text => plain(text ?? ''));
  const marks = marksIn(plainTexts.join('')).join('');
  return distinctWords([...plainTexts.map(joined), marks].join(' ')).join(' ');
}

export function hasEveryWord(searchable: string, words: string[]): boolean {
  return words.every(word => searchable.includes(word));
}

interface Searchable extends Pick<Envelope, 'title' | 'ownerName' | 'ownerEmail' | 'teamName'> {
  documents: Pick<EnvelopeDocument, 'fileName'>[];
  participants: Pick<
    Participant,
    'name' | 'email' | 'expectedTaxId' | 'representedName' | 'representedTaxId'
  >[];
  signatures: Pick<Signature, 'certHolderName' | 'certSubjectTaxId'>[];
}

/** Everyone in an envelope searches the same text, so it holds only what all of them see. */
export function searchTextOf(envelope: Searchable): string {
  return searchableText([
    envelope.title,
    envelope.ownerName,
    envelope.ownerEmail,
    envelope.teamName,
    ...envelope.documents.map(document => document.fileName),
    ...envelope.participants.flatMap(person => [person.name, person.email, person.expectedTaxId]),
    ...envelope.participants.flatMap(person => [person.representedName, person.representedTaxId]),
    ...envelope.signatures.flatMap(signed => [signed.certHolderName, signed.certSubjectTaxId]),
  ]);
}
