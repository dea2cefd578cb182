import { expect, test } from 'vitest';
import { placedBoxesOf, withBoxes } from './placed-boxes';

const box = x => ({ documentId: 'loan', page: 1, x, y: 0, width: 900, height: 200 });
const field = (name, more) => ({ name, kind: 'date', required: true, pdfBoxes: [], ...more });
const layout = {
  title: 'Crédito {{Folio}}',
  message: null,
  marks: [{ participantId: 'ana', ...box(1) }],
  fields: [
    field('Folio', { boxes: [box(2)] }),
    field('Fecha', { boxes: [box(3), box(4)] }),
    field('Plazo', { boxes: [box(5)], pdfBoxes: [box(6)] }),
  ],
};

test('saving the boxes as they are changes nothing', () => {
  expect(withBoxes(layout, placedBoxesOf(layout))).toEqual({
    marks: layout.marks,
    fields: layout.fields.map(({ pdfBoxes, ...settings }) => settings),
  });
});

test('a field goes with its last box, and keeps its kind if a PDF or the title has it', () => {
  expect(withBoxes(layout, []).fields).toEqual([
    { name: 'Folio', kind: 'date', required: true, boxes: [] },
    { name: 'Plazo', kind: 'date', required: true, boxes: [] },
  ]);
});

test('a first box makes a field, and a later one leaves its rules alone', () => {
  const amount = { kind: 'amount', required: false };
  const placed = ['Monto', 'Fecha'].map(name => ({ name, ...amount, ...box(7) }));
  expect(withBoxes(layout, placed).fields).toMatchObject([
    { name: 'Folio' },
    { name: 'Fecha', kind: 'date', required: true, boxes: [box(7)] },
    { name: 'Plazo' },
    { name: 'Monto', ...amount, boxes: [box(7)] },
  ]);
});
