import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { safeFileName } from './file-name';

describe('safeFileName', () => {
  it.each([
    ['Contrato de adhesión #2 (100%).pdf', 'Contrato de adhesión #2 (100%).pdf'],
    ['Compan\u0303i\u0301a.pdf', 'Compañía.pdf'],
    ['Anexo "A" 1/2 [final].PDF', 'Anexo _A_ 1_2 (final).PDF'],
    ['..', '_'],
    ['.pdf', '_.pdf'],
  ])('turns %s into %s', (name, safe) => {
    expect(safeFileName(name)).toBe(safe);
  });

  it('always gives one short path segment, with the extension kept', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), stem => {
        const safe = safeFileName(`${stem}.pdf`);
        expect(safe).toMatch(/^[^./\\"\r\n][^/\\"\r\n]*\.pdf$/);
        expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
