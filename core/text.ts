// Controls and broken surrogates are nothing that a person typed, and databases refuse some.
// A direction mark would also reverse the words that follow it in a mail or on a screen.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\p{Bidi_Control}\u200B\uFEFF]/gu;

export function toParagraphs(typed: string): string {
  return typed
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .trim();
}

export function toLine(typed: string): string {
  return toParagraphs(typed).replace(/\s+/g, ' ');
}

/** Mail programs put invisible format marks around an address that is copied from them. */
export function normalizeEmail(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}
