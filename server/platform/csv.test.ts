import { toLine } from '@core/text';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvLines, textCell, textOfCell } from './csv';

test('keeps as text what a spreadsheet would run or convert', () => {
  const risky = ['=1+1', '+52', '-2', '@SUM(A1)', '＝1', "'a", '00142', '123456789012', '3-12'];
  for (const text of [...risky, '1/2', '12e3', '10:30', '$1,500.00', 'Enero 2027', 'MAR-1']) {
    expect(textCell(text)).toBe(`'${text}`);
  }
  expect(textCell('\t\r =cmd')).toBe("'=cmd");
});

test('leaves ordinary text alone', () => {
  for (const text of ['Íñigo Muñoz', '142', 'Crédito 0142', 'CACX7605101P8', 'Abril', 'F-001']) {
    expect(textCell(text)).toBe(text);
  }
});

test('any text comes back whole, in its own cell, and starts no formula', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'=+-@\'",;\t\r\n 01ñ'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(fc.string({ unit }), { minLength: 2 }), texts => {
      const [cells] = Papa.parse(csvLines([texts.map(textCell)]), { delimiter: ',' }).data;
      expect(cells.map(textOfCell)).toEqual(texts.map(toLine));
      for (const cell of cells) expect(cell).not.toMatch(/^[\s=+\-@]/);
    }),
  );
});
