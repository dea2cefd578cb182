import fc from 'fast-check';
import { Draft } from './draft';
import { DRAWING_ODDITIES } from './drawing-oddities';
import { FILE_ODDITIES } from './file-oddities';
import { writeDraft } from './write-draft';

const ODDITIES = { ...DRAWING_ODDITIES, ...FILE_ODDITIES };

/** Which oddities a file has, and the numbers that pick among their variants. */
export const recipes = fc.record({
  drawing: fc.subarray(Object.keys(DRAWING_ODDITIES), { minLength: 1, maxLength: 3 }),
  layout: fc.subarray(Object.keys(FILE_ODDITIES), { maxLength: 3 }),
  picks: fc.array(fc.noBias(fc.nat(9999)), { minLength: 24, maxLength: 24 }),
});

/** `folder` takes the files that qpdf works on. */
export function oddPdf({ drawing, layout, picks }, folder: string) {
  const draft = new Draft();
  let turn = 0;
  const pick = variants => variants[picks[turn++ % picks.length] % variants.length];
  for (const name of [...drawing, ...layout]) ODDITIES[name](draft, pick, folder);
  return writeDraft(draft);
}
