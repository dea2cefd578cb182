import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPersonTaxId, isTaxId, normalizeTaxId } from './tax-id';

describe('tax IDs', () => {
  it.each([
    [' cacx7605101p8\n', 'CACX7605101P8'],
    ['CACX-760510-1P8', 'CACX7605101P8'],
    ['can\u0303f 770131 pa3', 'CAÑF770131PA3'],
    ['\u202AEKU\u2011900317\u00A03C9\u202C', 'EKU9003173C9'],
    ['h&e951128469', 'H&E951128469'],
  ])('reads %j as %s', (typed, clean) => {
    expect(normalizeTaxId(typed)).toBe(clean);
    expect(isTaxId(clean)).toBe(true);
  });

  it.each(['', 'CACX760510', 'CACX7605101P89', 'CA7605101P8', 'CACX76O5101P8', 'CÁCX7605101P8'])(
    'refuses %j',
    typed => {
      expect(isTaxId(normalizeTaxId(typed))).toBe(false);
    },
  );

  it('tells a person from a company', () => {
    expect(isPersonTaxId('VADA800927DJ3')).toBe(true);
    expect(isPersonTaxId('EKU9003173C9')).toBe(false);
  });

  it('gives the same ID however it is cased, spaced or composed', () => {
    const taxId = fc.stringMatching(/^[A-ZÑ&]{3,4}\d{6}[A-Z0-9]{3}$/);
    const slips = fc.array(fc.tuple(fc.boolean(), fc.constantFrom('', '', ' ', '-', '\t', '–')), {
      minLength: 13,
    });
    fc.assert(
      fc.property(taxId, slips, fc.constantFrom('NFC', 'NFD'), (clean, slip, form) => {
        const typed = [...clean].map(
          (letter, at) => (slip[at][0] ? letter.toLowerCase() : letter) + slip[at][1],
        );
        expect(normalizeTaxId(typed.join('').normalize(form))).toBe(clean);
      }),
    );
  });
});
