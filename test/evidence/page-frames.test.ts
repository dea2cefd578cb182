import { prepareTemplate } from '@evidence/fill/prepare-template';
import { sealPdf } from '@evidence/package/seal-pdf';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { viewersThatDiffer } from '@test/support/page-pictures';
import { PAINTERS } from '@test/support/page-pixels';
import { rawPdf, rawStream } from '@test/support/pdfs';
import { PARTY, startSealing } from '@test/support/sealed-package';
import { afterAll, expect, it } from 'vitest';
import { withOriginal } from './with-original';

const sealing = await startSealing();
afterAll(() => sealing.close());
const input = await sealing.prepare({ signers: [PARTY], reviewers: [] });

/** 120 by 80 unless it says otherwise, with a red square near one corner. */
const framedPdf = (page: string, root = '') =>
  rawPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 120 80]${root}>>`,
    `<</Type/Page/Parent 2 0 R/Resources<<>>/Contents 4 0 R${page}>>`,
    rawStream('1 0 0 rg 30 20 10 10 re f'),
    '270.0',
    '<</Type/Pages/MediaBox[0 0 60 90]/Rotate 90>>',
  ]);

async function seal(original: Buffer, marks = [], facts = undefined) {
  const marked = { ...input, envelope: { ...input.envelope, marks } };
  const prepared = withOriginal(marked, original, facts ?? (await inspectPdf(original)));
  return Buffer.concat((await sealPdf(prepared, sealing.tools)).parts);
}

/** The page's size, and where on it the square begins. */
function viewOf({ width, height, data }) {
  const at = data.findIndex((red, at) => at % 4 === 0 && red > 200 && data[at + 1] < 50) / 4;
  return [width, height, at % width, Math.floor(at / width)];
}

const UPRIGHT = [120, 80, 30, 50];
const TURNED = [80, 120, 20, 30];
const TURNED_BACK = [80, 120, 50, 80];
const ON_LETTER = [612, 792, 30, 762];

it.each([
  ['a rotation with decimals', framedPdf('/Rotate 90.0'), TURNED],
  ['that rotation inherited', framedPdf('', '/Rotate 90.0'), TURNED],
  ['that rotation by reference', framedPdf('/Rotate 5 0 R'), TURNED_BACK],
  ['a negative one', framedPdf('/Rotate -90.'), TURNED_BACK],
  ['one too large for an integer', framedPdf('/Rotate 36000000090'), TURNED],
  ['one that is no quarter turn', framedPdf('/Rotate 45.5', '/Rotate 90'), UPRIGHT],
  ['a null one that hides another', framedPdf('/Rotate null', '/Rotate 90'), UPRIGHT],
  ['an exponent in a box', framedPdf('/MediaBox[0 0 1e2 80]'), [100, 80, 30, 50]],
  ['decimal commas in a box', framedPdf('/MediaBox[0 0 99,5 80,5]'), ON_LETTER],
  ['an empty media box', framedPdf('/MediaBox[0 0 0 0]'), ON_LETTER],
  ['a crop box wider than the page', framedPdf('/CropBox[20 0 200 80]'), [100, 80, 10, 50]],
  [
    'a crop box as wide as a float',
    framedPdf('/CropBox[20 -3.4e38 3.4e38 3.4e38]'),
    [100, 80, 10, 50],
  ],
  ['a crop box off the page', framedPdf('/CropBox[200 200 250 250]'), UPRIGHT],
  ['a short crop box that hides another', framedPdf('/CropBox[0]', '/CropBox[0 0 50 50]'), UPRIGHT],
  ['a parent from outside the tree', framedPdf('/Parent 6 0 R'), [90, 60, 20, 30]],
  ['a root that has a parent', framedPdf('', '/Parent 6 0 R'), TURNED],
])('a page with %s shows in both viewers as it did to the signers', async (_, original, seen) => {
  expect(viewOf(await PAINTERS.pdfjs(original, 1))).toEqual(seen);
  expect(viewOf(await PAINTERS.poppler(original, 1))).not.toEqual(seen);
  const signed = await seal(original);
  expect(original.equals(signed.subarray(0, original.length))).toBe(true);
  for (const paint of Object.values(PAINTERS)) expect(viewOf(await paint(signed, 1))).toEqual(seen);
});

it('a mark leaves its page turned so', async () => {
  const [{ id: participantId }] = input.envelope.participants;
  const place = { page: 1, x: 0, y: 7000, width: 9000, height: 2000 };
  const mark = { participantId, documentId: input.document.id, ...place };
  const signed = await seal(framedPdf('/Rotate 90.0'), [mark]);
  expect(signed.includes('/Stamp')).toBe(true);
  expect(
    signed.toString('latin1', framedPdf('/Rotate 90.0').length).match(/\n3 0 obj/g),
  ).toHaveLength(1);
  expect(viewOf(await PAINTERS.poppler(signed, 1))).toEqual(TURNED);
});

it.each([
  '/CropBox[.5 0 119.5 79.5]/UserUnit 2',
  '/Rotate -90',
  '/Rotate 360',
  '/MediaBox[120 80 0 0]/CropBox[0 70 100 0]',
  '/CropBox[10 -0.001 110 80.001]',
])('a page with %s is not written again, since viewers agree on it', async page => {
  const original = framedPdf(page, '/Rotate 90');
  const signed = await seal(original);
  expect(signed.includes('\n3 0 obj', original.length)).toBe(false);
  expect(await viewersThatDiffer(original, signed, 1)).toEqual([]);
});

it.each([
  '/Rotate(90)',
  '/Rotate[90]',
  '/Rotate --90',
  '/Rotate 4 0 R',
  '/MediaBox[0 0 60.0.50]',
  '/CropBox[/Indexed/DeviceRGB 0<ff0000>]',
])('a page with %s is refused, but is sealed as it is if already stored', async page => {
  const original = framedPdf(page);
  await expect(inspectPdf(original)).rejects.toMatchObject({ problem: 'pdf_would_change' });
  const signed = await seal(original, [], { pageCount: 1, base: 'original' });
  expect(original.equals(signed.subarray(0, original.length))).toBe(true);
  expect(signed.includes('\n3 0 obj', original.length)).toBe(false);
});

it('a stored template with such a page is still filled', async () => {
  const box = { name: 'rent', page: 1, x: 0, y: 0, width: 9000, height: 5000 };
  const template = await prepareTemplate(framedPdf('/Rotate(0)'), [box]);
  expect(await template.fill({ rent: '100' })).toMatchObject({ pageCount: 1 });
});
