import { onePagePdf, rawStream } from '@test/support/pdfs';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { clausesPdf, picturePdf, scannedPdf } from '@test/support/viewer-pdfs';
import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';

const open = await startViewerSuite();
const JUNK = 'This is not what it should be. '.repeat(9);

const fontPdf = (font: string, ...more: string[]) =>
  onePagePdf({
    resources: '/Font<</F 5 0 R>>',
    content: 'BT/F 20 Tf 20 100 Td(Rent)Tj ET',
    more: [`<</Type/Font/BaseFont/Own${font}>>`, ...more],
  });

const formPdf = (stream: string) =>
  onePagePdf({ resources: '/XObject<</X 5 0 R>>', content: '/X Do', more: [stream] });

describe('a page with something missing is reported before it shows', () => {
  const boxes = Array.from({ length: 150 }, (_, at) => `${at} ${at} 9 9 re f`).join('\n');
  const form = '/Subtype/Form/BBox[0 0 200 200]';

  test.each([
    ['a damaged JPEG', picturePdf('DCTDecode', JUNK)],
    ['a damaged JPEG 2000', picturePdf('JPXDecode', JUNK)],
    ['a damaged JBIG2 scan', picturePdf('JBIG2Decode', JUNK, 1)],
    ['a damaged fax scan', picturePdf('CCITTFaxDecode', '\x00\x80'.repeat(40), 1)],
    ['a damaged compressed picture', picturePdf('FlateDecode', JUNK)],
    ['a picture in an unknown format', picturePdf('NewDecode', JUNK)],
    ['a picture that is not there', onePagePdf({ content: '/X Do' })],
    [
      'content cut short',
      formPdf(rawStream(deflateSync(boxes).subarray(0, 200), `${form}/Filter/FlateDecode`)),
    ],
    [
      'content that is not compressed as it says',
      formPdf(rawStream(boxes, `${form}/Filter/FlateDecode`)),
    ],
    ['a shading that is not there', onePagePdf({ content: '/S sh' })],
    ['text with no font', onePagePdf({ content: 'BT 20 100 Td(Rent)Tj ET' })],
    ['a font with no letters', fontPdf('/Subtype/Type0/Encoding/Identity-H')],
    [
      'a damaged font program',
      fontPdf(
        '/Subtype/TrueType/FontDescriptor<</FontName/Own/Flags 4/FontFile2 6 0 R>>',
        rawStream(JUNK),
      ),
    ],
  ])('%s', async (_, pdf) => {
    const { said, position } = await open(pdf);
    await eventually(position).toBeDefined();
    expect(said.filter(({ type }) => type !== 'read')).toEqual([
      { type: 'ready' },
      { type: 'incomplete' },
      position(),
    ]);
  });
});

test('leaving pages before they are drawn is no loss', async () => {
  const { page, send, canvas, last } = await open(scannedPdf(12));
  await canvas(1).waitFor();
  for (const number of [5, 9, 2, 7, 12]) await send({ type: 'go-to', page: number });
  await page.getByText('Clause 12').waitFor();
  expect(last('incomplete')).toBeUndefined();
});

test('a canvas that the browser has wiped is drawn again', async () => {
  const { canvas } = await open(clausesPdf(1));
  await canvas(1).evaluate(element => {
    element.getContext('2d').reset();
    element.dispatchEvent(new Event('contextrestored'));
  });
  expect(totalInk(await inkOn(canvas(1)))).toBeCloseTo(0.05, 1);
});

describe('a broken worker', () => {
  const workerOf = script => async page => {
    await page.clock.install();
    await page.evaluate(`{
      const Real = Worker;
      window.Worker = function () { return new Real(URL.createObjectURL(new Blob([${script}]))) };
    } null`);
  };

  test.each([
    ['cannot be made', 'unknownName', 0],
    ['crashes as it starts', '"throw 1"', 0],
    ['never starts', '""', 13_000],
  ])('that %s is done without', async (_, script, wait) => {
    const { page, canvas, last } = await open(clausesPdf(1), { prepare: workerOf(script) });
    await page.clock.runFor(wait);
    expect(totalInk(await inkOn(canvas(1)))).toBeCloseTo(0.05, 1);
    expect([last('failed'), last('incomplete')]).toEqual([undefined, undefined]);
  });

  test('leaves losses still reported', async () => {
    const { last } = await open(picturePdf('JPXDecode', JUNK), {
      prepare: workerOf('unknownName'),
    });
    await eventually(() => last('incomplete')).toBeDefined();
  });

  test('that starts and falls silent is a failure', async () => {
    const { page, last } = await open(clausesPdf(1), { prepare: workerOf('"postMessage(0)"') });
    await eventually(() => page.workers().length).toBe(1);
    await eventually(() => page.clock.runFor(4000).then(() => last('failed'))).toBeDefined();
  });
});
