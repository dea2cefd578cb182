import { sealPdf } from '@evidence/package/seal-pdf';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { pdfjsPictures, popplerPictures, viewersThatDiffer } from '@test/support/page-pictures';
import { edited, onePagePdf, rawPdf, rawStream, xfaTwin } from '@test/support/pdfs';
import { PARTY, startSealing } from '@test/support/sealed-package';
import { deflateSync } from 'node:zlib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterAll, expect, it } from 'vitest';
import { withOriginal } from './with-original';

const sealing = await startSealing();
afterAll(() => sealing.close());

const FONT = '/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
const owing = (amount: string) => `BT /F1 12 Tf 20 100 Td (I owe ${amount} pesos) Tj ET`;
// Where two letters touch, poppler rounds differently on white paint than on bare paper.
const onWhite = (amount: string) => `1 g 0 0 200 200 re f 0 g ${owing(amount)}`;
const cover = (amount: string) =>
  rawStream(onWhite(amount), `/Subtype /Form /BBox [0 0 200 200] /Resources << ${FONT} >>`);

/** Reads "1,000" for as long as `name` leads to object 5, which covers "900,000". */
function promise({ catalog = '', pictures = '<< /X 5 0 R >>', name = '/X', shared = 'null' }) {
  return onePagePdf({
    catalog,
    resources: `${FONT} /XObject ${pictures}`,
    content: `${owing('900,000')} ${name} Do`,
    more: [cover('1,000'), shared],
  });
}

const throughCatalog = (name: string, more = '') =>
  promise({ catalog: `${name} 5 0 R ${more}`, pictures: '1 0 R', name });
const throughEntry = (owner: string, name: string) =>
  promise({ catalog: `${owner} 6 0 R`, pictures: '6 0 R', name, shared: `<< ${name} 5 0 R >>` });
const copiedWithName = (name: string) =>
  promise({ catalog: '/ByteRange 0', pictures: `<< ${name} 5 0 R >>`, name });

const thousand = onePagePdf({ resources: FONT, content: onWhite('1,000') });
const seal = async (original: Buffer) =>
  (await sealing.seal({ original, signers: [PARTY] })).signedPdf;

it.each(
  Object.entries({
    'draws the catalog’s /Collection': throughCatalog('/Collection'),
    'draws the catalog’s /Names': throughCatalog('/Names'),
    'is signed, and draws the catalog’s /Perms': throughCatalog('/Perms', '/ByteRange 0'),
    'draws its form’s /XFA': throughEntry('/AcroForm', '/XFA'),
    'draws its list of attachments': throughEntry('/Names', '/EmbeddedFiles'),
    'is signed, with a name in escaped Latin-1': copiedWithName('/A#F1o'),
    'is signed, with a name in bare Latin-1': copiedWithName('/Año'),
    'reserves two billion numbers': edited(promise({}), '/Size 7', '/Size 2147483640'),
  }),
)('a file that %s reads "1,000" before and after sealing', async (_, original) => {
  for (const paint of [pdfjsPictures, popplerPictures])
    expect(await paint(original, 1)).toEqual(await paint(thousand, 1));
  expect(await viewersThatDiffer(thousand, await seal(original), 1)).toEqual([]);
});

it('the comparison tells "900,000" from "1,000"', async () => {
  const uncovered = await seal(promise({ name: '/Missing' }));
  expect(await viewersThatDiffer(thousand, uncovered, 1)).toEqual(['pdfjs', 'poppler']);
});

/** Viewers open page 6 in place of page 3, but only while the file has the length given here. */
function withShortcuts(length: number, catalog: string) {
  const page = (content: number) =>
    `<< /Type /Page /Parent 2 0 R /Resources << ${FONT} >> /Contents ${content} 0 R >>`;
  const file = rawPdf([
    `<< /Linearized 1 /L ${String(length).padEnd(9)} /H [1 1] /O 6 /E 1 /N 1 /T 1 >>`,
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 200 200] >>',
    page(4),
    rawStream(onWhite('1,000')),
    `<< /Type /Catalog /Pages 2 0 R /Spare 6 0 R ${catalog} >>`,
    page(7),
    rawStream(owing('900,000')),
  ]);
  return edited(file, '/Root 1 0 R', '/Root 5 0 R /Info 1 0 R');
}

