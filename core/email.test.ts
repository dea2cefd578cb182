import fc from 'fast-check';
import { domainToASCII } from 'node:url';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { displayEmail, readMailbox } from './email';
import { Email } from './schemas/fields';

it.each([
  ['Ana Pérez <Ana@Example.com>', 'Ana Pérez'],
  ['"Pérez, Ana" <ana@example.com>,', 'Pérez, Ana'],
  ['Pérez, Ana <ana@example.com>; ', 'Pérez, Ana'],
  ["'Ana O'Farrill'\u00A0< ana@example.com >\r\n", "Ana O'Farrill"],
  ['“Lic. Ana (Jurídico)” <mailto:ana@example.com>', 'Lic. Ana (Jurídico)'],
  ['ana@example.com <ana@example.com>', ''],
  ['<ana@example.com>', ''],
  ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', ''],
])('reads %j', (typed, name) => {
  expect(readMailbox(typed)).toEqual({ address: 'ana@example.com', name });
});

it.each([
  'Ana <ana@example.com>, Luis <luis@example.com>',
  'ana@example.com, Luis <luis@example.com>',
  'Ana <ana@example.com',
  'ana@example.com”',
  'muñoz@example.com',
])('takes no address from %j', typed => {
  expect(v.is(Email, typed)).toBe(false);
});

it('stores a domain as URLs do, however it is cased or composed, and shows it as written', () => {
  const label = fc.oneof(
    fc.stringMatching(/^[a-záéíóúüñç]{1,12}$/),
    fc.constantFrom('例え', '公司'),
  );
  fc.assert(
    fc.property(label, fc.constantFrom('NFC', 'NFD'), (name, form) => {
      const stored = v.parse(Email, `ana@${name}.mx`.toUpperCase().normalize(form));
      expect(stored).toBe(`ana@${domainToASCII(`${name}.mx`)}`);
      expect(displayEmail(stored)).toBe(`ana@${name}.mx`);
    }),
  );
});

it('shows a domain that only looks encoded as it is', () => {
  expect(displayEmail('ana@xn--9.mx')).toBe('ana@xn--9.mx');
  expect(displayEmail('ana@xn--example-.com')).toBe('ana@xn--example-.com');
});
