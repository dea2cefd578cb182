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

/** Rare mixtures, each of which a check of its own must catch. Every run includes them. */
export const RARE_RECIPES = [
  {
    drawing: ['an odd form'],
    layout: ['a doubled object', 'an odd trailer'],
    picks: [2605, 5435, 6094, 5613, 6049, 8415, 4030, 2326, 3537],
  },
  {
    drawing: ['the catalog as resources'],
    layout: ['a table in a stream', 'an odd generation', 'saved by qpdf'],
    picks: [5018, 2882, 1361, 7898, 6983, 3011, 1259],
  },
  { drawing: ['an odd form', 'a value in an XFA twin'], layout: [], picks: [0, 2, 0, 1, 1] },
  { drawing: ['an odd form', 'a value in an XFA twin'], layout: [], picks: [0, 0, 0, 1, 1] },
  { drawing: ['a value in an XFA twin'], layout: [], picks: [3, 2, 3, 0] },
  { drawing: ['a wrong length'], layout: [], picks: [1138, 1410, 6890, 4219, 9600, 8196] },
  {
    drawing: ['an earlier signature'],
    layout: ['a doubled object', 'a wrong row'],
    picks: [1475, 5737, 3828, 651, 3947, 7006, 5747, 2473, 5807, 5743],
  },
  {
    drawing: ['an odd name', 'an odd line end after stream'],
    layout: ['a table in a stream', 'a broken table'],
    picks: [8920, 2757, 2760, 8321, 7843, 4282, 4880],
  },
];

/** `folder` takes the files that qpdf works on. */
export function oddPdf({ drawing, layout, picks }, folder: string) {
  const draft = new Draft();
  let turn = 0;
  const pick = variants => variants[picks[turn++ % picks.length] % variants.length];
  for (const name of [...drawing, ...layout]) ODDITIES[name](draft, pick, folder);
  return writeDraft(draft);
}
