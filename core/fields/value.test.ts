import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { FIELD_KINDS } from '../schemas/template-field';
import { readValue, valueOf, valueSchema } from './value';

const read = (kind, typed: string) => readValue({ kind, required: true }, typed);

describe('a date', () => {
  test.each([
    '31/01/2027',
    '31/1/27',
    '31-01-2027',
    '31.01.2027',
    '2027-01-31',
    '2027/1/31',
    '20270131',
    '31-ene-27',
    '31/ENE./2027',
    '31-Jan-27',
    ' 31 de Enero del 2027 ',
    'domingo, 31 de enero de 2027',
    'Sunday, January 31st, 2027',
    '31/01/2027 12:00:00 a.\u00a0m.',
    '2027-01-31 00:00:00',
    '2027-01-31T00:00:00.000Z',
  ])('%s is read', typed => {
    expect(read('date', typed)).toEqual({ text: '31 de enero de 2027' });
  });

  test.each([
    ['01/02/2027', '1 de febrero de 2027'],
    ['1° de marzo de 2027', '1 de marzo de 2027'],
    ['1o. de sept. de 2027', '1 de septiembre de 2027'],
    ['29/02/2028', '29 de febrero de 2028'],
    ['15/03/1985', '15 de marzo de 1985'],
  ])('%s is %s', (typed, text) => {
    expect(read('date', typed)).toEqual({ text });
  });

  test.each([
    ['01/31/2027', 'month first'],
    ['29/02/2027', 'not on the calendar'],
    ['00/01/1900', 'not on the calendar'],
    ['2027-31-01', 'not on the calendar'],
    ['15/03/85', 'century'],
    ['46418', 'is a number'],
    ['ene-27', 'not a date'],
    ['31/01/202', 'not a date'],
    ['3 ju 2027', 'not a date'],
    ['2027-02-01T03:00:00Z', 'not a date'],
  ])('%s is refused: %s', (typed, cause) => {
    expect(read('date', typed).fault?.en).toContain(cause);
  });

  test('any day reads alike in each spelling, as Intl writes it in Mexico', () => {
    const written = (date, locale, options) =>
      date.toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
    const days = { min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true };
    fc.assert(
      fc.property(fc.date(days), date => {
        const text = written(date, 'es-MX', { dateStyle: 'long' });
        const english = written(date, 'en-US', { dateStyle: 'full' });
        for (const typed of [
          text,
          english,
          written(date, 'es-MX', {}),
          date.toISOString().slice(0, 10),
        ])
          expect(read('date', typed)).toEqual({ text });
      }),
    );
  });
});

describe('an amount', () => {
  test.each([
    ['$250,000.00', '$250,000.00'],
    ['250000.5', '$250,000.50'],
    ['250,000', '$250,000.00'],
    ['$ 250 000.50 M.N.', '$250,000.50'],
    ['MX$250,000.50', '$250,000.50'],
    ['250.000,50 MXN', '$250,000.50'],
    ['250000,5 pesos', '$250,000.50'],
    ["$1'250,000.00", '$1,250,000.00'],
    ['1.250.000', '$1,250,000.00'],
    ['1234.500', '$1,234.50'],
    ['1.23450E+03', '$1,234.50'],
    ['.5', '$0.50'],
    ['-$1,200', '-$1,200.00'],
    ['$-1,200', '-$1,200.00'],
    ['($1,200.00)', '-$1,200.00'],
    [' $-   ', '$0.00'],
    ['-0', '$0.00'],
  ])('%s is %s', (typed, text) => {
    expect(read('amount', typed)).toEqual({ text });
  });

  test.each([
    ['1.234', 'ambiguous'],
    ['$250.000', 'ambiguous'],
    ['1234.567', 'two decimals'],
    ['0.125', 'two decimals'],
    ['1.23457E+11', 'scientific'],
    ['USD 1,200.00', 'not an amount'],
    ['12%', 'not an amount'],
    ['2,50,000', 'not an amount'],
    ['1234,567', 'not an amount'],
    ['$', 'not an amount'],
  ])('%s is refused: %s', (typed, cause) => {
    expect(read('amount', typed).fault?.en).toContain(cause);
  });

  test('no cent is lost, however large, in any country’s style', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 20n), fc.nat(99), (pesos, number) => {
        const cents = String(number).padStart(2, '0');
        const text = `$${pesos.toLocaleString('en-US')}.${cents}`;
        const foreign = ['de-DE', 'fr-FR'].map(each => `${pesos.toLocaleString(each)},${cents}`);
        for (const typed of [text, `${pesos}.${cents}`, ...foreign])
          expect(read('amount', typed)).toEqual({ text });
      }),
    );
  });
});

test('text keeps its zeros and lines, and loses only what does not show', () => {
  expect(read('text', ' 00123\r\nPen\u0303a\u00ad\u200b ')).toEqual({ text: '00123\nPeña' });
});

test('a blank is refused only where the field is required', () => {
  expect(read('date', ' ').fault?.en).toBe('This is required');
  expect(readValue({ kind: 'date', required: false }, ' ')).toEqual({ text: '' });
});

test('whatever is read reads the same again', () => {
  const unit = fc.constantFrom(...'0123 ,./-$', 'ene', '2027', '\n', '\u0301');
  fc.assert(
    fc.property(fc.constantFrom(...FIELD_KINDS), fc.string({ unit }), (kind, typed) => {
      const { text, fault } = read(kind, typed);
      expect(read(kind, text ?? typed)).toEqual({ text, fault });
    }),
    { numRuns: 2000 },
  );
});

test('a form gets the written value, or the cause in its language', () => {
  const schema = valueSchema({ kind: 'amount', required: true });
  expect(v.parse(schema, '5')).toBe('$5.00');
  expect(v.safeParse(schema, '1.234', { lang: 'es' }).issues?.[0].message).toContain('es ambiguo');
});

test('a field may be named after a part of every object', () => {
  expect(valueOf({}, 'constructor')).toBe('');
});
