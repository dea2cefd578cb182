import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { FIELD_MESSAGES } from './messages/fields';
import { TaxId } from './schemas/fields';
import { hasWrongCheckDigit, wrongCharacterIn } from './tax-id-typos';

it.each([
  ['cacx-76o510-1p8', 'en', 'Character 7 is the letter O and must be a digit. Is it the digit 0?'],
  ['CACX76O5101P8', 'es', 'El carácter 7 es la letra O y debe ser un número. ¿Es el número 0?'],
  [
    'G0ME7605101P8',
    'en',
    'Character 2 is the digit 0 and must be a letter with no accent. Is it the letter O?',
  ],
  ['EKU90031l3C9', 'en', 'Character 9 is the letter L and must be a digit. Is it the digit 1?'],
  ['CÁCX7605101P8', 'en', 'Character 2 is the letter Á and must be a letter with no accent'],
  ['CACX7605101P', 'en', FIELD_MESSAGES.tax_id.en],
  ['EKU90031733C9', 'en', FIELD_MESSAGES.tax_id.en],
  ['CACX76', 'en', FIELD_MESSAGES.tax_id.en],
])('says what is wrong with %s', (typed, lang, message) => {
  expect(v.safeParse(TaxId, typed, { lang }).issues[0].message).toBe(message);
});

it('finds an O anywhere in the date of any tax ID', () => {
  const taxIds = fc.stringMatching(/^[A-ZÑ&]{3,4}\d{6}[A-Z0-9]{3}$/);
  fc.assert(
    fc.property(taxIds, fc.nat(5), (taxId, place) => {
      expect(wrongCharacterIn(taxId)).toBeUndefined();
      const at = taxId.length - 9 + place;
      expect(wrongCharacterIn([...taxId].with(at, 'O').join(''))).toMatchObject({
        position: at + 1,
        lookalike: '0',
      });
    }),
  );
});

it.each([
  ['CACX7605101P8', false],
  ['CAÑF770131PA3', false],
  ['H&E951128469', false],
  ['XAXX010101000', false],
  ['CACX76', false],
  ['CACX7605011P8', true],
  ['EKU9003173C8', true],
])('%s has a wrong check digit: %s', (taxId, isWrong) => {
  expect(hasWrongCheckDigit(taxId)).toBe(isWrong);
});
