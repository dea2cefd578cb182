import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distinctName } from './distinct-name';

function namesOf(fileNames) {
  const documents = fileNames.map((fileName, index) => ({ id: String(index), fileName }));
  return documents.map(document => distinctName(document, documents));
}

it('numbers a repeated name, and leaves the others as they are', () => {
  expect(namesOf(['Anexo.pdf', 'anexo.pdf', 'Anexo (2).pdf', 'Pagaré.pdf'])).toEqual([
    'Anexo.pdf',
    'anexo (3).pdf',
    'Anexo (2).pdf',
    'Pagaré.pdf',
  ]);
});

it('never gives two documents one name', () => {
  const name = fc.constantFrom('a.pdf', 'A.pdf', 'a (2).pdf', 'a (3).pdf', 'a (2) (2).pdf');
  fc.assert(
    fc.property(fc.array(name), fileNames => {
      expect(new Set(namesOf(fileNames).map(each => each.toLowerCase())).size).toBe(
        fileNames.length,
      );
    }),
  );
});