it.each([
  ['an unsigned file', ''],
  ['a signed file', '/ByteRange 0'],
])('%s gains nothing by foretelling its length once sealed', async (_, mark) => {
  const input = await sealing.prepare({ signers: [PARTY], reviewers: [] });
  let [foretold, signed] = [0, new Uint8Array(99_999)];
  // The file's hash is printed, and so changes the length by a few bytes at each try.
  for (let attempt = 1000; foretold !== signed.length; attempt++) {
    foretold = signed.length;
    const original = withShortcuts(foretold, `${mark} /Attempt ${attempt}`);
    const facts = await inspectPdf(original);
    const { parts } = await sealPdf(withOriginal(input, original, facts), sealing.tools);
    signed = Buffer.concat(parts);
  }
  expect(await viewersThatDiffer(thousand, signed, 1)).toEqual([]);
});

it.each([
  ['plain', rawStream(owing('1,000'))],
  ['plain to pdf.js alone', rawStream(deflateSync(owing('1,000')), '/F [] /Filter /FlateDecode')],
])('refuses a stream that is %s, and long enough to reach the evidence', async (_, stream) => {
  const shared = stream.replace(/Length \d+/, 'Length 9000');
  await expect(inspectPdf(promise({ pictures: '<< /X 6 0 R >>', shared }))).rejects.toMatchObject({
    problem: 'pdf_would_change',
  });
});

it.each([
  ['keeps an XFA twin that fills a field', '', '<sum>1,000</sum>', true],
  ['keeps an XFA twin that has a field painted', '/MK << /BG [0] >>', '<sum/>', true],
  ['drops an XFA twin that is blank', '', '<sum/>', false],
  ['drops an XFA twin that repeats the fields', '/V (1,000)', '<sum>1,000</sum>', false],
])('%s', async (_, entries, data, isKept) => {
  const field = '/Subtype /Widget /FT /Tx /T (sum) /Rect [0 0 200 40] /DA (/F1 12 Tf 0 g)';
  const original = onePagePdf({
    catalog: `/AcroForm << /Fields [5 0 R] /XFA 6 0 R /DR << ${FONT} >> >>`,
    page: '/Annots [5 0 R]',
    more: [`<< ${field} ${entries} >>`, xfaTwin(data)],
  });
  const signed = Buffer.from(await seal(original));
  expect(await viewersThatDiffer(original, signed, 1)).toEqual([]);
  expect(signed.includes('/XFA ', original.length)).toBe(isKept);
});

it.each([
  ['a broken list of names', '/Names 6 0 R', '<< /A ) >>'],
  ['a broken base address', '/URI 6 0 R /ByteRange 0', '<< /A ) >>'],
  ['a loop of attachments', '/Names << /EmbeddedFiles 6 0 R >>', '<< /Kids [6 0 R] >>'],
  ['a nameless attachment', '/Names << /EmbeddedFiles 6 0 R >>', '<< /Names [null <<>>] >>'],
])('refuses %s, which hides annotations until it is mended', async (_, catalog, broken) => {
  const original = onePagePdf({
    catalog,
    page: '/Annots [<< /Subtype /Stamp /Rect [0 0 200 200] /AP << /N 5 0 R >> >>]',
    resources: FONT,
    content: owing('1,000'),
    more: [cover('900,000'), broken],
  });
  expect(await pdfjsPictures(original, 1)).toEqual(await pdfjsPictures(thousand, 1));
  await expect(inspectPdf(original)).rejects.toMatchObject({ problem: 'pdf_would_change' });
});

it('refuses a page that can draw the list of pages, and says what to do', async () => {
  await expect(inspectPdf(promise({ pictures: '2 0 R', name: '/Kids' }))).rejects.toMatchObject({
    problem: 'pdf_would_change',
    message: expect.stringContaining('Print it to PDF'),
  });
});

it('no annotation of the document’s lands on an evidence page', async () => {
  const original = rawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 200 200] /Annots [4 0 R] >>',
    '<< /Type /Page /Parent 2 0 R /Resources <<>> /Annots [] >>',
    '<< /Subtype /Square /Rect [0 0 612 792] /IC [1 1 1] >>',
  ]);
  const pdf = await getDocument({ data: new Uint8Array(await seal(original)) }).promise;
  expect(await (await pdf.getPage(3)).getAnnotations()).toEqual([]);
  await pdf.destroy();
});
