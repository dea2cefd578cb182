import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toLine } from '../text';
import { daysUntil, deadlineAfter } from './deadline';
import { fillPlaceholders, placeholdersIn } from './placeholders';
import { readEntry } from './read-entry';
import { NOBODY } from './slots';

const slot = name => ({
  ...NOBODY,
  id: name,
  slot: name,
  role: 'signatory',
  character: 'party',
  method: 'efirma',
});
const LOAN = {
  title: 'Loan {{Número}}',
  message: 'For {{ monto }}',
  participants: [slot('Deudor'), slot('Aval')],
  fields: [
    { name: 'Número', kind: 'text', required: true },
    { name: 'Monto', kind: 'amount', required: true },
  ],
};
const PEOPLE = {
  Deudor: { email: 'Ana Peña <ANA@example.com>', expectedTaxId: 'cacx-760510-1p8' },
  Aval: { email: 'luis@example.com', name: 'Luis', expectedTaxId: 'CAÑF770131PA3' },
};

it('finds names between double braces, and no others', () => {
  expect(placeholdersIn('{{a}} {{ b c }} {{{d}}} {e} {{}} {{ }} {{f')).toEqual(['a', 'b c', 'd']);
});

it('puts a value in as text, whatever it holds', () => {
  const piece = fc.constantFrom('{{b}}', '{{', '}}', '$&', '$1', "$'", 'x', ' ');
  fc.assert(
    fc.property(fc.string({ unit: piece }), a => {
      expect(fillPlaceholders('<{{a}}|{{B}}>', { a, b: 'two' })).toBe(`<${a}|two>`);
    }),
  );
});

it('reads a stored entry as it read the typed one', () => {
  const typed = fc.string({ unit: 'grapheme', maxLength: 20 }).filter(text => toLine(text) !== '');
  fc.assert(
    fc.property(typed, fc.nat(), (number, pesos) => {
      const read = readEntry(LOAN, {
        people: PEOPLE,
        values: { Número: number, Monto: `${pesos}` },
      });
      expect(read.problems).toEqual([]);
      expect(readEntry(LOAN, JSON.parse(JSON.stringify(read)))).toEqual(read);
    }),
  );
});

it('finds every problem at once, each in its place', () => {
  const { problems } = readEntry(
    { ...LOAN, participants: [...LOAN.participants, slot('Testigo')] },
    {
      people: { ...PEOPLE, Aval: { ...PEOPLE.Aval, email: 'ana@example.com' } },
      values: { Número: 'x'.repeat(116) },
    },
  );
  expect(problems.map(({ path }) => path.join('.'))).toEqual([
    'people.Testigo.email',
    'people.Testigo.name',
    'people.Testigo.expectedTaxId',
    'people.Aval.email',
    'values.Monto',
    'values.Número',
  ]);
});

it('ends a deadline with its day in Mexico City, and counts the same days back', () => {
  expect(deadlineAfter(7, new Date('2027-01-08T05:00:00Z'))).toBe('2027-01-15T05:59:59.000Z');
  const time = fc.date({ min: new Date('2024'), max: new Date('2060'), noInvalidDate: true });
  fc.assert(
    fc.property(time, fc.integer({ min: 1, max: 3650 }), (now, days) => {
      expect(daysUntil(deadlineAfter(days, now), now)).toBe(days);
    }),
  );
});
