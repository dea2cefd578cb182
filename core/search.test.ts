import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchableText, searchWords } from './search';

const finds = (search: string, stored: string) =>
  searchWords(search).every(word => searchableText([stored]).includes(word));

it.each([
  ['Xochilt Casas', 'Casas, Xochilt', 'CASAS,XÓCHILT', '"Casas" (Xochilt)', 'casas_xochilt'],
  ['Kemper, S.A. de C.V.', 'Kemper SA de CV', 'KEMPER, S. A. DE C. V.', 'kemper s.a de c.v'],
  ['CAÑF770131PA3', 'cañf-770131-pa3', 'CANF 770131 PA3', 'CAÑF\u200b770131.PA3'],
  ['Folio A-0142/27', 'folio a 0142 27', 'Folio: #A0142-27'],
  ['O’Brien', "o'brien", 'O´Brien', 'OBrien'],
  ['<x.casas@example.com>', 'X.Casas@Example.com,'],
])('finds %j however it is written', (...spellings) => {
  for (const search of spellings) {
    expect(spellings.filter(stored => finds(search, stored))).toEqual(spellings);
  }
});

it.each([
  ['ana', 'Juan Alvarez'],
  ['F-0142', 'Folio G-0142'],
  ['ana@example.com', 'Ana <luis@example.com>'],
  ['%', 'Lease'],
  ['李', 'Lease'],
])('does not take %j for %j', (search, stored) => {
  expect(finds(search, stored)).toBe(false);
});

it('finds a text by any stretch of it, so that typing on never loses it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abSAñÉ李01 \t.,-/@&_%’'), maxLength: 24 });
  fc.assert(
    fc.property(text, text, text, (before, search, after) =>
      finds(search, before + search + after),
    ),
    { numRuns: 5000 },
  );
});
