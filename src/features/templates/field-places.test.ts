import { expect, test } from 'vitest';
import { placeText } from './field-places';

const [loan, note] = ['Contrato', 'Pagaré'].map(id => ({ id, fileName: `${id}.pdf` }));
const on = ({ id }, page) => ({ documentId: id, page });

test.each([
  [[], [], [loan], 'In the title or message'],
  [[on(loan, 2)], [], [loan], 'Page 2'],
  [[on(note, 1)], [], [loan, note], 'Page 1 of Pagaré.pdf'],
  [
    [on(note, 1), on(loan, 9)],
    [on(loan, 3)],
    [loan, note],
    'Page 3 of Contrato.pdf, and 2 more boxes',
  ],
])('says where a field first shows (%#)', (pdfBoxes, boxes, documents, words) => {
  expect(placeText({ pdfBoxes, boxes }, { documents }, 'en')).toBe(words);
});
