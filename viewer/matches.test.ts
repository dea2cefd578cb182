import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countMatches, findMatches, foldedText, patternFor } from './matches';

/** In `text`, "|" ends a run and a new line ends a line too. */
function found(text: string, query: string) {
  const runs = text
    .split(/(?<=[|\n])/)
    .map(piece => ({ str: piece.replace(/[|\n]/, ''), hasEOL: piece.endsWith('\n') }));
  const matches = findMatches(runs, patternFor(query));
  expect(countMatches(foldedText(runs), patternFor(query))).toBe(matches.length);
  return matches.map(match =>
    match.map(({ run, start, end }) => runs[run].str.slice(start, end)).join(''),
  );
}

test.each([
  ['La CLÁUSULA y la clausula', 'Cláusula', ['CLÁUSULA', 'clausula']],
  ['Mun\u0303oz', 'muñoz', ['Mun\u0303oz']],
  ['garant´ıa', 'garantía', ['garant´ıa']],
  ['la ﬁanza', 'fianza', ['ﬁanza']],
  ['el arren-\ndamiento', 'arrendamiento', ['arren-damiento']],
  ['NOM-\n151', 'nom-151', ['NOM-151']],
  ['pena\ncon|vencional', ' pena   convencional ', ['penaconvencional']],
  ['el “Inmueble”', '"inmueble"', ['“Inmueble”']],
  ['$1,000.00 (mil) y $1,000x00', '$1,000.00 (', ['$1,000.00 (']],
  ['😀 renta', 'renta', ['renta']],
  ['ΝΟΜΟΣ', 'νομοσ', ['ΝΟΜΟΣ']],
  ['modelar', 'de la', []],
])('in %j, %j finds %j', (text, query, expected) => {
  expect(found(text, query)).toEqual(expected);
});

test('a query of no letters is no search', () => {
  expect(['', ' \t', '\u0301'].map(patternFor)).toEqual([null, null, null]);
});

test('any text is found in itself, however it is cut into runs', () => {
  const piece = fc.string({ unit: 'grapheme', maxLength: 6 }).filter(str => !/[|\n]/.test(str));
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1 }), pieces => {
      fc.pre(patternFor(pieces.join('')) !== null);
      expect(found(pieces.join('|'), pieces.join(''))).toHaveLength(1);
    }),
  );
});
