import { onePagePdf } from '@test/support/pdfs';
import { expect, it } from 'vitest';
import { openBase } from '../pdf/append-evidence';
import { typeface } from './typeface';

async function objectsFor(characters: string) {
  const { pdf } = await openBase(onePagePdf(), 'original');
  typeface('Medium').embed(pdf, characters);
  return [...pdf.objects.values()];
}

it('embeds the same objects each time that it makes the same subset', async () => {
  const first = await objectsFor('Жук');
  expect(await objectsFor('Жук')).toEqual(first);
  expect(await objectsFor('Łódź')).not.toEqual(first);
});
