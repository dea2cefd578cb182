import fc from 'fast-check';
import { expect, it } from 'vitest';
import { attachmentHeader, tidyFileName } from './file-names';

it.each([
  ['Contrato An\u0303o 2027.PDF', 'Contrato Año 2027.pdf'],
  ['C:\\Users\\legal\\lease.pdf', 'lease.pdf'],
  ['../../lease', 'lease.pdf'],
  ['annex %22A%22.pdf', 'annex "A".pdf'],
  ['invoice\u202Efdp.exe', 'invoicefdp.exe.pdf'],
  ['', 'document.pdf'],
])('shows %j as %s', (uploaded, shown) => {
  expect(tidyFileName(uploaded)).toBe(shown);
});

it('names a download in ASCII and in full', () => {
  expect(attachmentHeader('Año: "uno".pdf', ' (signed).pdf')).toBe(
    `attachment; filename="Ano_ _uno_ (signed).pdf"; filename*=UTF-8''A%C3%B1o_%20_uno_%20%28signed%29.pdf`,
  );
});

it('makes a well-formed header of any name', () => {
  const anyUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: anyUnit, maxLength: 300 }), name => {
      expect(attachmentHeader(tidyFileName(name), '.pdf')).toMatch(
        /^attachment; filename=("?)[\w .()-]*\.pdf\1(; filename\*=UTF-8''[\w%!#$&+.^`|~-]+\.pdf)?$/,
      );
    }),
    { numRuns: 500 },
  );
});
